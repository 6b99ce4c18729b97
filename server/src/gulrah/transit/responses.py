"""Compressed and conditional JSON responses, for timetable data on metered connections."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from importlib.metadata import version

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json

GZIP_LEVEL = 6
# A release may change the body of an unchanged feed.
SERVER_VERSION = version("gulrah")

JsonLoader = Callable[[], Awaitable[bytes]]


@dataclass
class BodyCache:
    """The newest gzipped body of each resource: one stop list per city, one schedule per route."""

    entries: dict[tuple[str, ...], tuple[str, bytes]] = field(default_factory=dict)
    # After an import every phone asks at once, and one of them builds the body.
    build_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    async def get_body(self, resource: tuple[str, ...], etag: str, load_json: JsonLoader) -> bytes:
        if not self._has_body(resource, etag):
            async with self.build_lock:
                if not self._has_body(resource, etag):
                    body = await asyncio.to_thread(gzip.compress, await load_json(), GZIP_LEVEL)
                    self.entries[resource] = (etag, body)
        return self.entries[resource][1]

    def _has_body(self, resource: tuple[str, ...], etag: str) -> bool:
        return resource in self.entries and self.entries[resource][0] == etag


def create_compressed_response(
    request: Request, content: BaseModel | Sequence[BaseModel]
) -> Response:
    return _create_response(request, gzip.compress(to_json(content), GZIP_LEVEL))


async def create_conditional_response(
    request: Request,
    *,
    resource: tuple[str, ...],
    revision: str,
    load_json: JsonLoader,
) -> Response:
    """Answer 304 if the client has this `revision`. `load_json` runs once per revision."""
    digest = hashlib.sha256(repr((SERVER_VERSION, resource, revision)).encode()).hexdigest()
    etag = f'"{digest[:32]}"'
    if etag in request.headers.get("If-None-Match", ""):
        response = Response(status_code=304)
    else:
        body = await _get_body_cache(request).get_body(resource, etag, load_json)
        response = _create_response(request, body)
    response.headers.update({"ETag": f"W/{etag}", "Cache-Control": "private, no-cache"})
    return response


def _get_body_cache(request: Request) -> BodyCache:
    if not hasattr(request.app.state, "body_cache"):
        request.app.state.body_cache = BodyCache()
    body_cache: BodyCache = request.app.state.body_cache
    return body_cache


def _create_response(request: Request, gzipped_body: bytes) -> Response:
    headers = {"Vary": "Accept-Encoding", "Content-Type": "application/json"}
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(gzipped_body), headers=headers)
    return Response(gzipped_body, headers=headers | {"Content-Encoding": "gzip"})
