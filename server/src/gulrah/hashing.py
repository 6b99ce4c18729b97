"""Keyed hashes under SECRET_KEY."""

import hmac

from gulrah.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    """Return HMAC-SHA256 of `value`. Hashes with different `purpose` are unrelated."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")
