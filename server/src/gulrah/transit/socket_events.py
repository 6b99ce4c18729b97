from typing import Any

from gulrah.errors import NotFoundError
from gulrah.realtime.events import SocketEvent, SocketRequest
from gulrah.schemas import ApiModel
from gulrah.transit.arrivals import list_arrivals
from gulrah.transit.schemas import DEFAULT_ARRIVAL_COUNT, StopArrivals, StopWatch
from gulrah.transit.watches import unwatch_stop, watch_stop


async def handle_watch(request: SocketRequest, body: StopWatch) -> StopArrivals:
    """Watch the stop, and acknowledge with its current arrivals."""
    results = await list_arrivals(
        request.uow, city_id=body.city_id, stop_ids=[body.stop_id], limit=DEFAULT_ARRIVAL_COUNT
    )
    if not results:
        raise NotFoundError("stop")
    await watch_stop(
        request.context, socket_id=request.socket_id, city_id=body.city_id, stop_id=body.stop_id
    )
    return results[0]


async def handle_unwatch(request: SocketRequest, _body: ApiModel) -> None:
    await unwatch_stop(request.context, socket_id=request.socket_id)


SOCKET_EVENTS: list[SocketEvent[Any]] = [
    SocketEvent("arrivals:watch", StopWatch, handle_watch),
    SocketEvent("arrivals:unwatch", ApiModel, handle_unwatch),
]
