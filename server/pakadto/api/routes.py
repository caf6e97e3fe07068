"""The endpoints."""

from typing import Any

from fastapi import APIRouter, HTTPException, Request, Response, status

from pakadto.api.cached_file import CORS_HEADERS
from pakadto.api.catalog import ReleaseCatalog
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.manifest import NO_RELEASE_MESSAGE
from pakadto.schemas.dataset import Dataset
from pakadto.schemas.manifest import Manifest
from pakadto.schemas.map_pack import MapPack
from pakadto.schemas.status import ErrorDetail, Health

NOT_FOUND: dict[int | str, dict[str, Any]] = {status.HTTP_404_NOT_FOUND: {"model": ErrorDetail}}

router = APIRouter()


def get_catalog(request: Request) -> ReleaseCatalog:
    """Called directly, because resolving it with Depends adds a fifth to each request's time."""
    catalog: ReleaseCatalog = request.state.catalog
    return catalog


@router.head("/manifest.json", include_in_schema=False)
@router.get("/manifest.json", response_model=Manifest, responses=NOT_FOUND)
async def get_manifest(request: Request) -> Response:
    """Name the current releases."""
    manifest = get_catalog(request).get_manifest()
    if manifest is None:
        raise create_not_found_error(NO_RELEASE_MESSAGE)
    return manifest.create_response(request)


@router.head("/dataset-{version}.json", include_in_schema=False)
@router.get("/dataset-{version}.json", response_model=Dataset, responses=NOT_FOUND)
async def get_dataset(version: int, request: Request) -> Response:
    """Download one immutable release of the dataset."""
    return await serve_release(request, ArtifactKind.DATASET, version)


@router.head("/map-pack-{version}.json", include_in_schema=False)
@router.get("/map-pack-{version}.json", response_model=MapPack, responses=NOT_FOUND)
async def get_map_pack(version: int, request: Request) -> Response:
    """Download one immutable release of the map pack."""
    return await serve_release(request, ArtifactKind.MAP_PACK, version)


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(request: Request, response: Response) -> Health:
    """Succeed while the database is readable, even before the first release."""
    get_catalog(request).refresh_releases()
    response.headers.update(CORS_HEADERS)
    return Health(status="ok")


@router.options("/{_stem}.json", include_in_schema=False)
async def allow_preflight(_stem: str) -> Response:
    """Let a browser on another origin send headers such as If-None-Match."""
    headers = {"Access-Control-Allow-Headers": "*", **CORS_HEADERS}
    return Response(status_code=status.HTTP_204_NO_CONTENT, headers=headers)


async def serve_release(request: Request, kind: ArtifactKind, version: int) -> Response:
    file = await get_catalog(request).get_release(kind, version)
    if file is None:
        raise create_not_found_error(f"{kind} version {version} does not exist")
    return file.create_response(request)


def create_not_found_error(detail: str) -> HTTPException:
    # The next publish can create the file, so no cache may keep this response.
    headers = {"Cache-Control": "no-store", **CORS_HEADERS}
    return HTTPException(status.HTTP_404_NOT_FOUND, detail, headers)
