"""The build-map command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console

from pakadto.errors import PakadtoError
from pakadto.files import SERVER_DIRECTORY, write_atomically
from pakadto.map_pack.builder import BuildStage, compile_map_pack, measure_download_bytes
from pakadto.source.compiler import compile_dataset


def build_map_pack(
    source: Annotated[
        Path,
        typer.Argument(
            metavar="SOURCE", help="An .osm or .osm.pbf extract, or a directory of GeoJSON layers."
        ),
    ],
    output_file: Annotated[Path, typer.Option("--output", metavar="FILE", help="File to write.")],
    data_directory: Annotated[
        Path,
        typer.Option(
            "--data",
            metavar="DIR",
            help="Source directory of the routes, areas and landmarks.",
            show_default="data",
        ),
    ] = SERVER_DIRECTORY / "data",
) -> None:
    """Build the map pack (streets, places, barangays, water and parks) from a map extract."""
    check_output_file(output_file, source)
    dataset = compile_dataset(data_directory)
    console = Console(stderr=True, highlight=False)
    stages = list(BuildStage)

    def report_stage(stage: BuildStage) -> None:
        console.print(f"[{stages.index(stage) + 1}/{len(stages)}] {stage}")

    with console.status("Building"):
        pack = compile_map_pack(source, dataset, report_stage)
    body = pack.model_dump_json(exclude_defaults=True).encode()
    download_bytes = measure_download_bytes(body)
    write_atomically(output_file, body)
    typer.echo(
        f"Wrote {output_file}: {len(pack.edges.segment_counts):,} street segments, "
        f"{len(pack.places):,} places, {len(pack.barangays):,} barangays, "
        f"{len(pack.water_polygons):,} water bodies, {len(pack.park_polygons):,} parks; "
        f"{download_bytes / 1000:,.0f} kB gzipped."
    )


def check_output_file(output_file: Path, source: Path) -> None:
    if output_file.is_dir():
        raise PakadtoError(f"--output {output_file} is a directory; name a file")
    source_files = source.glob("*.geojson") if source.is_dir() else [source]
    if output_file.resolve() in {file.resolve() for file in source_files}:
        raise PakadtoError(f"--output {output_file} would overwrite the map source")
