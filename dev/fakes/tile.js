export function createFakeTile(phone) {
  const { appProcess } = phone;
  return {
    setState: async ({ isActive, subtitle }) =>
      phone.updateState({ tile: { isActive, subtitle } }),
    onPress: handler => appProcess.addHandler('tilePressed', handler),
  };
}
