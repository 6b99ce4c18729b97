import pytest

from gulrah.geo import compute_bearing_deg, compute_distance_m


def test_distance_from_karachi_to_lahore():
    assert compute_distance_m(24.8607, 67.0011, 31.5204, 74.3587) == pytest.approx(1_033_000, 0.01)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_deg"), [(1, 0, 0), (0, 1, 90), (-1, 0, 180), (0, -1, 270)]
)
def test_bearing_is_clockwise_from_north(lat, lng, expected_deg):
    assert compute_bearing_deg(0, 0, lat, lng) == pytest.approx(expected_deg)
