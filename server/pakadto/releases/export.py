"""Copies releases out of the database."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError
from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.files import write_atomically
from pakadto.releases.artifacts import ArtifactKind, get_file_name
from pakadto.releases.bundle import read_bundled_release
from pakadto.releases.content import load_content
from pakadto.releases.manifest import NO_RELEASE_MESSAGE, build_manifest_body
from pakadto.releases.models import Release
from pakadto.releases.queries import find_latest_release, list_releases
from pakadto.schemas.manifest import Manifest


@dataclass(frozen=True)
class ExportResult:
    release_count: int
    warnings: list[str]
    """One for each superseded release that was skipped."""


def export_releases(session: Session, output_directory: Path) -> ExportResult:
    """Write the files that the HTTP API serves."""
    releases = list_releases(session)
    manifest_body = build_manifest_body(releases)
    if manifest_body is None:
        raise PakadtoError(NO_RELEASE_MESSAGE)
    manifest_file = output_directory / "manifest.json"
    current_versions = {release.kind: release.version for release in releases}
    if manifest_file.exists():
        check_exported_versions(manifest_file, current_versions)
    warnings = []
    for release in releases:
        try:
            export_release(release, output_directory)
        except PakadtoError as error:
            if release.version == current_versions[release.kind]:
                raise
            warnings.append(f"skipped a superseded release: {error}")
    # Last, so that the manifest never names a file that is not there yet.
    write_atomically(manifest_file, manifest_body)
    return ExportResult(len(releases) - len(warnings), warnings)


def check_exported_versions(manifest_file: Path, current_versions: dict[str, int]) -> None:
    """Raises PakadtoError if replacing `manifest_file` would lower a version that phones hold."""
    try:
        manifest = Manifest.model_validate_json(manifest_file.read_bytes())
    except ValidationError as error:
        message = f"{manifest_file} is not a release manifest; export to another directory"
        raise PakadtoError(message) from error
    for kind, exported, command in [
        (ArtifactKind.DATASET, manifest, "publish"),
        (ArtifactKind.MAP_PACK, manifest.map_pack, "publish-map"),
    ]:
        if exported and exported.version > current_versions.get(kind, 0):
            raise PakadtoError(
                f"{manifest_file} names {kind} version {exported.version}, which this database "
                "has not reached, and phones ignore a lower version; check PAKADTO_DATABASE_URL, "
                f"or run `{command}` with --min-version {exported.version + 1}"
            )


def export_release(release: Release, output_directory: Path) -> None:
    file = output_directory / get_file_name(release.kind, release.version)
    body = release.read_body()
    if not file.exists():
        write_atomically(file, body)
    elif file.read_bytes() != body:
        raise PakadtoError(
            f"{file} differs from this database's release, and a published file must never "
            "change; check PAKADTO_DATABASE_URL, or publish with a higher --min-version"
        )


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
    write_atomically(bundled_dataset, latest.read_body())
    return latest
