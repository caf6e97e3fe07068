"""Tracks in (north, east) metres from a point in Bacolod, and simulated rides along them."""

import numpy as np
import shapely

from pakadto.geometry import project_points, unproject_points
from pakadto.tracks.importer import trace_path
from pakadto.tracks.track import Track, TrackKind

ORIGIN_M = project_points([(10.66, 122.95)])[0]
SPEED_M_PER_S = 6


def create_track(*parts, kind=TrackKind.GEOMETRY, times_s=None):
    return Track([], kind, [unproject_points(np.array(part) + ORIGIN_M) for part in parts], times_s)


def create_recording(fixes, interval_s=1, has_times=True):
    times_s = [index * interval_s for index in range(len(fixes))] if has_times else None
    return create_track(fixes, kind=TrackKind.LOGGED, times_s=times_s)


def trace_vertices(track, **options):
    points, _ = trace_path([track], **options)
    return [(round(north), round(east)) for north, east in project_points(points) - ORIGIN_M]


def measure_import_m(track):
    return shapely.LineString(trace_vertices(track)).length


def simulate_ride(vertices, interval_s=1):
    """Return the fixes of a ride along `vertices`, with a phone's usual position error."""
    line = shapely.LineString(vertices)
    fix_count = round(line.length / SPEED_M_PER_S / interval_s) + 1
    positions = shapely.get_coordinates(line.interpolate(np.linspace(0, line.length, fix_count)))
    return positions + simulate_error(fix_count, deviation_m=4)


def simulate_error(fix_count, deviation_m, correlation=0.8):
    errors_m = np.random.default_rng(fix_count).normal(0, deviation_m, (fix_count, 2))
    for index in range(1, fix_count):
        errors_m[index] *= np.sqrt(1 - correlation**2)
        errors_m[index] += correlation * errors_m[index - 1]
    return errors_m


def insert_wait(fixes, index, fix_count):
    return np.insert(fixes, index, fixes[index] + simulate_error(fix_count, deviation_m=15), axis=0)
