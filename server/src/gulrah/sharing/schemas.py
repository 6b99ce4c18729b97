from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gulrah.schemas import ApiModel, Latitude, Longitude

COORDINATE_RETENTION = timedelta(hours=24)
MAX_SHARE_DURATION_S = 4 * 60 * 60
MAX_ACCURACY_M = 1_000_000


class LocationPointRead(ApiModel):
    lat: float
    lng: float
    accuracy_m: float
    recorded_at: datetime


class PointCreate(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, le=MAX_ACCURACY_M)]
    age_ms: Annotated[
        float,
        Field(
            lt=COORDINATE_RETENTION / timedelta(milliseconds=1),
            description="Time since the fix. A negative value counts as 0.",
        ),
    ]
    battery_level: Annotated[float, Field(ge=0, le=1)] | None = None

    def to_location_point(self, now: datetime) -> LocationPointRead:
        """Date the fix by its age, since the phone's clock may be wrong."""
        return LocationPointRead(
            lat=self.lat,
            lng=self.lng,
            accuracy_m=self.accuracy_m,
            recorded_at=now - timedelta(milliseconds=max(self.age_ms, 0)),
        )


class PointResult(ApiModel):
    is_tracking: Annotated[bool, Field(description="False when no share or alert needs points.")]


class ShareCreate(ApiModel):
    expires_in_s: Annotated[
        Annotated[float, Field(ge=0.001, le=MAX_SHARE_DURATION_S)] | None,
        Field(description="Null shares until she stops."),
    ]


class OutgoingShare(ApiModel):
    viewer_id: UUID
    started_at: datetime
    expires_at: datetime | None
    is_trip_only: Annotated[bool, Field(description="The share ends with her trip check-in.")]


class IncomingShare(ApiModel):
    sharer_id: UUID
    started_at: datetime
    expires_at: datetime | None
    is_trip_only: bool
    point: LocationPointRead | None


class ShareEvent(ApiModel):
    sharer_id: UUID


class PointEvent(ApiModel):
    user_id: UUID
    point: LocationPointRead
