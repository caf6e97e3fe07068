"""Lays footpaths across pedestrian areas, which a map gives only as outlines."""

from collections import Counter
from dataclasses import dataclass, replace

import numpy as np
import shapely

from pakadto.map_pack.extract import Vertex, Way
from pakadto.map_pack.graph import list_vertices

# A crossing is left out if the others already make the walk at most this much longer.
MAX_DETOUR_RATIO = 1.1
BOUNDARY_TOLERANCE_M = 1


@dataclass(frozen=True)
class Plaza:
    polygon: shapely.Polygon
    outline: Way
    """The way around `polygon`. The plaza's other ways copy its attributes."""


def cross_plazas(plazas: list[Plaza], ways: list[Way]) -> list[Way]:
    """Return the ways along each plaza's edges, and straight ones between its entrances."""
    ground_lines = [way.line for way in ways if not way.is_grade_separated]
    # A bridge or a tunnel meets a plaza only at its ends.
    raised_ends = [way.line.boundary for way in ways if way.is_grade_separated]
    index = shapely.STRtree([*ground_lines, *raised_ends, *(plaza.polygon for plaza in plazas)])
    return [
        replace(plaza.outline, line=shapely.LineString(line))
        for plaza in plazas
        for line in [
            *shapely.get_rings(plaza.polygon),
            *list_crossings(plaza.polygon, find_entrances(plaza.polygon, index)),
        ]
    ]


def find_entrances(polygon: shapely.Polygon, index: shapely.STRtree) -> set[Vertex]:
    """Return the vertices of the other geometries in `index` that lie on or in `polygon`."""
    neighbors = index.geometries[index.query(polygon)]
    counts = Counter(vertex for neighbor in neighbors for vertex in set(list_vertices(neighbor)))
    counts -= Counter(set(list_vertices(polygon)))
    area = polygon.buffer(BOUNDARY_TOLERANCE_M)
    return {vertex for vertex in counts if shapely.contains_xy(area, *vertex)}


def list_crossings(polygon: shapely.Polygon, entrances: set[Vertex]) -> list[shapely.LineString]:
    """Return a greedy spanner of the visibility graph of `entrances` and the inward corners."""
    if len(entrances) < 2:
        return []
    corners = set(list_vertices(polygon.simplify(BOUNDARY_TOLERANCE_M)))
    nodes = np.array(sorted(entrances | (corners - set(list_vertices(polygon.convex_hull)))))
    pairs = np.transpose(np.triu_indices(len(nodes), k=1))
    lines = shapely.linestrings(nodes[pairs])
    lengths_m = shapely.length(lines)
    area = polygon.buffer(1.1 * BOUNDARY_TOLERANCE_M)
    shapely.prepare(area)

    distances_m = np.where(np.eye(len(nodes)), 0, np.inf)
    crossings = []
    for pair_index in np.argsort(lengths_m, kind="stable"):
        (start, end), length_m = pairs[pair_index], lengths_m[pair_index]
        if distances_m[start, end] > MAX_DETOUR_RATIO * length_m and area.covers(lines[pair_index]):
            crossings.append(lines[pair_index])
            via_crossing_m = np.add.outer(distances_m[start], distances_m[end]) + length_m
            distances_m = np.minimum.reduce([distances_m, via_crossing_m, via_crossing_m.T])
    return crossings
