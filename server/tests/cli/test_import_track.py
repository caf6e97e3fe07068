import pytest

from pakadto.source.rows import PathRow
from pakadto.source.table import read_table
from tests.support import compile_content
from tests.tracks.track_files import write_geojson, write_timed_gpx

# The two halves of the fixture's square loop. The second ends 109 m before the first starts.
OUTBOUND = [(10.66, 122.95), (10.67, 122.95), (10.67, 122.96)]
INBOUND = [(10.67, 122.96), (10.66, 122.96), (10.66, 122.951)]


@pytest.fixture
def run_import(run_cli, source, tmp_path):
    write_geojson(tmp_path / "lines.geojson", OUTBOUND, INBOUND)
    return lambda *options: run_cli("import-track", tmp_path / "lines.geojson", source, *options)


def read_points(source):
    return [row.point for row in read_table(source, "paths/new.csv", PathRow).rows]


def test_path_file_names_streets_from_existing_paths(run_import, source):
    run_import("--id", "new", "--line", "line 1")
    assert (source / "paths/new.csv").read_text().splitlines() == [
        "lat,lng,street",
        "10.66,122.95,West Street",
        "10.67,122.95,North Street",
        "10.67,122.96,",
    ]


def test_joined_lines_give_a_publishable_loop(run_import, source, bundled_content):
    result = run_import("--id", "square", "--line", "#1", "--line", "#2", "--overwrite")
    assert "loop of 4.4 km" in result.stdout
    assert compile_content(source) == bundled_content


def test_no_loop_leaves_a_round_trip_open(run_import, source):
    run_import("--id", "new", "--line", "#1", "--line", "#2", "--no-loop")
    assert read_points(source)[-1] == INBOUND[-1]


def test_loop_is_not_closed_across_a_long_gap(run_import):
    assert "jumps 1,556 m" in run_import("--id", "new", "--line", "#1", "--loop").stderr


def test_several_lines_need_a_choice(run_import):
    assert run_import("--id", "new").stderr.splitlines() == [
        "Error: the file has 2 lines; choose with --line NAME or --line '#N':",
        "  #1  Line 1",
        "  #2  Line 2",
    ]


def test_unknown_line_is_refused(run_import):
    assert "0 lines match 'Line 3'" in run_import("--id", "new", "--line", "Line 3").stderr


def test_existing_path_file_is_kept(run_import, source, bundled_content):
    assert "pass --overwrite" in run_import("--id", "square", "--line", "#1").stderr
    assert compile_content(source) == bundled_content


def test_id_must_be_a_plain_file_name(run_import):
    assert "--id '../new' must be" in run_import("--id", "../new", "--line", "#1").stderr


def test_missing_file_is_named(run_cli, source, tmp_path):
    result = run_cli("import-track", tmp_path / "missing.gpx", source, "--id", "new")
    assert "missing.gpx" in result.stderr


@pytest.fixture
def run_spike_import(run_cli, source, tmp_path):
    """Import a straight ride of 1.1 km with a spike of 550 m."""
    fixes = {second: (10.66 + second / 20_000, 122.95) for second in range(201)}
    write_timed_gpx(tmp_path / "ride.gpx", fixes | {100: (10.665, 122.955)})
    return lambda *options: run_cli(
        "import-track", tmp_path / "ride.gpx", source, "--id", "new", *options
    )


def test_removed_spike_is_reported(run_spike_import):
    assert "Removed 1 GPS spike(s) of 1 fix(es), up to 547 m from" in run_spike_import().stdout


def test_drawing_option_keeps_every_point(run_spike_import):
    assert "open path of 2.2 km" in run_spike_import("--drawing").stdout
