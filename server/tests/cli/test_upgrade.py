"""fixtures/version-1.0 holds what version 1.0 stored and exported for fixtures/source."""

import sqlite3
from contextlib import closing
from pathlib import Path

import pytest

from tests.support import replace_text

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "version-1.0"


@pytest.fixture
def bundled_file():
    return FIXTURE_DIRECTORY / "dataset-1.json"


@pytest.fixture(autouse=True)
def database(tmp_path):
    with closing(sqlite3.connect(tmp_path / "test.sqlite3")) as connection:
        connection.executescript((FIXTURE_DIRECTORY / "database.sql").read_text())


def read_json_files(directory):
    return {file.name: file.read_bytes() for file in directory.glob("*.json")}


def test_database_exports_the_same_files(run_cli, tmp_path):
    run_cli("export", tmp_path / "site")
    assert read_json_files(tmp_path / "site") == read_json_files(FIXTURE_DIRECTORY)


def test_source_directory_compiles_to_the_same_content(run_cli, source):
    assert run_cli("publish", source).stdout == "No changes: dataset version 1 is current.\n"


def test_map_pack_parses_to_the_same_content(run_cli):
    result = run_cli("publish-map", FIXTURE_DIRECTORY / "map-pack-1.json")
    assert result.stdout == "No changes: map-pack version 1 is current.\n"


def test_release_can_be_restored_after_a_new_one(run_cli, source):
    replace_text(source / "fares.csv", "1.80", "2.00")
    run_cli("publish", source)
    assert "Published dataset version 3" in run_cli("rollback", 1).stdout
