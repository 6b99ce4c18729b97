"""Stops by id, and the stop and city nearest to a position."""

import numpy as np
from sqlalchemy import Row, Select, func, select

from gulrah.geo import METERS_PER_DEGREE, compute_distance_m, compute_meters_per_lng_degree
from gulrah.transit.models import Stop
from gulrah.transit.schemas import NearestStop
from gulrah.unit_of_work import UnitOfWork

NEAREST_STOP_RADIUS_M = 2_000
CITY_RADIUS_M = 20_000

Position = tuple[float, float]
StopColumns = tuple[float, float, str, dict[str, str], str]


async def get_stops_by_id(uow: UnitOfWork, *, city_id: str, stop_ids: set[str]) -> dict[str, Stop]:
    stops = await uow.session.scalars(
        select(Stop).where(Stop.city_id == city_id, Stop.stop_id.in_(stop_ids))
    )
    return {stop.stop_id: stop for stop in stops}


def select_stops_around(points: list[Position], radius_m: float) -> Select[*StopColumns]:
    """Select the stops, of any city, in the bounding box of `points` widened by `radius_m`."""
    lats, lngs = zip(*points, strict=True)
    lat_radius = radius_m / METERS_PER_DEGREE
    lng_radius = radius_m / min(map(compute_meters_per_lng_degree, lats))
    return select(Stop.lat, Stop.lng, Stop.name, Stop.name_translations, Stop.city_id).where(
        Stop.lat.between(min(lats) - lat_radius, max(lats) + lat_radius),
        Stop.lng.between(min(lngs) - lng_radius, max(lngs) + lng_radius),
    )


def build_nearest_stop(
    stop: Row[*StopColumns], point: Position, radius_m: float
) -> NearestStop | None:
    distance_m = compute_distance_m(*point, stop.lat, stop.lng)
    if distance_m > radius_m:
        return None
    return NearestStop(
        name=stop.name,
        name_translations=stop.name_translations,
        distance_m=round(distance_m),
        city_id=stop.city_id,
    )


async def find_nearest_stop(
    uow: UnitOfWork, *, lat: float, lng: float, radius_m: float = NEAREST_STOP_RADIUS_M
) -> NearestStop | None:
    """PostgreSQL sorts the candidates, so an alert reads one row even with a large `radius_m`."""
    # The added meter keeps a tiny difference from underflowing, which PostgreSQL rejects.
    north_m = func.abs(Stop.lat - lat) * METERS_PER_DEGREE + 1
    east_m = func.abs(Stop.lng - lng) * compute_meters_per_lng_degree(lat) + 1
    result = await uow.session.execute(
        select_stops_around([(lat, lng)], radius_m)
        .order_by(func.power(north_m, 2) + func.power(east_m, 2))
        .limit(1)
    )
    stop = result.first()
    return build_nearest_stop(stop, (lat, lng), radius_m) if stop else None


async def find_nearest_stops(
    uow: UnitOfWork, *, points: list[Position]
) -> list[NearestStop | None]:
    """Serve a map's hundreds of points with one query, and compare the candidates in memory."""
    if not points:
        return []
    stops = (await uow.session.execute(select_stops_around(points, NEAREST_STOP_RADIUS_M))).all()
    if not stops:
        return [None] * len(points)
    stop_lats = np.array([stop.lat for stop in stops])
    stop_lngs = np.array([stop.lng for stop in stops])

    def pick_nearest_stop(lat: float, lng: float) -> NearestStop | None:
        north_m = (stop_lats - lat) * METERS_PER_DEGREE
        east_m = (stop_lngs - lng) * compute_meters_per_lng_degree(lat)
        stop = stops[(north_m**2 + east_m**2).argmin()]
        return build_nearest_stop(stop, (lat, lng), NEAREST_STOP_RADIUS_M)

    return [pick_nearest_stop(lat, lng) for lat, lng in points]


async def find_city_id(uow: UnitOfWork, *, lat: float, lng: float) -> str | None:
    """Return the city of the nearest stop within CITY_RADIUS_M."""
    # The small radius usually suffices, and reads a hundredth of the stops.
    for radius_m in (NEAREST_STOP_RADIUS_M, CITY_RADIUS_M):
        if stop := await find_nearest_stop(uow, lat=lat, lng=lng, radius_m=radius_m):
            return stop.city_id
    return None
