export function createFakeLinking(phone) {
  const { appProcess } = phone;
  return {
    openUrl: async url => phone.recordOutput('url', url),
    getInitialUrl: async () => null,
    onUrl: handler => appProcess.addHandler('url', handler),
  };
}
