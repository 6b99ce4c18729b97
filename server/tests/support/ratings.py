"""Shortcuts for submitting ratings and reading areas."""

from uuid import uuid4

from gulrah.ratings.grid import Area, get_cell

NURSERY_CELL = get_cell(24.8607, 67.0636)


def get_point(*, row_offset=0, column_offset=0):
    """Return the center of a cell, given relative to the one at Nursery."""
    cell = Area(NURSERY_CELL.row_index + row_offset, NURSERY_CELL.column_index + column_offset)
    lat, lng = cell.center
    return {"lat": lat, "lng": lng}


def build_rating(score=4, *, fix=None, **overrides):
    full_fix = get_point() | {"accuracyM": 12, "ageMs": 0} | (fix or {})
    return {"id": str(uuid4()), "score": score, "tags": [], "fix": full_fix, "ageMs": 0} | overrides


async def submit_rating(rider, score=4, **options):
    await rider.post_json("/ratings", build_rating(score, **options))


async def submit_scores(env, scores, **options):
    """Submit each score as a new rider."""
    for score in scores:
        await submit_rating(await env.create_rider(), score, **options)


async def get_area(rider):
    return await rider.post_json("/areas/lookup", get_point())


async def search_areas(rider, level=0):
    return await rider.post_json("/areas/search", get_point() | {"level": level})
