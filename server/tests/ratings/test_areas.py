import pytest
from sqlalchemy import insert

from gulrah.ratings.areas import compute_average
from gulrah.ratings.grid import MAX_LEVEL, ROWS_PER_BAND, Area
from gulrah.ratings.models import AreaSummary
from gulrah.transit.models import Stop
from tests.support.ratings import (
    NURSERY_CELL,
    get_area,
    get_point,
    search_areas,
    submit_rating,
    submit_scores,
)


async def fill_cells(env, *, radius):
    offsets = range(-radius, radius + 1)
    summaries = [
        {
            "row_index": NURSERY_CELL.row_index + row_offset,
            "column_index": NURSERY_CELL.column_index + column_offset,
            "rating_count": 3,
            "score_sum": 12,
            "tag_counts": {},
            "last_rated_on": env.clock().date(),
        }
        for row_offset in offsets
        for column_offset in offsets
    ]
    async with env.database.begin() as uow:
        await uow.session.execute(insert(AreaSummary), summaries)


async def create_stop(env, name, point):
    stop = Stop(
        city_id="karachi", stop_id=name, name=name, name_translations={}, route_ids=[], **point
    )
    async with env.database.begin() as uow:
        uow.session.add(stop)


async def test_three_ratings_show_their_average(env, rider):
    await submit_scores(env, [2, 4, 5])

    area = await get_area(rider)

    assert (area["average"], area["count"], area["lastRatedOn"]) == (3.7, 3, "2027-01-11")


async def test_two_ratings_show_no_average_tags_or_date(env, rider):
    await submit_scores(env, [2, 4], tags=["crowded"])

    areas = [await get_area(rider), *await search_areas(rider)]

    details = [(area["average"], area["tags"], area["lastRatedOn"]) for area in areas]
    assert details == [(None, [], None)] * 2


async def test_unrated_cell_has_a_count_of_zero(rider):
    area = await get_area(rider)

    assert (area["id"], area["count"], area["average"]) == (NURSERY_CELL.id, 0, None)


@pytest.mark.parametrize(
    ("score_sum", "rating_count", "expected"),
    [(13, 4, 3.3), (9, 4, 2.3), (23, 20, 1.2), (10, 3, 3.3), (15, 3, 5.0)],
)
def test_average_rounds_half_up(score_sum, rating_count, expected):
    assert compute_average(score_sum, rating_count) == expected


async def test_area_lists_its_three_most_common_tags(env, rider):
    await submit_scores(env, [3], tags=["well_lit", "security_present", "harassment_seen"])
    await submit_scores(env, [3], tags=["well_lit", "security_present", "crowded"])
    await submit_scores(env, [3], tags=["well_lit"])

    tags = [(entry["tag"], entry["count"]) for entry in (await get_area(rider))["tags"]]

    assert tags == [("well_lit", 3), ("security_present", 2), ("crowded", 1)]


async def test_only_the_rider_herself_learns_that_she_rated(rider, stranger):
    await submit_rating(rider)

    own_area, other_area = await get_area(rider), await get_area(stranger)

    assert own_area == other_area | {"hasOwnRating": True} != other_area


async def test_each_cell_names_its_nearest_stop(env, rider):
    await create_stop(env, "Nursery", get_point(row_offset=1))
    await create_stop(env, "Karsaz", get_point(column_offset=8))
    await submit_rating(rider)
    await submit_rating(rider, fix=get_point(column_offset=6))

    areas = sorted(await search_areas(rider), key=lambda area: area["bounds"]["west"])

    assert [area["nearestStop"]["name"] for area in areas] == ["Nursery", "Karsaz"]


async def test_cell_has_no_nearest_stop_beyond_2_km(env, rider):
    await create_stop(env, "Karsaz", get_point(row_offset=10, column_offset=10))
    await submit_rating(rider)

    [area] = await search_areas(rider)

    assert area["nearestStop"] is None


async def test_search_and_lookup_describe_a_cell_alike(env, rider):
    await create_stop(env, "Nursery", get_point(row_offset=2, column_offset=1))
    await submit_scores(env, [2, 4, 5], tags=["crowded"])

    assert await search_areas(rider) == [await get_area(rider)]


async def test_distance_to_a_stop_does_not_depend_on_the_other_cells_of_a_search(env, rider):
    await create_stop(env, "Nursery", get_point(column_offset=13))
    await fill_cells(env, radius=12)

    areas = await search_areas(rider)

    [area] = (area for area in areas if area["id"] == NURSERY_CELL.id)
    assert area["nearestStop"] == (await get_area(rider))["nearestStop"]


async def test_search_leaves_out_cells_beyond_12_cells(rider):
    await submit_rating(rider, fix=get_point(column_offset=12))
    await submit_rating(rider, fix=get_point(column_offset=13))
    await submit_rating(rider, fix=get_point(row_offset=-13))

    assert len(await search_areas(rider)) == 1


@pytest.mark.parametrize("level", [0, 1])
async def test_search_returns_at_most_625_areas(env, rider, level):
    await fill_cells(env, radius=30)

    assert len(await search_areas(rider, level)) == 625


async def test_search_finds_cells_on_both_sides_of_a_band_boundary(rider):
    lat = Area(row_index=333 * ROWS_PER_BAND, column_index=0).south
    await submit_rating(rider, fix={"lat": lat - 0.001})
    await submit_rating(rider, fix={"lat": lat + 0.001})

    areas = await rider.post_json("/areas/search", get_point() | {"lat": lat, "level": 0})

    assert len(areas) == 2


async def test_merged_area_averages_all_ratings_of_its_cells(env, rider):
    await submit_scores(env, [5, 5, 5, 5])
    await submit_scores(env, [1, 1, 1], fix=get_point(column_offset=1))

    [area] = await search_areas(rider, MAX_LEVEL)

    assert (area["count"], area["average"]) == (7, 3.3)


async def test_merged_area_leaves_out_cells_with_too_few_ratings(env, rider):
    await submit_scores(env, [5, 5, 5])
    await submit_scores(env, [1, 1], fix=get_point(column_offset=1))

    [area] = await search_areas(rider, MAX_LEVEL)

    assert (area["count"], area["average"]) == (3, 5.0)


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (-33.9, -70.6)])
@pytest.mark.parametrize("level", [0, MAX_LEVEL])
async def test_search_finds_ratings_anywhere_on_earth(env, rider, lat, lng, level):
    point = {"lat": lat, "lng": lng}
    await submit_scores(env, [3, 3, 3], fix=point)

    areas = await rider.post_json("/areas/search", point | {"level": level})

    assert [area["count"] for area in areas] == [3]
