export const createFakeClipboard = phone => ({
  copyText: text => phone.recordOutput('copy', text),
});
