"""Downloads feeds with a deadline and a size limit."""

import asyncio
import ssl
from dataclasses import dataclass
from functools import cache
from typing import IO

import httpx

from gulrah.feeds.errors import FeedError

NETWORK_TIMEOUT_S = 30


@dataclass(frozen=True)
class Validators:
    """The headers that make the next request conditional."""

    etag: str | None = None
    last_modified: str | None = None


async def download_feed(
    url: str,
    output: IO[bytes],
    *,
    timeout_s: float,
    max_bytes: int,
    validators: Validators | None = None,
) -> Validators | None:
    """Write the body to `output`. Return None if it has not changed since `validators`."""
    headers = {}
    if validators and validators.etag:
        headers["If-None-Match"] = validators.etag
    if validators and validators.last_modified:
        headers["If-Modified-Since"] = validators.last_modified
    # Messages name only the host, because feed URLs often hold an API key.
    host = httpx.URL(url).host
    try:
        async with (
            asyncio.timeout(timeout_s),
            httpx.AsyncClient(
                verify=_get_ssl_context(), timeout=NETWORK_TIMEOUT_S, follow_redirects=True
            ) as client,
            client.stream("GET", url, headers=headers) as response,
        ):
            if response.status_code == httpx.codes.NOT_MODIFIED and headers:
                return None
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"{host} answered with HTTP {response.status_code}")
            await _write_body(response, output, max_bytes)
    except (TimeoutError, httpx.TimeoutException):
        raise FeedError(f"The download from {host} timed out") from None
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FeedError(f"The download from {host} failed: {error!r}") from None
    etag, last_modified = (response.headers.get(name, "") for name in ("ETag", "Last-Modified"))
    # httpx cannot send a header value that is not ASCII.
    return Validators(
        *(value if value and value.isascii() else None for value in (etag, last_modified))
    )


async def _write_body(response: httpx.Response, output: IO[bytes], max_bytes: int) -> None:
    too_large = FeedError(f"The feed is larger than the limit of {max_bytes} bytes")
    if int(response.headers.get("Content-Length", 0)) > max_bytes:
        raise too_large
    byte_count = 0
    async for chunk in response.aiter_bytes():
        byte_count += len(chunk)
        if byte_count > max_bytes:
            raise too_large
        output.write(chunk)
    output.flush()


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """Loading the certificates blocks the event loop, so it happens once."""
    return httpx.create_ssl_context()
