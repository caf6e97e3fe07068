from datetime import date

import pytest

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import create_release, dump_content
from pakadto.source.compiler import build_dataset, load_valid_source
from pakadto.suspicious_changes.releases import find_suspicious_changes
from tests.support import TODAY, append_rows, replace_text


def compile_on(source, today=TODAY):
    return dump_content(build_dataset(load_valid_source(source, today), today))


def list_warnings(old, new, kind=ArtifactKind.DATASET):
    return find_suspicious_changes(
        create_release(kind, old, 1, TODAY), create_release(kind, new, 2, TODAY)
    )


def repeat_first_item(content, collection, key, count, **fields):
    first = content[collection][0]
    return {**content, collection: [{**first, key: str(index), **fields} for index in range(count)]}


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected"),
    [
        (
            "fares.csv",
            "15.00",
            "150",
            "fare rule city-modern: base_fare 15 -> 150 is a change of over 25%",
        ),
        (
            "fares.csv",
            "1.80",
            ".18",
            "fare rule city-traditional: per_km 1.8 -> 0.18 is a change of over 25%",
        ),
        (
            "fares.csv",
            "base_km,per_km",
            "per_km,base_km",
            "fare rule city-modern: base_km 4 -> 2.2 is a change of over 25%",
        ),
        (
            "fares.csv",
            "13.00",
            "16",
            "fare zone city: the modern base_fare is below the traditional one",
        ),
        ("routes.csv", ",loop,", ",oneway,", "route 1 Square Loop: direction loop -> oneway"),
        ("landmarks.csv", "10.665", "10.656", "landmark Test Mall moved 996 m"),
    ],
)
def test_mistyped_cell(source, bundled_content, file_name, old, new, expected):
    replace_text(source / file_name, old, new)
    assert list_warnings(bundled_content, compile_on(source))[0] == expected


@pytest.mark.parametrize(
    ("file_name", "old", "new"),
    [
        ("fares.csv", "1.80", "2.25"),
        ("routes.csv", "city,yes", "city,no"),
        ("landmarks.csv", "10.665", "10.669"),
        ("landmarks.csv", "Test Mall", "Renamed Mall"),
        ("paths/straight.csv", "10.69,122.97", "10.69,122.972"),
    ],
)
def test_routine_edit_is_not_suspicious(source, bundled_content, file_name, old, new):
    replace_text(source / file_name, old, new)
    assert list_warnings(bundled_content, compile_on(source)) == []


def test_invalid_baseline_is_reported_as_a_warning(bundled_content):
    old = {**bundled_content, "routes": [{**bundled_content["routes"][0], "color": "red"}]}
    (warning,) = list_warnings(old, bundled_content)
    assert warning.startswith("the changes are not checked, because dataset version 1 is not")


def test_upcoming_fare_is_compared_with_the_rate_before_it(source, bundled_content):
    append_rows(source / "fares.csv", "city,modern,170,4,2.4,17,2028-01-01,no,Test")
    assert list_warnings(bundled_content, compile_on(source)) == [
        "fare rule city-modern-2028-01-01: base_fare 15 -> 170 is a change of over 25%"
    ]


def test_confirmed_fare_is_not_suspicious_again_when_it_takes_effect(source):
    append_rows(source / "fares.csv", "city,modern,30,4,2.4,17,2028-01-01,no,Test")
    assert list_warnings(compile_on(source), compile_on(source, date(2028, 1, 1))) == []


def test_fare_of_a_new_zone_is_compared_with_an_existing_zone(source, bundled_content):
    append_rows(source / "fares.csv", "silay,traditional,140,4,2,14,2023-10-08,yes,Test")
    assert list_warnings(bundled_content, compile_on(source)) == [
        "fare rule silay-traditional: base_fare 13 -> 140 is a change of over 25%"
    ]


def test_route_moved_to_a_more_expensive_zone(source):
    append_rows(source / "fares.csv", "express,traditional,50,4,2,14,2023-10-08,yes,Test")
    old = compile_on(source)
    replace_text(source / "routes.csv", "#AABBCC,city", "#AABBCC,express")
    assert "base_fare 13 -> 50" in list_warnings(old, compile_on(source))[0]


def test_removed_and_suspended_routes_count_together(bundled_content):
    new = {**bundled_content, "routes": [{**bundled_content["routes"][0], "active": False}]}
    assert list_warnings(bundled_content, new) == ["2 route(s) removed or suspended: 1, 2"]


def test_route_column_filled_down(bundled_content):
    old = repeat_first_item(bundled_content, "routes", "id", 6)
    new = repeat_first_item(bundled_content, "routes", "id", 6, signboard="Start - End")
    assert list_warnings(old, new) == ["signboard changed on 6 routes"]


def test_landmark_column_cleared(bundled_content):
    old = repeat_first_item(bundled_content, "landmarks", "name", 50)
    new = repeat_first_item(bundled_content, "landmarks", "name", 50, aliases=[])
    assert list_warnings(old, new) == ["aliases changed on 50 landmarks"]


def test_many_landmarks_removed(bundled_content):
    old = repeat_first_item(bundled_content, "landmarks", "name", 10, lat=10.7)
    assert list_warnings(old, bundled_content) == ["10 landmarks removed: 0, 1, 2, 3, 4, ..."]


def test_new_branch_is_not_a_moved_landmark(source, bundled_content):
    append_rows(source / "landmarks.csv", "Test Mall,,mall,10.61,122.951,city,,no")
    assert list_warnings(bundled_content, compile_on(source)) == []


def test_map_pack_from_a_smaller_extract():
    old, new = (
        {"streetGroups": [{"paths": [""] * count}], "places": [], "barangays": []}
        for count in (100, 74)
    )
    assert list_warnings(old, new, ArtifactKind.MAP_PACK) == ["streets fall from 100 to 74"]


def test_rate_under_a_misspelt_zone(bundled_content):
    rules = bundled_content["fareRules"]
    misspelt_rule = {**rules[0], "id": "ctiy-modern", "zoneId": "ctiy"}
    content = {**bundled_content, "fareRules": [*rules, misspelt_rule]}
    expected = "fare zone ctiy is new, and is no route's fare_zone"
    assert list_warnings(bundled_content, content) == [expected]
