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
    RoadClass.FOOTPATH: "footway path steps pedestrian cycleway bridleway",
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
    LandmarkCategory.CHURCH: "place_of_worship monastery religious",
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
    for key in PLACE_KEYS:
        if category := CATEGORY_BY_VALUE.get(tags.get(key, "")):
            return category
    return LandmarkCategory.BUSINESS if any(key in tags for key in BUSINESS_KEYS) else None


def is_compound(tags: Mapping[str, str]) -> bool:
    return classify_place(tags) in COMPOUND_CATEGORIES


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
