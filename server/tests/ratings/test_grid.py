import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gulrah.geo import compute_distance_m
from gulrah.ratings.grid import MAX_LEVEL, Area, get_cell, list_cell_ranges

EPSILON_DEG = 1e-9

longitudes = st.floats(-180, 180)
seeded = settings(derandomize=True, deadline=None, database=None)


@seeded
@given(st.floats(-85, 85), longitudes)
def test_cell_measures_150_m_within_10_percent_up_to_85_degrees(lat, lng):
    cell = get_cell(lat, lng)

    height_m = compute_distance_m(cell.south, lng, cell.south + cell.height_deg, lng)
    width_m = compute_distance_m(lat, cell.west, lat, cell.west + cell.width_deg)
    assert (height_m, width_m) == pytest.approx((150, 150), rel=0.1)


@seeded
@given(st.floats(-90, 90), longitudes)
def test_cell_contains_its_point(lat, lng):
    cell = get_cell(lat, lng)

    assert -EPSILON_DEG <= lat - cell.south <= cell.height_deg + EPSILON_DEG
    assert -EPSILON_DEG <= lng - cell.west <= cell.width_deg + EPSILON_DEG


@seeded
@given(st.floats(-85, 85), longitudes, st.integers(0, MAX_LEVEL))
def test_merged_area_contains_its_cell(lat, lng, level):
    cell = get_cell(lat, lng)

    area = Area(cell.row_index >> level, cell.column_index >> level, level)

    center_lat, center_lng = cell.center
    assert 0 < center_lat - area.south < area.height_deg
    assert 0 < center_lng - area.west < area.width_deg


def test_cell_at_nursery_matches_the_outline_that_the_app_draws():
    # The app's cellBounds test asserts the same corner.
    cell = get_cell(24.8607, 67.0636)

    assert (cell.south, cell.west) == pytest.approx((24.8603804, 67.0632155), abs=1e-7)


def test_ranges_cover_both_sides_of_a_band_boundary():
    lat, lng = Area(row_index=256 * 300, column_index=0).center

    cell_ranges = list_cell_ranges(lat, lng, level=0, radius=2)

    rows = [(cells.min_row_index, cells.max_row_index) for cells in cell_ranges]
    assert rows == [(76_798, 76_799), (76_800, 76_802)]
