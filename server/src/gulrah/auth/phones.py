"""Phone numbers and codes as people type or paste them."""

import unicodedata

import phonenumbers
from phonenumbers import PhoneNumberFormat

from gulrah.errors import ApiError, ErrorCode
from gulrah.settings import Settings


def parse_phone(settings: Settings, text: str) -> str:
    """Return the E.164 form of the number in `text`."""
    # Category Cf holds the direction marks that surround a number copied from Urdu text.
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    try:
        number = phonenumbers.parse(" ".join(visible_text.split()), settings.default_region)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ApiError(ErrorCode.PHONE_INVALID, "phone is not a valid number", field="phone")
    if number.country_code not in settings.allowed_country_codes:
        raise ApiError(
            ErrorCode.PHONE_COUNTRY_UNSUPPORTED,
            f"country code {number.country_code} is not in ALLOWED_COUNTRY_CODES",
            field="phone",
        )
    if phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.FIXED_LINE:
        raise ApiError(ErrorCode.PHONE_INVALID, "phone is not a mobile number", field="phone")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(phone: str) -> str:
    """Return the E.164 number `phone` with the spacing of its country."""
    return phonenumbers.format_number(phonenumbers.parse(phone), PhoneNumberFormat.INTERNATIONAL)


def parse_code(text: str) -> str:
    """Return the digits of `text`, from any script, as ASCII digits."""
    return phonenumbers.normalize_digits_only(text)
