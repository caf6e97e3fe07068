"""Checks on the area outlines, and on coordinates that lie outside them."""

from collections.abc import Iterator, Sequence
from operator import attrgetter

import shapely

from pakadto.geometry import project_points
from pakadto.schemas.dataset import MIN_RING_VERTEX_COUNT, AreaId, LatLng
from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.source.rows import PointRow, Row
from pakadto.source.table import Table

# Outlines are coarse, and a route may cross a neighbouring town's corner.
SERVICE_AREA_MARGIN_M = 1_000
LANDMARK_AREA_MARGIN_M = 100


class Region:
    """An area in which coordinates are plausible. `geometry` is in projected metres."""

    def __init__(self, name: str, geometry: shapely.Geometry) -> None:
        self.name = name
        self._geometry = geometry
        shapely.prepare(geometry)

    def contains_each(self, points: Sequence[LatLng]) -> list[bool]:
        flags: list[bool] = shapely.contains_xy(self._geometry, project_points(points)).tolist()
        return flags

    def contains_all(self, points: Sequence[LatLng]) -> bool:
        return all(self.contains_each(points))


NEGROS_REGION = Region(
    "the Negros region", shapely.box(*project_points([(8, 121), (13, 125)]).flat)
)


def check_coordinates(
    table: Table[Row], region: Region, column_prefix: str = ""
) -> Iterator[Problem]:
    columns = (f"{column_prefix}lat", f"{column_prefix}lng")
    rows = table.select_rows(*columns)
    points = list(map(attrgetter(*columns), rows))
    for row, point, is_inside in zip(rows, points, region.contains_each(points), strict=True):
        if not is_inside:
            yield table.create_problem(row, describe_outlier(point, region))


def describe_outlier(point: LatLng, region: Region) -> str:
    """Name the likeliest cause of a `point` outside `region`."""
    lat, lng = point
    if lat == 0 or lng == 0:
        return f"point {point} has a zero coordinate"
    if NEGROS_REGION.contains_all([(lng, lat)]):
        return f"point {point} has lat and lng swapped"
    return f"point {point} is outside {region.name}"


def check_areas(source: Source) -> Iterator[Problem]:
    yield from source.areas.check_unique("id")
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
    if len(points) < MIN_RING_VERTEX_COUNT:
        message = f"an outline needs at least {MIN_RING_VERTEX_COUNT} points, found {len(points)}"
        yield outline.create_problem(None, message)
    elif points[0] != points[-1]:
        message = f"unclosed outline: the last point {points[-1]} must repeat the first {points[0]}"
        yield outline.create_problem(outline.rows[-1], message)
    elif not (polygon := shapely.Polygon(points)).is_valid:
        yield outline.create_problem(None, f"invalid outline: {shapely.is_valid_reason(polygon)}")


def build_polygon(outline: Table[PointRow]) -> shapely.Polygon | None:
    """Return `outline` in projected metres, or None if it is invalid."""
    if outline.problems or any(check_outline(outline)):
        return None
    return shapely.Polygon(project_points([row.point for row in outline.rows]))


def build_service_area(source: Source) -> Region:
    """Return the areas with a margin, or the whole region while an outline is invalid."""
    polygons = [build_polygon(outline) for outline in source.outlines.values()]
    if None in polygons:
        return NEGROS_REGION
    return Region("the service area", shapely.union_all(polygons).buffer(SERVICE_AREA_MARGIN_M))


def check_landmark_areas(source: Source, service_area: Region) -> Iterator[Problem]:
    for area, outline in source.outlines.items():
        if (polygon := build_polygon(outline)) is None:
            continue
        region = Region(f"its area '{area}'", polygon.buffer(LANDMARK_AREA_MARGIN_M))
        rows = [
            row
            for row in source.landmarks.select_rows("name", "lat", "lng", "area")
            if row.area is area
        ]
        for row, is_inside in zip(
            rows, region.contains_each([row.point for row in rows]), strict=True
        ):
            # A point outside the service area is already reported, with a more specific cause.
            if not is_inside and service_area.contains_all([row.point]):
                message = f"landmark {row.name!r} at {row.point} is outside {region.name}"
                yield source.landmarks.create_problem(row, message)
