import re
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, HttpUrl, StringConstraints

from gulrah.schemas import ApiModel

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
MAILTO_PATTERN = re.compile(r"mailto:[^@\s,?<>]+@[^@\s,?<>]+")

CityId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9_-]*$", max_length=40)]
CityName = Annotated[str, StringConstraints(pattern=r"^[^\x00-\x1f]+$", max_length=60)]


def check_timezone(timezone: str) -> str:
    if timezone not in available_timezones():
        raise ValueError("must be an IANA time zone such as Asia/Karachi")
    return timezone


def check_http_url(url: str) -> str:
    HttpUrl(url)
    return url


def check_tls_url(url: str) -> str:
    """Require `https:`, except on loopback, where the traffic does not leave the host."""
    parsed_url = HttpUrl(url)
    if parsed_url.scheme != "https" and parsed_url.host not in LOOPBACK_HOSTS:
        raise ValueError("must be an https: URL")
    return url


def check_authority_url(url: str) -> str:
    if MAILTO_PATTERN.fullmatch(url):
        return url
    if not url.startswith("http"):
        raise ValueError("must be an https: URL, or mailto: with one address")
    return check_tls_url(url)


FeedUrl = Annotated[str, AfterValidator(check_http_url)]


class CityConfig(BaseModel):
    """What the operator sets."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=True)

    id: CityId
    name: CityName
    urdu_name: CityName | None = None
    timezone: Annotated[str, AfterValidator(check_timezone)]
    emergency_number: Annotated[str, StringConstraints(pattern=r"^\+?[0-9]{2,15}$")]
    authority_url: Annotated[str, AfterValidator(check_authority_url)]
    feed_url: FeedUrl
    trip_updates_url: FeedUrl | None = None
    vehicle_positions_url: FeedUrl | None = None


class Bounds(ApiModel):
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


class UtcOffsetChange(ApiModel):
    epoch: int
    previous_utc_offset_s: int
    utc_offset_s: int


class CityRead(ApiModel):
    """The optional fields are always sent, but a phone may have saved a city without them."""

    id: str
    name: str
    name_translations: dict[str, str] = Field(default_factory=dict)
    emergency_number: str
    timezone: str
    utc_offset_s: int = Field(description="The offset at the time of the response.")
    utc_offset_change: UtcOffsetChange | None = Field(
        None, description="A change of the clocks in the last day, else the next within a year."
    )
    bounds: Bounds | None
