import pytest
from fastapi.testclient import TestClient

from pakadto.api.app import create_app
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.database import open_database


@pytest.fixture
def client(database_url):
    """The server has its own engine, so it learns of a publish only through the database."""
    with open_database(database_url) as engine, TestClient(create_app(engine)) as client:
        yield client


@pytest.fixture
def release(publisher, bundled_content):
    """Dataset version 5."""
    return publisher.publish_release(ArtifactKind.DATASET, bundled_content).release
