"""The map pack: streets, more places, barangays, water and parks.

Geometry is an encoded polyline of precision 5, and large tables are stored by column. Both keep
JSON parsing short, which is the one step of loading that the app cannot interrupt.
"""

from datetime import date
from enum import StrEnum
from typing import Literal

from pakadto.schemas.base import WireModel
from pakadto.schemas.dataset import AreaId, Landmark


class RoadClass(StrEnum):
    MAJOR = "major"
    SECONDARY = "secondary"
    LOCAL = "local"
    SERVICE = "service"
    FOOTPATH = "footpath"


class StreetGroup(WireModel):
    """The streets that share a name and a road class."""

    name: str | None
    road_class: RoadClass
    paths: list[str]
    """One encoded polyline for each street. A street continues through junctions."""


class EdgeTable(WireModel):
    """The walking graph, as parallel columns.

    Edges cover the streets in the order of streetGroups, each from its first vertex to its last.
    """

    segment_counts: list[int]
    """Number of consecutive segments of its street that each edge covers."""
    start_nodes: list[int]
    end_nodes: list[int]


class Compound(WireModel):
    """The grounds of a campus, mall, hospital, market or park."""

    outline: str
    """Encoded closed ring, inset so that it excludes the streets around the compound."""
    gates: str
    """Encoded points on those streets, where an entrance is assumed."""


class Barangay(WireModel):
    name: str
    area: AreaId
    outline: str
    """Encoded closed ring."""


class MapPack(WireModel):
    schema_version: Literal[1]
    version: int
    published_at: date
    street_groups: list[StreetGroup]
    node_count: int
    """Nodes are the ends of edges, numbered from 0."""
    edges: EdgeTable
    grade_separated_edges: list[int]
    """Indexes of the edges on a bridge or in a tunnel, which are entered only at their ends."""
    compounds: list[Compound]
    places: list[Landmark]
    """Places that the dataset's landmarks do not include."""
    barangays: list[Barangay]
    water_polygons: list[list[str]]
    """Each polygon is an encoded outer ring followed by its holes."""
    park_polygons: list[list[str]]
    """In the format of waterPolygons."""
    attribution: str
    """Credit and licence notice of the data."""
