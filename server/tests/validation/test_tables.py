import pytest

from tests.support import list_problems, replace_text


def test_duplicate_route_id(source):
    replace_text(source / "routes.csv", "straight,2", "square,2")
    assert "routes.csv, row 3: duplicate id 'square', also in row 2" in list_problems(source)


def test_duplicate_route_code_ignores_case(source):
    replace_text(source / "routes.csv", "square,1", "square,3B")
    replace_text(source / "routes.csv", "straight,2", "straight,3b")
    assert list_problems(source) == ["routes.csv, row 3: duplicate code '3b', also in row 2"]


@pytest.mark.parametrize("color", ["red", "112233", "#123", "#11223G"])
def test_invalid_color(source, color):
    replace_text(source / "routes.csv", "#112233", color)
    assert list_problems(source) == [
        f"routes.csv, row 2: color '{color}' must have the form #RRGGBB"
    ]


def test_unknown_keyword_lists_the_choices(source):
    replace_text(source / "routes.csv", ",loop,", ",circle,")
    assert list_problems(source) == [
        "routes.csv, row 2: direction 'circle' must be one of: loop, bidirectional, oneway"
    ]


def test_vehicle_kind_without_a_fare_rule_in_its_zone(source):
    replace_text(source / "fares.csv", "city,modern", "silay,modern")
    assert list_problems(source) == [
        "routes.csv, row 2: vehicle kind 'modern' has no fare rule in zone 'city'"
    ]


def test_duplicate_fare_rule(source):
    replace_text(source / "fares.csv", "city,modern", "city,traditional")
    expected = "fares.csv, row 3: duplicate zone 'city' and vehicle_kind 'traditional' and effective_date '2023-10-08', also in row 2"
    assert expected in list_problems(source)


def test_modern_minimum_under_15_pesos(source):
    replace_text(source / "fares.csv", "2.20,15.00", "2.20,14.75")
    assert list_problems(source) == [
        "fares.csv, row 3: min_fare 14.75 is under the modern minimum of 15 pesos"
    ]


def test_fare_without_its_decimal_point(source):
    replace_text(source / "fares.csv", "1.80", "180")
    assert list_problems(source) == ["fares.csv, row 2: per_km 180 must be between 0 and 15"]


def test_misnamed_path_file(source):
    (source / "paths/square.csv").rename(source / "paths/sqare.csv")
    assert list_problems(source) == [
        "paths/sqare.csv: route 'sqare' is not in routes.csv",
        "routes.csv, row 2: route 'square' has no path file paths/square.csv",
    ]


def test_terminal_of_an_unknown_route(source):
    replace_text(source / "terminals.csv", "square,North", "sqare,North")
    assert list_problems(source) == ["terminals.csv, row 3: route 'sqare' is not in routes.csv"]


def test_route_without_terminals(source):
    replace_text(
        source / "terminals.csv", "square,South,10.66,122.95\nsquare,North,10.67,122.96", ""
    )
    assert list_problems(source) == [
        "routes.csv, row 2: route 'square' has no terminal in terminals.csv"
    ]


def test_missing_area(source):
    replace_text(source / "areas.csv", "silay,Silay", "")
    assert list_problems(source) == ["areas.csv: no row has id 'silay'"]


def test_duplicate_landmark(source):
    replace_text(
        source / "landmarks.csv",
        "Market,,market,10.745,122.971,talisay",
        "MALL,,mall,10.665,122.9512,city",
    )
    assert list_problems(source) == [
        "landmarks.csv, row 3: duplicate landmark 'Test MALL', also in row 2"
    ]


def test_distant_landmarks_may_share_a_name(source):
    replace_text(source / "landmarks.csv", "Test Market", "Test Mall")
    assert list_problems(source) == []


@pytest.mark.parametrize(
    "name", ["DoÃ±a", "DOÃ\u2018A", "Do√±a", "Lopueâ€™s", "â\u201a±13", "Do\ufffda", "Do?a"]
)
def test_text_saved_in_a_wrong_encoding(source, name):
    replace_text(source / "landmarks.csv", "Test Mall", name)
    (problem,) = list_problems(source)
    assert "a wrong encoding" in problem


@pytest.mark.parametrize("name", ["DOÑA", "“CAFÉ”", "São Ângelo", "₱13 Store", "site.ph/page?id=1"])
def test_correctly_encoded_text(source, name):
    replace_text(source / "landmarks.csv", "Test Mall", name)
    assert list_problems(source) == []
