import { getCellBounds } from '../cellBounds';

it("matches the server's cell at Nursery", () => {
  // The server's test_grid.py asserts the same corner.
  const { south, west } = getCellBounds({ lat: 24.8607, lng: 67.0636 });

  expect(south).toBeCloseTo(24.8603804, 7);
  expect(west).toBeCloseTo(67.0632155, 7);
});
