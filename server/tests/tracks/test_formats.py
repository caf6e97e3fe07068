import json
import zipfile
from functools import partial

import pytest
import shapely

from pakadto.errors import PakadtoError
from pakadto.files import SERVER_DIRECTORY
from pakadto.geometry import project_points
from pakadto.tracks import reader
from pakadto.tracks.importer import trace_path
from pakadto.tracks.reader import READERS_BY_SUFFIX, read_tracks
from pakadto.tracks.track import select_tracks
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


def test_segments_are_sorted_by_time(tmp_path):
    track_files.write_timed_gpx(tmp_path / "ride.gpx", {60: OUTBOUND[1]}, {0: OUTBOUND[0]})
    assert read_tracks(tmp_path / "ride.gpx")[0].parts == [OUTBOUND[:1], OUTBOUND[1:2]]


def test_missing_time_is_interpolated(tmp_path):
    track_files.write_timed_gpx(
        tmp_path / "ride.gpx", dict(zip([0, None, 60], OUTBOUND, strict=True))
    )
    assert read_tracks(tmp_path / "ride.gpx")[0].times_s == [0, 30, 60]


def test_garmin_route_is_refused_by_its_cause(tmp_path):
    (tmp_path / "route.gpx").write_text("""<?xml version="1.0"?>
        <gpx version="1.1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"><rte>
        <rtept lat="10.66" lon="122.95"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="10.67" lon="122.95"/></gpxx:RoutePointExtension></extensions></rtept>
        <rtept lat="10.67" lon="122.96"/></rte></gpx>""")
    with pytest.raises(PakadtoError, match="convert the route to a track"):
        select_tracks(read_tracks(tmp_path / "route.gpx"), [])


def test_nested_multigeometry_gives_every_line_but_a_stray_click(tmp_path):
    outbound, click, inbound = map(track_files.format_kml_line, [OUTBOUND, OUTBOUND[:1], INBOUND])
    (tmp_path / "drawn.kml").write_text(f"""<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
        <Placemark><MultiGeometry>{outbound}<MultiGeometry>{click}{inbound}</MultiGeometry>
        </MultiGeometry></Placemark><Placemark>{click}</Placemark></Document></kml>""")
    assert [track.parts for track in read_tracks(tmp_path / "drawn.kml")] == [[OUTBOUND, INBOUND]]


def test_projected_line_is_converted_to_degrees(tmp_path):
    line = {"type": "LineString", "coordinates": [[500_000, 1_180_000], [500_000, 1_181_000]]}
    layer = {
        "type": "FeatureCollection",
        "crs": {"type": "name", "properties": {"name": "EPSG:32651"}},
        "features": [{"type": "Feature", "properties": {}, "geometry": line}],
    }
    (tmp_path / "utm.geojson").write_text(json.dumps(layer))
    [[start, _]] = read_tracks(tmp_path / "utm.geojson")[0].parts
    # An easting of 500 km is the zone's central meridian.
    assert start == pytest.approx((10.675, 123), abs=0.001)


def test_part_with_a_null_coordinate_is_refused(tmp_path):
    parts = [[[122.95, 10.66], [122.95, 10.67]], [[122.95, 10.67], [None, 10.68]]]
    (tmp_path / "drawn.geojson").write_text(
        json.dumps({"type": "MultiLineString", "coordinates": parts})
    )
    with pytest.raises(PakadtoError, match="coordinate null is not a number"):
        read_tracks(tmp_path / "drawn.geojson")


def test_gtfs_route_without_a_shape_says_so(tmp_path):
    track_files.write_gtfs(tmp_path / "feed.zip", [])
    with pytest.raises(PakadtoError, match="route R1, Test Route has no shape"):
        select_tracks(read_tracks(tmp_path / "feed.zip"), ["R1"])


def test_gtfs_direction_without_a_shape_is_reported(tmp_path):
    track_files.write_gtfs(tmp_path / "feed.zip", OUTBOUND, [])
    _, [note] = trace_path(read_tracks(tmp_path / "feed.zip"))
    assert "One direction of the route has no shape" in note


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
        points = [point for part in track.parts for point in part]
        path = shapely.LineString(project_points(trace_path([track], is_loop=False)[0]))
        assert shapely.distance(shapely.points(project_points(points)), path).max() < 15


def test_gpx_fixes_are_read_in_time_order(tmp_path):
    newest_first = {60 * index: point for index, point in reversed(list(enumerate(OUTBOUND)))}
    track_files.write_timed_gpx(tmp_path / "ride.gpx", newest_first)
    assert [track.parts for track in read_tracks(tmp_path / "ride.gpx")] == [[OUTBOUND]]
