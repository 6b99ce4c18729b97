"""The grid of rating cells.

Rows have a fixed height and count from the South Pole. They are grouped into bands, and the cells
of a band share the width in degrees that makes them square at its middle, so that they line up.
"""

import math
from dataclasses import dataclass

# Stored cell indexes depend on these values: changing one moves every existing rating.
CELL_SIZE_M = 150
METERS_PER_DEGREE = 111_195
ROW_HEIGHT_DEG = CELL_SIZE_M / METERS_PER_DEGREE
MAX_LEVEL = 8
ROWS_PER_BAND = 2**MAX_LEVEL


@dataclass(frozen=True)
class Area:
    """A square of 2**`level` cells on a side. At level 0 it is one cell."""

    row_index: int
    column_index: int
    level: int = 0

    @property
    def id(self) -> str:
        return f"{self.level}:{self.row_index}:{self.column_index}"

    @property
    def height_deg(self) -> float:
        return ROW_HEIGHT_DEG * (1 << self.level)

    @property
    def width_deg(self) -> float:
        return get_column_width_deg(self.row_index << self.level) * (1 << self.level)

    @property
    def south(self) -> float:
        return self.row_index * self.height_deg - 90

    @property
    def west(self) -> float:
        return self.column_index * self.width_deg

    @property
    def center(self) -> tuple[float, float]:
        return self.south + self.height_deg / 2, self.west + self.width_deg / 2


@dataclass(frozen=True)
class CellRange:
    """A rectangle of cells within one band. Both ends are inclusive."""

    min_row_index: int
    max_row_index: int
    min_column_index: int
    max_column_index: int


def get_column_width_deg(row_index: int) -> float:
    middle_lat = (row_index // ROWS_PER_BAND + 0.5) * ROWS_PER_BAND * ROW_HEIGHT_DEG - 90
    # The middle of the last band lies beyond the North Pole, where the cosine is negative.
    return ROW_HEIGHT_DEG / abs(math.cos(math.radians(middle_lat)))


def get_row_index(lat: float) -> int:
    return math.floor((lat + 90) / ROW_HEIGHT_DEG)


def get_column_index(lng: float, row_index: int) -> int:
    return math.floor(lng / get_column_width_deg(row_index))


def get_cell(lat: float, lng: float) -> Area:
    row_index = get_row_index(lat)
    return Area(row_index, get_column_index(lng, row_index))


def list_cell_ranges(lat: float, lng: float, *, level: int, radius: int) -> list[CellRange]:
    """Return the cells of all areas of `level` within `radius` areas of a point, band by band."""
    cells_per_side = 1 << level

    def get_extent(center_index: int) -> tuple[int, int]:
        area_index = center_index // cells_per_side
        first_index = (area_index - radius) * cells_per_side
        return first_index, first_index + (2 * radius + 1) * cells_per_side - 1

    min_row_index, max_row_index = get_extent(get_row_index(lat))
    min_band_index = max(min_row_index, 0) // ROWS_PER_BAND
    max_band_index = min(max_row_index, get_row_index(90)) // ROWS_PER_BAND
    cell_ranges = []
    for band_index in range(min_band_index, max_band_index + 1):
        first_row_index = band_index * ROWS_PER_BAND
        cell_ranges.append(
            CellRange(
                max(min_row_index, first_row_index),
                min(max_row_index, first_row_index + ROWS_PER_BAND - 1),
                *get_extent(get_column_index(lng, first_row_index)),
            )
        )
    return cell_ranges
