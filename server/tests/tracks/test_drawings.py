from itertools import permutations

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from pakadto.errors import PakadtoError
from pakadto.tracks.importer import trace_path
from pakadto.tracks.track import Track, TrackKind
from tests.tracks.support import create_track, trace_vertices

OFFSETS_M = st.integers(0, 70).map(lambda index: index * 20)
LINES = st.lists(st.tuples(OFFSETS_M, OFFSETS_M), min_size=2, max_size=20, unique=True)
STAIRS = [(0, 0), (0, 1000), (300, 1000), (300, 1300), (1300, 1300)]
SQUARE = [(0, 0), (0, 1000), (1000, 1000), (1000, 0), (0, 0)]


@given(LINES)
def test_every_drawn_point_stays_within_15_m_of_the_path(vertices):
    path = shapely.LineString(trace_vertices(create_track(vertices), is_loop=False))
    assert shapely.distance(shapely.points(vertices), path).max() < 15


def test_long_straight_road_is_split_below_the_jump_limit():
    track = create_track([(0, 0), (1000, 0), (2000, 0), (3000, 0)])
    assert trace_vertices(track) == [(0, 0), (1500, 0), (3000, 0)]


@pytest.mark.parametrize(
    "vertices",
    [
        pytest.param([(0, 0), (300, 0)], id="short straight line"),
        pytest.param([(0, 0), (600, 0), (0, 0)], id="turnaround on one street"),
        pytest.param([(200, 0), (500, 0), (500, 500), (0, 0), (200, 0)], id="start mid-street"),
        pytest.param([(0, 0), (900, 0), (-200, 0), (0, 0)], id="turnaround beyond the start"),
        pytest.param([*SQUARE, (0, -900), (-900, -900), (0, 0)], id="figure of eight"),
    ],
)
def test_line_is_kept(vertices):
    assert trace_vertices(create_track(vertices)) == vertices


@pytest.mark.parametrize("overrun", [[(0, 50)], [(0, 300)], [(0, 1000), (800, 1000)], SQUARE[1:]])
def test_overrun_of_a_loop_is_removed(overrun):
    assert trace_vertices(create_track(SQUARE + overrun)) == SQUARE


def test_overrun_is_removed_after_a_walk_to_the_route():
    vertices = trace_vertices(create_track([(-150, 0), *SQUARE, (0, 900)]))
    assert shapely.LineString(vertices).length == pytest.approx(4000, abs=10)


@pytest.mark.parametrize("order", list(permutations(range(4))))
def test_parts_are_joined_in_any_order(order):
    assert trace_vertices(create_track(*(STAIRS[index : index + 2] for index in order))) == STAIRS


def test_part_drawn_backward_follows_the_others():
    assert trace_vertices(create_track(STAIRS[1:3][::-1], STAIRS[:2], STAIRS[2:])) == STAIRS


def test_spur_listed_last_is_joined_where_it_branches():
    start, junction, tip, end = (0, 0), (0, 500), (400, 500), (0, 900)
    track = create_track([start, junction], [junction, end], [junction, tip], [tip, junction])
    assert trace_vertices(track) == [start, junction, tip, junction, end]


@pytest.mark.parametrize(
    ("parts", "cause"),
    [
        ([[(122.95, 10.66), (122.95, 10.67)]], "lat and lng swapped"),
        ([[(10.66, 122.95), (0, 0), (10.67, 122.95)]], "zero coordinate"),
        ([[(14.6, 120.98), (14.61, 120.98)]], "outside"),
        ([[(1_180_000, 500_000), (1_181_000, 500_000)]], "projection that the file does not name"),
        ([[(10.66, 122.95), (10.7, 122.95)]], "jumps 4,425 m"),
        ([[(10.66, 122.95), (10.67, 122.95)], [(10.673, 122.95), (10.68, 122.95)]], "jumps 332 m"),
        ([[(10.66, 122.95), (10.66001, 122.95)]], "never leaves its first point"),
    ],
)
def test_unusable_line_names_the_cause(parts, cause):
    with pytest.raises(PakadtoError, match=cause):
        trace_path([Track([], TrackKind.GEOMETRY, parts)])
