"""Locates a route's terminals on its path."""

from dataclasses import dataclass

import numpy as np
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


@dataclass(frozen=True)
class Projections:
    """The nearest point of each segment (column) to each terminal (row)."""

    distances_m: NDArray[np.float64]
    """In whole metres, so that two passes of one street tie."""
    fractions: NDArray[np.float64]


def project_onto_segments(path: list[LatLng], terminals: list[LatLng]) -> Projections:
    vertices = project_points(path)
    vectors = np.diff(vertices, axis=0)
    offsets = project_points(terminals)[:, np.newaxis] - vertices[:-1]
    squared_lengths = np.vecdot(vectors, vectors).clip(min=np.finfo(np.float64).eps)
    fractions = (np.vecdot(offsets, vectors) / squared_lengths).clip(0, 1)
    distances_m = np.linalg.norm(offsets - fractions[..., np.newaxis] * vectors, axis=-1)
    return Projections(distances_m.round(), fractions)


def match_segments(projections: Projections) -> list[int]:
    """Return one segment index per terminal, in driving order and with the least total distance.

    The nearest segment alone is not enough, because a route can pass a terminal twice.
    Ties go to the earlier segment.
    """
    # totals_m[t, s] is the least total distance of terminals 0 to t, with terminal t on segment s.
    totals_m = projections.distances_m.copy()
    # True where terminal t + 1 can share segment s with terminal t.
    can_share = np.diff(projections.fractions, axis=0) >= 0
    for index, previous_m in enumerate(totals_m[:-1]):
        on_earlier_segment_m = np.append(np.inf, np.minimum.accumulate(previous_m)[:-1])
        on_same_segment_m = np.where(can_share[index], previous_m, np.inf)
        totals_m[index + 1] += np.minimum(on_earlier_segment_m, on_same_segment_m)

    segment_indexes = [int(totals_m[-1].argmin())]
    for index in reversed(range(len(can_share))):
        next_segment = segment_indexes[0]
        last_segment = next_segment if can_share[index, next_segment] else max(next_segment - 1, 0)
        segment_indexes.insert(0, int(totals_m[index, : last_segment + 1].argmin()))
    return segment_indexes


def locate_terminals(path: list[LatLng], terminals: list[LatLng]) -> list[PathPosition]:
    projections = project_onto_segments(path, terminals)
    return [
        create_position(path, segment_index, float(projections.fractions[index, segment_index]))
        for index, segment_index in enumerate(match_segments(projections))
    ]


def create_position(path: list[LatLng], segment_index: int, fraction: float) -> PathPosition:
    point = interpolate_point(path[segment_index], path[segment_index + 1], fraction)
    nearest_index = segment_index + round(fraction)
    if measure_distance_m(point, path[nearest_index]) <= VERTEX_SNAP_DISTANCE_M:
        return PathPosition(nearest_index, 0, path[nearest_index])
    return PathPosition(segment_index, fraction, point)
