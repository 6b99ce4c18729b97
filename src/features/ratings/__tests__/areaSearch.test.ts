import { getDistanceM } from '@/lib/geo';

import { createPointSearch, createViewportSearch } from '../areaSearch';

const METERS_PER_DEGREE = 111_195;
const SEARCH_RADIUS_M = 12 * 150;

function createViewport(heightM, center = { lat: 24.8649, lng: 67.0649 }) {
  const halfHeight = heightM / 2 / METERS_PER_DEGREE;
  return {
    south: center.lat - halfHeight,
    north: center.lat + halfHeight,
    west: center.lng - halfHeight / 2,
    east: center.lng + halfHeight / 2,
  };
}

it('rounds a point to a hundredth of a degree', () => {
  expect(createPointSearch({ lat: 24.8607, lng: 67.0636 })).toEqual({
    lat: 24.86,
    lng: 67.06,
    level: 0,
  });
});

it('keeps a rounded point within the valid range', () => {
  expect(createPointSearch({ lat: 89.9, lng: -190 }, 8)).toMatchObject({ lng: -180 });
});

it.each([
  [300, 0],
  [2_300, 0],
  [2_500, 1],
  [40_000, 5],
  [5_000_000, 8],
])('searches a view of %d m at level %d', (heightM, level) => {
  expect(createViewportSearch(createViewport(heightM)).level).toBe(level);
});

it('merges cells when more than 11 would fit across', () => {
  const viewport = { south: 24.86, north: 24.865, west: 67.05, east: 67.07 };

  expect(createViewportSearch(viewport).level).toBe(1);
});

it.each([2_399, 4_799, 38_000])('covers a view of %d m despite the rounding', (heightM) => {
  const viewport = createViewport(heightM);

  const search = createViewportSearch(viewport);

  const reachM = Math.max(
    getDistanceM(search, { ...search, lat: viewport.north }),
    getDistanceM(search, { ...search, lat: viewport.south }),
  );
  expect(reachM).toBeLessThanOrEqual(SEARCH_RADIUS_M * 2 ** search.level);
});
