import pytest


async def put_profile(rider, **overrides):
    body = {"displayName": "Sana", "cityId": "karachi"} | overrides
    return await rider.put("/me/profile", json=body)


async def test_profile_is_saved(rider):
    await put_profile(rider, displayName="ثناء خان", emergencyNote="Asthma")

    user = await rider.get_json("/me")
    assert (user["displayName"], user["emergencyNote"]) == ("ثناء خان", "Asthma")


@pytest.mark.parametrize("name", ["  Sana   Khan ", "Sana\r\nKhan", "\u202eSana Khan\x00"])
async def test_name_is_reduced_to_one_clean_line(rider, name):
    assert (await put_profile(rider, displayName=name)).json()["displayName"] == "Sana Khan"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " S "),
        ("displayName", "S" * 41),
        ("emergencyNote", "n" * 201),
        ("cityId", "atlantis"),
    ],
)
async def test_invalid_field_is_named(rider, field, value):
    error = (await put_profile(rider, **{field: value})).json()

    assert (error["code"], error["field"]) == ("invalid_input", field)


async def test_blank_note_is_no_note(rider):
    assert (await put_profile(rider, emergencyNote="  ")).json()["emergencyNote"] is None


async def test_language_is_saved(rider):
    await rider.put("/me/language", json={"language": "ur"})

    assert (await rider.get_json("/me"))["language"] == "ur"
