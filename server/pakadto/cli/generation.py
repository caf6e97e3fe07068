"""Commands that produce the app's generated files."""

import json

import typer
from sqlmodel import Session, create_engine

from pakadto.api.app import create_app
from pakadto.cli.parameters import SourceDirectory
from pakadto.releases.bundle import resolve_bundled_release
from pakadto.releases.content import dump_content
from pakadto.releases.database import open_database
from pakadto.releases.export import export_bundle
from pakadto.settings import Settings, get_manila_date
from pakadto.source.compiler import compile_dataset


def print_bundle(directory: SourceDirectory) -> None:
    """Print the dataset that the app must bundle. `npm run generate` calls this."""
    content = dump_content(compile_dataset(directory))
    release = resolve_bundled_release(Settings().bundled_dataset, content, get_manila_date())
    typer.echo(release.body, nl=False)


def sync_bundle() -> None:
    """Copy the database's current dataset release into the app."""
    settings = Settings()
    with open_database(settings.database_url) as engine, Session(engine) as session:
        release = export_bundle(session, settings.bundled_dataset)
    typer.echo(f"Wrote dataset version {release.version} to {settings.bundled_dataset}.")


def print_openapi() -> None:
    """Print the OpenAPI document. `npm run generate` calls this."""
    typer.echo(json.dumps(create_app(create_engine("sqlite://")).openapi(), indent=2))
