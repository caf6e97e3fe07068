"""Builds manifest.json."""

from collections.abc import Sequence

from pakadto.releases.artifacts import ArtifactKind, get_file_name
from pakadto.releases.models import Release
from pakadto.schemas.manifest import Manifest, ReleaseInfo

NO_RELEASE_MESSAGE = "no dataset has been published; run `python -m pakadto publish data`"


def build_manifest_body(releases: Sequence[Release]) -> bytes | None:
    """Return None before the first dataset release. `releases` is sorted oldest first."""
    latest = {release.kind: release for release in releases}
    if ArtifactKind.DATASET not in latest:
        return None
    map_pack = latest.get(ArtifactKind.MAP_PACK)
    manifest = Manifest(
        **dict(describe_release(latest[ArtifactKind.DATASET])),
        map_pack=describe_release(map_pack) if map_pack else None,
    )
    return manifest.model_dump_json(exclude_none=True).encode()


def describe_release(release: Release) -> ReleaseInfo:
    return ReleaseInfo(
        version=release.version,
        published_at=release.published_at,
        checksum=release.checksum,
        url=get_file_name(release.kind, release.version),
    )
