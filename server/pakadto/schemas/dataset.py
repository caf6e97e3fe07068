"""The route dataset: routes, fare rules, landmarks, area outlines, notices and connections."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, NonNegativeFloat, model_validator

from pakadto.schemas.base import (
    Index,
    NonEmptyText,
    SchemaVersion,
    Version,
    WireModel,
)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
LatLng = tuple[Latitude, Longitude]

MIN_RING_VERTEX_COUNT = 4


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


class ConnectionMode(StrEnum):
    TRICYCLE = "tricycle"
    SHUTTLE = "shuttle"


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
    path_index: Index
    """Index of the path vertex at the terminal."""
    is_stand: bool = False
    """True where vehicles wait until they are full, so that riders board at the terminal."""


class StreetSection(WireModel):
    """A run of path segments on one street. It ends where the next section starts."""

    name: str | None
    """Null for an unnamed street."""
    start_index: Index
    """Index of the path vertex where the section starts."""


class RouteLine(WireModel):
    id: NonEmptyText
    code: NonEmptyText
    name: str
    signboard: str
    """Text on the vehicle's signboard, in title case, such as "Bata - Libertad"."""
    area: AreaId
    vehicle_kinds: list[VehicleKind] = Field(min_length=1)
    path: list[LatLng] = Field(min_length=2)
    """[lat, lng] vertices in driving order. A loop's last vertex equals its first."""
    direction: RouteDirection
    color: str = Field(pattern="^#[0-9A-Fa-f]{6}$")
    fare_zone_id: NonEmptyText
    active: bool
    terminals: list[Terminal]
    """Sorted by pathIndex."""
    streets: list[StreetSection]
    """Sorted by startIndex."""
    path_quality: PathQuality
    source: str
    source_date: date
    is_unconfirmed: bool = False
    """True if nothing but one feed says that the route runs."""
    unmapped_end: NonEmptyText | None = None
    """The end named on the signboard that the path stops short of."""

    @model_validator(mode="after")
    def check_path_indexes(self) -> Self:
        indexes = [terminal.path_index for terminal in self.terminals]
        indexes += [street.start_index for street in self.streets]
        if (max_index := max(indexes, default=0)) >= len(self.path):
            raise ValueError(f"route {self.id!r} refers to the missing path index {max_index}")
        return self


class FareRule(WireModel):
    """Amounts are in pesos."""

    id: NonEmptyText
    zone_id: NonEmptyText
    vehicle_kind: VehicleKind
    base_fare: NonNegativeFloat
    base_km: NonNegativeFloat
    per_km: NonNegativeFloat
    min_fare: NonNegativeFloat
    effective_date: date
    is_estimated: bool
    source: str


class Landmark(WireModel):
    name: str
    aliases: list[str]
    category: LandmarkCategory
    lat: Latitude
    lng: Longitude
    area: AreaId
    barangay: str | None
    is_major: bool
    """True for a landmark known across its area: ranked first and labelled at low zoom."""
    short_name: NonEmptyText | None = None
    """Replaces a long name in directions."""


class Area(WireModel):
    id: AreaId
    name: str
    outline: list[LatLng] = Field(min_length=MIN_RING_VERTEX_COUNT)
    """Closed ring of [lat, lng] vertices."""


class NoticeTranslations(WireModel):
    fil: NonEmptyText | None = None
    hil: NonEmptyText | None = None


class Notice(WireModel):
    """A temporary change of service, such as a road closure or a strike."""

    id: NonEmptyText
    route_ids: list[NonEmptyText]
    """Empty if the notice concerns every route."""
    start_date: date
    end_date: date
    """The last day on which the notice is shown, in Asia/Manila."""
    text: NonEmptyText
    """In English."""
    translations: NoticeTranslations = NoticeTranslations()
    source: str


class NamedPoint(WireModel):
    name: NonEmptyText
    lat: Latitude
    lng: Longitude


class Connection(WireModel):
    """A traveller's account of a ride to or from a place beyond the routes."""

    id: NonEmptyText
    mode: ConnectionMode
    place: NamedPoint
    pickup: NamedPoint
    """Where the vehicle leaves for the place."""
    year: int = Field(ge=1, le=9999)
    """The year of the account."""
    source: str


class Dataset(WireModel):
    schema_version: SchemaVersion
    version: Version
    published_at: date
    routes: list[RouteLine] = Field(min_length=1)
    fare_rules: list[FareRule]
    """The one rule for each zone and vehicle kind that is in effect on publishedAt."""
    landmarks: list[Landmark]
    areas: list[Area]
    sea_outline: list[LatLng] = Field(min_length=MIN_RING_VERTEX_COUNT)
    """Closed ring of [lat, lng] vertices."""
    attribution: str
    """Credit and licence notice of the data."""
    upcoming_fare_rules: list[FareRule] = Field(default_factory=list)
    """Each replaces the rule of its zone and vehicle kind from its effectiveDate on."""
    notices: list[Notice] = Field(default_factory=list)
    connections: list[Connection] = Field(default_factory=list)

    @model_validator(mode="after")
    def check_references(self) -> Self:
        area_ids = {area.id for area in self.areas}
        fare_keys = [f"{rule.zone_id}/{rule.vehicle_kind}" for rule in self.fare_rules]
        check_unique_keys("route id", (route.id for route in self.routes))
        check_unique_keys("fare rule", fare_keys)
        for route in self.routes:
            if route.area not in area_ids:
                raise ValueError(f"route {route.id!r} refers to the missing area '{route.area}'")
            for kind in route.vehicle_kinds:
                if f"{route.fare_zone_id}/{kind}" not in fare_keys:
                    raise ValueError(
                        f"route {route.id!r} has no {kind} fare rule in {route.fare_zone_id!r}"
                    )
        return self


def check_unique_keys(key_name: str, keys: Iterable[str]) -> None:
    for key, count in Counter(keys).items():
        if count > 1:
            raise ValueError(f"duplicate {key_name} {key!r}")
