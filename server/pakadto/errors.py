"""Errors that the maintainer can correct."""


class PakadtoError(Exception):
    """An expected failure. The CLI prints its message without a traceback."""
