import { HYDERABAD, KARACHI } from '../../../dev/fakes/api/factories';
import { findNearestCity } from '../findNearestCity';

const CITIES = [KARACHI, HYDERABAD];

test('a position 11 km outside the outermost stop is in that city', () => {
  expect(findNearestCity(CITIES, { lat: 25.6, lng: 68.3 })).toBe(HYDERABAD);
});

test('a position over 20 km from every city is in none', () => {
  expect(findNearestCity(CITIES, { lat: 25.7, lng: 68.3 })).toBeUndefined();
});

test('of two cities in range, the nearer one wins', () => {
  const suburb = { ...HYDERABAD, bounds: { ...KARACHI.bounds, minLat: 25.2, maxLat: 25.3 } };

  expect(findNearestCity([KARACHI, suburb], { lat: 25.18, lng: 67 })).toBe(suburb);
});

test('a city without stops is never the nearest', () => {
  expect(findNearestCity([{ ...KARACHI, bounds: null }], { lat: 24.9, lng: 67 })).toBeUndefined();
});
