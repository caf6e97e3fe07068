import shapely

from pakadto.map_pack.compounds import build_compounds
from pakadto.map_pack.extract import Boundary
from pakadto.map_pack.features import list_polygons
from pakadto.map_pack.polygons import build_barangays, encode_polygons
from pakadto.polyline import encode_polyline
from pakadto.schemas.map_pack import RoadClass
from tests.map_pack.support import create_rectangle, create_way, offset_vertices

CAMPUS = create_rectangle((0, 0), (200, 400))
MAIN_ROAD = create_way((-500, -10), (500, -10), road_class=RoadClass.MAJOR)
LONG_SIDE_STREET = create_way((210, -500), (210, 900))
BACK_STREET = create_way((-500, 410), (500, 410))


def test_touching_water_polygons_are_merged(coverage):
    halves = [create_rectangle((0, 0), (50, 100)), create_rectangle((0, 100), (50, 200))]
    whole = [create_rectangle((0, 0), (50, 200))]
    assert encode_polygons(halves, coverage.extent) == encode_polygons(whole, coverage.extent)


def test_island_is_kept_as_a_hole(coverage):
    lake = CAMPUS.difference(create_rectangle((50, 50), (100, 100)))
    [rings] = encode_polygons([lake], coverage.extent)
    assert len(rings) == 2


def test_polygon_too_small_to_see_is_dropped(coverage):
    assert encode_polygons([create_rectangle((0, 0), (10, 10))], coverage.extent) == []


def test_self_intersecting_polygon_is_repaired():
    polygon = shapely.Polygon([(0, 0), (100, 100), (100, 0), (0, 100)])
    assert [part.area for part in list_polygons([polygon])] == [2500, 2500]


def test_barangay_outside_the_areas_is_dropped(coverage):
    boundary = Boundary("Elsewhere", create_rectangle((-9000, 0), (-8000, 1000)))
    assert build_barangays([boundary], coverage) == []


def test_gate_is_at_the_middle_of_the_main_road_frontage():
    [compound] = build_compounds([CAMPUS], [MAIN_ROAD, LONG_SIDE_STREET, BACK_STREET])
    assert compound.gates == encode_polyline(offset_vertices((100, -10)))


def test_gate_is_on_the_longest_frontage_without_a_main_road():
    [compound] = build_compounds([CAMPUS], [LONG_SIDE_STREET, BACK_STREET])
    assert compound.gates == encode_polyline(offset_vertices((210, 200)))


def test_gate_is_across_the_forecourt_without_any_frontage():
    main_road = create_way((-500, -60), (500, -60), road_class=RoadClass.MAJOR)
    [compound] = build_compounds([CAMPUS], [main_road])
    assert compound.gates == encode_polyline(offset_vertices((100, -60)))


def test_street_that_ends_at_the_wall_is_no_frontage():
    assert build_compounds([CAMPUS], [create_way((100, 402), (100, 900))]) == []


def test_playing_field_inside_a_campus_is_no_compound_of_its_own():
    playing_field = create_rectangle((0, 0), (100, 100))
    assert len(build_compounds([playing_field, CAMPUS], [MAIN_ROAD])) == 1
