import pytest

from gulrah.i18n import Language
from tests.support.feeds import import_feed
from tests.support.trips import list_watched_check_ins

URDU_HEADSIGN = "ٹرمینل"


@pytest.fixture
async def timetable(env):
    translations = f"field_name,record_id,language,translation\ntrip_headsign,T1,ur,{URDU_HEADSIGN}"
    await import_feed(env, translations=translations)


async def test_check_in_has_the_translations(check_in):
    assert check_in["headsignTranslations"] == {"ur": URDU_HEADSIGN}


async def test_watcher_gets_the_translations(contact, check_in):
    [watched] = await list_watched_check_ins(contact)

    assert watched["headsignTranslations"] == {"ur": URDU_HEADSIGN}


async def test_planned_bus_of_an_alert_has_the_translations(rider, contact, check_in):
    await rider.raise_alert()

    [alert] = await contact.list_incoming_alerts()
    assert alert["plannedBus"]["headsignTranslations"] == {"ur": URDU_HEADSIGN}


async def test_alert_push_names_the_bus_in_the_contacts_language(env, rider, check_in):
    contact = await env.create_contact(rider, language=Language.UR)

    await rider.raise_alert()
    await env.dispatch()

    [push] = env.list_pushes(contact, "alert")
    assert URDU_HEADSIGN in push.body
