import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, delete, update

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import create_release
from pakadto.releases.database import begin_write, open_database
from pakadto.releases.models import Release
from pakadto.releases.queries import find_latest_release
from tests.support import TODAY

DATASET = ArtifactKind.DATASET


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Release.metadata) == []


def test_reopened_database_keeps_its_releases(publisher, database_url, edited_content):
    expected = publisher.publish_release(DATASET, edited_content).release.body
    with open_database(database_url) as engine, Session(engine) as session:
        assert find_latest_release(session, DATASET).body == expected


@pytest.mark.parametrize("statement", [update(Release).values(body=b"{}"), delete(Release)])
def test_stored_release_is_immutable(publisher, engine, edited_content, statement):
    publisher.publish_release(DATASET, edited_content)
    with pytest.raises(IntegrityError, match="immutable"), begin_write(engine) as session:
        session.exec(statement)


def test_version_cannot_be_stored_twice(publisher, engine, edited_content):
    version = publisher.publish_release(DATASET, edited_content).release.version
    with pytest.raises(IntegrityError, match="UNIQUE"), begin_write(engine) as session:
        session.add(create_release(DATASET, {}, version, TODAY))
