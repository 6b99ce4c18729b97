"""Phrases that texts, pushes, mails and pages share."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gulrah.alerts.schemas import PlannedBus, StopProximity
from gulrah.i18n import Language, translate
from gulrah.sharing.schemas import LocationPointRead

# The app uses the same two limits.
JUST_NOW_LIMIT_S = 5
AT_STOP_LIMIT_M = 15


def format_age(language: Language, age: timedelta) -> str:
    seconds = round(age.total_seconds())
    if seconds < JUST_NOW_LIMIT_S:
        return translate(language, "age.now")
    if seconds < 60:
        return translate(language, "age.seconds", count=seconds)
    if seconds < 2 * 3600:
        return translate(language, "age.minutes", count=seconds // 60)
    return translate(language, "age.hours", count=seconds // 3600)


def format_local_time(language: Language, time: datetime, timezone: str) -> str:
    """Return "6:05 pm, 10 Jan"."""
    local_time = time.astimezone(ZoneInfo(timezone))
    period = "am" if local_time.hour < 12 else "pm"
    return translate(
        language,
        "time.with_date",
        time=f"{local_time.hour % 12 or 12}:{local_time:%M} {period}",
        day=local_time.day,
        month=translate(language, f"month.{local_time.month}"),
    )


def format_coordinates(location: LocationPointRead) -> str:
    return f"{location.lat:.5f},{location.lng:.5f}"


def build_maps_url(location: LocationPointRead) -> str:
    return f"https://www.google.com/maps/search/?api=1&query={format_coordinates(location)}"


def format_stop_proximity(language: Language, stop: StopProximity) -> str:
    name = stop.name_translations.get(language, stop.name)
    if stop.distance_m < AT_STOP_LIMIT_M:
        return translate(language, "position.at_stop", stop=name)
    return translate(language, "position.near_stop", distance=stop.distance_m, stop=name)


def format_position(
    language: Language,
    location: LocationPointRead | None,
    nearest_stop: StopProximity | None,
    *,
    now: datetime,
) -> str:
    """Return one sentence with where she was and how long ago, without coordinates."""
    if location is None:
        return translate(language, "position.unavailable")
    age = format_age(language, now - location.recorded_at)
    if nearest_stop is None:
        return translate(language, "position.without_stop", age=age)
    stop = format_stop_proximity(language, nearest_stop)
    return translate(language, "position.with_stop", stop=stop, age=age)


def format_planned_bus(language: Language, bus: PlannedBus) -> str:
    key = "bus.with_vehicle" if bus.vehicle_label else "bus.without_vehicle"
    headsign = bus.headsign_translations.get(language, bus.headsign)
    return translate(
        language, key, route=bus.route_short_name, headsign=headsign, vehicle=bus.vehicle_label
    )
