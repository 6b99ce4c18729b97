import re

import pytest


async def raise_alert_and_get_link(env, rider, **overrides):
    await rider.raise_alert(**overrides)
    await env.dispatch()
    return env.authority.sent[-1].link


@pytest.fixture
async def link(env, rider):
    return await raise_alert_and_get_link(env, rider)


async def test_page_shows_who_and_where(env, rider, link):
    page = (await env.client.get(link)).text

    assert "Sana needs help" in page
    assert "24.86070,67.06360" in page
    assert f"tel:{rider.phone}" in page


async def test_page_follows_her_position(env, rider, link):
    await rider.send_point(lat=24.9)

    assert "24.90000,67.06360" in (await env.client.get(link)).text


async def test_page_says_when_the_location_is_unavailable(env, rider):
    link = await raise_alert_and_get_link(env, rider, location=None)

    assert "Location unavailable" in (await env.client.get(link)).text


async def test_opening_the_link_does_not_acknowledge(env, rider, link):
    await env.client.get(link)

    assert (await rider.get_own_alert())["status"] == "sent"


async def test_mark_received_acknowledges(env, rider, link):
    response = await env.client.post(link, follow_redirects=True)

    assert "Marked received at 12:00\u00a0pm,\u00a011\u00a0Jan" in response.text
    assert (await rider.get_own_alert())["status"] == "acknowledged"


async def test_markup_in_a_name_or_note_stays_text(env):
    rider = await env.create_rider("<b>Sana</b>", emergency_note="<script>alert(1)</script>")

    page = (await env.client.get(await raise_alert_and_get_link(env, rider))).text

    assert "&lt;b&gt;Sana&lt;/b&gt;" in page
    assert "&lt;script&gt;" in page
    assert "<script>" not in page


async def test_resolved_page_shows_only_that_she_is_safe(env, rider, link):
    await rider.resolve_alert((await rider.get_own_alert())["id"])

    page = (await env.client.get(link)).text

    assert "Sana is safe" in page
    assert "24.86" not in page
    assert rider.phone not in page


async def test_link_expires_after_a_day(env, link):
    env.clock.advance(hours=24)

    assert (await env.client.get(link)).status_code == 404


async def test_recipient_added_after_a_day_gets_a_valid_link(env, rider, link):
    env.clock.advance(hours=25)
    new_contact = await env.create_contact(rider, has_push_token=False)
    await env.dispatch()

    [new_link] = re.findall(r"\S+/a/\S+", " ".join(env.list_texts(new_contact)))

    assert (await env.client.get(new_link)).status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("suffix", ["AAAAAAAA", "!", "ی"])
async def test_altered_token_is_not_found(env, link, method, suffix):
    assert (await env.client.request(method, link[:-8] + suffix)).status_code == 404


async def test_token_is_not_stored(env, link):
    assert link.rpartition("/")[2] not in await env.dump_database()


async def test_link_of_a_removed_contact_stops_working(env, rider):
    contact = await env.create_contact(rider, has_push_token=False)
    await raise_alert_and_get_link(env, rider)
    contact_link = env.list_texts(contact)[0].split()[0]

    await rider.remove_contact(contact)

    assert (await env.client.get(contact_link)).status_code == 404


async def test_contact_gets_the_page_in_her_language(env, rider):
    contact = await env.create_contact(rider, has_push_token=False, language="ur")
    await raise_alert_and_get_link(env, rider)

    response = await env.client.get(env.list_texts(contact)[0].split()[0])

    assert "Sana کو مدد چاہیے" in response.text


async def test_page_is_not_cached_and_sends_no_referrer(env, link):
    headers = (await env.client.get(link)).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


async def test_page_loads_nothing_from_other_hosts(env, link):
    response = await env.client.get(link)

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert not re.search(r"src=|url\(|<link[^>]+http", response.text)
