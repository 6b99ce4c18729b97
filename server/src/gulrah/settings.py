"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

import phonenumbers
from pydantic import HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """What every command needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """What the application needs, whichever adapters it is given."""

    secret_key: SecretStr
    public_url: HttpUrl
    default_region: str = "PK"
    allowed_country_codes: Annotated[frozenset[int], NoDecode] = frozenset({92})
    redis_url: RedisDsn | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("default_region")
    @classmethod
    def check_region(cls, region: str) -> str:
        if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("must be a two-letter region code such as PK")
        return region.upper()

    @field_validator("allowed_country_codes", mode="before")
    @classmethod
    def split_country_codes(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        raise SystemExit(
            "\n".join(
                f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        ) from None
