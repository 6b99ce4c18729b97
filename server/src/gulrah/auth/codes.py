"""One-time codes, which prove that someone holds a phone number."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import delete

from gulrah.auth.models import SignInCode
from gulrah.auth.phones import parse_code
from gulrah.context import AppContext
from gulrah.errors import ApiError, ErrorCode
from gulrah.hashing import compute_keyed_hash
from gulrah.i18n import Language, translate
from gulrah.rate_limits import RateLimit, RateLimitedAction, discard_action, record_action
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=60)

CODE_REQUEST = RateLimitedAction(
    "code_request",
    (
        RateLimit(5, timedelta(hours=1), ErrorCode.CODE_REQUEST_LIMIT),
        RateLimit(1, RESEND_DELAY, ErrorCode.CODE_RESEND_TOO_SOON),
    ),
)
# Carriers put many riders behind one address.
CODE_REQUEST_PER_ADDRESS = RateLimitedAction(
    "code_request_per_address", (RateLimit(1000, timedelta(hours=1), ErrorCode.RATE_LIMITED),)
)
WRONG_CODE_ATTEMPT = RateLimitedAction(
    "wrong_code_attempt",
    (
        RateLimit(20, timedelta(days=1), ErrorCode.CODE_ATTEMPT_LIMIT),
        RateLimit(5, timedelta(minutes=15), ErrorCode.CODE_ATTEMPT_LIMIT),
    ),
)


def hash_code(settings: Settings, phone: str, code: str) -> bytes:
    return compute_keyed_hash(settings, "sign_in_code", f"{phone}:{code}")


async def send_code(
    context: AppContext, *, phone: str, language: Language, client_address: str
) -> None:
    """Text a new code to `phone`. Its earlier codes stay valid, because texts arrive late."""
    settings = context.settings
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    async with context.begin() as uow:
        await record_action(uow, settings, CODE_REQUEST_PER_ADDRESS, subject=client_address)
        request_event = await record_action(uow, settings, CODE_REQUEST, subject=phone)
        stored_code = SignInCode(
            phone=phone,
            code_hash=hash_code(settings, phone, code),
            expires_at=uow.now + CODE_LIFETIME,
        )
        uow.session.add(stored_code)
    if not await context.sms_sender.send(phone, translate(language, "code.text", code=code)):
        # An outage of the gateway must neither use up her requests nor pile up valid codes.
        async with context.begin() as uow:
            await discard_action(uow, event_id=request_event.id)
            await uow.session.execute(delete(SignInCode).where(SignInCode.id == stored_code.id))
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "the SMS gateway did not accept the code")


@asynccontextmanager
async def begin_with_code(
    context: AppContext, *, phone: str, code: str
) -> AsyncIterator[UnitOfWork]:
    """Run a transaction that consumes `code`, or commit a wrong attempt and then raise."""
    async with context.begin() as uow:
        attempt = await record_action(uow, context.settings, WRONG_CODE_ATTEMPT, subject=phone)
        consumed_ids = await uow.session.scalars(
            delete(SignInCode)
            .where(
                SignInCode.phone == phone,
                SignInCode.code_hash == hash_code(context.settings, phone, parse_code(code)),
                SignInCode.expires_at > uow.now,
            )
            .returning(SignInCode.id)
        )
        if consumed_ids.first() is not None:
            await discard_action(uow, event_id=attempt.id)
            yield uow
            return
    raise ApiError(ErrorCode.CODE_INVALID, "code is wrong, expired or used", field="code")


async def delete_expired_codes(uow: UnitOfWork) -> None:
    await uow.session.execute(delete(SignInCode).where(SignInCode.expires_at <= uow.now))
