"""Chooses the version under which content is released.

A phone downloads a release only if its version exceeds the one that the phone holds, which came
from the database or from the app's bundle. So the current release must exceed every version, from
either origin, that has other content.
"""

from datetime import date

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import Content, create_release, load_content
from pakadto.releases.models import Release


def resolve_release(
    kind: ArtifactKind,
    content: Content,
    known_releases: list[Release],
    today: date,
    min_version: int = 1,
) -> Release:
    """Return the highest of `known_releases` if it has `content`, or else a new release above it.

    If several share the highest version, all of them must have `content`; the first is returned.
    """
    highest_version = max((release.version for release in known_releases), default=0)
    highest = [release for release in known_releases if release.version == highest_version]
    if highest_version >= min_version and all(load_content(item) == content for item in highest):
        return highest[0]
    return create_release(kind, content, max(highest_version + 1, min_version), today)
