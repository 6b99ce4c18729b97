"""Fields named `*_epoch` are Unix seconds. Translations are keyed by language, such as `ur`."""

from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from gulrah.cities.schemas import UtcOffsetChange
from gulrah.schemas import ApiModel, Identifier

MAX_STOP_COUNT = 10
MAX_ARRIVAL_COUNT = 20
DEFAULT_ARRIVAL_COUNT = 10

Translations = dict[str, str]
Epoch = Annotated[int, Field(ge=0, lt=2**33)]


class RouteRead(ApiModel):
    id: str = Field(validation_alias="route_id")
    short_name: str
    long_name: str
    color: str | None


class StopRead(ApiModel):
    id: str = Field(validation_alias="stop_id")
    name: str
    name_translations: Translations
    lat: float
    lng: float
    route_ids: list[str]
    destination: str = Field(description="Where most buses from this stop go.")
    destination_translations: Translations
    bearing_deg: int = Field(description="Their direction of travel, clockwise from north.")


class StopList(ApiModel):
    routes: list[RouteRead]
    stops: list[StopRead] = Field(description="The stops at which riders can board.")


class NearestStop(ApiModel):
    name: str
    name_translations: Translations
    distance_m: int
    city_id: str


class ArrivalSource(StrEnum):
    REALTIME = "realtime"
    SCHEDULED = "scheduled"


class PathPoint(ApiModel):
    lat: float
    lng: float


class VehiclePosition(PathPoint):
    observed_epoch: int


class Arrival(ApiModel):
    trip_id: str
    trip_start_epoch: int = Field(description="With tripId, identifies one run of the trip.")
    stop_sequence: int = Field(description="Which visit of the stop, on a loop.")
    route_id: str
    route_short_name: str
    destination: str
    destination_translations: Translations
    eta_epoch: int
    scheduled_epoch: int
    source: ArrivalSource
    observed_epoch: int | None = Field(description="The time of the realtime data.")
    vehicle_id: str | None
    vehicle_position: VehiclePosition | None


class StopArrivals(ApiModel):
    city_id: str
    stop_id: str
    computed_epoch: int
    has_service_today: bool = Field(
        description="With no arrivals, true means that today's last bus has left."
    )
    arrivals: list[Arrival] = Field(description="In order of etaEpoch.")


class ArrivalsQuery(ApiModel):
    city_id: Identifier
    stop_ids: list[Identifier] = Field(min_length=1, max_length=MAX_STOP_COUNT)
    limit: int = Field(DEFAULT_ARRIVAL_COUNT, ge=1, le=MAX_ARRIVAL_COUNT, description="Per stop.")


class StopWatch(ApiModel):
    city_id: Identifier
    stop_id: Identifier


class TripQuery(ApiModel):
    city_id: Identifier
    trip_id: Identifier
    trip_start_epoch: Epoch


class TripStop(ApiModel):
    stop_sequence: int
    stop_id: str
    name: str
    name_translations: Translations
    lat: float
    lng: float
    scheduled_epoch: int
    expected_epoch: int = Field(description="The predicted arrival, else the scheduled one.")
    is_realtime: bool
    is_served: bool = Field(
        description="False if realtime data says the stop is passed, skipped or canceled."
    )


class TripProgress(ApiModel):
    route_id: str
    route_short_name: str
    destination: str
    destination_translations: Translations
    vehicle_label: str | None = Field(description="The vehicle's label, else its id.")
    vehicle_position: VehiclePosition | None
    stops: list[TripStop]


class TripDetail(TripProgress):
    path: list[PathPoint]


class ScheduleStop(ApiModel):
    stop_id: str
    name: str
    name_translations: Translations
    departure_offsets_s: list[int] = Field(description="Ascending seconds from dayStartEpoch.")


class ScheduleDirection(ApiModel):
    id: str
    destination: str
    destination_translations: Translations
    stops: list[ScheduleStop]


class RouteSchedule(ApiModel):
    route_id: str
    service_date: date
    day_start_epoch: int = Field(description="The midnight at which serviceDate begins.")
    day_end_epoch: int = Field(description="The next midnight. Late trips depart after it.")
    utc_offset_s: int = Field(description="The city's offset at dayStartEpoch.")
    utc_offset_change: UtcOffsetChange | None = Field(description="Set when the clocks change.")
    directions: list[ScheduleDirection] = Field(description="Empty on a day without service.")
