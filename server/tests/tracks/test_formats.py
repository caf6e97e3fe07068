import zipfile
from functools import partial

import pytest
import shapely

from pakadto.errors import PakadtoError
from pakadto.files import SERVER_DIRECTORY
from pakadto.geometry import project_points
from pakadto.tracks import reader
from pakadto.tracks.reader import READERS_BY_SUFFIX, read_tracks
from pakadto.tracks.simplify import find_turning_points, join_parts
from tests.tracks import track_files

OUTBOUND = [(10.66, 122.95), (10.67, 122.95), (10.67, 122.96)]
INBOUND = OUTBOUND[::-1]
PUBLIC_FEED = SERVER_DIRECTORY / "../../shared/bacolod/safetravelph_gtfs.zip"
WRITERS = {
    "ride.gpx": track_files.write_gpx,
    "Doña's ride (1).GPX": track_files.write_gpx,
    "Morning ride!.gpx": track_files.write_gpx,
    "planned.gpx": track_files.write_gpx_route,
    "drawn.kml": track_files.write_kml,
    "drawn.kmz": track_files.write_kmz,
    "drawn.geojson": track_files.write_geojson,
    "feed.zip": track_files.write_gtfs,
    "nested.zip": partial(track_files.write_gtfs, member_prefix="feed/"),
}


@pytest.mark.parametrize("file_name", WRITERS)
def test_format_gives_the_line(tmp_path, file_name):
    WRITERS[file_name](tmp_path / file_name, OUTBOUND)
    assert [track.parts for track in read_tracks(tmp_path / file_name)] == [[OUTBOUND]]


@pytest.mark.parametrize("file_name", WRITERS)
def test_truncated_file_is_refused(tmp_path, file_name):
    file = tmp_path / file_name
    WRITERS[file_name](file, OUTBOUND * 2000)
    file.write_bytes(file.read_bytes()[: file.stat().st_size * 3 // 4])
    with pytest.raises(PakadtoError, match="cannot read"):
        read_tracks(file)


@pytest.mark.parametrize("suffix", [*READERS_BY_SUFFIX, ".pdf"])
def test_file_of_another_format_is_refused(tmp_path, suffix):
    file = tmp_path / f"page{suffix}"
    file.write_text("<html>Sign in to download</html>")
    with pytest.raises(PakadtoError, match="page"):
        read_tracks(file)


def test_file_without_a_line_is_refused(tmp_path):
    track_files.write_gpx(tmp_path / "ride.gpx")
    with pytest.raises(PakadtoError, match="contains no line"):
        read_tracks(tmp_path / "ride.gpx")


def test_size_limit_applies_to_uncompressed_bytes(tmp_path, monkeypatch):
    monkeypatch.setattr(reader, "MAX_UNCOMPRESSED_BYTES", 1_000)
    with zipfile.ZipFile(tmp_path / "large.kmz", "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("doc.kml", bytes(1_001))
    with pytest.raises(PakadtoError, match="exceeds 1,000"):
        read_tracks(tmp_path / "large.kmz")


def test_paused_recording_keeps_a_one_point_segment(tmp_path):
    track_files.write_gpx(tmp_path / "ride.gpx", OUTBOUND[:1], OUTBOUND)
    assert read_tracks(tmp_path / "ride.gpx")[0].parts == [OUTBOUND[:1], OUTBOUND]


def test_gtfs_directions_form_one_track(tmp_path):
    track_files.write_gtfs(tmp_path / "feed.zip", OUTBOUND, INBOUND)
    assert [track.parts for track in read_tracks(tmp_path / "feed.zip")] == [[OUTBOUND, INBOUND]]


def test_gtfs_variants_are_separate_tracks(tmp_path):
    track_files.write_gtfs(tmp_path / "feed.zip", OUTBOUND, INBOUND, OUTBOUND[:2])
    assert [track.names[0] for track in read_tracks(tmp_path / "feed.zip")] == ["S0", "S1", "S2"]


def test_gtfs_feed_without_shapes_is_refused(tmp_path):
    with zipfile.ZipFile(tmp_path / "feed.zip", "w") as archive:
        archive.writestr("routes.txt", "route_id\nR1\n")
    with pytest.raises(PakadtoError, match=r"feed\.zip: it is not a GTFS feed with a shapes\.txt"):
        read_tracks(tmp_path / "feed.zip")


def test_unzipped_gtfs_feed_gives_the_line(tmp_path):
    track_files.write_gtfs(tmp_path / "feed.zip", OUTBOUND)
    with zipfile.ZipFile(tmp_path / "feed.zip") as archive:
        archive.extractall(tmp_path / "feed")
    assert read_tracks(tmp_path / "feed")[0].parts == [OUTBOUND]


@pytest.mark.skipif(not PUBLIC_FEED.exists(), reason="needs SafeTravelPH's feed in ../shared")
def test_every_route_of_the_public_feed_imports_within_15_m():
    tracks = read_tracks(PUBLIC_FEED)
    assert len(tracks) == 32
    for track in tracks:
        points = join_parts(track.parts)
        path = shapely.LineString(project_points(find_turning_points(points)))
        assert shapely.distance(shapely.points(project_points(points)), path).max() < 15
