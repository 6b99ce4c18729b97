"""Invented ratings around the stops of the sample cities."""

import random
from collections import Counter
from datetime import date, timedelta

from sqlalchemy import exists, select

from gulrah.database import Database
from gulrah.ratings.grid import Area, get_cell
from gulrah.ratings.models import AreaSummary, RatingTag, SafetyRating
from gulrah.transit.models import Stop

NURSERY_CELL = get_cell(24.8607, 67.0636)
NURSERY_SCORES = [5, 4, 4, 5, 4, 3, 5, 4, 4, 5, 3, 4]
MAX_CELL_OFFSET = 2
RATED_NEIGHBOR_COUNT = 7
MAX_AGE_DAYS = 40
TAGS_BY_SCORE = {
    1: [RatingTag.HARASSMENT_SEEN, RatingTag.POORLY_LIT],
    2: [RatingTag.POORLY_LIT, RatingTag.CROWDED],
    3: [RatingTag.CROWDED, RatingTag.WELL_LIT],
    4: [RatingTag.WELL_LIT, RatingTag.CROWDED],
    5: [RatingTag.WELL_LIT, RatingTag.SECURITY_PRESENT],
}


async def seed_sample_ratings(database: Database) -> None:
    """Rate cells around every stop, as deleted accounts. Does nothing once ratings exist."""
    generator = random.Random(5)
    async with database.begin() as uow:
        if await uow.session.scalar(select(exists(AreaSummary))):
            return
        stops = await uow.session.scalars(select(Stop).order_by(Stop.city_id, Stop.stop_id))
        # Stops on both sides of a road share a name, and get one set of cells.
        cells_by_stop_name = {
            (stop.city_id, stop.name): get_cell(stop.lat, stop.lng) for stop in stops
        }
        scores_by_cell = {
            cell: generate_scores(generator)
            for stop_cell in cells_by_stop_name.values()
            for cell in pick_cells_around(generator, stop_cell)
        } | {NURSERY_CELL: NURSERY_SCORES}
        for cell, scores in scores_by_cell.items():
            ratings = [build_rating(generator, cell, score, uow.now.date()) for score in scores]
            uow.session.add_all([*ratings, build_summary(cell, ratings)])


def pick_cells_around(generator: random.Random, cell: Area) -> list[Area]:
    offsets = range(-MAX_CELL_OFFSET, MAX_CELL_OFFSET + 1)
    lat, lng = cell.center
    neighbors = [
        get_cell(lat + row_offset * cell.height_deg, lng + column_offset * cell.width_deg)
        for row_offset in offsets
        for column_offset in offsets
    ]
    return [cell, *generator.sample(neighbors, RATED_NEIGHBOR_COUNT)]


def generate_scores(generator: random.Random) -> list[int]:
    mean_score = generator.triangular(0.8, 5.4, 4)
    rating_count = generator.randint(1, 14)
    return [min(5, max(1, round(generator.gauss(mean_score, 0.6)))) for _ in range(rating_count)]


def build_rating(generator: random.Random, cell: Area, score: int, today: date) -> SafetyRating:
    return SafetyRating(
        row_index=cell.row_index,
        column_index=cell.column_index,
        score=score,
        tags=TAGS_BY_SCORE[score][: generator.randint(0, 2)],
        rated_on=today - timedelta(days=generator.randint(1, MAX_AGE_DAYS)),
    )


def build_summary(cell: Area, ratings: list[SafetyRating]) -> AreaSummary:
    return AreaSummary(
        row_index=cell.row_index,
        column_index=cell.column_index,
        rating_count=len(ratings),
        score_sum=sum(rating.score for rating in ratings),
        tag_counts=dict(Counter(tag for rating in ratings for tag in rating.tags)),
        last_rated_on=max(rating.rated_on for rating in ratings),
    )
