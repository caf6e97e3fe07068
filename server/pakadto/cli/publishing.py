"""Commands that validate data, and create and list releases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table
from sqlmodel import Session

from pakadto.cli.parameters import SourceDirectory
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import dump_content, read_document
from pakadto.releases.database import open_database
from pakadto.releases.publisher import Publication, Publisher
from pakadto.releases.queries import list_releases
from pakadto.schemas.map_pack import MapPack
from pakadto.settings import Settings, get_manila_date
from pakadto.source.compiler import compile_dataset

MAX_VERSION = 1_000_000

DryRun = Annotated[bool, typer.Option("--dry-run", help="Print the changes and store nothing.")]
MinVersion = Annotated[
    int, typer.Option(min=1, max=MAX_VERSION, help="Lowest version to use, after a lost database.")
]


def validate_source(directory: SourceDirectory) -> None:
    """Report every problem in a source directory."""
    dataset = compile_dataset(directory)
    point_count = sum(len(route.path) for route in dataset.routes)
    typer.echo(
        f"Valid: {len(dataset.routes)} routes, {point_count} path points, "
        f"{len(dataset.fare_rules)} fare rules, {len(dataset.landmarks)} landmarks."
    )


def publish_dataset(
    directory: SourceDirectory, is_dry_run: DryRun = False, min_version: MinVersion = 1
) -> None:
    """Validate a source directory and store it as the current dataset release."""
    content = dump_content(compile_dataset(directory))
    with open_publisher(is_dry_run, min_version) as publisher:
        print_publication(publisher.publish_release(ArtifactKind.DATASET, content), is_dry_run)


def publish_map_pack(
    file: Annotated[Path, typer.Argument(metavar="FILE", help="Output of build-map.")],
    is_dry_run: DryRun = False,
    min_version: MinVersion = 1,
) -> None:
    """Store a built map pack as the current map pack release."""
    content = dump_content(read_document(file, ArtifactKind.MAP_PACK, MapPack))
    with open_publisher(is_dry_run, min_version) as publisher:
        print_publication(publisher.publish_release(ArtifactKind.MAP_PACK, content), is_dry_run)


def roll_back_release(
    version: Annotated[int, typer.Argument(min=1, max=MAX_VERSION, help="Version to restore.")],
    kind: Annotated[ArtifactKind, typer.Option(help="Artifact to restore.")] = ArtifactKind.DATASET,
    is_dry_run: DryRun = False,
) -> None:
    """Publish an earlier release's content under a higher version."""
    with open_publisher(is_dry_run) as publisher:
        print_publication(publisher.roll_back_release(kind, version), is_dry_run)


def print_history() -> None:
    """List every release."""
    with open_database(Settings().database_url) as engine, Session(engine) as session:
        releases = list_releases(session)
    table = Table("Artifact", "Version", "Published", "SHA-256", "Changes", box=None)
    for release in releases:
        version, published_at = str(release.version), str(release.published_at)
        table.add_row(release.kind, version, published_at, release.checksum[:12], release.summary)
    Console(markup=False).print(table if releases else "No releases.")


@contextmanager
def open_publisher(is_dry_run: bool, min_version: int = 1) -> Iterator[Publisher]:
    settings = Settings()
    today = get_manila_date()
    with open_database(settings.database_url) as engine:
        yield Publisher(engine, settings.bundled_dataset, today, is_dry_run, min_version)


def print_publication(publication: Publication, is_dry_run: bool) -> None:
    release = publication.release
    name = f"{release.kind} version {release.version}"
    if not publication.is_new:
        typer.echo(f"No changes: {name} is current.")
        return
    for change in publication.changes:
        typer.echo(f"  {change}")
    verb = "Dry run: would publish" if is_dry_run else "Published"
    typer.echo(f"{verb} {name} ({len(release.body):,} bytes, SHA-256 {release.checksum}).")
    if publication.is_ahead_of_bundle and not is_dry_run:
        typer.echo("The app bundles a lower version. Run `sync-bundle` before its next build.")
