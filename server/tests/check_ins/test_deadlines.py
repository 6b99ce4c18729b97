from gulrah.check_ins.deadlines import follow_live_buses
from tests.support.environment import Environment
from tests.support.feeds import set_time
from tests.support.realtime_feeds import build_delay, build_update, import_updates
from tests.support.trips import (
    extend_check_in,
    get_own_check_in,
    list_watched_check_ins,
    run_jobs_at,
    send_point_at,
    start_check_in,
)


async def report_delay(env, delay_min):
    await import_updates(env, build_update(build_delay(3, delay_min * 60)))
    await follow_live_buses(env.context)


async def test_she_is_asked_at_the_deadline(env, rider, check_in):
    await run_jobs_at(env, "12:44:59")
    assert env.list_pushes(rider, "check_in_prompt") == []

    await run_jobs_at(env, "12:45")
    assert len(env.list_pushes(rider, "check_in_prompt")) == 1


async def test_watcher_is_not_told_before_five_minutes_without_an_answer(env, contact, check_in):
    await run_jobs_at(env, "12:45", "12:49:59")

    assert env.list_pushes(contact, "check_in_overdue") == []


async def test_watcher_is_told_once_with_position_age_and_battery(env, rider, contact, check_in):
    set_time(env, "12:20")
    await send_point_at(rider, north_m=1100, batteryLevel=0.04)

    await run_jobs_at(env, "12:45", "12:50", "12:55")

    [push] = env.list_pushes(contact, "check_in_overdue")
    assert push.title == "Sana has not arrived at Stop C"
    assert "100 m from Stop B stop, 30 min ago. Her battery was at 4%." in push.body


async def test_watcher_without_push_is_texted_a_map_link(env, timetable, rider):
    watcher = await env.create_contact(rider, has_push_token=False)
    await start_check_in(rider, watcher)
    await rider.send_point()

    await run_jobs_at(env, "12:45", "12:50")

    [text] = env.list_texts(watcher)
    assert "query=24.86070,67.06360 Gulrah: Sana has not arrived" in text


async def test_authority_is_never_told(env, rider, check_in):
    await run_jobs_at(env, "12:45", "12:50", "18:00")

    assert (await get_own_check_in(rider))["status"] == "overdue"
    assert env.authority.attempted == []


async def test_deadline_survives_a_restart(contact, check_in, database_url):
    restarted_env = Environment(database_url)

    await run_jobs_at(restarted_env, "12:45", "12:50")
    await restarted_env.close()

    assert len(restarted_env.list_pushes(contact, "check_in_overdue")) == 1


async def test_she_gets_her_five_minutes_after_a_server_outage(env, rider, check_in):
    await run_jobs_at(env, "14:00", "14:04")

    assert (await get_own_check_in(rider))["status"] == "prompted"


async def test_late_bus_moves_the_deadline(env, rider, check_in):
    await report_delay(env, 10)

    assert (await get_own_check_in(rider))["deadlineAt"] == "2027-01-11T07:55:00Z"


async def test_early_bus_does_not_move_the_deadline(env, rider, check_in):
    await report_delay(env, -5)

    assert (await get_own_check_in(rider))["deadlineAt"] == check_in["deadlineAt"]


async def test_live_data_moves_the_deadline_by_at_most_two_hours(env, rider, check_in):
    await report_delay(env, 170)

    assert (await get_own_check_in(rider))["deadlineAt"] == "2027-01-11T09:45:00Z"


async def test_extension_adds_fifteen_minutes_once(rider, check_in):
    await extend_check_in(rider, check_in)

    assert (await extend_check_in(rider, check_in))["deadlineAt"] == "2027-01-11T08:00:00Z"


async def test_answer_in_time_tells_the_watcher_nothing(env, rider, contact, check_in):
    await run_jobs_at(env, "12:45")
    push_count = len(env.push.sent)

    await extend_check_in(rider, check_in)
    await run_jobs_at(env, "12:50")

    assert len(env.push.sent) == push_count


async def test_late_answer_tells_the_watcher_that_she_is_fine(env, rider, contact, check_in):
    await run_jobs_at(env, "12:45", "12:50")

    await extend_check_in(rider, check_in)
    await env.dispatch()

    assert [push.title for push in env.list_pushes(contact, "check_in_extended")] == [
        "Sana is fine"
    ]


async def test_blocked_watcher_learns_nothing(env, rider, contact, check_in, connect_socket):
    await rider.block_contact(contact)
    watcher_socket = await connect_socket(contact)

    await run_jobs_at(env, "12:45", "12:50")

    assert await list_watched_check_ins(contact) == []
    assert await watcher_socket.list_events("check-in:update") == []
    assert contact.id not in [str(push.user_id) for push in env.push.attempted]
    assert env.list_texts(contact) == []


async def test_unsent_message_skips_a_watcher_she_stopped(env, rider, contact, check_in):
    await rider.send_point()
    env.push.is_failing = env.sms.is_failing = True
    await run_jobs_at(env, "12:45", "12:50")
    env.push.is_failing = env.sms.is_failing = False

    await rider.delete(f"/shares/{contact.id}")
    await run_jobs_at(env, "12:51")

    assert env.list_pushes(contact, "check_in_overdue") == env.list_texts(contact) == []


async def test_not_arrived_is_texted_even_after_an_accepted_push(env, contact, check_in):
    await run_jobs_at(env, "12:45", "12:50", "12:51", "12:52")

    assert len(env.list_texts(contact)) == 1


async def test_deadline_waits_while_her_alert_is_open(env, rider, contact, check_in):
    await rider.raise_alert()

    await run_jobs_at(env, "12:45", "12:50")

    assert env.list_pushes(rider, "check_in_prompt") == []
    assert env.list_pushes(contact, "check_in_overdue") == []


async def test_she_is_asked_anew_after_her_alert(env, rider, check_in):
    await run_jobs_at(env, "12:45")
    alert = await rider.raise_alert()
    await run_jobs_at(env, "12:50")

    await rider.resolve_alert(alert["id"])
    await run_jobs_at(env, "12:55")

    assert (await get_own_check_in(rider))["status"] == "prompted"
