"""Checks on the files in paths/ and on the terminals along them."""

from collections.abc import Iterator
from itertools import compress, pairwise

import shapely

from pakadto.geometry import measure_distance_m, project_points
from pakadto.schemas.dataset import LatLng, RouteDirection
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import PathRow, TerminalRow
from pakadto.source.table import Table
from pakadto.source.terminals import match_segments, project_onto_segments
from pakadto.validation.coordinates import NEGROS_REGION, Region, build_polygon, check_coordinates

MAX_SEGMENT_LENGTH_M = 2_000
MAX_TERMINAL_DISTANCE_M = 200
MAX_TERMINALS_PER_ROUTE = 50
# The coast is simplified, so a bridge or a seafront road may cut across it.
COAST_MARGIN_M = 50


def check_paths(source: Source, service_area: Region) -> Iterator[Problem]:
    routes = source.routes.select_rows("id", "direction")
    loop_ids = {route.id for route in routes if route.direction is RouteDirection.LOOP}
    sea = (build_polygon(source.sea_outline) or shapely.Polygon()).buffer(-COAST_MARGIN_M)
    shapely.prepare(sea)
    for route_id, path in source.paths.items():
        yield from check_coordinates(path, service_area)
        yield from check_jumps(path, service_area)
        # A segment to a zero or swapped coordinate would cross the sea too.
        if not any(check_coordinates(path, NEGROS_REGION)):
            yield from check_on_land(path, sea)
        if path.is_complete("lat", "lng") and len({row.point for row in path.rows}) < 2:
            yield path.create_problem(None, "a path needs at least 2 distinct points")
        elif route_id in loop_ids and path.rows:
            yield from check_loop_closure(path)


def check_jumps(path: Table[PathRow], service_area: Region) -> Iterator[Problem]:
    for start, end in pairwise(path.rows):
        if not (start.has_point and end.has_point):
            continue
        length_m = measure_distance_m(start.point, end.point)
        # A point outside the service area is already reported, with a more specific cause.
        if length_m > MAX_SEGMENT_LENGTH_M and service_area.contains_all([start.point, end.point]):
            yield path.create_problem(
                end,
                f"point {end.point} is a jump of {length_m:,.0f} m from the previous point "
                f"(limit {MAX_SEGMENT_LENGTH_M:,} m); correct it or add a point between them",
            )


def check_on_land(path: Table[PathRow], sea: shapely.Geometry) -> Iterator[Problem]:
    """Report the first segment of each stretch at sea."""
    if len(path.rows) < 2 or not path.is_complete("lat", "lng"):
        return
    segments = shapely.linestrings(list(pairwise(project_points([row.point for row in path.rows]))))
    was_at_sea = False
    for end, is_at_sea in zip(path.rows[1:], shapely.intersects(sea, segments), strict=True):
        if is_at_sea and not was_at_sea:
            yield path.create_problem(end, f"the path to point {end.point} runs into the sea")
        was_at_sea = is_at_sea


def check_loop_closure(path: Table[PathRow]) -> Iterator[Problem]:
    first, last = path.rows[0], path.rows[-1]
    if first.has_point and last.has_point and first.point != last.point:
        gap_m = measure_distance_m(first.point, last.point)
        yield path.create_problem(
            last,
            f"unclosed loop: the last point {last.point} must repeat the first {first.point}, "
            f"{gap_m:,.0f} m away",
        )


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
