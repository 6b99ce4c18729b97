"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

import phonenumbers
from pydantic import (
    AfterValidator,
    BeforeValidator,
    HttpUrl,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


StrongSecret = Annotated[SecretStr, AfterValidator(reject_weak_secret)]
CommaSeparated = BeforeValidator(split_at_commas)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """What every command needs."""

    database_url: PostgresDsn

    @field_validator("database_url")
    @classmethod
    def reject_driver_name(cls, url: PostgresDsn) -> PostgresDsn:
        if "+" in url.scheme:
            raise ValueError("must start with postgresql://, without a driver name")
        return url


class Settings(DatabaseSettings):
    """What the application needs, whichever adapters it is given."""

    secret_key: StrongSecret
    public_url: HttpUrl
    default_region: str = "PK"
    allowed_country_codes: Annotated[frozenset[int], NoDecode, CommaSeparated] = frozenset({92})
    redis_url: RedisDsn | None = None
    requests_per_minute: PositiveInt | None = None

    @field_validator("default_region")
    @classmethod
    def check_region(cls, region: str) -> str:
        if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("must be a two-letter region code such as PK")
        return region.upper()

    @field_validator("allowed_country_codes")
    @classmethod
    def check_country_codes(cls, codes: frozenset[int]) -> frozenset[int]:
        if not codes <= phonenumbers.supported_calling_codes():
            raise ValueError("must be calling codes such as 92,971")
        return codes


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        raise SystemExit("\n".join(map(format_setting_error, error.errors()))) from None


def format_setting_error(detail: ErrorDetails) -> str:
    """The value is left out, since it may be a secret."""
    name = str(detail["loc"][0]).upper()
    if detail["type"] == "missing":
        return f"Missing setting {name}"
    return f"Invalid setting {name}: {detail['msg'].removeprefix('Value error, ')}"
