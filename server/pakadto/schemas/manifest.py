"""The manifest, which names the current release of each artifact."""

from datetime import date

from pydantic import Field

from pakadto.schemas.base import NonEmptyText, Version, WireModel


class ReleaseInfo(WireModel):
    version: Version
    published_at: date
    checksum: str = Field(pattern="^[0-9A-Fa-f]{64}$")
    """Hexadecimal SHA-256 of the file's uncompressed bytes."""
    url: NonEmptyText
    """Location of the file, relative to the manifest."""


class Manifest(ReleaseInfo):
    """The top-level fields describe the dataset release."""

    map_pack: ReleaseInfo | None = None
