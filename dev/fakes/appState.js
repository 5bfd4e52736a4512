export function createFakeAppState(phone) {
  const { appProcess } = phone;
  return {
    isForeground: () => phone.isForeground,
    onForeground: handler => appProcess.addHandler('foreground', handler),
  };
}
