import pytest

from dev.endpoints import FakeEndpoints
from gulrah.production.settings import ProductionSettings
from gulrah.settings import load_settings
from tests.support.production import set_environment

VALID_VARIABLES = FakeEndpoints().build_environment("postgresql://gulrah@127.0.0.1/gulrah")


def load_with(monkeypatch, **variables):
    set_environment(monkeypatch, VALID_VARIABLES | variables)
    return load_settings(ProductionSettings)


def get_exit_message(monkeypatch, **variables):
    with pytest.raises(SystemExit) as exit_info:
        load_with(monkeypatch, **variables)
    return exit_info.value.code


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "SMTP_SENDER", "SMS_ADDRESS_PATTERN"]
)
@pytest.mark.parametrize("value", [None, ""])
def test_missing_setting_is_named(monkeypatch, name, value):
    assert get_exit_message(monkeypatch, **{name: value}) == f"Missing setting {name}"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://127.0.0.1/gulrah"),
        ("DATABASE_URL", "postgresql+asyncpg://127.0.0.1/gulrah"),
        ("SECRET_KEY", "changeme"),
        ("SECRET_KEY", "ab" * 32),
        ("PUBLIC_URL", "http://gulrah.test"),
        ("PUBLIC_URL", "https://gulrah.test/?x=1"),
        ("DEFAULT_REGION", "Pakistan"),
        ("ALLOWED_COUNTRY_CODES", "92,0"),
        ("REDIS_URL", "127.0.0.1:6379"),
        ("SMTP_HOST", "smtp://mail.test:25"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SECURITY", "ssl3"),
        ("SMTP_SENDER", "Gulrah <server@gulrah.test>"),
        ("SMTP_PASSWORD", "without-a-username"),
        ("SMS_ADDRESS_PATTERN", "fixed@sms.test"),
        ("SMS_ADDRESS_PATTERN", "{digits}{phone}@sms.test"),
        ("PUSH_RELAY_URL", "http://relay.test/push"),
        ("PUSH_RELAY_SECRET", "whsec_c2hvcnQ="),
        ("PUSH_RELAY_SECRET", None),
        ("TRUSTED_PROXIES", "*"),
        ("METRICS_TOKEN", "metrics"),
        ("REQUESTS_PER_MINUTE", "0"),
    ],
)
def test_invalid_setting_is_named_in_one_line(monkeypatch, name, value):
    message = get_exit_message(monkeypatch, **{name: value})

    assert message.startswith(f"Invalid setting {name}: ")
    assert "\n" not in message


def test_error_does_not_quote_the_value(monkeypatch):
    message = get_exit_message(monkeypatch, DATABASE_URL="mysql://gulrah:hunter2@127.0.0.1/gulrah")

    assert "hunter2" not in message


def test_smtp_without_tls_is_refused_for_another_host(monkeypatch):
    message = get_exit_message(monkeypatch, SMTP_HOST="mail.test", SMTP_SECURITY="none")

    assert message.startswith("Invalid setting SMTP_SECURITY: ")


def test_lists_are_separated_by_commas(monkeypatch):
    settings = load_with(
        monkeypatch, TRUSTED_PROXIES="127.0.0.2, 127.1.0.0/16", ALLOWED_COUNTRY_CODES="92, +971"
    )

    assert list(map(str, settings.trusted_proxies)) == ["127.0.0.2/32", "127.1.0.0/16"]
    assert settings.allowed_country_codes == {92, 971}


def test_mailer_receives_the_credentials(monkeypatch):
    mailer = load_with(monkeypatch, SMTP_USERNAME="gulrah", SMTP_PASSWORD="secret").create_mailer()

    assert (mailer.username, mailer.password) == ("gulrah", "secret")
