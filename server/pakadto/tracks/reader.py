"""Lists the lines in a GPX, KML, KMZ, GeoJSON or GTFS file."""

import zipfile
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

import pyogrio
from pyogrio.errors import DataLayerError, DataSourceError
from shapely.errors import GEOSException

from pakadto.errors import PakadtoError
from pakadto.schemas.dataset import LatLng
from pakadto.tracks.gtfs import read_gtfs_tracks
from pakadto.tracks.layers import list_line_parts, list_points, read_features
from pakadto.tracks.track import Track

MAX_UNCOMPRESSED_BYTES = 100_000_000
READ_ERRORS = (DataLayerError, DataSourceError, GEOSException, ValueError, zipfile.BadZipFile)


def read_drawn_tracks(file: Path) -> Iterator[Track]:
    for layer_index in range(len(pyogrio.list_layers(file))):
        for feature in read_features(file, layer_index):
            yield Track(feature.get_values("id", "name"), list_line_parts(feature.geometry))


def read_gpx_tracks(file: Path) -> Iterator[Track]:
    """Read the point layers, because recorders write one-point segments, which are not lines."""
    for element in ("track", "route"):
        # Line index -> segment index -> points.
        segments: dict[int, dict[str | None, list[LatLng]]] = defaultdict(lambda: defaultdict(list))
        columns = [f"{element}_fid", "track_seg_id"]
        for point in read_features(file, f"{element}_points", columns=columns):
            line_index = int(point.fields[f"{element}_fid"])
            segments[line_index][point.fields.get("track_seg_id")] += list_points(point.geometry)
        for line_index, line in enumerate(read_features(file, f"{element}s", read_geometry=False)):
            yield Track(line.get_values("name"), list(segments[line_index].values()))


READERS_BY_SUFFIX = {
    ".gpx": read_gpx_tracks,
    ".kml": read_drawn_tracks,
    ".kmz": read_drawn_tracks,
    ".geojson": read_drawn_tracks,
    ".json": read_drawn_tracks,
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
            tracks = [track for track in reader(link) if track.parts]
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
