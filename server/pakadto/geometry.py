"""Planar geometry in metres, accurate to about 0.1% across the service area."""

import math
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from pakadto.schemas.dataset import LatLng

COORDINATE_DECIMALS = 6
# WGS 84 scale at Bacolod's latitude, 10.7 degrees north.
METRES_PER_DEGREE_LAT = 110_613
METRES_PER_DEGREE_LNG = 109_397
METRES_PER_DEGREE = np.array([METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LNG], dtype=np.float64)


def project_points(points: Sequence[LatLng]) -> NDArray[np.float64]:
    """Return one (north, east) row in metres for each point."""
    return np.array(points, dtype=np.float64).reshape(-1, 2) * METRES_PER_DEGREE


def unproject_points(points_m: NDArray[np.float64]) -> list[LatLng]:
    return [round_point(lat, lng) for lat, lng in (points_m / METRES_PER_DEGREE).tolist()]


def measure_distance_m(start: LatLng, end: LatLng) -> float:
    return math.hypot(
        (end[0] - start[0]) * METRES_PER_DEGREE_LAT, (end[1] - start[1]) * METRES_PER_DEGREE_LNG
    )


def round_point(lat: float, lng: float) -> LatLng:
    return round(lat, COORDINATE_DECIMALS), round(lng, COORDINATE_DECIMALS)


def interpolate_point(start: LatLng, end: LatLng, fraction: float) -> LatLng:
    return round_point(
        start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction
    )
