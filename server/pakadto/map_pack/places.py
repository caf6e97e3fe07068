"""Selects the places that add something to the dataset's landmarks."""

import string
import unicodedata
from collections.abc import Iterable
from dataclasses import replace

import shapely

from pakadto.geometry import project_points, unproject_points
from pakadto.map_pack.coverage import Coverage
from pakadto.map_pack.extract import Boundary, Extract, Place
from pakadto.map_pack.place_names import (
    has_same_first_word,
    is_distinctive_name,
    is_name_variant,
    is_same_name,
    split_words,
)
from pakadto.schemas.dataset import AreaId, Dataset, Landmark, LandmarkCategory

# Branches of a chain can be a block apart, while two points on one campus can be much further.
STOREFRONT_CATEGORIES = frozenset({LandmarkCategory.FOOD, LandmarkCategory.BUSINESS})
STOREFRONT_RADIUS_M = 100
SITE_RADIUS_M = 400
ADJACENT_RADIUS_M = 30
SAME_POSITION_RADIUS_M = 10


def build_places(extract: Extract, dataset: Dataset, coverage: Coverage) -> list[Landmark]:
    # A shop that is named "Bacolod" or "Mandalagan" would be mistaken for the region.
    region_names = {split_words(area.name) for area in dataset.areas}
    region_names |= {split_words(barangay.name) for barangay in extract.barangays}
    candidates = [
        candidate for place in extract.places if (candidate := select_names(place, region_names))
    ]
    places = [
        build_landmark(place, area, extract.barangays)
        for place in merge_duplicates(candidates, dataset.landmarks)
        if (area := coverage.find_area(place.point))
    ]
    return sorted(places, key=lambda place: (place.name, place.lat, place.lng))


def select_names(place: Place, region_names: set[tuple[str, ...]]) -> Place | None:
    """Return `place` with only the names that identify it, or None if it has none."""
    names = [
        # NFKC spells out signs such as the one-character Roman numerals, which few fonts have.
        unicodedata.normalize("NFKC", string.capwords(name) if name.islower() else name)
        for name in (place.name, *place.aliases)
        if is_distinctive_name(name) and split_words(name) not in region_names
    ]
    return add_aliases(replace(place, name=names[0], aliases=()), names) if names else None


def add_aliases(place: Place, names: Iterable[str]) -> Place:
    for name in names:
        if not has_name(place, name):
            place = replace(place, aliases=(*place.aliases, name))
    return place


def has_name(place: Place, name: str) -> bool:
    return any(is_same_name(name, own_name) for own_name in (place.name, *place.aliases))


def merge_duplicates(candidates: list[Place], landmarks: list[Landmark]) -> list[Place]:
    """Of several records of one place, a landmark wins, and otherwise the longest name.

    The other records' names become its aliases.
    """
    points = shapely.points(
        project_points([(landmark.lat, landmark.lng) for landmark in landmarks])
    )
    known_places = [
        Place(landmark.name, landmark.category, point, tuple(landmark.aliases))
        for landmark, point in zip(landmarks, points, strict=True)
    ]
    places = known_places + sorted(
        candidates,
        key=lambda place: (-len(place.name), place.name, place.category, place.point.coords[0]),
    )
    tree = shapely.STRtree([place.point for place in places])
    kept_indexes = set(range(len(known_places)))
    merged_places: dict[int, Place] = {}
    for index, place in enumerate(places[len(known_places) :], start=len(known_places)):
        neighbor_indexes = tree.query(place.point, "dwithin", SITE_RADIUS_M).tolist()
        kept_neighbors = sorted(kept_indexes.intersection(neighbor_indexes))
        match_index = next(
            (kept for kept in kept_neighbors if is_same_place(place, places[kept])), None
        )
        if match_index is None:
            kept_indexes.add(index)
            merged_places[index] = place
        elif match_index in merged_places:
            merged_places[match_index] = add_aliases(
                merged_places[match_index], [place.name, *place.aliases]
            )
        elif names := [
            name for name in place.aliases if not is_known_as(places[match_index], name)
        ]:
            # The pack cannot add an alias to a landmark, so the alias becomes a place.
            merged_places[index] = replace(place, name=names[0], aliases=tuple(names[1:]))
            places[match_index] = add_aliases(places[match_index], names)
    return list(merged_places.values())


def is_known_as(place: Place, name: str) -> bool:
    return has_name(place, name) or has_name_variant(place, name)


def is_same_place(place: Place, kept: Place) -> bool:
    """`place` and `kept` are within SITE_RADIUS_M of each other."""
    distance_m = place.point.distance(kept.point)
    are_storefronts = {place.category, kept.category} <= STOREFRONT_CATEGORIES
    if are_storefronts and distance_m > STOREFRONT_RADIUS_M:
        return False
    if has_name(kept, place.name):
        return True
    is_same_kind = are_storefronts or place.category == kept.category
    if (is_same_kind or distance_m <= ADJACENT_RADIUS_M) and has_name_variant(kept, place.name):
        return True
    # One building holds many shops, but only one school or church, whatever it is called.
    return bool(distance_m <= SAME_POSITION_RADIUS_M) and (
        has_same_first_word(place.name, kept.name) or (is_same_kind and not are_storefronts)
    )


def has_name_variant(place: Place, name: str) -> bool:
    # A one-word alias, such as "Silay" for its plaza, is part of too many other names.
    long_aliases = [alias for alias in place.aliases if len(split_words(alias)) > 1]
    return any(is_name_variant(name, own_name) for own_name in (place.name, *long_aliases))


def build_landmark(place: Place, area: AreaId, barangays: list[Boundary]) -> Landmark:
    [(lat, lng)] = unproject_points(shapely.get_coordinates(place.point))
    is_inside = shapely.covers([barangay.polygon for barangay in barangays], place.point)
    return Landmark(
        name=place.name,
        aliases=list(place.aliases),
        category=place.category,
        lat=lat,
        lng=lng,
        area=area,
        barangay=barangays[is_inside.argmax()].name if is_inside.any() else None,
        is_major=False,
    )
