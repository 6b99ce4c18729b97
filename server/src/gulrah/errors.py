"""Typed errors. The app words each `ErrorCode` for the rider; `message` is for developers."""

from enum import StrEnum

from pydantic import ValidationError

from gulrah.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_INPUT = "invalid_input"
    BODY_TOO_LARGE = "body_too_large"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    PHONE_INVALID = "phone_invalid"
    PHONE_COUNTRY_UNSUPPORTED = "phone_country_unsupported"
    CODE_INVALID = "code_invalid"
    CODE_RESEND_TOO_SOON = "code_resend_too_soon"
    CODE_REQUEST_LIMIT = "code_request_limit"
    CODE_ATTEMPT_LIMIT = "code_attempt_limit"
    SMS_UNAVAILABLE = "sms_unavailable"
    PROFILE_INCOMPLETE = "profile_incomplete"
    CONTACT_IS_SELF = "contact_is_self"
    CONTACT_BLOCKED = "contact_blocked"
    CONTACT_LIMIT = "contact_limit"
    CONTACT_REQUEST_LIMIT = "contact_request_limit"
    ALERT_OPEN = "alert_open"
    CHECK_IN_OPEN = "check_in_open"
    TRIP_UNAVAILABLE = "trip_unavailable"
    LOCATION_TOO_COARSE = "location_too_coarse"
    LOCATION_TOO_OLD = "location_too_old"
    RATING_LIMIT = "rating_limit"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_INPUT: 422,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.PHONE_INVALID: 422,
    ErrorCode.PHONE_COUNTRY_UNSUPPORTED: 422,
    ErrorCode.CODE_INVALID: 422,
    ErrorCode.CODE_RESEND_TOO_SOON: 429,
    ErrorCode.CODE_REQUEST_LIMIT: 429,
    ErrorCode.CODE_ATTEMPT_LIMIT: 429,
    ErrorCode.SMS_UNAVAILABLE: 503,
    ErrorCode.PROFILE_INCOMPLETE: 409,
    ErrorCode.CONTACT_IS_SELF: 422,
    ErrorCode.CONTACT_BLOCKED: 409,
    ErrorCode.CONTACT_LIMIT: 409,
    ErrorCode.CONTACT_REQUEST_LIMIT: 429,
    ErrorCode.ALERT_OPEN: 409,
    ErrorCode.CHECK_IN_OPEN: 409,
    ErrorCode.TRIP_UNAVAILABLE: 409,
    ErrorCode.LOCATION_TOO_COARSE: 422,
    ErrorCode.LOCATION_TOO_OLD: 422,
    ErrorCode.RATING_LIMIT: 429,
}


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    field: str | None = None
    retry_after_s: int | None = None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        retry_after_s: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = STATUS_BY_ERROR_CODE[code]
        self.body = ErrorBody(code=code, message=message, field=field, retry_after_s=retry_after_s)

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> "ApiError":
        detail = error.errors()[0]
        return cls.from_invalid_field(detail["loc"], detail["msg"])

    @classmethod
    def from_invalid_field(cls, path: tuple[int | str, ...], reason: str) -> "ApiError":
        field = ".".join(map(str, path)) or None
        return cls(ErrorCode.INVALID_INPUT, f"{field or 'body'}: {reason}", field=field)


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user; the two are indistinguishable."""

    def __init__(self, resource: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} not found")
