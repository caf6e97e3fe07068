from pakadto.map_pack.coverage import Coverage
from pakadto.schemas.dataset import AreaId
from pakadto.schemas.map_pack import RoadClass
from tests.map_pack.support import create_way

NEAR_ROUTE = [(0, -1100), (100, -1100)]
IN_AREA = [(0, -3000), (100, -3000)]
OUTSIDE_AREAS = [(-8000, 0), (-8100, 0)]


def test_track_is_kept_only_near_a_route(coverage):
    near_track = create_way(*NEAR_ROUTE, is_track=True)
    far_track = create_way(*IN_AREA, is_track=True)
    assert coverage.select_ways([near_track, far_track]) == [near_track]


def test_local_street_is_kept_throughout_the_areas(coverage):
    inner_street = create_way(*IN_AREA)
    assert coverage.select_ways([inner_street, create_way(*OUTSIDE_AREAS)]) == [inner_street]


def test_main_road_is_kept_outside_the_areas(coverage):
    highway = create_way(*OUTSIDE_AREAS, road_class=RoadClass.MAJOR)
    assert coverage.select_ways([highway]) == [highway]


def test_street_near_a_route_is_kept_outside_the_areas(dataset):
    towns = [area for area in dataset.areas if area.id != AreaId.CITY]
    coverage = Coverage(dataset.model_copy(update={"areas": towns}))
    street = create_way(*NEAR_ROUTE)
    assert coverage.select_ways([street]) == [street]
