"""A lost database and a damaged release."""

import json

import pytest

from tests.support import damage_release, replace_text


@pytest.fixture
def site(run_cli, source, tmp_path):
    """An export of versions 5 and 6. `source` is left with the content of version 6."""
    run_cli("publish", source)
    replace_text(source / "fares.csv", "1.80", "2.00")
    run_cli("publish", source)
    run_cli("export", tmp_path / "site")
    return tmp_path / "site"


@pytest.fixture
def lost_database(site, tmp_path):
    (tmp_path / "test.sqlite3").unlink()


@pytest.fixture
def map_pack_file(source_template):
    return source_template.parent / "version-1.0" / "map-pack-1.json"


def read_exported_version(site):
    return json.loads((site / "manifest.json").read_bytes())["version"]


def test_publish_stops_after_a_lost_database(run_cli, source, lost_database):
    result = run_cli("publish", source)
    assert (result.exit_code, "--min-version" in result.stderr) == (1, True)


def test_publish_of_the_bundled_data_stops_after_a_lost_database(
    run_cli, source_template, lost_database
):
    result = run_cli("publish", source_template)
    assert (result.exit_code, "the last version served (6)" in result.stderr) == (1, True)


def test_publish_map_stops_after_a_lost_database(run_cli, source, lost_database, map_pack_file):
    run_cli("publish", source, "--min-version", 7)
    result = run_cli("publish-map", map_pack_file)
    assert (result.exit_code, "--min-version" in result.stderr) == (1, True)


def test_publish_stops_at_the_last_version_of_a_lost_database(run_cli, source, lost_database):
    result = run_cli("publish", source, "--min-version", 6)
    assert (result.exit_code, "the last version served (6)" in result.stderr) == (1, True)


def test_new_deployment_needs_no_confirmation(run_cli, source, map_pack_file):
    assert run_cli("publish", source).exit_code == 0
    assert run_cli("publish-map", map_pack_file).exit_code == 0


@pytest.mark.parametrize("min_version", [999, 20270109, 10**30])
def test_huge_min_version_is_refused(run_cli, source, min_version):
    result = run_cli("publish", source, "--yes", "--min-version", min_version)
    assert (result.exit_code, "highest known version, 5" in result.stderr) == (1, True)


def test_export_never_lowers_the_manifest(run_cli, source_template, site, lost_database):
    run_cli("publish", source_template, "--yes")
    assert "`publish` with --min-version 7" in run_cli("export", site).stderr
    assert read_exported_version(site) == 6


def test_export_never_drops_the_map_pack(run_cli, source, map_pack_file, tmp_path):
    run_cli("publish", source)
    run_cli("publish-map", map_pack_file)
    run_cli("export", tmp_path / "site")
    (tmp_path / "test.sqlite3").unlink()
    run_cli("publish", source)
    assert "`publish-map` with --min-version 2" in run_cli("export", tmp_path / "site").stderr


def test_export_continues_after_min_version(run_cli, source, site, lost_database):
    run_cli("publish", source, "--min-version", 7)
    run_cli("export", site)
    assert read_exported_version(site) == 7


def test_export_keeps_the_manifest_of_another_application(run_cli, site):
    (site / "manifest.json").write_text('{"version": "web app"}')
    assert run_cli("export", site).exit_code == 1
    assert read_exported_version(site) == "web app"


@pytest.mark.parametrize("args", [["rollback", 6], ["sync-bundle"], ["show"], ["export", "new"]])
def test_command_names_the_damaged_release(run_cli, engine, site, monkeypatch, args):
    monkeypatch.chdir(site.parent)
    damage_release(engine, 6)
    assert run_cli(*args).stderr.startswith("Error: dataset version 6 is damaged")


def test_damaged_release_does_not_reach_the_bundle(run_cli, engine, site, bundled_file):
    expected = bundled_file.read_bytes()
    damage_release(engine, 6)
    run_cli("sync-bundle")
    assert bundled_file.read_bytes() == expected


def test_history_marks_the_damaged_release(run_cli, engine, site):
    damage_release(engine, 5)
    assert "DAMAGED (first release)" in run_cli("history").stdout


def test_publishing_the_same_data_supersedes_a_damaged_release(run_cli, engine, source, site):
    damage_release(engine, 6)
    run_cli("publish", source)
    run_cli("export", site)
    assert read_exported_version(site) == 7


def test_rollback_supersedes_a_damaged_release(run_cli, engine, site):
    damage_release(engine, 6)
    assert "Published dataset version 7" in run_cli("rollback", 5).stdout


def test_export_skips_a_damaged_release_that_is_superseded(run_cli, engine, site, tmp_path):
    damage_release(engine, 5)
    result = run_cli("export", tmp_path / "new")
    assert "dataset version 5 is damaged" in result.stderr
    assert "Exported manifest.json and 1 release file(s)" in result.stdout
