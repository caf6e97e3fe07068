"""Reads one document a line, and prints the indexes of those that the publisher accepts.

Usage: python -m tests.list_accepted KIND. scripts/serverContract.test.ts runs it.
"""

import sys
from contextlib import suppress

from pakadto.errors import PakadtoError
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import ARTIFACT_MODELS, parse_document

kind = ArtifactKind(sys.argv[1])
for index, line in enumerate(sys.stdin.buffer):
    with suppress(PakadtoError):
        parse_document(line, "stdin", kind, ARTIFACT_MODELS[kind])
        sys.stdout.write(f"{index}\n")
