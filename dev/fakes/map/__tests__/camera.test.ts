import { getDistanceM } from '@/lib/geo';

import {
  fitCamera,
  getVisibleBounds,
  panCamera,
  projectCoordinates,
  projectDistance,
  zoomCamera,
} from '../camera';

const SIZE = { width: 390, height: 600 };
const BOUNDS = { south: 24.85, west: 67.05, north: 24.87, east: 67.06 };
const NORTH_WEST = { lat: BOUNDS.north, lng: BOUNDS.west };
const SOUTH_EAST = { lat: BOUNDS.south, lng: BOUNDS.east };
const CAMERA = fitCamera(BOUNDS, SIZE, {});

test('keeps fitted bounds clear of the padding', () => {
  const camera = fitCamera(BOUNDS, SIZE, { top: 100, bottom: 250 });

  expect(projectCoordinates(camera, NORTH_WEST).y).toBeGreaterThan(100);
  expect(projectCoordinates(camera, SOUTH_EAST).y).toBeLessThan(350);
});

test('projects a distance at the same scale as coordinates', () => {
  const start = projectCoordinates(CAMERA, NORTH_WEST);
  const end = projectCoordinates(CAMERA, SOUTH_EAST);

  const length = projectDistance(CAMERA, getDistanceM(NORTH_WEST, SOUTH_EAST), 24.86);

  expect(length / Math.hypot(end.x - start.x, end.y - start.y)).toBeCloseTo(1);
});

test('reports visible bounds that end at the corner of the map', () => {
  const { south, east } = getVisibleBounds(CAMERA, SIZE);

  const corner = projectCoordinates(CAMERA, { lat: south, lng: east });

  expect(corner).toEqual({ x: expect.closeTo(390), y: expect.closeTo(600) });
});

test('moves the ground with a pan', () => {
  const { x, y } = projectCoordinates(CAMERA, NORTH_WEST);

  const point = projectCoordinates(panCamera(CAMERA, { x: 30, y: -20 }), NORTH_WEST);

  expect(point).toEqual({ x: expect.closeTo(x + 30), y: expect.closeTo(y - 20) });
});

test('keeps the focus of a zoom fixed', () => {
  const focus = projectCoordinates(CAMERA, NORTH_WEST);

  const point = projectCoordinates(zoomCamera(CAMERA, 2, focus), NORTH_WEST);

  expect(point).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});
