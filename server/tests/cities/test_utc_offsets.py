from datetime import UTC, datetime, timedelta

import pytest

from gulrah.cities.service import build_city_read

HOUR_S = 3600
# New York's clocks change at these times.
SPRING_CHANGE_AT = datetime(2027, 3, 14, 7, tzinfo=UTC)
AUTUMN_CHANGE_AT = datetime(2027, 11, 7, 6, tzinfo=UTC)


@pytest.fixture
async def new_york(env):
    return await env.create_city("new-york", timezone="America/New_York")


async def test_city_list_gives_the_next_change(env, new_york):
    _, city = (await env.client.get("/v1/cities")).json()

    assert city["utcOffsetChange"] == {
        "epoch": SPRING_CHANGE_AT.timestamp(),
        "previousUtcOffsetS": -5 * HOUR_S,
        "utcOffsetS": -4 * HOUR_S,
    }


@pytest.mark.parametrize(("elapsed_s", "expected_hours"), [(-1, -5), (0, -4)])
async def test_offset_is_the_current_one(new_york, elapsed_s, expected_hours):
    city = build_city_read(new_york, SPRING_CHANGE_AT + timedelta(seconds=elapsed_s))

    assert city.utc_offset_s == expected_hours * HOUR_S


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_change_at"), [(23, SPRING_CHANGE_AT), (24, AUTUMN_CHANGE_AT)]
)
async def test_past_change_is_given_for_a_day(new_york, elapsed_hours, expected_change_at):
    city = build_city_read(new_york, SPRING_CHANGE_AT + timedelta(hours=elapsed_hours))

    assert city.utc_offset_change.epoch == expected_change_at.timestamp()
