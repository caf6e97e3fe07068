"""Parsers for one cell, in the spellings that spreadsheets produce.

The message of each ValueError continues the sentence "<column> <value> ...".
"""

import re
import unicodedata
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import TypeVar

from dateutil import parser as date_parser

from pakadto.geometry import COORDINATE_DECIMALS

ChoiceT = TypeVar("ChoiceT", bound=StrEnum)

MAX_TEXT_LENGTH = 500
IDENTIFIER = re.compile(r"[A-Za-z0-9][A-Za-z0-9_-]{0,63}")
DECIMAL_NUMBER = re.compile(r"[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?", re.IGNORECASE)
GROUPED_THOUSANDS = re.compile(r"[1-9]\d{0,2},\d{3}")
# A spreadsheet may format a year as a number: 2,015 or 2015.00.
YEAR = re.compile(r"([12])[,. ]?(\d{3})(?:[.,]0+)?")
PESO_UNIT = re.compile(r"^(₱|php|p)\s*|\s*(₱|php|pesos?)$", re.IGNORECASE)
KILOMETRE_UNIT = re.compile(r"\s*km$", re.IGNORECASE)
FORMULA_ERROR = re.compile(r"#(N/A|NAME\?|(DIV/0|NULL|NUM|REF|VALUE|ERROR)!)")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")
# The encodings in which spreadsheets and consoles open a UTF-8 file by mistake.
LEGACY_ENCODINGS = ("cp1252", "latin-1", "mac-roman", "cp437")
# U+FFFD, or the question mark that replaces ñ in "Do?a". A URL's query is excluded by its "=".
LOST_CHARACTER = re.compile(r"\ufffd|[aeiou]\?[aeiou](?!\S*=)", re.IGNORECASE)
NON_ASCII_RUN = re.compile(r"[^\x00-\x7f]+")
LATIN_LETTERS_AND_PUNCTUATION = re.compile(r"[\u00a0-\u017f\u0192\u2000-\u2122]+")
TRUE_WORDS = frozenset({"yes", "y", "true", "1"})
FALSE_WORDS = frozenset({"no", "n", "false", "0"})
# A date that lacks its day, month or year parses differently under these two defaults.
DATE_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def normalize_cell(cell: str) -> str:
    """Compose accents and collapse whitespace, so that equal-looking text gives equal bytes."""
    return " ".join(unicodedata.normalize("NFC", cell).split())


def check_encoding(text: str) -> None:
    """Raises ValueError if `text` was decoded with a wrong encoding before it was saved."""
    if LOST_CHARACTER.search(text):
        raise ValueError("has lost a character to a wrong encoding; retype it")
    for run in NON_ASCII_RUN.findall(text):
        for encoding in LEGACY_ENCODINGS:
            original = run.encode(encoding, errors="replace").decode(errors="replace")
            if LATIN_LETTERS_AND_PUNCTUATION.fullmatch(original):
                raise ValueError(
                    f"has {run!r} in place of {original!r}, from a wrong encoding; "
                    "open the file as UTF-8"
                )


def parse_text(cell: str) -> str:
    if not cell:
        raise ValueError("must not be empty")
    if FORMULA_ERROR.fullmatch(cell):
        raise ValueError("is a spreadsheet's formula error")
    if len(cell) > MAX_TEXT_LENGTH:
        raise ValueError(f"is longer than {MAX_TEXT_LENGTH} characters")
    if match := CONTROL_CHARACTER.search(cell):
        raise ValueError(f"contains the control character {match[0]!r}; retype it")
    check_encoding(cell)
    return cell


def parse_optional_text(cell: str) -> str | None:
    return parse_text(cell) if cell else None


def parse_list(cell: str) -> list[str]:
    items = (item.strip() for item in cell.split("|"))
    return list(dict.fromkeys(parse_text(item) for item in items if item))


def parse_identifier(cell: str) -> str:
    if not IDENTIFIER.fullmatch(cell):
        raise ValueError("must be 1 to 64 letters, digits, hyphens or underscores")
    return cell


def parse_choice(choices: type[ChoiceT], cell: str) -> ChoiceT:
    try:
        return choices(cell.lower())
    except ValueError:
        raise ValueError(f"must be one of: {', '.join(choices)}") from None


def parse_choices(choices: type[ChoiceT], cell: str) -> list[ChoiceT]:
    """Return the listed members of `choices`, in declaration order."""
    items = set(parse_list(cell.lower()))
    if not items or not items <= set(choices):
        raise ValueError(f'must be one or more of {", ".join(choices)}, joined with "|"')
    return [choice for choice in choices if choice in items]


def parse_boolean(cell: str) -> bool:
    word = cell.lower()
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise ValueError("must be yes or no")
    return word in TRUE_WORDS


def parse_flag(cell: str) -> bool:
    """An empty cell means no."""
    return parse_boolean(cell or "no")


def parse_number(cell: str) -> float:
    if not DECIMAL_NUMBER.fullmatch(cell):
        raise ValueError("is not a decimal number")
    return float(cell.replace(",", "."))


def parse_degrees(cell: str) -> float:
    """A comma is always a decimal mark here, because no coordinate reaches 1,000."""
    return round(parse_number(cell.removesuffix("°")), COORDINATE_DECIMALS)


def parse_quantity(cell: str) -> float:
    if GROUPED_THOUSANDS.fullmatch(cell):
        raise ValueError("is ambiguous: the comma may mark decimals or thousands; use a point")
    quantity = parse_number(cell)
    if quantity < 0:
        raise ValueError("must not be negative")
    # Removes the floating-point noise of a spreadsheet formula, as in 2.2000000000000002.
    return round(quantity, 6)


def parse_kilometres(cell: str) -> float:
    return parse_quantity(KILOMETRE_UNIT.sub("", cell))


def parse_pesos(cell: str) -> float:
    amount = parse_quantity(PESO_UNIT.sub("", cell))
    if amount != round(amount, 2):
        raise ValueError("is not a whole number of centavos")
    return amount


def parse_year(cell: str) -> int:
    if not (match := YEAR.fullmatch(cell)):
        raise ValueError("is not a year of four digits")
    return int(match[1] + match[2])


def parse_date(cell: str) -> date:
    """Accept any spelling that parses to exactly one date."""
    starts_with_year = re.match(r"\d{4}", cell) is not None
    try:
        candidates: set[date] = {
            date_parser.parse(cell, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in DATE_DEFAULTS
            for is_day_first in ([False] if starts_with_year else [False, True])
        }
    except (ValueError, ArithmeticError):
        raise ValueError("is not a date; write it as YYYY-MM-DD") from None
    has_only_short_numbers = re.match(r"\d\d?\W\d\d?\W\d\d?\b|\d{6}$", cell) is not None
    if len(candidates) > 1 or has_only_short_numbers:
        raise ValueError("is ambiguous: day, month or year is unclear; write it as YYYY-MM-DD")
    return candidates.pop()
