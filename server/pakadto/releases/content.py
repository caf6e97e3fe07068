"""Converts between a release and its content: the document without its version and date.

Content is plain JSON, not a wire model, so a stored release can still be compared and restored
after the models have gained fields.
"""

import hashlib
from datetime import date
from pathlib import Path
from typing import Any, TypeVar

from pydantic import ValidationError
from pydantic_core import from_json, to_json

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import MAX_BODY_BYTES, ArtifactKind
from pakadto.releases.models import Release
from pakadto.schemas.base import WireModel
from pakadto.schemas.dataset import Dataset
from pakadto.schemas.map_pack import MapPack

Content = dict[str, Any]
ModelT = TypeVar("ModelT", bound=WireModel)

ARTIFACT_MODELS: dict[ArtifactKind, type[WireModel]] = {
    ArtifactKind.DATASET: Dataset,
    ArtifactKind.MAP_PACK: MapPack,
}


def dump_content(document: WireModel) -> Content:
    return document.model_dump(
        mode="json", exclude={"version", "published_at"}, exclude_defaults=True
    )


def load_content(release: Release) -> Content:
    content: Content = from_json(release.read_body())
    del content["version"], content["publishedAt"]
    return content


def create_release(
    kind: ArtifactKind, content: Content, version: int, published_at: date
) -> Release:
    """Equal arguments give equal bytes."""
    body = to_json({"version": version, "publishedAt": published_at, **content})
    check_body_size(kind, len(body))
    checksum = hashlib.sha256(body).hexdigest()
    return Release(
        kind=kind, version=version, published_at=published_at, checksum=checksum, body=body
    )


def check_body_size(kind: ArtifactKind, size_bytes: int) -> None:
    if size_bytes > MAX_BODY_BYTES[kind]:
        raise PakadtoError(
            f"the {kind} has {size_bytes:,} bytes; the app's limit is {MAX_BODY_BYTES[kind]:,}"
        )


def read_document(file: Path, kind: ArtifactKind, model: type[ModelT]) -> ModelT:
    check_body_size(kind, file.stat().st_size)
    return parse_document(file.read_bytes(), str(file), kind, model)


def parse_document(body: bytes, name: str, kind: ArtifactKind, model: type[ModelT]) -> ModelT:
    """Validate as the app does: with no type coercion, and with camelCase keys only."""
    try:
        return model.model_validate_json(body, strict=True, by_name=False)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, detail["loc"])) or "document"
        reason = detail["msg"].removeprefix("Value error, ")
        raise PakadtoError(f"{name} is not a valid {kind}: {location}: {reason}") from error
