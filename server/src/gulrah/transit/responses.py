"""Compressed and conditional JSON responses, for timetable data on metered connections."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable
from importlib.metadata import version

from fastapi import Request, Response
from pydantic import BaseModel

GZIP_LEVEL = 6
# A release may change the body of an unchanged feed.
SERVER_VERSION = version("gulrah")


async def create_compressed_response(request: Request, model: BaseModel) -> Response:
    body = model.model_dump_json().encode()
    headers = {"Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)


async def create_conditional_response(
    request: Request, content_key: str, load_model: Callable[[], Awaitable[BaseModel]]
) -> Response:
    """Answer 304 without calling `load_model` if the client has the body for `content_key`."""
    digest = hashlib.sha256(f"{SERVER_VERSION}:{content_key}".encode()).hexdigest()[:32]
    if f'"{digest}"' in request.headers.get("If-None-Match", ""):
        response = Response(status_code=304)
    else:
        response = await create_compressed_response(request, await load_model())
    response.headers.update({"ETag": f'W/"{digest}"', "Cache-Control": "private, no-cache"})
    return response
