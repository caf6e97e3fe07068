"""Copies releases out of the database."""

from pathlib import Path

from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.files import write_atomically
from pakadto.releases.artifacts import ArtifactKind, get_file_name
from pakadto.releases.bundle import read_bundled_release
from pakadto.releases.content import load_content
from pakadto.releases.manifest import NO_RELEASE_MESSAGE, build_manifest_body
from pakadto.releases.models import Release
from pakadto.releases.queries import find_latest_release, list_releases


def export_releases(session: Session, output_directory: Path) -> int:
    """Write the files that the HTTP API serves, and return the number of releases."""
    releases = list_releases(session)
    manifest_body = build_manifest_body(releases)
    if manifest_body is None:
        raise PakadtoError(NO_RELEASE_MESSAGE)
    for release in releases:
        file = output_directory / get_file_name(release.kind, release.version)
        if not file.exists():
            write_atomically(file, release.body)
        elif file.read_bytes() != release.body:
            raise PakadtoError(
                f"{file} differs from this database's release, and a published file must never "
                "change; check PAKADTO_DATABASE_URL or export to an empty directory"
            )
    # Last, so that the manifest never names a file that is not there yet.
    write_atomically(output_directory / "manifest.json", manifest_body)
    return len(releases)


def export_bundle(session: Session, bundled_dataset: Path) -> Release:
    """Replace the file `bundled_dataset` with the current dataset release, and return that."""
    latest = find_latest_release(session, ArtifactKind.DATASET)
    if latest is None:
        raise PakadtoError(NO_RELEASE_MESSAGE)
    bundled = read_bundled_release(bundled_dataset)
    is_same = latest.version == bundled.version and load_content(latest) == load_content(bundled)
    if latest.version <= bundled.version and not is_same:
        raise PakadtoError(
            f"the database's version {latest.version} does not exceed the bundled version "
            f"{bundled.version}; run `publish` first"
        )
    write_atomically(bundled_dataset, latest.body)
    return latest
