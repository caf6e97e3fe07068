"""The route dataset: routes, fare rules, landmarks and area outlines."""

from datetime import date
from enum import StrEnum
from typing import Literal

from pakadto.schemas.base import WireModel

LatLng = tuple[float, float]


class AreaId(StrEnum):
    CITY = "city"
    SILAY = "silay"
    TALISAY = "talisay"
    MURCIA = "murcia"


class VehicleKind(StrEnum):
    TRADITIONAL = "traditional"
    MODERN = "modern"


class RouteDirection(StrEnum):
    LOOP = "loop"
    BIDIRECTIONAL = "bidirectional"
    ONEWAY = "oneway"


class PathQuality(StrEnum):
    TRACED = "traced"
    ESTIMATED = "estimated"


class LandmarkCategory(StrEnum):
    MALL = "mall"
    MARKET = "market"
    SCHOOL = "school"
    HOSPITAL = "hospital"
    CHURCH = "church"
    TERMINAL = "terminal"
    PARK = "park"
    GOVERNMENT = "government"
    ATTRACTION = "attraction"
    HOTEL = "hotel"
    FOOD = "food"
    BUSINESS = "business"
    JUNCTION = "junction"
    SUBDIVISION = "subdivision"
    BARANGAY = "barangay"


class Terminal(WireModel):
    name: str
    path_index: int
    """Index of the path vertex at the terminal."""


class StreetSection(WireModel):
    """A run of path segments on one street. It ends where the next section starts."""

    name: str | None
    """Null for an unnamed street."""
    start_index: int
    """Index of the path vertex where the section starts."""


class RouteLine(WireModel):
    id: str
    code: str
    name: str
    signboard: str
    """Text on the vehicle's signboard, in title case, such as "Bata - Libertad"."""
    area: AreaId
    vehicle_kinds: list[VehicleKind]
    path: list[LatLng]
    """[lat, lng] vertices in driving order. A loop's last vertex equals its first."""
    direction: RouteDirection
    color: str
    fare_zone_id: str
    active: bool
    terminals: list[Terminal]
    """Sorted by pathIndex."""
    streets: list[StreetSection]
    """Sorted by startIndex."""
    path_quality: PathQuality
    source: str
    source_date: date


class FareRule(WireModel):
    """Amounts are in pesos."""

    id: str
    zone_id: str
    vehicle_kind: VehicleKind
    base_fare: float
    base_km: float
    per_km: float
    min_fare: float
    effective_date: date
    is_estimated: bool
    source: str


class Landmark(WireModel):
    name: str
    aliases: list[str]
    category: LandmarkCategory
    lat: float
    lng: float
    area: AreaId
    barangay: str | None
    is_major: bool
    """True for a landmark known across its area: ranked first and labelled at low zoom."""


class Area(WireModel):
    id: AreaId
    name: str
    outline: list[LatLng]
    """Closed ring of [lat, lng] vertices."""


class Dataset(WireModel):
    schema_version: Literal[1]
    version: int
    published_at: date
    routes: list[RouteLine]
    fare_rules: list[FareRule]
    landmarks: list[Landmark]
    areas: list[Area]
    sea_outline: list[LatLng]
    """Closed ring of [lat, lng] vertices."""
    attribution: str
    """Credit and licence notice of the data."""
