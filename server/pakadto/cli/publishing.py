"""Commands that validate data, and create and list releases."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table
from sqlmodel import Session

from pakadto.cli.confirmation import print_warnings, require_confirmation
from pakadto.cli.parameters import Confirmed, SourceDirectory
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import Content, dump_content, read_document
from pakadto.releases.database import open_database
from pakadto.releases.publisher import Publication, Publisher
from pakadto.releases.queries import list_releases
from pakadto.schemas.base import MAX_INDEX
from pakadto.schemas.dataset import Dataset
from pakadto.schemas.map_pack import MapPack
from pakadto.settings import Settings, get_manila_date
from pakadto.source.compiler import build_dataset, load_valid_source
from pakadto.source.directory import describe_workbooks
from pakadto.suspicious_changes.releases import find_suspicious_changes
from pakadto.validation.tables import describe_doubtful_dates

LOST_DATABASE_ADVICE = (
    "If it replaces a lost database, phones that hold this version or a higher one will ignore the "
    "release: restore a backup, or pass --min-version above the last version served"
)

DryRun = Annotated[bool, typer.Option("--dry-run", help="Print the changes and store nothing.")]
MinVersion = Annotated[
    int, typer.Option(min=1, help="Lowest version to use, after a lost database.")
]


def validate_source(directory: SourceDirectory) -> None:
    """Report every problem in a source directory."""
    dataset = compile_with_warnings(directory)
    point_count = sum(len(route.path) for route in dataset.routes)
    fare_rule_count = len(dataset.fare_rules) + len(dataset.upcoming_fare_rules)
    typer.echo(
        f"Valid: {len(dataset.routes)} routes, {point_count} path points, "
        f"{fare_rule_count} fare rules, {len(dataset.landmarks)} landmarks, "
        f"{len(dataset.connections)} connections, {len(dataset.notices)} notices."
    )


def publish_dataset(
    directory: SourceDirectory,
    is_dry_run: DryRun = False,
    is_confirmed: Confirmed = False,
    min_version: MinVersion = 1,
) -> None:
    """Validate a source directory, print its changes and store it as the current release."""
    content = dump_content(compile_with_warnings(directory))
    publish_content(ArtifactKind.DATASET, content, is_dry_run, is_confirmed, min_version)


def publish_map_pack(
    file: Annotated[Path, typer.Argument(metavar="FILE", help="Output of build-map.")],
    is_dry_run: DryRun = False,
    is_confirmed: Confirmed = False,
    min_version: MinVersion = 1,
) -> None:
    """Store a built map pack as the current map pack release."""
    content = dump_content(read_document(file, ArtifactKind.MAP_PACK, MapPack))
    publish_content(ArtifactKind.MAP_PACK, content, is_dry_run, is_confirmed, min_version)


def roll_back_release(
    version: Annotated[int, typer.Argument(min=1, max=MAX_INDEX, help="Version to restore.")],
    kind: Annotated[ArtifactKind, typer.Option(help="Artifact to restore.")] = ArtifactKind.DATASET,
    is_dry_run: DryRun = False,
) -> None:
    """Publish an earlier release's content under a higher version."""
    with open_publisher(print_changes, is_dry_run) as publisher:
        print_outcome(publisher.roll_back_release(kind, version), is_dry_run)


def print_history() -> None:
    """List every release, and verify its checksum."""
    table = Table("Artifact", "Version", "Published", "SHA-256", "Changes", box=None)
    with open_database(Settings().database_url) as engine, Session(engine) as session:
        for release in list_releases(session):
            version, published_at = str(release.version), str(release.published_at)
            summary = release.summary if release.is_intact() else f"DAMAGED ({release.summary})"
            table.add_row(release.kind, version, published_at, release.checksum[:12], summary)
    Console(markup=False).print(table if table.row_count else "No releases.")


def compile_with_warnings(directory: Path) -> Dataset:
    today = get_manila_date()
    print_warnings(describe_workbooks(directory))
    source = load_valid_source(directory, today)
    print_warnings(describe_doubtful_dates(source, today))
    return build_dataset(source, today)


def publish_content(
    kind: ArtifactKind, content: Content, is_dry_run: bool, is_confirmed: bool, min_version: int
) -> None:
    def review_publication(publication: Publication) -> None:
        print_changes(publication)
        warnings = list_publication_warnings(publication)
        print_warnings(warnings)
        if warnings and not is_confirmed and not is_dry_run:
            require_confirmation()

    with open_publisher(review_publication, is_dry_run, min_version) as publisher:
        publication = publisher.publish_release(kind, content)
    print_outcome(publication, is_dry_run)
    if publication.latest is None and min_version == 1 and not publication.may_reuse_version:
        typer.echo(f"This is the database's first {kind}. {LOST_DATABASE_ADVICE}.")


@contextmanager
def open_publisher(
    review_publication: Callable[[Publication], None], is_dry_run: bool, min_version: int = 1
) -> Iterator[Publisher]:
    settings = Settings()
    today = get_manila_date()
    with open_database(settings.database_url) as engine:
        yield Publisher(
            engine, settings.bundled_dataset, today, is_dry_run, min_version, review_publication
        )


def list_publication_warnings(publication: Publication) -> list[str]:
    release, baseline = publication.release, publication.baseline
    warnings = find_suspicious_changes(baseline, release) if baseline else []
    if publication.may_reuse_version:
        lost_version_note = f" ({publication.lost_version})" if publication.lost_version else ""
        warnings.append(
            f"the database has no {release.kind}, so versions restart at {release.version}. "
            f"{LOST_DATABASE_ADVICE}{lost_version_note}"
        )
    return warnings


def print_changes(publication: Publication) -> None:
    if publication.latest and not publication.latest.is_intact():
        print_warnings([f"{publication.latest.name} is damaged; the new release supersedes it"])
    for change in publication.changes:
        typer.echo(f"  {change}")


def print_outcome(publication: Publication, is_dry_run: bool) -> None:
    release = publication.release
    if not publication.is_new:
        typer.echo(f"No changes: {release.name} is current.")
        return
    verb = "Dry run: would publish" if is_dry_run else "Published"
    typer.echo(f"{verb} {release.name} ({len(release.body):,} bytes, SHA-256 {release.checksum}).")
    if publication.is_ahead_of_bundle and not is_dry_run:
        typer.echo("The app bundles a lower version. Run `sync-bundle` before its next build.")
