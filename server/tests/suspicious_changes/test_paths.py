import pytest

from pakadto.suspicious_changes.paths import describe_path_changes

SQUARE = [(10.6601, 122.9501), (10.6701, 122.9501), (10.6701, 122.9601), (10.6601, 122.9601)]
LOOP = [*SQUARE, SQUARE[0]]
STEM = [(10.6001 + index / 100, 122.9501) for index in range(6)]


def describe_changes(old, new, is_directed=True):
    return list(describe_path_changes(old, new, is_directed))


@pytest.mark.parametrize("path", [STEM, LOOP, STEM + LOOP + STEM[::-1]])
def test_reversed_path(path):
    assert "the path is reversed" in describe_changes(path, path[::-1])


def test_loop_reversed_from_another_start():
    assert describe_changes(LOOP, [*SQUARE[2:], *SQUARE[:3]][::-1]) == ["the path is reversed"]


def test_loop_from_another_start_is_not_suspicious():
    assert describe_changes(LOOP, [*SQUARE[2:], *SQUARE[:3]]) == []


def test_bidirectional_path_may_be_reversed():
    assert describe_changes(STEM, STEM[::-1], is_directed=False) == []


def test_new_recording_of_an_out_and_back_path_is_not_suspicious():
    path = STEM + STEM[-2::-1]
    assert describe_changes(path, [(lat, lng + 0.0001) for lat, lng in path]) == []


def test_truncated_path():
    assert describe_changes(STEM, STEM[:3]) == ["the path is much shorter, 5.5 -> 2.2 km"]


def test_path_pasted_twice():
    assert describe_changes(LOOP, SQUARE + LOOP) == ["the path is much longer, 4.4 -> 8.8 km"]


def test_mistyped_digit():
    path = [*STEM[:2], (10.6201, 122.9561), *STEM[3:]]
    assert describe_changes(STEM, path) == ["a point of the path moved 656 m"]


def test_path_of_another_route():
    path = [(lat, lng + 0.02) for lat, lng in STEM]
    assert describe_changes(STEM, path) == ["the path moved by up to 2,188 m"]


def test_coordinates_rounded_by_a_spreadsheet():
    path = [(round(lat, 2), round(lng, 2)) for lat, lng in STEM]
    assert describe_changes(STEM, path) == ["the path's coordinates have lost decimals"]
