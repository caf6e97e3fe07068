"""Finds the likely gates of campuses, malls and the like. Maps rarely record the real ones."""

import shapely

from pakadto.map_pack.coverage import MAIN_ROAD_CLASSES
from pakadto.map_pack.extract import Way
from pakadto.map_pack.features import list_lines, list_polygons
from pakadto.polyline import encode_polyline
from pakadto.schemas.map_pack import Compound, RoadClass

INSET_M = 20
SIMPLIFY_TOLERANCE_M = 4
MAX_SETBACK_M = 25
# A mall is often outlined without the car park in front of it.
MAX_FORECOURT_DEPTH_M = 80
# Longer than the part of a street that only passes a corner or ends at the wall.
MIN_FRONTAGE_M = 2 * MAX_SETBACK_M + 10


def build_compounds(polygons: list[shapely.Polygon], ways: list[Way]) -> list[Compound]:
    ways = [way for way in ways if not way.is_private]
    main_roads = shapely.STRtree([way.line for way in ways if way.road_class in MAIN_ROAD_CLASSES])
    local_roads = shapely.STRtree([way.line for way in ways if way.road_class == RoadClass.LOCAL])
    compounds = []
    for polygon in drop_nested_polygons(polygons):
        frontages = (
            find_frontages(polygon, main_roads, MAX_SETBACK_M)
            # Of the local streets, all but the longest run along back and side walls.
            or find_frontages(polygon, local_roads, MAX_SETBACK_M)[:1]
            or find_frontages(polygon, main_roads, MAX_FORECOURT_DEPTH_M)[:1]
        )
        gates = [frontage.interpolate(0.5, normalized=True).coords[0] for frontage in frontages]
        interiors = list_polygons([polygon.buffer(-INSET_M).simplify(SIMPLIFY_TOLERANCE_M)])
        compounds += [
            Compound(outline=encode_polyline(part.exterior.coords), gates=encode_polyline(gates))
            for part in interiors
            if gates
        ]
    return sorted(compounds, key=lambda compound: compound.outline)


def drop_nested_polygons(polygons: list[shapely.Polygon]) -> list[shapely.Polygon]:
    """Drop each polygon whose centre is in a larger one, such as a campus's own playing field."""
    polygons = sorted(polygons, key=shapely.area, reverse=True)
    tree = shapely.STRtree(polygons)
    return [
        polygon
        for index, polygon in enumerate(polygons)
        if all(tree.query(polygon.point_on_surface(), "within") >= index)
    ]


def find_frontages(
    polygon: shapely.Polygon, roads: shapely.STRtree, max_distance_m: float
) -> list[shapely.LineString]:
    """Return the stretches of `roads` that run along or through `polygon`, longest first."""
    surroundings = polygon.buffer(max_distance_m)
    nearby_roads = roads.geometries[roads.query(surroundings)]
    pieces = shapely.GeometryCollection(list(shapely.intersection(nearby_roads, surroundings)))
    stretches = sorted(list_lines(shapely.line_merge(pieces)), key=shapely.length, reverse=True)
    return [stretch for stretch in stretches if stretch.length >= MIN_FRONTAGE_M]
