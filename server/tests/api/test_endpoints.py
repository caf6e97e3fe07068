import hashlib

import pytest

from pakadto.releases.artifacts import ArtifactKind


def test_health_succeeds_before_the_first_release(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_manifest_before_the_first_release_is_a_clear_404(client):
    response = client.get("/manifest.json")
    assert response.status_code == 404
    assert "no dataset has been published" in response.json()["detail"]


def test_manifest_describes_the_release(client, release):
    assert client.get("/manifest.json").json() == {
        "version": 5,
        "publishedAt": "2026-02-01",
        "checksum": release.checksum,
        "url": "dataset-5.json",
    }


def test_dataset_is_served_byte_for_byte(client, release):
    assert client.get("/dataset-5.json").content == release.body


def test_publish_is_visible_to_the_next_request(client, release, publisher, edited_content):
    client.get("/manifest.json")
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    assert client.get("/manifest.json").json()["version"] == release.version + 1


def test_release_is_served_after_an_earlier_404(client, publisher, edited_content):
    client.get("/dataset-6.json")
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    assert client.get("/dataset-6.json").status_code == 200


@pytest.mark.usefixtures("release")
def test_manifest_checksum_matches_the_map_pack(client, publisher):
    publisher.publish_release(ArtifactKind.MAP_PACK, {"places": []})
    map_pack = client.get("/manifest.json").json()["mapPack"]
    assert hashlib.sha256(client.get(map_pack["url"]).content).hexdigest() == map_pack["checksum"]


def test_superseded_release_stays_available(client, release, publisher, edited_content):
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    assert client.get("/dataset-5.json").content == release.body


@pytest.mark.usefixtures("release")
@pytest.mark.parametrize("url", ["/dataset-6.json", "/map-pack-5.json", f"/dataset-{10**30}.json"])
def test_unknown_version_is_404(client, url):
    assert client.get(url).status_code == 404


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
@pytest.mark.parametrize("url", ["/manifest.json", "/dataset-5.json"])
def test_api_is_read_only(client, method, url):
    assert client.request(method, url).status_code == 405


@pytest.mark.usefixtures("release")
@pytest.mark.parametrize("url", ["/manifest.json", "/dataset-5.json", "/dataset-6.json", "/health"])
def test_any_origin_may_read(client, url):
    response = client.get(url, headers={"Origin": "http://localhost:8081"})
    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_preflight_allows_a_conditional_request(client):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "If-None-Match",
    }
    response = client.options("/manifest.json", headers=headers)
    assert response.headers["Access-Control-Allow-Headers"] == "If-None-Match"
