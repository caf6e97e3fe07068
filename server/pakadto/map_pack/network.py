"""Turns ways into the pack's streets and edge table."""

from collections import defaultdict
from dataclasses import dataclass

import shapely

from pakadto.map_pack.access import close_enclaves, close_gates
from pakadto.map_pack.extract import Vertex, Way
from pakadto.map_pack.graph import Edge, StreetLabel, drop_fragments, list_vertices, split_ways
from pakadto.map_pack.streets import Street, chain_streets
from pakadto.polyline import encode_polyline
from pakadto.schemas.map_pack import EdgeTable, StreetGroup

SIMPLIFY_TOLERANCE_M = 1.5


@dataclass(frozen=True)
class Network:
    street_groups: list[StreetGroup]
    node_count: int
    edges: EdgeTable
    grade_separated_edges: list[int]


def build_network(ways: list[Way], closed_gates: frozenset[Vertex] = frozenset()) -> Network:
    connected_edges = drop_fragments(split_ways(ways, closed_gates))
    streets_by_label: dict[StreetLabel, list[Street]] = defaultdict(list)
    for street in chain_streets(close_enclaves(close_gates(connected_edges, closed_gates))):
        streets_by_label[street[0].label].append([simplify_edge(edge) for edge in street])

    edges = [edge for streets in streets_by_label.values() for street in streets for edge in street]
    nodes = dict.fromkeys(node for edge in edges for node in edge.ends)
    node_indexes = {node: index for index, node in enumerate(nodes)}
    return Network(
        street_groups=[
            StreetGroup(
                name=label.name or None,
                road_class=label.road_class,
                is_track=label.is_track,
                is_private=label.is_private,
                paths=[encode_street(street) for street in streets],
            )
            for label, streets in streets_by_label.items()
        ],
        node_count=len(nodes),
        edges=EdgeTable(
            segment_counts=[len(edge.vertices) - 1 for edge in edges],
            start_nodes=[node_indexes[edge.vertices[0]] for edge in edges],
            end_nodes=[node_indexes[edge.vertices[-1]] for edge in edges],
        ),
        grade_separated_edges=[
            index for index, edge in enumerate(edges) if edge.is_grade_separated
        ],
    )


def simplify_edge(edge: Edge) -> Edge:
    """Simplifying edge by edge leaves every junction in position."""
    if len(edge.vertices) == 2:
        return edge
    line = shapely.simplify(shapely.linestrings(edge.vertices), SIMPLIFY_TOLERANCE_M)
    return edge._replace(vertices=list_vertices(line))


def encode_street(street: Street) -> str:
    later_vertices = (vertex for edge in street for vertex in edge.vertices[1:])
    return encode_polyline([street[0].vertices[0], *later_vertices])
