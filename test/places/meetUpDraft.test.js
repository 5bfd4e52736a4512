import { groupMeetUps } from '../../src/domain/meetUp/groupMeetUps';
import {
  applyPlace,
  applyPoint,
  createDraft,
  getMeetUpFields,
  isDraftChanged,
  validateDraft,
} from '../../src/domain/meetUp/meetUpDraft';
import { CENTER, movePoint } from './support';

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
    ['place', /from the results/, { placeQuery: 'Museum' }],
    ['placeName', /Add a name/, { placeName: ' ' }],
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
  [500, false, 'Near Park'],
  [20, false, 'Cafe'],
  [500, true, 'Cafe'],
])(
  'names a pin moved %i m, with isPlaceNameTyped %s, %j',
  (distanceM, isPlaceNameTyped, placeName) => {
    const point = movePoint(distanceM);
    expect(
      applyPoint(
        { ...DRAFT, isPlaceNameTyped },
        { name: 'Near Park', ...point },
      ),
    ).toMatchObject({ ...point, placeName });
  },
);

it('groups plans around the current minute, nearest first', () => {
  const createPlans = times => times.map(startsAt => ({ startsAt }));
  expect(groupMeetUps(createPlans([180000, 0, 120000, 60000]), 150000)).toEqual(
    {
      upcoming: createPlans([120000, 180000]),
      past: createPlans([60000, 0]),
    },
  );
});
