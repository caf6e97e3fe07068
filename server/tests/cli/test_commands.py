import hashlib
import json

import pytest

from tests.support import replace_text


@pytest.fixture
def edited_source(source):
    replace_text(source / "fares.csv", "1.80", "2.00")
    return source


def test_validate_counts_the_content(run_cli, source):
    result = run_cli("validate", source)
    assert (
        result.stdout
        == "Valid: 2 routes, 8 path points, 2 fare rules, 2 landmarks, 0 connections, 0 notices.\n"
    )


@pytest.mark.parametrize("command", ["validate", "publish", "bundle"])
def test_invalid_source_fails_with_its_problems(run_cli, source, command):
    (source / "fares.csv").unlink()
    result = run_cli(command, source)
    assert result.exit_code == 1
    assert result.stderr == "Error: 1 problem in the source\nfares.csv: file is missing\n"


def test_publish_prints_the_changes(run_cli, edited_source):
    lines = run_cli("publish", edited_source, "--yes").stdout.splitlines()
    assert lines[0] == "  changed fare rule city-traditional: perKm 1.8 -> 2.0"
    assert lines[1].startswith("Published dataset version 6 ")


def test_second_publish_reports_no_changes(run_cli, source):
    run_cli("publish", source)
    assert run_cli("publish", source).stdout == "No changes: dataset version 5 is current.\n"


def test_dry_run_leaves_the_history_empty(run_cli, edited_source):
    assert (
        "would publish dataset version 6" in run_cli("publish", edited_source, "--dry-run").stdout
    )
    assert run_cli("history").stdout == "No releases.\n"


def test_min_version_continues_the_versions_of_a_lost_database(run_cli, source):
    assert "Published dataset version 12 " in run_cli("publish", source, "--min-version", 12).stdout


def test_history_summarizes_each_release(run_cli, source_template, edited_source):
    run_cli("publish", source_template)
    run_cli("publish", edited_source)
    run_cli("rollback", 5)
    rows = [line.strip().split(maxsplit=4) for line in run_cli("history").stdout.splitlines()[1:]]
    assert [(row[1], row[4]) for row in rows] == [
        ("5", "first release"),
        ("6", "1 fare rule changed"),
        ("7", "rollback to version 5"),
    ]


def test_rollback_to_an_unknown_version_fails(run_cli):
    result = run_cli("rollback", 3, "--kind", "map-pack")
    assert result.stderr == "Error: map-pack version 3 does not exist; see `history`\n"


def test_publish_map_refuses_a_dataset(run_cli, bundled_file):
    assert "is not a valid map-pack" in run_cli("publish-map", bundled_file).stderr


def test_exported_manifest_matches_the_exported_file(run_cli, source, tmp_path):
    run_cli("publish", source)
    run_cli("export", tmp_path / "site")
    manifest = json.loads((tmp_path / "site/manifest.json").read_bytes())
    body = (tmp_path / "site" / manifest["url"]).read_bytes()
    assert hashlib.sha256(body).hexdigest() == manifest["checksum"]


def test_second_export_adds_the_new_release(run_cli, source_template, edited_source, tmp_path):
    for directory in (source_template, edited_source):
        run_cli("publish", directory)
        run_cli("export", tmp_path / "site")
    file_names = {file.name for file in (tmp_path / "site").iterdir()}
    assert file_names == {"manifest.json", "dataset-5.json", "dataset-6.json"}


def test_export_never_changes_a_published_file(run_cli, source, tmp_path):
    (tmp_path / "dataset-5.json").write_text("from another database")
    run_cli("publish", source)
    assert run_cli("export", tmp_path).exit_code == 1
    assert (tmp_path / "dataset-5.json").read_text() == "from another database"


def test_export_before_the_first_release_fails(run_cli, tmp_path):
    assert "no dataset has been published" in run_cli("export", tmp_path / "site").stderr


def test_bundle_is_current_after_sync(run_cli, edited_source, bundled_file):
    run_cli("publish", edited_source, "--yes")
    run_cli("sync-bundle")
    assert run_cli("bundle", edited_source).stdout_bytes == bundled_file.read_bytes()


def test_compile_prints_the_working_data(run_cli, edited_source):
    fare_rules = json.loads(run_cli("compile", edited_source).stdout)["fareRules"]
    assert [rule["perKm"] for rule in fare_rules] == [2.2, 2]


def test_show_prints_the_current_release(run_cli, edited_source):
    run_cli("publish", edited_source, "--yes")
    assert json.loads(run_cli("show").stdout)["version"] == 6


def test_show_prints_the_bundle_before_the_first_release(run_cli, bundled_file):
    assert run_cli("show").stdout_bytes == bundled_file.read_bytes()


def test_openapi_declares_the_types_that_the_app_uses(run_cli):
    schemas = json.loads(run_cli("openapi").stdout)["components"]["schemas"]
    assert {"Dataset", "MapPack", "Manifest"} <= schemas.keys()


@pytest.mark.parametrize(
    ("url_template", "expected"),
    [
        ("releases.sqlite3", "PAKADTO_DATABASE_URL is not usable"),
        ("sqlite:///{}/missing/test.sqlite3", "unable to open database file"),
        ("sqlite:///{}/bundled.json", "file is not a database"),
    ],
)
def test_unusable_database_gives_a_message(run_cli, monkeypatch, tmp_path, url_template, expected):
    monkeypatch.setenv("PAKADTO_DATABASE_URL", url_template.format(tmp_path))
    assert expected in run_cli("history").stderr
