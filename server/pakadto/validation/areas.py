"""Checks on areas.csv and the outlines."""

from collections.abc import Iterator

import shapely

from pakadto.geometry import project_points
from pakadto.schemas.dataset import AreaId
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import PointRow
from pakadto.source.table import Table
from pakadto.validation.coordinates import NEGROS_REGION, Region, check_coordinates
from pakadto.validation.duplicates import check_unique

MIN_RING_POINT_COUNT = 4
# Outlines are coarse, and a route may cross a neighbouring town's corner.
SERVICE_AREA_MARGIN_M = 1_000


def check_areas(source: Source) -> Iterator[Problem]:
    yield from check_unique(source.areas, "id")
    if source.areas.is_complete("id"):
        for area in sorted(set(AreaId) - {row.id for row in source.areas.rows}):
            yield source.areas.create_problem(None, f"no row has id '{area}'")
    for outline in [*source.outlines.values(), source.sea_outline]:
        yield from check_outline(outline)


def check_outline(outline: Table[PointRow]) -> Iterator[Problem]:
    coordinate_problems = list(check_coordinates(outline, NEGROS_REGION))
    yield from coordinate_problems
    if coordinate_problems or not outline.is_complete("lat", "lng"):
        return
    points = [row.point for row in outline.rows]
    if len(points) < MIN_RING_POINT_COUNT:
        message = f"an outline needs at least {MIN_RING_POINT_COUNT} points, found {len(points)}"
        yield outline.create_problem(None, message)
    elif points[0] != points[-1]:
        message = f"unclosed outline: the last point {points[-1]} must repeat the first {points[0]}"
        yield outline.create_problem(outline.rows[-1], message)
    elif not (polygon := shapely.Polygon(points)).is_valid:
        yield outline.create_problem(None, f"invalid outline: {shapely.is_valid_reason(polygon)}")


def build_service_area(source: Source) -> Region:
    """Return the areas with a margin, or the whole region while an outline is invalid."""
    outlines = source.outlines.values()
    if any(outline.problems or any(check_outline(outline)) for outline in outlines):
        return NEGROS_REGION
    polygons = [
        shapely.Polygon(project_points([row.point for row in outline.rows])) for outline in outlines
    ]
    return Region("the service area", shapely.union_all(polygons).buffer(SERVICE_AREA_MARGIN_M))
