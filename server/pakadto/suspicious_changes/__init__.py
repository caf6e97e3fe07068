"""Finds the changes that are valid, but more often a mistake than intended."""
