from hypothesis import given
from hypothesis import strategies as st

from pakadto.geometry import project_points
from pakadto.map_pack.network import build_network
from pakadto.polyline import encode_polyline
from pakadto.schemas.map_pack import RoadClass
from tests.map_pack.support import create_way, offset_vertices

AVENUE = create_way((0, 0), (100, 0), (200, 0), name="Avenue")
CROSS_STREET = create_way((100, -100), (100, 0), (100, 100), name="Cross Street")

grid_offsets = st.sampled_from([0, 100, 200, 300])
grid_paths = st.lists(st.tuples(grid_offsets, grid_offsets), min_size=2, max_size=6)
grid_ways = st.lists(grid_paths.map(lambda path: create_way(*path)), max_size=8)


def list_paths(network):
    return [path for group in network.street_groups for path in group.paths]


def list_names(network):
    return {group.name for group in network.street_groups}


def test_polyline_matches_the_example_of_the_format_specification():
    vertices = project_points([(38.5, -120.2), (40.7, -120.95), (43.252, -126.453)])
    assert encode_polyline(vertices.tolist()) == "_p~iF~ps|U_ulLnnqC_mqNvxq`@"


def test_ways_meet_at_a_shared_interior_vertex():
    network = build_network([AVENUE, CROSS_STREET])
    assert network.edges.start_nodes == [0, 1, 3, 1]
    assert network.edges.end_nodes == [1, 2, 1, 4]


def test_flyover_does_not_meet_the_street_below():
    flyover = create_way((0, 0), (50, -50), (50, 50), name="Flyover", is_bridge=True)
    assert build_network([AVENUE, flyover]).node_count == 3


def test_street_continues_through_a_junction():
    south_part = create_way((0, 0), (100, 0))
    reversed_north_part = create_way((200, 0), (100, 0))
    side_street = create_way((100, 0), (100, 100))
    assert list_paths(build_network([south_part, reversed_north_part, side_street])) == [
        encode_polyline(offset_vertices((0, 0), (100, 0), (200, 0))),
        encode_polyline(offset_vertices((100, 0), (100, 100))),
    ]


def test_street_ends_where_its_name_changes():
    extension = create_way((200, 0), (300, 0), name="Extension")
    assert list_names(build_network([AVENUE, extension])) == {"Avenue", "Extension"}


def test_bridge_is_an_edge_of_its_street():
    bridge = create_way((200, 0), (240, 0), name="Avenue", is_bridge=True)
    network = build_network([AVENUE, bridge])
    assert len(list_paths(network)) == 1
    assert network.grade_separated_edges == [1]


def test_simplification_drops_only_negligible_bends():
    way = create_way((0, 0), (50, 0.5), (100, 0), (150, 20))
    expected_path = encode_polyline(offset_vertices((0, 0), (100, 0), (150, 20)))
    assert list_paths(build_network([way])) == [expected_path]


def test_closed_way_becomes_an_edge_from_a_node_to_itself():
    edges = build_network([create_way((0, 0), (50, 0), (50, 50), (0, 0))]).edges
    assert (edges.segment_counts, edges.start_nodes, edges.end_nodes) == ([3], [0], [0])


def test_isolated_fragment_is_dropped():
    fragment = create_way((500, 500), (550, 500), name="Campus Walk")
    assert "Campus Walk" not in list_names(build_network([fragment, AVENUE, CROSS_STREET]))


def test_separate_network_with_a_main_road_is_kept():
    highway = create_way((5000, 0), (7000, 0), name="Island Road", road_class=RoadClass.MAJOR)
    assert "Island Road" in list_names(build_network([highway, AVENUE, CROSS_STREET]))


@given(grid_ways)
def test_network_is_independent_of_the_order_of_ways(ways):
    assert build_network(ways) == build_network(ways[::-1])


@given(grid_ways)
def test_every_edge_has_a_segment(ways):
    assert 0 not in build_network(ways).edges.segment_counts
