"""The endpoints. They are synchronous, so FastAPI runs their queries in worker threads."""

import hashlib
from collections.abc import Iterator
from typing import Annotated, Any

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status
from sqlmodel import Session

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.manifest import NO_RELEASE_MESSAGE, build_manifest_body
from pakadto.releases.queries import find_latest_release, find_release, list_releases
from pakadto.schemas.dataset import Dataset
from pakadto.schemas.manifest import Manifest
from pakadto.schemas.map_pack import MapPack
from pakadto.schemas.status import ErrorDetail, Health

MANIFEST_CACHE_CONTROL = "no-cache"
RELEASE_CACHE_CONTROL = "public, max-age=31536000, immutable"
# SQLite's driver raises OverflowError for a parameter beyond 64 bits.
STORABLE_VERSIONS = range(2**63)
NOT_FOUND: dict[int | str, dict[str, Any]] = {status.HTTP_404_NOT_FOUND: {"model": ErrorDetail}}

router = APIRouter()


def get_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session:
        yield session


# The function scope closes the connection before a slow client downloads the response.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]


@router.head("/manifest.json", include_in_schema=False)
@router.get("/manifest.json", response_model=Manifest, responses=NOT_FOUND)
def get_manifest(request: Request, session: SessionDep) -> Response:
    """Name the current releases."""
    body = build_manifest_body(list_releases(session))
    if body is None:
        raise create_not_found_error(NO_RELEASE_MESSAGE)
    return create_file_response(request, body, MANIFEST_CACHE_CONTROL)


@router.head("/dataset-{version}.json", include_in_schema=False)
@router.get("/dataset-{version}.json", response_model=Dataset, responses=NOT_FOUND)
def get_dataset(version: int, request: Request, session: SessionDep) -> Response:
    """Download one immutable release of the dataset."""
    body = read_release_body(session, ArtifactKind.DATASET, version)
    return create_file_response(request, body, RELEASE_CACHE_CONTROL)


@router.head("/map-pack-{version}.json", include_in_schema=False)
@router.get("/map-pack-{version}.json", response_model=MapPack, responses=NOT_FOUND)
def get_map_pack(version: int, request: Request, session: SessionDep) -> Response:
    """Download one immutable release of the map pack."""
    body = read_release_body(session, ArtifactKind.MAP_PACK, version)
    return create_file_response(request, body, RELEASE_CACHE_CONTROL)


@router.head("/health", include_in_schema=False)
@router.get("/health")
def get_health(session: SessionDep) -> Health:
    """Succeed while the database is readable and its current releases, if any, are intact."""
    for kind in ArtifactKind:
        if release := find_latest_release(session, kind):
            release.read_body()
    return Health(status="ok")


def read_release_body(session: Session, kind: ArtifactKind, version: int) -> bytes:
    release = find_release(session, kind, version) if version in STORABLE_VERSIONS else None
    if release is None:
        raise create_not_found_error(f"{kind} version {version} does not exist")
    return release.read_body()


def create_file_response(request: Request, body: bytes, cache_control: str) -> Response:
    """Return `body`, or status 304 if the request's If-None-Match names it."""
    entity_tag = f'"{hashlib.sha256(body).hexdigest()}"'
    # The tag is weak, because the plain and the gzip representation share it.
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": cache_control}
    known_tags = request.headers.get("If-None-Match", "")
    if known_tags == "*" or entity_tag in known_tags:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")


def create_not_found_error(detail: str) -> HTTPException:
    # The next publish can create the file, so no cache may keep this response.
    return HTTPException(status.HTTP_404_NOT_FOUND, detail, {"Cache-Control": "no-store"})
