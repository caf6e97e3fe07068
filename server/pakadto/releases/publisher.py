"""Stores content as the current release."""

from collections.abc import Callable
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
from pakadto.releases.queries import (
    find_latest_intact_release,
    find_latest_release,
    find_release,
    list_releases,
)
from pakadto.releases.version_marker import read_version_marker, write_version_marker
from pakadto.releases.versioning import resolve_release

MAX_VERSION_JUMP = 500
RECOVERY_SUMMARY = "continues a lost database"


@dataclass(frozen=True)
class Publication:
    release: Release
    latest: Release | None
    """The database's highest version, intact or not."""
    baseline: Release | None
    """The database's highest intact version, or else the bundled dataset."""
    changes: list[Change]
    """Against `baseline`."""
    is_ahead_of_bundle: bool
    may_reuse_version: bool
    """True if the database seems to replace a lost one, whose versions phones may still hold."""
    lost_version: int
    """The last version published to the database that this one replaces; 0 if unknown."""

    @property
    def is_new(self) -> bool:
        return self.release is not self.latest


@dataclass(frozen=True)
class Publisher:
    engine: Engine
    bundled_dataset: Path
    today: date
    is_dry_run: bool = False
    min_version: int = 1
    """Continues the versions that phones hold after the database has been lost."""
    review_publication: Callable[[Publication], None] | None = None
    """Runs before anything is stored, with no lock held. It cancels by raising an exception."""

    def publish_release(
        self, kind: ArtifactKind, content: Content, summary: str = ""
    ) -> Publication:
        """Store `content` in one transaction. `summary` defaults to counts of the changes.

        If another process publishes during the review, the review is repeated against its release.
        """
        while True:
            publication = self._plan_publication(kind, content)
            if not publication.is_new:
                return publication
            if self.review_publication:
                self.review_publication(publication)
            publication.release.summary = summary or self._summarize_publication(publication)
            if self.is_dry_run or self._store_if_unchanged(kind, publication):
                return publication

    def roll_back_release(self, kind: ArtifactKind, version: int) -> Publication:
        """Publish the content of `version` again, because phones accept only higher versions."""
        with Session(self.engine) as session:
            target = find_release(session, kind, version)
        if target is None:
            raise PakadtoError(f"{kind} version {version} does not exist; see `history`")
        # The release may predate a constraint of the models.
        parse_document(target.read_body(), f"version {version}", kind, ARTIFACT_MODELS[kind])
        return self.publish_release(kind, load_content(target), f"rollback to version {version}")

    def _plan_publication(self, kind: ArtifactKind, content: Content) -> Publication:
        is_dataset = kind is ArtifactKind.DATASET
        bundled = read_bundled_release(self.bundled_dataset) if is_dataset else None
        with Session(self.engine) as session:
            latest = find_latest_release(session, kind)
            intact = find_latest_intact_release(session, kind)
            is_recovered = any(item.summary == RECOVERY_SUMMARY for item in list_releases(session))
        self._check_min_version(
            max((item.version for item in (latest, bundled) if item), default=0)
        )

        min_version = self.min_version
        if latest and latest is not intact:
            min_version = max(min_version, latest.version + 1)
        known_releases = [item for item in (intact, bundled) if item]
        release = resolve_release(kind, content, known_releases, self.today, min_version)

        baseline = intact or bundled
        is_ahead_of_bundle = bundled is not None and release.version > bundled.version
        restarts_versions = latest is None and self.min_version == 1
        lost_version = 0 if latest else read_version_marker(self.engine, kind)
        # A new deployment starts from the bundled dataset, and without --min-version.
        seems_lost = restarts_versions and (is_ahead_of_bundle or is_recovered)
        # Only the bundled dataset may repeat the last version served.
        min_safe_version = lost_version if release is bundled else lost_version + 1
        return Publication(
            release=release,
            latest=latest,
            baseline=baseline,
            changes=list_changes(kind, load_content(baseline), content) if baseline else [],
            is_ahead_of_bundle=is_ahead_of_bundle,
            may_reuse_version=seems_lost or release.version < min_safe_version,
            lost_version=lost_version,
        )

    def _check_min_version(self, highest_version: int) -> None:
        if self.min_version > highest_version + MAX_VERSION_JUMP:
            raise PakadtoError(
                f"--min-version {self.min_version} is over {MAX_VERSION_JUMP} above the highest "
                f"known version, {highest_version}, and phones never return to a lower version; "
                "pass the last version served plus 1"
            )

    def _summarize_publication(self, publication: Publication) -> str:
        if publication.release.version == self.min_version > 1:
            return RECOVERY_SUMMARY
        default_summary = "same content" if publication.latest else "first release"
        return summarize_changes(publication.changes) or default_summary

    def _store_if_unchanged(self, kind: ArtifactKind, publication: Publication) -> bool:
        """Return False, and store nothing, if `publication.latest` is no longer the latest."""
        with begin_write(self.engine) as session:
            latest = find_latest_release(session, kind)
            expected_version = publication.latest.version if publication.latest else None
            if (latest.version if latest else None) != expected_version:
                return False
            session.add(publication.release)
        write_version_marker(self.engine, kind, publication.release.version)
        return True
