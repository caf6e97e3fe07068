from pakadto.source.compiler import compile_dataset
from pakadto.source.terminals import locate_terminals
from tests.support import compile_content, replace_text


def test_route_has_the_wire_format(source):
    assert compile_content(source)["routes"][1] == {
        "id": "straight",
        "code": "2",
        "name": "Straight Line",
        "signboard": "Start - End",
        "area": "city",
        "vehicleKinds": ["traditional"],
        "path": [[10.68, 122.97], [10.69, 122.97], [10.7, 122.97]],
        "direction": "bidirectional",
        "color": "#AABBCC",
        "fareZoneId": "city",
        "active": True,
        "terminals": [{"name": "Start", "pathIndex": 0}, {"name": "End", "pathIndex": 2}],
        "streets": [{"name": "Doña Street", "startIndex": 0}],
        "pathQuality": "estimated",
        "source": "Test fixture",
        "sourceDate": "2026-01-26",
    }


def test_fare_rule_has_the_wire_format(source):
    replace_text(source / "fares.csv", "1.80,13.00", "1.80,14.00")
    assert compile_content(source)["fareRules"][1] == {
        "id": "city-traditional",
        "zoneId": "city",
        "vehicleKind": "traditional",
        "baseFare": 13,
        "baseKm": 4,
        "perKm": 1.8,
        "minFare": 14,
        "effectiveDate": "2023-10-08",
        "isEstimated": False,
        "source": "Test fixture",
    }


def test_landmark_has_the_wire_format(source):
    assert compile_content(source)["landmarks"][0] == {
        "name": "Test Mall",
        "aliases": ["TM", "The Mall"],
        "category": "mall",
        "lat": 10.665,
        "lng": 122.951,
        "area": "city",
        "barangay": "Barangay 1",
        "isMajor": True,
    }


def test_routes_are_sorted_by_the_number_in_their_code(source):
    replace_text(source / "routes.csv", "square,1,", "square,10B,")
    assert [route.code for route in compile_dataset(source).routes] == ["2", "10B"]


def test_row_order_does_not_change_the_content(source, bundled_content):
    for file_name in ["routes.csv", "fares.csv", "landmarks.csv", "areas.csv"]:
        header, *rows = (source / file_name).read_bytes().splitlines()
        (source / file_name).write_bytes(b"\n".join([header, *reversed(rows)]))
    assert compile_content(source) == bundled_content


def test_terminal_between_vertices_gets_a_vertex_on_the_path(source):
    replace_text(source / "terminals.csv", "North,10.67,122.96", "North,10.6705,122.955")
    route = compile_dataset(source).routes[0]
    assert route.path[route.terminals[1].path_index] == (10.67, 122.955)


def test_inserted_vertex_shifts_later_street_sections(source):
    replace_text(source / "terminals.csv", "North,10.67,122.96", "North,10.67,122.955")
    sections = compile_dataset(source).routes[0].streets
    assert {section.name: section.start_index for section in sections} == {
        "West Street": 0,
        "North Street": 1,
        None: 3,
        "South Street": 4,
    }


def test_terminal_near_a_vertex_uses_that_vertex(source, bundled_content):
    replace_text(source / "terminals.csv", "North,10.67,122.96", "North,10.67,122.9599")
    assert compile_content(source) == bundled_content


def test_terminal_passed_twice_is_located_in_driving_order():
    start, middle, end = (10.66, 122.95), (10.67, 122.95), (10.68, 122.95)
    positions = locate_terminals([start, middle, end, middle, start], [start, end, middle])
    assert [position.vertex_index for position in positions] == [0, 2, 3]
