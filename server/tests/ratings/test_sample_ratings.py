from dev.sample_ratings import seed_sample_ratings
from tests.support.ratings import get_area


async def test_seeding_twice_leaves_nursery_with_one_good_average(env, rider):
    await seed_sample_ratings(env.database)
    await seed_sample_ratings(env.database)

    area = await get_area(rider)

    assert (area["count"], area["average"]) == (12, 4.2)
