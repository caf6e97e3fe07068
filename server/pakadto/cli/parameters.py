"""Parameters that several commands share."""

from pathlib import Path
from typing import Annotated

import typer

SourceDirectory = Annotated[
    Path, typer.Argument(metavar="DIR", help="Source directory, such as data.")
]
Confirmed = Annotated[bool, typer.Option("--yes", "-y", help="Confirm suspicious changes.")]
