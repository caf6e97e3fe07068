"""Finds where a loop's first lap ends, and closes it."""

import math

import numpy as np
import shapely
from shapely.ops import substring

from pakadto.tracks.lines import MAX_GAP_M, Line, check_gap, simplify_line

MIN_LAP_LENGTH_M = 600
# Two passes of one road differ by GPS error, and by the corners that sparse fixes cut.
MAX_PASS_SEPARATION_M = 100
# A short overrun must match more closely, or a turn around a terminal would pass for one.
OVERRUN_LENGTHS_M = (0, 300, 800)
OVERRUN_TOLERANCES_M = (40, 70, 200)
# A recording can begin and end with a walk of this length between a door and the route.
MAX_APPROACH_M = 250
SAMPLE_SPACING_M = 5


def trim_overrun(line: Line) -> Line:
    """Return the first lap if `line` passes its start and drives on along its own beginning."""
    path = shapely.LineString(line)
    # A line that ends exactly at its start can only overrun by whole laps.
    min_overrun_m = MIN_LAP_LENGTH_M if path.is_closed else 0
    if (lap_m := find_lap_length_m(path, min_overrun_m)) is not None:
        return np.array(substring(path, 0, lap_m).coords)
    if path.length > 2 * MAX_APPROACH_M:
        ride = substring(path, MAX_APPROACH_M, path.length - MAX_APPROACH_M)
        if (lap_m := find_lap_length_m(ride, 2 * MAX_PASS_SEPARATION_M)) is not None:
            return np.array(substring(ride, 0, lap_m).coords)
    return line


def find_lap_length_m(path: shapely.LineString, min_overrun_m: float) -> float | None:
    """Return the first offset at which `path` is back at its start and only repeats itself."""
    offsets_m = np.arange(path.length, 0, -SAMPLE_SPACING_M)[::-1]
    distances_m = shapely.distance(path.interpolate(offsets_m), path.interpolate(0))
    padded_m = np.pad(distances_m, 1, constant_values=math.inf)
    is_closest_approach = (distances_m <= padded_m[:-2]) & (distances_m <= padded_m[2:])
    has_left = np.maximum.accumulate(distances_m) >= MIN_LAP_LENGTH_M / 2
    is_pass = has_left & is_closest_approach & (distances_m <= MAX_PASS_SEPARATION_M)
    laps_m = (
        float(lap_m)
        for lap_m in offsets_m[is_pass]
        if path.length - lap_m >= min_overrun_m and is_repetition(path, lap_m)
    )
    return next(laps_m, None)


def is_repetition(path: shapely.LineString, lap_m: float) -> bool:
    """Return whether `path` after `lap_m` follows its own beginning, in the same direction."""
    overrun = substring(path, lap_m, path.length)
    # The two passes differ slightly in length, so the first is cut where the second ends.
    slack_m = MAX_PASS_SEPARATION_M + 0.05 * overrun.length
    earliest_m = max(0, overrun.length - slack_m)
    end_range = substring(path, earliest_m, overrun.length + slack_m)
    end_m = earliest_m + end_range.project(path.interpolate(path.length))
    tolerance_m = np.interp(overrun.length, OVERRUN_LENGTHS_M, OVERRUN_TOLERANCES_M)
    passes = shapely.segmentize([substring(path, 0, end_m), overrun], tolerance_m / 2)
    return bool(shapely.frechet_distance(*passes) <= tolerance_m)


def is_round_trip(line: Line) -> bool:
    """Return whether the line ends near its start, after having been much further away."""
    distances_m = np.linalg.norm(line - line[0], axis=1)
    return bool(distances_m[-1] <= min(MAX_GAP_M, distances_m.max() / 2))


def close_loop(line: Line) -> Line:
    check_gap(line[-1], line[0], MAX_GAP_M)
    closing_stretch = simplify_line(np.concatenate([line[-2:], line[:1]]))
    return np.concatenate([line[:-2], closing_stretch])
