"""Serves the sample cities' feeds, which the server's own jobs poll."""

import asyncio
from enum import StrEnum
from typing import Literal

from fastapi import APIRouter, Response
from pydantic import Field

from dev.bus_simulator_feeds import CitySimulator, create_message
from dev.sample_feed import build_sample_feed
from dev.sample_network import ROUTES
from gulrah.clock import Clock
from gulrah.context import AppContext
from gulrah.dependencies import ContextDep
from gulrah.errors import ApiError, ErrorCode, NotFoundError
from gulrah.feeds.jobs import refresh_realtime_feeds
from gulrah.feeds.realtime.importer import import_realtime
from gulrah.schemas import ApiModel
from gulrah.transit.models import PredictionSource
from gulrah.transit.watches import emit_arrival_updates

SampleCityId = Literal["karachi", "hyderabad"]

LOCK_RETRY_INTERVAL_S = 0.05


class SimulatorMode(StrEnum):
    LIVE = "live"
    POSITIONS_ONLY = "positions_only"
    FEED_DOWN = "feed_down"


class ArrangedArrival(ApiModel):
    city_id: SampleCityId = "karachi"
    stop_id: str
    in_s: int = Field(ge=0, le=3600)


class SimulatorSettings(ApiModel):
    mode: SimulatorMode = SimulatorMode.LIVE
    arrival: ArrangedArrival | None = None


class ArrangedBus(ApiModel):
    trip_id: str
    trip_start_epoch: int
    route_short_name: str
    destination: str


class SimulatorState(ApiModel):
    mode: SimulatorMode
    bus: ArrangedBus | None


class BusSimulator:
    def __init__(self, clock: Clock) -> None:
        self.clock = clock
        self.mode = SimulatorMode.LIVE
        self.cities = {city_id: CitySimulator(city_id) for city_id in ROUTES}

    def apply_settings(self, settings: SimulatorSettings) -> SimulatorState:
        cities = {city_id: CitySimulator(city_id) for city_id in ROUTES}
        bus = None
        if arrival := settings.arrival:
            run = cities[arrival.city_id].arrange_arrival(
                self.clock(), arrival.stop_id, arrival.in_s
            )
            if run is None:
                raise NotFoundError(f"stop {arrival.stop_id!r}")
            bus = ArrangedBus(
                trip_id=run.trip_id,
                trip_start_epoch=run.scheduled_start_epoch,
                route_short_name=run.line.route_id,
                destination=run.line.headsign,
            )
        self.mode, self.cities = settings.mode, cities
        return SimulatorState(mode=self.mode, bus=bus)

    def build_feed(self, city_id: str, source: PredictionSource) -> bytes:
        """Return a message without entities for a feed that the mode switches off."""
        now, city = self.clock(), self.cities[city_id]
        if source == PredictionSource.TRIP_UPDATE and self.mode == SimulatorMode.LIVE:
            return city.build_trip_updates(now).SerializeToString()
        if source == PredictionSource.VEHICLE_POSITION and self.mode != SimulatorMode.FEED_DOWN:
            return city.build_vehicle_positions(now).SerializeToString()
        return create_message(now).SerializeToString()

    async def import_feeds(self, context: AppContext) -> None:
        """Import the current messages now, rather than at the job's next poll."""
        # A poll in flight holds older messages, and must not write after this.
        await wait_for_running_poll(context)
        for city_id in self.cities:
            for source in PredictionSource:
                async with context.begin() as uow:
                    data = self.build_feed(city_id, source)
                    await import_realtime(uow, city_id=city_id, source=source, data=data)
        await emit_arrival_updates(context)


async def wait_for_running_poll(context: AppContext) -> None:
    lock_name = f"job:{refresh_realtime_feeds.__name__}"
    while True:
        async with context.database.try_advisory_lock(lock_name) as is_acquired:
            if is_acquired:
                return
        await asyncio.sleep(LOCK_RETRY_INTERVAL_S)


def create_simulator_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    simulator = BusSimulator(clock)

    def create_realtime_response(city_id: str, source: PredictionSource) -> Response:
        if simulator.mode == SimulatorMode.FEED_DOWN:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the simulator's mode is feed_down")
        return Response(simulator.build_feed(city_id, source), media_type="application/x-protobuf")

    @router.get("/feeds/{city_id}/schedule.zip")
    async def get_schedule(city_id: SampleCityId) -> Response:
        return Response(build_sample_feed(city_id), media_type="application/zip")

    @router.get("/feeds/{city_id}/trip-updates.pb")
    async def get_trip_updates(city_id: SampleCityId) -> Response:
        return create_realtime_response(city_id, PredictionSource.TRIP_UPDATE)

    @router.get("/feeds/{city_id}/vehicle-positions.pb")
    async def get_vehicle_positions(city_id: SampleCityId) -> Response:
        return create_realtime_response(city_id, PredictionSource.VEHICLE_POSITION)

    @router.put("/simulator")
    async def update_simulator(context: ContextDep, settings: SimulatorSettings) -> SimulatorState:
        state = simulator.apply_settings(settings)
        await simulator.import_feeds(context)
        return state

    return router
