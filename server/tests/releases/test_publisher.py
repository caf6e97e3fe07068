import hashlib
import json
from dataclasses import replace
from datetime import date

import pytest
from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import MAX_BODY_BYTES, ArtifactKind
from pakadto.releases.content import create_release, load_content
from pakadto.releases.database import open_database
from pakadto.releases.queries import list_releases
from tests.support import BUNDLED_VERSION, TODAY

DATASET = ArtifactKind.DATASET


def list_versions(engine):
    with Session(engine) as session:
        return [release.version for release in list_releases(session)]


def test_bundled_content_is_stored_with_the_bundled_bytes(publisher, bundled_content, bundled_file):
    assert (
        publisher.publish_release(DATASET, bundled_content).release.body
        == bundled_file.read_bytes()
    )


def test_new_content_on_a_fresh_database_exceeds_the_bundled_version(publisher, edited_content):
    assert publisher.publish_release(DATASET, edited_content).release.version == BUNDLED_VERSION + 1


def test_body_carries_its_version_and_date(publisher, edited_content):
    document = json.loads(publisher.publish_release(DATASET, edited_content).release.body)
    assert document == {"version": 6, "publishedAt": "2026-10-01", **edited_content}


def test_checksum_is_the_sha256_of_the_body(publisher, edited_content):
    release = publisher.publish_release(DATASET, edited_content).release
    assert release.checksum == hashlib.sha256(release.body).hexdigest()


def test_unchanged_content_makes_no_version_on_a_later_day(publisher, engine, edited_content):
    publisher.publish_release(DATASET, edited_content)
    replace(publisher, today=date(2030, 1, 1)).publish_release(DATASET, edited_content)
    assert list_versions(engine) == [6]


def test_equal_content_gives_equal_bytes_in_another_database(publisher, edited_content, tmp_path):
    expected = publisher.publish_release(DATASET, edited_content).release.body
    with open_database(f"sqlite:///{tmp_path / 'other.sqlite3'}") as other_engine:
        publication = replace(publisher, engine=other_engine).publish_release(
            DATASET, edited_content
        )
    assert publication.release.body == expected


def test_dry_run_stores_nothing(publisher, engine, edited_content):
    replace(publisher, is_dry_run=True).publish_release(DATASET, edited_content)
    assert list_versions(engine) == []


def test_current_content_is_republished_above_a_higher_bundle(
    publisher, bundled_content, edited_content, bundled_file
):
    publisher.publish_release(DATASET, edited_content)
    bundled_file.write_bytes(create_release(DATASET, bundled_content, 9, TODAY).body)
    assert publisher.publish_release(DATASET, edited_content).release.version == 10


@pytest.mark.parametrize("content_fixture", ["bundled_content", "edited_content"])
def test_version_that_bundle_and_database_disagree_on_is_superseded(
    publisher, bundled_content, edited_content, bundled_file, content_fixture, request
):
    publisher.publish_release(DATASET, edited_content)
    bundled_file.write_bytes(create_release(DATASET, bundled_content, 6, TODAY).body)
    content = request.getfixturevalue(content_fixture)
    assert publisher.publish_release(DATASET, content).release.version == 7


def test_missing_bundle_stops_publishing(publisher, edited_content, bundled_file):
    bundled_file.unlink()
    with pytest.raises(PakadtoError, match="PAKADTO_BUNDLED_DATASET"):
        publisher.publish_release(DATASET, edited_content)


def test_content_over_the_download_limit_is_refused(publisher, bundled_content):
    content = {**bundled_content, "attribution": "x" * MAX_BODY_BYTES[DATASET]}
    with pytest.raises(PakadtoError, match="the app's limit"):
        publisher.publish_release(DATASET, content)


def test_map_pack_has_its_own_versions(publisher, edited_content):
    publisher.publish_release(DATASET, edited_content)
    assert publisher.publish_release(ArtifactKind.MAP_PACK, {"places": []}).release.version == 1


def test_rollback_stores_old_content_under_a_higher_version(
    publisher, bundled_content, edited_content
):
    publisher.publish_release(DATASET, bundled_content)
    publisher.publish_release(DATASET, edited_content)
    release = publisher.roll_back_release(DATASET, BUNDLED_VERSION).release
    assert (release.version, load_content(release)) == (7, bundled_content)


def test_rollback_to_the_current_content_makes_no_version(publisher, engine, edited_content):
    publisher.publish_release(DATASET, edited_content)
    publisher.roll_back_release(DATASET, 6)
    assert list_versions(engine) == [6]


def test_rollback_refuses_a_release_that_the_app_would_refuse(publisher):
    publisher.publish_release(ArtifactKind.MAP_PACK, {"places": []})
    with pytest.raises(PakadtoError, match="version 1 is not a valid map-pack"):
        publisher.roll_back_release(ArtifactKind.MAP_PACK, 1)
