"""An in-memory view of the releases that follows the database."""

import asyncio

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Connection
from sqlmodel import Session, func, select

from pakadto.api.cached_file import CachedFile
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.manifest import build_manifest_body
from pakadto.releases.models import Release
from pakadto.releases.queries import list_releases

ReleaseKey = tuple[str, int]

MAX_CACHED_RELEASE_COUNT = 8
MANIFEST_CACHE_CONTROL = "no-cache"
RELEASE_CACHE_CONTROL = "public, max-age=31536000, immutable"
COUNT_RELEASES = select(func.count()).select_from(Release)


class ReleaseCatalog:
    """Call its methods from the event loop only."""

    def __init__(self, connection: Connection) -> None:
        self._connection = connection.execution_options(isolation_level="AUTOCOMMIT")
        self._keys: set[ReleaseKey] = set()
        self._manifest: CachedFile | None = None
        self._files: dict[ReleaseKey, CachedFile] = {}
        self._load_lock = asyncio.Lock()

    def get_manifest(self) -> CachedFile | None:
        self.refresh_releases()
        return self._manifest

    async def get_release(self, kind: ArtifactKind, version: int) -> CachedFile | None:
        key = (kind, version)
        if key in self._files:
            return self._files[key]
        self.refresh_releases()
        if key not in self._keys:
            return None
        # After a publish, every client asks for the new file at once: load it only once.
        async with self._load_lock:
            if key not in self._files:
                if len(self._files) == MAX_CACHED_RELEASE_COUNT:
                    oldest_key = next(iter(self._files))
                    del self._files[oldest_key]
                self._files[key] = await run_in_threadpool(self._load_release, key)
            return self._files[key]

    def refresh_releases(self) -> None:
        """Pick up releases that any process has committed.

        The table is append-only, so its row count identifies its state. Counting takes less time
        than a switch to a worker thread, so it runs on the event loop.
        """
        if self._connection.scalar(COUNT_RELEASES) == len(self._keys):
            return
        with Session(self._connection.engine) as session:
            releases = list_releases(session)
        body = build_manifest_body(releases)
        self._manifest = CachedFile(body, MANIFEST_CACHE_CONTROL) if body else None
        self._keys = {(release.kind, release.version) for release in releases}

    def _load_release(self, key: ReleaseKey) -> CachedFile:
        with Session(self._connection.engine) as session:
            body = session.get_one(Release, key).body
        return CachedFile(body, RELEASE_CACHE_CONTROL)
