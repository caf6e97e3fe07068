import pytest

from pakadto.releases.artifacts import ArtifactKind

pytestmark = pytest.mark.usefixtures("release")


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("/manifest.json", "no-cache"),
        ("/dataset-5.json", "public, max-age=31536000, immutable"),
        ("/dataset-6.json", "no-store"),
    ],
)
def test_cache_control(client, url, expected):
    assert client.get(url).headers["Cache-Control"] == expected


@pytest.mark.parametrize("url", ["/manifest.json", "/dataset-5.json"])
@pytest.mark.parametrize("template", ["{}", '"other", {}', "*"])
def test_matching_etag_gives_304(client, url, template):
    etag = client.get(url).headers["ETag"]
    response = client.get(url, headers={"If-None-Match": template.format(etag)})
    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_publish_invalidates_the_manifest_etag(client, publisher, edited_content):
    etag = client.get("/manifest.json").headers["ETag"]
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    assert client.get("/manifest.json", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize("url", ["/manifest.json", "/dataset-5.json"])
@pytest.mark.parametrize(
    ("accept_encoding", "expected"),
    [("gzip", "gzip"), ("br, gzip;q=0.5", "gzip"), ("identity", None)],
)
def test_content_encoding_follows_the_request(client, url, accept_encoding, expected):
    response = client.get(url, headers={"Accept-Encoding": accept_encoding})
    assert response.headers.get("Content-Encoding") == expected


def test_response_varies_by_encoding(client):
    assert "Accept-Encoding" in client.get("/dataset-5.json").headers["Vary"]


def test_head_gives_the_headers_of_get(client):
    assert client.head("/dataset-5.json").headers == client.get("/dataset-5.json").headers
