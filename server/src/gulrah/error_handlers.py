"""Turns every failure of a request into an `ErrorBody` response."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from gulrah.errors import ApiError, ErrorBody, ErrorCode

logger = structlog.get_logger()

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}
# Connection exception, insufficient resources, and operator intervention such as a restart.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")


def build_json_response(
    body: ErrorBody, status_code: int, headers: Mapping[str, str] | None = None
) -> Response:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def build_error_response(error: ApiError) -> Response:
    retry_after_s = error.body.retry_after_s
    headers = {"Retry-After": str(retry_after_s)} if retry_after_s else None
    return build_json_response(error.body, error.status_code, headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    """Starlette raises the error again after this response, and the server logs it."""
    body = ErrorBody(code=ErrorCode.SERVICE_UNAVAILABLE, message="the request failed")
    return build_json_response(body, 500)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        detail = error.errors()[0]
        path = () if detail["type"] == "json_invalid" else detail["loc"][1:]
        return build_error_response(ApiError.from_invalid_field(path, detail["msg"]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        body = ErrorBody(code=code, message=error.detail)
        return build_json_response(body, error.status_code, error.headers)

    @app.exception_handler(OSError)
    async def handle_connect_error(_request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
        )

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> Response:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if not (error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES)):
            raise error
        return await handle_connect_error(request, error)
