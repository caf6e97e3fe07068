"""Compares two releases of the dataset or of the map pack."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence

from pakadto.errors import PakadtoError
from pakadto.geometry import measure_distance_m
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import Content, load_content, parse_document
from pakadto.releases.models import Release
from pakadto.schemas.base import WireModel
from pakadto.schemas.dataset import (
    Dataset,
    Landmark,
    LatLng,
    NamedPoint,
    RouteDirection,
    RouteLine,
)
from pakadto.suspicious_changes.fares import check_fare_figures, check_fare_order, check_new_zones
from pakadto.suspicious_changes.paths import MAX_POINT_SHIFT_M, describe_path_changes

MAX_MAP_PACK_LOSS = 0.25
MAX_LOST_ROUTE_COUNT = 1
MAX_LOST_CONNECTION_COUNT = 1
MAX_LOST_LANDMARK_COUNT = 9
# Sorting, filling or rounding one column of a spreadsheet changes it in many rows at once.
MAX_EDITED_ROUTE_COUNT = 5
MAX_EDITED_LANDMARK_COUNT = 40
MAX_LISTED_NAME_COUNT = 5
LANDMARK_COLUMNS = ("lat", "lng", "category", "barangay", "is_major", "short_name")
ROUTE_COLUMNS = ("code", "name", "signboard", "vehicle_kinds", "fare_zone_id", "area")


def find_suspicious_changes(baseline: Release, release: Release) -> list[str]:
    if release.kind == ArtifactKind.MAP_PACK:
        return list(check_map_pack(load_content(baseline), load_content(release)))
    new = parse_document(release.read_body(), release.name, ArtifactKind.DATASET, Dataset)
    baseline_body = baseline.read_body()
    try:
        old = parse_document(baseline_body, baseline.name, ArtifactKind.DATASET, Dataset)
    except PakadtoError as error:
        # The baseline may predate a constraint of the models.
        return [f"the changes are not checked, because {error}"]
    messages = [
        *check_fare_figures(old, new),
        *check_fare_order(old, new),
        *check_new_zones(old, new),
        *check_lost_routes(old, new),
        *check_route_columns(old, new),
        *check_route_paths(old, new),
        *check_landmark_columns(old, new),
        *check_landmarks(old, new),
        *check_connections(old, new),
    ]
    return list(dict.fromkeys(messages))


def pair_routes(old: Dataset, new: Dataset) -> list[tuple[RouteLine, RouteLine]]:
    old_routes = {route.id: route for route in old.routes}
    return [(old_routes[route.id], route) for route in new.routes if route.id in old_routes]


def check_lost_routes(old: Dataset, new: Dataset) -> Iterator[str]:
    active_ids = {route.id for route in new.routes if route.active}
    codes = [route.code for route in old.routes if route.active and route.id not in active_ids]
    if len(codes) > MAX_LOST_ROUTE_COUNT or (codes and not active_ids):
        yield f"{len(codes)} route(s) removed or suspended: {format_names(codes)}"


def check_route_columns(old: Dataset, new: Dataset) -> Iterator[str]:
    counts: Counter[str] = Counter()
    for first, second in pair_routes(old, new):
        counts.update(list_overwritten_fields(first, second, ROUTE_COLUMNS))
        terminal_names = {terminal.name for terminal in second.terminals}
        counts["terminals"] += any(item.name not in terminal_names for item in first.terminals)
    for name, count in counts.items():
        if count > MAX_EDITED_ROUTE_COUNT:
            yield f"{name} changed on {count} routes"


def check_landmark_columns(old: Dataset, new: Dataset) -> Iterator[str]:
    old_landmarks, new_landmarks = (
        {(item.area, item.name): item for item in dataset.landmarks} for dataset in (old, new)
    )
    counts: Counter[str] = Counter()
    for key, first in old_landmarks.items():
        if second := new_landmarks.get(key):
            counts.update(list_overwritten_fields(first, second, LANDMARK_COLUMNS))
            counts["aliases"] += any(alias not in second.aliases for alias in first.aliases)
    for name, count in counts.items():
        if count > MAX_EDITED_LANDMARK_COUNT:
            yield f"{name} changed on {count} landmarks"


def list_overwritten_fields(old: WireModel, new: WireModel, names: Sequence[str]) -> list[str]:
    """Filling an empty field overwrites nothing."""
    return [
        name for name in names if getattr(old, name) and getattr(old, name) != getattr(new, name)
    ]


def check_route_paths(old: Dataset, new: Dataset) -> Iterator[str]:
    for old_route, route in pair_routes(old, new):
        subject = f"route {route.code} {route.name}"
        if old_route.direction is not route.direction:
            yield f"{subject}: direction {old_route.direction} -> {route.direction}"
        if has_street_names(old_route) and not has_street_names(route):
            yield f"{subject}: every street name is removed"
        if old_route.path != route.path:
            is_directed = route.direction is not RouteDirection.BIDIRECTIONAL
            for description in describe_path_changes(old_route.path, route.path, is_directed):
                yield f"{subject}: {description}"


def has_street_names(route: RouteLine) -> bool:
    return any(street.name for street in route.streets)


def check_landmarks(old: Dataset, new: Dataset) -> Iterator[str]:
    """A landmark that keeps its name or its position is not removed."""
    names = {landmark.name for landmark in new.landmarks}
    points = {(landmark.lat, landmark.lng) for landmark in new.landmarks}
    removed_names = [
        landmark.name
        for landmark in old.landmarks
        if landmark.name not in names and (landmark.lat, landmark.lng) not in points
    ]
    if len(removed_names) > MAX_LOST_LANDMARK_COUNT:
        yield f"{len(removed_names)} landmarks removed: {format_names(removed_names)}"
    yield from check_moved_points("landmark", old.landmarks, new.landmarks)


def check_connections(old: Dataset, new: Dataset) -> Iterator[str]:
    removed_ids = {item.id for item in old.connections} - {item.id for item in new.connections}
    if len(removed_ids) > MAX_LOST_CONNECTION_COUNT:
        yield f"{len(removed_ids)} connections removed: {format_names(sorted(removed_ids))}"
    old_ends, new_ends = (
        [end for item in dataset.connections for end in (item.place, item.pickup)]
        for dataset in (old, new)
    )
    yield from check_moved_points("connection end", old_ends, new_ends)


def group_points(items: Sequence[Landmark | NamedPoint]) -> defaultdict[str, set[LatLng]]:
    groups = defaultdict(set)
    for item in items:
        groups[item.name].add((item.lat, item.lng))
    return groups


def check_moved_points(
    noun: str, old: Sequence[Landmark | NamedPoint], new: Sequence[Landmark | NamedPoint]
) -> Iterator[str]:
    """Several points can share a name, so only those that differ are compared."""
    new_groups = group_points(new)
    for name, old_points in group_points(old).items():
        added_points = new_groups[name] - old_points
        for point in sorted(old_points - new_groups[name]):
            shift_m = min((measure_distance_m(point, added) for added in added_points), default=0)
            if shift_m > MAX_POINT_SHIFT_M:
                yield f"{noun} {name} moved {shift_m:,.0f} m"


def count_map_features(pack: Content) -> dict[str, int]:
    return {
        "streets": sum(len(group["paths"]) for group in pack["streetGroups"]),
        "places": len(pack["places"]),
        "barangays": len(pack["barangays"]),
    }


def check_map_pack(old: Content, new: Content) -> Iterator[str]:
    new_counts = count_map_features(new)
    for name, old_count in count_map_features(old).items():
        if new_counts[name] < old_count * (1 - MAX_MAP_PACK_LOSS):
            yield f"{name} fall from {old_count:,} to {new_counts[name]:,}"


def format_names(names: list[str]) -> str:
    suffix = ", ..." if len(names) > MAX_LISTED_NAME_COUNT else ""
    return ", ".join(names[:MAX_LISTED_NAME_COUNT]) + suffix
