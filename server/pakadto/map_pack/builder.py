"""Assembles the map pack."""

import gzip
from collections.abc import Callable
from datetime import date
from enum import StrEnum
from pathlib import Path

import shapely

from pakadto.errors import PakadtoError
from pakadto.map_pack.compounds import build_compounds
from pakadto.map_pack.coverage import Coverage
from pakadto.map_pack.directory_reader import read_directory
from pakadto.map_pack.extract import Extract
from pakadto.map_pack.network import build_network
from pakadto.map_pack.osm_reader import read_osm_file
from pakadto.map_pack.places import build_places
from pakadto.map_pack.polygons import build_barangays, encode_polygons
from pakadto.schemas.dataset import Dataset
from pakadto.schemas.map_pack import MapPack

MAX_GZIPPED_BYTES = 1_500_000


class BuildStage(StrEnum):
    EXTRACT = "Reading the map"
    STREETS = "Connecting streets"
    PLACES = "Selecting places"
    POLYGONS = "Simplifying outlines"


def compile_map_pack(
    source: Path, dataset: Dataset, report_stage: Callable[[BuildStage], None]
) -> MapPack:
    """Return the pack, with a placeholder version and date that publishing replaces."""
    report_stage(BuildStage.EXTRACT)
    coverage = Coverage(dataset)
    extract = read_extract(source, coverage.extent)

    report_stage(BuildStage.STREETS)
    ways = coverage.select_ways(extract.ways)
    network = build_network(ways, extract.closed_gates)
    if not network.street_groups:
        area_names = ", ".join(area.name for area in dataset.areas)
        raise PakadtoError(f"{source} has no walkable street in the covered areas ({area_names})")

    report_stage(BuildStage.PLACES)
    places = build_places(extract, dataset, coverage)

    report_stage(BuildStage.POLYGONS)
    return MapPack(
        schema_version=1,
        version=0,
        published_at=date.min,
        street_groups=network.street_groups,
        node_count=network.node_count,
        edges=network.edges,
        grade_separated_edges=network.grade_separated_edges,
        compounds=build_compounds(extract.compounds, ways),
        places=places,
        barangays=build_barangays(extract.barangays, coverage),
        water_polygons=encode_polygons(extract.water, coverage.extent),
        park_polygons=encode_polygons(extract.parks, coverage.extent),
        attribution=extract.attribution,
    )


def read_extract(source: Path, extent: shapely.Polygon) -> Extract:
    if source.is_dir():
        return read_directory(source, extent)
    if not source.exists():
        raise PakadtoError(f"map source {source} does not exist")
    if source.suffix.lower() not in {".osm", ".pbf"}:
        raise PakadtoError(f"map source {source} must be a directory, an .osm or an .osm.pbf file")
    return read_osm_file(source, extent)


def measure_download_bytes(body: bytes) -> int:
    """Return the gzipped size. Raises PakadtoError above MAX_GZIPPED_BYTES."""
    size_bytes = len(gzip.compress(body))
    if size_bytes > MAX_GZIPPED_BYTES:
        raise PakadtoError(
            f"the map pack has {size_bytes:,} bytes gzipped; the limit is {MAX_GZIPPED_BYTES:,}. "
            "Clip the map source to a smaller region."
        )
    return size_bytes
