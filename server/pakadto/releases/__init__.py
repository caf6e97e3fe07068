"""Versions and stores the immutable releases of each artifact."""
