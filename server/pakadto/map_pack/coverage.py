"""Decides which part of an extract the pack holds."""

from itertools import compress

import numpy as np
import shapely

from pakadto.geometry import project_points
from pakadto.map_pack.extract import Way
from pakadto.schemas.dataset import AreaId, Dataset
from pakadto.schemas.map_pack import RoadClass

# The longest walk to a route is 800 m; the margin covers walk-only trips near a route.
ROUTE_REACH_M = 1_200
EXTENT_MARGIN_M = 3_000
MAIN_ROAD_CLASSES = frozenset({RoadClass.MAJOR, RoadClass.SECONDARY})


class Coverage:
    """The dataset's areas and routes, in metres."""

    def __init__(self, dataset: Dataset) -> None:
        self._areas = {
            area.id: shapely.Polygon(project_points(area.outline)) for area in dataset.areas
        }
        self._routes = shapely.MultiLineString(
            [project_points(route.path) for route in dataset.routes]
        )
        geometries = [self._routes, *self._areas.values()]
        shapely.prepare(geometries)
        bounding_box = shapely.box(*shapely.total_bounds(geometries))
        self.extent: shapely.Polygon = bounding_box.buffer(EXTENT_MARGIN_M).envelope
        """Nothing outside this rectangle is read."""

    def find_area(self, point: shapely.Point) -> AreaId | None:
        return next((area for area, outline in self._areas.items() if outline.covers(point)), None)

    def select_ways(self, ways: list[Way]) -> list[Way]:
        """Keep every way near a route, the areas' ways except farm tracks, and all main roads."""
        lines = [way.line for way in ways]
        is_near_route = shapely.dwithin(self._routes, lines, ROUTE_REACH_M)
        is_in_area = np.any([shapely.intersects(area, lines) for area in self._areas.values()], 0)
        is_track = np.array([way.is_track for way in ways], dtype=bool)
        is_main_road = np.array([way.road_class in MAIN_ROAD_CLASSES for way in ways], dtype=bool)
        return list(compress(ways, is_near_route | (is_in_area & ~is_track) | is_main_road))
