export const LONDON = { lat: 51.5136, lon: -0.1321 };

export const openRestrooms = app => app.getByTestId('tab-restrooms').click();

/** Opens the editor for a new Meet Up, and enters `title`. */
export async function openEditor(app, title = 'Dinner') {
  await app.getByTestId('tab-meet-up').click();
  await app.getByTestId('meet-up-create').click();
  await app.getByTestId('meet-up-title').fill(title);
}

export const getPicker = app =>
  app.getByRole('group', { name: 'Map for choosing the place' });

export const getOpenedUrls = async simulator =>
  (await simulator.getOutputs()).openedUrls;

/** Saves the editor's Meet Up, shares it, and resolves to the shared text. */
export async function saveAndShare(app, simulator) {
  await app.getByTestId('meet-up-save').click();
  await app.getByTestId('meet-up-share').click();
  return (await simulator.getOutputs()).sharedMessages.at(-1);
}
