/** Leaves any system page and sends a foreground event if the app is open. */
export async function returnToApp(phone) {
  phone.showSystemPage(null);
  if (phone.isForeground) {
    await phone.appProcess.emitEvent('foreground');
  }
}
