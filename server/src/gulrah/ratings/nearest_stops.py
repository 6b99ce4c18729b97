"""The nearest stop of every cell in a map search, in one query."""

import numpy as np
from sqlalchemy import select

from gulrah.geo import METERS_PER_DEGREE, compute_meters_per_lng_degree
from gulrah.transit.models import Stop
from gulrah.transit.schemas import NearestStop
from gulrah.transit.stops import NEAREST_STOP_RADIUS_M
from gulrah.unit_of_work import UnitOfWork


async def find_nearest_stops(
    uow: UnitOfWork, points: list[tuple[float, float]]
) -> list[NearestStop | None]:
    """Return `find_nearest_stop` of each (lat, lng). `points` must lie within a few kilometers."""
    if not points:
        return []
    lats, lngs = zip(*points, strict=True)
    meters_per_lng_degree = compute_meters_per_lng_degree(lats[0])
    lat_radius = NEAREST_STOP_RADIUS_M / METERS_PER_DEGREE
    lng_radius = NEAREST_STOP_RADIUS_M / meters_per_lng_degree
    result = await uow.session.execute(
        select(Stop.lat, Stop.lng, Stop.name, Stop.name_translations, Stop.city_id).where(
            Stop.lat.between(min(lats) - lat_radius, max(lats) + lat_radius),
            Stop.lng.between(min(lngs) - lng_radius, max(lngs) + lng_radius),
        )
    )
    stops = result.all()
    if not stops:
        return [None] * len(points)
    stop_lats = np.array([stop.lat for stop in stops])
    stop_lngs = np.array([stop.lng for stop in stops])

    def get_nearest_stop(lat: float, lng: float) -> NearestStop | None:
        distances_m = np.hypot(
            (stop_lats - lat) * METERS_PER_DEGREE, (stop_lngs - lng) * meters_per_lng_degree
        )
        index = int(distances_m.argmin())
        if distances_m[index] > NEAREST_STOP_RADIUS_M:
            return None
        return NearestStop(
            name=stops[index].name,
            name_translations=stops[index].name_translations,
            distance_m=round(distances_m[index]),
            city_id=stops[index].city_id,
        )

    return [get_nearest_stop(lat, lng) for lat, lng in points]
