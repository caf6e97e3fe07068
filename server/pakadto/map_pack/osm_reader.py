"""Reads an extract from an .osm or .osm.pbf file, through GDAL's OSM driver."""

import json
import warnings
from pathlib import Path

import shapely

from pakadto.map_pack.extract import Extract
from pakadto.map_pack.features import (
    list_boundaries,
    list_places,
    list_polygons,
    list_ways,
    read_layer,
)
from pakadto.map_pack.graph import list_vertices
from pakadto.map_pack.osm_order import open_sorted_file
from pakadto.map_pack.plazas import Plaza, cross_plazas
from pakadto.map_pack.tags import (
    classify_road,
    is_barangay,
    is_closed_gate,
    is_compound,
    is_grade_separated,
    is_park,
    is_water,
)
from pakadto.tracks.layers import Feature

ATTRIBUTION = "© OpenStreetMap contributors (ODbL)."
# Assumed widths of the waterways that are mapped as a centre line.
WATERWAY_WIDTHS_M = {"river": 10, "canal": 6, "stream": 6}


def read_osm_file(file: Path, extent: shapely.Polygon) -> Extract:
    if file.suffix.lower() == ".pbf":
        return read_sorted_file(file, extent)
    with open_sorted_file(file) as sorted_file:
        return read_sorted_file(sorted_file, extent)


def read_sorted_file(file: Path, extent: shapely.Polygon) -> Extract:
    points = read_tagged_layer(file, "points", extent)
    lines = read_tagged_layer(file, "lines", extent)
    areas = read_tagged_layer(file, "multipolygons", extent)
    ways = list_ways(lines)
    water_areas = [area.geometry for area in areas if is_water(area.fields)]
    gates = shapely.MultiPoint([point.geometry for point in points if is_closed_gate(point.fields)])
    return Extract(
        ways=ways + cross_plazas(list_plazas(areas), ways),
        closed_gates=frozenset(list_vertices(gates)),
        places=list_places(points + areas),
        barangays=list_boundaries(area for area in areas if is_barangay(area.fields)),
        water=list_polygons(water_areas + buffer_waterways(lines)),
        parks=list_polygons(area.geometry for area in areas if is_park(area.fields)),
        compounds=list_polygons(area.geometry for area in areas if is_compound(area.fields)),
        attribution=ATTRIBUTION,
    )


def read_tagged_layer(file: Path, layer: str, extent: shapely.Polygon) -> list[Feature]:
    """The driver gives common tags a field each, and the rest as JSON in `other_tags`."""
    with warnings.catch_warnings():
        # GDAL warns about every polygon that the extract's boundary has cut.
        warnings.filterwarnings("ignore", "Non closed ring|organizePolygons", RuntimeWarning)
        # The custom index is the faster, but refuses the negative ids of an editor's .osm file.
        is_pbf = file.suffix.lower() == ".pbf"
        features = read_layer(file, layer, extent, TAGS_FORMAT="JSON", USE_CUSTOM_INDEXING=is_pbf)
    return [
        Feature(
            feature.fields | json.loads(feature.fields.get("other_tags", "{}")), feature.geometry
        )
        for feature in features
    ]


def list_plazas(areas: list[Feature]) -> list[Plaza]:
    return [
        Plaza(polygon, outline)
        for area in areas
        if classify_road(area.fields)
        for polygon in list_polygons([area.geometry])
        for outline in list_ways([Feature(area.fields, polygon.exterior)])
    ]


def buffer_waterways(lines: list[Feature]) -> list[shapely.Polygon]:
    """A waterway in a culvert is left out, because it is no obstacle."""
    return [
        shapely.buffer(line.geometry, width_m / 2, cap_style="square", join_style="mitre")
        for line in lines
        if (width_m := WATERWAY_WIDTHS_M.get(line.fields.get("waterway", "")))
        and not is_grade_separated(line.fields)
    ]
