"""Distances and bearings on the Earth's surface. Coordinates are WGS 84 degrees."""

import math

EARTH_RADIUS_M = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)


def compute_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the great-circle distance."""
    haversine = (
        math.sin(math.radians(to_lat - from_lat) / 2) ** 2
        + math.cos(math.radians(from_lat))
        * math.cos(math.radians(to_lat))
        * math.sin(math.radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))


def compute_meters_per_lng_degree(lat: float) -> float:
    return METERS_PER_DEGREE * math.cos(math.radians(lat))


def compute_bearing_deg(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the direction between two nearby points, clockwise from north, from 0 to 360."""
    east_m = (to_lng - from_lng) * compute_meters_per_lng_degree(from_lat)
    north_m = (to_lat - from_lat) * METERS_PER_DEGREE
    return math.degrees(math.atan2(east_m, north_m)) % 360
