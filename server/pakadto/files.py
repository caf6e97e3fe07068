"""File locations and output."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def write_atomically(file: Path, body: bytes) -> None:
    """Replace `file` in one step, so that neither a reader nor a failure leaves half of it."""
    file.parent.mkdir(parents=True, exist_ok=True)
    temporary_file = file.with_name(f".{file.name}.{os.getpid()}.tmp")
    try:
        temporary_file.write_bytes(body)
        temporary_file.replace(file)
    finally:
        temporary_file.unlink(missing_ok=True)
