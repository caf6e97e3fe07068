"""Checks on fares.csv."""

from collections.abc import Iterator

from pakadto.schemas.dataset import VehicleKind
from pakadto.source.problems import Problem
from pakadto.source.rows import FareRow
from pakadto.source.table import Table
from pakadto.validation.duplicates import check_unique

MIN_MODERN_FARE_PESOS = 15
# Wide enough for any jeepney fare, narrow enough to catch a lost decimal point.
PLAUSIBLE_RANGES = {
    "base_fare": (1, 200),
    "min_fare": (1, 200),
    "per_km": (0, 15),
    "base_km": (0, 100),
}


def check_fares(fares: Table[FareRow]) -> Iterator[Problem]:
    yield from check_unique(fares, "zone", "vehicle_kind")
    for column, (minimum, maximum) in PLAUSIBLE_RANGES.items():
        for fare in fares.select_rows(column):
            value = getattr(fare, column)
            if not minimum <= value <= maximum:
                message = f"{column} {value:g} must be between {minimum} and {maximum}"
                yield fares.create_problem(fare, message)
    for fare in fares.select_rows("vehicle_kind", "min_fare"):
        if fare.vehicle_kind is VehicleKind.MODERN and fare.min_fare < MIN_MODERN_FARE_PESOS:
            minimum_fare = f"the modern minimum of {MIN_MODERN_FARE_PESOS} pesos"
            yield fares.create_problem(fare, f"min_fare {fare.min_fare:g} is under {minimum_fare}")
