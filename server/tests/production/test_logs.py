import io
import json
import logging

import httpx
import pytest
import structlog
from sqlalchemy.exc import IntegrityError

from gulrah.middleware import SERVER_TIME_HEADER
from gulrah.production.logs import configure_logging
from gulrah.production.request_log import RequestLogMiddleware

PHONE = "+923001234567"


class CapturedLog(io.StringIO):
    def list_entries(self):
        return [json.loads(line) for line in self.getvalue().splitlines()]


@pytest.fixture
def log(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    stream = CapturedLog()
    configure_logging(stream)
    yield stream
    logging.captureWarnings(False)
    structlog.reset_defaults()
    structlog.contextvars.clear_contextvars()


@pytest.fixture
def client(env):
    transport = httpx.ASGITransport(RequestLogMiddleware(env.app), raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="https://gulrah.test")


async def test_request_is_logged_with_the_id_of_its_response(log, client):
    response = await client.get("/v1/cities")

    [entry] = log.list_entries()
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["route"], entry["status_code"]) == ("GET", "/v1/cities", 200)


@pytest.mark.parametrize(
    ("path", "expected_route"), [("/a/secret?lang=ur", "/a/{token}"), ("/a/secret/other", None)]
)
async def test_log_has_the_route_template_and_not_the_path(log, client, path, expected_route):
    await client.get(path)

    assert log.list_entries()[0]["route"] == expected_route
    assert "secret" not in log.getvalue()


async def test_unhandled_error_answers_with_an_error_body_and_the_usual_headers(log, env, client):
    env.app.add_api_route("/failing", lambda: 1 / 0)

    response = await client.get("/failing")

    assert (response.status_code, response.json()["code"]) == (500, "service_unavailable")
    assert SERVER_TIME_HEADER in response.headers
    assert log.list_entries()[0]["request_id"] == response.headers["X-Request-Id"]


async def test_database_error_names_the_constraint_and_not_the_values(log, env):
    await env.create_rider(phone=PHONE)

    try:
        await env.create_rider(phone=PHONE)
    except IntegrityError:
        structlog.get_logger().exception("insert_failed")

    assert log.list_entries()[0]["exception"][-1]["constraint_name"] == "uq_users_phone"
    assert PHONE not in log.getvalue()


def test_traceback_from_a_library_has_types_and_frames_and_no_message(log):
    try:
        raise ValueError(PHONE)
    except ValueError as error:
        logging.getLogger("uvicorn.error").error("Exception in ASGI application", exc_info=error)

    [exception] = log.list_entries()[0]["exception"]
    assert exception["type"] == "builtins.ValueError"
    assert "test_traceback_from_a_library" in exception["frames"][0]
    assert PHONE not in log.getvalue()


@pytest.mark.parametrize(
    "arguments",
    [("Cannot send %s", PHONE), (f"Exception in callback send({PHONE})",), (f"Failed\n{PHONE}",)],
)
def test_library_warning_loses_its_values(log, arguments):
    logging.getLogger("asyncio").warning(*arguments)

    assert log.list_entries()[0]["logger"] == "asyncio"
    assert PHONE not in log.getvalue()


def test_library_lines_below_warning_are_dropped(log):
    logging.getLogger("httpx").info("HTTP Request: POST https://desk.test/?key=secret")

    assert log.getvalue() == ""
