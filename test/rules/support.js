import { parsePeople } from '../../src/domain/rules/allowlistInput';

export const MAIL = { packageName: 'example.mail', appLabel: 'Mail' };

/** Returns the allowlist entries that typing `input` creates. */
export const createPeople = input => parsePeople(input, []).items;

/** Posts `fields`, and returns the action of the newest event. */
export async function postAndGetAction(app, fields) {
  const { key } = await app.post(fields);
  const action = app.getActions().at(-1);
  expect(app.getActiveKeys().includes(key)).toBe(action === 'allowed');
  return action;
}
