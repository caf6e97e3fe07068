"""Reads the tracks and routes of a GPX file.

Both come from GDAL's point layers, because those have the times, and because recorders write
one-point segments, which are not lines.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime
from pathlib import Path

import numpy as np
import pyogrio

from pakadto.schemas.dataset import LatLng
from pakadto.tracks.layers import Feature, read_features
from pakadto.tracks.track import Track, TrackKind

GARMIN_ROUTE_PROBLEM = (
    "keeps its roads in Garmin's RoutePointExtension (gpxx:rpt), which cannot be read, and its "
    "waypoints alone would cut corners; convert the route to a track and export that"
)

# Makes GDAL list the elements under <extensions> as fields.
pyogrio.set_gdal_config_options({"GPX_USE_EXTENSIONS": True})


def read_gpx_tracks(file: Path) -> Iterator[Track]:
    yield from read_logged_tracks(file)
    yield from read_routes(file)


def read_logged_tracks(file: Path) -> Iterator[Track]:
    tracks = read_features(file, "tracks", read_geometry=False)
    all_fixes = read_features(file, "track_points", columns=["track_fid", "track_seg_id", "time"])
    for track_id, fixes in group_features(all_fixes, "track_fid").items():
        segments = list(group_features(fixes, "track_seg_id").values())
        for segment in segments:
            if all("time" in fix.fields for fix in segment):
                segment.sort(key=parse_time_s)
        if all("time" in segment[0].fields for segment in segments):
            segments.sort(key=lambda segment: parse_time_s(segment[0]))
        yield Track(
            tracks[int(track_id)].get_values("name"),
            TrackKind.LOGGED,
            [list_points(segment) for segment in segments],
            times_s=list_times_s([fix for segment in segments for fix in segment]),
        )


def read_routes(file: Path) -> Iterator[Track]:
    routes = read_features(file, "routes", read_geometry=False)
    field_names = pyogrio.read_info(file, layer="route_points")["fields"]
    has_hidden_points = any(name.endswith("RoutePointExtension") for name in field_names)
    all_points = read_features(file, "route_points", columns=["route_fid"])
    for route_id, points in group_features(all_points, "route_fid").items():
        yield Track(
            routes[int(route_id)].get_values("name"),
            TrackKind.PLANNED,
            [list_points(points)],
            problem=GARMIN_ROUTE_PROBLEM if has_hidden_points else None,
        )


def group_features(features: Iterable[Feature], field_name: str) -> dict[str, list[Feature]]:
    groups = defaultdict(list)
    for feature in features:
        groups[feature.fields[field_name]].append(feature)
    return groups


def list_points(features: list[Feature]) -> list[LatLng]:
    return [(point.y, point.x) for feature in features if (point := feature.geometry)]


def list_times_s(fixes: list[Feature]) -> list[float] | None:
    """Interpolate missing times. Return None if most are missing, or all are the same."""
    times_s = {index: parse_time_s(fix) for index, fix in enumerate(fixes) if "time" in fix.fields}
    if len(times_s) <= len(fixes) / 2 or len(set(times_s.values())) == 1:
        return None
    return list(np.interp(range(len(fixes)), list(times_s), list(times_s.values())))


def parse_time_s(fix: Feature) -> float:
    return datetime.fromisoformat(fix.fields["time"]).timestamp()
