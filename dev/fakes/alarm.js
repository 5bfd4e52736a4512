export function createFakeAlarm(phone) {
  const { appProcess } = phone;
  return {
    setAlarm: async time => phone.updateState({ alarmAt: time }),
    cancelAlarm: async () => phone.updateState({ alarmAt: null }),
    onAlarm: handler => appProcess.addHandler('alarm', handler),
  };
}
