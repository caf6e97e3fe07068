"""Turns a track into the one line that the vehicle drove, with a note for each correction."""

from itertools import pairwise

import numpy as np

from pakadto.errors import PakadtoError
from pakadto.geometry import project_points
from pakadto.tracks.jumps import (
    Mask,
    Recording,
    check_gaps,
    create_gap_error,
    describe_gap,
    find_spikes,
    find_stale_fixes,
)
from pakadto.tracks.lines import (
    MAX_GAP_M,
    Line,
    check_gap,
    check_movement,
    check_region,
    format_location,
    join_lines,
    measure_length_m,
    measure_steps_m,
    measure_turns_deg,
    simplify_line,
)
from pakadto.tracks.noise import (
    estimate_correlated_error_m,
    find_compact_stretches,
    list_runs,
    remove_drift,
    remove_zigzags,
    restore_corners,
    smooth_jitter,
)
from pakadto.tracks.parts import order_parts
from pakadto.tracks.track import Track, TrackKind
from pakadto.validation.paths import MAX_SEGMENT_LENGTH_M

# Parts of a drawing that are further apart are branches, or lack the part between them.
MAX_DRAWN_GAP_M = 150
# The statistics of a shorter line say nothing about how it was made.
MIN_FIX_COUNT = 40
MAX_DENSE_STEP_M = 20
MAX_JITTERY_STEP_M = 80
MIN_JITTER_TURN_DEG = 20
MIN_DRIFT_REVERSAL_COUNT = 5
# Lines along mapped roads have an evenness of about 0.45, and recordings of about 0.7.
MIN_EVENNESS = {TrackKind.LOGGED: 0.55, TrackKind.GEOMETRY: 0.62}
MIN_SHORT_LOG_FIX_COUNT = 12
MIN_SHORT_LOG_EVENNESS = 0.8
MAX_EXACT_STEP_M = 75
# Longer steps skip whole blocks without a trace, so they are allowed less visible loss.
LONG_STEPS_M = (170, 230)
MAX_CORNER_LOSS_RATIOS = (0.014, 0.004)
MIN_SPIKE_LENGTH_M = 200
MAX_SPIKE_BASE_RATIO = 0.2
# Without times, a step of this multiple of the median step may be a loss of signal.
MIN_OUTAGE_STEP_RATIO = 3
MIN_OUTAGE_EVENNESS = 0.72
# Standard deviations of a recording's correlated error.
MAX_NEGLIGIBLE_ERROR_M = 5
MAX_CORRECTABLE_ERROR_M = 18
ERROR_TOLERANCE_SIGMAS = 4.5


def trace_track(track: Track, is_recording: bool | None) -> tuple[Line, list[str]]:
    """If `is_recording` is None, the track's times and the spacing of its points decide."""
    parts, notes = arrange_parts(track)
    line = np.concatenate(parts)
    recording = Recording(
        line,
        times_s=np.array(track.times_s or range(len(line)), dtype=float),
        has_times=track.times_s is not None,
        part_indexes=np.repeat(range(len(parts)), [len(part) for part in parts]),
    )
    if is_recording is None:
        is_recording = resembles_recording(recording, track.kind)
        if track.kind is TrackKind.LOGGED and not is_recording:
            check_ambiguous_spikes(line)
            check_untimed_outages(line)
    if is_recording and len(line) > 2:
        line, cleaning_notes = clean_recording(recording)
        return line, notes + cleaning_notes
    check_region(line)
    check_movement(line)
    for start, end in pairwise(line):
        check_gap(start, end, MAX_SEGMENT_LENGTH_M)
    max_gap_m = MAX_DRAWN_GAP_M if track.kind is TrackKind.GEOMETRY else MAX_GAP_M
    return join_lines(parts, max_gap_m), notes


def arrange_parts(track: Track) -> tuple[list[Line], list[str]]:
    parts = [project_points(part) for part in track.parts]
    if track.kind is TrackKind.PLANNED or track.times_s is not None:
        return parts, []
    chain = order_parts(parts)
    labels = [f"{part.file_index + 1}{' (reversed)' * part.is_reversed}" for part in chain]
    is_unchanged = labels == [str(index + 1) for index in range(len(parts))]
    notes = [] if is_unchanged else [f"Joined the parts in the order {', '.join(labels)}."]
    return [part.line for part in chain], notes


def resembles_recording(recording: Recording, kind: TrackKind) -> bool:
    """A recorder leaves times, dense points, drift or even steps. A drawing has none of those."""
    if recording.has_times:
        return True
    line = recording.line
    if kind is TrackKind.PLANNED or len(line) < MIN_SHORT_LOG_FIX_COUNT:
        return False
    turns_deg = np.abs(measure_turns_deg(line))
    has_jitter = np.median(turns_deg) >= MIN_JITTER_TURN_DEG
    if len(line) < MIN_FIX_COUNT:
        ride, _ = remove_jumps(recording)
        # A short drawing turns at most of its points, so its corners can pass for spikes.
        has_spike = not has_jitter and bool(find_spikes(recording).any())
        may_be_log = kind is TrackKind.LOGGED or has_spike
        return may_be_log and measure_evenness(ride.line) >= MIN_SHORT_LOG_EVENNESS
    max_step_m = MAX_JITTERY_STEP_M if has_jitter else MAX_DENSE_STEP_M
    if np.percentile(recording.steps_m, 90) <= max_step_m:
        return True
    if (find_compact_stretches(line) & (turns_deg > 90)).sum() >= MIN_DRIFT_REVERSAL_COUNT:
        return True
    ride, notes = remove_jumps(recording)
    # A drawing that was resampled has even steps too, but no faulty fix.
    if kind is TrackKind.GEOMETRY and not notes:
        return False
    return measure_evenness(ride.line) >= MIN_EVENNESS[kind]


def measure_evenness(line: Line) -> float:
    """Return the ratio of the shorter to the longer of consecutive steps on straight roads."""
    steps_m = measure_steps_m(line)
    is_straight = np.abs(measure_turns_deg(line)[1:-1]) < 45
    shorter_m, longer_m = np.sort([steps_m[:-1], steps_m[1:]], axis=0) @ is_straight
    return float(shorter_m / max(longer_m, 1))


def check_spacing(line: Line) -> None:
    """Refuse fixes that are too far apart to show the route's turns."""
    steps_m = measure_steps_m(line)
    half_turns = np.radians(measure_turns_deg(line)[1:-1]) / 2
    # A sharp turn between long steps can hide a stretch of road as long as those steps.
    unseen_m = np.maximum((steps_m[:-1] + steps_m[1:]) / 2 - MAX_EXACT_STEP_M, 0)
    corner_losses_m = unseen_m * (1 - np.cos(half_turns))
    max_loss_ratio = np.interp(np.percentile(steps_m, 90), LONG_STEPS_M, MAX_CORNER_LOSS_RATIOS)
    if len(line) >= MIN_FIX_COUNT and corner_losses_m.sum() > max_loss_ratio * steps_m.sum():
        raise PakadtoError(
            f"the fixes are {steps_m.mean():,.0f} m apart, too far to measure a route with this "
            "many turns; record it again with a fix every few seconds. "
            "If the line is right as it is, pass --drawing"
        )


def check_untimed_outages(line: Line) -> None:
    """Refuse a long step among steps that are as even as a recorder's."""
    if len(line) < 2:
        return
    steps_m = measure_steps_m(line)
    is_outage = steps_m > max(MAX_GAP_M, MIN_OUTAGE_STEP_RATIO * float(np.median(steps_m)))
    usual_steps_m = steps_m[~is_outage]
    shorter_m, longer_m = np.sort([usual_steps_m[:-1], usual_steps_m[1:]], axis=0).sum(axis=1)
    if is_outage.any() and shorter_m > MIN_OUTAGE_EVENNESS * longer_m:
        raise create_gap_error(describe_gap(line, int(steps_m.argmax())))


def check_ambiguous_spikes(line: Line) -> None:
    """Refuse a point that can be a spike or a spur. A spur returns to the exact same vertex."""
    steps_m = measure_steps_m(line)
    lengths_m = np.minimum(steps_m[:-1], steps_m[1:])
    bases_m = np.linalg.norm(line[2:] - line[:-2], axis=1)
    is_narrow = (bases_m > 0) & (bases_m < MAX_SPIKE_BASE_RATIO * lengths_m)
    is_ambiguous = is_narrow & (lengths_m > MIN_SPIKE_LENGTH_M)
    if is_ambiguous.any():
        index = is_ambiguous.argmax()
        raise PakadtoError(
            f"point {format_location(line[index + 1])} is {lengths_m[index]:,.0f} m out and back, "
            "and the track has no times that tell a GPS spike from a spur; delete the point in a "
            "map editor, or pass --drawing to keep it"
        )


def clean_recording(recording: Recording) -> tuple[Line, list[str]]:
    ride, notes = remove_jumps(recording)
    check_region(ride.line)
    notes += check_gaps(ride)
    smooth_line, tolerance_m = smooth_jitter(ride.line)
    line, waits = remove_drift(smooth_line)
    check_movement(line)
    check_spacing(line)
    if waits:
        drift_m = sum(map(measure_length_m, waits))
        location = format_location(np.median(max(waits, key=len), axis=0))
        notes.append(
            f"Removed {drift_m:,.0f} m of standing drift at {len(waits)} wait(s), "
            f"the longest at {location}."
        )
    error_m = estimate_correlated_error_m(line)
    check_position_error(error_m)
    if error_m > MAX_NEGLIGIBLE_ERROR_M:
        tolerance_m = max(tolerance_m, ERROR_TOLERANCE_SIGMAS * error_m)
        notes.append(f"Removed bends under {tolerance_m:,.0f} m as GPS drift; check the turns.")
    return remove_zigzags(simplify_line(restore_corners(line), tolerance_m)), notes


def check_position_error(error_m: float) -> None:
    if error_m > MAX_CORRECTABLE_ERROR_M:
        raise PakadtoError(
            f"the fixes drift by {error_m:,.0f} m or more throughout the ride (limit "
            f"{MAX_CORRECTABLE_ERROR_M} m), too much to measure the route; record it again with "
            "the phone at a window. If the line is right as it is, pass --drawing"
        )


def remove_jumps(recording: Recording) -> tuple[Recording, list[str]]:
    notes = []
    # A spike among the first fixes can hide stale ones until it is removed.
    for fault, find_fixes in [
        ("stale position", find_stale_fixes),
        ("GPS spike", find_spikes),
        ("stale position", find_stale_fixes),
    ]:
        is_faulty = find_fixes(recording)
        notes += describe_removals(fault, recording.line, is_faulty)
        recording = recording.select_fixes(~is_faulty)
    return recording, notes


def describe_removals(fault: str, line: Line, is_removed: Mask) -> list[str]:
    """Return one note for all the runs in `is_removed`, or none if there is no run."""
    errors = []
    for start, end in list_runs(is_removed):
        neighbor = line[start - 1 if start > 0 else end]
        distance_m = np.linalg.norm(line[start:end] - neighbor, axis=1).max()
        errors.append((distance_m, format_location(neighbor)))
    if not errors:
        return []
    distance_m, location = max(errors)
    subject = f"{len(errors)} {fault}(s) of {is_removed.sum()} fix(es)"
    return [f"Removed {subject}, up to {distance_m:,.0f} m from {location}."]
