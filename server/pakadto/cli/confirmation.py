"""Warnings, and the maintainer's confirmation of them."""

import sys
from collections.abc import Iterable

import typer

from pakadto.errors import PakadtoError


def print_warnings(warnings: Iterable[str]) -> None:
    for warning in warnings:
        typer.echo(f"Warning: {warning}", err=True)


def require_confirmation() -> None:
    """Raises PakadtoError unless the maintainer agrees at a prompt. A script is never prompted."""
    if not (sys.stdin.isatty() and typer.confirm("Continue despite the warnings?", err=True)):
        raise PakadtoError("nothing was stored; correct the cause, or confirm with --yes")
