"""Limits on the size and rate of requests. Limits on single actions are in `rate_limits`."""

from collections import Counter
from uuid import UUID

from starlette.types import Scope

from gulrah.clock import Clock
from gulrah.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 16 * 1024
MAX_SOCKET_MESSAGE_BYTES = 4 * 1024
WINDOW_S = 60
# Carriers put many riders behind one address.
ADDRESS_LIMIT_FACTOR = 10


def is_alert_request(scope: Scope) -> bool:
    """Return whether the request raises, resolves or acknowledges an alert, or opens its link."""
    path: str = scope["path"]
    return path.startswith("/a/") or (
        scope.get("method") == "POST" and path.startswith("/v1/alerts")
    )


class RequestLimiter:
    """Counts this process's requests per clock minute. A limit of None admits every request."""

    def __init__(self, clock: Clock, requests_per_minute: int | None) -> None:
        self.clock = clock
        self.requests_per_minute = requests_per_minute
        self.window_index = 0
        self.counts: Counter[UUID | str] = Counter()

    def count_session_request(self, session_id: UUID) -> None:
        self._count_request(session_id, limit_factor=1)

    def count_anonymous_request(self, client_address: str) -> None:
        self._count_request(client_address, limit_factor=ADDRESS_LIMIT_FACTOR)

    def _count_request(self, key: UUID | str, *, limit_factor: int) -> None:
        if self.requests_per_minute is None:
            return
        window_index, elapsed_s = divmod(int(self.clock().timestamp()), WINDOW_S)
        if window_index != self.window_index:
            self.window_index = window_index
            self.counts.clear()
        self.counts[key] += 1
        limit = self.requests_per_minute * limit_factor
        if self.counts[key] > limit:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"requests are limited to {limit} per minute",
                retry_after_s=WINDOW_S - elapsed_s,
            )
