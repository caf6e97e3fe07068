from dataclasses import replace

import pytest
import shapely

from pakadto.geometry import project_points
from pakadto.map_pack.extract import Boundary, Extract, Place
from pakadto.map_pack.places import build_places
from pakadto.schemas.dataset import LandmarkCategory
from tests.map_pack.support import create_place, create_rectangle

SCHOOL = LandmarkCategory.SCHOOL
CENTRO = Boundary("Centro", create_rectangle((-100, -100), (100, 100)))
BESIDE_TEST_MALL = shapely.Point(project_points([(10.6655, 122.951)]))


@pytest.fixture
def select_places(dataset, coverage):
    def select(*places):
        extract = Extract(
            ways=[],
            places=list(places),
            barangays=[CENTRO],
            water=[],
            parks=[],
            compounds=[],
            attribution="",
        )
        return build_places(extract, dataset, coverage)

    return select


def list_names(places):
    return [place.name for place in places]


def test_place_gets_its_area_and_barangay(select_places):
    [place] = select_places(create_place("Sunrise Bakery"))
    assert (place.lat, place.lng, place.area, place.barangay) == (10.66, 122.95, "city", "Centro")


def test_place_outside_the_areas_is_dropped(select_places):
    assert select_places(create_place("Sunrise Bakery", north_m=-8000)) == []


@pytest.mark.parametrize(
    "name", ["V1234", "17", "my house", "Basketball Court", "Sari-Sari Store", "Centro", "商店"]
)
def test_name_that_identifies_no_place_is_dropped(select_places, name):
    assert select_places(create_place(name)) == []


@pytest.mark.parametrize("name", ["BDO", "7-Eleven", "Zone 2 Covered Court", "Nena's Store"])
def test_short_or_partly_generic_name_is_kept(select_places, name):
    assert list_names(select_places(create_place(name))) == [name]


@pytest.mark.parametrize(
    "variant",
    ["DONA SANTA ANA ACADEMY", "Doña Sta. Ana Academy", "Doña Santa Ana Acadmy", "Santa Ana"],
)
def test_variants_of_one_site_keep_the_longest_name(select_places, variant):
    full_name = "Doña Santa Ana Academy, Inc."
    places = select_places(create_place(variant, 0, SCHOOL), create_place(full_name, 200, SCHOOL))
    assert list_names(places) == [full_name]


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [("Luna Elementary School", "Luna High School"), ("Luna School", "Luna School II")],
)
def test_neighbors_with_similar_names_are_kept(select_places, first_name, second_name):
    places = select_places(
        create_place(first_name, 0, SCHOOL), create_place(second_name, 50, SCHOOL)
    )
    assert list_names(places) == [first_name, second_name]


def test_branches_of_a_chain_are_kept(select_places):
    assert len(select_places(create_place("Star Burger", 0), create_place("Star Burger", 150))) == 2


def test_shops_of_one_building_are_kept(select_places):
    assert len(select_places(create_place("Star Burger"), create_place("Sunrise Bakery"))) == 2


@pytest.mark.parametrize("name", ["Test Mall", "Test Mall Bacolod", "The Mall"])
def test_dataset_landmark_is_not_repeated(select_places, name):
    assert select_places(Place(name, LandmarkCategory.MALL, BESIDE_TEST_MALL)) == []


def test_shop_named_after_a_landmark_is_kept(select_places):
    shop = Place("Star Burger Test Mall", LandmarkCategory.FOOD, BESIDE_TEST_MALL)
    assert list_names(select_places(shop)) == [shop.name]


def test_one_character_numeral_is_spelled_out(select_places):
    assert list_names(select_places(create_place("Luna Hall \u2162"))) == ["Luna Hall III"]


def test_lowercase_name_is_capitalized(select_places):
    assert list_names(select_places(create_place("nena's car rental"))) == ["Nena's Car Rental"]


def test_name_of_a_merged_record_becomes_an_alias(select_places):
    [place] = select_places(
        create_place("Luna Elementary School", 0, SCHOOL), create_place("Paaralang Luna", 5, SCHOOL)
    )
    assert place.aliases == ["Paaralang Luna"]


def test_alternative_name_replaces_a_generic_name(select_places):
    market = replace(create_place("Public Market"), aliases=("Tinda Luna",))
    assert list_names(select_places(market)) == ["Tinda Luna"]


def test_alternative_name_that_a_landmark_lacks_is_kept(select_places):
    mall = Place("Test Mall", LandmarkCategory.MALL, BESIDE_TEST_MALL, ("The Mall", "Luna Arcade"))
    assert list_names(select_places(mall)) == ["Luna Arcade"]
