"""Parsers of single GTFS values. Each takes stripped text and raises ValueError with the cause."""

import math
import re
from collections.abc import Callable, Mapping
from datetime import date
from typing import TypeVar
from zoneinfo import ZoneInfo, available_timezones

T = TypeVar("T")

# Far from any time, and from any difference between two times.
BLANK_TIME = -(2**30)
MAX_ID_LENGTH = 255
MAX_TEXT_LENGTH = 1000
REPLACEMENT_CHARACTER = "\ufffd"

# Spreadsheets drop the seconds, or write the time with AM and PM.
TIME_PATTERN = re.compile(r"(\d{1,3}):([0-5]?\d)(?::([0-5]?\d))?\s*(AM|PM)?", re.IGNORECASE)
INTEGER_PATTERN = re.compile(r"(\d{1,10})(?:\.0*)?")
COLOR_PATTERN = re.compile(r"#?([0-9A-Fa-f]{6})")


def parse_text(text: str) -> str:
    if "\n" in text and "," in text.partition("\n")[0]:
        raise ValueError("has an opening quote that is not closed on its line")
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"is longer than {MAX_TEXT_LENGTH} characters")
    return " ".join(text.replace("\0", REPLACEMENT_CHARACTER).split())


def parse_id(text: str) -> str:
    if not text:
        raise ValueError("is blank")
    if len(text) > MAX_ID_LENGTH or "\0" in text or "\n" in text:
        raise ValueError(f"is not an id of at most {MAX_ID_LENGTH} characters on one line")
    return text


def parse_integer(text: str) -> int:
    match = INTEGER_PATTERN.fullmatch(text)
    if not match or int(match[1]) >= 2**31:
        raise ValueError(f"is not an integer from 0 to {2**31 - 1}")
    return int(match[1])


def parse_time(text: str) -> int:
    """Return the seconds since the origin of the service day."""
    match = TIME_PATTERN.fullmatch(text)
    if not match:
        raise ValueError("is not a time in the form HH:MM:SS")
    hours = int(match[1])
    if match[4]:
        hours = hours % 12 + (12 if match[4].upper() == "PM" else 0)
    return hours * 3600 + int(match[2]) * 60 + int(match[3] or 0)


def parse_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        raise ValueError("is not a date in the form YYYYMMDD") from None


def parse_latitude(text: str) -> float:
    return _parse_degrees(text, limit=90)


def parse_longitude(text: str) -> float:
    return _parse_degrees(text, limit=180)


def parse_color(text: str) -> str | None:
    """Return `#RRGGBB`, or None for an invalid color, which is no reason to refuse a feed."""
    match = COLOR_PATTERN.fullmatch(text)
    return f"#{match[1].upper()}" if match else None


def parse_timezone(text: str) -> ZoneInfo:
    if text not in available_timezones():
        raise ValueError("is not an IANA time zone such as Asia/Karachi")
    return ZoneInfo(text)


def allow_blank(parse: Callable[[str], T], default: T) -> Callable[[str], T]:
    return lambda text: parse(text) if text else default


def create_enum_parser(values: Mapping[int, T]) -> Callable[[str], T]:
    def parse_enum(text: str) -> T:
        if not INTEGER_PATTERN.fullmatch(text) or parse_integer(text) not in values:
            raise ValueError(f"is not one of {', '.join(map(str, values))}")
        return values[parse_integer(text)]

    return parse_enum


def create_reference_parser(targets: Mapping[str, T], target_name: str) -> Callable[[str], T]:
    def parse_reference(text: str) -> T:
        if parse_id(text) not in targets:
            raise ValueError(f"is not {target_name}")
        return targets[text]

    return parse_reference


def _parse_degrees(text: str, *, limit: int) -> float:
    try:
        degrees = float(text)
    except ValueError:
        degrees = math.nan
    if not -limit <= degrees <= limit:
        raise ValueError(f"is not a number from -{limit} to {limit}")
    return degrees
