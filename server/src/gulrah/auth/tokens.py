"""The signed bearer tokens that name sign-in sessions."""

from uuid import UUID

import jwt

from gulrah.errors import ApiError, ErrorCode
from gulrah.hashing import compute_keyed_hash
from gulrah.settings import Settings

TOKEN_ALGORITHM = "HS256"


def get_signing_key(settings: Settings) -> jwt.Key:
    key = compute_keyed_hash(settings, "signing_key", "session_token")
    return jwt.Key.load(key, TOKEN_ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, get_signing_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the id of the session that `token` names."""
    try:
        claims = jwt.decode(token, get_signing_key(settings), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(ErrorCode.UNAUTHORIZED, "the token is invalid") from None
    return UUID(claims["sid"])
