export const createFakeShare = phone => ({
  shareText: async ({ message }) => phone.recordOutput('share', message),
});
