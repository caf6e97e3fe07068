"""Entry point of `python -m pakadto`."""

from pakadto.cli.app import app

app(prog_name="python -m pakadto")
