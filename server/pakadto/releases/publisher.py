"""Stores content as the current release."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.bundle import read_bundled_release
from pakadto.releases.changes import Change, list_changes, summarize_changes
from pakadto.releases.content import ARTIFACT_MODELS, Content, load_content, parse_document
from pakadto.releases.database import begin_write
from pakadto.releases.models import Release
from pakadto.releases.queries import find_latest_release, find_release
from pakadto.releases.versioning import resolve_release


@dataclass(frozen=True)
class Publication:
    release: Release
    is_new: bool
    """False if the current release already had the content."""
    changes: list[Change]
    """Against the previous release, or against the bundled dataset if there was none."""
    is_ahead_of_bundle: bool


@dataclass(frozen=True)
class Publisher:
    engine: Engine
    bundled_dataset: Path
    today: date
    is_dry_run: bool = False
    min_version: int = 1
    """Continues the versions that phones hold after the database has been lost."""

    def publish_release(
        self, kind: ArtifactKind, content: Content, summary: str = ""
    ) -> Publication:
        """Store `content` in one transaction. `summary` defaults to counts of the changes."""
        is_dataset = kind is ArtifactKind.DATASET
        bundled = read_bundled_release(self.bundled_dataset) if is_dataset else None
        with begin_write(self.engine) as session:
            latest = find_latest_release(session, kind)
            known_releases = [release for release in (latest, bundled) if release]
            release = resolve_release(kind, content, known_releases, self.today, self.min_version)
            is_new = release is not latest
            previous = latest or bundled
            changes = list_changes(kind, load_content(previous), content) if previous else []
            if is_new and not self.is_dry_run:
                default_summary = "same content" if latest else "first release"
                release.summary = summary or summarize_changes(changes) or default_summary
                session.add(release)
        is_ahead_of_bundle = bundled is not None and release.version > bundled.version
        return Publication(release, is_new, changes, is_ahead_of_bundle)

    def roll_back_release(self, kind: ArtifactKind, version: int) -> Publication:
        """Publish the content of `version` again, because phones accept only higher versions."""
        with Session(self.engine) as session:
            target = find_release(session, kind, version)
        if target is None:
            raise PakadtoError(f"{kind} version {version} does not exist; see `history`")
        # The release may predate a constraint of the models.
        parse_document(target.body, f"version {version}", kind, ARTIFACT_MODELS[kind])
        return self.publish_release(kind, load_content(target), f"rollback to version {version}")
