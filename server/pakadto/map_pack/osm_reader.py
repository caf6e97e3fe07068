"""Reads an extract from an .osm or .osm.pbf file, through GDAL's OSM driver."""

import json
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
from pakadto.map_pack.tags import is_barangay, is_compound, is_grade_separated, is_park, is_water
from pakadto.tracks.layers import Feature

ATTRIBUTION = "© OpenStreetMap contributors (ODbL)."
# Assumed widths of the waterways that are mapped as a centre line.
WATERWAY_WIDTHS_M = {"river": 10, "canal": 6, "stream": 6}


def read_osm_file(file: Path, extent: shapely.Polygon) -> Extract:
    points = read_tagged_layer(file, "points", extent)
    lines = read_tagged_layer(file, "lines", extent)
    areas = read_tagged_layer(file, "multipolygons", extent)
    water_areas = [area.geometry for area in areas if is_water(area.fields)]
    return Extract(
        ways=list_ways(lines),
        places=list_places(points + areas),
        barangays=list_boundaries(area for area in areas if is_barangay(area.fields)),
        water=list_polygons(water_areas + buffer_waterways(lines)),
        parks=list_polygons(area.geometry for area in areas if is_park(area.fields)),
        compounds=list_polygons(area.geometry for area in areas if is_compound(area.fields)),
        attribution=ATTRIBUTION,
    )


def read_tagged_layer(file: Path, layer: str, extent: shapely.Polygon) -> list[Feature]:
    """The driver gives common tags a field each, and the rest as JSON in `other_tags`."""
    return [
        Feature(
            feature.fields | json.loads(feature.fields.get("other_tags", "{}")), feature.geometry
        )
        for feature in read_layer(file, layer, extent, TAGS_FORMAT="JSON")
    ]


def buffer_waterways(lines: list[Feature]) -> list[shapely.Polygon]:
    """A waterway in a culvert is left out, because it is no obstacle."""
    return [
        shapely.buffer(line.geometry, width_m / 2, cap_style="square", join_style="mitre")
        for line in lines
        if (width_m := WATERWAY_WIDTHS_M.get(line.fields.get("waterway", "")))
        and not is_grade_separated(line.fields)
    ]
