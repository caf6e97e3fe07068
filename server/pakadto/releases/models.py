"""Database tables."""

from datetime import date

from sqlmodel import Field, SQLModel


class Release(SQLModel, table=True):
    """One published file. Rows are never updated or deleted."""

    kind: str = Field(primary_key=True)
    """An ArtifactKind value."""
    version: int = Field(primary_key=True)
    published_at: date
    checksum: str
    """Hexadecimal SHA-256 of `body`."""
    summary: str = ""
    """What changed since the previous release, in one line."""
    body: bytes
    """The exact bytes that are served."""
