import asyncio

from tests.support.auth import PHONE, get_wrong_code, post_code, post_code_request, request_code


async def post_wrong_codes(env, code, count):
    return [await post_code(env, get_wrong_code(code)) for _ in range(count)]


async def test_first_sign_in_creates_a_user_without_a_profile(env):
    response = await post_code(env, await request_code(env))

    user = response.json()["user"]
    assert (user["phone"], user["displayName"]) == (PHONE, None)


async def test_text_is_in_the_requested_language(env):
    await post_code_request(env, language="ur")

    assert "کوڈ" in env.sms.sent[0].text


async def test_response_is_the_same_for_a_new_and_a_known_number(env):
    new_response = await post_code_request(env)
    await env.create_rider(phone=PHONE)
    env.clock.advance(minutes=1)

    known_response = await post_code_request(env)

    assert known_response.json() == new_response.json()


async def test_code_is_not_stored_in_the_clear(env):
    code = await request_code(env)

    assert code not in (await env.dump_database()).splitlines()


async def test_sign_in_requires_the_woman_rider_confirmation(env):
    response = await post_code(env, await request_code(env), isWomanRider=False)

    assert response.json()["field"] == "isWomanRider"


async def test_code_is_single_use(env):
    code = await request_code(env)

    responses = await asyncio.gather(post_code(env, code), post_code(env, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires_after_five_minutes(env):
    code = await request_code(env)
    env.clock.advance(minutes=5)

    assert (await post_code(env, code)).json()["code"] == "code_invalid"


async def test_code_works_only_for_its_own_number(env):
    code = await request_code(env)

    assert (await post_code(env, code, "+923001234568")).json()["code"] == "code_invalid"


async def test_earlier_code_stays_valid_after_a_resend(env):
    first_code = await request_code(env)
    env.clock.advance(minutes=1)
    await request_code(env)

    assert (await post_code(env, first_code)).status_code == 200


async def test_resend_opens_after_sixty_seconds(env):
    await request_code(env)
    env.clock.advance(seconds=45)

    error = (await post_code_request(env)).json()

    assert (error["code"], error["retryAfterS"]) == ("code_resend_too_soon", 15)


async def test_sixth_code_in_an_hour_is_refused(env):
    for _ in range(5):
        await request_code(env)
        env.clock.advance(minutes=1)

    assert (await post_code_request(env)).json()["code"] == "code_request_limit"


async def test_five_wrong_attempts_lock_out_the_right_code(env):
    code = await request_code(env)
    await post_wrong_codes(env, code, 5)

    assert (await post_code(env, code)).json()["code"] == "code_attempt_limit"


async def test_concurrent_wrong_attempts_do_not_exceed_the_limit(env):
    wrong_code = get_wrong_code(await request_code(env))

    responses = await asyncio.gather(*(post_code(env, wrong_code) for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5


async def test_resend_resets_no_attempt_count(env):
    await post_wrong_codes(env, await request_code(env), 5)
    env.clock.advance(minutes=1)

    response = await post_code(env, await request_code(env))

    assert response.json()["code"] == "code_attempt_limit"


async def test_lockout_ends_after_fifteen_minutes(env):
    await post_wrong_codes(env, await request_code(env), 5)
    env.clock.advance(minutes=15)

    assert (await post_code(env, await request_code(env))).status_code == 200


async def test_twenty_wrong_attempts_lock_the_number_for_the_day(env):
    for _ in range(4):
        await post_wrong_codes(env, await request_code(env), 5)
        env.clock.advance(hours=1)

    response = await post_code(env, await request_code(env))

    assert response.json()["code"] == "code_attempt_limit"


async def test_gateway_failure_is_reported(env):
    env.sms.is_failing = True

    assert (await post_code_request(env)).json()["code"] == "sms_unavailable"


async def test_gateway_failure_does_not_delay_the_next_request(env):
    env.sms.is_failing = True
    await post_code_request(env)
    env.sms.is_failing = False

    assert (await post_code_request(env)).status_code == 200


async def test_code_that_the_gateway_refused_is_not_valid(env):
    env.sms.is_failing = True
    await post_code_request(env)

    response = await post_code(env, env.sms.attempted[0].text[:6])

    assert response.json()["code"] == "code_invalid"
