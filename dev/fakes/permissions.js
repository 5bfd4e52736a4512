export const createFakePermissions = (phone, hasPermissionPrompt) => ({
  async getStatus(name) {
    const status = phone.state.permissions[name];
    // Android reports `blocked` only as the result of a request.
    return status === 'blocked' && phone.platform === 'android'
      ? 'denied'
      : status;
  },

  async request(name) {
    const status = phone.state.permissions[name];
    if (status !== 'denied' || !hasPermissionPrompt) {
      return status;
    }
    return new Promise(resolve => {
      phone.permissionRequests.push({ name, resolve });
      phone.notifyChange();
    });
  },

  openSettings: async () => phone.showSystemPage('permissions'),
});
