from datetime import date

import pytest
from sqlmodel import Session

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.bundle import read_bundled_release, resolve_bundled_release
from pakadto.releases.content import create_release
from pakadto.releases.export import export_bundle
from pakadto.source.directory import read_source
from tests.support import BUNDLED_VERSION, TODAY, append_rows, replace_text

DATASET = ArtifactKind.DATASET


def resolve_bundle(bundled_file, source, today=TODAY):
    return resolve_bundled_release(read_bundled_release(bundled_file), read_source(source), today)


def test_first_bundle_is_version_1(source):
    assert resolve_bundled_release(None, read_source(source), TODAY).version == 1


def test_unchanged_bundle_keeps_its_bytes_on_a_later_day(bundled_file, source):
    assert resolve_bundle(bundled_file, source).body == bundled_file.read_bytes()


def test_bundle_stays_current_when_its_upcoming_fare_takes_effect(bundled_file, source):
    append_rows(source / "fares.csv", "city,traditional,14,4,2,14,2028-01-01,no,Test")
    bundled_file.write_bytes(resolve_bundle(bundled_file, source).body)
    assert resolve_bundle(bundled_file, source, date(2028, 6, 1)).body == bundled_file.read_bytes()


def test_changed_bundle_gets_the_next_version(bundled_file, source):
    replace_text(source / "fares.csv", "1.80", "2.00")
    release = resolve_bundle(bundled_file, source)
    assert (release.version, release.published_at) == (BUNDLED_VERSION + 1, TODAY)


def test_bundle_of_another_schema_continues_the_sequence(bundled_file, source):
    bundled_file.write_bytes(create_release(DATASET, {"schemaVersion": 0}, 8, TODAY).body)
    assert resolve_bundle(bundled_file, source).version == 9


def test_corrupt_bundle_does_not_reset_the_sequence(bundled_file, source):
    bundled_file.write_text("<<<<<<< HEAD")
    with pytest.raises(PakadtoError, match="not a valid dataset"):
        resolve_bundle(bundled_file, source)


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
