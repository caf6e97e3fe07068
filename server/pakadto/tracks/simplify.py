"""Reduces the parts of a track to one list of turning points."""

from itertools import pairwise

import shapely

from pakadto.errors import PakadtoError
from pakadto.geometry import measure_distance_m, project_points, unproject_points
from pakadto.schemas.dataset import LatLng
from pakadto.validation.coordinates import NEGROS_REGION, describe_outlier
from pakadto.validation.paths import MAX_SEGMENT_LENGTH_M

# Above a phone's GPS noise, which would lengthen the path and so raise its fares, and within the
# 15 m by which a path may leave the road.
SIMPLIFICATION_TOLERANCE_M = 12
MAX_GAP_M = 500


def join_parts(parts: list[list[LatLng]]) -> list[LatLng]:
    """Concatenate `parts`, refusing a gap that would put a straight line across the map."""
    points = [point for part in parts for point in part]
    for point, is_inside in zip(points, NEGROS_REGION.contains_each(points), strict=True):
        if not is_inside:
            raise PakadtoError(describe_outlier(point, NEGROS_REGION))
    for previous_part, part in pairwise(parts):
        check_gap(previous_part[-1], part[0], MAX_GAP_M)
    for start, end in pairwise(points):
        check_gap(start, end, MAX_SEGMENT_LENGTH_M)
    if all(measure_distance_m(points[0], point) <= SIMPLIFICATION_TOLERANCE_M for point in points):
        raise PakadtoError(f"the line never leaves its first point {points[0]}")
    return points


def check_gap(start: LatLng, end: LatLng, limit_m: int) -> None:
    if (gap_m := measure_distance_m(start, end)) > limit_m:
        raise PakadtoError(
            f"the line jumps {gap_m:,.0f} m from {start} to {end} (limit {limit_m:,} m); "
            "fill the gap, or correct the order and direction of its parts, in a map editor"
        )


def is_round_trip(points: list[LatLng]) -> bool:
    """Return whether the line ends near its start, after having been much further away."""
    gap_m = measure_distance_m(points[0], points[-1])
    reach_m = max(measure_distance_m(points[0], point) for point in points)
    return gap_m <= min(MAX_GAP_M, reach_m / 2)


def close_loop(points: list[LatLng]) -> list[LatLng]:
    check_gap(points[-1], points[0], MAX_GAP_M)
    return [*points, points[0]]


def find_turning_points(points: list[LatLng]) -> list[LatLng]:
    line = shapely.LineString(project_points(points))
    simplified = line.simplify(SIMPLIFICATION_TOLERANCE_M, preserve_topology=False)
    # Splits a long straight road, which `validate` would otherwise report as a jump.
    return unproject_points(
        shapely.get_coordinates(simplified.segmentize(0.9 * MAX_SEGMENT_LENGTH_M))
    )
