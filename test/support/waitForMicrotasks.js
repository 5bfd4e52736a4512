export async function waitForMicrotasks(count) {
  for (let index = 0; index < count; index += 1) {
    await null;
  }
}
