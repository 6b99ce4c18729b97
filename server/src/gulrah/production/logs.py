"""JSON logs on standard output, without personal data.

Exception messages and the arguments of library logs can quote numbers, coordinates and tokens,
so neither is written.
"""

import logging
import re
import sys
import traceback
from typing import Any, TextIO

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# asyncio formats the arguments of a failed callback into the message itself.
PARENTHESES_PATTERN = re.compile(r"\(.*\)")


def configure_logging(stream: TextIO = sys.stdout) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        replace_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(stream),
    )
    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[replace_library_message, *shared_processors],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, renderer],
        )
    )
    # Below WARNING, uvicorn, httpx and Socket.IO log addresses, URLs and payloads.
    handler.setLevel(logging.WARNING)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)


def replace_library_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep the first line of the message's template."""
    record: logging.LogRecord = event["_record"]
    event["event"] = PARENTHESES_PATTERN.sub("(...)", str(record.msg).partition("\n")[0])
    event["logger"] = record.name
    return event


def replace_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = [describe_exception(cause) for cause in list_causes(error)]
    return event


def list_causes(error: BaseException) -> list[BaseException]:
    """Return `error` and the exceptions behind it, outermost first."""
    causes = [error]
    while (cause := causes[-1].__cause__ or causes[-1].__context__) and cause not in causes:
        causes.append(cause)
    return causes


def describe_exception(error: BaseException) -> dict[str, Any]:
    codes = {name: getattr(error, name, None) for name in ("errno", "sqlstate", "constraint_name")}
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: code for name, code in codes.items() if code is not None},
        "frames": [
            f"{frame.f_globals.get('__name__')}.{frame.f_code.co_qualname}:{line_number}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
