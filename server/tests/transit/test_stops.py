import asyncio

import pytest
from sqlalchemy import event

from gulrah.transit.schemas import StopList
from gulrah.transit.stops import find_city_id, find_nearest_stop
from tests.support.feeds import build_stops, build_trips, get_position, import_feed

STOPS_PATH = "/cities/karachi/stops"


async def get_stops_by_id(rider):
    return {stop["id"]: stop for stop in (await rider.get_json(STOPS_PATH))["stops"]}


async def run_lookup(env, lookup, position):
    async with env.database.begin() as uow:
        return await lookup(uow, lat=position[0], lng=position[1])


async def test_stop_list_has_the_stops_where_riders_can_board(env, rider):
    await import_feed(env)

    stops = await get_stops_by_id(rider)

    assert {stop_id: stop["routeIds"] for stop_id, stop in stops.items()} == {
        "A": ["R1"],
        "B": ["R1"],
        "C": ["R1"],
    }


async def test_stop_list_follows_its_schema(env, rider):
    await import_feed(env)

    body = await rider.get_json(STOPS_PATH)

    assert StopList.model_validate(body).model_dump(mode="json") == body


async def test_stop_has_the_destination_and_bearing_of_most_departures(env, rider):
    trips = build_trips(T1="B 12:00, C 12:10", T2="B 13:00, A 13:10", T3="B 14:00, A 14:10")
    trips["trips"] = trips["trips"].replace("Terminal", "")
    await import_feed(env, **trips)

    stop = (await get_stops_by_id(rider))["B"]

    assert (stop["destination"], stop["bearingDeg"]) == ("Stop A", 180)


async def test_routes_are_in_natural_order_and_named_by_their_long_name_if_need_be(env, rider):
    trips = build_trips(**dict.fromkeys(["T1", "T2", "T3"], "A 12:00, B 12:10"))
    trips["trips"] = trips["trips"].replace("T2,R1", "T2,R2").replace("T3,R1", "T3,R3")
    routes = "route_id,route_short_name,route_long_name\nR1,P10,\nR2,P2,\nR3,,Airport\nR4,Unused,"
    await import_feed(env, **trips, routes=routes)

    routes = (await rider.get_json(STOPS_PATH))["routes"]

    assert [route["shortName"] for route in routes] == ["Airport", "P2", "P10"]


@pytest.mark.parametrize(
    "translations",
    [
        "table_name,field_name,record_id,language,translation\nstops,stop_name,A,ur,نرسری",
        "field_name,field_value,language,translation\nstop_name,Stop A,ur-PK,نرسری",
        "trans_id,lang,translation\nStop A,UR,نرسری",
    ],
)
async def test_stop_name_comes_with_its_translations(env, rider, translations):
    await import_feed(env, translations=translations)

    assert (await get_stops_by_id(rider))["A"]["nameTranslations"] == {"ur": "نرسری"}


async def test_destination_comes_with_the_headsigns_translation(env, rider):
    translations = "field_name,record_id,language,translation\ntrip_headsign,T1,ur,ٹرمینل"
    await import_feed(env, translations=translations)

    assert (await get_stops_by_id(rider))["A"]["destinationTranslations"] == {"ur": "ٹرمینل"}


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_stop_list_is_compressed_for_clients_that_accept_it(rider, accepted, expected):
    response = await rider.get(STOPS_PATH, headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected


async def test_unchanged_stop_list_costs_a_304(env, rider):
    await import_feed(env)
    etag = (await rider.get(STOPS_PATH)).headers["ETag"]

    response = await rider.get(STOPS_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_new_feed_replaces_the_etag_and_the_cached_list(env, rider):
    await import_feed(env)
    etag = (await rider.get(STOPS_PATH)).headers["ETag"]
    await import_feed(env, **build_trips(T1="A 12:00, B 12:10"))

    response = await rider.get(STOPS_PATH, headers={"If-None-Match": etag})

    assert [stop["id"] for stop in response.json()["stops"]] == ["A"]


async def test_stop_list_is_built_once_for_concurrent_requests(env, rider):
    await import_feed(env)
    statements = []
    event.listen(
        env.database.engine.sync_engine,
        "before_cursor_execute",
        lambda _connection, _cursor, statement, *_: statements.append(statement),
    )

    await asyncio.gather(*(rider.get_json(STOPS_PATH) for _ in range(3)))

    assert sum("FROM stops" in statement for statement in statements) == 1


async def test_city_without_a_feed_has_no_stops(rider):
    assert await rider.get_json(STOPS_PATH) == {"routes": [], "stops": []}


async def test_unknown_city_is_not_found(rider):
    assert (await rider.get("/cities/atlantis/stops")).status_code == 404


async def test_stop_list_needs_a_session(env):
    assert (await env.client.get(f"/v1{STOPS_PATH}")).status_code == 401


async def test_city_bounds_enclose_the_served_and_surveyed_stops(env):
    stops = build_stops(A=(24.8, 67.0), B=(0, 0), C=(24.9, 67.1), D=(24.85, 67.2), E=(31.5, 74.3))
    await import_feed(env, stops=stops)

    [city] = (await env.client.get("/v1/cities")).json()

    assert city["bounds"] == {"minLat": 24.8, "maxLat": 24.9, "minLng": 67.0, "maxLng": 67.2}


async def test_nearest_stop_has_its_name_distance_and_city(env):
    await import_feed(env)

    stop = await run_lookup(env, find_nearest_stop, get_position(1300, 400))

    assert (stop.name, stop.distance_m, stop.city_id) == ("Stop B", 500, "karachi")


async def test_no_stop_is_nearest_beyond_2_km(env):
    await import_feed(env)

    assert await run_lookup(env, find_nearest_stop, get_position(-1500, 1500)) is None


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (get_position(0), "karachi"),
        (get_position(0, 12_000), "karachi"),
        (get_position(0, 50_000), None),
        ((90, 180), None),
    ],
)
async def test_city_is_found_well_beyond_its_stops(env, position, expected):
    await import_feed(env)

    assert await run_lookup(env, find_city_id, position) == expected
