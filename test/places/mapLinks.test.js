import fc from 'fast-check';
import { formatMeetUpText } from '../../src/domain/meetUp/formatMeetUp';
import {
  buildPlaceUrl,
  buildRestroomSearchUrl,
  buildSharedMapUrl,
} from '../../src/domain/places/mapLinks';
import { parsePlaceQuery } from '../../src/domain/places/parsePlaceQuery';

const GOOGLE = 'https://www.google.com/maps';
const APPLE = 'https://maps.apple.com';
const CONSENT = 'https://consent.google.com/m?continue=';
const OSM = 'https://www.openstreetmap.org';

describe('building a link', () => {
  const NAMED = { name: 'A&B (#1) + ä!', lat: null, lon: null };
  const PINNED = { ...NAMED, lat: 1e-7, lon: -0.5 };
  const NAME = 'A%26B%20%28%231%29%20%2B%20%C3%A4%21';

  it.each([
    ['android', PINNED, `geo:0,-0.5?q=0,-0.5(${NAME})`],
    ['android', NAMED, `geo:0,0?q=${NAME}`],
    ['ios', PINNED, `${APPLE}/?ll=0,-0.5&q=${NAME}`],
    ['ios', NAMED, `${APPLE}/?q=${NAME}`],
  ])('on %s opens %j', (platform, place, expected) => {
    expect(buildPlaceUrl(platform, place)).toBe(expected);
  });

  it.each([
    ['android', PINNED, 'geo:0,-0.5?q=public%20restroom'],
    ['android', NAMED, `geo:0,0?q=public%20restroom%20near%20${NAME}`],
    ['android', null, 'geo:0,0?q=public%20restroom'],
    ['ios', PINNED, `${APPLE}/?sll=0,-0.5&q=public%20restroom`],
    ['ios', NAMED, `${APPLE}/?q=public%20restroom%20near%20${NAME}`],
    ['ios', null, `${APPLE}/?q=public%20restroom`],
  ])('on %s searches for restrooms near %j', (platform, place, expected) => {
    expect(buildRestroomSearchUrl(platform, place)).toBe(expected);
  });

  it.each([
    [NAMED.name, NAME],
    ['St. John & Co.', 'St.%20John%20%26%20Co%2E'],
    ['🎉\ud83c', '%F0%9F%8E%89%EF%BF%BD'],
  ])('shares the name %j as a search', (name, expected) => {
    expect(buildSharedMapUrl({ ...NAMED, name })).toBe(
      `${GOOGLE}/search/?api=1&query=${expected}`,
    );
  });
});

describe('reading a link', () => {
  it.each([
    ['geo:51.5,-0.25', null],
    ['GEO:51.5,-0.25,30;u=35', null],
    ['geo:51.5,-0.25?z=17', null],
    ['geo:51.5,-0.25?q=100% Burger', '100% Burger'],
    [`${GOOGLE}?q=51.5,-0.25 see you there`, null],
    [`${GOOGLE}?q=51.5%2C-0.25 see you there`, null],
    ['geo:0,0?q=51.5,-0.25(Blue+Door)', 'Blue Door'],
    ['geo:0,0?q=51.5,-0.25(Blue Door)', 'Blue Door'],
    ['geo:0,0?q=51.5,-0.25(Tea%20%40%2033%20%28top%29)', 'Tea @ 33 (top)'],
    ['geo:51.5,-0.25?q=Blue%20Door', 'Blue Door'],
    [
      `${GOOGLE}/place/Caf%C3%A9+Blue/@51.4,-0.3,17z/data=!3m1!4b1!4m6!3m5!1s0x48:0x1!8m2!3d51.5!4d-0.25!16s?entry=ttu`,
      'Café Blue',
    ],
    [
      `${GOOGLE}/place/Pier/@51.4,-0.3,17z/data=!8m2!3d40.1!4d2.1!3m5!8m2!3d51.5!4d-0.25`,
      'Pier',
    ],
    [`${GOOGLE}/place/Tea+@+33/@51.5,-0.25,17z`, 'Tea @ 33'],
    [
      `${GOOGLE}/place/51%C2%B030'00.0%22N+0%C2%B015'00.0%22W/@51.4,-0.3,17z`,
      null,
    ],
    [`${GOOGLE}/@51.5,-0.25,15z`, null],
    [`${GOOGLE}/search/51.5,+-0.25?entry=tts`, null],
    [`${GOOGLE}/dir/?api=1&origin=40.1,2.1&destination=51.5%2C-0.25`, null],
    [`${GOOGLE}/dir/Home/51.5,-0.25/@51.4,-0.3,12z`, null],
    [
      `${GOOGLE}/dir/40.1,2.1/Pier/@51.4,-0.3,12z/data=!1m5!2m2!1d-0.25!2d51.5`,
      'Pier',
    ],
    ['https://maps.google.co.uk/?q=loc:51.5,-0.25&ll=40.1,2.1', null],
    ['https://maps.google.com?q=Pier@51.5,-0.25', 'Pier'],
    ['google.fi/maps?q=51.5,-0.25', null],
    [`${APPLE}/?address=1%20Quay&ll=51.5,-0.25&q=Pier&t=m`, 'Pier'],
    [
      `${APPLE}/place?address=1%20Quay&coordinate=51.5%2C-0.25&name=Pier`,
      'Pier',
    ],
    [`${APPLE}/?saddr=40.1,2.1&daddr=51.5,-0.25`, null],
    [`${OSM}/?mlat=51.5&mlon=-0.25#map=17/51.4/-0.3`, null],
    [`${OSM}/search?lat=51.5&lon=-0.25#map=16/51.4/-0.3`, null],
    [`${OSM}/search?query=Pier#map=19/51.5/-0.25`, 'Pier'],
    [`${OSM}/node/1#map=19/51.5/-0.25&layers=N`, null],
    [`${OSM}/directions?route=40.1%2C2.1%3B51.5%2C-0.25#map=5/45/1`, null],
    [`${OSM}/directions?from=40.1,2.1&to=51.5%2C-0.25#map=5/45/1`, null],
    [`${OSM}?mlat=51.5&mlon=-0.25`, null],
    [`${OSM}/export/embed.html?bbox=-1,51,0,52&marker=51.5%2C-0.25`, null],
    [`${GOOGLE}/dir/Home/'51.5,-0.25'/am=t/data=!4m2`, null],
    ['https://maps.google.com/maps?ll=51.5,-0.25&z=17', null],
    [
      `${CONSENT}${GOOGLE}/place/Caf%25C3%25A9%2BBlue/%4051.5,-0.25,17z&gl=GB`,
      'Café Blue',
    ],
    [CONSENT + encodeURIComponent(`${GOOGLE}?q=51.5,-0.25&entry=gps`), null],
    [`${APPLE}/?ll=51.5,-0.25&q=Dropped%20Pin&t=m`, null],
    [
      `${APPLE}/place?coordinate=51.5,-0.25&name=Marked%20Location&address=1%20Quay`,
      '1 Quay',
    ],
    ['maps://?ll=51.5,-0.25&q=Pier', 'Pier'],
    ['comgooglemaps://?q=51.5,-0.25', null],
    ['https://waze.com/ul?ll=51.5%2C-0.25&navigate=yes', null],
    [`Meet here (${GOOGLE}?q=51.5,-0.25), at 7`, null],
    [` <${APPLE}/?ll=51.5,-0.25>\n`, null],
    [`See ${APPLE}/?ll=51.5,-0.25.`, null],
  ])('finds the point of %s', (text, name) => {
    expect(parsePlaceQuery(text)).toEqual({
      place: { name, lat: 51.5, lon: -0.25, kind: 'From the link' },
    });
  });

  it('decodes an OpenStreetMap short link', () => {
    expect(
      parsePlaceQuery('https://osm.org/go/0EEQjE--?m=').place,
    ).toMatchObject({
      lat: expect.closeTo(51.511, 3),
      lon: expect.closeTo(0.055, 3),
    });
  });

  it.each([
    'geo:0,0?q=Blue+Door',
    'geo:0,0?q=Blue Door',
    `${APPLE}/?q=Blue+Door see you there`,
    `${GOOGLE}/place/Blue+Door/data=!4m2!3m1!1s0x48:0x1`,
    `${GOOGLE}/search/Blue+Door/@51.4,-0.3,11z`,
    `${GOOGLE}/dir/40.1,2.1/Blue+Door/@51.4,-0.3,11z`,
    `${GOOGLE}/dir/Home/Blue+Door/@51.4,-0.3,11z/data=!1m5!2m2!1d2.1!2d40.1!1m0!3e0`,
    'https://maps.google.com/maps?q=Blue+Door&ll=51.4,-0.3&spn=0.2,0.5',
    `${APPLE}/?q=Blue%20Door&sll=51.4,-0.3`,
    `${APPLE}/?address=Blue%20Door`,
  ])('finds only a name in %s', text => {
    expect(parsePlaceQuery(text)).toEqual({ name: 'Blue Door' });
  });

  it('keeps the address of a place that has no coordinates', () => {
    expect(parsePlaceQuery(`${APPLE}/?address=1+Quay,+Leeds&q=Pier`)).toEqual({
      name: 'Pier, 1 Quay, Leeds',
    });
  });

  it.each([
    [`${APPLE}/p/Xy12`, /short link/],
    ['https://maps.yandex.ru/?ll=37.62,55.75', /find coordinates in this link/],
    ['https://maps.app.goo.gl/Xy12?g_st=ic', /short link has no coordinates/],
    ['maps.app.goo.gl/Xy12', /short link/],
    ['https://goo.gl/maps/Xy12', /short link/],
    ['https://maps.apple/p/Xy12', /short link/],
    ['https://share.google/Xy12', /short link/],
    [`${OSM}/way/123`, /find coordinates in this link/],
    [`${GOOGLE}/place/?q=place_id:ChIJ12`, /find coordinates in this link/],
    [`${GOOGLE}?q=Caf%C3`, /find coordinates in this link/],
    ['https://cafe.example/menu?q=soup', /find coordinates in this link/],
    ['geo:91,0', /Latitude must be/],
  ])('explains why %s is no place', (text, pattern) => {
    expect(parsePlaceQuery(text)).toEqual({
      error: expect.stringMatching(pattern),
    });
  });

  it('offers the text beside a short link as the name', () => {
    expect(parsePlaceQuery('Blue Door\nhttps://maps.app.goo.gl/Xy12')).toEqual({
      name: 'Blue Door',
      error: expect.stringContaining('short link'),
    });
  });

  it.each([
    'Cafe Geo: 2nd floor',
    'St.Anne/Old Town',
    '100% Pizza',
    'Maps & Co.',
  ])('reads %j as a name', name => {
    expect(parsePlaceQuery(name)).toEqual({ name });
  });

  it('gives a place, a name or an error for any text after a map host', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(
          'geo:1',
          `${GOOGLE}/place/`,
          `${APPLE}/?q=`,
          `${OSM}/go/`,
        ),
        fc.string(),
        (prefix, text) => {
          const { place, name, error } = parsePlaceQuery(prefix + text);
          expect(place ?? name ?? error).toBeTruthy();
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe.each(['\n', ' ', ''])(
  'shared text with %j for its line breaks',
  separator => {
    const placeName = 'Tom & Jo’s (upstairs)';
    const parseSharedText = fields => {
      const meetUp = {
        title: 'Dinner',
        startsAt: 0,
        placeName,
        lat: 51.5,
        lon: -0.25,
        friends: [],
        note: '',
        ...fields,
      };
      return parsePlaceQuery(
        formatMeetUpText(meetUp, true).replaceAll('\n', separator),
      );
    };

    it.each([{}, { friends: ['Tom'] }, { note: 'Park at geo:40.1,2.1 first' }])(
      'and the fields %j gives its place',
      fields => {
        expect(parseSharedText(fields).place).toMatchObject({
          name: placeName,
          lat: 51.5,
          lon: -0.25,
        });
      },
    );

    it('and no pin gives its name', () => {
      expect(parseSharedText({ lat: null, lon: null })).toEqual({
        name: placeName,
      });
    });
  },
);
