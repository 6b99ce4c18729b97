"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gulrah.auth.sessions import authenticate_session
from gulrah.auth.tokens import decode_token
from gulrah.context import AppContext
from gulrah.database import Workload
from gulrah.errors import ApiError, ErrorCode
from gulrah.limits import is_alert_request
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def begin_unit_of_work(request: Request, context: ContextDep) -> AsyncIterator[UnitOfWork]:
    workload = Workload.ALERT if is_alert_request(request.scope) else Workload.OTHER
    async with context.begin(workload) as uow:
        yield uow


# With the function scope the transaction commits before the response is sent.
UnitOfWorkDep = Annotated[UnitOfWork, Depends(begin_unit_of_work, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_id(context: ContextDep, credentials: Credentials) -> UUID:
    """Check the token's signature. The session may still be revoked."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the Authorization header has no bearer token")
    return decode_token(context.settings, credentials.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(session_id: SessionId, uow: UnitOfWorkDep) -> User:
    return await authenticate_session(uow, session_id=session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(connection: HTTPConnection) -> str:
    """uvicorn takes this from X-Forwarded-For only when the peer is in TRUSTED_PROXIES."""
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
