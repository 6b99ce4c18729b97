from functools import partial
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Path, Query, Request, Response
from pydantic_core import to_json

from gulrah.cities.service import get_city
from gulrah.dependencies import UnitOfWorkDep, get_current_user
from gulrah.errors import NotFoundError
from gulrah.schemas import Identifier
from gulrah.transit import arrivals, schedules, stop_list, trips
from gulrah.transit.models import Feed
from gulrah.transit.responses import create_compressed_response, create_conditional_response
from gulrah.transit.schemas import (
    ArrivalsQuery,
    RouteSchedule,
    StopArrivals,
    StopList,
    TripDetail,
    TripQuery,
)
from gulrah.unit_of_work import UnitOfWork

router = APIRouter(tags=["transit"], dependencies=[Depends(get_current_user)])

CityIdPath = Annotated[Identifier, Path(alias="cityId")]
NOT_MODIFIED: dict[int | str, dict[str, Any]] = {304: {"description": "If-None-Match matches"}}


async def get_feed_version(uow: UnitOfWork, city_id: str) -> str:
    feed = await uow.session.get(Feed, city_id)
    return f"{feed.checksum}:{feed.imported_at}" if feed else ""


@router.get("/cities/{cityId}/stops", response_model=StopList, responses=NOT_MODIFIED)
async def get_stop_list(request: Request, uow: UnitOfWorkDep, city_id: CityIdPath) -> Response:
    """The lists are empty until the city's feed is imported."""
    await get_city(uow, city_id=city_id)
    return await create_conditional_response(
        request,
        resource=("stops", city_id),
        revision=await get_feed_version(uow, city_id),
        load_json=partial(stop_list.load_stop_list_json, uow, city_id=city_id),
    )


@router.get("/cities/{cityId}/schedule", response_model=RouteSchedule, responses=NOT_MODIFIED)
async def get_route_schedule(
    request: Request,
    uow: UnitOfWorkDep,
    city_id: CityIdPath,
    route_id: Annotated[Identifier, Query(alias="routeId")],
) -> Response:
    """Today's departures of one route."""
    timezone = ZoneInfo((await get_city(uow, city_id=city_id)).timezone)
    today = uow.now.astimezone(timezone).date()

    async def load_schedule_json() -> bytes:
        schedule = await schedules.get_route_schedule(
            uow, city_id=city_id, route_id=route_id, service_date=today, timezone=timezone
        )
        return to_json(schedule)

    return await create_conditional_response(
        request,
        resource=("schedule", city_id, route_id),
        revision=f"{await get_feed_version(uow, city_id)}:{today}:{timezone}",
        load_json=load_schedule_json,
    )


# These two read with POST: a stop or a trip in a URL would reveal in logs where she is.
@router.post("/arrivals/query", response_model=list[StopArrivals])
async def list_arrivals(request: Request, uow: UnitOfWorkDep, body: ArrivalsQuery) -> Response:
    """One entry per known stop, in the order of stopIds."""
    results = await arrivals.list_arrivals(
        uow, city_id=body.city_id, stop_ids=body.stop_ids, limit=body.limit
    )
    return create_compressed_response(request, results)


@router.post("/trips/query", response_model=TripDetail)
async def get_trip_detail(request: Request, uow: UnitOfWorkDep, body: TripQuery) -> Response:
    trip = await trips.get_trip_detail(
        uow, city_id=body.city_id, trip_id=body.trip_id, trip_start_epoch=body.trip_start_epoch
    )
    if trip is None:
        raise NotFoundError("trip")
    return create_compressed_response(request, trip)
