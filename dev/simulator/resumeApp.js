/** Closes any system page, and emits `foreground` if `phone.isForeground`. */
export async function resumeApp(phone) {
  phone.showSystemPage(null);
  if (phone.isForeground) {
    await phone.appProcess.emitEvent('foreground');
  }
}
