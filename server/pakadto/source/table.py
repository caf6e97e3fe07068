"""Parses the records of one CSV file into typed rows, collecting every problem."""

import reprlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from difflib import get_close_matches
from functools import cache
from itertools import zip_longest
from pathlib import Path
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter, ValidationError

from pakadto.source.problems import Problem
from pakadto.source.records import (
    MIN_TYPO_SIMILARITY,
    Header,
    UnreadableFileError,
    find_header,
    read_records,
    read_text_file,
)
from pakadto.source.rows import Row

RowT = TypeVar("RowT", bound=Row)
RowT_co = TypeVar("RowT_co", bound=Row, covariant=True)

MAX_ROW_COUNT = 20_000


@dataclass(frozen=True)
class Table(Generic[RowT_co]):
    """A row with an invalid cell lacks that attribute, so its other cells can still be checked."""

    file_name: str
    rows: list[RowT_co] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)

    def select_rows(self, *columns: str) -> list[RowT_co]:
        """Return the rows in which all of `columns` are valid."""
        if not self.problems:
            return self.rows
        return [row for row in self.rows if row.model_fields_set.issuperset(columns)]

    def is_complete(self, *columns: str) -> bool:
        """Return whether the file was read and `columns` are valid in every row."""
        is_unreadable = bool(self.problems) and not self.rows
        return not is_unreadable and len(self.select_rows(*columns)) == len(self.rows)

    def create_problem(self, row: Row | None, message: str) -> Problem:
        return Problem(self.file_name, row.row_number if row else None, message)

    def check_unique(self, *columns: str) -> Iterator[Problem]:
        """Report each row that repeats an earlier row's values in `columns`, ignoring case."""
        first_rows: dict[tuple[str, ...], Row] = {}
        for row in self.select_rows(*columns):
            values = {column: str(getattr(row, column)) for column in columns}
            first_row = first_rows.setdefault(tuple(map(str.casefold, values.values())), row)
            if first_row is not row:
                key = " and ".join(f"{column} {value!r}" for column, value in values.items())
                message = f"duplicate {key}, also in row {first_row.row_number}"
                yield self.create_problem(row, message)


def read_table(directory: Path, file_name: str, row_type: type[RowT]) -> Table[RowT]:
    try:
        text = read_text_file(directory / file_name)
        header = find_header(text, row_type.get_required_columns())
        indexes = header.index_columns(row_type.get_columns())
        records = list(read_records(text, header))
        if len(records) > MAX_ROW_COUNT:
            raise UnreadableFileError(f"file exceeds the limit of {MAX_ROW_COUNT:,} rows")
    except UnreadableFileError as error:
        return Table(file_name, problems=[Problem(file_name, error.row_number, str(error))])

    table: Table[RowT] = Table(file_name)
    for row_number, cells in records:
        if surplus_cell := find_surplus_cell(header, cells):
            row = row_type.model_construct(row_number=row_number)
            advice = f"put quotation marks around a value that contains {header.delimiter!r}"
            messages = [f"cell {reprlib.repr(surplus_cell)} has no column; {advice}"]
        else:
            padded_cells = cells + [""] * (len(header.names) - len(cells))
            cell_by_column = {column: padded_cells[index] for column, index in indexes.items()}
            row, messages = parse_row(row_type, row_number, cell_by_column)
        table.rows.append(row)
        table.problems.extend(table.create_problem(row, message) for message in messages)
    return table


def read_optional_table(directory: Path, file_name: str, row_type: type[RowT]) -> Table[RowT]:
    """A missing file is an empty table, unless a file of a similar name takes its place."""
    if (directory / file_name).exists():
        return read_table(directory, file_name, row_type)
    names_by_stem = {file.name.split(".")[0].lower(): file.name for file in directory.glob("*.*")}
    stems = get_close_matches(Path(file_name).stem, names_by_stem, cutoff=MIN_TYPO_SIMILARITY)
    message = f'file is not read; save it as {file_name}, in the format "CSV UTF-8"'
    problems = [Problem(names_by_stem[stem], None, message) for stem in stems]
    return Table(file_name, problems=problems)


def find_surplus_cell(header: Header, cells: list[str]) -> str | None:
    """Return a value under no column name, which means that the cells of its row have shifted."""
    return next(
        (cell for name, cell in zip_longest(header.names, cells) if cell and not name), None
    )


def parse_row(
    row_type: type[RowT], row_number: int, cells: dict[str, str]
) -> tuple[RowT, list[str]]:
    """Return a row of the valid cells, and one message for each invalid cell."""
    try:
        return row_type.model_validate({"row_number": row_number, **cells}), []
    except ValidationError as error:
        reasons = {
            str(detail["loc"][0]): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
    valid_values = {
        column: get_column_adapter(row_type, column).validate_python(cell)
        for column, cell in cells.items()
        if column not in reasons
    }
    messages = [f"{name} {reprlib.repr(cells[name])} {reason}" for name, reason in reasons.items()]
    return row_type.model_construct(row_number=row_number, **valid_values), messages


@cache
def get_column_adapter(row_type: type[Row], column: str) -> TypeAdapter[Any]:
    return TypeAdapter(row_type.model_fields[column].rebuild_annotation())
