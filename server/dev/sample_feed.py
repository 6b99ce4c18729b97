"""The GTFS feed of each sample city. It has service at any hour and date."""

from dataclasses import dataclass
from functools import cache
from itertools import pairwise, product

from dev.gtfs_zip import build_zip, format_csv, format_time
from dev.sample_network import ROUTES, STOPS, TWO_PLATFORM_STOP_IDS, SampleRoute, SampleStop
from gulrah.feeds.polyline import Polyline
from gulrah.feeds.realtime.vehicle_positions import ASSUMED_SPEED_M_PER_S

TIMEZONE = "Asia/Karachi"
ROUTE_COLOR = "C81E78"
# A service day runs from 04:00 to 04:00, so that departures continue across midnight.
FIRST_START_S = 4 * 3600
LAST_START_S = 28 * 3600
PLATFORM_OFFSET_DEG = 0.0003


@dataclass(frozen=True)
class SampleLine:
    """One direction of a route. Buses run at the speed that the position estimate assumes."""

    route_id: str
    direction_id: int
    stops: dict[str, SampleStop]
    path: Polyline
    stop_offsets_s: list[int]
    start_times_s: range

    @property
    def shape_id(self) -> str:
        return f"{self.route_id}-{self.direction_id}"

    @property
    def headsign(self) -> str:
        return list(self.stops.values())[-1].name

    def get_trip_id(self, start_s: int) -> str:
        return f"{self.shape_id}-{start_s // 3600:02}{start_s // 60 % 60:02}"


@cache
def list_sample_lines(city_id: str) -> list[SampleLine]:
    return [
        _build_line(city_id, route_id, route, direction_id)
        for route_id, route in ROUTES[city_id].items()
        for direction_id in (0, 1)
    ]


@cache
def build_sample_feed(city_id: str) -> bytes:
    lines = list_sample_lines(city_id)
    stops = {stop_id: stop for line in lines for stop_id, stop in line.stops.items()}
    files = {
        "agency.txt": format_csv(
            "agency_name,agency_url,agency_timezone",
            [("Pink Bus (sample)", "https://example.invalid", TIMEZONE)],
        ),
        "calendar.txt": format_csv(
            "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,"
            "start_date,end_date",
            [("daily", *[1] * 7, 20250101, 20991231)],
        ),
        "stops.txt": format_csv(
            "stop_id,stop_name,stop_lat,stop_lon",
            [(stop_id, stop.name, stop.lat, stop.lng) for stop_id, stop in stops.items()],
        ),
        "translations.txt": format_csv(
            "table_name,field_name,language,record_id,translation",
            [("stops", "stop_name", "ur", key, stop.urdu_name) for key, stop in stops.items()],
        ),
        "routes.txt": format_csv(
            "route_id,route_short_name,route_long_name,route_type,route_color",
            [
                (line.route_id, line.route_id, f"{back.headsign} - {line.headsign}", 3, ROUTE_COLOR)
                for line, back in zip(lines[0::2], lines[1::2], strict=True)
            ],
        ),
        "shapes.txt": _format_shapes(lines),
        "trips.txt": _format_trips(lines),
        "stop_times.txt": _format_stop_times(lines),
    }
    return build_zip(files)


def _format_shapes(lines: list[SampleLine]) -> str:
    rows = [
        (line.shape_id, index, *point)
        for line in lines
        for index, point in enumerate(zip(line.path.lats, line.path.lngs, strict=True))
    ]
    return format_csv("shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon", rows)


def _format_trips(lines: list[SampleLine]) -> str:
    rows = [
        (
            line.get_trip_id(start_s),
            line.route_id,
            "daily",
            line.headsign,
            line.direction_id,
            line.shape_id,
        )
        for line in lines
        for start_s in line.start_times_s
    ]
    return format_csv("trip_id,route_id,service_id,trip_headsign,direction_id,shape_id", rows)


def _format_stop_times(lines: list[SampleLine]) -> str:
    rows = []
    for line in lines:
        for start_s, (index, stop_id) in product(line.start_times_s, enumerate(line.stops)):
            time = format_time(start_s + line.stop_offsets_s[index])
            rows.append((line.get_trip_id(start_s), index + 1, stop_id, time, time))
    return format_csv("trip_id,stop_sequence,stop_id,arrival_time,departure_time", rows)


def _build_line(city_id: str, route_id: str, route: SampleRoute, direction_id: int) -> SampleLine:
    stops = {}
    for stop_id in route.stop_ids.split():
        stop = STOPS[city_id][stop_id]
        if direction_id == 1 and stop_id in TWO_PLATFORM_STOP_IDS:
            stops[f"{stop_id}-2"] = stop._replace(lat=round(stop.lat + PLATFORM_OFFSET_DEG, 6))
        else:
            stops[stop_id] = stop

    # One bend between stops makes the path differ from straight lines, as a road does.
    points = [(stop.lat, stop.lng) for stop in list(stops.values())[:1]]
    for start, end in pairwise(stops.values()):
        bend = (start.lat * 0.7 + end.lat * 0.3, start.lng * 0.4 + end.lng * 0.6)
        points += [(round(bend[0], 6), round(bend[1], 6)), (end.lat, end.lng)]
    if direction_id == 1:
        stops, points = dict(reversed(stops.items())), points[::-1]

    path = Polyline(*zip(*points, strict=True))
    offsets_s = [round(meters / ASSUMED_SPEED_M_PER_S) for meters in path.point_distances_m[::2]]
    first_start_s = FIRST_START_S + direction_id * 300
    start_times_s = range(first_start_s, LAST_START_S, route.headway_s)
    return SampleLine(route_id, direction_id, stops, path, offsets_s, start_times_s)
