from datetime import UTC, datetime, timedelta

import pytest

from gulrah.alerts.schemas import StopProximity
from gulrah.i18n import Language
from gulrah.phrases import format_age, format_local_time, format_stop_proximity


@pytest.mark.parametrize(
    ("age_s", "expected"),
    [
        (-3, "just now"),
        (4, "just now"),
        (5, "5 s ago"),
        (60, "1 min ago"),
        (7199, "119 min ago"),
        (7200, "2 hours ago"),
    ],
)
def test_age_has_the_unit_that_fits_it(age_s, expected):
    assert format_age(Language.EN, timedelta(seconds=age_s)) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [(Language.EN, "12:05 am, 1 Jan"), (Language.UR, "1 جنوری، \u206612:05 am\u2069")],
)
def test_time_has_the_local_day_and_month(language, expected):
    time = datetime(2026, 12, 31, 19, 5, tzinfo=UTC)

    assert format_local_time(language, time, "Asia/Karachi") == expected


@pytest.mark.parametrize(
    ("language", "distance_m", "expected"),
    [
        (Language.EN, 14, "at Nursery stop"),
        (Language.EN, 15, "15 m from Nursery stop"),
        (Language.UR, 14, "نرسری اسٹاپ پر"),
    ],
)
def test_position_under_15_m_is_at_the_stop(language, distance_m, expected):
    stop = StopProximity(name="Nursery", name_translations={"ur": "نرسری"}, distance_m=distance_m)

    assert format_stop_proximity(language, stop) == expected
