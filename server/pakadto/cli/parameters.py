"""Parameters that several commands share."""

from pathlib import Path
from typing import Annotated

import typer

SourceDirectory = Annotated[
    Path, typer.Argument(metavar="DIR", help="Source directory, such as data.")
]
