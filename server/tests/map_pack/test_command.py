import pytest

from tests.map_pack.support import OSM_FILE, PBF_FILE, STREET_LINE, write_layer

SQUARE_RING = [[122.95, 10.66], [122.951, 10.66], [122.951, 10.661], [122.95, 10.661]]
SQUARE = {"type": "Polygon", "coordinates": [[*SQUARE_RING, SQUARE_RING[0]]]}


def test_osm_file_gives_only_walkable_streets(build_pack):
    labels = {(group.name, group.road_class) for group in build_pack(OSM_FILE).street_groups}
    assert labels == {("Main Street", "major"), (None, "footpath")}


def test_osm_file_gives_places_from_nodes_and_areas(build_pack):
    places = [(place.name, place.category, place.barangay) for place in build_pack(OSM_FILE).places]
    assert places == [("Acacia Park", "park", "Centro"), ('Niño "Star" Bakery', "food", "Centro")]


@pytest.mark.parametrize(
    "field", ["grade_separated_edges", "compounds", "barangays", "water_polygons", "park_polygons"]
)
def test_osm_file_gives_every_other_layer(build_pack, field):
    assert len(getattr(build_pack(OSM_FILE), field)) == 1


def test_pbf_file_gives_the_same_pack_as_its_xml(build_pack):
    assert build_pack(PBF_FILE) == build_pack(OSM_FILE)


@pytest.mark.parametrize(
    ("layer_name", "geometry", "properties", "field"),
    [
        ("footpaths", STREET_LINE, {"highway": "path"}, "street_groups"),
        ("places", SQUARE, {"name": "Luna Mart", "tag": "shop=convenience"}, "places"),
        ("named_areas", SQUARE, {"name": "Luna Homes", "class": "residential"}, "places"),
        ("barangays", SQUARE, {"name": "Centro"}, "barangays"),
        ("water", SQUARE, {}, "water_polygons"),
        ("landuse", SQUARE, {"class": "park"}, "park_polygons"),
        ("campuses", SQUARE, {}, "compounds"),
    ],
)
def test_optional_layer_adds_to_the_pack(
    build_pack, map_directory, layer_name, geometry, properties, field
):
    initial_count = len(getattr(build_pack(map_directory), field))
    write_layer(map_directory / f"{layer_name}.geojson", (geometry, properties))
    assert len(getattr(build_pack(map_directory), field)) == initial_count + 1


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "MultiLineString", "coordinates": [STREET_LINE["coordinates"]]},
        {"type": "LineString", "coordinates": [[122.95, 10.66, 12], [122.95, 10.661, 14]]},
    ],
)
def test_multipart_and_3d_lines_give_the_same_pack(build_pack, map_directory, geometry):
    expected_pack = build_pack(map_directory)
    write_layer(map_directory / "streets.geojson", (geometry, {"highway": "primary"}))
    assert build_pack(map_directory) == expected_pack


def test_feature_without_geometry_is_ignored(build_pack, map_directory):
    write_layer(map_directory / "places.geojson", (None, {"name": "Luna Mart", "tag": "shop=yes"}))
    assert build_pack(map_directory).places == []


def test_two_builds_give_the_same_bytes(run_build, tmp_path):
    run_build(OSM_FILE, tmp_path / "first.json")
    run_build(OSM_FILE, tmp_path / "second.json")
    assert (tmp_path / "first.json").read_bytes() == (tmp_path / "second.json").read_bytes()


def test_progress_goes_to_stderr(run_build):
    assert "[2/4] Connecting streets" in run_build(OSM_FILE).stderr


def test_built_pack_can_be_published(run_build, run_cli, source, output_file):
    run_cli("publish", source)
    run_build(OSM_FILE)
    assert run_cli("publish-map", output_file).exit_code == 0


def test_street_flags_are_omitted_while_false(run_build, output_file):
    run_build(OSM_FILE)
    assert "isPrivate" not in output_file.read_text()
