import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from gulrah.ratings.jobs import purge_rating_receipts
from gulrah.ratings.models import RatingReceipt, SafetyRating
from tests.support.ratings import (
    build_rating,
    get_area,
    get_point,
    search_areas,
    submit_rating,
    submit_scores,
)

HOUR_MS = timedelta(hours=1) // timedelta(milliseconds=1)


async def list_scores(env):
    async with env.database.begin() as uow:
        return (await uow.session.scalars(select(SafetyRating.score))).all()


async def reach_daily_limit(rider):
    for _ in range(50):
        await submit_rating(rider)


@pytest.mark.parametrize("elapsed_hours", [1, 25])
async def test_new_rating_replaces_her_earlier_one(env, rider, elapsed_hours):
    await submit_scores(env, [4, 5])
    await submit_rating(rider, 2)
    env.clock.advance(hours=elapsed_hours)

    await submit_rating(rider, 5)

    area = await get_area(rider)
    assert (area["count"], area["average"]) == (3, 4.7)


async def test_replacement_withdraws_her_earlier_tags(env, rider):
    await submit_scores(env, [4, 5])
    await submit_rating(rider, tags=["crowded"])

    await submit_rating(rider, tags=["well_lit"])

    assert (await get_area(rider))["tags"] == [{"tag": "well_lit", "count": 1}]


async def test_concurrent_riders_keep_count_and_average_right(env, rider):
    scores = [1, 2, 4, 5, 5] * 6
    riders = [await env.create_rider() for _ in scores]

    await asyncio.gather(*map(submit_rating, riders, scores))

    area = await get_area(rider)
    assert (area["count"], area["average"]) == (30, 3.4)


async def test_concurrent_ratings_of_one_rider_count_once(env, rider):
    await submit_scores(env, [1, 1])

    await asyncio.gather(*(submit_rating(rider, score) for score in [1, 2, 3, 4, 5]))

    area = await get_area(rider)
    assert (area["count"], area["average"]) == (3, round(sum(await list_scores(env)) / 3, 1))


async def test_queued_rating_is_dated_when_she_submitted_it(env, rider):
    await submit_scores(env, [3, 3], ageMs=23 * HOUR_MS)

    await submit_rating(rider, ageMs=23 * HOUR_MS)

    assert (await get_area(rider))["lastRatedOn"] == "2027-01-10"


async def test_rating_is_dated_in_the_time_zone_of_her_city(env, rider):
    env.clock.advance(hours=13)  # 20:00 UTC is 01:00 on the next day in Karachi.

    await submit_scores(env, [3, 3, 3])

    assert (await get_area(rider))["lastRatedOn"] == "2027-01-12"


async def test_older_queued_rating_does_not_replace_a_newer_one(env, rider):
    await submit_rating(rider, 5)

    await submit_rating(rider, 1, ageMs=60_000)

    assert await list_scores(env) == [5]


async def test_delayed_retry_does_not_replace_a_newer_rating(env, rider):
    first_rating = build_rating(1)
    await rider.post_json("/ratings", first_rating)
    await submit_rating(rider, 5)
    env.clock.advance(seconds=30)

    await rider.post_json("/ratings", first_rating)

    assert await list_scores(env) == [5]


async def test_rating_beyond_50_a_day_is_refused(rider):
    await reach_daily_limit(rider)

    response = await rider.post("/ratings", json=build_rating())

    assert (response.status_code, response.json()["code"]) == (429, "rating_limit")


async def test_retries_do_not_count_toward_the_daily_limit(rider):
    rating = build_rating()
    for _ in range(50):
        await rider.post_json("/ratings", rating)

    response = await rider.post("/ratings", json=build_rating())

    assert response.status_code == 204


async def test_refused_rating_leaves_no_area_behind(rider):
    await reach_daily_limit(rider)

    await rider.post("/ratings", json=build_rating(fix=get_point(row_offset=1)))

    assert len(await search_areas(rider)) == 1


async def test_fix_at_the_limits_is_accepted(rider):
    rating = build_rating(fix={"accuracyM": 100, "ageMs": 59_999})

    assert (await rider.post("/ratings", json=rating)).status_code == 204


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"fix": {"accuracyM": 101}}, "location_too_coarse"),
        ({"fix": {"ageMs": 60_000}}, "location_too_old"),
        ({"ageMs": 24 * HOUR_MS + 1}, "location_too_old"),
        ({"ageMs": 1e300}, "location_too_old"),
        ({"fix": {"lat": 91}}, "invalid_input"),
        ({"score": 0}, "invalid_input"),
        ({"score": 6}, "invalid_input"),
        ({"score": 3.5}, "invalid_input"),
        ({"tags": ["noisy"]}, "invalid_input"),
        ({"tags": ["crowded", "poorly_lit", "well_lit", "security_present"]}, "invalid_input"),
    ],
)
async def test_invalid_rating_is_refused(rider, overrides, expected_code):
    response = await rider.post("/ratings", json=build_rating(**overrides))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_repeated_tag_counts_once(env, rider):
    await submit_scores(env, [3, 3, 3], tags=["crowded", "crowded"])

    assert (await get_area(rider))["tags"] == [{"tag": "crowded", "count": 3}]


async def test_rider_without_a_profile_cannot_rate(env):
    rider = await env.create_rider(city_id=None)

    response = await rider.post("/ratings", json=build_rating())

    assert response.json()["code"] == "profile_incomplete"


async def test_deleting_a_user_keeps_her_rating_without_her_id(env, rider):
    await submit_rating(rider, 2)

    await rider.delete("/me")

    async with env.database.begin() as uow:
        rating = (await uow.session.scalars(select(SafetyRating))).one()
    assert (rating.user_id, rating.score) == (None, 2)


async def test_deleting_a_user_leaves_the_area_unchanged(env, rider, stranger):
    await submit_scores(env, [4, 5])
    await submit_rating(rider, 2, tags=["crowded"])
    area_before = await get_area(stranger)

    await rider.delete("/me")

    assert await get_area(stranger) == area_before


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_receipt_is_kept_for_24_hours(env, rider, elapsed_hours, expected_count):
    await submit_rating(rider)
    env.clock.advance(hours=elapsed_hours)

    await purge_rating_receipts(env.context)

    assert await env.count_rows(RatingReceipt) == expected_count
