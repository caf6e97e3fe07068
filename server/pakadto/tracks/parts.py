"""Puts the parts of a multi-part line in driving order."""

import math
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pakadto.errors import PakadtoError
from pakadto.tracks.lines import Line, measure_length_m

MAX_PART_COUNT = 1_000
# Ends this close together are one joint, at which the file's own order and direction decide.
JOINT_RADIUS_M = 15


class OrientedPart(NamedTuple):
    file_index: int
    is_reversed: bool
    line: Line

    def reverse_direction(self) -> "OrientedPart":
        return OrientedPart(self.file_index, not self.is_reversed, self.line[::-1])


def order_parts(parts: list[Line]) -> list[OrientedPart]:
    """Chain `parts` end to end, in the direction in which most of their length is drawn."""
    if len(parts) > MAX_PART_COUNT:
        raise PakadtoError(f"the line has {len(parts):,} parts; the limit is {MAX_PART_COUNT:,}")
    file_chain = [OrientedPart(index, False, line) for index, line in enumerate(parts)]
    chain = chain_parts(file_chain)
    if measure_gaps_m(chain) + JOINT_RADIUS_M >= measure_gaps_m(file_chain):
        return file_chain
    reversed_m = sum(measure_length_m(part.line) for part in chain if part.is_reversed)
    forward_m = sum(measure_length_m(part.line) for part in chain if not part.is_reversed)
    is_tie = math.isclose(reversed_m, forward_m, rel_tol=0.05)
    is_first_reversed = min(chain).is_reversed
    if is_first_reversed if is_tie else reversed_m > forward_m:
        return [part.reverse_direction() for part in reversed(chain)]
    return chain


def measure_gaps_m(chain: list[OrientedPart]) -> float:
    return sum(math.dist(first.line[-1], second.line[0]) for first, second in pairwise(chain))


def chain_parts(parts: list[OrientedPart]) -> list[OrientedPart]:
    """Grow a chain from the first part, always by the unused part that leaves the smallest gap."""
    chain = parts[:1]
    unused = [*parts[1:], *(part.reverse_direction() for part in parts[1:])]
    while unused:
        following, following_gap_m = find_nearest_part(unused, chain[-1].line[-1], end_index=0)
        preceding, preceding_gap_m = find_nearest_part(unused, chain[0].line[0], end_index=-1)
        is_stuck = min(following_gap_m, preceding_gap_m) > JOINT_RADIUS_M
        if is_stuck and (extended_chain := splice_circuit(chain, unused)):
            chain = extended_chain
        elif following_gap_m <= max(preceding_gap_m, JOINT_RADIUS_M):
            chain = [*chain, following]
        else:
            chain = [preceding, *chain]
        unused = drop_parts(unused, chain)
    return chain


def splice_circuit(
    chain: list[OrientedPart], unused: list[OrientedPart]
) -> list[OrientedPart] | None:
    """Insert a spur or a side loop: parts that leave a joint of `chain` and return to it."""
    for index, part in enumerate(chain[1:], start=1):
        joint = part.line[0]
        circuit = follow_parts(unused, joint)
        if circuit and math.dist(circuit[-1].line[-1], joint) <= JOINT_RADIUS_M:
            return [*chain[:index], *circuit, *chain[index:]]
    return None


def follow_parts(unused: list[OrientedPart], start: NDArray[np.float64]) -> list[OrientedPart]:
    trail: list[OrientedPart] = []
    while unused := drop_parts(unused, trail):
        part, gap_m = find_nearest_part(unused, trail[-1].line[-1] if trail else start, end_index=0)
        if gap_m > JOINT_RADIUS_M:
            break
        trail.append(part)
    return trail


def find_nearest_part(
    parts: list[OrientedPart], vertex: NDArray[np.float64], end_index: int
) -> tuple[OrientedPart, float]:
    """Return the part whose vertex `end_index` is nearest to `vertex`, and that distance."""
    gaps_m = np.linalg.norm([part.line[end_index] - vertex for part in parts], axis=1)
    penalties_m = [JOINT_RADIUS_M * part.is_reversed for part in parts]
    index = int(np.argmin(gaps_m + penalties_m))
    return parts[index], float(gaps_m[index])


def drop_parts(parts: list[OrientedPart], used: list[OrientedPart]) -> list[OrientedPart]:
    used_indexes = {part.file_index for part in used}
    return [part for part in parts if part.file_index not in used_indexes]
