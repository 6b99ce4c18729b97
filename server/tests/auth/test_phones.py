import pytest

from dev.databases import DEFAULT_DATABASE_URL
from dev.settings import create_dev_settings
from gulrah.auth.phones import parse_code, parse_phone
from gulrah.errors import ApiError

SETTINGS = create_dev_settings(DEFAULT_DATABASE_URL)


@pytest.mark.parametrize(
    "text",
    [
        "0300-1234567",
        "3001234567",
        "923001234567",
        "+92 0300 1234567",
        "0092 300 1234567",
        " (0300) 123 4567\n",
        "0300\u00a01234567",
        "0300\u202f1234567",
        "۰۳۰۰۱۲۳۴۵۶۷",
        "٠٣٠٠١٢٣٤٥٦٧",
        "\u202a+92 300\u200e 1234567\u202c",
    ],
)
def test_number_as_typed_is_normalized(text):
    assert parse_phone(SETTINGS, text) == "+923001234567"


@pytest.mark.parametrize("text", ["", "hello", "0300123", "030012345678901", "021 34567890"])
def test_text_that_is_no_mobile_number_is_rejected(text):
    with pytest.raises(ApiError) as error:
        parse_phone(SETTINGS, text)

    assert error.value.body.code == "phone_invalid"


def test_number_of_another_country_is_rejected():
    with pytest.raises(ApiError) as error:
        parse_phone(SETTINGS, "+44 7400 123456")

    assert error.value.body.code == "phone_country_unsupported"


@pytest.mark.parametrize("text", ["123456", "123 456", "۱۲۳۴۵۶", "\u200e١٢٣٤٥٦"])
def test_code_as_typed_is_normalized(text):
    assert parse_code(text) == "123456"
