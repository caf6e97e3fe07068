"""Builds the content of a path file from a track."""

import csv
import io
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise, zip_longest
from pathlib import Path

import shapely

from pakadto.geometry import measure_distance_m, project_points, unproject_points
from pakadto.schemas.dataset import LatLng
from pakadto.source.directory import read_source
from pakadto.source.rows import PathRow
from pakadto.source.table import Table
from pakadto.tracks.cleaning import trace_track
from pakadto.tracks.lines import (
    MAX_GAP_M,
    SIMPLIFICATION_TOLERANCE_M,
    Line,
    join_lines,
    measure_length_m,
    simplify_line,
)
from pakadto.tracks.loops import close_loop, is_round_trip, trim_overrun
from pakadto.tracks.reader import read_tracks
from pakadto.tracks.track import Track, select_tracks
from pakadto.validation.paths import MAX_SEGMENT_LENGTH_M

MAX_STREET_OFFSET_M = 25


@dataclass(frozen=True)
class ImportedPath:
    points: list[LatLng]
    streets: list[str | None]
    """One per segment."""
    notes: list[str]
    """One sentence for each correction."""

    @property
    def is_loop(self) -> bool:
        return self.points[0] == self.points[-1]

    @property
    def length_m(self) -> float:
        return sum(measure_distance_m(start, end) for start, end in pairwise(self.points))

    def format_csv(self) -> str:
        output = io.StringIO()
        writer = csv.writer(output, lineterminator="\n")
        writer.writerow(PathRow.get_columns())
        writer.writerows((*point, name) for point, name in zip_longest(self.points, self.streets))
        return output.getvalue()


def import_path(
    file: Path,
    selectors: list[str],
    source_directory: Path,
    is_loop: bool | None = None,
    is_recording: bool | None = None,
) -> ImportedPath:
    points, notes = trace_path(select_tracks(read_tracks(file), selectors), is_loop, is_recording)
    known_paths = read_source(source_directory).paths.values()
    return ImportedPath(points, find_street_names(points, known_paths), notes)


def trace_path(
    tracks: list[Track], is_loop: bool | None = None, is_recording: bool | None = None
) -> tuple[list[LatLng], list[str]]:
    """Return the turning points of the joined `tracks`, and a note for each correction.

    If `is_loop` is None, the path is closed when it ends near its start.
    """
    traces = [trace_track(track, is_recording) for track in tracks]
    notes = [track.warning for track in tracks if track.warning]
    notes += [note for _, track_notes in traces for note in track_notes]
    line = simplify_line(join_lines([track_line for track_line, _ in traces], MAX_GAP_M))
    if is_loop is not False:
        lap = trim_overrun(line)
        overrun_m = measure_length_m(line) - measure_length_m(lap)
        if overrun_m > SIMPLIFICATION_TOLERANCE_M:
            notes.append(f"Removed an overrun of {overrun_m:,.0f} m beyond one lap of the loop.")
        if is_loop or is_round_trip(lap):
            line = close_loop(lap)
    return split_long_segments(line), notes


def split_long_segments(line: Line) -> list[LatLng]:
    """Split a long straight road, which `validate` would otherwise report as a jump."""
    split_line = shapely.LineString(line).segmentize(0.9 * MAX_SEGMENT_LENGTH_M)
    return unproject_points(shapely.get_coordinates(split_line))


def find_street_names(points: list[LatLng], paths: Iterable[Table[PathRow]]) -> list[str | None]:
    """Return for each segment the one known street that it follows from end to end, if any."""
    corridors = build_street_corridors(paths)
    names = list(corridors)
    index = shapely.STRtree(list(corridors.values()))
    segments = (shapely.LineString(project_points(ends)) for ends in pairwise(points))
    matches = (index.query(segment, predicate="within") for segment in segments)
    return [names[match[0]] if len(match) == 1 else None for match in matches]


def build_street_corridors(paths: Iterable[Table[PathRow]]) -> dict[str, shapely.Geometry]:
    segments_by_street = defaultdict(list)
    for path in paths:
        if path.problems:
            continue
        for start, end in pairwise(path.rows):
            if start.street:
                segments_by_street[start.street].append(project_points([start.point, end.point]))
    return {
        street: shapely.MultiLineString(segments).buffer(MAX_STREET_OFFSET_M)
        for street, segments in segments_by_street.items()
    }
