"""Reads the routes of a GTFS feed."""

import zipfile
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path, PurePosixPath

from pakadto.errors import PakadtoError
from pakadto.tracks.layers import list_points, read_features
from pakadto.tracks.track import Track


def read_gtfs_tracks(feed: Path) -> Iterator[Track]:
    """Yield a route's directions as one track, or each shape alone if a direction has variants."""
    dataset = locate_feed(feed)
    shapes = {
        shape.fields.get("shape_id", ""): list_points(shape.geometry)
        for shape in read_features(dataset, "shapes_geom")
    }
    # Route id -> shape id -> direction id, in the order of the feed's trips.
    directions: dict[str | None, dict[str, str | None]] = defaultdict(dict)
    for trip in read_features(dataset, "trips", read_geometry=False):
        if (shape_id := trip.fields.get("shape_id", "")) in shapes:
            directions[trip.fields.get("route_id")][shape_id] = trip.fields.get("direction_id")

    for route in read_features(dataset, "routes"):
        names = route.get_values("route_id", "route_short_name", "route_long_name")
        direction_by_shape = directions[route.fields.get("route_id")]
        if len(set(direction_by_shape.values())) == len(direction_by_shape):
            yield Track(names, [shapes[shape_id] for shape_id in direction_by_shape])
        else:
            for shape_id in direction_by_shape:
                yield Track([shape_id, *names], [shapes[shape_id]])


def locate_feed(feed: Path) -> str:
    """Return the name under which GDAL opens the directory or zip archive `feed`."""
    if (feed / "shapes.txt").is_file():
        return f"GTFS:{feed}"
    if feed.is_file():
        with zipfile.ZipFile(feed) as archive:
            for member in map(PurePosixPath, archive.namelist()):
                if member.name == "shapes.txt":
                    return "/".join([f"GTFS:/vsizip/{{{feed}}}", *member.parent.parts])
    raise PakadtoError(f"{feed} is not a GTFS feed with a shapes.txt")
