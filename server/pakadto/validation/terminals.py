"""Checks on the positions in terminals.csv."""

from collections.abc import Iterator
from itertools import compress

from pakadto.schemas.dataset import LatLng
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import TerminalRow
from pakadto.source.terminals import match_segments, project_onto_segments
from pakadto.validation.coordinates import Region, check_coordinates

MAX_TERMINAL_DISTANCE_M = 200
MAX_TERMINALS_PER_ROUTE = 50


def check_terminals(source: Source, service_area: Region) -> Iterator[Problem]:
    yield from check_coordinates(source.terminals, service_area)
    for route_id, rows in source.group_terminals().items():
        if len(rows) > MAX_TERMINALS_PER_ROUTE:
            message = f"route {route_id!r} exceeds the limit of {MAX_TERMINALS_PER_ROUTE} terminals"
            yield source.terminals.create_problem(rows[MAX_TERMINALS_PER_ROUTE], message)
            continue
        if route_id not in source.paths:
            continue
        path = source.paths[route_id]
        terminals = list(compress(rows, service_area.contains_each([row.point for row in rows])))
        if terminals and len(path.rows) >= 2 and path.is_complete("lat", "lng"):
            for terminal, message in find_misplaced_terminals(
                [row.point for row in path.rows], terminals
            ):
                yield source.terminals.create_problem(terminal, message)


def find_misplaced_terminals(
    path: list[LatLng], terminals: list[TerminalRow]
) -> Iterator[tuple[TerminalRow, str]]:
    projections = project_onto_segments(path, [terminal.point for terminal in terminals])
    distances_m = projections.distances_m
    nearest_distances_m = distances_m.min(axis=1)
    # A distant terminal distorts the matching of the others, so their order is not judged.
    are_all_near = nearest_distances_m.max() <= MAX_TERMINAL_DISTANCE_M
    for index, segment_index in enumerate(match_segments(projections)):
        terminal = terminals[index]
        subject = f"terminal {terminal.point} of route {terminal.route_id!r}"
        if nearest_distances_m[index] > MAX_TERMINAL_DISTANCE_M:
            distance = f"{nearest_distances_m[index]:,.0f} m from its path"
            yield terminal, f"{subject} is {distance} (limit {MAX_TERMINAL_DISTANCE_M} m)"
        elif are_all_near and distances_m[index, segment_index] > MAX_TERMINAL_DISTANCE_M:
            yield terminal, f"{subject} is not listed in driving order"
