import json

import pytest
from starlette.responses import Response

from dev.gtfs_zip import build_zip
from tests.support.commands import run_gulrah
from tests.support.feeds import build_files, get_epoch, import_feed, list_etas
from tests.support.realtime_feeds import build_delay, build_message, build_update
from tests.support.sockets import serve_on_loopback

NOON = "2027-01-11T12:00:00+05:00"


@pytest.fixture
def write_file(tmp_path):
    def write_bytes(data):
        (tmp_path / "feed").write_bytes(data)
        return tmp_path / "feed"

    return write_bytes


async def test_import_prints_progress_and_a_summary(env, write_file):
    path = write_file(build_zip(build_files()))

    result = await run_gulrah(env, "feed", "import", "karachi", "--file", path)

    assert "Reading stop_times.txt" in result.stderr
    assert result.stdout.startswith("Imported 4 stops, 1 routes, 1 trips and 4 stop times")


async def test_import_without_a_file_downloads_the_citys_feed(env):
    async with serve_on_loopback(Response(build_zip(build_files()))) as url:
        await env.create_city("sukkur", feed_url=url)

        await run_gulrah(env, "feed", "import", "sukkur")

    assert await list_etas(env, "B", city_id="sukkur") == ["12:20"]


async def test_broken_feed_exits_with_its_cause(env, write_file):
    result = await run_gulrah(env, "feed", "import", "karachi", "--file", write_file(b"PK\3\4"))

    assert result.exit_code == 1
    assert "truncated or damaged. The stored timetable is unchanged." in result.output


async def test_import_realtime_prints_the_skipped_count(env, write_file):
    await import_feed(env)
    path = write_file(build_message(env, build_update(), build_update(trip={"trip_id": "T9"})))

    result = await run_gulrah(env, "feed", "import-realtime", "karachi", "--trip-updates", path)

    assert result.stdout.startswith("Trip updates: 1 matched, 1 skipped")


async def test_import_realtime_without_files_downloads_the_citys_feeds(env):
    async with serve_on_loopback(Response(build_message(env))) as url:
        await env.create_city("sukkur", vehicle_positions_url=url)

        result = await run_gulrah(env, "feed", "import-realtime", "sukkur")

    assert result.stdout.startswith("Vehicle positions: 0 matched")


async def test_arrivals_json_judges_freshness_against_at(env, write_file):
    await import_feed(env)
    update = build_update(build_delay(2, 300), vehicle={"id": "V1"})
    path = write_file(build_message(env, update))
    await run_gulrah(env, "feed", "import-realtime", "karachi", "--trip-updates", path)

    result = await run_gulrah(env, "arrivals", "karachi", "B", "--at", NOON, "--json")

    assert json.loads(result.stdout) == [
        {
            "trip_id": "T1",
            "route_id": "R1",
            "vehicle_id": "V1",
            "eta_epoch": get_epoch("12:25"),
            "source": "realtime",
        }
    ]


async def test_arrivals_reads_and_prints_the_citys_local_time(env):
    await import_feed(env)

    result = await run_gulrah(env, "arrivals", "karachi", "B", "--at", "2027-01-11 12:15")

    assert result.stdout == "2027-01-11 12:20:00\tP1\tTerminal\tscheduled\n"


async def test_arrivals_names_an_unknown_stop(env):
    result = await run_gulrah(env, "arrivals", "karachi", "X")

    assert (result.exit_code, result.output) == (1, "Error: stop 'X' of city 'karachi' not found\n")
