"""A small GTFS feed that tests override file by file, and shortcuts to import and query it.

Stops A, B, C and D lie 1 km apart on a line going north. Trip T1 serves them every day at
12:10, 12:20, 12:30 and 12:40. The clock starts on Monday 2027-01-11 at 12:00 in Karachi.
"""

from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

from dev.gtfs_zip import build_zip
from dev.sample_feed import build_sample_feed
from gulrah.feeds.service import import_schedule
from gulrah.geo import METERS_PER_DEGREE, compute_meters_per_lng_degree
from gulrah.transit.arrivals import list_arrivals

TIMEZONE = ZoneInfo("Asia/Karachi")
MIDNIGHT = datetime(2027, 1, 11, tzinfo=TIMEZONE)
ORIGIN_LAT, ORIGIN_LNG = 24.8607, 67.0636
CALENDAR_HEADER = (
    "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date"
)


def get_position(north_m, east_m=0):
    """Return the coordinates at the given distances from stop A."""
    lng = ORIGIN_LNG + east_m / compute_meters_per_lng_degree(ORIGIN_LAT)
    return round(ORIGIN_LAT + north_m / METERS_PER_DEGREE, 7), round(lng, 7)


def get_epoch(clock_time, day_offset=0):
    """Return the epoch of HH:MM or HH:MM:SS, counted from the first test day's midnight."""
    hours, minutes, seconds, *_ = (*map(int, clock_time.split(":")), 0)
    offset = timedelta(days=day_offset, hours=hours, minutes=minutes, seconds=seconds)
    return int((MIDNIGHT + offset).timestamp())


def format_epoch(epoch):
    """The inverse of `get_epoch`: the next day's 00:30 is 24:30."""
    minutes, seconds = divmod(epoch - get_epoch("00:00"), 60)
    return f"{minutes // 60:02}:{minutes % 60:02}" + (f":{seconds:02}" if seconds else "")


def build_stops(**positions):
    rows = (f"{stop_id},Stop {stop_id},{lat},{lng}" for stop_id, (lat, lng) in positions.items())
    return "\n".join(["stop_id,stop_name,stop_lat,stop_lon", *rows])


def build_stop_times(**trips):
    """Each trip is like "A 12:10, B, C 12:30", where B has no time."""
    rows = ["trip_id,stop_sequence,stop_id,arrival_time,departure_time"]
    for trip_id, visits in trips.items():
        for sequence, visit in enumerate(visits.split(","), start=1):
            stop_id, *times = visit.split()
            times = [f"{time}:00" for time in times] or [""]
            rows.append(f"{trip_id},{sequence},{stop_id},{times[0]},{times[-1]}")
    return "\n".join(rows)


def build_trips(**trips):
    """Return trips.txt and stop_times.txt for daily trips of route R1."""
    rows = (f"{trip_id},R1,daily,Terminal" for trip_id in trips)
    return {
        "trips": "\n".join(["trip_id,route_id,service_id,trip_headsign", *rows]),
        "stop_times": build_stop_times(**trips),
    }


def build_shape(*offsets_m):
    """Return shapes.txt through the (north_m, east_m) points, and trips.txt with T1 on it."""
    points = (get_position(*offset_m) for offset_m in offsets_m)
    rows = (f"S1,{index},{lat},{lng}" for index, (lat, lng) in enumerate(points))
    return {
        "shapes": "\n".join(["shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon", *rows]),
        "trips": "trip_id,route_id,service_id,shape_id\nT1,R1,daily,S1",
    }


def build_frequencies(*rows):
    return "\n".join(["trip_id,start_time,end_time,headway_secs", *rows])


def build_files(**overrides):
    """Return the feed's files by name. An override of None removes a file."""
    files = {
        "agency": "agency_name,agency_timezone\nPink Bus,Asia/Karachi",
        "calendar": f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270101,20270131",
        "routes": "route_id,route_short_name,route_type\nR1,P1,3",
        "stops": build_stops(**{name: get_position(i * 1000) for i, name in enumerate("ABCD")}),
        **build_trips(T1="A 12:10, B 12:20, C 12:30, D 12:40"),
    } | overrides
    return {f"{name}.txt": content for name, content in files.items() if content is not None}


async def import_bytes(env, data, *, city_id="karachi", **options):
    with TemporaryDirectory() as directory:
        path = Path(directory, "feed.zip")
        path.write_bytes(data)  # noqa: ASYNC240 - the file is a few kilobytes
        return await import_schedule(env.database, city_id=city_id, path=path, **options)


async def import_feed(env, *, city_id="karachi", **overrides):
    return await import_bytes(env, build_zip(build_files(**overrides)), city_id=city_id)


async def import_sample_feed(env, city_id="karachi"):
    return await import_bytes(env, build_sample_feed(city_id), city_id=city_id)


def set_time(env, clock_time, day_offset=0):
    env.clock.advance(seconds=get_epoch(clock_time, day_offset) - env.clock().timestamp())


async def get_stop_arrivals(env, stop_id, *, city_id="karachi", limit=10):
    async with env.database.begin() as uow:
        results = await list_arrivals(uow, city_id=city_id, stop_ids=[stop_id], limit=limit)
    return results[0] if results else None


async def list_etas(env, stop_id, **options):
    """Return the stop's arrivals like "12:20" when scheduled and "12:25 live" when realtime."""
    return [
        format_epoch(arrival.eta_epoch) + (" live" if arrival.source == "realtime" else "")
        for arrival in (await get_stop_arrivals(env, stop_id, **options)).arrivals
    ]
