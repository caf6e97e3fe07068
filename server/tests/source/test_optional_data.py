"""Dated fares, and the columns and tables that a source directory may omit."""

from datetime import date

import pytest

from pakadto.source.compiler import build_dataset, compile_dataset, load_valid_source
from tests.support import append_rows, compile_content, list_problems, replace_text


@pytest.fixture
def source(source):
    append_rows(
        source / "notices.csv",
        "id,route_ids,start_date,end_date,text,text_hil,source",
        "closure,straight|square,2027-10-15,2027-10-17,Closed,Sirado,Test",
    )
    append_rows(
        source / "connections.csv",
        "id,mode,place,place_lat,place_lng,pickup,pickup_lat,pickup_lng,year,source",
        "resort,shuttle,Resort,10.71,122.99,Mall,10.665,122.951,2015,Test",
    )
    return source


def add_column(file, name, first_value):
    header, first_row, *other_rows = file.read_text().splitlines()
    file.write_text("\n".join([f"{header},{name}", f"{first_row},{first_value}", *other_rows]))


@pytest.mark.parametrize(
    ("today", "expected_current", "expected_upcoming"),
    [(date(2027, 12, 31), [15, 13], [14, 15]), (date(2028, 1, 1), [15, 14], [15])],
)
def test_fare_enters_fare_rules_on_its_date(source, today, expected_current, expected_upcoming):
    append_rows(
        source / "fares.csv",
        "city,traditional,15,4,2,15,2029-01-01,no,Test",
        "city,traditional,14,4,2,14,2028-01-01,no,Test",
    )
    dataset = build_dataset(load_valid_source(source, today), today)
    assert [rule.base_fare for rule in dataset.fare_rules] == expected_current
    assert [rule.base_fare for rule in dataset.upcoming_fare_rules] == expected_upcoming


@pytest.mark.parametrize(
    ("table", "column", "cell", "field", "expected"),
    [
        ("routes", "unconfirmed", "yes", "isUnconfirmed", True),
        ("routes", "unmapped_end", "North", "unmappedEnd", "North"),
        ("landmarks", "Short Name", "Mall", "shortName", "Mall"),
    ],
)
def test_optional_column_sets_only_its_filled_rows(source, table, column, cell, field, expected):
    add_column(source / f"{table}.csv", column, cell)
    first, second = compile_content(source)[table]
    assert first[field] == expected
    assert field not in second


def test_stand_column_sets_is_stand(source):
    add_column(source / "terminals.csv", "stand", "yes")
    terminals = compile_dataset(source).routes[0].terminals
    assert [terminal.is_stand for terminal in terminals] == [True, False]


def test_notice_row_compiles_to_a_notice(source):
    assert compile_content(source)["notices"] == [
        {
            "id": "closure",
            "routeIds": ["square", "straight"],
            "startDate": "2027-10-15",
            "endDate": "2027-10-17",
            "text": "Closed",
            "translations": {"hil": "Sirado"},
            "source": "Test",
        }
    ]


def test_connection_row_compiles_to_a_connection(source):
    assert compile_content(source)["connections"] == [
        {
            "id": "resort",
            "mode": "shuttle",
            "place": {"name": "Resort", "lat": 10.71, "lng": 122.99},
            "pickup": {"name": "Mall", "lat": 10.665, "lng": 122.951},
            "year": 2015,
            "source": "Test",
        }
    ]


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected"),
    [
        ("fares.csv", "2023-10-08", "2203-10-08", "has no traditional rate before 2203-10-08"),
        ("notices.csv", "10-17", "10-07", "end_date 2027-10-07 is before start_date 2027-10-15"),
        ("notices.csv", "straight|", "2|", "'2' is not an id in routes.csv"),
        ("notices.csv", "Closed", "Closed\0", "contains the control character"),
        ("notices.csv", "text_hil", "txt_hil", "column 'txthil' resembles 'text_hil'"),
        ("connections.csv", "10.665,122.951", "122.951,10.665", "has lat and lng swapped"),
        ("connections.csv", "10.71,122.99", "10.665,122.951", "is within 300 m of place"),
        ("connections.csv", "2015", "2105", "year 2105 must be between 2000 and the current year"),
        ("connections.csv", "shuttle", "boat", "must be one of: tricycle, shuttle"),
        ("connections.csv", ",Test", ",", "source '' must not be empty"),
    ],
)
def test_invalid_cell(source, file_name, old, new, expected):
    replace_text(source / file_name, old, new)
    (problem,) = list_problems(source)
    assert expected in problem


def test_unmapped_end_must_be_on_the_signboard(source):
    add_column(source / "routes.csv", "unmapped_end", "East")
    assert list_problems(source) == [
        "routes.csv, row 2: unmapped_end 'East' is not on signboard 'South - North'"
    ]


@pytest.mark.parametrize("file_name", ["notice.csv", "notices.csv.txt", "notices.xlsx"])
def test_misnamed_table_is_not_ignored(source, file_name):
    (source / "notices.csv").rename(source / file_name)
    (problem,) = list_problems(source)
    assert problem.startswith(f"{file_name}: file is not read; save it as notices.csv")
