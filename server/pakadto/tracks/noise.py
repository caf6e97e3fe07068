"""Corrects the small errors that change a recording's length: drift, jitter and cut corners."""

import math
from collections.abc import Iterator
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from pakadto.tracks.lines import (
    SIMPLIFICATION_TOLERANCE_M,
    Line,
    measure_offsets_m,
    measure_steps_m,
    measure_turns_deg,
)

# Drift is measured on fixes this far apart, so that jitter does not count as distance driven.
DRIFT_SAMPLE_SPACING_M = 20
DRIFT_WINDOW_LENGTHS_M = (150, 300, 600, 1200)
MIN_DRIFT_SAMPLE_COUNT = 5
# The root mean square radius of a stretch, over its length, is 0.29 for a straight road and 0.14
# for a spur or a ride around a block. Only drift is more compact.
MAX_DRIFT_RADIUS_RATIO = 0.1
MAX_DRIFT_RADIUS_M = 60
MIN_SHORT_WAIT_TURN_DEG = 100
MAX_SHORT_WAIT_RADIUS_M = 40
MIN_REVERSAL_DEG = 135
MAX_ZIGZAG_LEG_M = 100
MAX_JITTER_M = 10
# In standard deviations of the jitter.
GROUP_RADIUS_SIGMAS = 5
TOLERANCE_SIGMAS = 3
# Errors are nearly independent this far apart, and most roads are still straight.
ERROR_SAMPLE_SPACING_M = 60
MAX_ERROR_SAMPLE_STEP_M = 100
MIN_ERROR_SAMPLE_COUNT = 20
MIN_CORNER_DEG = 50
MAX_CORNER_DEG = 120
# A longer step is more likely a street of its own than a cut corner.
MAX_CORNER_STEP_M = 200


def remove_drift(line: Line) -> tuple[Line, list[Line]]:
    """Replace each wait with its median position. Return the new line and the waits' fixes."""
    is_waiting = np.zeros(len(line), dtype=bool)
    for start, end in list_runs(find_compact_stretches(line)):
        is_waiting |= find_wait(line, start, end)
    cleaned = line.copy()
    is_kept = ~is_waiting
    waits = list_runs(is_waiting)
    for start, end in waits:
        cleaned[start], is_kept[start] = np.median(line[start:end], axis=0), True
    return cleaned[is_kept], [line[start:end] for start, end in waits]


def find_wait(line: Line, start: int, end: int) -> NDArray[np.bool_]:
    """Flag the wait in the compact stretch `line[start:end]`, without the roads to and from it."""
    radii_m = np.linalg.norm(line - np.median(line[start:end], axis=0), axis=1)
    core_radius_m = max(2 * float(np.median(radii_m[start:end])), DRIFT_SAMPLE_SPACING_M)
    is_waiting = np.zeros(len(line), dtype=bool)
    # The vehicle can leave, turn at a terminal and pass again, which makes two visits.
    for visit_start, visit_end in list_runs(radii_m <= core_radius_m + MAX_DRIFT_RADIUS_M):
        core_indexes = visit_start + np.flatnonzero(radii_m[visit_start:visit_end] <= core_radius_m)
        if visit_start < end and visit_end > start and len(core_indexes) > 2:
            is_waiting[core_indexes[0] : core_indexes[-1] + 1] = True
    return is_waiting


def find_compact_stretches(line: Line) -> NDArray[np.bool_]:
    """Flag the fixes of each stretch that is too compact for a vehicle to have driven."""
    sample_indexes = sample_line(line, DRIFT_SAMPLE_SPACING_M)
    samples = line[sample_indexes]
    fix_indexes = [*sample_indexes, len(line)]
    is_compact = np.zeros(len(line), dtype=bool)
    for first, last, max_radius_m in list_drift_windows(samples):
        window = samples[first : last + 1]
        is_complete = last < len(samples) and len(window) >= MIN_DRIFT_SAMPLE_COUNT
        if is_complete and math.sqrt(window.var(axis=0).sum()) <= max_radius_m:
            is_compact[fix_indexes[first] : fix_indexes[last + 1]] = True
    return is_compact


def list_drift_windows(samples: Line) -> Iterator[tuple[int, int, float]]:
    """Yield each stretch's first and last sample, and the radius below which it is drift."""
    offsets_m = measure_offsets_m(samples)
    for window_m in DRIFT_WINDOW_LENGTHS_M:
        max_radius_m = min(MAX_DRIFT_RADIUS_RATIO * window_m, MAX_DRIFT_RADIUS_M)
        for first, last in enumerate(np.searchsorted(offsets_m, offsets_m + window_m)):
            yield first, int(last), max_radius_m
    # A wait of few fixes is too short for those windows, but turns sharply at most of them.
    is_sharp = np.abs(measure_turns_deg(samples)) > MIN_SHORT_WAIT_TURN_DEG
    for first in range(len(samples)):
        end = first + MIN_DRIFT_SAMPLE_COUNT
        if is_sharp[first:end].sum() > MIN_DRIFT_SAMPLE_COUNT / 2:
            yield first, end - 1, MAX_SHORT_WAIT_RADIUS_M


def remove_zigzags(line: Line) -> Line:
    """Merge nearby U-turns of a simplified line, which a brief or a slow drift leaves behind."""
    reversals = np.flatnonzero(np.abs(measure_turns_deg(line)) >= MIN_REVERSAL_DEG)
    offsets_m = measure_offsets_m(line)
    is_zigzag = np.zeros(len(line), dtype=bool)
    for first, second in pairwise(reversals.tolist()):
        is_zigzag[first:second] = offsets_m[second] - offsets_m[first] <= MAX_ZIGZAG_LEG_M
    merged = line.copy()
    for first, last in list_runs(is_zigzag):
        merged[last] = line[first : last + 1].mean(axis=0)
    return merged[~is_zigzag]


def sample_line(line: Line, spacing_m: float) -> list[int]:
    """Return the index of each vertex that is over `spacing_m` from the previous sample."""
    vertices = line.tolist()
    indexes = [0]
    for index, vertex in enumerate(vertices):
        if math.dist(vertex, vertices[indexes[-1]]) > spacing_m:
            indexes.append(index)
    return indexes


def list_runs(flags: NDArray[np.bool_]) -> list[tuple[int, int]]:
    """Return the start and the exclusive end of each run of true values."""
    boundaries = np.flatnonzero(np.diff(flags, prepend=False, append=False)).tolist()
    return list(zip(boundaries[::2], boundaries[1::2], strict=True))


def smooth_jitter(line: Line) -> tuple[Line, float]:
    """Average fixes within the jitter of each other. Also return a tolerance for what remains."""
    jitter_m = estimate_jitter_m(line)
    groups = np.split(line, sample_line(line, GROUP_RADIUS_SIGMAS * jitter_m)[1:])
    means = np.array([group.mean(axis=0) for group in groups])
    remaining_jitter_m = jitter_m / math.sqrt(np.median([len(group) for group in groups]))
    return means, max(SIMPLIFICATION_TOLERANCE_M, TOLERANCE_SIGMAS * remaining_jitter_m)


def restore_corners(line: Line) -> Line:
    """Insert the corner that a step cuts, where the streets before and after it intersect."""
    turns_deg = measure_turns_deg(line)
    before_deg, after_deg = turns_deg[:-1], turns_deg[1:]
    corners_deg = np.where(before_deg * after_deg > 0, np.abs(before_deg + after_deg), 0)
    padded_deg = np.pad(np.abs(before_deg + after_deg), 1)
    is_sharpest = corners_deg > np.maximum(padded_deg[:-2], padded_deg[2:])
    is_corner = (corners_deg >= MIN_CORNER_DEG) & (corners_deg <= MAX_CORNER_DEG)
    steps_m = measure_steps_m(line)
    steps = np.flatnonzero(is_sharpest & is_corner & (steps_m <= MAX_CORNER_STEP_M))
    # A much shorter neighbour does not show its street's heading.
    steps = steps[np.minimum(steps_m[steps - 1], steps_m[steps + 1]) >= steps_m[steps] / 3]
    # The law of sines gives the distance from the step's start to the corner.
    sines = np.sin(np.radians([np.abs(after_deg[steps]), corners_deg[steps]]))
    fractions = steps_m[steps] * sines[0] / sines[1] / steps_m[steps - 1]
    corners = line[steps] + (line[steps] - line[steps - 1]) * fractions[:, np.newaxis]
    return np.insert(line, steps + 1, corners, axis=0)


def estimate_jitter_m(line: Line) -> float:
    """Return the standard deviation of the error that is independent from fix to fix."""
    return min(estimate_deviation_m(line), MAX_JITTER_M) if len(line) >= 3 else 0


def estimate_correlated_error_m(line: Line) -> float:
    """Return the standard deviation of the error that persists over several fixes.

    Return 0 if `line` is too short or too sparse to distinguish that error from the road's bends.
    """
    samples = line[sample_line(line, ERROR_SAMPLE_SPACING_M)]
    is_measurable = (
        len(samples) >= MIN_ERROR_SAMPLE_COUNT
        and np.median(measure_steps_m(samples)) <= MAX_ERROR_SAMPLE_STEP_M
    )
    return estimate_deviation_m(samples) if is_measurable else 0


def estimate_deviation_m(line: Line) -> float:
    before, after = line[1:-1] - line[:-2], line[2:] - line[1:-1]
    doubled_areas = np.abs(before[:, 0] * after[:, 1] - before[:, 1] * after[:, 0])
    sideways_m = doubled_areas / np.maximum(np.linalg.norm(before + after, axis=1), 1)
    # On a straight road, the median offset of a fix from its neighbours' chord is 0.83 deviations.
    return float(np.median(sideways_m)) / 0.83
