"""Builds the walking graph: ways cut into edges at every shared vertex."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import groupby, pairwise
from typing import NamedTuple

import shapely

from pakadto.map_pack.coverage import MAIN_ROAD_CLASSES
from pakadto.map_pack.extract import Vertex, Way
from pakadto.schemas.map_pack import RoadClass

MIN_NETWORK_MAIN_ROAD_M = 1_000


class StreetLabel(NamedTuple):
    road_class: RoadClass
    name: str
    """Empty for an unnamed street, so that labels sort."""
    is_track: bool
    is_private: bool


class Edge(NamedTuple):
    label: StreetLabel
    vertices: tuple[Vertex, ...]
    is_grade_separated: bool

    @property
    def ends(self) -> tuple[Vertex, Vertex]:
        return self.vertices[0], self.vertices[-1]

    @property
    def length_m(self) -> float:
        return sum(math.dist(start, end) for start, end in pairwise(self.vertices))

    def reverse_vertices(self) -> "Edge":
        return self._replace(vertices=self.vertices[::-1])


def split_ways(ways: list[Way], gates: frozenset[Vertex]) -> list[Edge]:
    """Return sorted edges. Ways that cross without a shared vertex (a flyover) do not meet."""
    paths = [list_vertices(way.line) for way in ways]
    use_counts = Counter(vertex for path in paths for vertex in path)
    edges = set()
    for way, path in zip(ways, paths, strict=True):
        label = StreetLabel(way.road_class, way.name or "", way.is_track, way.is_private)
        node_indexes = [
            index
            for index, vertex in enumerate(path)
            if use_counts[vertex] > 1 or vertex in gates or index in (0, len(path) - 1)
        ]
        for start, end in pairwise(node_indexes):
            edges.add(Edge(label, path[start : end + 1], way.is_grade_separated))
    return sorted(edges)


def list_vertices(geometry: shapely.Geometry) -> tuple[Vertex, ...]:
    """Return the vertices without consecutive repeats."""
    coordinates = shapely.get_coordinates(geometry).tolist()
    return tuple((north, east) for (north, east), _ in groupby(coordinates))


def drop_fragments(edges: list[Edge]) -> list[Edge]:
    """Keep the largest connected component, and any other that has main roads of its own.

    The rest, such as a campus path that was mapped without its gate, would attract nearby pins
    and connect them to nothing.
    """
    components = sorted(find_components(edges), key=measure_edges_m, reverse=True)
    networks = components[:1] + [
        component
        for component in components[1:]
        if measure_main_roads_m(component) >= MIN_NETWORK_MAIN_ROAD_M
    ]
    return sorted(edge for network in networks for edge in network)


def measure_edges_m(edges: list[Edge]) -> float:
    return sum(edge.length_m for edge in edges)


def measure_main_roads_m(edges: list[Edge]) -> float:
    return sum(edge.length_m for edge in edges if edge.label.road_class in MAIN_ROAD_CLASSES)


def find_components(edges: list[Edge]) -> Iterator[list[Edge]]:
    unvisited_nodes: dict[Vertex, list[int]] = defaultdict(list)
    for edge_index, edge in enumerate(edges):
        for node in edge.ends:
            unvisited_nodes[node].append(edge_index)

    for first_node in list(unvisited_nodes):
        edge_indexes: set[int] = set()
        stack = [first_node]
        while stack:
            for edge_index in unvisited_nodes.pop(stack.pop(), []):
                edge_indexes.add(edge_index)
                stack.extend(edges[edge_index].ends)
        if edge_indexes:
            yield [edges[edge_index] for edge_index in sorted(edge_indexes)]
