"""Stops by id, and the stop and city nearest to a position."""

from sqlalchemy import func, select

from gulrah.geo import METERS_PER_DEGREE, compute_distance_m, compute_meters_per_lng_degree
from gulrah.transit.models import Stop
from gulrah.transit.schemas import NearestStop
from gulrah.unit_of_work import UnitOfWork

NEAREST_STOP_RADIUS_M = 2_000
CITY_RADIUS_M = 20_000


async def get_stops_by_id(uow: UnitOfWork, *, city_id: str, stop_ids: set[str]) -> dict[str, Stop]:
    stops = await uow.session.scalars(
        select(Stop).where(Stop.city_id == city_id, Stop.stop_id.in_(stop_ids))
    )
    return {stop.stop_id: stop for stop in stops}


async def find_nearest_stop(
    uow: UnitOfWork, *, lat: float, lng: float, radius_m: float = NEAREST_STOP_RADIUS_M
) -> NearestStop | None:
    """Return the nearest stop of any city within `radius_m`."""
    meters_per_lng_degree = compute_meters_per_lng_degree(lat)
    lat_radius, lng_radius = radius_m / METERS_PER_DEGREE, radius_m / meters_per_lng_degree
    stop = await uow.session.scalar(
        select(Stop)
        .where(
            Stop.lat.between(lat - lat_radius, lat + lat_radius),
            Stop.lng.between(lng - lng_radius, lng + lng_radius),
        )
        # The added meter keeps a tiny difference from underflowing, which PostgreSQL rejects.
        .order_by(
            func.power(func.abs(Stop.lat - lat) * METERS_PER_DEGREE + 1, 2)
            + func.power(func.abs(Stop.lng - lng) * meters_per_lng_degree + 1, 2)
        )
        .limit(1)
    )
    if stop is None or (distance_m := compute_distance_m(lat, lng, stop.lat, stop.lng)) > radius_m:
        return None
    return NearestStop(
        name=stop.name,
        name_translations=stop.name_translations,
        distance_m=round(distance_m),
        city_id=stop.city_id,
    )


async def find_city_id(uow: UnitOfWork, *, lat: float, lng: float) -> str | None:
    """Return the city of the nearest stop within CITY_RADIUS_M."""
    # The small radius usually suffices, and reads a hundredth of the stops.
    for radius_m in (NEAREST_STOP_RADIUS_M, CITY_RADIUS_M):
        if stop := await find_nearest_stop(uow, lat=lat, lng=lng, radius_m=radius_m):
            return stop.city_id
    return None
