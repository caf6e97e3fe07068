"""Uniqueness of a table's key."""

from collections.abc import Iterator

from pakadto.source.problems import Problem
from pakadto.source.rows import Row
from pakadto.source.table import Table


def check_unique(table: Table[Row], *columns: str) -> Iterator[Problem]:
    """Report each row that repeats an earlier row's values in `columns`, ignoring case."""
    first_rows: dict[tuple[str, ...], Row] = {}
    for row in table.select_rows(*columns):
        values = {column: str(getattr(row, column)) for column in columns}
        first_row = first_rows.setdefault(tuple(map(str.casefold, values.values())), row)
        if first_row is not row:
            key = " and ".join(f"{column} {value!r}" for column, value in values.items())
            yield table.create_problem(row, f"duplicate {key}, also in row {first_row.row_number}")
