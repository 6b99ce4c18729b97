import { getLabelPosition } from '@/features/ratings/labelPosition';

const BOUNDS = { south: 0, west: 0, north: 10, east: 10 };

it.each([null, { lat: 11, lng: 5 }])('centers the label when her position is %j', (position) => {
  expect(getLabelPosition(BOUNDS, position)).toEqual({ lat: 5, lng: 5 });
});

it.each([
  [6, 2],
  [4, 8],
])('moves the label away from her dot at latitude %i', (riderLat, expectedLat) => {
  expect(getLabelPosition(BOUNDS, { lat: riderLat, lng: 5 })).toEqual({ lat: expectedLat, lng: 5 });
});
