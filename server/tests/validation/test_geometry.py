import pytest

from tests.support import list_problems, replace_text


@pytest.mark.parametrize(
    ("file_name", "point"),
    [
        ("paths/straight.csv", "10.69,122.97"),
        ("terminals.csv", "10.67,122.96"),
        ("landmarks.csv", "10.745,122.971"),
    ],
)
@pytest.mark.parametrize(
    ("invalid_point", "expected"),
    [
        ("122.97,10.69", "point (122.97, 10.69) has lat and lng swapped"),
        ("0,0", "point (0.0, 0.0) has a zero coordinate"),
        ("10.31,123.89", "point (10.31, 123.89) is outside the service area"),
    ],
)
def test_implausible_point_is_one_problem(source, file_name, point, invalid_point, expected):
    replace_text(source / file_name, point, invalid_point)
    assert list_problems(source) == [f"{file_name}, row 3: {expected}"]


def test_unclosed_loop(source):
    replace_text(source / "paths/square.csv", "10.66,122.95,\n", "10.66,122.951,\n")
    assert list_problems(source) == [
        "paths/square.csv, row 6: unclosed loop: the last point (10.66, 122.951) must repeat the first (10.66, 122.95), 109 m away"
    ]


def test_long_jump(source):
    replace_text(source / "paths/straight.csv", "10.70,", "10.72,")
    [problem] = list_problems(source)
    assert problem.startswith(
        "paths/straight.csv, row 4: point (10.72, 122.97) is a jump of 3,318 m"
    )


def test_path_with_one_point(source):
    (source / "paths/straight.csv").write_text("lat,lng,street\n10.68,122.97,\n")
    assert list_problems(source) == ["paths/straight.csv: a path needs at least 2 distinct points"]


def test_terminal_far_from_its_path(source):
    replace_text(source / "terminals.csv", "North,10.67,", "North,10.675,")
    assert list_problems(source) == [
        "terminals.csv, row 3: terminal (10.675, 122.96) of route 'square' is 553 m from its path (limit 200 m)"
    ]


def test_terminals_out_of_driving_order(source):
    replace_text(source / "terminals.csv", "Start,10.68", "Start,10.70")
    replace_text(source / "terminals.csv", "End,10.70", "End,10.68")
    assert list_problems(source)[0].endswith("of route 'straight' is not listed in driving order")


def test_unclosed_outline(source):
    replace_text(source / "outlines/city.csv", "10.6,122.9", "10.61,122.9")
    [problem] = list_problems(source)
    assert problem.startswith("outlines/city.csv, row 6: unclosed outline")


def test_self_intersecting_outline(source):
    replace_text(source / "outlines/city.csv", "10.72,122.9\n10.72,123.0", "10.72,123\n10.72,122.9")
    [problem] = list_problems(source)
    assert problem.startswith("outlines/city.csv: invalid outline: Self-intersection")


def test_path_at_sea(source):
    (source / "outlines/sea.csv").write_text(
        "lat,lng\n10.683,122.96\n10.687,122.96\n10.687,122.98\n10.683,122.98\n10.683,122.96"
    )
    assert list_problems(source) == [
        "paths/straight.csv, row 3: the path to point (10.69, 122.97) runs into the sea"
    ]


def test_landmark_outside_its_area(source):
    replace_text(source / "landmarks.csv", "talisay", "city")
    assert list_problems(source) == [
        "landmarks.csv, row 3: landmark 'Test Market' at (10.745, 122.971) is outside its area 'city'"
    ]
