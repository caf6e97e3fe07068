"""Marks the edges that the public cannot pass through."""

from collections import defaultdict

import shapely
from shapely.ops import substring

from pakadto.map_pack.extract import Vertex
from pakadto.map_pack.graph import Edge, StreetLabel, drop_fragments, list_vertices

GATE_LENGTH_M = 2


def close_gates(edges: list[Edge], gates: frozenset[Vertex]) -> list[Edge]:
    """Make a short stretch private at each of `gates`, so that both sides stay reachable."""
    labels_by_gate: dict[Vertex, list[StreetLabel]] = defaultdict(list)
    for edge in edges:
        for gate in gates.intersection(edge.ends):
            labels_by_gate[gate].append(edge.label)

    def close_start(edge: Edge) -> list[Edge]:
        labels = labels_by_gate.get(edge.vertices[0])
        return split_gate(edge) if labels and is_gated(edge.label, labels) else [edge]

    closed_edges = []
    for edge in edges:
        *first_edges, last_edge = close_start(edge)
        last_edges = close_start(last_edge.reverse_vertices())
        closed_edges += [*first_edges, *(part.reverse_vertices() for part in last_edges)]
    return sorted(closed_edges)


def is_gated(label: StreetLabel, labels_at_gate: list[StreetLabel]) -> bool:
    """A gate that is mapped on a junction closes the side street, and not the one that passes."""
    side_labels = [other for other in labels_at_gate if labels_at_gate.count(other) == 1]
    return label in side_labels or not side_labels


def split_gate(edge: Edge) -> list[Edge]:
    if edge.label.is_private or edge.length_m <= 2 * GATE_LENGTH_M:
        return [make_private(edge)]
    line = shapely.LineString(edge.vertices)
    open_vertices = list_vertices(substring(line, GATE_LENGTH_M, line.length))
    gate_edge = edge._replace(vertices=(edge.vertices[0], open_vertices[0]))
    # Interpolation can move the last vertex by a rounding error, which would disconnect it.
    open_edge = edge._replace(vertices=(*open_vertices[:-1], edge.vertices[-1]))
    return [make_private(gate_edge), open_edge]


def close_enclaves(edges: list[Edge]) -> list[Edge]:
    """Make private the untagged streets that are reached only through private ones."""
    public_network = set(drop_fragments([edge for edge in edges if not edge.label.is_private]))
    return sorted(edge if edge in public_network else make_private(edge) for edge in edges)


def make_private(edge: Edge) -> Edge:
    return edge._replace(label=edge.label._replace(is_private=True))
