"""The columns of each source table."""

from datetime import date
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator

from pakadto.schemas.dataset import (
    AreaId,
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
RouteId = Annotated[str, BeforeValidator(cells.parse_identifier)]
ZoneId = Annotated[str, BeforeValidator(cells.parse_identifier), AfterValidator(str.lower)]
Boolean = Annotated[bool, BeforeValidator(cells.parse_boolean)]
Degrees = Annotated[float, BeforeValidator(cells.parse_degrees)]
Kilometres = Annotated[float, BeforeValidator(cells.parse_kilometres)]
Pesos = Annotated[float, BeforeValidator(cells.parse_pesos)]
Date = Annotated[date, BeforeValidator(cells.parse_date)]
Area = Annotated[AreaId, BeforeValidator(partial(cells.parse_choice, AreaId))]
Kind = Annotated[VehicleKind, BeforeValidator(partial(cells.parse_choice, VehicleKind))]
KindList = Annotated[list[VehicleKind], BeforeValidator(partial(cells.parse_choices, VehicleKind))]
Direction = Annotated[RouteDirection, BeforeValidator(partial(cells.parse_choice, RouteDirection))]
Quality = Annotated[PathQuality, BeforeValidator(partial(cells.parse_choice, PathQuality))]
Category = Annotated[
    LandmarkCategory, BeforeValidator(partial(cells.parse_choice, LandmarkCategory))
]


class Row(BaseModel):
    """Each field of a subclass is a required column."""

    row_number: int

    @classmethod
    def get_columns(cls) -> list[str]:
        return [name for name in cls.model_fields if name not in Row.model_fields]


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
    route_id: RouteId
    name: Text


class LandmarkRow(PointRow):
    name: Text
    aliases: TextList
    category: Category
    area: Area
    barangay: OptionalText
    major: Boolean


class RouteRow(Row):
    id: RouteId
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
