import json

import pytest

from pakadto.map_pack import builder
from tests.map_pack.support import OSM_FILE, PBF_FILE, write_layer


def test_missing_source_is_reported(run_build, tmp_path):
    assert "missing.osm does not exist" in run_build(tmp_path / "missing.osm").stderr


def test_directory_without_streets_is_reported(run_build, tmp_path):
    assert "has no streets.geojson" in run_build(tmp_path).stderr


def test_unsupported_file_type_is_reported(run_build, map_directory):
    result = run_build(map_directory / "streets.geojson")
    assert "must be a directory, an .osm or an .osm.pbf file" in result.stderr


@pytest.mark.parametrize("file", [OSM_FILE, PBF_FILE])
@pytest.mark.parametrize("kept_fraction", [0, 0.5, 0.9])
def test_truncated_extract_is_reported(run_build, tmp_path, file, kept_fraction):
    body = file.read_bytes()
    truncated_file = tmp_path / file.name
    truncated_file.write_bytes(body[: int(len(body) * kept_fraction)])
    assert f"{file.name} is damaged" in run_build(truncated_file).stderr


def test_damaged_layer_is_reported_by_name(run_build, map_directory):
    (map_directory / "water.geojson").write_text('{"type": "FeatureCollection", "features": [{')
    assert "water.geojson is damaged" in run_build(map_directory).stderr


def test_map_of_another_region_is_reported(run_build, map_directory):
    line = {"type": "LineString", "coordinates": [[121.0, 14.6], [121.0, 14.601]]}
    write_layer(map_directory / "streets.geojson", (line, {"highway": "primary"}))
    assert "has no walkable street in the covered areas" in run_build(map_directory).stderr


def test_oversized_pack_is_refused(run_build, monkeypatch):
    monkeypatch.setattr(builder, "MAX_GZIPPED_BYTES", 100)
    assert "the limit is 100" in run_build(OSM_FILE).stderr


def test_output_directory_is_refused(run_build, tmp_path):
    assert "is a directory" in run_build(OSM_FILE, tmp_path).stderr


def test_output_may_not_replace_the_source(run_build, map_directory):
    result = run_build(map_directory, map_directory / "streets.geojson")
    assert "would overwrite the map source" in result.stderr


def test_failed_build_keeps_the_previous_output(run_build, tmp_path, output_file):
    run_build(OSM_FILE)
    expected_body = output_file.read_bytes()
    assert run_build(tmp_path / "missing.osm").exit_code == 1
    assert output_file.read_bytes() == expected_body


def test_projected_layer_is_refused_by_its_projection(run_build, map_directory):
    crs = {"type": "name", "properties": {"name": "EPSG:32651"}}
    layer = {"type": "FeatureCollection", "crs": crs, "features": []}
    (map_directory / "places.geojson").write_text(json.dumps(layer))
    assert "places.geojson uses the projection EPSG:32651" in run_build(map_directory).stderr
