"""The columns of each source table."""

from datetime import date
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator

from pakadto.schemas.dataset import (
    AreaId,
    ConnectionMode,
    LandmarkCategory,
    LatLng,
    PathQuality,
    RouteDirection,
    VehicleKind,
)
from pakadto.source import cells

Text = Annotated[str, BeforeValidator(cells.parse_text)]
OptionalText = Annotated[str | None, BeforeValidator(cells.parse_optional_text)]
TextList = Annotated[list[str], BeforeValidator(cells.parse_list)]
Identifier = Annotated[str, BeforeValidator(cells.parse_identifier)]
ZoneId = Annotated[str, BeforeValidator(cells.parse_identifier), AfterValidator(str.lower)]
Boolean = Annotated[bool, BeforeValidator(cells.parse_boolean)]
Flag = Annotated[bool, BeforeValidator(cells.parse_flag)]
Year = Annotated[int, BeforeValidator(cells.parse_year)]
Degrees = Annotated[float, BeforeValidator(cells.parse_degrees)]
Kilometres = Annotated[float, BeforeValidator(cells.parse_kilometres)]
Pesos = Annotated[float, BeforeValidator(cells.parse_pesos)]
Date = Annotated[date, BeforeValidator(cells.parse_date)]
Area = Annotated[AreaId, BeforeValidator(partial(cells.parse_choice, AreaId))]
Kind = Annotated[VehicleKind, BeforeValidator(partial(cells.parse_choice, VehicleKind))]
KindList = Annotated[list[VehicleKind], BeforeValidator(partial(cells.parse_choices, VehicleKind))]
Direction = Annotated[RouteDirection, BeforeValidator(partial(cells.parse_choice, RouteDirection))]
Quality = Annotated[PathQuality, BeforeValidator(partial(cells.parse_choice, PathQuality))]
Mode = Annotated[ConnectionMode, BeforeValidator(partial(cells.parse_choice, ConnectionMode))]
Category = Annotated[
    LandmarkCategory, BeforeValidator(partial(cells.parse_choice, LandmarkCategory))
]


class Row(BaseModel):
    """Each field of a subclass is a column. A field with a default is an optional column."""

    row_number: int

    @classmethod
    def get_columns(cls) -> list[str]:
        return [name for name in cls.model_fields if name not in Row.model_fields]

    @classmethod
    def get_required_columns(cls) -> list[str]:
        return [name for name in cls.get_columns() if cls.model_fields[name].is_required()]


class PointRow(Row):
    lat: Degrees
    lng: Degrees

    @property
    def point(self) -> LatLng:
        return self.lat, self.lng

    @property
    def has_point(self) -> bool:
        """False if the lat or lng cell failed to parse."""
        return self.model_fields_set >= {"lat", "lng"}


class PathRow(PointRow):
    street: OptionalText


class TerminalRow(PointRow):
    route_id: Identifier
    name: Text
    stand: Flag = False


class LandmarkRow(PointRow):
    name: Text
    aliases: TextList
    category: Category
    area: Area
    barangay: OptionalText
    major: Boolean
    short_name: OptionalText = None


class RouteRow(Row):
    id: Identifier
    code: Text
    name: Text
    signboard: Text
    area: Area
    vehicle_kinds: KindList
    direction: Direction
    color: Text
    fare_zone: ZoneId
    active: Boolean
    path_quality: Quality
    source: Text
    source_date: Date
    unconfirmed: Flag = False
    unmapped_end: OptionalText = None


class FareRow(Row):
    zone: ZoneId
    vehicle_kind: Kind
    base_fare: Pesos
    base_km: Kilometres
    per_km: Pesos
    min_fare: Pesos
    effective_date: Date
    estimated: Boolean
    source: Text


class AreaRow(Row):
    id: Area
    name: Text


class NoticeRow(Row):
    id: Identifier
    route_ids: TextList
    start_date: Date
    end_date: Date
    text: Text
    source: Text
    text_fil: OptionalText = None
    text_hil: OptionalText = None


class ConnectionRow(Row):
    id: Identifier
    mode: Mode
    place: Text
    place_lat: Degrees
    place_lng: Degrees
    pickup: Text
    pickup_lat: Degrees
    pickup_lng: Degrees
    year: Year
    source: Text
