"""The kinds of file that the server publishes. Each has its own sequence of versions."""

from enum import StrEnum


class ArtifactKind(StrEnum):
    DATASET = "dataset"
    MAP_PACK = "map-pack"


# The app refuses a larger download.
MAX_BODY_BYTES = {ArtifactKind.DATASET: 5_000_000, ArtifactKind.MAP_PACK: 20_000_000}


def get_file_name(kind: str, version: int) -> str:
    return f"{kind}-{version}.json"
