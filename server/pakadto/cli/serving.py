"""Commands that deliver releases to phones."""

from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import Session

from pakadto.api.app import create_app, run_server
from pakadto.cli.confirmation import print_warnings
from pakadto.releases.database import open_database
from pakadto.releases.export import export_releases
from pakadto.settings import Settings


def serve_releases(
    port: Annotated[int, typer.Option(min=0, max=65535, help="TCP port.")] = 8000,
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
) -> None:
    """Serve the manifest and the releases over HTTP."""
    with open_database(Settings().database_url) as engine:
        run_server(create_app(engine), host, port)


def export_static_files(
    output_directory: Annotated[Path, typer.Argument(metavar="DIR", help="Output directory.")],
) -> None:
    """Write the manifest and every release as static files for any web host."""
    with open_database(Settings().database_url) as engine, Session(engine) as session:
        result = export_releases(session, output_directory)
    print_warnings(result.warnings)
    typer.echo(
        f"Exported manifest.json and {result.release_count} release file(s) to {output_directory}."
    )
