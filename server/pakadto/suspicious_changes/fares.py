"""Compares the fares of two datasets."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise

from pakadto.schemas.dataset import AreaId, Dataset, FareRule, VehicleKind

FareKey = tuple[str, VehicleKind]

MAX_FARE_CHANGE = 0.25
FARE_FIGURES = ("base_fare", "base_km", "per_km", "min_fare")


def group_fare_rules(dataset: Dataset) -> dict[FareKey, list[FareRule]]:
    """Return the current rule of each key, followed by its upcoming rules."""
    groups = defaultdict(list)
    for rule in dataset.fare_rules + dataset.upcoming_fare_rules:
        groups[rule.zone_id, rule.vehicle_kind].append(rule)
    return dict(groups)


def pair_fare_rules(old: Dataset, new: Dataset) -> Iterator[tuple[FareRule, FareRule]]:
    """Yield (previous, next) wherever a rider's rule is replaced in a way that `old` lacks."""
    old_groups, new_groups = group_fare_rules(old), group_fare_rules(new)
    for key, new_rules in new_groups.items():
        if key in old_groups:
            current, *upcoming = old_groups[key]
            # An upcoming rule that has taken effect was checked when it was published.
            due = [rule for rule in upcoming if rule.effective_date <= new_rules[0].effective_date]
            yield [current, *due][-1], new_rules[0]
        elif peers := [rule for rule in old.fare_rules if rule.vehicle_kind is key[1]]:
            yield peers[0], new_rules[0]
        yield from (pair for pair in pairwise(new_rules) if pair[1] not in old.upcoming_fare_rules)
    old_zones = {route.id: route.fare_zone_id for route in old.routes}
    for route in new.routes:
        old_zone = old_zones.get(route.id, route.fare_zone_id)
        for kind in route.vehicle_kinds:
            if old_zone != route.fare_zone_id and (old_zone, kind) in old_groups:
                yield old_groups[old_zone, kind][0], new_groups[route.fare_zone_id, kind][0]


def check_fare_figures(old: Dataset, new: Dataset) -> Iterator[str]:
    for old_rule, new_rule in pair_fare_rules(old, new):
        for name in FARE_FIGURES:
            old_value, new_value = getattr(old_rule, name), getattr(new_rule, name)
            # Rounding keeps a change of exactly MAX_FARE_CHANGE within the limit.
            if round(abs(new_value - old_value) - old_value * MAX_FARE_CHANGE, 6) > 0:
                yield (
                    f"fare rule {new_rule.id}: {name} {old_value:g} -> {new_value:g} "
                    f"is a change of over {MAX_FARE_CHANGE:.0%}"
                )


def find_inverted_zones(dataset: Dataset) -> set[str]:
    """Return the zones whose current or last modern base fare is below the traditional one."""
    groups = group_fare_rules(dataset)
    return {
        zone
        for (zone, kind), modern in groups.items()
        if kind is VehicleKind.MODERN
        and (traditional := groups.get((zone, VehicleKind.TRADITIONAL)))
        and any(modern[index].base_fare < traditional[index].base_fare for index in (0, -1))
    }


def check_fare_order(old: Dataset, new: Dataset) -> Iterator[str]:
    for zone in sorted(find_inverted_zones(new) - find_inverted_zones(old)):
        yield f"fare zone {zone}: the modern base_fare is below the traditional one"


def check_new_zones(old: Dataset, new: Dataset) -> Iterator[str]:
    """A rate under a misspelt zone would never be charged."""
    known_zones = {rule.zone_id for rule in old.fare_rules + old.upcoming_fare_rules}
    known_zones |= {route.fare_zone_id for route in new.routes} | {area.value for area in AreaId}
    for zone in sorted({zone for zone, _ in group_fare_rules(new)} - known_zones):
        yield f"fare zone {zone} is new, and is no route's fare_zone"
