import { getDistanceM } from '@/lib/geo';

test('a degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 24, lng: 67 }, { lat: 25, lng: 67 })).toBeCloseTo(111_195, 0);
});

test('a degree of longitude is half as long at 60° as at the equator', () => {
  expect(getDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(111_195 / 2, -1);
});
