import { listPlaceOptions } from '../../src/domain/meetUp/listPlaceOptions';
import {
  createDraft,
  getMeetUpFields,
} from '../../src/domain/meetUp/meetUpDraft';
import {
  applyName,
  applyPin,
  applyPlace,
  inferNameSource,
  removePin,
} from '../../src/domain/meetUp/meetUpPlace';
import { CENTER, movePoint } from './support';

const MUSEUM = { name: 'Museum', ...CENTER };
const EMPTY_DRAFT = createDraft(undefined, 0);
const CHOSEN_DRAFT = applyPlace(EMPTY_DRAFT, MUSEUM);
const TYPED_DRAFT = applyPin(applyName(EMPTY_DRAFT, 'Our bench'), CENTER);
const GENERATED_DRAFT = applyPin(EMPTY_DRAFT, CENTER, 'Kiosk');

const reopenDraft = draft => createDraft(getMeetUpFields(draft), 0);

describe('moving the pin of a saved Meet Up', () => {
  it.each([
    ['typed', 70, 'Park', 'Our bench', TYPED_DRAFT],
    ['typed', 5000, null, 'Our bench', TYPED_DRAFT],
    ['chosen', 50, 'Park', 'Museum', CHOSEN_DRAFT],
    ['chosen', 51, 'Park', 'Near Park', CHOSEN_DRAFT],
    ['chosen', 250, null, 'Near Museum', CHOSEN_DRAFT],
    ['chosen', 251, null, 'Dropped pin', CHOSEN_DRAFT],
    ['generated', 20, 'Park', 'Near Park', GENERATED_DRAFT],
    ['cleared', 20, 'Park', 'Near Park', { ...TYPED_DRAFT, placeName: ' ' }],
  ])(
    'with a %s name by %i m, to the landmark %j, gives %j',
    (_, distanceM, landmarkName, placeName, draft) => {
      const point = movePoint(distanceM);
      expect(applyPin(reopenDraft(draft), point, landmarkName)).toMatchObject({
        ...point,
        placeName,
      });
    },
  );

  it('in small steps measures from the chosen place', () => {
    let draft = CHOSEN_DRAFT;
    const names = [35, 70, 105, 70, 35].map(distanceM => {
      draft = reopenDraft(applyPin(draft, movePoint(distanceM), 'Park'));
      return draft.placeName;
    });
    expect(names).toEqual(['Museum', ...Array(3).fill('Near Park'), 'Museum']);
  });
});

it.each([
  ['typed', 'Our bench', TYPED_DRAFT],
  ['chosen', 'Museum', CHOSEN_DRAFT],
  ['generated', '', GENERATED_DRAFT],
])('removing the pin of a %s name leaves %j', (_, placeName, draft) => {
  expect(removePin(draft)).toMatchObject({ placeName, lat: null, lon: null });
});

it.each([
  ['Our bench', CENTER, true, null],
  ['Museum', CENTER, false, MUSEUM],
  ['Museum', movePoint(5000), true, null],
  ['Near Museum', movePoint(100), false, null],
  ['Near the big oak', CENTER, true, null],
  ['52.52, 13.405', CENTER, false, null],
])(
  'infers whether the stored name %j at %j was typed',
  (placeName, point, isPlaceNameTyped, chosenPlace) => {
    expect(inferNameSource({ placeName, ...point }, [MUSEUM])).toEqual({
      isPlaceNameTyped,
      chosenPlace,
    });
  },
);

describe('listPlaceOptions', () => {
  const namedPlace = { name: 'Museum', lat: null, lon: null };

  it.each([
    ['nearby', movePoint(5000), [MUSEUM, namedPlace]],
    ['unknown', null, [namedPlace, MUSEUM]],
    ['in another city', movePoint(500000), [namedPlace, MUSEUM]],
  ])(
    'orders the typed name for an origin that is %s',
    (_, origin, expected) => {
      expect(
        listPlaceOptions({ places: [MUSEUM], namedPlace }, origin),
      ).toEqual(expected);
    },
  );

  it('omits an earlier place that equals the typed name', () => {
    const places = [{ ...namedPlace, isEarlier: true }];
    expect(listPlaceOptions({ places, namedPlace }, null)).toEqual([
      namedPlace,
    ]);
  });
});
