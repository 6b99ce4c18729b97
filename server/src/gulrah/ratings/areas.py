"""Reads area summaries, withholding the details of cells with too few ratings."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select

from gulrah.ratings.grid import Area, CellRange, get_cell, list_cell_ranges
from gulrah.ratings.models import AreaSummary, RatingTag, SafetyRating
from gulrah.ratings.schemas import AreaBounds, AreaSummaryRead, TagCount
from gulrah.transit.schemas import NearestStop
from gulrah.transit.stops import find_nearest_stops
from gulrah.unit_of_work import UnitOfWork

MIN_RATING_COUNT = 3
COMMON_TAG_COUNT = 3
# A search returns at most (2 * SEARCH_RADIUS + 1) ** 2 areas.
SEARCH_RADIUS = 12
COORDINATE_DECIMALS = 7


@dataclass(frozen=True)
class AreaTotals:
    area: Area
    rating_count: int = 0
    score_sum: int = 0
    last_rated_on: date | None = None
    tag_counts: dict[str, int] = field(default_factory=dict)
    has_own_rating: bool = False


async def get_area(uow: UnitOfWork, *, user_id: UUID, lat: float, lng: float) -> AreaSummaryRead:
    """Return the cell that contains a point, rated or not."""
    cell_ranges = list_cell_ranges(lat, lng, level=0, radius=0)
    rated_cells = await list_cell_totals(uow, user_id=user_id, cell_ranges=cell_ranges)
    totals = rated_cells[0] if rated_cells else AreaTotals(get_cell(lat, lng))
    [area] = await build_cell_reads(uow, [totals])
    return area


async def search_areas(
    uow: UnitOfWork, *, user_id: UUID, lat: float, lng: float, level: int
) -> list[AreaSummaryRead]:
    """Return the rated areas of `level` within SEARCH_RADIUS areas of a point."""
    cell_ranges = list_cell_ranges(lat, lng, level=level, radius=SEARCH_RADIUS)
    if level > 0:
        merged_areas = await list_merged_totals(uow, level=level, cell_ranges=cell_ranges)
        return [build_area_read(totals, nearest_stop=None) for totals in merged_areas]
    cells = await list_cell_totals(uow, user_id=user_id, cell_ranges=cell_ranges)
    return await build_cell_reads(uow, cells)


async def build_cell_reads(uow: UnitOfWork, cells: list[AreaTotals]) -> list[AreaSummaryRead]:
    nearest_stops = await find_nearest_stops(uow, points=[totals.area.center for totals in cells])
    return list(map(build_area_read, cells, nearest_stops))


def build_range_filter(cell_ranges: list[CellRange]) -> ColumnElement[bool]:
    return or_(
        *(
            and_(
                AreaSummary.row_index.between(cells.min_row_index, cells.max_row_index),
                AreaSummary.column_index.between(cells.min_column_index, cells.max_column_index),
            )
            for cells in cell_ranges
        )
    )


async def list_cell_totals(
    uow: UnitOfWork, *, user_id: UUID, cell_ranges: list[CellRange]
) -> list[AreaTotals]:
    has_own_rating = exists().where(
        SafetyRating.user_id == user_id,
        SafetyRating.row_index == AreaSummary.row_index,
        SafetyRating.column_index == AreaSummary.column_index,
    )
    rows = await uow.session.execute(
        select(
            AreaSummary.row_index,
            AreaSummary.column_index,
            AreaSummary.rating_count,
            AreaSummary.score_sum,
            AreaSummary.last_rated_on,
            AreaSummary.tag_counts,
            has_own_rating,
        ).where(build_range_filter(cell_ranges))
    )
    return [
        AreaTotals(Area(row_index, column_index), count, score_sum, rated_on, tag_counts, is_own)
        for row_index, column_index, count, score_sum, rated_on, tag_counts, is_own in rows
    ]


async def list_merged_totals(
    uow: UnitOfWork, *, level: int, cell_ranges: list[CellRange]
) -> list[AreaTotals]:
    area_row_index = AreaSummary.row_index.bitwise_rshift(level).label("area_row_index")
    area_column_index = AreaSummary.column_index.bitwise_rshift(level).label("area_column_index")
    rows = await uow.session.execute(
        select(
            area_row_index,
            area_column_index,
            func.sum(AreaSummary.rating_count),
            func.sum(AreaSummary.score_sum),
            func.max(AreaSummary.last_rated_on),
        )
        .where(build_range_filter(cell_ranges))
        # Including a withheld cell would reveal its scores by subtraction.
        .where(AreaSummary.rating_count >= MIN_RATING_COUNT)
        .group_by(area_row_index, area_column_index)
    )
    return [
        AreaTotals(Area(row_index, column_index, level), count, score_sum, rated_on)
        for row_index, column_index, count, score_sum, rated_on in rows
    ]


def build_area_read(totals: AreaTotals, nearest_stop: NearestStop | None) -> AreaSummaryRead:
    is_published = totals.rating_count >= MIN_RATING_COUNT
    return AreaSummaryRead(
        id=totals.area.id,
        level=totals.area.level,
        bounds=build_bounds(totals.area),
        count=totals.rating_count,
        average=compute_average(totals.score_sum, totals.rating_count) if is_published else None,
        last_rated_on=totals.last_rated_on if is_published else None,
        tags=list_common_tags(totals.tag_counts) if is_published else [],
        nearest_stop=nearest_stop,
        has_own_rating=totals.has_own_rating,
    )


def build_bounds(area: Area) -> AreaBounds:
    south, west = area.south, area.west
    return AreaBounds(
        south=round(south, COORDINATE_DECIMALS),
        west=round(west, COORDINATE_DECIMALS),
        north=round(south + area.height_deg, COORDINATE_DECIMALS),
        east=round(west + area.width_deg, COORDINATE_DECIMALS),
    )


def compute_average(score_sum: int, rating_count: int) -> float:
    """Round half up to one decimal. Integer arithmetic avoids `round`, which rounds to even."""
    return (20 * score_sum + rating_count) // (2 * rating_count) / 10


def list_common_tags(tag_counts: dict[str, int]) -> list[TagCount]:
    ranked_tags = sorted(tag_counts, key=lambda tag: (-tag_counts[tag], tag))
    return [
        TagCount(tag=RatingTag(tag), count=tag_counts[tag])
        for tag in ranked_tags[:COMMON_TAG_COUNT]
    ]
