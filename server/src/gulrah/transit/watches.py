"""Sends `arrivals:update` to the sockets that watch a stop. Each process serves its own."""

import asyncio
from collections import defaultdict

from gulrah.context import AppContext
from gulrah.transit.arrivals import list_arrivals
from gulrah.transit.schemas import DEFAULT_ARRIVAL_COUNT, MAX_STOP_COUNT

ROOM_PREFIX = "stop:"
MAX_BATCH_PAUSE_S = 0.1
MAX_TOTAL_PAUSE_S = 8


async def watch_stop(context: AppContext, *, socket_id: str, city_id: str, stop_id: str) -> None:
    """Replace the socket's watched stop."""
    await unwatch_stop(context, socket_id=socket_id)
    if socket_id in context.gateway.session_id_by_socket_id:
        await context.gateway.server.enter_room(socket_id, _get_room(city_id, stop_id))


async def unwatch_stop(context: AppContext, *, socket_id: str) -> None:
    server = context.gateway.server
    for room in server.rooms(socket_id):
        if room.startswith(ROOM_PREFIX):
            await server.leave_room(socket_id, room)


async def emit_arrival_updates(context: AppContext) -> None:
    """Compute the arrivals of each watched stop once, however many sockets watch it."""
    batches = [
        (city_id, stop_ids[start : start + MAX_STOP_COUNT])
        for city_id, stop_ids in _list_watched_stops(context).items()
        for start in range(0, len(stop_ids), MAX_STOP_COUNT)
    ]
    for index, (city_id, stop_ids) in enumerate(batches):
        # Without a pause, each of an alert's queries would wait for another batch.
        if index > 0:
            await asyncio.sleep(min(MAX_BATCH_PAUSE_S, MAX_TOTAL_PAUSE_S / len(batches)))
        async with context.begin() as uow:
            results = await list_arrivals(
                uow, city_id=city_id, stop_ids=stop_ids, limit=DEFAULT_ARRIVAL_COUNT
            )
        for result in results:
            await context.gateway.server.emit(
                "arrivals:update",
                result.model_dump(mode="json"),
                to=_get_room(city_id, result.stop_id),
            )


def _get_room(city_id: str, stop_id: str) -> str:
    return f"{ROOM_PREFIX}{city_id}:{stop_id}"


def _list_watched_stops(context: AppContext) -> dict[str, list[str]]:
    stop_ids_by_city_id = defaultdict(list)
    for room in context.gateway.server.manager.rooms.get("/", {}):
        if room and room.startswith(ROOM_PREFIX):
            city_id, stop_id = room.removeprefix(ROOM_PREFIX).split(":", 1)
            stop_ids_by_city_id[city_id].append(stop_id)
    return stop_ids_by_city_id
