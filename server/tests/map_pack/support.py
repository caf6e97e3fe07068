"""Small map sources and features."""

import json
from pathlib import Path

import numpy as np
import shapely

from pakadto.geometry import project_points
from pakadto.map_pack.extract import Place, Way
from pakadto.schemas.dataset import LandmarkCategory
from pakadto.schemas.map_pack import RoadClass

OSM_FILE = Path(__file__).parent / "town.osm"
PBF_FILE = Path(__file__).parent / "town.osm.pbf"
STREET_LINE = {"type": "LineString", "coordinates": [[122.95, 10.66], [122.95, 10.661]]}
# The corner of the fixture dataset's square route. Offsets are (north, east) metres from it.
ORIGIN_M = project_points([(10.66, 122.95)])[0]


def offset_vertices(*offsets_m):
    return [tuple(vertex) for vertex in (np.array(offsets_m) + ORIGIN_M).tolist()]


def create_way(
    *offsets_m,
    name=None,
    road_class=RoadClass.LOCAL,
    is_bridge=False,
    is_track=False,
    is_private=False,
):
    line = shapely.LineString(offset_vertices(*offsets_m))
    return Way(name, road_class, is_bridge, is_track, line, is_private)


def create_place(name, north_m=0, category=LandmarkCategory.FOOD):
    return Place(name, category, shapely.Point(offset_vertices((north_m, 0))))


def create_rectangle(southwest_m, northeast_m):
    return shapely.MultiPoint(offset_vertices(southwest_m, northeast_m)).envelope


def write_layer(file, *features):
    """Each feature is a (geometry, properties) pair."""
    items = [
        {"type": "Feature", "geometry": geometry, "properties": properties}
        for geometry, properties in features
    ]
    file.write_text(json.dumps({"type": "FeatureCollection", "features": items}))
