"""Reads releases from the database."""

from collections.abc import Sequence

from sqlalchemy.orm import defer
from sqlmodel import Session, col, select

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.models import Release


def find_release(session: Session, kind: ArtifactKind, version: int) -> Release | None:
    return session.get(Release, (kind, version))


def find_latest_release(session: Session, kind: ArtifactKind) -> Release | None:
    statement = select(Release).where(Release.kind == kind).order_by(col(Release.version).desc())
    return session.exec(statement.limit(1)).first()


def find_latest_intact_release(session: Session, kind: ArtifactKind) -> Release | None:
    releases = (release for release in reversed(list_releases(session)) if release.kind == kind)
    return next((release for release in releases if release.is_intact()), None)


def list_releases(session: Session) -> Sequence[Release]:
    """Return every release, by kind and then oldest first. Bodies load on first access."""
    statement = select(Release).order_by(col(Release.kind), col(Release.version))
    # SQLModel types a column attribute as its value.
    return session.exec(statement.options(defer(Release.body))).all()  # type: ignore[arg-type]
