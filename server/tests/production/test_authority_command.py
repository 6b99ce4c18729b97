from dev.endpoints import EndpointMode
from gulrah.cities.service import update_city


async def test_authority_webhook_receives_a_marked_test_without_smtp_settings(
    run_command, endpoints
):
    result = await run_command("city", "test-authority", "karachi", SMTP_HOST=None)

    [message] = endpoints.authority.messages
    assert message.body["type"] == "alert.test"
    assert message.body["displayName"].startswith("TEST")
    assert message.body["alertId"] in result.output


async def test_authority_mailbox_receives_a_marked_test(run_command, env, endpoints):
    async with env.database.begin() as uow:
        await update_city(
            uow, city_id="karachi", changes={"authority_url": "mailto:desk@city.test"}
        )

    await run_command("city", "test-authority", "karachi")

    [message] = endpoints.mail.messages
    assert message.body["recipient"] == "desk@city.test"
    assert "TEST" in message.body["subject"]


async def test_refused_test_record_fails_the_command(run_command, endpoints):
    endpoints.authority.set_mode(EndpointMode.FAIL)

    result = await run_command("city", "test-authority", "karachi")

    assert result.exit_code == 1
    assert "did not accept the test record" in result.output
