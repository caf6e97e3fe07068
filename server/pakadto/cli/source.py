"""Commands that work on the source directory."""

from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from pakadto.cli.parameters import SourceDirectory
from pakadto.errors import PakadtoError
from pakadto.files import write_atomically

if TYPE_CHECKING:
    from pakadto.tracks.importer import ImportedPath


def validate_source(directory: SourceDirectory) -> None:
    """Report every problem in a source directory."""
    from pakadto.source.compiler import compile_dataset

    dataset = compile_dataset(directory)
    point_count = sum(len(route.path) for route in dataset.routes)
    typer.echo(
        f"Valid: {len(dataset.routes)} routes, {point_count} path points, "
        f"{len(dataset.fare_rules)} fare rules, {len(dataset.landmarks)} landmarks."
    )


def import_track(
    file: Annotated[
        Path, typer.Argument(metavar="FILE", help="GPX, KML, KMZ, GeoJSON or GTFS feed.")
    ],
    directory: SourceDirectory,
    route_id: Annotated[str, typer.Option("--id", help="Route id; names the file in paths/.")],
    selectors: Annotated[
        list[str] | None,
        typer.Option("--line", help="Line to import, if FILE has several. Repeat to join lines."),
    ] = None,
    is_loop: Annotated[
        bool | None,
        typer.Option(
            "--loop/--no-loop", help="Close the path. Default: if it ends near its start."
        ),
    ] = None,
    may_overwrite: Annotated[
        bool, typer.Option("--overwrite", help="Replace an existing path file.")
    ] = False,
) -> None:
    """Make a route's path file from a ride recording, a drawn line or a GTFS feed."""
    from pakadto.source.cells import parse_identifier
    from pakadto.tracks.importer import import_path

    try:
        output_file = directory / "paths" / f"{parse_identifier(route_id)}.csv"
    except ValueError as error:
        raise PakadtoError(f"--id {route_id!r} {error}") from error
    if output_file.exists() and not may_overwrite:
        raise PakadtoError(f"{output_file} exists; pass --overwrite to replace it")
    path = import_path(file, selectors or [], directory, is_loop)
    write_atomically(output_file, path.format_csv().encode())
    print_import_report(path, output_file)


def print_import_report(path: "ImportedPath", output_file: Path) -> None:
    shape = "loop" if path.is_loop else "open path"
    named_count = sum(street is not None for street in path.streets)
    typer.echo(
        f"Wrote {output_file}: {shape} of {path.length_m / 1000:.1f} km, "
        f"{len(path.points)} points, starting at {path.points[0]}.\n"
        f"Named {named_count} of {len(path.streets)} segments from existing paths.\n"
        "Next: fill in the other streets, list the route in routes.csv and terminals.csv, "
        "and run `validate`."
    )
