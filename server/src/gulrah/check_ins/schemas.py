from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from gulrah.check_ins.models import CheckInStatus
from gulrah.schemas import ApiModel, Identifier

MAX_EPOCH = 2**32
MAX_WATCHER_COUNT = 20


class CheckInCreate(ApiModel):
    id: Annotated[UUID, Field(description="Generated on the phone, and the same on every retry.")]
    city_id: Identifier
    trip_id: Identifier
    trip_start_epoch: Annotated[int, Field(ge=0, le=MAX_EPOCH)]
    boarding_stop_sequence: int
    destination_stop_sequence: int
    watcher_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_WATCHER_COUNT)]


class CheckInExtension(ApiModel):
    deadline_at: Annotated[
        AwareDatetime,
        Field(description="The deadline that she saw. Repeating it extends nothing."),
    ]


class CheckInTrip(ApiModel):
    id: UUID
    status: CheckInStatus
    city_id: str
    route_short_name: str
    headsign: str
    # Optional in the app's types: a phone may have saved its check-in without it.
    headsign_translations: dict[str, str] = Field(default_factory=dict)
    vehicle_label: str | None
    destination_name: str
    destination_name_translations: dict[str, str]
    destination_lat: float
    destination_lng: float
    expected_arrival_at: datetime


class CheckInRead(CheckInTrip):
    deadline_at: datetime
    overdue_at: Annotated[
        datetime | None, Field(description="When watchers are told; set once she is prompted.")
    ]
    watcher_ids: Annotated[list[UUID], Field(description="Empty if every watcher has left.")]


class WatchedCheckIn(CheckInTrip):
    rider_id: UUID
    battery_level: Annotated[float | None, Field(description="At her last point; overdue only.")]


class OpenCheckIns(ApiModel):
    own: CheckInRead | None
    watched: list[WatchedCheckIn]


class CheckInEvent(ApiModel):
    check_in_id: UUID
    rider_id: UUID
    status: CheckInStatus
