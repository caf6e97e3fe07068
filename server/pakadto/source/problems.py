"""Problems found in a source directory."""

from collections.abc import Iterable
from dataclasses import dataclass

from pakadto.errors import PakadtoError


@dataclass(frozen=True)
class Problem:
    file_name: str
    """Relative to the source directory."""
    row_number: int | None
    """As a spreadsheet numbers it, from 1. None if the problem concerns the whole file."""
    message: str

    def __str__(self) -> str:
        row = "" if self.row_number is None else f", row {self.row_number}"
        return f"{self.file_name}{row}: {self.message}"


class InvalidSourceError(PakadtoError):
    def __init__(self, problems: Iterable[Problem]) -> None:
        self.problems = sorted(problems, key=lambda item: (item.file_name, item.row_number or 0))
        noun = "problem" if len(self.problems) == 1 else "problems"
        lines = [f"{len(self.problems)} {noun} in the source", *map(str, self.problems)]
        super().__init__("\n".join(lines))
