"""Builds the map pack from a public map extract."""
