import pytest
from sqlalchemy import event

from gulrah.transit.arrivals import ARRIVALS_QUERY
from gulrah.transit.watches import emit_arrival_updates
from tests.support.feeds import build_frequencies, get_epoch, import_feed, set_time
from tests.support.realtime_feeds import build_delay, build_update, import_updates


@pytest.fixture(autouse=True)
async def timetable(env):
    await import_feed(env)


async def query_arrivals(rider, *stop_ids, **fields):
    body = {"cityId": "karachi", "stopIds": stop_ids, **fields}
    return await rider.post_json("/arrivals/query", body)


async def watch_stop(rider_socket, stop_id):
    return await rider_socket.call("arrivals:watch", {"cityId": "karachi", "stopId": stop_id})


async def list_updated_stop_ids(rider_socket):
    return [update["stopId"] for update in await rider_socket.list_events("arrivals:update")]


async def test_realtime_arrival_carries_its_scheduled_time_and_data_time(env, rider):
    await import_updates(env, build_update(build_delay(2, 300), vehicle={"id": "V1"}))

    [result] = await query_arrivals(rider, "B")

    assert result["arrivals"] == [
        {
            "tripId": "T1",
            "tripStartEpoch": get_epoch("12:10"),
            "stopSequence": 2,
            "routeId": "R1",
            "routeShortName": "P1",
            "destination": "Terminal",
            "destinationTranslations": {},
            "etaEpoch": get_epoch("12:25"),
            "scheduledEpoch": get_epoch("12:20"),
            "source": "realtime",
            "observedEpoch": get_epoch("12:00"),
            "vehicleId": "V1",
            "vehiclePosition": None,
        }
    ]


async def test_results_follow_the_request_without_unknown_or_repeated_stops(rider):
    results = await query_arrivals(rider, "C", "unknown", "A", "C")

    assert [(result["stopId"], len(result["arrivals"])) for result in results] == [
        ("C", 1),
        ("A", 1),
    ]


async def test_arrivals_are_compressed(rider):
    response = await rider.post("/arrivals/query", json={"cityId": "karachi", "stopIds": ["A"]})

    assert response.headers["Content-Encoding"] == "gzip"


async def test_limit_applies_to_each_stop(env, rider):
    await import_feed(env, frequencies=build_frequencies("T1,12:00:00,20:00:00,600"))

    results = await query_arrivals(rider, "A", "B", limit=3)

    assert [len(result["arrivals"]) for result in results] == [3, 3]


@pytest.mark.parametrize(("day_offset", "expected"), [(0, True), (21, False)])
async def test_no_more_buses_differs_from_no_service(env, rider, day_offset, expected):
    set_time(env, "23:00", day_offset)

    [result] = await query_arrivals(rider, "B")

    assert (result["arrivals"], result["hasServiceToday"]) == ([], expected)


@pytest.mark.parametrize("stop_ids", [[], ["A"] * 11, ["A\0"]])
async def test_invalid_stop_ids_are_refused(rider, stop_ids):
    response = await rider.post("/arrivals/query", json={"cityId": "karachi", "stopIds": stop_ids})

    assert response.json()["code"] == "invalid_input"


async def test_watch_is_acknowledged_with_the_current_arrivals(rider, connect_socket):
    result = await watch_stop(await connect_socket(rider), "B")

    assert [result] == await query_arrivals(rider, "B")


async def test_watching_an_unknown_stop_is_refused(rider, connect_socket):
    assert (await watch_stop(await connect_socket(rider), "X"))["code"] == "not_found"


async def test_watcher_receives_new_predictions(env, rider, connect_socket):
    rider_socket = await connect_socket(rider)
    await watch_stop(rider_socket, "B")
    await import_updates(env, build_update(build_delay(2, 300)))

    await emit_arrival_updates(env.context)

    [update] = await rider_socket.list_events("arrivals:update")
    assert update["arrivals"][0]["etaEpoch"] == get_epoch("12:25")


async def test_new_watch_replaces_the_previous_one(env, rider, connect_socket):
    rider_socket = await connect_socket(rider)
    await watch_stop(rider_socket, "A")
    await watch_stop(rider_socket, "B")

    await emit_arrival_updates(env.context)

    assert await list_updated_stop_ids(rider_socket) == ["B"]


async def test_unwatch_stops_the_updates(env, rider, connect_socket):
    rider_socket = await connect_socket(rider)
    await watch_stop(rider_socket, "B")
    await rider_socket.call("arrivals:unwatch")

    await emit_arrival_updates(env.context)

    assert await list_updated_stop_ids(rider_socket) == []


async def test_stop_is_computed_once_for_all_its_watchers(env, rider, stranger, connect_socket):
    sockets = [await connect_socket(rider), await connect_socket(stranger)]
    for rider_socket in sockets:
        await watch_stop(rider_socket, "B")
    queries = []
    event.listen(
        env.database.engine.sync_engine,
        "checkout",
        lambda _connection, entry, _proxy: entry.driver_connection.add_query_logger(queries.append),
    )

    await emit_arrival_updates(env.context)

    assert [await list_updated_stop_ids(rider_socket) for rider_socket in sockets] == [["B"], ["B"]]
    assert [query.args[1] for query in queries if query.query == ARRIVALS_QUERY] == [["B"]]
