"""The manifest, which names the current release of each artifact."""

from datetime import date

from pakadto.schemas.base import WireModel


class ReleaseInfo(WireModel):
    version: int
    published_at: date
    checksum: str
    """Lowercase hexadecimal SHA-256 of the file's uncompressed bytes."""
    url: str
    """Location of the file, relative to the manifest."""


class Manifest(ReleaseInfo):
    """The top-level fields describe the dataset release."""

    map_pack: ReleaseInfo | None = None
