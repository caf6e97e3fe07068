"""The import-track command."""

from pathlib import Path
from typing import Annotated

import typer

from pakadto.cli.parameters import SourceDirectory
from pakadto.errors import PakadtoError
from pakadto.files import write_atomically
from pakadto.source.cells import parse_identifier
from pakadto.tracks.importer import ImportedPath, import_path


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
    is_recording: Annotated[
        bool | None,
        typer.Option(
            "--recording/--drawing",
            help="Remove GPS errors, or keep the line as it is. Default: by the line's points.",
        ),
    ] = None,
    allows_overwrite: Annotated[
        bool, typer.Option("--overwrite", help="Replace an existing path file.")
    ] = False,
) -> None:
    """Make a route's path file from a ride recording, a drawn line or a GTFS feed."""
    try:
        output_file = directory / "paths" / f"{parse_identifier(route_id)}.csv"
    except ValueError as error:
        raise PakadtoError(f"--id {route_id!r} {error}") from error
    if output_file.exists() and not allows_overwrite:
        raise PakadtoError(f"{output_file} exists; pass --overwrite to replace it")
    path = import_path(file, selectors or [], directory, is_loop, is_recording)
    write_atomically(output_file, path.format_csv().encode())
    print_import_report(path, output_file)


def print_import_report(path: ImportedPath, output_file: Path) -> None:
    shape = "loop" if path.is_loop else "open path"
    named_count = sum(street is not None for street in path.streets)
    for note in path.notes:
        typer.echo(note)
    typer.echo(
        f"Wrote {output_file}: {shape} of {path.length_m / 1000:.1f} km, "
        f"{len(path.points)} points, starting at {path.points[0]}.\n"
        f"Named {named_count} of {len(path.streets)} segments from existing paths.\n"
        "Next: fill in the other streets, list the route in routes.csv and terminals.csv, "
        "and run `validate`."
    )
