from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pakadto.source.cells import (
    normalize_cell,
    parse_boolean,
    parse_date,
    parse_degrees,
    parse_list,
    parse_pesos,
    parse_text,
)


@pytest.mark.parametrize(
    "cell", ["13.5", "13,50", "₱13.50", "₱ 13,50", "P13.50", "Php 13.5", "13.500000000000002"]
)
def test_peso_spellings_give_one_amount(cell):
    assert parse_pesos(cell) == 13.5


@pytest.mark.parametrize(
    ("cell", "reason"),
    [
        ("1,300", "ambiguous"),
        ("1.805", "centavos"),
        ("-13", "negative"),
        ("$13", "not a decimal number"),
        ("NaN", "not a decimal number"),
        ("1_3", "not a decimal number"),
        ("", "not a decimal number"),
    ],
)
def test_invalid_amount_names_the_reason(cell, reason):
    with pytest.raises(ValueError, match=reason):
        parse_pesos(cell)


def test_comma_in_a_coordinate_is_a_decimal_mark():
    assert parse_degrees("122,951") == 122.951


@pytest.mark.parametrize(
    "cell",
    ["2026-09-28", "2026/9/28", "9/28/2026", "28.09.2026", "28-Sep-26", "2026-09-28 00:00:00"],
)
def test_date_spellings_give_one_date(cell):
    assert parse_date(cell) == date(2026, 9, 28)


@pytest.mark.parametrize("cell", ["10/8/2023", "26-09-28", "September 2026", "28-Sep", "2026"])
def test_date_with_several_readings_is_refused(cell):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_date(cell)


@given(
    st.dates(date(2000, 1, 1), date(2060, 1, 1)),
    st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%m/%d/%Y", "%d/%m/%y", "%y-%m-%d", "%b %d, %Y"]),
)
def test_date_is_never_misread(expected, date_format):
    try:
        actual = parse_date(expected.strftime(date_format))
    except ValueError:
        actual = None
    assert actual in {expected, None}


@pytest.mark.parametrize(("cell", "expected"), [("Yes", True), ("TRUE", True), ("0", False)])
def test_boolean_spellings(cell, expected):
    assert parse_boolean(cell) is expected


def test_list_drops_empty_and_repeated_items():
    assert parse_list("SM | SM City||SM") == ["SM", "SM City"]


def test_decomposed_accent_is_composed():
    assert normalize_cell("Don\u0303a") == "Do\u00f1a"


@pytest.mark.parametrize("cell", ["007", "1E3", "NA", "=1+1", "{name}"])
def test_text_stays_text(cell):
    assert parse_text(cell) == cell


def test_formula_error_is_not_text():
    with pytest.raises(ValueError, match="formula error"):
        parse_text("#REF!")
