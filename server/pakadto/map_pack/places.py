"""Selects the places that add something to the dataset's landmarks."""

import unicodedata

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
        place
        for place in extract.places
        if is_distinctive_name(place.name) and split_words(place.name) not in region_names
    ]
    places = [
        build_landmark(place, area, extract.barangays)
        for place in drop_duplicates(candidates, dataset.landmarks)
        if (area := coverage.find_area(place.point))
    ]
    return sorted(places, key=lambda place: (place.name, place.lat, place.lng))


def drop_duplicates(candidates: list[Place], landmarks: list[Landmark]) -> list[Place]:
    """Of several records of one place, a landmark wins, and otherwise the longest name."""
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
    for index, place in enumerate(places[len(known_places) :], start=len(known_places)):
        neighbor_indexes = tree.query(place.point, "dwithin", SITE_RADIUS_M).tolist()
        kept_neighbors = (places[other] for other in neighbor_indexes if other in kept_indexes)
        if not any(is_same_place(place, neighbor) for neighbor in kept_neighbors):
            kept_indexes.add(index)
    return [places[index] for index in sorted(kept_indexes)[len(known_places) :]]


def is_same_place(place: Place, kept: Place) -> bool:
    """`place` and `kept` are within SITE_RADIUS_M of each other."""
    distance_m = place.point.distance(kept.point)
    are_storefronts = {place.category, kept.category} <= STOREFRONT_CATEGORIES
    if are_storefronts and distance_m > STOREFRONT_RADIUS_M:
        return False
    if any(is_same_name(place.name, name) for name in (kept.name, *kept.aliases)):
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
        # Spells out signs such as the one-character Roman numerals, which few fonts have.
        name=unicodedata.normalize("NFKC", place.name),
        aliases=[],
        category=place.category,
        lat=lat,
        lng=lng,
        area=area,
        barangay=barangays[is_inside.argmax()].name if is_inside.any() else None,
        is_major=False,
    )
