"""Connects to the database and migrates it."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from sqlalchemy import Engine, NullPool
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlmodel import Session, create_engine

from pakadto.errors import PakadtoError
from pakadto.files import SERVER_DIRECTORY

# Readers keep the driver's timeout of 5 s, which ends before the app's request timeout.
WRITE_LOCK_TIMEOUT_MS = 30_000


@contextmanager
def open_database(database_url: str) -> Iterator[Engine]:
    """Yield an engine for the database, migrated to the latest revision."""
    engine = create_database_engine(database_url)
    try:
        migrate_database(engine)
        yield engine
    except DBAPIError as error:
        raise PakadtoError(f"database {engine.url}: {error.orig}") from error
    except CommandError as error:
        raise PakadtoError(f"cannot migrate database {engine.url}: {error}") from error
    finally:
        engine.dispose()


def create_database_engine(database_url: str) -> Engine:
    """Connections are not pooled, because an open one keeps reading a file that was replaced."""
    try:
        return create_engine(database_url, poolclass=NullPool)
    except (ArgumentError, ImportError) as error:
        raise PakadtoError(f"PAKADTO_DATABASE_URL is not usable: {error}") from error


@contextmanager
def begin_write(engine: Engine) -> Iterator[Session]:
    """Yield a session in one transaction, committed on success.

    SQLite's write lock is taken before the first read, so concurrent writers run in turn.
    On other databases, the primary key rejects the second writer of a version.
    """
    with Session(engine, expire_on_commit=False) as session, session.begin():
        if engine.dialect.name == "sqlite":
            connection = session.connection()
            connection.exec_driver_sql(f"PRAGMA busy_timeout = {WRITE_LOCK_TIMEOUT_MS}")
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        yield session


def migrate_database(engine: Engine) -> None:
    with begin_write(engine) as session:
        config = Config(
            toml_file=SERVER_DIRECTORY / "pyproject.toml",
            attributes={"connection": session.connection()},
        )
        command.upgrade(config, "head")
