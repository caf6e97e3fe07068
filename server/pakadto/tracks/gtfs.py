"""Reads the routes of a GTFS feed."""

import zipfile
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path, PurePosixPath

from pakadto.schemas.dataset import LatLng
from pakadto.tracks.layers import read_features
from pakadto.tracks.track import Track, TrackKind

SHAPE_COLUMNS = ["shape_id", "shape_pt_sequence", "shape_pt_lat", "shape_pt_lon"]
NO_SHAPE_PROBLEM = "has no shape: none of its trips has a shape_id that shapes.txt defines"
ONE_SHAPE_WARNING = "One direction of the route has no shape in the feed, and is not in the path."


def read_gtfs_tracks(feed: Path) -> Iterator[Track]:
    """Yield a route's directions as one track, or each shape alone if a direction has variants."""
    # GDAL's GTFS driver refuses a valid feed that has no calendar.txt; its CSV driver does not.
    prefix = f"CSV:{locate_feed(feed)}"
    shapes = read_shapes(f"{prefix}/shapes.txt")
    # Route id -> shape id -> direction id, in the order of the feed's trips.
    directions: dict[str | None, dict[str, str | None]] = defaultdict(dict)
    all_directions: dict[str | None, set[str | None]] = defaultdict(set)
    for trip in read_features(f"{prefix}/trips.txt", 0):
        route_id, direction_id = trip.fields.get("route_id"), trip.fields.get("direction_id")
        all_directions[route_id].add(direction_id)
        if (shape_id := trip.fields.get("shape_id", "")) in shapes:
            directions[route_id][shape_id] = direction_id

    for route in read_features(f"{prefix}/routes.txt", 0):
        names = route.get_values("route_id", "route_short_name", "route_long_name")
        route_id = route.fields.get("route_id")
        shape_ids = list(directions[route_id])
        shaped_directions = set(directions[route_id].values())
        if not shape_ids:
            yield Track(names, TrackKind.PLANNED, [], problem=NO_SHAPE_PROBLEM)
        elif len(shaped_directions) < len(shape_ids):
            for shape_id in shape_ids:
                yield Track([shape_id, *names], TrackKind.PLANNED, [shapes[shape_id]])
        else:
            warning = None if shaped_directions == all_directions[route_id] else ONE_SHAPE_WARNING
            parts = [shapes[shape_id] for shape_id in shape_ids]
            yield Track(names, TrackKind.PLANNED, parts, warning=warning)


def read_shapes(dataset: str) -> dict[str, list[LatLng]]:
    rows_by_shape = defaultdict(list)
    for row in read_features(dataset, 0, columns=SHAPE_COLUMNS):
        values = row.get_values(*SHAPE_COLUMNS)
        if len(values) < len(SHAPE_COLUMNS):
            raise ValueError(f"each row of shapes.txt needs {', '.join(SHAPE_COLUMNS)}")
        shape_id, sequence, lat, lng = values
        rows_by_shape[shape_id].append((int(sequence), (float(lat), float(lng))))
    return {key: [point for _, point in sorted(rows)] for key, rows in rows_by_shape.items()}


def locate_feed(feed: Path) -> str:
    """Return the GDAL path of the tables in the directory or zip archive `feed`."""
    if (feed / "shapes.txt").is_file():
        return str(feed)
    if feed.is_file():
        with zipfile.ZipFile(feed) as archive:
            for member in map(PurePosixPath, archive.namelist()):
                if member.name == "shapes.txt":
                    return "/".join([f"/vsizip/{{{feed}}}", *member.parent.parts])
    raise ValueError("it is not a GTFS feed with a shapes.txt")
