"""Alembic environment, for the application's own upgrade and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from pakadto.releases.database import begin_write, create_database_engine
from pakadto.releases.models import Release
from pakadto.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Release.metadata, render_as_batch=True)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with begin_write(create_database_engine(Settings().database_url)) as session:
        run_migrations(session.connection())
