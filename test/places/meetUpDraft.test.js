import { HOUR_MS } from '../../src/domain/durations';
import {
  getMeetUpStatus,
  groupMeetUps,
} from '../../src/domain/meetUp/groupMeetUps';
import {
  createDraft,
  getMeetUpFields,
  isDraftChanged,
  validateDraft,
} from '../../src/domain/meetUp/meetUpDraft';
import { applyPlace } from '../../src/domain/meetUp/meetUpPlace';
import { CENTER } from './support';

const EMPTY_DRAFT = createDraft(undefined, 0);
const DRAFT = applyPlace(
  { ...EMPTY_DRAFT, title: 'Lunch' },
  { name: 'Cafe', ...CENTER },
);

describe('validateDraft', () => {
  it('requires a title and a place', () => {
    expect(validateDraft(EMPTY_DRAFT)).toEqual({
      title: 'Add a title',
      place: 'Choose a place',
    });
  });

  it.each([
    ['60 emoji as the title', { title: '🎉'.repeat(60) }],
    ['a place with no pin', { lat: null, lon: null }],
    ['latitude and longitude 0', { lat: 0, lon: 0 }],
    ['the ends of both ranges', { lat: -90, lon: 180 }],
    ['20 names of 40 characters', { friends: Array(20).fill('a'.repeat(40)) }],
    ['300 decomposed letters as the note', { note: 'a\u0308'.repeat(300) }],
  ])('accepts %s', (_, changes) => {
    expect(validateDraft({ ...DRAFT, ...changes })).toEqual({});
  });

  it.each([
    ['title', /Add a title/, { title: ' \u200b\u00a0' }],
    ['title', /60 characters \(1 too many/, { title: 'a'.repeat(61) }],
    ['place', /Latitude/, { lat: 90.01 }],
    ['place', /Latitude/, { lat: NaN }],
    ['place', /Longitude/, { lon: -180.01 }],
    ['place', /clear the search/, { placeQuery: 'Museum' }],
    ['place', /Longitude/, { lon: null }],
    ['place', /Add a name/, { placeName: ' ' }],
    ['place', /200 characters/, { placeName: 'a'.repeat(201) }],
    [
      'friends',
      /20 friends/,
      { friends: Array(20).fill('a'), friendInput: 'b' },
    ],
    ['friends', /40 characters/, { friendInput: 'a'.repeat(41) }],
    ['note', /300 characters/, { note: 'a'.repeat(301) }],
  ])('gives %s the error %s', (name, pattern, changes) => {
    expect(validateDraft({ ...DRAFT, ...changes })).toEqual({
      [name]: expect.stringMatching(pattern),
    });
  });
});

it('trims text and keeps the names still in the input', () => {
  const changes = {
    title: ' Late \n lunch ',
    friends: ['Mira'],
    friendInput: ' Omar,, Ines Ali ;',
  };
  expect(getMeetUpFields({ ...DRAFT, ...changes })).toMatchObject({
    title: 'Late lunch',
    friends: ['Mira', 'Omar', 'Ines Ali'],
  });
});

it.each([
  [{ title: 'Lunch ' }, false],
  [{ friendInput: 'Mira' }, true],
  [{ placeQuery: 'Mus' }, true],
])('counts %j as a change: %s', (changes, expected) => {
  expect(isDraftChanged({ ...DRAFT, ...changes }, DRAFT)).toBe(expected);
});

it.each([
  [' Blue  Door ', { placeName: 'Blue Door', lat: null, lon: null }],
  ['51.5, -0.1', { placeName: 'Dropped pin', lat: 51.5, lon: -0.1 }],
  ['geo:0,0?q=51.5,-0.1(Pier)', { placeName: 'Pier', lat: 51.5, lon: -0.1 }],
])(
  'saves the search text %j when no place is chosen',
  (placeQuery, expected) => {
    const draft = { ...EMPTY_DRAFT, title: 'Lunch', placeQuery };
    expect(validateDraft(draft)).toEqual({});
    expect(getMeetUpFields(draft)).toMatchObject(expected);
  },
);

it.each(['https://maps.app.goo.gl/abc', '91, 0'])(
  'does not save the search text %j as a name',
  placeQuery => {
    expect(
      validateDraft({ ...EMPTY_DRAFT, title: 'Lunch', placeQuery }),
    ).toHaveProperty('place');
  },
);

it.each([
  [-1, 'upcoming'],
  [0, 'now'],
  [HOUR_MS - 1, 'now'],
  [HOUR_MS, 'past'],
])('%i ms after its start, a Meet Up has the status %s', (now, expected) => {
  expect(getMeetUpStatus({ startsAt: 0 }, now)).toBe(expected);
});

it('groups a Meet Up in progress as upcoming, and sorts the nearest first', () => {
  const createMeetUps = hours =>
    hours.map(hour => ({ startsAt: hour * HOUR_MS }));
  expect(groupMeetUps(createMeetUps([3, 0, 2, 1]), 2.5 * HOUR_MS)).toEqual({
    upcoming: createMeetUps([2, 3]),
    past: createMeetUps([1, 0]),
  });
});
