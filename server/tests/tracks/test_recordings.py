from contextlib import suppress
from dataclasses import replace
from itertools import accumulate

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from pakadto.errors import PakadtoError
from pakadto.files import SERVER_DIRECTORY
from pakadto.geometry import project_points
from pakadto.source.compiler import compile_dataset
from pakadto.tracks.importer import trace_path
from pakadto.tracks.track import TrackKind
from tests.tracks.support import (
    ORIGIN_M,
    create_recording,
    create_track,
    insert_wait,
    measure_import_m,
    simulate_error,
    simulate_ride,
    trace_vertices,
)

ROUTE = [(0, 0), (0, 2000), (1500, 2000), (1500, 4500)]
ROUTE_LENGTH_M = pytest.approx(6000, rel=0.01)

with_each_recorder = pytest.mark.parametrize(
    ("interval_s", "has_times"), [(1, True), (1, False), (10, True), (10, False)]
)


def create_timed_track(fixes_by_time_s):
    return create_track(
        list(fixes_by_time_s.values()), kind=TrackKind.LOGGED, times_s=list(fixes_by_time_s)
    )


@with_each_recorder
@pytest.mark.parametrize(
    "errors_m",
    [
        pytest.param([(600, 0)], id="sideways"),
        pytest.param([(0, 300)], id="along the road"),
        pytest.param([(400, 0)] * 5, id="five fixes"),
        pytest.param([(500, 0), (-300, 400), (0, -700)], id="scattered"),
        pytest.param([-ORIGIN_M], id="zero coordinates"),
    ],
)
def test_spike_is_removed(interval_s, has_times, errors_m):
    fixes = simulate_ride(ROUTE, interval_s)
    fixes[20 : 20 + len(errors_m)] += errors_m
    assert measure_import_m(create_recording(fixes, interval_s, has_times)) == ROUTE_LENGTH_M


@with_each_recorder
@pytest.mark.parametrize(
    "stale_fixes", [[(3000, 0)], [(-800, 0)] * 5, [(-1500, 900), (-700, 0), (-300, 200)]]
)
def test_stale_first_fixes_are_removed(interval_s, has_times, stale_fixes):
    fixes = [*stale_fixes, *simulate_ride(ROUTE, interval_s)]
    assert measure_import_m(create_recording(fixes, interval_s, has_times)) == ROUTE_LENGTH_M


def test_cached_fix_with_its_old_time_is_removed():
    track = create_timed_track({-3600: (-900, 0), **dict(enumerate(simulate_ride(ROUTE)))})
    assert measure_import_m(track) == ROUTE_LENGTH_M


@with_each_recorder
@pytest.mark.parametrize("index", [0, 50, -1])
def test_standing_drift_is_removed(interval_s, has_times, index):
    fixes = insert_wait(simulate_ride(ROUTE, interval_s), index, 600 // interval_s)
    assert measure_import_m(create_recording(fixes, interval_s, has_times)) == ROUTE_LENGTH_M


def test_sparse_ride_with_a_densely_logged_wait_keeps_its_length():
    wait = dict(enumerate(simulate_error(300, deviation_m=15), start=140))
    track = create_timed_track({0: (0, -1000), **wait, 580: (1000, 0)})
    assert measure_import_m(track) == pytest.approx(2000, rel=0.025)


@with_each_recorder
def test_driven_spur_is_kept(interval_s, has_times):
    route = [(0, 0), (0, 1500), (180, 1500), (0, 1500), (0, 4000)]
    track = create_recording(simulate_ride(route, interval_s), interval_s, has_times)
    assert max(north_m for north_m, _ in trace_vertices(track)) > 160


def test_spur_of_one_fix_is_kept_if_the_times_allow_it():
    track = create_timed_track(
        {0: (0, 0), 140: (0, 1000), 230: (600, 1000), 320: (0, 1005), 460: (0, 2000)}
    )
    assert measure_import_m(track) == pytest.approx(3200, abs=10)


def test_recording_saved_as_geojson_is_cleaned():
    fixes = simulate_ride(ROUTE, interval_s=10)
    fixes[20] += (600, 0)
    assert measure_import_m(create_track(fixes)) == ROUTE_LENGTH_M


def test_spike_is_removed_from_a_short_even_track_without_times():
    fixes = [(600 * (index == 9), 100 * index) for index in range(21)]
    assert measure_import_m(create_recording(fixes, has_times=False)) == 2000


def test_spike_is_removed_from_a_short_recording_saved_as_geojson():
    fixes = [(600 * (index == 9), 100 * index) for index in range(21)]
    assert measure_import_m(create_track(fixes)) == 2000


def test_several_spikes_are_removed_from_a_short_sparse_recording():
    fixes = [({2: 900, 5: -1100, 8: 800}.get(index, 0), 300 * index) for index in range(11)]
    assert measure_import_m(create_recording(fixes, interval_s=40)) == 3000


@pytest.mark.parametrize(("deviation_m", "correlation"), [(8, 0.9), (15, 0.95), (30, 0.98)])
def test_drift_while_driving_adds_no_length(deviation_m, correlation):
    fixes = simulate_ride(ROUTE)
    fixes += simulate_error(len(fixes), deviation_m, correlation)
    fixes[0] += (500, 400)
    assert measure_import_m(create_recording(fixes)) == pytest.approx(6000, rel=0.025)


def test_drift_that_is_too_large_to_correct_is_refused():
    fixes = simulate_ride(ROUTE)
    fixes += simulate_error(len(fixes), deviation_m=30, correlation=0.9)
    with pytest.raises(PakadtoError, match="too much to measure the route"):
        trace_path([create_recording(fixes)])


@pytest.mark.parametrize("fix_count", [2, 3, 10, 30])
def test_loss_of_signal_in_a_short_track_without_times_is_refused(fix_count):
    fixes_before = [(0, -50 * index) for index in reversed(range(fix_count))]
    fixes_after = [(800 + 50 * index, 600) for index in range(fix_count)]
    with pytest.raises(PakadtoError, match=r"gap of 1,000 m from \(10\.66, 122\.95\)"):
        trace_path([create_recording(fixes_before + fixes_after, has_times=False)])


def test_long_straight_road_among_uneven_steps_is_no_loss_of_signal():
    vertices = [(0, 0), (0, 60), (300, 60), (300, 1560), (400, 1560), (400, 2000)]
    assert measure_import_m(create_recording(vertices, has_times=False)) == 2400


def test_point_that_can_be_a_spike_or_a_spur_is_refused():
    track = create_track([(0, 0), (0, 1000), (600, 1000), (0, 1010), (0, 2000)])
    with pytest.raises(PakadtoError, match="no times that tell a GPS spike from a spur"):
        trace_path([replace(track, kind=TrackKind.LOGGED)])


@with_each_recorder
def test_loss_of_signal_is_refused_with_its_location(interval_s, has_times):
    fixes = simulate_ride(ROUTE, interval_s)
    indexes = [index for index in range(len(fixes)) if not 200 < index * interval_s < 500]
    track = create_timed_track({index * interval_s: fixes[index] for index in indexes})
    with pytest.raises(PakadtoError, match=r"gap of 1,2\d\d m.* from \(10\.6\d+, 122\.96"):
        trace_path([track if has_times else replace(track, times_s=None)])


def test_short_loss_of_signal_is_bridged_and_reported():
    fixes = {
        time_s: fix for time_s, fix in enumerate(simulate_ride(ROUTE)) if not 100 < time_s < 140
    }
    _, [note] = trace_path([create_timed_track(fixes)])
    assert note.startswith("Bridged a gap of 2")


def test_fixes_too_sparse_for_the_turns_are_refused():
    stairs = [((index + 1) // 2 * 500, index // 2 * 500) for index in range(40)]
    with pytest.raises(PakadtoError, match="too far to measure"):
        trace_path([create_recording(simulate_ride(stairs, interval_s=50), interval_s=50)])


@given(st.lists(st.tuples(st.integers(0, 99), st.integers(0, 3), st.integers(0, 900)), min_size=1))
def test_any_fixes_give_a_path_or_a_clear_error(fixes):
    times_s = list(accumulate(interval_s for interval_s, *_ in fixes))
    track = create_track([fix[1:] for fix in fixes], kind=TrackKind.LOGGED, times_s=times_s)
    with suppress(PakadtoError):
        assert len(set(trace_vertices(track))) > 1


@pytest.mark.parametrize(("interval_s", "has_times"), [(1, False), (5, True)])
def test_faulty_ride_of_every_shipped_route_is_within_2_5_percent(interval_s, has_times):
    for route in compile_dataset(SERVER_DIRECTORY / "data").routes:
        vertices = project_points(route.path) - ORIGIN_M
        fixes = simulate_ride(vertices, interval_s)
        fixes[len(fixes) // 3] += (500, 600)
        fixes = insert_wait(fixes, len(fixes) // 2, 600 // interval_s)
        track = create_recording([fixes[0] + (900, 0), *fixes], interval_s, has_times)
        expected_m = shapely.LineString(vertices).length
        assert measure_import_m(track) == pytest.approx(expected_m, rel=0.025), route.id
