import json
import shutil

import pytest

from pakadto.files import SERVER_DIRECTORY
from tests.support import append_rows, replace_text


@pytest.fixture
def mistyped_source(run_cli, source):
    run_cli("publish", source)
    replace_text(source / "fares.csv", "15.00", "150")
    return source


def test_suspicious_change_fails_after_printing_the_changes(run_cli, mistyped_source):
    result = run_cli("publish", mistyped_source)
    assert result.exit_code == 1
    assert result.stdout == "  changed fare rule city-modern: baseFare 15.0 -> 150.0\n"


def test_unconfirmed_change_is_not_stored(run_cli, mistyped_source):
    run_cli("publish", mistyped_source)
    assert json.loads(run_cli("show").stdout)["version"] == 5


def test_yes_confirms_a_suspicious_change(run_cli, mistyped_source):
    assert "Published dataset version 6" in run_cli("publish", mistyped_source, "--yes").stdout


def test_dry_run_warns_without_failing(run_cli, mistyped_source):
    result = run_cli("publish", mistyped_source, "--dry-run")
    assert (result.exit_code, "over 25%" in result.stderr) == (0, True)


def test_rollback_needs_no_confirmation(run_cli, mistyped_source):
    run_cli("publish", mistyped_source, "--yes")
    assert run_cli("rollback", 5).exit_code == 0


def test_suspicious_change_does_not_reach_the_bundle(run_cli, mistyped_source):
    result = run_cli("bundle", mistyped_source)
    assert (result.exit_code, result.stdout) == (1, "")


@pytest.mark.parametrize(
    ("example_name", "table_name"),
    [
        ("fares-2026-09-28.csv", "fares.csv"),
        ("fares-upcoming.csv", "fares.csv"),
        ("notices.csv", "notices.csv"),
    ],
)
def test_example_needs_no_confirmation(run_cli, tmp_path, example_name, table_name):
    source = shutil.copytree(SERVER_DIRECTORY / "data", tmp_path / "data")
    run_cli("publish", source, "--yes")
    shutil.copy(SERVER_DIRECTORY / "examples" / example_name, source / table_name)
    assert "Published dataset version 7" in run_cli("publish", source).stdout


@pytest.mark.parametrize("file_name", ["fares.xlsx", "paths/square.ods"])
def test_validate_mentions_a_workbook_beside_its_table(run_cli, source, file_name):
    (source / file_name).touch()
    assert f"workbook {file_name} is not read" in run_cli("validate", source).stderr


def test_validate_mentions_a_workbook_in_place_of_its_table(run_cli, source):
    (source / "fares.csv").rename(source / "fares.xlsx")
    assert "fares.xlsx is not read; save it as fares.csv" in run_cli("validate", source).stderr


def test_validate_mentions_a_fare_dated_before_the_current_one(run_cli, source):
    append_rows(source / "fares.csv", "city,modern,17,4,2.4,17,2018-01-01,no,Test")
    assert "fares.csv, row 4: unused, because row 3" in run_cli("validate", source).stderr


def test_validate_mentions_a_fare_in_a_mistyped_year(run_cli, source):
    append_rows(source / "fares.csv", "city,modern,17,4,2.4,17,2208-01-01,no,Test")
    expected = "fares.csv, row 4: effective_date 2208-01-01 is over a year ahead"
    assert expected in run_cli("validate", source).stderr


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [
        ("2026-01-13", "expired on 2026-01-13"),
        ("2206-01-13", "end_date 2206-01-13 is over a year ahead"),
    ],
)
def test_validate_mentions_a_doubtful_end_of_a_notice(run_cli, source, end_date, expected):
    append_rows(
        source / "notices.csv",
        "id,route_ids,start_date,end_date,text,source",
        f"strike,,2026-01-12,{end_date},Strike,Test",
    )
    assert f"notices.csv, row 2: {expected}" in run_cli("validate", source).stderr
