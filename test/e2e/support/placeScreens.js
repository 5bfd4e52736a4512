import { expect } from '@playwright/test';

export const ATENEUM = { lat: 60.170022, lon: 24.944068 };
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

export const getSearch = app => app.getByTestId('meet-up-place-search');

export function readSharedPoint(text) {
  const [, lat, lon] = text.match(/query=(.+)%2C(.+)$/).map(Number);
  return { lat, lon };
}

/** Taps `offsetPx` east of the picker's centre, and waits until the new pin is centred. */
export async function tapPicker(app, offsetPx) {
  const picker = getPicker(app);
  // A marker's transform changes when its point does, and not when the map pans.
  const readPin = () =>
    picker.evaluate(frame => {
      const marker = frame.querySelector('.leaflet-marker-icon:has(svg)');
      const getCenterX = element => {
        const { x, width } = element.getBoundingClientRect();
        return x + width / 2;
      };
      return {
        transform: marker?.style.transform ?? 'none',
        isCentered:
          !frame.querySelector('.leaflet-pan-anim') &&
          Math.abs(getCenterX(marker ?? frame) - getCenterX(frame)) < 2,
      };
    });

  await expect.poll(readPin).toMatchObject({ isCentered: true });
  const previousPin = await readPin();
  const { width, height } = await picker.boundingBox();
  await picker.click({ position: { x: width / 2 + offsetPx, y: height / 2 } });
  await expect.poll(readPin).toEqual({
    transform: expect.not.stringContaining(previousPin.transform),
    isCentered: true,
  });
}
