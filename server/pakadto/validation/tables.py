"""Checks on the rows of routes.csv, fares.csv and landmarks.csv, and on their references."""

import re
from collections import defaultdict
from collections.abc import Iterator

from pakadto.geometry import measure_distance_m
from pakadto.schemas.dataset import VehicleKind
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import FareRow, LandmarkRow
from pakadto.source.table import Table
from pakadto.validation.coordinates import Region, check_coordinates

HEX_COLOR = re.compile(r"#[0-9A-Fa-f]{6}")
MIN_MODERN_FARE_PESOS = 15
# Wide enough for any jeepney fare, narrow enough to catch a lost decimal point.
PLAUSIBLE_RANGES = {
    "base_fare": (1, 200),
    "min_fare": (1, 200),
    "per_km": (0, 15),
    "base_km": (0, 100),
}
# Branches of a chain, and barangays of different towns, share a name but not a position.
MAX_DUPLICATE_DISTANCE_M = 100


def check_routes(source: Source) -> Iterator[Problem]:
    routes = source.routes
    if not routes.rows and not routes.problems:
        yield routes.create_problem(None, "the table has no routes")
    yield from routes.check_unique("id")
    yield from routes.check_unique("code")
    for route in routes.select_rows("color"):
        if not HEX_COLOR.fullmatch(route.color):
            yield routes.create_problem(route, f"color {route.color!r} must have the form #RRGGBB")
    yield from check_fare_references(source)
    yield from check_path_references(source)
    yield from check_terminal_references(source)


def check_fare_references(source: Source) -> Iterator[Problem]:
    if not source.fares.is_complete("zone", "vehicle_kind"):
        return
    fare_keys = {(fare.zone, fare.vehicle_kind) for fare in source.fares.rows}
    for route in source.routes.select_rows("fare_zone", "vehicle_kinds"):
        for kind in route.vehicle_kinds:
            if (route.fare_zone, kind) not in fare_keys:
                message = f"vehicle kind '{kind}' has no fare rule in zone {route.fare_zone!r}"
                yield source.routes.create_problem(route, message)


def check_path_references(source: Source) -> Iterator[Problem]:
    for route in source.routes.select_rows("id"):
        if route.id not in source.paths:
            message = f"route {route.id!r} has no path file paths/{route.id}.csv"
            yield source.routes.create_problem(route, message)
    if source.routes.is_complete("id"):
        for route_id in source.paths.keys() - {route.id for route in source.routes.rows}:
            message = f"route {route_id!r} is not in routes.csv"
            yield source.paths[route_id].create_problem(None, message)


def check_terminal_references(source: Source) -> Iterator[Problem]:
    if source.terminals.is_complete("route_id"):
        referenced_ids = {terminal.route_id for terminal in source.terminals.rows}
        for route in source.routes.select_rows("id"):
            if route.id not in referenced_ids:
                message = f"route {route.id!r} has no terminal in terminals.csv"
                yield source.routes.create_problem(route, message)
    if source.routes.is_complete("id"):
        route_ids = {route.id for route in source.routes.rows}
        for terminal in source.terminals.select_rows("route_id"):
            if terminal.route_id not in route_ids:
                message = f"route {terminal.route_id!r} is not in routes.csv"
                yield source.terminals.create_problem(terminal, message)


def check_fares(fares: Table[FareRow]) -> Iterator[Problem]:
    yield from fares.check_unique("zone", "vehicle_kind")
    for column, (minimum, maximum) in PLAUSIBLE_RANGES.items():
        for fare in fares.select_rows(column):
            value = getattr(fare, column)
            if not minimum <= value <= maximum:
                message = f"{column} {value:g} must be between {minimum} and {maximum}"
                yield fares.create_problem(fare, message)
    for fare in fares.select_rows("vehicle_kind", "min_fare"):
        if fare.vehicle_kind is VehicleKind.MODERN and fare.min_fare < MIN_MODERN_FARE_PESOS:
            minimum_fare = f"the modern minimum of {MIN_MODERN_FARE_PESOS} pesos"
            yield fares.create_problem(fare, f"min_fare {fare.min_fare:g} is under {minimum_fare}")


def check_landmarks(landmarks: Table[LandmarkRow], service_area: Region) -> Iterator[Problem]:
    if not landmarks.rows and not landmarks.problems:
        yield landmarks.create_problem(None, "the table has no landmarks")
    yield from check_coordinates(landmarks, service_area)
    rows_by_name: dict[str, list[LandmarkRow]] = defaultdict(list)
    for row in landmarks.select_rows("name", "lat", "lng"):
        earlier_rows = rows_by_name[row.name.casefold()]
        for earlier_row in earlier_rows:
            if measure_distance_m(earlier_row.point, row.point) <= MAX_DUPLICATE_DISTANCE_M:
                message = f"duplicate landmark {row.name!r}, also in row {earlier_row.row_number}"
                yield landmarks.create_problem(row, message)
                break
        earlier_rows.append(row)
