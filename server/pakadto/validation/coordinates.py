"""Zero, swapped and out-of-area coordinates."""

from collections.abc import Iterator, Sequence

import shapely

from pakadto.geometry import project_points
from pakadto.schemas.dataset import LatLng
from pakadto.source.problems import Problem
from pakadto.source.rows import PointRow
from pakadto.source.table import Table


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


def check_coordinates(table: Table[PointRow], region: Region) -> Iterator[Problem]:
    rows = table.select_rows("lat", "lng")
    for row, is_inside in zip(rows, region.contains_each([row.point for row in rows]), strict=True):
        if not is_inside:
            yield table.create_problem(row, describe_outlier(row.point, region))


def describe_outlier(point: LatLng, region: Region) -> str:
    """Name the likeliest cause of a `point` outside `region`."""
    lat, lng = point
    if lat == 0 or lng == 0:
        return f"point {point} has a zero coordinate"
    if NEGROS_REGION.contains_all([(lng, lat)]):
        return f"point {point} has lat and lng swapped"
    return f"point {point} is outside {region.name}"
