"""Checks on landmarks.csv."""

from collections import defaultdict
from collections.abc import Iterator

from pakadto.geometry import measure_distance_m
from pakadto.source.problems import Problem
from pakadto.source.rows import LandmarkRow
from pakadto.source.table import Table
from pakadto.validation.coordinates import Region, check_coordinates

# Branches of a chain, and barangays of different towns, share a name but not a position.
MAX_DUPLICATE_DISTANCE_M = 100


def check_landmarks(landmarks: Table[LandmarkRow], service_area: Region) -> Iterator[Problem]:
    if not landmarks.rows and not landmarks.problems:
        yield landmarks.create_problem(None, "the table has no landmarks")
    yield from check_coordinates(landmarks, service_area)
    rows_by_name: dict[str, list[LandmarkRow]] = defaultdict(list)
    for row in landmarks.select_rows("name", "lat", "lng"):
        earlier_rows = rows_by_name[row.name.casefold()]
        for earlier_row in earlier_rows:
            if measure_distance_m(earlier_row.point, row.point) <= MAX_DUPLICATE_DISTANCE_M:
                message = f"duplicate landmark {row.name!r}, also in row {earlier_row.row_number}"
                yield landmarks.create_problem(row, message)
                break
        earlier_rows.append(row)
