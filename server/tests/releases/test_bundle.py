import pytest
from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.bundle import resolve_bundled_release
from pakadto.releases.content import create_release
from pakadto.releases.export import export_bundle
from tests.support import BUNDLED_VERSION, TODAY

DATASET = ArtifactKind.DATASET


def test_first_bundle_is_version_1(bundled_content, tmp_path):
    assert resolve_bundled_release(tmp_path / "missing.json", bundled_content, TODAY).version == 1


def test_unchanged_bundle_keeps_its_bytes_on_a_later_day(bundled_file, bundled_content):
    release = resolve_bundled_release(bundled_file, bundled_content, TODAY)
    assert release.body == bundled_file.read_bytes()


def test_changed_bundle_gets_the_next_version(bundled_file, edited_content):
    release = resolve_bundled_release(bundled_file, edited_content, TODAY)
    assert (release.version, release.published_at) == (BUNDLED_VERSION + 1, TODAY)


def test_bundle_of_another_schema_continues_the_sequence(bundled_file, bundled_content):
    bundled_file.write_bytes(create_release(DATASET, {"schemaVersion": 0}, 8, TODAY).body)
    assert resolve_bundled_release(bundled_file, bundled_content, TODAY).version == 9


def test_corrupt_bundle_does_not_reset_the_sequence(bundled_file, bundled_content):
    bundled_file.write_text("<<<<<<< HEAD")
    with pytest.raises(PakadtoError, match="not a valid dataset"):
        resolve_bundled_release(bundled_file, bundled_content, TODAY)


def test_sync_copies_the_current_release(publisher, engine, bundled_file, edited_content):
    release = publisher.publish_release(DATASET, edited_content).release
    with Session(engine) as session:
        export_bundle(session, bundled_file)
    assert bundled_file.read_bytes() == release.body


def test_sync_never_lowers_the_bundled_version(publisher, engine, bundled_file, edited_content):
    publisher.publish_release(DATASET, edited_content)
    bundled_file.write_bytes(create_release(DATASET, edited_content, 9, TODAY).body)
    with Session(engine) as session, pytest.raises(PakadtoError, match="run `publish` first"):
        export_bundle(session, bundled_file)
