"""Builds and imports GTFS-Realtime messages for the feed in `tests.support.feeds`."""

from google.transit.gtfs_realtime_pb2 import FeedMessage

from gulrah.feeds.realtime.importer import import_realtime
from gulrah.transit.models import PredictionSource
from tests.support.feeds import get_position


def build_update(*stop_updates, trip=None, **fields):
    trip = {"trip_id": "T1"} | (trip or {})
    return {"trip_update": {"trip": trip, "stop_time_update": stop_updates, **fields}}


def build_delay(stop_sequence, delay_s):
    return {"stop_sequence": stop_sequence, "arrival": {"delay": delay_s}}


def build_vehicle(north_m, east_m=0, *, bearing=None, trip=None, **fields):
    lat, lng = get_position(north_m, east_m)
    position = {"latitude": lat, "longitude": lng, "bearing": bearing}
    return {"vehicle": {"trip": {"trip_id": "T1"} | (trip or {}), "position": position, **fields}}


def build_message(env, *entities, **header):
    header = {"gtfs_realtime_version": "2.0", "timestamp": int(env.clock().timestamp())} | header
    entities = [{"id": str(index), **entity} for index, entity in enumerate(entities)]
    return FeedMessage(header=header, entity=entities).SerializeToString()


async def import_message(env, source, data):
    async with env.database.begin() as uow:
        return await import_realtime(uow, city_id="karachi", source=source, data=data)


async def import_updates(env, *entities, **header):
    data = build_message(env, *entities, **header)
    return await import_message(env, PredictionSource.TRIP_UPDATE, data)


async def import_vehicles(env, *entities, **header):
    data = build_message(env, *entities, **header)
    return await import_message(env, PredictionSource.VEHICLE_POSITION, data)
