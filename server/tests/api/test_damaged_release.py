import pytest

from pakadto.releases.artifacts import ArtifactKind
from tests.support import damage_release


@pytest.mark.parametrize("path", ["/dataset-5.json", "/health"])
def test_damaged_release_is_named_and_not_served(client, engine, release, path):
    damage_release(engine, 5)
    response = client.get(path)
    assert response.status_code == 503
    assert response.json()["detail"].startswith("dataset version 5 is damaged")


def test_new_release_restores_the_health(client, engine, release, publisher, bundled_content):
    damage_release(engine, 5)
    publisher.publish_release(ArtifactKind.DATASET, bundled_content)
    assert client.get("/health").status_code == 200
