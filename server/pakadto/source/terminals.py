"""Locates a route's terminals on its path."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from pakadto.geometry import interpolate_point, measure_distance_m, project_points
from pakadto.schemas.dataset import LatLng

VERTEX_SNAP_DISTANCE_M = 25


@dataclass(frozen=True, order=True)
class PathPosition:
    vertex_index: int
    fraction: float
    """Share of the segment that follows the vertex; 0 at the vertex itself."""
    point: LatLng


def measure_segment_distances_m(path: list[LatLng], points: list[LatLng]) -> NDArray[np.float64]:
    """Return whole metres, with one row per point and one column per segment of `path`."""
    vertices = project_points(path)
    segments = shapely.linestrings(np.stack([vertices[:-1], vertices[1:]], axis=1))
    distances_m: NDArray[np.float64] = shapely.distance(
        shapely.points(project_points(points))[:, np.newaxis], segments
    )
    return distances_m.round()


def match_segments(distances_m: NDArray[np.float64]) -> list[int]:
    """Return one segment index per terminal: non-decreasing, with the least total distance.

    The nearest segment alone is not enough, because a route can pass a terminal twice.
    Ties go to the earlier segment.
    """
    totals_m = distances_m.copy()
    for index in range(1, len(totals_m)):
        totals_m[index] += np.minimum.accumulate(totals_m[index - 1])
    segment_indexes = []
    segment_index = totals_m.shape[1] - 1
    for terminal_totals_m in totals_m[::-1]:
        segment_index = int(terminal_totals_m[: segment_index + 1].argmin())
        segment_indexes.append(segment_index)
    return segment_indexes[::-1]


def locate_terminals(path: list[LatLng], terminals: list[LatLng]) -> list[PathPosition]:
    segment_indexes = match_segments(measure_segment_distances_m(path, terminals))
    return [
        locate_on_segment(path, segment_index, terminal)
        for segment_index, terminal in zip(segment_indexes, terminals, strict=True)
    ]


def locate_on_segment(path: list[LatLng], segment_index: int, terminal: LatLng) -> PathPosition:
    start, end = path[segment_index : segment_index + 2]
    segment = shapely.LineString(project_points([start, end]))
    target = shapely.Point(project_points([terminal])[0])
    fraction = 0.0 if start == end else float(segment.project(target, normalized=True))
    point = interpolate_point(start, end, fraction)
    nearest_index = segment_index + round(fraction)
    if measure_distance_m(point, path[nearest_index]) <= VERTEX_SNAP_DISTANCE_M:
        return PathPosition(nearest_index, 0, path[nearest_index])
    return PathPosition(segment_index, fraction, point)
