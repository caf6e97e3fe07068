"""Helpers that several test modules share."""

from datetime import date

from pakadto.releases.content import dump_content
from pakadto.source.compiler import compile_dataset
from pakadto.source.problems import InvalidSourceError

BUNDLED_VERSION = 5
BUNDLED_DATE = date(2026, 2, 1)
TODAY = date(2026, 10, 1)


def replace_text(file, old, new):
    """Replace the first occurrence of `old`, which must exist."""
    text = file.read_text(encoding="utf-8")
    assert old in text
    file.write_text(text.replace(old, new, 1), encoding="utf-8")


def append_rows(file, *rows):
    with file.open("a", encoding="utf-8") as stream:
        stream.writelines(f"{row}\n" for row in rows)


def compile_content(source):
    return dump_content(compile_dataset(source))


def list_problems(source):
    try:
        compile_dataset(source)
    except InvalidSourceError as error:
        return [str(problem) for problem in error.problems]
    return []


def damage_release(engine, version):
    """Change one byte of the stored body, as a failing disk would."""
    with engine.begin() as connection:
        connection.exec_driver_sql("DROP TRIGGER reject_release_update")
        connection.exec_driver_sql(
            "UPDATE release SET body = CAST(replace(body, ':13.0', ':93.0') AS BLOB) WHERE version = ?",
            (version,),
        )
