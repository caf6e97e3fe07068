"""The content of a map extract, independent of its file format.

Every geometry is in the (north, east) metres of `pakadto.geometry`.
"""

from dataclasses import dataclass

import shapely

from pakadto.schemas.dataset import LandmarkCategory
from pakadto.schemas.map_pack import RoadClass

Vertex = tuple[float, float]


@dataclass(frozen=True)
class Way:
    name: str | None
    road_class: RoadClass
    is_grade_separated: bool
    is_track: bool
    line: shapely.LineString
    is_private: bool = False


@dataclass(frozen=True)
class Place:
    name: str
    category: LandmarkCategory
    point: shapely.Point
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Boundary:
    name: str
    polygon: shapely.Polygon


@dataclass(frozen=True)
class Extract:
    ways: list[Way]
    places: list[Place]
    barangays: list[Boundary]
    water: list[shapely.Polygon]
    parks: list[shapely.Polygon]
    compounds: list[shapely.Polygon]
    """The grounds of campuses, malls and the like."""
    attribution: str
    closed_gates: frozenset[Vertex] = frozenset()
    """Vertices of ways that the public cannot pass."""
