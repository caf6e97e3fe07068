"""Compares the geometry of two versions of a route's path."""

from collections.abc import Iterator

import numpy as np
import shapely

from pakadto.geometry import measure_distance_m, project_points
from pakadto.schemas.dataset import LatLng

MAX_LENGTH_CHANGE = 0.2
MAX_POINT_SHIFT_M = 500
MAX_DEVIATION_M = 1_000
# Three decimals are 110 m apart.
ROUNDED_DECIMALS = 3
SAMPLE_COUNT = 500
MAX_MATCH_DISTANCE_M = 200


def describe_path_changes(old: list[LatLng], new: list[LatLng], is_directed: bool) -> Iterator[str]:
    """Yield the suspicious differences. Vertex order matters only if `is_directed`."""
    old_line, new_line = (shapely.LineString(project_points(path)) for path in (old, new))
    if is_directed and is_reversed(old_line, new_line):
        yield "the path is reversed"
    if is_rounded(new) and not is_rounded(old):
        yield "the path's coordinates have lost decimals"
    if abs(new_line.length - old_line.length) > old_line.length * MAX_LENGTH_CHANGE:
        comparison = "longer" if new_line.length > old_line.length else "shorter"
        lengths = f"{old_line.length / 1000:.1f} -> {new_line.length / 1000:.1f} km"
        yield f"the path is much {comparison}, {lengths}"
    elif (shift_m := measure_vertex_shift_m(old, new)) > MAX_POINT_SHIFT_M:
        yield f"a point of the path moved {shift_m:,.0f} m"
    elif (deviation_m := old_line.hausdorff_distance(new_line)) > MAX_DEVIATION_M:
        yield f"the path moved by up to {deviation_m:,.0f} m"


def is_rounded(path: list[LatLng]) -> bool:
    """Most vertices decide, because the compiler inserts unrounded ones at terminals."""
    return bool(np.mean(np.round(path, ROUNDED_DECIMALS) == path) > 0.5)


def measure_vertex_shift_m(old: list[LatLng], new: list[LatLng]) -> float:
    """Return how far a vertex moved if it is the only one that differs, as after a typo, or 0."""
    if len(old) != len(new):
        return 0
    shifts_m = [
        measure_distance_m(*pair) for pair in zip(old, new, strict=True) if pair[0] != pair[1]
    ]
    return shifts_m[0] if len(shifts_m) == 1 else 0


def is_reversed(old: shapely.LineString, new: shapely.LineString) -> bool:
    """Holds wherever a loop starts, and if most of it is driven in both directions."""
    return measure_mismatch_m(old, new.reverse()) < measure_mismatch_m(old, new) / 2


def measure_mismatch_m(old: shapely.LineString, new: shapely.LineString) -> float:
    """Return the mean distance from `new` to the nearest segment of `old` that has its heading."""
    old_vertices = shapely.get_coordinates(old)
    old_segments = shapely.linestrings(np.stack([old_vertices[:-1], old_vertices[1:]], axis=1))
    offsets_m = np.linspace(0, new.length, SAMPLE_COUNT, endpoint=False)
    samples, next_samples = new.interpolate(offsets_m), new.interpolate(offsets_m + 1)
    headings = shapely.get_coordinates(next_samples) - shapely.get_coordinates(samples)
    has_same_heading = headings @ np.diff(old_vertices, axis=0).T > 0
    distances_m = shapely.distance(samples[:, np.newaxis], old_segments)
    nearest_m = distances_m.min(axis=1, where=has_same_heading, initial=MAX_MATCH_DISTANCE_M)
    return float(nearest_m.mean())
