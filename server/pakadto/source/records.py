"""Splits a CSV file, as a spreadsheet saves it, into records of text cells."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import islice
from pathlib import Path

from pakadto.source.cells import normalize_cell

MAX_FILE_BYTES = 5_000_000
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = ",;\t|"
COLUMN_SUFFIX_SYNONYMS = {
    "latitude": "lat",
    "longitude": "lng",
    "lon": "lng",
    "colour": "color",
    "filipino": "fil",
    "hiligaynon": "hil",
}
# A misspelled optional column or table would otherwise be ignored, and its data lost.
MIN_TYPO_SIMILARITY = 0.8


class UnreadableFileError(Exception):
    def __init__(self, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.row_number = row_number


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    names: list[str]
    """One per cell, in lowercase and without spaces or punctuation."""

    def index_columns(self, columns: list[str]) -> dict[str, int]:
        """Return the cell index of each of `columns` that the header has."""
        names = {column: normalize_column_name(column) for column in columns}
        if repeated := [column for column, name in names.items() if self.names.count(name) > 1]:
            raise UnreadableFileError(f"repeated columns: {', '.join(repeated)}", self.row_number)
        unknown_names = [name for name in self.names if name not in names.values()]
        indexes = {}
        for column, name in names.items():
            if name in self.names:
                indexes[column] = self.names.index(name)
            elif matches := get_close_matches(name, unknown_names, cutoff=MIN_TYPO_SIMILARITY):
                message = f"column {matches[0]!r} resembles {column!r}; rename it"
                raise UnreadableFileError(message, self.row_number)
        return indexes


def read_text_file(path: Path) -> str:
    if not path.is_file():
        raise UnreadableFileError("file is missing")
    if path.stat().st_size > MAX_FILE_BYTES:
        raise UnreadableFileError(f"file exceeds the limit of {MAX_FILE_BYTES:,} bytes")
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError:
        raise UnreadableFileError('file is not UTF-8; save it as "CSV UTF-8"') from None
    if not text.strip():
        raise UnreadableFileError("file is empty")
    return text


def normalize_column_name(name: str) -> str:
    letters = re.sub(r"[\W_]", "", name.lower())
    for synonym, suffix in COLUMN_SUFFIX_SYNONYMS.items():
        if letters.endswith(synonym):
            return letters.removesuffix(synonym) + suffix
    return letters


def find_header(text: str, required_columns: list[str]) -> Header:
    """Return the first row that names `required_columns`, and the delimiter that splits it."""
    fewest_missing = required_columns
    for header in list_header_candidates(text):
        missing = [
            name for name in required_columns if normalize_column_name(name) not in header.names
        ]
        if not missing:
            return header
        fewest_missing = min(fewest_missing, missing, key=len)
    raise UnreadableFileError(f"the header row lacks columns: {', '.join(fewest_missing)}")


def list_header_candidates(text: str) -> Iterator[Header]:
    # Under a wrong delimiter, a quote can make one cell of the rest of the text.
    prefix = text[: csv.field_size_limit()]
    for delimiter in DELIMITERS:
        reader = csv.reader(io.StringIO(prefix), delimiter=delimiter, skipinitialspace=True)
        for row_number, cells in enumerate(islice(reader, MAX_HEADER_ROW_NUMBER), start=1):
            yield Header(delimiter, row_number, [normalize_column_name(cell) for cell in cells])


def read_records(text: str, header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number and the cells of each non-empty row below `header`."""
    lines = (line.rstrip(" ") + "\n" for line in text.split("\n"))
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [normalize_cell(cell) for cell in raw_cells]
            if row_number > header.row_number and any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise UnreadableFileError(
            f"malformed CSV ({error}); check the quotation marks", row_number + 1
        ) from None
