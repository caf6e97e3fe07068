import shutil
from pathlib import Path
from tempfile import TemporaryDirectory

from hypothesis import given
from hypothesis import strategies as st

from tests.support import list_problems, replace_text

CELLS = st.sampled_from(["", "0", "-1", "1e99", '"', ",", "\n", "\0", "city", "10.66"]) | st.text()


def test_every_problem_is_reported_at_once(source):
    replace_text(source / "fares.csv", "1.80", "free")
    replace_text(source / "landmarks.csv", "10.665", "0")
    replace_text(source / "paths/square.csv", "10.67", "north")
    replace_text(source / "routes.csv", "#AABBCC", "blue")
    assert [problem.partition(":")[0] for problem in list_problems(source)] == [
        "fares.csv, row 2",
        "landmarks.csv, row 2",
        "paths/square.csv, row 3",
        "routes.csv, row 3",
    ]


def test_invalid_cell_does_not_hide_other_problems_of_its_row(source):
    replace_text(source / "fares.csv", "2.20,15.00", "free,12")
    assert list_problems(source) == [
        "fares.csv, row 3: per_km 'free' is not a decimal number",
        "fares.csv, row 3: min_fare 12 is under the modern minimum of 15 pesos",
    ]


@given(st.data())
def test_corrupt_cells_give_only_one_line_problems(source_template, data):
    with TemporaryDirectory() as temporary_directory:
        source = shutil.copytree(source_template, Path(temporary_directory) / "source")
        file_names = sorted(file.relative_to(source).as_posix() for file in source.rglob("*.csv"))
        for file_name in data.draw(st.lists(st.sampled_from(file_names), min_size=1, max_size=6)):
            text = (source / file_name).read_text(encoding="utf-8")
            rows = [line.split(",") for line in text.splitlines()]
            row = rows[data.draw(st.integers(0, len(rows) - 1))]
            row[data.draw(st.integers(0, len(row) - 1))] = data.draw(CELLS)
            (source / file_name).write_text("\n".join(map(",".join, rows)), encoding="utf-8")

        for problem in list_problems(source):
            assert problem.startswith(tuple(file_names))
            assert problem.isprintable()
