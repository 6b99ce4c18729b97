"""A city's routes and stops, as the JSON of a `StopList`."""

import re

from pydantic_core import to_json
from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from gulrah.transit.models import Route, Stop
from gulrah.transit.schemas import RouteRead
from gulrah.unit_of_work import UnitOfWork

# Labelled as the fields of `StopRead`.
STOP_COLUMNS = (
    Stop.stop_id.label("id"),
    Stop.name,
    Stop.name_translations.label("nameTranslations"),
    Stop.lat,
    Stop.lng,
    Stop.route_ids.label("routeIds"),
    Stop.destination,
    Stop.destination_translations.label("destinationTranslations"),
    Stop.bearing_deg.label("bearingDeg"),
)


async def load_stop_list_json(uow: UnitOfWork, *, city_id: str) -> bytes:
    routes = await uow.session.scalars(select(Route).where(Route.city_id == city_id))
    sorted_routes = sorted(map(RouteRead.model_validate, routes), key=_get_natural_sort_key)
    stops_json = await _load_stops_json(uow, city_id)
    return b'{"routes":%b,"stops":%b}' % (to_json(sorted_routes), stops_json.encode())


async def _load_stops_json(uow: UnitOfWork, city_id: str) -> str:
    """PostgreSQL writes it: in Python, even on a thread, thousands of stops would delay alerts."""
    stops = (
        select(*STOP_COLUMNS)
        .where(Stop.city_id == city_id, Stop.destination.is_not(None))
        .subquery()
    )
    array = func.json_agg(aggregate_order_by(stops.table_valued(), stops.c.id))
    return await uow.session.scalar(select(cast(array, Text))) or "[]"


def _get_natural_sort_key(route: RouteRead) -> tuple[str, str]:
    """Order P2 before P10."""
    return re.sub(r"\d+", lambda match: match[0].zfill(10), route.short_name.casefold()), route.id
