"""Lines as arrays of (north, east) rows in the metres of `pakadto.geometry`."""

import math
from itertools import pairwise

import numpy as np
import shapely
from numpy.typing import NDArray

from pakadto.errors import PakadtoError
from pakadto.geometry import unproject_points
from pakadto.validation.coordinates import NEGROS_REGION, describe_outlier

Line = NDArray[np.float64]

# The longest straight line that joins two parts, or the end of a loop to its start.
MAX_GAP_M = 500
# Above a phone's GPS noise, which would lengthen the path and so raise its fares, and within the
# 15 m by which a path may leave the road.
SIMPLIFICATION_TOLERANCE_M = 12


def measure_steps_m(line: Line) -> NDArray[np.float64]:
    steps_m: NDArray[np.float64] = np.linalg.norm(np.diff(line, axis=0), axis=1)
    return steps_m


def measure_length_m(line: Line) -> float:
    return float(measure_steps_m(line).sum())


def measure_offsets_m(line: Line) -> NDArray[np.float64]:
    """Return each vertex's distance along `line` from its start."""
    return np.append(0, measure_steps_m(line).cumsum())


def measure_turns_deg(line: Line) -> NDArray[np.float64]:
    """Return the signed change of heading at each vertex, which is 0 at both ends."""
    north_m, east_m = np.diff(line, axis=0).T
    headings_deg = np.degrees(np.unwrap(np.arctan2(east_m, north_m)))
    return np.pad(np.diff(headings_deg), 1)


def format_location(vertex: NDArray[np.float64]) -> str:
    return str(unproject_points(vertex.reshape(1, 2))[0])


def check_region(line: Line) -> None:
    points = unproject_points(line)
    for point, is_inside in zip(points, NEGROS_REGION.contains_each(points), strict=True):
        if max(map(abs, point)) > 360:
            raise PakadtoError(
                f"point {point} is in a projection that the file does not name; "
                "export the line as WGS 84 (EPSG:4326)"
            )
        if not is_inside:
            raise PakadtoError(describe_outlier(point, NEGROS_REGION))


def check_movement(line: Line) -> None:
    if np.linalg.norm(line - line[0], axis=1).max() <= SIMPLIFICATION_TOLERANCE_M:
        raise PakadtoError(f"the line never leaves its first point {format_location(line[0])}")


def check_gap(start: NDArray[np.float64], end: NDArray[np.float64], limit_m: int) -> None:
    if (gap_m := math.dist(start, end)) > limit_m:
        raise PakadtoError(
            f"the line jumps {gap_m:,.0f} m from {format_location(start)} to "
            f"{format_location(end)} (limit {limit_m:,} m); fill the gap in a map editor"
        )


def join_lines(lines: list[Line], max_gap_m: int) -> Line:
    """Concatenate `lines`, refusing a gap that would put a straight line across the map."""
    for previous_line, line in pairwise(lines):
        check_gap(previous_line[-1], line[0], max_gap_m)
    return np.concatenate(lines)


def simplify_line(line: Line, tolerance_m: float = SIMPLIFICATION_TOLERANCE_M) -> Line:
    simplified = shapely.LineString(line).simplify(tolerance_m, preserve_topology=False)
    return np.array(simplified.coords)
