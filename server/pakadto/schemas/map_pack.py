"""The map pack: streets, more places, barangays, water and parks.

Geometry is an encoded polyline of precision 5, and large tables are stored by column. Both keep
JSON parsing short, which is the one step of loading that the app cannot interrupt.
"""

from datetime import date
from enum import StrEnum
from itertools import accumulate, pairwise
from operator import not_
from typing import Annotated, Self

from pydantic import AfterValidator, Field, PositiveInt, model_validator

from pakadto.geometry import measure_distance_m
from pakadto.polyline import decode_polyline
from pakadto.schemas.base import Index, SchemaVersion, WireModel
from pakadto.schemas.dataset import MIN_RING_VERTEX_COUNT, AreaId, Landmark

# The app's limit is 20 km, in a projection that differs from the server's by up to 2%.
MAX_SEGMENT_LENGTH_M = 19_000


def check_points(encoded_points: str) -> str:
    decode_polyline(encoded_points)
    return encoded_points


def check_ring(encoded_ring: str) -> str:
    ring = decode_polyline(encoded_ring)
    if len(ring) < MIN_RING_VERTEX_COUNT or ring[0] != ring[-1]:
        raise ValueError(
            f"ring of {len(ring)} vertices is not closed, or has fewer than {MIN_RING_VERTEX_COUNT}"
        )
    return encoded_ring


def check_street(encoded_path: str) -> str:
    lengths_m = [measure_distance_m(*ends) for ends in pairwise(decode_polyline(encoded_path))]
    if not lengths_m:
        raise ValueError("street has no segment")
    if max(lengths_m) > MAX_SEGMENT_LENGTH_M:
        raise ValueError(f"segment of {max(lengths_m):,.0f} m exceeds {MAX_SEGMENT_LENGTH_M:,} m")
    return encoded_path


EncodedPoints = Annotated[str, AfterValidator(check_points)]
EncodedRing = Annotated[str, AfterValidator(check_ring)]
EncodedStreet = Annotated[str, AfterValidator(check_street)]
EncodedPolygon = Annotated[list[EncodedRing], Field(min_length=1)]


class RoadClass(StrEnum):
    MAJOR = "major"
    SECONDARY = "secondary"
    LOCAL = "local"
    SERVICE = "service"
    FOOTPATH = "footpath"


class StreetGroup(WireModel):
    """The streets that share a name, a road class and an access rule."""

    name: str | None
    road_class: RoadClass
    is_track: bool = Field(default_factory=bool, exclude_if=not_)
    """True for farm tracks, whose road class is service."""
    is_private: bool = Field(default_factory=bool, exclude_if=not_)
    """True for streets that an access rule or a gate closes to the public."""
    paths: list[EncodedStreet]
    """One encoded polyline for each street. A street continues through junctions."""


class EdgeTable(WireModel):
    """The walking graph, as parallel columns.

    Edges cover the streets in the order of streetGroups, each from its first vertex to its last.
    """

    segment_counts: list[PositiveInt]
    """Number of consecutive segments of its street that each edge covers."""
    start_nodes: list[Index]
    end_nodes: list[Index]


class Compound(WireModel):
    """The grounds of a campus, mall, hospital, market or park."""

    outline: EncodedRing
    """Encoded closed ring, inset so that it excludes the streets around the compound."""
    gates: EncodedPoints
    """Encoded points on those streets, where an entrance is assumed."""


class Barangay(WireModel):
    name: str
    area: AreaId
    outline: EncodedRing
    """Encoded closed ring."""


class MapPack(WireModel):
    schema_version: SchemaVersion
    version: Index
    """0 in a pack that is built but not yet published."""
    published_at: date
    street_groups: list[StreetGroup] = Field(min_length=1)
    node_count: Index
    """Nodes are the ends of edges, numbered from 0."""
    edges: EdgeTable
    grade_separated_edges: list[Index]
    """Indexes of the edges on a bridge or in a tunnel, which are entered only at their ends."""
    compounds: list[Compound]
    places: list[Landmark]
    """Places that the dataset's landmarks do not include."""
    barangays: list[Barangay]
    water_polygons: list[EncodedPolygon]
    """Each polygon is an encoded outer ring followed by its holes."""
    park_polygons: list[EncodedPolygon]
    """In the format of waterPolygons."""
    attribution: str
    """Credit and licence notice of the data."""

    @model_validator(mode="after")
    def check_edge_coverage(self) -> Self:
        paths = [path for group in self.street_groups for path in group.paths]
        if not paths:
            raise ValueError("streetGroups has no street")
        street_ends = list(accumulate(len(decode_polyline(path)) - 1 for path in paths))
        edge_ends = list(accumulate(self.edges.segment_counts))
        if not set(street_ends) <= set(edge_ends) or street_ends[-1] != edge_ends[-1]:
            raise ValueError("edges.segmentCounts does not cover the streets exactly")
        return self

    @model_validator(mode="after")
    def check_references(self) -> Self:
        edges = self.edges
        edge_count = len(edges.segment_counts)
        if not edge_count == len(edges.start_nodes) == len(edges.end_nodes):
            raise ValueError("the columns of edges differ in length")
        if self.node_count > 2 * edge_count:
            raise ValueError(f"nodeCount {self.node_count} exceeds the ends of {edge_count} edges")
        if (max_node := max(edges.start_nodes + edges.end_nodes)) >= self.node_count:
            raise ValueError(f"edges refers to node {max_node}, but nodeCount is {self.node_count}")
        if (max_edge := max(self.grade_separated_edges, default=0)) >= edge_count:
            raise ValueError(f"gradeSeparatedEdges refers to edge {max_edge} of {edge_count}")
        return self
