"""A time zone's UTC offset and its changes, for phones, whose time zone data is unreliable."""

from bisect import bisect_left
from datetime import datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from gulrah.cities.schemas import UtcOffsetChange

# Shorter than the time between any two changes, so that one step never spans both.
SEARCH_STEP_S = 3 * 86_400


def get_utc_offset_s(epoch: int, timezone: ZoneInfo) -> int:
    return int((datetime.fromtimestamp(epoch, timezone).utcoffset() or timedelta()).total_seconds())


def find_utc_offset_change(
    start_epoch: int, end_epoch: int, timezone: ZoneInfo
) -> UtcOffsetChange | None:
    """Return the first change after `start_epoch`, up to `end_epoch`."""
    start_offset_s = get_utc_offset_s(start_epoch, timezone)

    def has_changed(epoch: int) -> bool:
        return get_utc_offset_s(epoch, timezone) != start_offset_s

    for low, high in pairwise([*range(start_epoch, end_epoch, SEARCH_STEP_S), end_epoch]):
        if has_changed(high):
            epoch = low + bisect_left(range(low, high), True, key=has_changed)
            return UtcOffsetChange(
                epoch=epoch,
                previous_utc_offset_s=start_offset_s,
                utc_offset_s=get_utc_offset_s(epoch, timezone),
            )
    return None
