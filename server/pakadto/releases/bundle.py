"""The dataset file that ships inside the app."""

from datetime import date
from pathlib import Path

from pydantic import ConfigDict

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import create_release, dump_content, load_content, read_document
from pakadto.releases.models import Release
from pakadto.releases.versioning import resolve_release
from pakadto.schemas.base import WireModel
from pakadto.source.compiler import build_dataset
from pakadto.source.directory import Source


class VersionedDocument(WireModel):
    """A release of any schema version, so that a schema change does not reset the bundle."""

    model_config = ConfigDict(extra="allow")

    version: int
    published_at: date


def read_bundled_release(file: Path) -> Release:
    if not file.is_file():
        raise PakadtoError(
            f"bundled dataset {file} is missing, and new versions must exceed its version; "
            "run `npm run generate` or set PAKADTO_BUNDLED_DATASET"
        )
    document = read_document(file, ArtifactKind.DATASET, VersionedDocument)
    return create_release(
        ArtifactKind.DATASET, dump_content(document), document.version, document.published_at
    )


def resolve_bundled_release(bundled: Release | None, source: Source, today: date) -> Release:
    """Return the release that replaces `bundled` for `source`. No database is involved."""
    # Compiled for the bundle's own date, so that a fare taking effect does not make it stale.
    if bundled and load_content(bundled) == dump_content(
        build_dataset(source, bundled.published_at)
    ):
        return bundled
    content = dump_content(build_dataset(source, today))
    return resolve_release(ArtifactKind.DATASET, content, [bundled] if bundled else [], today)
