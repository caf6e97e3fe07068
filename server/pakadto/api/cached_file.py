"""A JSON file held in memory, with HTTP revalidation and gzip."""

import gzip
import hashlib
import re

from fastapi import Request, Response, status

# The files are public, so the header is a constant and a shared cache needs no copy per origin.
CORS_HEADERS = {"Access-Control-Allow-Origin": "*"}
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


class CachedFile:
    """Compresses and hashes `body` once, where middleware would do so for every request."""

    def __init__(self, body: bytes, cache_control: str) -> None:
        self._body = body
        self._gzip_body = gzip.compress(body, mtime=0)
        self._entity_tag = f'"{hashlib.sha256(body).hexdigest()}"'
        self._headers = {
            # Weak, because the plain and the gzip representation share it.
            "ETag": f"W/{self._entity_tag}",
            "Cache-Control": cache_control,
            "Vary": "Accept-Encoding",
            **CORS_HEADERS,
        }

    def create_response(self, request: Request) -> Response:
        known_tags = request.headers.get("if-none-match", "")
        if known_tags == "*" or self._entity_tag in known_tags:
            return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=self._headers)
        if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
            headers = {**self._headers, "Content-Encoding": "gzip"}
            return Response(self._gzip_body, headers=headers, media_type="application/json")
        return Response(self._body, headers=self._headers, media_type="application/json")
