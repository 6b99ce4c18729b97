"""Reads shapes.txt and places each pattern's stops on its path."""

from array import array
from collections import defaultdict
from collections.abc import Callable, Sequence

import numpy as np

from gulrah.feeds.polyline import Floats, Polyline
from gulrah.feeds.schedule.archive import Column, FeedArchive
from gulrah.feeds.schedule.records import StopRecord
from gulrah.feeds.schedule.values import parse_integer, parse_latitude, parse_longitude

FILE_NAME = "shapes.txt"
MAX_STOP_OFFSET_M = 200
MAX_DISTANT_STOP_FRACTION = 0.2


def read_shapes(archive: FeedArchive, shape_ids: set[str]) -> dict[str, Polyline]:
    """Return the shapes in `shape_ids`. Shapes with the same points share one Polyline."""
    values_by_shape_id = _read_points(archive, shape_ids) if archive.has_file(FILE_NAME) else {}
    shapes: dict[str, Polyline] = {}
    shapes_by_points: dict[bytes, Polyline] = {}
    for shape_id in sorted(shape_ids):
        rows = np.array(values_by_shape_id.get(shape_id, ())).reshape(-1, 3)
        points = rows[rows[:, 0].argsort(kind="stable"), 1:]
        points = points[np.diff(points, axis=0, prepend=np.nan).any(axis=1)]
        if len(points) < 2:
            archive.add_warning(
                f"trips.txt: shape_id {shape_id!r} has no path in shapes.txt; "
                "its trips use straight lines between stops"
            )
            continue
        shapes[shape_id] = shapes_by_points.setdefault(points.tobytes(), Polyline(*points.T))
    return shapes


def build_path(stops: Sequence[StopRecord], shape: Polyline | None) -> tuple[Polyline, Floats]:
    """Return the path and each stop's distance along it.

    Without a shape, or with one that does not pass the stops in order, the path runs from stop
    to stop.
    """
    stop_path = Polyline([stop.lat for stop in stops], [stop.lng for stop in stops])
    if shape:
        distances_m, offsets_m = shape.locate_stops(stop_path.lats, stop_path.lngs)
        if np.mean(offsets_m > MAX_STOP_OFFSET_M) <= MAX_DISTANT_STOP_FRACTION:
            return shape, distances_m
    return stop_path, stop_path.point_distances_m


def _read_points(archive: FeedArchive, shape_ids: set[str]) -> dict[str, "array[float]"]:
    """Return each shape's sequence numbers, latitudes and longitudes, interleaved."""
    parsers: dict[str, Callable[[str], float]] = {
        "shape_pt_sequence": parse_integer,
        "shape_pt_lat": parse_latitude,
        "shape_pt_lon": parse_longitude,
    }
    columns = [Column("shape_id", str), *(Column(name, None) for name in parsers)]
    values_by_shape_id: defaultdict[str, array[float]] = defaultdict(lambda: array("d"))
    for row_index, row in enumerate(archive.read_rows(FILE_NAME, columns)):
        if row[0] in shape_ids:
            values_by_shape_id[row[0]].extend(
                archive.parse_cell(FILE_NAME, row_index, name, parse, cell)
                for (name, parse), cell in zip(parsers.items(), row[1:], strict=True)
            )
    return values_by_shape_id
