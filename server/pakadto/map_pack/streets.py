"""Chains edges into streets, so that the map draws few long lines with room for a name."""

import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import combinations
from typing import NamedTuple

from pakadto.map_pack.extract import Vertex
from pakadto.map_pack.graph import Edge

MAX_DEFLECTION_DEG = 40

Street = list[Edge]
"""Edges with one label, each starting where the previous one ends."""


class EdgeEnd(NamedTuple):
    edge_index: int
    is_start: bool


def chain_streets(edges: list[Edge]) -> list[Street]:
    ends_by_node: dict[Vertex, list[EdgeEnd]] = defaultdict(list)
    for edge_index, edge in enumerate(edges):
        ends_by_node[edge.vertices[0]].append(EdgeEnd(edge_index, is_start=True))
        ends_by_node[edge.vertices[-1]].append(EdgeEnd(edge_index, is_start=False))
    junctions = {node for node, ends in ends_by_node.items() if len(ends) > 2}
    continuations: dict[EdgeEnd, EdgeEnd] = {}
    for ends in ends_by_node.values():
        continuations |= pair_ends(edges, ends)

    chained_indexes: set[int] = set()

    def follow_street(exit_end: EdgeEnd) -> Iterator[Edge]:
        while (entry := continuations.get(exit_end)) and entry.edge_index not in chained_indexes:
            chained_indexes.add(entry.edge_index)
            yield orient_edge(edges, entry)
            exit_end = EdgeEnd(entry.edge_index, not entry.is_start)

    streets = []
    for edge_index, edge in enumerate(edges):
        if edge_index in chained_indexes:
            continue
        chained_indexes.add(edge_index)
        following = list(follow_street(EdgeEnd(edge_index, is_start=False)))
        backward = list(follow_street(EdgeEnd(edge_index, is_start=True)))
        preceding = [backward_edge.reverse_vertices() for backward_edge in reversed(backward)]
        streets.append(merge_edges([*preceding, edge, *following], junctions))
    return streets


def pair_ends(edges: list[Edge], ends: list[EdgeEnd]) -> dict[EdgeEnd, EdgeEnd]:
    """Pair the equally labelled edges that continue each other at one node, straightest first."""
    candidates = sorted(
        (measure_deflection_deg(edges, first, second), first, second)
        for first, second in combinations(ends, 2)
        if edges[first.edge_index].label == edges[second.edge_index].label
    )
    pairs: dict[EdgeEnd, EdgeEnd] = {}
    for deflection_deg, first, second in candidates:
        is_continuation = len(ends) == 2 or deflection_deg <= MAX_DEFLECTION_DEG
        if is_continuation and first not in pairs and second not in pairs:
            pairs |= {first: second, second: first}
    return pairs


def orient_edge(edges: list[Edge], end: EdgeEnd) -> Edge:
    """Return the edge with its vertices starting at `end`."""
    edge = edges[end.edge_index]
    return edge if end.is_start else edge.reverse_vertices()


def measure_deflection_deg(edges: list[Edge], first: EdgeEnd, second: EdgeEnd) -> float:
    """Return 0 for edges that leave their common node in opposite directions."""
    difference_deg = measure_bearing_deg(edges, first) - measure_bearing_deg(edges, second)
    return abs(difference_deg % 360 - 180)


def measure_bearing_deg(edges: list[Edge], end: EdgeEnd) -> float:
    node, neighbor = orient_edge(edges, end).vertices[:2]
    return math.degrees(math.atan2(neighbor[1] - node[1], neighbor[0] - node[0]))


def merge_edges(street: Street, junctions: set[Vertex]) -> Street:
    """Remove the nodes that are neither a junction nor the end of a bridge or tunnel."""
    merged = street[:1]
    for edge in street[1:]:
        previous = merged[-1]
        if edge.vertices[0] in junctions or edge.is_grade_separated != previous.is_grade_separated:
            merged.append(edge)
        else:
            merged[-1] = previous._replace(vertices=previous.vertices + edge.vertices[1:])
    return merged
