import pytest
from pydantic import ValidationError

from gulrah.errors import ApiError
from tests.support.feeds import ORIGIN_LAT, import_feed


async def test_list_is_public_and_holds_no_secret(env):
    assert (await env.client.get("/v1/cities")).json() == [
        {
            "id": "karachi",
            "name": "Karachi",
            "nameTranslations": {},
            "emergencyNumber": "15",
            "timezone": "Asia/Karachi",
            "utcOffsetS": 18_000,
            "utcOffsetChange": None,
            "bounds": None,
        }
    ]


async def test_bounds_come_from_the_feed(env):
    await import_feed(env)

    [city] = (await env.client.get("/v1/cities")).json()

    assert city["bounds"]["minLat"] == ORIGIN_LAT


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("urdu_name", " "),
        ("timezone", "PKT"),
        ("emergency_number", "police"),
        ("authority_url", "http://desk.example.invalid/alerts"),
        ("authority_url", "desk@example.invalid"),
        ("authority_url", "mailto:a@example.invalid,b@example.invalid"),
        ("feed_url", "file:///feed.zip"),
    ],
)
async def test_invalid_setting_is_named(env, field, value):
    with pytest.raises(ValidationError) as error:
        await env.create_city("sukkur", **{field: value})

    assert error.value.errors()[0]["loc"][0] == field


async def test_duplicate_id_is_refused(env):
    with pytest.raises(ApiError, match="already exists"):
        await env.create_city("karachi")
