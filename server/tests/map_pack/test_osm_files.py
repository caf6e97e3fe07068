"""Extracts as download services and editors write them."""

import pytest

from pakadto.polyline import decode_polyline


def format_tags(tags):
    return "".join(f'<tag k="{key}" v="{value}"/>' for key, value in tags.items())


def format_node(node_id, north=0, east=0, **tags):
    """`north` and `east` are in units of 0.001 degrees, about 110 m."""
    coordinates = f'lat="{10.66 + north / 1000}" lon="{122.95 + east / 1000}"'
    return f'<node id="{node_id}" {coordinates}>{format_tags(tags)}</node>'


def format_way(way_id, node_ids, **tags):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f'<way id="{way_id}">{references}{format_tags(tags)}</way>'


NODES = [format_node(1), format_node(2, 3, 0), format_node(3, 3, 2), format_node(4, 0, 2)]
CRESCENT = format_way(1, [1, 2, 3, 4], highway="residential", name="Crescent")


@pytest.fixture
def build_osm(build_pack, tmp_path):
    def build(*elements):
        file = tmp_path / "extract.osm"
        file.write_text(f'<?xml version="1.0"?><osm version="0.6">{"".join(elements)}</osm>')
        return build_pack(file)

    return build


@pytest.mark.filterwarnings("error")
@pytest.mark.parametrize("node_ids", [[1, 90, 91, 1], [90, 1, 2, 90], [90, 1, 2, 3, 90]])
def test_building_cut_by_the_boundary_is_ignored(build_osm, node_ids):
    building = format_way(2, node_ids, building="yes")
    assert build_osm(*NODES, CRESCENT, building) == build_osm(*NODES, CRESCENT)


def test_ways_and_relations_may_precede_their_nodes(build_osm):
    relation = '<relation id="1"><member type="way" ref="1" role=""/></relation>'
    assert build_osm(CRESCENT, relation, *NODES[::-1]) == build_osm(*NODES, CRESCENT)


def test_repeated_element_keeps_its_tags(build_osm):
    assert build_osm(*NODES, CRESCENT, format_way(1, [1, 2, 3, 4])) == build_osm(*NODES, CRESCENT)


def test_way_added_in_an_editor_is_read(build_osm):
    pack = build_osm(
        format_node(-1, 0, 1), *NODES, format_way(-2, [1, -1], highway="path"), CRESCENT
    )
    assert len(pack.street_groups) == 2


def test_way_deleted_in_an_editor_is_ignored(build_osm):
    path = format_way(2, [1, 4], highway="path").replace("<way", '<way action="delete"')
    assert build_osm(*NODES, CRESCENT, path) == build_osm(*NODES, CRESCENT)


def test_alternative_names_become_aliases(build_osm):
    names = {"name": "Luna Academy", "alt_name": "Moon School; Bulan", "short_name": "LUNAC"}
    [place] = build_osm(*NODES, format_node(5, amenity="school", **names), CRESCENT).places
    assert place.aliases == ["Moon School", "Bulan", "LUNAC"]


@pytest.mark.parametrize(
    ("tags", "expected_category"),
    [
        ({"place": "neighbourhood"}, "subdivision"),
        ({"place": "hamlet"}, "subdivision"),
        ({"building": "yes"}, "business"),
        ({"building": "residential"}, "business"),
        ({"building": "chapel"}, "church"),
    ],
)
def test_named_locality_or_building_is_a_place(build_osm, tags, expected_category):
    [place] = build_osm(*NODES, format_node(5, name="Luna", **tags), CRESCENT).places
    assert place.category == expected_category


@pytest.mark.parametrize(
    ("tags", "expected_label"),
    [
        ({"highway": "corridor"}, ("footpath", False, False)),
        ({"highway": "track"}, ("service", True, False)),
        ({"highway": "service", "access": "private"}, ("service", False, True)),
        ({"highway": "service", "foot": "no"}, ("service", False, True)),
        ({"highway": "service", "access": "destination"}, ("service", False, False)),
        ({"highway": "service", "access": "no", "foot": "yes"}, ("footpath", False, False)),
    ],
)
def test_tags_give_the_road_class_and_flags(build_osm, tags, expected_label):
    pack = build_osm(*NODES, CRESCENT, format_way(2, [1, 4], **tags))
    [group] = [group for group in pack.street_groups if group.name is None]
    assert (group.road_class, group.is_track, group.is_private) == expected_label


@pytest.mark.parametrize(
    ("tags", "is_closed"),
    [
        ({"barrier": "gate"}, False),
        ({"barrier": "gate", "access": "private"}, True),
        ({"barrier": "gate", "access": "private", "foot": "yes"}, False),
        ({"barrier": "gate", "locked": "yes"}, True),
        ({"barrier": "wall"}, True),
        ({"barrier": "bollard", "access": "no"}, False),
    ],
)
def test_barrier_closes_a_way_by_its_tags(build_osm, tags, is_closed):
    lane = format_way(2, [1, 5, 4], highway="service")
    pack = build_osm(*NODES, format_node(5, 0, 1, **tags), CRESCENT, lane)
    assert any(group.is_private for group in pack.street_groups) is is_closed


@pytest.mark.parametrize("tags", [{"highway": "pedestrian"}, {"indoor": "corridor"}])
def test_pedestrian_area_joins_its_entrances(build_osm, tags):
    corners = [format_node(5, 1, 1), format_node(6, -1, 1)]
    area = format_way(2, [1, 5, 4, 6, 1], area="yes", **tags)
    pack = build_osm(*NODES, *corners, CRESCENT, area)
    paths = [sorted(decode_polyline(path)) for group in pack.street_groups for path in group.paths]
    assert [(10.66, 122.95), (10.66, 122.952)] in paths
