"""Reads every file of a source directory."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from pakadto.errors import PakadtoError
from pakadto.schemas.dataset import AreaId
from pakadto.source.cells import check_encoding, normalize_cell
from pakadto.source.problems import Problem
from pakadto.source.records import MAX_FILE_BYTES, UnreadableFileError, read_text_file
from pakadto.source.rows import (
    AreaRow,
    ConnectionRow,
    FareRow,
    LandmarkRow,
    NoticeRow,
    PathRow,
    PointRow,
    RouteRow,
    Row,
    TerminalRow,
)
from pakadto.source.table import Table, read_optional_table, read_table

MAX_ROUTE_COUNT = 1_000
ATTRIBUTION_FILE_NAME = "attribution.txt"
WORKBOOK_SUFFIXES = {".xlsx", ".xlsm", ".xlsb", ".xls", ".ods", ".numbers"}


@dataclass(frozen=True)
class Source:
    routes: Table[RouteRow]
    paths: dict[str, Table[PathRow]]
    """Every file in paths/, by route id."""
    terminals: Table[TerminalRow]
    fares: Table[FareRow]
    landmarks: Table[LandmarkRow]
    areas: Table[AreaRow]
    outlines: dict[AreaId, Table[PointRow]]
    sea_outline: Table[PointRow]
    notices: Table[NoticeRow]
    connections: Table[ConnectionRow]
    attribution: str
    attribution_problems: list[Problem]

    def list_syntax_problems(self) -> list[Problem]:
        tables: list[Table[Row]] = [self.routes, self.terminals, self.fares, self.landmarks]
        tables += [self.areas, self.sea_outline, *self.outlines.values(), *self.paths.values()]
        tables += [self.notices, self.connections]
        table_problems = [problem for table in tables for problem in table.problems]
        return table_problems + self.attribution_problems

    def group_terminals(self) -> dict[str, list[TerminalRow]]:
        """Return the terminals that have a valid position, by route id."""
        groups = defaultdict(list)
        for terminal in self.terminals.select_rows("route_id", "lat", "lng"):
            groups[terminal.route_id].append(terminal)
        return dict(groups)


def read_source(directory: Path) -> Source:
    if not directory.is_dir():
        raise PakadtoError(f"source directory {directory} does not exist")
    path_files = list_path_files(directory / "paths")
    attribution, attribution_problems = read_attribution(directory)
    return Source(
        routes=read_table(directory, "routes.csv", RouteRow),
        paths={
            file.stem: read_table(directory, f"paths/{file.name}", PathRow) for file in path_files
        },
        terminals=read_table(directory, "terminals.csv", TerminalRow),
        fares=read_table(directory, "fares.csv", FareRow),
        landmarks=read_table(directory, "landmarks.csv", LandmarkRow),
        areas=read_table(directory, "areas.csv", AreaRow),
        outlines={area: read_table(directory, f"outlines/{area}.csv", PointRow) for area in AreaId},
        sea_outline=read_table(directory, "outlines/sea.csv", PointRow),
        notices=read_optional_table(directory, "notices.csv", NoticeRow),
        connections=read_optional_table(directory, "connections.csv", ConnectionRow),
        attribution=attribution,
        attribution_problems=attribution_problems,
    )


def list_path_files(directory: Path) -> list[Path]:
    # Excludes the hidden and lock files that macOS and spreadsheets leave beside a table.
    files = sorted(directory.glob("[!.~]*.csv"))
    if len(files) > MAX_ROUTE_COUNT:
        raise PakadtoError(f"{directory} exceeds the limit of {MAX_ROUTE_COUNT:,} routes")
    if sum(file.stat().st_size for file in files) > MAX_FILE_BYTES:
        raise PakadtoError(f"{directory} exceeds the limit of {MAX_FILE_BYTES:,} bytes in total")
    return files


def read_attribution(directory: Path) -> tuple[str, list[Problem]]:
    try:
        attribution = normalize_cell(read_text_file(directory / ATTRIBUTION_FILE_NAME))
        check_encoding(attribution)
    except (UnreadableFileError, ValueError) as error:
        return "", [Problem(ATTRIBUTION_FILE_NAME, None, str(error))]
    return attribution, []


def describe_workbooks(directory: Path) -> Iterator[str]:
    """Yield a warning for each workbook, whose edits reach no release until it is saved as CSV."""
    for file in sorted([*directory.glob("[!.~]*"), *directory.glob("*/[!.~]*")]):
        if file.suffix.lower() in WORKBOOK_SUFFIXES:
            table_file = file.with_suffix("").with_suffix(".csv")
            is_newer = table_file.exists() and file.stat().st_mtime > table_file.stat().st_mtime
            yield (
                f"workbook {file.relative_to(directory)} is not read"
                f"{', and is newer than its table' if is_newer else ''}; "
                f'save it as {table_file.name}, in the format "CSV UTF-8"'
            )
