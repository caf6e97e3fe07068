"""Reads an extract from a directory of GeoJSON layers."""

from pathlib import Path

import shapely

from pakadto.errors import PakadtoError
from pakadto.map_pack.extract import Extract
from pakadto.map_pack.features import (
    list_boundaries,
    list_places,
    list_polygons,
    list_ways,
    read_layer,
)
from pakadto.map_pack.tags import is_compound, is_park
from pakadto.tracks.layers import Feature

ATTRIBUTION = (
    "© OpenStreetMap contributors (ODbL), in part through the Overture Maps Foundation. "
    "Barangays from NAMRIA and PSA (CC BY-IGO)."
)
WAY_PROPERTY_NAMES = ["name", "highway", "bridge", "tunnel", "layer", "access", "foot"]


def read_directory(directory: Path, extent: shapely.Polygon) -> Extract:
    """Only streets.geojson is required."""
    if not (directory / "streets.geojson").is_file():
        raise PakadtoError(f"map directory {directory} has no streets.geojson")

    def read_layers(*layer_names: str, columns: list[str] | None = None) -> list[Feature]:
        files = [directory / f"{layer_name}.geojson" for layer_name in layer_names]
        return [
            feature
            for file in files
            if file.is_file()
            for feature in read_layer(file, 0, extent, columns=columns)
        ]

    land_uses = [restore_tag(feature) for feature in read_layers("landuse")]
    compounds = read_layers("campuses") + [area for area in land_uses if is_compound(area.fields)]
    return Extract(
        ways=list_ways(read_layers("streets", "footpaths", columns=WAY_PROPERTY_NAMES)),
        places=list_places(map(restore_tag, read_layers("places", "named_areas"))),
        barangays=list_boundaries(read_layers("barangays")),
        water=list_polygons(area.geometry for area in read_layers("water")),
        parks=list_polygons(area.geometry for area in land_uses if is_park(area.fields)),
        compounds=list_polygons(area.geometry for area in compounds),
        attribution=ATTRIBUTION,
    )


def restore_tag(feature: Feature) -> Feature:
    """Add the OpenStreetMap tag that a `tag` ("shop=mall") or land use `class` property holds."""
    tag = feature.fields.get("tag") or f"landuse={feature.fields.get('class', '')}"
    key, _, value = tag.partition("=")
    return Feature({**feature.fields, key: value}, feature.geometry)
