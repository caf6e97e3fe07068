"""Converts features that carry OpenStreetMap tags to the parts of an extract."""

import shlex
from collections.abc import Iterable
from pathlib import Path

import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from pakadto.errors import PakadtoError
from pakadto.geometry import METRES_PER_DEGREE
from pakadto.map_pack.extract import Boundary, Place, Way
from pakadto.map_pack.tags import (
    classify_place,
    classify_road,
    is_grade_separated,
    is_private,
    list_names,
)
from pakadto.tracks.layers import Feature, read_features

# GDAL computes a node's coordinates differently as a point and as a vertex. Rounding equates them.
OSM_DECIMALS = 7


def read_layer(
    file: Path, layer: int | str, extent: shapely.Polygon, **read_options: object
) -> list[Feature]:
    """Return the features that intersect `extent`, projected to metres."""
    south, west, north, east = shapely.transform(extent, lambda xy: xy / METRES_PER_DEGREE).bounds
    try:
        features = read_features(file, layer, bbox=(west, south, east, north), **read_options)
    except (DataSourceError, DataLayerError) as error:
        if "Non increasing node id" in str(error):
            command = shlex.join(["osmium", "sort", str(file), "-o", "sorted.osm.pbf"])
            raise PakadtoError(f"{file} is not sorted; run `{command}`") from error
        raise PakadtoError(f"{file} is damaged or not a map file: {error}") from error
    geometries = shapely.transform(
        [feature.geometry for feature in features],
        lambda xy: xy[:, ::-1].round(OSM_DECIMALS) * METRES_PER_DEGREE,
    )
    return [
        Feature(feature.fields, geometry)
        for feature, geometry in zip(features, geometries, strict=True)
        if geometry is not None and not geometry.is_empty
    ]


def list_ways(features: Iterable[Feature]) -> list[Way]:
    return [
        Way(
            name=feature.fields.get("name") or None,
            road_class=road_class,
            is_grade_separated=is_grade_separated(feature.fields),
            is_track=feature.fields.get("highway") == "track",
            is_private=is_private(feature.fields),
            line=line,
        )
        for feature in features
        if (road_class := classify_road(feature.fields))
        for line in list_lines(feature.geometry)
    ]


def list_places(features: Iterable[Feature]) -> list[Place]:
    return [
        Place(names[0], category, shapely.point_on_surface(feature.geometry), tuple(names[1:]))
        for feature in features
        if (names := list_names(feature.fields)) and (category := classify_place(feature.fields))
    ]


def list_boundaries(features: Iterable[Feature]) -> list[Boundary]:
    """A boundary in several parts keeps its largest."""
    return [
        Boundary(name, max(polygons, key=shapely.area))
        for feature in features
        if (name := feature.fields.get("name")) and (polygons := list_polygons([feature.geometry]))
    ]


def list_lines(geometry: shapely.Geometry) -> list[shapely.LineString]:
    if isinstance(geometry, shapely.MultiLineString):
        return list(geometry.geoms)
    return [geometry] if isinstance(geometry, shapely.LineString) else []


def list_polygons(geometries: Iterable[shapely.Geometry]) -> list[shapely.Polygon]:
    """Return the polygon parts of `geometries`, with self-intersections repaired."""
    parts = shapely.get_parts(shapely.make_valid(list(geometries), method="structure"))
    return [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]
