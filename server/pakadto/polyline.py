"""The Encoded Polyline Algorithm Format, at precision 5."""

import re
from collections.abc import Iterable
from itertools import accumulate

from pakadto.geometry import METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LNG
from pakadto.schemas.dataset import LatLng

UNITS_PER_DEGREE = 100_000
CHUNK_BITS = 5
CONTINUATION_FLAG = 1 << CHUNK_BITS
ASCII_OFFSET = 63
# Up to 6 chunks with CONTINUATION_FLAG, then one without.
ENCODED_INTEGER = re.compile(r"[_-~]{0,6}[?-^]")
ENCODED_POLYLINE = re.compile(f"(?:{ENCODED_INTEGER.pattern * 2})*")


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


def decode_polyline(text: str) -> list[LatLng]:
    """Raises ValueError if `text` is malformed."""
    if not ENCODED_POLYLINE.fullmatch(text):
        raise ValueError("not an encoded polyline")
    deltas = [decode_integer(chunks) for chunks in ENCODED_INTEGER.findall(text)]
    return [
        (lat / UNITS_PER_DEGREE, lng / UNITS_PER_DEGREE)
        for lat, lng in zip(accumulate(deltas[::2]), accumulate(deltas[1::2]), strict=True)
    ]


def decode_integer(text: str) -> int:
    value = 0
    for character in reversed(text):
        value = (value << CHUNK_BITS) + (ord(character) - ASCII_OFFSET) % CONTINUATION_FLAG
    return ~(value >> 1) if value & 1 else value >> 1
