import { getDistanceM } from '@/lib/geo';
import { getFitBounds, getVerticalFitMargin } from '@/services/device/map/fit';

test('returns null without coordinates', () => {
  expect(getFitBounds([])).toBeNull();
});

test('returns the bounding box of distant coordinates', () => {
  const bounds = getFitBounds([
    { lat: 24.9, lng: 67.0 },
    { lat: 24.8, lng: 67.1 },
  ]);

  expect(bounds).toEqual({ south: 24.8, west: 67.0, north: 24.9, east: 67.1 });
});

test.each([0, 25, 60])('extends one point at latitude %d to minSpanM on both axes', (lat) => {
  const { south, west, north, east } = getFitBounds([{ lat, lng: 67 }], 500);

  expect(getDistanceM({ lat: south, lng: 67 }, { lat: north, lng: 67 })).toBeCloseTo(500, -1);
  expect(getDistanceM({ lat, lng: west }, { lat, lng: east })).toBeCloseTo(500, -1);
});

test.each([
  [400, 28],
  [60, 20],
])('a map %i high has a vertical margin of %i', (visibleHeight, expectedMargin) => {
  expect(getVerticalFitMargin(visibleHeight)).toBe(expectedMargin);
});
