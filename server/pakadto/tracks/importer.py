"""Builds the content of a path file from a track."""

import csv
import io
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise, zip_longest
from pathlib import Path

import shapely

from pakadto.geometry import measure_distance_m, project_points
from pakadto.schemas.dataset import LatLng
from pakadto.source.directory import read_source
from pakadto.source.rows import PathRow
from pakadto.source.table import Table
from pakadto.tracks.reader import read_tracks
from pakadto.tracks.simplify import close_loop, find_turning_points, is_round_trip, join_parts
from pakadto.tracks.track import select_tracks

MAX_STREET_OFFSET_M = 25


@dataclass(frozen=True)
class ImportedPath:
    points: list[LatLng]
    streets: list[str | None]
    """One per segment."""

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
    file: Path, selectors: list[str], source_directory: Path, is_loop: bool | None = None
) -> ImportedPath:
    """If `is_loop` is None, the path is closed when it ends near its start."""
    tracks = select_tracks(read_tracks(file), selectors)
    points = join_parts([part for track in tracks for part in track.parts])
    if is_loop is None:
        is_loop = is_round_trip(points)
    turning_points = find_turning_points(close_loop(points) if is_loop else points)
    known_paths = read_source(source_directory).paths.values()
    return ImportedPath(turning_points, find_street_names(turning_points, known_paths))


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
