"""Reads the CSV tables of a source directory and compiles them into a dataset."""
