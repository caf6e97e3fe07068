import shapely

from pakadto.geometry import project_points
from pakadto.map_pack.network import build_network
from pakadto.polyline import decode_polyline
from tests.map_pack.support import create_way, offset_vertices

CRESCENT = create_way((0, 0), (500, 0), (500, 200), (0, 200), name="Crescent")
LANE = create_way((0, 0), (0, 50), (0, 150), (0, 200), name="Lane")


def measure_private_streets_m(ways, *gate_offsets_m):
    """Return the private length of each street, to the nearest 10 m."""
    gates = frozenset(offset_vertices(*gate_offsets_m) if gate_offsets_m else [])
    return {
        group.name: round(measure_paths_m(group.paths), -1)
        for group in build_network(ways, gates).street_groups
        if group.is_private
    }


def measure_paths_m(paths):
    return shapely.MultiLineString([project_points(decode_polyline(path)) for path in paths]).length


def test_gate_in_a_through_street_closes_only_the_gateway():
    assert measure_private_streets_m([CRESCENT, LANE], (0, 50)) == {"Lane": 0}


def test_street_between_two_gates_is_private():
    assert measure_private_streets_m([CRESCENT, LANE], (0, 50), (0, 150)) == {"Lane": 100}


def test_street_behind_a_private_driveway_is_private():
    driveway = create_way((0, 0), (-50, 0), name="Driveway", is_private=True)
    court = create_way((-50, 0), (-50, 80), name="Court")
    assert measure_private_streets_m([CRESCENT, driveway, court]) == {"Driveway": 50, "Court": 80}


def test_gate_on_a_junction_leaves_the_passing_street_open():
    side_street = create_way((500, 0), (600, 0), name="Side Street")
    assert measure_private_streets_m([CRESCENT, side_street], (500, 0)) == {"Side Street": 100}
