"""Finds the steps of a recording that the vehicle cannot have driven, and their causes."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from pakadto.errors import PakadtoError
from pakadto.tracks.lines import (
    MAX_GAP_M,
    Line,
    format_location,
    measure_length_m,
    measure_steps_m,
    measure_turns_deg,
    simplify_line,
)

Mask = NDArray[np.bool_]

MAX_SPEED_M_PER_S = 35
# A step is a jump above a multiple of the recording's own cruising speed, plus the noise margin.
MAX_STRAIGHT_SPEED_RATIO = 1.8
MAX_TURNING_SPEED_RATIO = 1.1
NOISE_MARGIN_M = 30
# The sum of the turns at both ends of a straight step.
MAX_STRAIGHT_TURN_DEG = 90
MIN_REVERSAL_TURN_DEG = 110
SPEED_WINDOW_STEP_COUNT = 11
MIN_SPEED_STEP_COUNT = 2
MAX_SPIKE_FIX_COUNT = 180
# The longest distance driven while every fix is displaced.
MAX_SPIKE_TRAVEL_M = 800
# Skipping fixes costs this fraction of the distance that the vehicle can drive meanwhile.
SKIP_COST_RATIO = 0.08
MAX_STALE_TRAVEL_M = 100
STALE_FIX_COUNT_LIMITS = (10, 60)
# An outage that is covered at over this fraction of the cruising speed is part of the ride.
MAX_STALE_SPEED_RATIO = 0.4
# A step is an outage if it takes this multiple of the usual interval.
MIN_OUTAGE_INTERVAL_RATIO = 4
MIN_OUTAGE_LENGTH_M = 100
# A jump that exceeds its limit by more than this, and is no spike, makes the length unreliable.
MAX_UNEXPLAINED_JUMP_M = 250


@dataclass(frozen=True)
class Recording:
    line: Line
    times_s: NDArray[np.float64]
    has_times: bool
    """If False, `times_s` only numbers the fixes."""
    part_indexes: NDArray[np.int_]
    """For each fix, the number of pauses before it."""

    def select_fixes(self, is_kept: Mask) -> "Recording":
        return Recording(
            self.line[is_kept], self.times_s[is_kept], self.has_times, self.part_indexes[is_kept]
        )

    @cached_property
    def steps_m(self) -> NDArray[np.float64]:
        return measure_steps_m(self.line)

    @cached_property
    def intervals_s(self) -> NDArray[np.float64]:
        """Fixes with the same time count as one second apart."""
        return np.maximum(np.diff(self.times_s), 1)

    @cached_property
    def is_straight(self) -> Mask:
        turns_deg = np.abs(measure_turns_deg(self.line))
        is_straight: Mask = turns_deg[:-1] + turns_deg[1:] <= MAX_STRAIGHT_TURN_DEG
        return is_straight

    @cached_property
    def is_beside_reversal(self) -> Mask:
        is_reversal = np.abs(measure_turns_deg(self.line)) > MIN_REVERSAL_TURN_DEG
        is_beside_reversal: Mask = is_reversal[:-1] | is_reversal[1:]
        return is_beside_reversal

    @cached_property
    def cruising_steps_m(self) -> NDArray[np.float64]:
        """The length that each step would have at the speed of the ride's faster stretches."""
        speeds = self.steps_m / self.intervals_s
        is_driven = (speeds > 0) & (speeds <= (MAX_SPEED_M_PER_S if self.has_times else np.inf))
        # Spikes and drift turn sharply, so straight steps give the vehicle's own speed.
        if (is_driven & self.is_straight).sum() >= SPEED_WINDOW_STEP_COUNT:
            is_driven &= self.is_straight
        elif (is_driven & ~self.is_beside_reversal).sum() >= MIN_SPEED_STEP_COUNT:
            is_driven &= ~self.is_beside_reversal
        overall_speed = np.percentile(speeds[is_driven], 90) if is_driven.any() else 0
        # The local median is the higher along a highway.
        padded_speeds = np.pad(np.where(is_driven, speeds, 0), SPEED_WINDOW_STEP_COUNT // 2)
        local_speeds = np.median(sliding_window_view(padded_speeds, SPEED_WINDOW_STEP_COUNT), 1)
        cruising_speeds: NDArray[np.float64] = np.maximum(local_speeds, overall_speed)
        return cruising_speeds * self.intervals_s

    @cached_property
    def step_limits_m(self) -> NDArray[np.float64]:
        ratios = np.where(self.is_straight, MAX_STRAIGHT_SPEED_RATIO, MAX_TURNING_SPEED_RATIO)
        return ratios * self.cruising_steps_m + NOISE_MARGIN_M

    @property
    def is_jump(self) -> Mask:
        return self.steps_m > self.step_limits_m

    @cached_property
    def is_outage(self) -> Mask:
        """For each step, whether the vehicle moved during a pause or a loss of signal."""
        is_long = self.steps_m > MIN_OUTAGE_LENGTH_M
        usual_interval_s = np.percentile(self.intervals_s, 75, method="lower")
        is_late = is_long & (self.intervals_s > MIN_OUTAGE_INTERVAL_RATIO * usual_interval_s)
        # Late steps that make up the whole ride are its sampling rate, apart from a few bursts.
        ride_m = measure_length_m(simplify_line(self.line, MIN_OUTAGE_LENGTH_M))
        late_m = self.steps_m[is_late | (is_long & self.is_jump)].sum()
        is_sampling_rate = is_late.sum() > 1 and late_m >= 0.9 * ride_m
        is_pause: Mask = is_long & (np.diff(self.part_indexes) != 0)
        return is_pause if is_sampling_rate else is_pause | is_late


def find_spikes(recording: Recording) -> Mask:
    """Flag the runs of fixes that the recording jumps to and then jumps back from.

    This is a shortest path over the fixes, which may skip from one jump to a later one. A step
    costs the metres by which it exceeds its limit.
    """
    line = recording.line
    excesses_m = np.maximum(recording.steps_m - recording.step_limits_m, 0)
    reaches_m = np.append(0, recording.cruising_steps_m.cumsum())
    is_suspect = find_suspect_steps(recording)
    travels_m = np.append(0, np.where(is_suspect, 0, recording.steps_m).cumsum())
    costs_m = np.zeros(len(line))
    predecessors = np.arange(len(line)) - 1
    for end in range(1, len(line)):
        costs_m[end] = costs_m[end - 1] + excesses_m[end - 1]
        if not is_suspect[end - 1]:
            continue
        starts = np.arange(max(0, end - 1 - MAX_SPIKE_FIX_COUNT), end - 1)
        is_brief = travels_m[end] - travels_m[starts] <= MAX_SPIKE_TRAVEL_M
        starts = starts[is_suspect[starts] & is_brief]
        skipped_m = reaches_m[end] - reaches_m[starts]
        bridges_m = np.linalg.norm(line[end] - line[starts], axis=1)
        bridge_excesses_m = np.maximum(bridges_m - skipped_m - NOISE_MARGIN_M, 0)
        skip_costs_m = costs_m[starts] + bridge_excesses_m + SKIP_COST_RATIO * skipped_m
        if len(starts) > 0 and skip_costs_m.min() < costs_m[end]:
            costs_m[end], predecessors[end] = skip_costs_m.min(), starts[skip_costs_m.argmin()]

    is_spike = np.ones(len(line), dtype=bool)
    index = len(line) - 1
    while index >= 0:
        is_spike[index] = False
        index = predecessors[index]
    return is_spike


def find_suspect_steps(recording: Recording) -> Mask:
    """Flag the jumps, and each step that reverses one: a spike along the road has a short side."""
    is_jump = recording.is_jump
    is_reversal = np.abs(measure_turns_deg(recording.line)) > 90
    is_tip = is_reversal & (np.append(is_jump, False) | np.append(False, is_jump))
    is_suspect: Mask = is_jump | is_tip[:-1] | is_tip[1:]
    return is_suspect


def find_stale_fixes(recording: Recording) -> Mask:
    """Flag the fixes at either end that a gap separates from the ride, such as a cached one."""
    line = recording.line
    is_slow = recording.steps_m < MAX_STALE_SPEED_RATIO * recording.cruising_steps_m
    max_steps_m = MAX_STRAIGHT_SPEED_RATIO * recording.cruising_steps_m + NOISE_MARGIN_M
    is_gap = (recording.steps_m > max_steps_m) | (recording.is_outage & is_slow)
    usual_step_m = float(np.median(recording.cruising_steps_m))
    leading_count = count_stale_fixes(line, is_gap, usual_step_m)
    trailing_count = count_stale_fixes(line[::-1], is_gap[::-1], usual_step_m)
    indexes = np.arange(len(line))
    return (indexes < leading_count) | (indexes[::-1] < trailing_count)


def count_stale_fixes(line: Line, is_gap: Mask, usual_step_m: float) -> int:
    """Return the number of fixes before the last gap that precedes any real travel."""
    # Ten fixes of a sparse recording, or about a minute of a dense one.
    max_count = np.clip(MAX_GAP_M // max(usual_step_m, 1), *STALE_FIX_COUNT_LIMITS)
    step_count = min(int(max_count), (len(is_gap) - 1) // 2)
    vectors = np.diff(line[: step_count + 1], axis=0)
    vectors[is_gap[:step_count]] = 0
    travels_m = np.maximum.accumulate(np.linalg.norm(vectors.cumsum(axis=0), axis=1))
    gap_indexes = np.flatnonzero(is_gap[:step_count] & (travels_m <= MAX_STALE_TRAVEL_M))
    if len(gap_indexes) == 0:
        return 0
    start, end = gap_indexes[0], gap_indexes[-1] + 1
    # After a spike, the ride is back near the first fixes, which were therefore right.
    reach_m = (end - start) * usual_step_m + NOISE_MARGIN_M
    max_return_m = min(reach_m, 0.8 * math.dist(line[start], line[start + 1]))
    return 0 if math.dist(line[start], line[end]) <= max_return_m else int(end)


def check_gaps(recording: Recording) -> list[str]:
    """Refuse a gap that a straight line cannot bridge, and return a note for each other one."""
    notes = []
    is_gap = recording.is_jump | recording.is_outage
    for index in np.flatnonzero(is_gap & (recording.steps_m > MIN_OUTAGE_LENGTH_M)):
        step_m = recording.steps_m[index]
        duration_s = recording.intervals_s[index] if recording.has_times else None
        gap = describe_gap(recording.line, int(index), duration_s)
        if step_m > min(MAX_GAP_M, recording.step_limits_m[index] + MAX_UNEXPLAINED_JUMP_M):
            raise create_gap_error(gap)
        notes.append(f"Bridged {gap} with a straight line.")
    return notes


def describe_gap(line: Line, step_index: int, duration_s: float | None = None) -> str:
    start, end = line[step_index : step_index + 2]
    duration = "" if duration_s is None else f" ({duration_s:,.0f} s)"
    return (
        f"a gap of {math.dist(start, end):,.0f} m{duration} "
        f"from {format_location(start)} to {format_location(end)}"
    )


def create_gap_error(gap: str) -> PakadtoError:
    return PakadtoError(
        f"the recording has {gap}; record that stretch again, or draw it in a map editor. "
        "If the line is right as it is, pass --drawing"
    )
