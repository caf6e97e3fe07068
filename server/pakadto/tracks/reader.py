"""Lists the lines in a GPX, KML, KMZ, GeoJSON or GTFS file."""

import io
import json
import re
import zipfile
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import pyogrio.raw
from pyogrio.errors import DataLayerError, DataSourceError

from pakadto.errors import PakadtoError
from pakadto.schemas.dataset import LatLng
from pakadto.tracks.gpx import read_gpx_tracks
from pakadto.tracks.gtfs import read_gtfs_tracks
from pakadto.tracks.layers import WGS84_NAMES, read_features
from pakadto.tracks.track import Track, TrackKind

MAX_UNCOMPRESSED_BYTES = 100_000_000
READ_ERRORS = (DataLayerError, DataSourceError, ValueError, zipfile.BadZipFile)

GeoJsonGeometry = dict[str, Any] | None


def read_geojson_tracks(file: Path) -> Iterator[Track]:
    json.loads(file.read_text("utf-8-sig", errors="replace"), object_hook=check_coordinates)
    return read_geometry_tracks(file)


def check_coordinates(member: dict[str, Any]) -> dict[str, Any]:
    """GDAL silently drops a part of a MultiLineString that has an invalid coordinate."""
    if member.get("type") == "MultiLineString":
        text = json.dumps(member.get("coordinates"))
        if match := re.search(r'null|NaN|"[^"]*"', text):
            raise ValueError(f"coordinate {match[0]} is not a number")
    return member


def read_geometry_tracks(file: Path) -> Iterator[Track]:
    for layer_index in range(len(pyogrio.list_layers(file))):
        features = read_features(file, layer_index, read_geometry=False)
        for feature, geometry in zip(features, read_geometries(file, layer_index), strict=True):
            if parts := list_line_parts(geometry):
                yield Track(feature.get_values("id", "name"), TrackKind.GEOMETRY, parts)


def read_geometries(file: Path, layer_index: int) -> list[GeoJsonGeometry]:
    """Have GDAL convert a layer to GeoJSON in WGS 84.

    Shapely can neither reproject, nor load a line that has a one-point part among its others.
    """
    metadata, _, wkb, _ = pyogrio.raw.read(file, layer=layer_index, columns=[], force_2d=True)
    output = io.BytesIO()
    pyogrio.raw.write(
        output,
        wkb,
        field_data=[],
        fields=[],
        driver="GeoJSON",
        geometry_type="Unknown",
        crs=metadata["crs"] or "EPSG:4326",
        layer_options={"RFC7946": metadata["crs"] not in WGS84_NAMES},
    )
    return [feature["geometry"] for feature in json.loads(output.getvalue())["features"]]


def list_line_parts(geometry: GeoJsonGeometry) -> list[list[LatLng]]:
    """Skip points, polygons, and the one-point line that a stray click leaves."""
    match geometry:
        case {"type": "GeometryCollection", "geometries": members}:
            return [part for member in members for part in list_line_parts(member)]
        case {"type": "MultiLineString", "coordinates": coordinates}:
            lines = coordinates
        case {"type": "LineString", "coordinates": coordinates}:
            lines = [coordinates]
        case _:
            lines = []
    parts = ([(lat, lng) for lng, lat in line] for line in lines)
    return [part for part in parts if len(set(part)) > 1]


READERS_BY_SUFFIX = {
    ".gpx": read_gpx_tracks,
    ".kml": read_geometry_tracks,
    ".kmz": read_geometry_tracks,
    ".geojson": read_geojson_tracks,
    ".json": read_geojson_tracks,
    ".zip": read_gtfs_tracks,
}


def read_tracks(path: Path) -> list[Track]:
    """Return at least one track. A directory is read as an unzipped GTFS feed."""
    reader = read_gtfs_tracks if path.is_dir() else READERS_BY_SUFFIX.get(path.suffix.lower())
    if reader is None:
        raise PakadtoError(f"the name of {path} must end in one of: {', '.join(READERS_BY_SUFFIX)}")
    if measure_uncompressed_bytes(path) > MAX_UNCOMPRESSED_BYTES:
        raise PakadtoError(f"{path} exceeds {MAX_UNCOMPRESSED_BYTES:,} uncompressed bytes")
    with TemporaryDirectory() as directory:
        # pyogrio takes a "!" in a path for the separator between an archive and its member.
        link = Path(directory) / f"track{path.suffix.lower()}"
        link.symlink_to(path.resolve())
        try:
            tracks = list(reader(link))
        except READ_ERRORS as error:
            # After the semicolon, pyogrio gives advice on its own API.
            cause = str(error).replace(str(link), path.name).partition(";")[0]
            raise PakadtoError(f"cannot read {path}: {cause}") from error
    if not tracks:
        raise PakadtoError(f"{path} contains no line; points and polygons cannot be imported")
    return tracks


def measure_uncompressed_bytes(path: Path) -> int:
    if path.is_dir():
        return sum(file.stat().st_size for file in path.glob("*.txt"))
    try:
        with zipfile.ZipFile(path) as archive:
            return sum(member.file_size for member in archive.infolist())
    except zipfile.BadZipFile:
        return path.stat().st_size
