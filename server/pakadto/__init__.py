"""Validates, publishes and serves the Pakadto route dataset and map pack."""
