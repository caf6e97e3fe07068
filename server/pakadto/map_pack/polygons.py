"""Prepares water, parks and barangay outlines."""

import shapely

from pakadto.map_pack.coverage import Coverage
from pakadto.map_pack.extract import Boundary
from pakadto.map_pack.features import list_polygons
from pakadto.polyline import encode_polyline
from pakadto.schemas.map_pack import Barangay

SIMPLIFY_TOLERANCE_M = 2
MIN_POLYGON_AREA_M2 = 400


def encode_polygons(polygons: list[shapely.Polygon], extent: shapely.Polygon) -> list[list[str]]:
    """Touching polygons are merged, so that every ring of the water is a real shoreline."""
    merged = shapely.normalize(shapely.intersection(shapely.union_all(polygons), extent))
    return sorted(
        [encode_polyline(ring.coords) for ring in shapely.get_rings(polygon)]
        for polygon in list_polygons([shapely.simplify(merged, SIMPLIFY_TOLERANCE_M)])
        if polygon.area >= MIN_POLYGON_AREA_M2
    )


def build_barangays(boundaries: list[Boundary], coverage: Coverage) -> list[Barangay]:
    barangays = [
        Barangay(
            name=boundary.name,
            area=area,
            outline=encode_polyline(
                boundary.polygon.simplify(SIMPLIFY_TOLERANCE_M).exterior.coords
            ),
        )
        for boundary in boundaries
        if (area := coverage.find_area(boundary.polygon.point_on_surface()))
    ]
    return sorted(barangays, key=lambda barangay: (barangay.area, barangay.name, barangay.outline))
