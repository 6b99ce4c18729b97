from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, field_validator

from gulrah.notifications.models import Channel
from gulrah.schemas import ApiModel
from gulrah.sharing.schemas import LocationPointRead, PointCreate

MAX_ALERT_AGE_MS = timedelta(days=365) / timedelta(milliseconds=1)


class AlertStatus(StrEnum):
    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class RecipientType(StrEnum):
    CONTACT = "contact"
    AUTHORITY = "authority"


class DeliveryState(StrEnum):
    QUEUED = "queued"
    DELIVERED = "delivered"
    ACKNOWLEDGED = "acknowledged"
    FAILED = "failed"


class AlertCreate(ApiModel):
    """Only `id` can be invalid: any other invalid field is dropped and the alert is accepted."""

    id: Annotated[UUID, Field(description="Generated on the phone, and the same on every retry.")]
    age_ms: Annotated[float, Field(ge=0, le=MAX_ALERT_AGE_MS)] | None = None
    location: PointCreate | None = None
    excluded_contact_ids: Annotated[
        list[UUID] | None,
        Field(description="Contacts whose removal or block is still queued on the phone."),
    ] = None

    @field_validator("age_ms", "location", "excluded_contact_ids", mode="wrap")
    @classmethod
    def drop_invalid_value(cls, value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError:
            return None

    @property
    def excluded_link_ids(self) -> list[UUID]:
        """In the API, a contact's id is the id of her `ContactLink`."""
        return self.excluded_contact_ids or []


class PlannedBus(ApiModel):
    """The bus of her trip check-in. She may not be on it."""

    route_short_name: str
    headsign: str
    # An alert stored before migration 0005 has none.
    headsign_translations: dict[str, str] = Field(default_factory=dict)
    vehicle_label: str | None


class StopProximity(ApiModel):
    name: str
    name_translations: dict[str, str]
    distance_m: int


class AlertDeliveryRead(ApiModel):
    recipient_type: RecipientType
    recipient_id: Annotated[str, Field(description="The contact's user id, or the city id.")]
    display_name: Annotated[str, Field(description="The contact's name, or the city's.")]
    state: DeliveryState
    channel: Annotated[Channel | None, Field(description="The last channel that delivered.")]
    updated_at: datetime


class AlertRead(ApiModel):
    id: UUID
    request_id: Annotated[UUID, Field(description="The latest raise; only it resolves the alert.")]
    status: AlertStatus
    city_name: str
    emergency_number: str
    raised_at: datetime
    received_at: datetime
    resolved_at: datetime | None
    location: LocationPointRead | None
    deliveries: list[AlertDeliveryRead]


class IncomingAlert(ApiModel):
    """An alert as its recipient sees it. Once resolved it has no note, location or bus."""

    id: UUID
    status: AlertStatus
    rider_id: UUID
    display_name: str
    phone: str
    emergency_note: str | None
    emergency_number: str
    raised_at: datetime
    received_at: datetime
    resolved_at: datetime | None
    acknowledged_at: Annotated[datetime | None, Field(description="By this recipient.")]
    location: LocationPointRead | None
    nearest_stop: StopProximity | None
    planned_bus: PlannedBus | None


class OpenAlerts(ApiModel):
    own: AlertRead | None
    incoming: list[IncomingAlert]


class AlertResolvedEvent(ApiModel):
    alert_id: UUID
