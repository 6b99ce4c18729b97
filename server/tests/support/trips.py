"""Trip check-ins on trip T1 of `tests.support.feeds`: from stop A at 12:10 to stop C at 12:30."""

from uuid import uuid4

from gulrah.check_ins.deadlines import enforce_deadlines
from tests.support.feeds import get_epoch, get_position, set_time


def build_check_in(*watchers, **overrides):
    return {
        "id": str(uuid4()),
        "cityId": "karachi",
        "tripId": "T1",
        "tripStartEpoch": get_epoch("12:10"),
        "boardingStopSequence": 1,
        "destinationStopSequence": 3,
        "watcherIds": [watcher.id for watcher in watchers],
    } | overrides


async def start_check_in(rider, *watchers, **overrides):
    return await rider.post_json("/check-ins", build_check_in(*watchers, **overrides))


async def get_own_check_in(rider):
    return (await rider.get_json("/check-ins/open"))["own"]


async def list_watched_check_ins(watcher):
    return (await watcher.get_json("/check-ins/open"))["watched"]


async def extend_check_in(rider, check_in):
    body = {"deadlineAt": check_in["deadlineAt"]}
    return await rider.post_json(f"/check-ins/{check_in['id']}/extend", body)


async def send_point_at(rider, north_m, **overrides):
    lat, lng = get_position(north_m)
    return await rider.send_point(lat=lat, lng=lng, **overrides)


async def run_jobs_at(env, *clock_times):
    for clock_time in clock_times:
        set_time(env, clock_time)
        await enforce_deadlines(env.context)
        await env.dispatch()
