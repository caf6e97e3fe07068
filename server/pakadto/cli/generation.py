"""Commands that give datasets and the OpenAPI document to the app's scripts."""

import json

import typer
from sqlmodel import Session, create_engine

from pakadto.api.app import create_app
from pakadto.cli.confirmation import print_warnings, require_confirmation
from pakadto.cli.parameters import Confirmed, SourceDirectory
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.bundle import read_bundled_release, resolve_bundled_release
from pakadto.releases.database import open_database
from pakadto.releases.export import export_bundle
from pakadto.releases.queries import find_latest_release
from pakadto.settings import Settings, get_manila_date
from pakadto.source.compiler import compile_dataset, load_valid_source
from pakadto.suspicious_changes.releases import find_suspicious_changes


def print_compiled_dataset(directory: SourceDirectory) -> None:
    """Print a source directory as a dataset, with a placeholder version."""
    typer.echo(compile_dataset(directory).model_dump_json(exclude_defaults=True).encode())


def print_current_dataset() -> None:
    """Print the current dataset release, or the bundled dataset before the first release."""
    settings = Settings()
    with open_database(settings.database_url) as engine, Session(engine) as session:
        latest = find_latest_release(session, ArtifactKind.DATASET)
    typer.echo((latest or read_bundled_release(settings.bundled_dataset)).read_body(), nl=False)


def print_bundle(directory: SourceDirectory, is_confirmed: Confirmed = False) -> None:
    """Print the dataset that the app must bundle. `npm run generate` calls this."""
    today = get_manila_date()
    source = load_valid_source(directory, today)
    bundled_file = Settings().bundled_dataset
    bundled = read_bundled_release(bundled_file) if bundled_file.exists() else None
    release = resolve_bundled_release(bundled, source, today)
    if bundled and not is_confirmed and (warnings := find_suspicious_changes(bundled, release)):
        print_warnings(warnings)
        require_confirmation()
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
