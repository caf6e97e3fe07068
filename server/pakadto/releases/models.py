"""Database tables."""

import hashlib
from datetime import date

from sqlmodel import Field, SQLModel

from pakadto.errors import PakadtoError


class DamagedReleaseError(PakadtoError):
    """A stored release differs from what was published."""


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
    """The exact bytes that are served. Read them through `read_body`."""

    @property
    def name(self) -> str:
        return f"{self.kind} version {self.version}"

    def is_intact(self) -> bool:
        # SQLite lets a column hold any type, and an edit in SQL turns the body into text.
        return (
            isinstance(self.body, bytes) and hashlib.sha256(self.body).hexdigest() == self.checksum
        )

    def read_body(self) -> bytes:
        if not self.is_intact():
            raise DamagedReleaseError(
                f"{self.name} is damaged: its bytes do not match its checksum; "
                "publish a new release, or restore the database from a backup"
            )
        return self.body
