"""Records the last published version beside a SQLite database.

Nothing in an empty database distinguishes a new deployment from a lost file. A marker that outlives
the file does.
"""

from pathlib import Path

from sqlalchemy import Engine

from pakadto.files import write_atomically
from pakadto.releases.artifacts import ArtifactKind


def get_marker_file(engine: Engine, kind: ArtifactKind) -> Path | None:
    is_sqlite = engine.dialect.name == "sqlite"
    return Path(f"{engine.url.database}.{kind}-version") if is_sqlite else None


def read_version_marker(engine: Engine, kind: ArtifactKind) -> int:
    """Return 0 if there is no valid marker."""
    marker_file = get_marker_file(engine, kind)
    try:
        return int(marker_file.read_bytes()) if marker_file else 0
    except (FileNotFoundError, ValueError):
        return 0


def write_version_marker(engine: Engine, kind: ArtifactKind, version: int) -> None:
    if marker_file := get_marker_file(engine, kind):
        write_atomically(marker_file, f"{version}\n".encode())
