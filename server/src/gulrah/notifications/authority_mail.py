"""An authority record as a plain-text mail."""

from datetime import datetime, timedelta

from gulrah import phrases
from gulrah.i18n import Language
from gulrah.notifications.senders import AuthorityRecord

HEADLINES = {
    "alert.raised": "Gulrah ALERT: {rider} needs help",
    "alert.resolved": "Gulrah: {rider} is safe",
    "alert.test": "Gulrah TEST: nobody needs help",
}


def build_authority_subject(record: AuthorityRecord) -> str:
    """Name her by number: `email` would decode RFC 2047 words in a name, line breaks included."""
    return HEADLINES[record.type].format(rider=record.phone)


def build_authority_headline(record: AuthorityRecord) -> str:
    return HEADLINES[record.type].format(rider=record.display_name)


def build_authority_text(record: AuthorityRecord, timezone: str) -> str:
    def format_time(time: datetime) -> str:
        return phrases.format_local_time(Language.EN, time, timezone)

    lines = [build_authority_headline(record), ""]
    if record.link and not record.resolved_at:
        lines += ["Her latest position, and the button to mark this received:", record.link, ""]
    lines += [f"Name: {record.display_name}", f"Number: {record.phone}"]
    if record.resolved_at:
        lines.append(f"Ended: {format_time(record.resolved_at)}")
    else:
        lines += list_situation_lines(record)
    lines += [
        f"Raised: {format_time(record.raised_at)}",
        f"Reached Gulrah: {format_time(record.received_at)}",
        f"Alert id: {record.alert_id}",
    ]
    return "\n".join(lines)


def list_situation_lines(record: AuthorityRecord) -> list[str]:
    lines = []
    if record.emergency_note:
        lines.append(f"Her note: {record.emergency_note}")
    if location := record.location:
        age = phrases.format_age(Language.EN, timedelta(seconds=location.age_s))
        coordinates = phrases.format_coordinates(location)
        lines.append(f"Location: {coordinates} (within {round(location.accuracy_m)} m, {age})")
        lines.append(f"Map: {phrases.build_maps_url(location)}")
    else:
        lines.append("Location: location unavailable")
    if record.nearest_stop:
        stop = phrases.format_stop_proximity(Language.EN, record.nearest_stop)
        lines.append(f"Nearest stop: {stop}")
    if record.planned_bus:
        bus = phrases.format_planned_bus(Language.EN, record.planned_bus)
        lines.append(f"The bus she planned to take: {bus}")
    return lines
