"""Checks on the rows of each table, and on the references between tables."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta

from pakadto.geometry import measure_distance_m
from pakadto.schemas.dataset import VehicleKind
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import ConnectionRow, FareRow, LandmarkRow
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
MIN_CONNECTION_YEAR = 2000
MIN_CONNECTION_LENGTH_M = 300
ONE_YEAR = timedelta(days=366)


def check_routes(source: Source) -> Iterator[Problem]:
    routes = source.routes
    if not routes.rows and not routes.problems:
        yield routes.create_problem(None, "the table has no routes")
    yield from routes.check_unique("id")
    yield from routes.check_unique("code")
    for route in routes.select_rows("color"):
        if not HEX_COLOR.fullmatch(route.color):
            yield routes.create_problem(route, f"color {route.color!r} must have the form #RRGGBB")
    for route in routes.select_rows("signboard", "unmapped_end"):
        if route.unmapped_end and route.unmapped_end not in route.signboard:
            message = f"unmapped_end {route.unmapped_end!r} is not on signboard {route.signboard!r}"
            yield routes.create_problem(route, message)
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


def check_fares(fares: Table[FareRow], today: date) -> Iterator[Problem]:
    yield from fares.check_unique("zone", "vehicle_kind", "effective_date")
    yield from check_current_fares(fares, today)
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


def check_current_fares(fares: Table[FareRow], today: date) -> Iterator[Problem]:
    if not fares.is_complete("zone", "vehicle_kind", "effective_date"):
        return
    current_keys = {
        (row.zone, row.vehicle_kind) for row in fares.rows if row.effective_date <= today
    }
    for fare in fares.rows:
        if (fare.zone, fare.vehicle_kind) not in current_keys:
            yield fares.create_problem(
                fare,
                f"zone {fare.zone!r} has no {fare.vehicle_kind} rate before {fare.effective_date}; "
                "keep the current rate in a row of its own",
            )


def describe_doubtful_dates(source: Source, today: date) -> Iterator[str]:
    """Yield a warning for each row that is past or far ahead, in case its date is mistyped."""
    current_rows: dict[tuple[str, VehicleKind], FareRow] = {}
    past_rows = [row for row in source.fares.rows if row.effective_date <= today]
    for row in sorted(past_rows, key=lambda row: row.effective_date, reverse=True):
        current = current_rows.setdefault((row.zone, row.vehicle_kind), row)
        if current is not row:
            message = f"unused, because row {current.row_number} has a later effective_date"
            yield str(source.fares.create_problem(row, message))
    for row in source.fares.rows:
        if row.effective_date > today + ONE_YEAR:
            message = f"effective_date {row.effective_date} is over a year ahead"
            yield str(source.fares.create_problem(row, message))
    for notice in source.notices.rows:
        if notice.end_date < today:
            yield str(source.notices.create_problem(notice, f"expired on {notice.end_date}"))
        elif notice.end_date > today + ONE_YEAR:
            message = f"end_date {notice.end_date} is over a year ahead"
            yield str(source.notices.create_problem(notice, message))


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


def check_notices(source: Source) -> Iterator[Problem]:
    notices = source.notices
    yield from notices.check_unique("id")
    for notice in notices.select_rows("start_date", "end_date"):
        if notice.end_date < notice.start_date:
            message = f"end_date {notice.end_date} is before start_date {notice.start_date}"
            yield notices.create_problem(notice, message)
    if source.routes.is_complete("id"):
        route_ids = {route.id for route in source.routes.rows}
        for notice in notices.select_rows("route_ids"):
            for route_id in sorted(set(notice.route_ids) - route_ids):
                message = f'{route_id!r} is not an id in routes.csv; join several ids with "|"'
                yield notices.create_problem(notice, message)


def check_connections(
    connections: Table[ConnectionRow], service_area: Region, today: date
) -> Iterator[Problem]:
    yield from connections.check_unique("id")
    yield from check_coordinates(connections, service_area, "place_")
    yield from check_coordinates(connections, service_area, "pickup_")
    for row in connections.select_rows("year"):
        if not MIN_CONNECTION_YEAR <= row.year <= today.year:
            message = f"year {row.year} must be between {MIN_CONNECTION_YEAR} and the current year"
            yield connections.create_problem(row, message)
    for row in connections.select_rows("place_lat", "place_lng", "pickup_lat", "pickup_lng"):
        place, pickup = (row.place_lat, row.place_lng), (row.pickup_lat, row.pickup_lng)
        if measure_distance_m(place, pickup) < MIN_CONNECTION_LENGTH_M:
            message = f"pickup {pickup} is within {MIN_CONNECTION_LENGTH_M} m of place {place}"
            yield connections.create_problem(row, message)
