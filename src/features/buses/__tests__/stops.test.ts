import { createStop, P1, P2 } from '../../../../dev/fakes/api/transitFactories';
import { getWalkingMinutes, listNearbyStops } from '../nearbyStops';
import { getStopDirection } from '../stopDirection';
import { buildSearchIndex, searchStops } from '../stopSearch';

const ORIGIN = { lat: 0, lng: 0 };
const METERS_PER_DEGREE = 111_195;

function createStopAt(distanceM, name = `${distanceM} m`) {
  return createStop({ id: name + distanceM, name, lat: distanceM / METERS_PER_DEGREE, lng: 0 });
}

function search(stops, queryText, position = null) {
  return searchStops(buildSearchIndex({ stops, routes: [P1, P2] }), queryText, position);
}

const listNames = (stops) => stops.map(({ name }) => name);

describe('nearby stops', () => {
  test('they are the nearest 10, nearest first', () => {
    const stops = Array.from({ length: 12 }, (_, index) => createStopAt(index * 100));

    expect(listNearbyStops([...stops].reverse(), ORIGIN)).toEqual(stops.slice(0, 10));
  });

  test('they end at 2 km', () => {
    const stops = [createStopAt(1_990), createStopAt(2_010)];

    expect(listNames(listNearbyStops(stops, ORIGIN))).toEqual(['1990 m']);
  });

  test.each([
    [0, 1],
    [210, 3],
    [680, 9],
  ])('%i m is a walk of %i minutes', (distanceM, expectedMinutes) => {
    expect(getWalkingMinutes(distanceM)).toBe(expectedMinutes);
  });
});

describe('search', () => {
  test.each([
    ['case and padding', 'Lal Kothi', '  LAL kothi '],
    ['accents in the name', 'Théâtre', 'theatre'],
    ['accents in the query', 'Theatre', 'théâtre'],
    ['a ligature', 'Sacré-Cœur', 'sacre coeur'],
    ['an apostrophe', 'Jeanne d’Arc', "d'arc"],
    ['dots', 'F.T.C.', 'ftc'],
    ['a missing space', 'Lal Kothi', 'lalkothi'],
    ['word order', 'Lal Kothi', 'kothi lal'],
    ['Arabic yeh and kaf', 'کراچی', 'كراچي'],
    ['Arabic heh', 'شاہدرہ', 'شاهدره'],
    ['do-chashmi heh', 'لال کوٹھی', 'کوٹہی'],
    ['alef with madda', 'آزادی چوک', 'ازادی'],
    ['vowel marks', 'مزنگ', 'مُزَنگ'],
    ['a tatweel and direction marks', 'صدر', '\u200Fصـدر'],
    ['Urdu digits', 'Block 14', 'block ۱۴'],
    ['Arabic digits', 'Block 14', 'block ١٤'],
    ['half-width kana', 'バスセンター', 'ﾊﾞｽ'],
  ])('it ignores %s', (_, name, queryText) => {
    const stops = [createStop({ name: 'Other' }), createStop({ name })];

    expect(listNames(search(stops, queryText))).toEqual([name]);
  });

  test('it matches a translated name', () => {
    const stop = createStop({ nameTranslations: { ur: 'نرسری' } });

    expect(search([stop], 'نرس')).toEqual([stop]);
  });

  test("it finds a route's stops", () => {
    const stops = [createStop(), createStop({ name: 'Korangi', routeIds: [P2.id] })];

    expect(listNames(search(stops, 'p2'))).toEqual(['Korangi']);
  });

  test('a match at the start ranks above one at a word, and that above one inside a word', () => {
    const stops = ['Askari', 'Old Karsaz', 'Karsaz'].map((name) => createStop({ name }));

    expect(listNames(search(stops, 'kar'))).toEqual(['Karsaz', 'Old Karsaz', 'Askari']);
  });

  test('equal matches are ordered by distance', () => {
    const stops = [createStopAt(900, 'Gate A'), createStopAt(100, 'Gate B')];

    expect(listNames(search(stops, 'gate', ORIGIN))).toEqual(['Gate B', 'Gate A']);
  });

  test('without a position, equal matches are ordered by name', () => {
    const stops = [createStopAt(100, 'Gate B'), createStopAt(900, 'Gate A')];

    expect(listNames(search(stops, 'gate'))).toEqual(['Gate A', 'Gate B']);
  });

  test('punctuation alone matches nothing', () => {
    expect(search([createStop()], '.*(')).toEqual([]);
  });
});

describe('direction', () => {
  const stop = createStop({ bearingDeg: 350 });

  test('a unique name needs none', () => {
    expect(getStopDirection(stop, [stop, createStop({ id: 'ftc', name: 'FTC' })])).toBeNull();
  });

  test('different destinations are enough to tell two stops apart', () => {
    const oppositeStop = createStop({ id: 'opposite', destination: 'Malir' });

    expect(getStopDirection(stop, [stop, oppositeStop])).toEqual({ heading: null });
  });

  test('a shared destination adds the compass heading', () => {
    const oppositeStop = createStop({ id: 'opposite' });

    expect(getStopDirection(stop, [stop, oppositeStop])).toEqual({ heading: 'north' });
  });
});
