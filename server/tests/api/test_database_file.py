"""The running server while its database file is replaced, removed or locked."""

import shutil
import sqlite3
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from pathlib import Path
from threading import Event

import pytest
from sqlalchemy import event

from pakadto.releases.artifacts import ArtifactKind

pytestmark = pytest.mark.usefixtures("release")

READ_TIMEOUT_S = 1


@pytest.fixture
def database_url(database_url):
    return f"{database_url}?timeout={READ_TIMEOUT_S}"


@pytest.fixture
def database_file(engine):
    return Path(engine.url.database)


@contextmanager
def hold_lock(database_file, mode):
    with closing(sqlite3.connect(database_file)) as connection:
        connection.execute(f"BEGIN {mode}")
        yield


def test_publish_after_the_file_is_replaced_is_served(
    client, database_file, publisher, edited_content, tmp_path
):
    client.get("/manifest.json")
    shutil.copy(database_file, tmp_path / "copy").replace(database_file)
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    assert client.get("/manifest.json").json()["version"] == 6


def test_restored_one_file_backup_is_served(
    client, database_file, publisher, edited_content, tmp_path
):
    backup_file = shutil.copy(database_file, tmp_path / "backup")
    publisher.publish_release(ArtifactKind.DATASET, edited_content)
    client.get("/manifest.json")
    backup_file.replace(database_file)
    assert client.get("/manifest.json").json()["version"] == 5


def test_health_fails_once_the_file_is_removed(client, database_file):
    client.get("/health")
    database_file.unlink()
    assert client.get("/health").status_code == 503


def test_write_lock_does_not_block_a_request(client, database_file):
    with hold_lock(database_file, "IMMEDIATE"):
        assert client.get("/manifest.json").status_code == 200


def test_request_that_waits_for_a_lock_blocks_no_other_request(client, database_file):
    has_query_started = Event()
    engine = client.app.state.engine
    event.listen(engine, "before_cursor_execute", lambda *_: has_query_started.set())
    with ThreadPoolExecutor() as executor, hold_lock(database_file, "EXCLUSIVE"):
        manifest_response = executor.submit(client.get, "/manifest.json")
        has_query_started.wait()
        assert client.get("/unknown").status_code == 404
    assert manifest_response.result().status_code == 200


def test_lock_beyond_the_timeout_gives_an_uncached_503(client, database_file):
    with hold_lock(database_file, "EXCLUSIVE"):
        response = client.get("/manifest.json")
    assert (response.status_code, response.headers["Cache-Control"]) == (503, "no-store")
