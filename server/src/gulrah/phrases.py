"""Phrases that texts, pushes, mails and pages share."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gulrah.alerts.schemas import PlannedBus, StopProximity
from gulrah.i18n import Language, translate
from gulrah.sharing.schemas import LocationPointRead


def format_age(language: Language, age: timedelta) -> str:
    seconds = max(round(age.total_seconds()), 0)
    if seconds < 60:
        return translate(language, "age.seconds", count=seconds)
    if seconds < 2 * 3600:
        return translate(language, "age.minutes", count=seconds // 60)
    return translate(language, "age.hours", count=seconds // 3600)


def format_local_time(time: datetime, timezone: str) -> str:
    local_time = time.astimezone(ZoneInfo(timezone))
    period = "am" if local_time.hour < 12 else "pm"
    return f"{local_time.hour % 12 or 12}:{local_time:%M} {period}, {local_time:%Y-%m-%d}"


def format_coordinates(location: LocationPointRead) -> str:
    return f"{location.lat:.5f},{location.lng:.5f}"


def build_maps_url(location: LocationPointRead) -> str:
    return f"https://www.google.com/maps/search/?api=1&query={format_coordinates(location)}"


def format_stop_proximity(language: Language, stop: StopProximity) -> str:
    name = stop.name_translations.get(language, stop.name)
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
    return translate(
        language, key, route=bus.route_short_name, headsign=bus.headsign, vehicle=bus.vehicle_label
    )
