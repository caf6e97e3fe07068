from itertools import pairwise

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from pakadto.errors import PakadtoError
from pakadto.geometry import measure_distance_m, project_points, round_point
from pakadto.tracks.simplify import find_turning_points, is_round_trip, join_parts
from pakadto.validation.paths import MAX_SEGMENT_LENGTH_M

POINTS = st.builds(round_point, st.floats(10.6, 10.7), st.floats(122.9, 123.0))
LINES = st.lists(POINTS, min_size=2, max_size=20, unique=True)


def test_gps_noise_on_a_straight_road_is_removed():
    points = [(10.66 + index / 10_000, 122.95 + index % 2 / 20_000) for index in range(51)]
    assert find_turning_points(points) == [(10.66, 122.95), (10.665, 122.95)]


def test_turnaround_on_one_street_is_kept():
    points = [(10.66, 122.95), (10.665, 122.95), (10.66, 122.95)]
    assert find_turning_points(points) == points


def test_loop_that_starts_mid_street_keeps_its_start():
    start = (10.662, 122.95)
    points = [start, (10.665, 122.95), (10.665, 122.955), (10.66, 122.95), start]
    assert find_turning_points(points) == points


@given(LINES)
def test_every_recorded_point_stays_within_15_m_of_the_path(points):
    path = shapely.LineString(project_points(find_turning_points(points)))
    assert shapely.distance(shapely.points(project_points(points)), path).max() < 15


@given(LINES)
def test_no_segment_is_a_jump(points):
    segments = pairwise(find_turning_points(points))
    assert max(measure_distance_m(*segment) for segment in segments) <= MAX_SEGMENT_LENGTH_M


def test_short_straight_line_is_not_a_round_trip():
    assert not is_round_trip([(10.66, 122.95), (10.663, 122.95)])


@pytest.mark.parametrize(
    ("parts", "cause"),
    [
        ([[(122.95, 10.66), (122.95, 10.67)]], "lat and lng swapped"),
        ([[(10.66, 122.95), (0, 0), (10.67, 122.95)]], "zero coordinate"),
        ([[(14.6, 120.98), (14.61, 120.98)]], "outside"),
        ([[(10.66, 122.95), (10.7, 122.95)]], "jumps 4,425 m"),
        ([[(10.66, 122.95), (10.67, 122.95)], [(10.68, 122.95), (10.67, 122.95)]], "jumps 1,106 m"),
        ([[(10.66, 122.95), (10.66001, 122.95)]], "never leaves its first point"),
    ],
)
def test_unusable_line_names_the_cause(parts, cause):
    with pytest.raises(PakadtoError, match=cause):
        join_parts(parts)
