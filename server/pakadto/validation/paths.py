"""Checks on the files in paths/."""

from collections.abc import Iterator
from itertools import pairwise

from pakadto.geometry import measure_distance_m
from pakadto.schemas.dataset import RouteDirection
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import PathRow
from pakadto.source.table import Table
from pakadto.validation.coordinates import Region, check_coordinates

MAX_SEGMENT_LENGTH_M = 2_000


def check_paths(source: Source, service_area: Region) -> Iterator[Problem]:
    routes = source.routes.select_rows("id", "direction")
    loop_ids = {route.id for route in routes if route.direction is RouteDirection.LOOP}
    for route_id, path in source.paths.items():
        yield from check_coordinates(path, service_area)
        yield from check_jumps(path, service_area)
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


def check_loop_closure(path: Table[PathRow]) -> Iterator[Problem]:
    first, last = path.rows[0], path.rows[-1]
    if first.has_point and last.has_point and first.point != last.point:
        gap_m = measure_distance_m(first.point, last.point)
        yield path.create_problem(
            last,
            f"unclosed loop: the last point {last.point} must repeat the first {first.point}, "
            f"{gap_m:,.0f} m away",
        )
