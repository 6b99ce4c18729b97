"""The polling jobs, against an agency's server on loopback."""

import asyncio
import socket

import pytest
from starlette.requests import Request
from starlette.responses import Response, StreamingResponse
from structlog.testing import capture_logs

from dev.gtfs_zip import build_zip
from gulrah.cities.service import update_city
from gulrah.feeds import refresh
from gulrah.feeds.jobs import refresh_realtime_feeds, refresh_schedules
from gulrah.feeds.locks import lock_feed
from tests.support.feeds import (
    CALENDAR_HEADER,
    build_files,
    build_trips,
    import_bytes,
    import_feed,
    list_etas,
)
from tests.support.realtime_feeds import build_delay, build_message, build_update, import_updates
from tests.support.sockets import serve_on_loopback, wait_until

FEED_ZIP = build_zip(build_files())
VALIDATORS = {"ETag": '"v1"', "Last-Modified": "Mon, 11 Jan 2027 00:00:00 GMT"}


class FakeAgency:
    def __init__(self):
        self.url = None
        self.responses = {}
        self.request_headers = []
        self.stall_release = asyncio.Event()

    async def __call__(self, scope, receive, send):
        self.request_headers.append(Request(scope).headers)
        if scope["path"] == "/stalled":
            await self.stall_release.wait()
        await self.responses.get(scope["path"], Response(status_code=503))(scope, receive, send)


@pytest.fixture
async def agency(env):
    agency = FakeAgency()
    async with serve_on_loopback(agency) as agency.url:
        await set_urls(
            env, feed_url=f"{agency.url}/zip?key=secret", trip_updates_url=f"{agency.url}/updates"
        )
        yield agency
        agency.stall_release.set()


async def set_urls(env, **urls):
    async with env.database.begin() as uow:
        await update_city(uow, city_id="karachi", changes=urls)


async def run_job(env, job):
    """Return the job's log entries."""
    with capture_logs() as logs:
        await job(env.context)
    return logs


async def test_schedule_is_downloaded_and_imported(env, agency):
    agency.responses["/zip"] = Response(FEED_ZIP)

    await run_job(env, refresh_schedules)

    assert await list_etas(env, "B") == ["12:20"]


async def test_unchanged_schedule_is_not_imported_again(env, agency):
    await import_bytes(env, FEED_ZIP)
    agency.responses["/zip"] = Response(FEED_ZIP)

    assert await run_job(env, refresh_schedules) == []


async def test_second_request_is_conditional(env, agency):
    await import_bytes(env, FEED_ZIP)
    agency.responses["/zip"] = Response(FEED_ZIP, headers=VALIDATORS)
    await run_job(env, refresh_schedules)
    agency.responses["/zip"] = Response(status_code=304)

    logs = await run_job(env, refresh_schedules)

    headers = agency.request_headers[-1]
    assert [headers["If-None-Match"], headers["If-Modified-Since"]] == list(VALIDATORS.values())
    assert logs == []


async def test_validators_are_not_sent_to_a_new_url(env, agency):
    await import_bytes(env, FEED_ZIP)
    agency.responses["/zip"] = Response(FEED_ZIP, headers=VALIDATORS)
    await run_job(env, refresh_schedules)
    await set_urls(env, feed_url=f"{agency.url}/zip")

    await run_job(env, refresh_schedules)

    assert "If-None-Match" not in agency.request_headers[-1]


async def test_broken_schedule_is_logged_and_the_previous_one_stays(env, agency):
    await import_feed(env)
    agency.responses["/zip"] = Response("<html>Maintenance</html>")

    [log] = await run_job(env, refresh_schedules)

    assert "HTML page" in log["cause"]
    assert await list_etas(env, "B") == ["12:20"]


async def test_schedule_published_early_waits_for_its_first_day(env, agency):
    await import_feed(env)
    calendar = f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270118,20270228"
    agency.responses["/zip"] = Response(build_zip(build_files(calendar=calendar)))

    [log] = await run_job(env, refresh_schedules)

    assert "begins on 2027-01-18" in log["cause"]
    assert await list_etas(env, "B") == ["12:20"]


async def test_import_past_its_timeout_is_stopped(env, agency, monkeypatch):
    monkeypatch.setattr(refresh, "SCHEDULE_IMPORT_TIMEOUT_S", 0)
    agency.responses["/zip"] = Response(FEED_ZIP)

    [log] = await run_job(env, refresh_schedules)

    assert "took longer than" in log["cause"]


@pytest.mark.parametrize("response", [Response(FEED_ZIP), StreamingResponse([b"x" * 60] * 2)])
async def test_download_past_the_size_limit_is_refused(env, agency, monkeypatch, response):
    monkeypatch.setattr(refresh, "MAX_SCHEDULE_BYTES", 100)
    agency.responses["/zip"] = response

    [log] = await run_job(env, refresh_schedules)

    assert "larger than the limit of 100 bytes" in log["cause"]


async def test_http_error_is_logged_without_the_urls_api_key(env, agency):
    [log] = await run_job(env, refresh_schedules)

    assert log["cause"] == "127.0.0.1 answered with HTTP 503"


async def test_unreachable_host_is_logged(env):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        await set_urls(env, feed_url=f"http://127.0.0.1:{unlistened_socket.getsockname()[1]}/")

        [log] = await run_job(env, refresh_schedules)

    assert "The download from 127.0.0.1 failed" in log["cause"]


async def test_realtime_feed_is_downloaded_and_imported(env, agency):
    await import_feed(env)
    agency.responses["/updates"] = Response(build_message(env, build_update(build_delay(2, 300))))

    await run_job(env, refresh_realtime_feeds)

    assert await list_etas(env, "B") == ["12:25 live"]


async def test_one_failed_poll_keeps_the_fresh_predictions(env, agency):
    await import_feed(env)
    await import_updates(env, build_update(build_delay(2, 300)))

    await run_job(env, refresh_realtime_feeds)

    assert await list_etas(env, "B") == ["12:25 live"]


async def test_stalled_realtime_feed_times_out(env, agency, monkeypatch):
    monkeypatch.setattr(refresh, "REALTIME_DOWNLOAD_TIMEOUT_S", 0.05)
    await set_urls(env, trip_updates_url=f"{agency.url}/stalled")

    [log] = await run_job(env, refresh_realtime_feeds)

    assert "timed out" in log["cause"]


async def test_stalled_feed_delays_no_other_city(env, agency):
    await env.create_city("badin", trip_updates_url=f"{agency.url}/stalled")
    await import_feed(env)
    agency.responses["/updates"] = Response(build_message(env, build_update(build_delay(2, 300))))

    with capture_logs() as logs:
        job = asyncio.create_task(refresh_realtime_feeds(env.context))
        await wait_until(lambda: logs)
        etas = await list_etas(env, "B")
        is_stalled = not job.done()
        agency.stall_release.set()
        await job

    assert (etas, is_stalled) == (["12:25 live"], True)


async def test_realtime_poll_does_not_wait_for_a_running_import(env, agency):
    agency.responses["/updates"] = Response(build_message(env))
    async with env.database.begin() as uow:
        await lock_feed(uow, city_id="karachi")

        [log] = await run_job(env, refresh_realtime_feeds)

    assert "Another import" in log["cause"]


async def test_new_timetable_discards_the_old_predictions(env):
    await import_feed(env)
    await import_updates(env, build_update(build_delay(2, 300)))

    await import_feed(env, **build_trips(T1="B 13:00, A 13:10"))

    assert await list_etas(env, "B") == ["13:00"]
