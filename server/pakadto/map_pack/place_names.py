"""Judges and compares the names of places."""

import re
import unicodedata
from difflib import SequenceMatcher
from functools import cache

MIN_NAME_LETTER_COUNT = 3
MAX_NAME_LENGTH = 80
MIN_MISSPELLED_WORD_LENGTH = 5
MIN_WORD_SIMILARITY = 0.8

STOP_WORDS = frozenset({"and", "de", "in", "inc", "ng", "of", "the"})
ABBREVIATIONS = {"brgy": "barangay", "st": "saint", "sta": "santa", "sto": "santo"}
# A name of these words alone describes a kind of place and identifies none.
GENERIC_WORD_PATTERN = re.compile(
    r"""(admin|administration|annex|area|atm|auto|bakery|bakeshop|bank|bar|barangay|barber
    |basketball|bbq|bike|building|cafe|cafeteria|canteen|car|care|carinderia|carwash|catholic
    |cemetery|center|chapel|church|cinema|clinic|clubhouse|coffee|community|container|court
    |covered|day|daycare|east|eatery|egg|electronic|elementary|farm|field|fire|food|football
    |furniture|garden|gas|gasoline|guard|gym|gymnasium|hall|hardware|health|high|hotel|house
    |internet|junk|junkshop|laundry|library|main|market|mini|monastery|motor|motorcycle|multi
    |multipurpose|my|new|north|nothing|office|old|open|outpost|park|parking|part|pharmacy
    |playground|plaza|police|pool|private|public|purpose|refilling|repair|resort|restaurant|rice
    |sari|school|secondhand|seller|shop|south|station|store|subdivision|swimming|tennis|terminal
    |tricycle|vulcanizing|warehouse|wash|water|west|wing|yard)s?""",
    re.VERBOSE,
)
MIDDLE_INITIAL_PATTERN = re.compile(r"(?<=[a-z]) [A-Z]\. ")
NUMBER_PATTERN = re.compile(r"\d+[a-z]?|[ivx]+")


@cache
def split_words(name: str) -> tuple[str, ...]:
    """Return the significant words in lowercase ASCII, with abbreviations expanded."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    without_initials = MIDDLE_INITIAL_PATTERN.sub(" ", ascii_name)
    words = re.findall(r"[a-z0-9]+", without_initials.lower().replace("'", ""))
    return tuple(ABBREVIATIONS.get(word, word) for word in words if word not in STOP_WORDS)


def is_distinctive_name(name: str) -> bool:
    """Reject codes ("V3630") and descriptions ("Junk Shop")."""
    words = split_words(name)
    return (
        sum(map(str.isalpha, "".join(words))) >= MIN_NAME_LETTER_COUNT
        and len(name) <= MAX_NAME_LENGTH
        and not all(GENERIC_WORD_PATTERN.fullmatch(word) for word in words)
    )


def is_same_name(first: str, second: str) -> bool:
    """Ignore case, accents, punctuation and spacing."""
    return "".join(split_words(first)) == "".join(split_words(second))


def has_same_first_word(first: str, second: str) -> bool:
    return split_words(first)[:1] == split_words(second)[:1]


def is_name_variant(first: str, second: str) -> bool:
    """Return whether one name only adds words to the other, apart from misspellings.

    Numbers must agree: "Villa Angela" and "Villa Angela Phase 2" are different places.
    """
    shorter, longer = sorted((split_words(first), split_words(second)), key=len)
    return select_numbers(shorter) == select_numbers(longer) and all(
        any(is_same_word(word, other_word) for other_word in longer) for word in shorter
    )


def select_numbers(words: tuple[str, ...]) -> set[str]:
    return {word for word in words if NUMBER_PATTERN.fullmatch(word)}


def is_same_word(first: str, second: str) -> bool:
    if min(len(first), len(second)) < MIN_MISSPELLED_WORD_LENGTH:
        return first == second
    return SequenceMatcher(a=first, b=second).ratio() >= MIN_WORD_SIMILARITY
