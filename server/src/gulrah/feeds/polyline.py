"""Linear referencing: positions of stops and vehicles as distances along a trip's path."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import ArrayLike, NDArray

from gulrah.geo import METERS_PER_DEGREE, compute_meters_per_lng_degree

Floats = NDArray[np.float64]

MIN_SEGMENT_LENGTH_M = 0.001
TOLERANCE_M = 0.01
MAX_VEHICLE_OFFSET_M = 300


@dataclass(frozen=True)
class Projection:
    """The point of a path that is locally nearest to a coordinate."""

    distance_m: float
    offset_m: float
    bearing_deg: float


class Polyline:
    """A path of at least two points, on a plane tangent to its first point."""

    def __init__(self, lats: ArrayLike, lngs: ArrayLike) -> None:
        self.lats: Floats = np.asarray(lats, dtype=np.float64)
        self.lngs: Floats = np.asarray(lngs, dtype=np.float64)
        self._meters_per_lng_degree = compute_meters_per_lng_degree(self.lats[0])
        self._x = self.lngs * self._meters_per_lng_degree
        self._y = self.lats * METERS_PER_DEGREE
        self._dx, self._dy = np.diff(self._x), np.diff(self._y)
        self._lengths_m = np.maximum(np.hypot(self._dx, self._dy), MIN_SEGMENT_LENGTH_M)
        self.point_distances_m: Floats = np.concatenate(([0], np.cumsum(self._lengths_m)))

    def list_projections(self, lat: float, lng: float) -> list[Projection]:
        """Return one projection for each time that the path passes the coordinate.

        The list is empty for a coordinate that is off the path.
        """
        distances_m, offsets_m = self._project(lat, lng)
        # A long segment stands for a road whose bends are unknown, so it tolerates more.
        is_on_path = offsets_m <= np.maximum(MAX_VEHICLE_OFFSET_M, self._lengths_m / 2)
        is_on_path &= self._lengths_m > MIN_SEGMENT_LENGTH_M
        # A projection clamped to a vertex is no local minimum if the adjacent segment is nearer.
        padded_offsets_m = np.concatenate(([np.inf], offsets_m, [np.inf])) + TOLERANCE_M
        is_at_start = distances_m < self.point_distances_m[:-1] + TOLERANCE_M
        is_at_end = distances_m > self.point_distances_m[1:] - TOLERANCE_M
        is_dominated = is_at_start & (padded_offsets_m[:-2] < offsets_m)
        is_dominated |= is_at_end & (padded_offsets_m[2:] < offsets_m)
        bearings_deg = np.degrees(np.arctan2(self._dx, self._dy)) % 360
        projections = np.column_stack((distances_m, offsets_m, bearings_deg))
        return [Projection(*row) for row in projections[is_on_path & ~is_dominated].tolist()]

    def locate_stops(self, lats: Floats, lngs: Floats) -> tuple[Floats, Floats]:
        """Return each stop's distance along the path and its offset from the path.

        The nearest point alone is wrong on loops and on roads used in both directions. Dynamic
        programming finds the assignment of stops to segments that keeps the stops in order with
        the least total offset.
        """
        projections = [self._project(lat, lng) for lat, lng in zip(lats, lngs, strict=True)]
        costs = [projections[0][1]]
        same_segment_costs = []
        for (previous_m, _), (distances_m, offsets_m) in pairwise(projections):
            earlier_segment_cost = np.concatenate(([np.inf], np.minimum.accumulate(costs[-1])[:-1]))
            same_segment_costs.append(costs[-1] + np.maximum(0, previous_m - distances_m))
            costs.append(offsets_m + np.minimum(earlier_segment_cost, same_segment_costs[-1]))

        segments = [int(costs[-1].argmin())]
        for cost, same_segment_cost in zip(costs[-2::-1], same_segment_costs[::-1], strict=True):
            segment = segments[-1]
            segments.append(int(np.append(cost[:segment], same_segment_cost[segment]).argmin()))
        located = np.array(
            [
                (distances_m[segment], offsets_m[segment])
                for (distances_m, offsets_m), segment in zip(
                    projections, reversed(segments), strict=True
                )
            ]
        )
        # A stop that lies before its predecessor moves up to it, which adds to its offset.
        stop_distances_m = np.maximum.accumulate(located[:, 0])
        return stop_distances_m, located[:, 1] + stop_distances_m - located[:, 0]

    def _project(self, lat: float, lng: float) -> tuple[Floats, Floats]:
        """Return, per segment, the distance along the path and the offset of the nearest point."""
        x = lng * self._meters_per_lng_degree - self._x[:-1]
        y = lat * METERS_PER_DEGREE - self._y[:-1]
        fractions = np.clip((x * self._dx + y * self._dy) / self._lengths_m**2, 0, 1)
        offsets_m = np.hypot(x - fractions * self._dx, y - fractions * self._dy)
        return self.point_distances_m[:-1] + fractions * self._lengths_m, offsets_m
