from tests.support.auth import get_last_code, get_wrong_code


async def submit_phone(env, phone, query=""):
    return await env.client.post(f"/delete-account{query}", data={"phone": phone})


async def submit_code(env, phone, code):
    form = {"phone": phone, "code": code, "is_code_sent": "true"}
    return await env.client.post("/delete-account", data=form)


async def test_page_asks_for_a_number(env):
    assert "Mobile number" in (await env.client.get("/delete-account")).text


async def test_number_and_code_delete_the_account(env, rider):
    await submit_phone(env, rider.phone)

    await submit_code(env, rider.phone, get_last_code(env))

    assert rider.phone not in await env.dump_database()


async def test_wrong_code_keeps_the_account(env, rider):
    await submit_phone(env, rider.phone)

    response = await submit_code(env, rider.phone, get_wrong_code(get_last_code(env)))

    assert "That code is wrong" in response.text
    assert (await rider.get("/me")).status_code == 200


async def test_open_alert_is_explained(env, rider):
    await rider.raise_alert()
    await submit_phone(env, rider.phone)

    response = await submit_code(env, rider.phone, get_last_code(env))

    assert "You have an open alert" in response.text


async def test_page_does_not_reveal_whether_a_number_is_registered(env, rider):
    known_page = (await submit_phone(env, rider.phone)).text
    unknown_page = (await submit_phone(env, "+923005559999")).text

    assert unknown_page == known_page.replace(rider.phone[-7:], "5559999")


async def test_invalid_number_is_shown_again_as_text(env):
    response = await submit_phone(env, '"><b>0300')

    assert 'value="&#34;&gt;&lt;b&gt;0300"' in response.text


async def test_urdu_page_is_right_to_left(env, rider):
    assert 'dir="rtl"' in (await submit_phone(env, rider.phone, "?lang=ur")).text
