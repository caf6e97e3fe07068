"""Checks on routes.csv and on what each route needs from the other tables."""

import re
from collections.abc import Iterator

from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.validation.duplicates import check_unique

HEX_COLOR = re.compile(r"#[0-9A-Fa-f]{6}")


def check_routes(source: Source) -> Iterator[Problem]:
    routes = source.routes
    if not routes.rows and not routes.problems:
        yield routes.create_problem(None, "the table has no routes")
    yield from check_unique(routes, "id")
    yield from check_unique(routes, "code")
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
