"""Authenticates sockets and routes their events to handlers."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar

import structlog
from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from gulrah.auth.sessions import authenticate_session, filter_live_session_ids
from gulrah.auth.tokens import decode_token
from gulrah.context import AppContext
from gulrah.errors import ApiError, ErrorBody, ErrorCode
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

logger = structlog.get_logger()

BodyT = TypeVar("BodyT", bound=BaseModel)


@dataclass(frozen=True)
class SocketRequest:
    context: AppContext
    uow: UnitOfWork
    user: User
    socket_id: str


@dataclass(frozen=True)
class SocketEvent(Generic[BodyT]):
    """An event from the client. The handler's result, or an `ErrorBody`, acknowledges it."""

    name: str
    body_class: type[BodyT]
    handle: Callable[[SocketRequest, BodyT], Awaitable[BaseModel | None]]


def add_socket_handlers(context: AppContext, events: Iterable[SocketEvent[Any]]) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session_id = decode_token(context.settings, str(token))
            context.limiter.count_session_request(session_id)
            async with context.begin() as uow:
                await authenticate_session(uow, session_id=session_id)
        except ApiError as error:
            raise SocketRefusedError(error.body.code.value) from None
        except Exception:
            logger.exception("socket_connect_failed")
            raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from None
        await context.gateway.add_socket(socket_id, session_id)

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        context.gateway.remove_socket(socket_id)

    server = context.gateway.server
    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    for event in events:
        server.on(event.name, partial(handle_event, context, event))


async def handle_event(
    context: AppContext, event: SocketEvent[Any], socket_id: str, *arguments: object
) -> dict[str, Any]:
    result: BaseModel | None
    try:
        result = await run_handler(context, event, socket_id, arguments[0] if arguments else {})
    except ApiError as error:
        result = error.body
    except Exception:
        logger.exception("socket_event_failed", event_name=event.name)
        result = ErrorBody(code=ErrorCode.SERVICE_UNAVAILABLE, message=f"{event.name} failed")
    return result.model_dump(mode="json") if result else {}


async def run_handler(
    context: AppContext, event: SocketEvent[Any], socket_id: str, data: object
) -> BaseModel | None:
    session_id = context.gateway.session_id_by_socket_id.get(socket_id)
    if session_id is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the socket is disconnected")
    context.limiter.count_session_request(session_id)
    try:
        body = event.body_class.model_validate(data)
    except ValidationError as error:
        raise ApiError.from_validation_error(error) from None
    async with context.begin() as uow:
        user = await authenticate_session(uow, session_id=session_id)
        return await event.handle(SocketRequest(context, uow, user, socket_id), body)


async def disconnect_revoked_sockets(context: AppContext) -> None:
    """Close this process's sockets whose session expired, or was revoked while Redis was down."""
    session_ids = set(context.gateway.session_id_by_socket_id.values())
    async with context.begin() as uow:
        live_session_ids = await filter_live_session_ids(uow, session_ids=session_ids)
        uow.revoked_session_ids.extend(session_ids - live_session_ids)
