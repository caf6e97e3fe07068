"""Names a new path's streets from the existing paths that share them."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

import shapely

from pakadto.geometry import project_points
from pakadto.schemas.dataset import LatLng
from pakadto.source.rows import PathRow
from pakadto.source.table import Table

MAX_STREET_OFFSET_M = 25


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
