"""The maintainer's command line.

Commands import their implementation when they run, so that each one loads only the libraries
that it needs.
"""
