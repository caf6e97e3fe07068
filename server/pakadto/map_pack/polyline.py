"""The Encoded Polyline Algorithm Format, at precision 5."""

from collections.abc import Iterable

from pakadto.geometry import METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LNG

UNITS_PER_DEGREE = 100_000
CHUNK_BITS = 5
CONTINUATION_FLAG = 1 << CHUNK_BITS
ASCII_OFFSET = 63


def encode_polyline(vertices_m: Iterable[tuple[float, float]]) -> str:
    """Encode (north, east) vertices in metres as latitudes and longitudes."""
    parts = []
    previous_lat = previous_lng = 0
    for north_m, east_m in vertices_m:
        lat = round(north_m / METRES_PER_DEGREE_LAT * UNITS_PER_DEGREE)
        lng = round(east_m / METRES_PER_DEGREE_LNG * UNITS_PER_DEGREE)
        parts += [encode_integer(lat - previous_lat), encode_integer(lng - previous_lng)]
        previous_lat, previous_lng = lat, lng
    return "".join(parts)


def encode_integer(value: int) -> str:
    remainder = ~(value << 1) if value < 0 else value << 1
    text = ""
    while remainder >= CONTINUATION_FLAG:
        remainder, chunk = divmod(remainder, CONTINUATION_FLAG)
        text += chr((chunk | CONTINUATION_FLAG) + ASCII_OFFSET)
    return text + chr(remainder + ASCII_OFFSET)
