"""Registers the commands, and reports expected failures without a traceback."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

import typer

from pakadto.cli import generation, map_pack, publishing, serving, tracks
from pakadto.errors import PakadtoError

COMMAND_GROUPS: dict[str, dict[str, Callable[..., None]]] = {
    "Edit": {
        "validate": publishing.validate_source,
        "import-track": tracks.import_track,
    },
    "Release": {
        "publish": publishing.publish_dataset,
        "build-map": map_pack.build_map_pack,
        "publish-map": publishing.publish_map_pack,
        "history": publishing.print_history,
        "rollback": publishing.roll_back_release,
    },
    "Deploy": {
        "serve": serving.serve_releases,
        "export": serving.export_static_files,
    },
    "Generate": {
        "compile": generation.print_compiled_dataset,
        "show": generation.print_current_dataset,
        "bundle": generation.print_bundle,
        "sync-bundle": generation.sync_bundle,
        "openapi": generation.print_openapi,
    },
}


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (PakadtoError, OSError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


app = typer.Typer(
    help="Maintain, publish and serve Pakadto's route dataset and map pack.",
    no_args_is_help=True,
    add_completion=False,
)
for group_name, commands in COMMAND_GROUPS.items():
    for command_name, command in commands.items():
        app.command(command_name, rich_help_panel=group_name)(report_errors()(command))
