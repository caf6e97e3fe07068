"""Checks on a source directory that go beyond the syntax of one cell."""
