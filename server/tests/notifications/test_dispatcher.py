from gulrah.notifications import dispatcher
from tests.support.sockets import wait_until


async def test_running_dispatcher_delivers_an_alert(env, rider):
    async with env.dispatcher.run():
        await rider.raise_alert()

        await wait_until(lambda: env.authority.sent)


async def test_stopping_dispatcher_delivers_what_is_queued(env, rider):
    await rider.raise_alert()

    async with env.dispatcher.run():
        pass

    assert len(env.authority.sent) == 1


async def test_hanging_retries_leave_room_for_a_first_attempt(env, rider, stranger, monkeypatch):
    monkeypatch.setattr(dispatcher, "MAX_ATTEMPTS_PER_QUEUE", 1)
    env.authority.is_failing = True
    await stranger.raise_alert()
    await env.dispatch()
    env.authority.responding.clear()
    env.clock.advance(seconds=10)
    await env.dispatcher.start_due_attempts()

    await rider.raise_alert()

    assert await env.dispatcher.start_due_attempts() == 1
