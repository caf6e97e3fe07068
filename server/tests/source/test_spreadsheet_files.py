import re

import pytest

from pakadto.errors import PakadtoError
from pakadto.source.records import MAX_FILE_BYTES
from pakadto.source.table import MAX_ROW_COUNT
from tests.support import compile_content, list_problems, replace_text


def transform_header(text, transform):
    header, separator, rows = text.partition("\n")
    return transform(header) + separator + rows


def transform_rows(text, transform):
    return "\n".join(",".join(transform(line.split(","))) for line in text.splitlines())


SPREADSHEET_FORMS = {
    "byte order mark": lambda text: "\ufeff" + text,
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "CR": lambda text: text.replace("\n", "\r"),
    "tabs": lambda text: text.replace(",", "\t"),
    "semicolons": lambda text: text.replace(",", ";"),
    "decimal commas": lambda text: re.sub(r"(\d)\.(\d)", r"\1,\2", text.replace(",", ";")),
    "header case": lambda text: transform_header(text, lambda row: row.replace("_", " ").title()),
    "header synonym": lambda text: text.replace("lat,lng", "Latitude,Longitude"),
    "empty rows": lambda text: text.replace("\n", "\n\n,,,\n"),
    "title row": lambda text: 'Bacolod; "official", 2026\n\n' + text,
    "quoted cells": lambda text: transform_rows(text, lambda row: [f'"{cell}"' for cell in row]),
    "padded cells": lambda text: transform_rows(text, lambda row: [f" {cell} " for cell in row]),
    "column order": lambda text: transform_rows(text, reversed),
    "extra column": lambda text: transform_rows(text, lambda row: [*row, "notes"]),
    "empty columns": lambda text: transform_rows(text, lambda row: ["", *row, "", ""]),
    "peso sign": lambda text: text.replace("13.00", "₱13.00"),
    "keyword case": lambda text: text.replace("city", "City").replace("modern", "MODERN"),
}


@pytest.mark.parametrize("form", SPREADSHEET_FORMS)
def test_spreadsheet_form_gives_the_clean_content(source, bundled_content, form):
    for file in source.rglob("*.csv"):
        file.write_bytes(SPREADSHEET_FORMS[form](file.read_text(encoding="utf-8")).encode())
    assert compile_content(source) == bundled_content


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(source, encoding):
    file = source / "paths/straight.csv"
    file.write_text(file.read_text(encoding="utf-8"), encoding=encoding)
    assert list_problems(source) == [
        'paths/straight.csv: file is not UTF-8; save it as "CSV UTF-8"'
    ]


def test_unquoted_delimiter_is_refused(source):
    replace_text(source / "paths/square.csv", "West Street", "West Street, Extension")
    assert list_problems(source) == [
        "paths/square.csv, row 2: cell 'Extension' has no column; put quotation marks around a value that contains ','"
    ]


def test_unclosed_quotation_mark_does_not_consume_later_rows(source):
    replace_text(source / "paths/straight.csv", "10.69,122.97,", '10.69,122.97,"')
    [problem] = list_problems(source)
    assert problem.startswith("paths/straight.csv, row 3: malformed CSV")


def test_missing_column_is_named(source):
    replace_text(source / "fares.csv", "per_km", "rate")
    assert list_problems(source) == ["fares.csv: the header row lacks columns: per_km"]


def test_repeated_column_is_refused(source):
    replace_text(source / "areas.csv", "id,name", "id,name,Name")
    assert list_problems(source) == ["areas.csv, row 1: repeated columns: name"]


def test_row_number_counts_title_and_empty_rows(source):
    replace_text(source / "areas.csv", "id,name\ncity,Bacolod", "Areas\nid,name\n\ncity,")
    assert list_problems(source) == ["areas.csv, row 4: name '' must not be empty"]


@pytest.mark.parametrize(
    "file_name",
    ["routes.csv", "fares.csv", "terminals.csv", "outlines/city.csv", "attribution.txt"],
)
def test_missing_file_is_one_problem(source, file_name):
    (source / file_name).unlink()
    assert list_problems(source) == [f"{file_name}: file is missing"]


def test_file_over_the_size_limit_is_refused(source):
    (source / "fares.csv").write_bytes(bytes(MAX_FILE_BYTES + 1))
    assert list_problems(source) == ["fares.csv: file exceeds the limit of 5,000,000 bytes"]


def test_paths_over_the_total_size_limit_are_refused(source):
    (source / "paths/square.csv").write_bytes(bytes(MAX_FILE_BYTES))
    with pytest.raises(PakadtoError, match="5,000,000 bytes in total"):
        list_problems(source)


def test_table_over_the_row_limit_is_refused(source):
    (source / "areas.csv").write_text("id,name\n" + "city,Bacolod\n" * (MAX_ROW_COUNT + 1))
    assert list_problems(source) == ["areas.csv: file exceeds the limit of 20,000 rows"]
