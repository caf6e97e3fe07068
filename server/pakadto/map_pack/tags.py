"""Maps OpenStreetMap tags to the pack's road classes and place categories."""

import re
from collections.abc import Mapping

from pakadto.schemas.dataset import LandmarkCategory
from pakadto.schemas.map_pack import RoadClass

# Motorways, raceways and unbuilt roads are absent, because they are not walkable.
HIGHWAY_VALUES = {
    RoadClass.MAJOR: "trunk trunk_link primary primary_link",
    RoadClass.SECONDARY: "secondary secondary_link tertiary tertiary_link",
    RoadClass.LOCAL: "residential unclassified living_street road",
    RoadClass.SERVICE: "service track",
    RoadClass.FOOTPATH: "footway path steps pedestrian cycleway bridleway corridor platform",
}
ROAD_CLASS_BY_HIGHWAY = {
    value: road_class for road_class, values in HIGHWAY_VALUES.items() for value in values.split()
}

PLACE_KEYS = ("amenity", "shop", "tourism", "healthcare", "leisure", "office", "craft", "landuse")
BUSINESS_KEYS = ("shop", "office", "craft", "healthcare")
PLACE_VALUES = {
    LandmarkCategory.MALL: "mall department_store",
    LandmarkCategory.MARKET: "marketplace supermarket",
    LandmarkCategory.SCHOOL: "school college university kindergarten childcare library training",
    LandmarkCategory.HOSPITAL: (
        "hospital clinic doctors health_post community_health_worker birthing_centre"
    ),
    LandmarkCategory.CHURCH: "place_of_worship monastery religious church chapel cathedral mosque",
    LandmarkCategory.TERMINAL: "bus_station ferry_terminal taxi",
    LandmarkCategory.PARK: (
        "park garden playground recreation_ground pitch sports_hall sports_centre stadium "
        "golf_course nature_reserve cemetery grave_yard"
    ),
    LandmarkCategory.GOVERNMENT: (
        "government townhall police fire_station courthouse prison post_office community_centre "
        "social_facility military"
    ),
    LandmarkCategory.ATTRACTION: (
        "attraction museum gallery zoo theme_park water_park theatre arts_centre events_venue"
    ),
    LandmarkCategory.HOTEL: "hotel hostel motel guest_house dormitory resort beach_resort",
    LandmarkCategory.FOOD: "restaurant fast_food cafe food_court bar pub ice_cream bakery pastry",
    LandmarkCategory.BUSINESS: (
        "bank fuel pharmacy car_wash internet_cafe studio veterinary fitness_centre retail "
        "commercial industrial"
    ),
    LandmarkCategory.SUBDIVISION: "residential",
}
CATEGORY_BY_VALUE = {
    value: category for category, values in PLACE_VALUES.items() for value in values.split()
}

# These carry the name of their owner or of the place that they serve.
FIXTURE_VALUES = frozenset(
    {
        "atm",
        "bench",
        "information",
        "parking",
        "parking_entrance",
        "shelter",
        "toilets",
        "vending_machine",
    }
)
# Values of `place` for a purok, sitio or hacienda.
LOCALITY_VALUES = frozenset(
    {
        "farm",
        "hamlet",
        "isolated_dwelling",
        "locality",
        "neighbourhood",
        "quarter",
        "suburb",
        "village",
    }
)
# Each key can also have a language suffix, as in `name:hil`.
NAME_KEY_PATTERN = re.compile(
    r"((short|alt|loc|official|old|int|nat|reg)_)?name(:(en|tl|fil|hil|ceb))?|nickname|brand"
)
CLOSED_ACCESS_VALUES = frozenset({"no", "private", "permit", "residents", "military"})
# These stop only vehicles, whatever their `access`.
VEHICLE_BARRIERS = frozenset({"block", "bollard", "cattle_grid", "height_restrictor", "kerb"})
SOLID_BARRIERS = frozenset({"fence", "wall"})

COMPOUND_CATEGORIES = frozenset(
    {
        LandmarkCategory.HOSPITAL,
        LandmarkCategory.MALL,
        LandmarkCategory.MARKET,
        LandmarkCategory.PARK,
        LandmarkCategory.SCHOOL,
    }
)
PARK_VALUES = frozenset(
    {
        "cemetery",
        "garden",
        "golf_course",
        "park",
        "pitch",
        "playground",
        "recreation_ground",
        "village_green",
    }
)


def classify_place(tags: Mapping[str, str]) -> LandmarkCategory | None:
    """Return None for a feature that is no destination, such as a cash machine or a field."""
    if category := classify_use(tags):
        return category
    if tags.get("place") in LOCALITY_VALUES:
        return LandmarkCategory.SUBDIVISION
    if tags.get("place") == "square":
        return LandmarkCategory.PARK
    if tags.get("amenity") in FIXTURE_VALUES or tags.get("tourism") in FIXTURE_VALUES:
        return None
    if "tourism" in tags or "historic" in tags:
        return LandmarkCategory.ATTRACTION
    building_category = CATEGORY_BY_VALUE.get(tags.get("building", ""))
    if building_category not in {None, LandmarkCategory.SUBDIVISION}:
        return building_category
    return LandmarkCategory.BUSINESS if tags.keys() & {"amenity", "leisure", "building"} else None


def classify_use(tags: Mapping[str, str]) -> LandmarkCategory | None:
    for key in PLACE_KEYS:
        if category := CATEGORY_BY_VALUE.get(tags.get(key, "")):
            return category
    return LandmarkCategory.BUSINESS if any(key in tags for key in BUSINESS_KEYS) else None


def list_names(tags: Mapping[str, str]) -> list[str]:
    """Return `name`, followed by the alternative names."""
    keys = sorted(filter(NAME_KEY_PATTERN.fullmatch, tags), key=lambda key: (key != "name", key))
    names = (name.strip() for key in keys for name in tags[key].split(";"))
    return list(dict.fromkeys(filter(None, names)))


def is_compound(tags: Mapping[str, str]) -> bool:
    return classify_use(tags) in COMPOUND_CATEGORIES


def classify_road(tags: Mapping[str, str]) -> RoadClass | None:
    """Return None for a feature that is not walkable."""
    road_class = ROAD_CLASS_BY_HIGHWAY.get(tags.get("highway", ""))
    is_for_pedestrians = tags.get("access") in CLOSED_ACCESS_VALUES and not is_private(tags)
    if tags.get("indoor") == "corridor" or (road_class and is_for_pedestrians):
        return RoadClass.FOOTPATH
    return road_class


def is_private(tags: Mapping[str, str]) -> bool:
    return (tags.get("foot") or tags.get("access")) in CLOSED_ACCESS_VALUES


def is_closed_gate(tags: Mapping[str, str]) -> bool:
    """A gate without an access tag is taken as open."""
    if "barrier" not in tags or tags["barrier"] in VEHICLE_BARRIERS:
        return False
    is_shut = tags["barrier"] in SOLID_BARRIERS or tags.get("locked") == "yes"
    return is_private(tags) or (is_shut and "foot" not in tags)


def is_park(tags: Mapping[str, str]) -> bool:
    return tags.get("leisure") in PARK_VALUES or tags.get("landuse") in PARK_VALUES


def is_water(tags: Mapping[str, str]) -> bool:
    return tags.get("natural") == "water" or tags.get("waterway") == "riverbank"


def is_barangay(tags: Mapping[str, str]) -> bool:
    return tags.get("boundary") == "administrative" and tags.get("admin_level") == "10"


def is_grade_separated(tags: Mapping[str, str]) -> bool:
    """A flyover's ramps have only a non-zero `layer`."""
    has_layer = re.match(r"-?[1-9]", tags.get("layer", "0")) is not None
    return has_layer or tags.get("bridge", "no") != "no" or tags.get("tunnel", "no") != "no"
