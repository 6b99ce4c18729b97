"""The nearest stop of many cells at once. A query per cell would take a map search seconds."""

import numpy as np
from sqlalchemy import select

from gulrah.geo import METERS_PER_DEGREE, compute_distance_m, compute_meters_per_lng_degree
from gulrah.transit.models import Stop
from gulrah.transit.schemas import NearestStop
from gulrah.transit.stops import NEAREST_STOP_RADIUS_M
from gulrah.unit_of_work import UnitOfWork


async def find_nearest_stops(
    uow: UnitOfWork, points: list[tuple[float, float]]
) -> list[NearestStop | None]:
    """Return the nearest stop within NEAREST_STOP_RADIUS_M of each (lat, lng), in one query."""
    if not points:
        return []
    lats, lngs = zip(*points, strict=True)
    lat_radius = NEAREST_STOP_RADIUS_M / METERS_PER_DEGREE
    lng_radius = NEAREST_STOP_RADIUS_M / min(map(compute_meters_per_lng_degree, lats))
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

    def pick_nearest_stop(lat: float, lng: float) -> NearestStop | None:
        north_m = (stop_lats - lat) * METERS_PER_DEGREE
        east_m = (stop_lngs - lng) * compute_meters_per_lng_degree(lat)
        stop = stops[(north_m**2 + east_m**2).argmin()]
        distance_m = compute_distance_m(lat, lng, stop.lat, stop.lng)
        if distance_m > NEAREST_STOP_RADIUS_M:
            return None
        return NearestStop(
            name=stop.name,
            name_translations=stop.name_translations,
            distance_m=round(distance_m),
            city_id=stop.city_id,
        )

    return [pick_nearest_stop(lat, lng) for lat, lng in points]
