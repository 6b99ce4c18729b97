"""Settings for the dev server, the tests and the benchmarks."""

from gulrah.settings import Settings

DEV_SECRET_KEY = "public-development-key-0123456789abcdef"


def create_dev_settings(
    database_url: str, public_url: str = "http://127.0.0.1:8000", redis_url: str | None = None
) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "public_url": public_url,
            "secret_key": DEV_SECRET_KEY,
            "redis_url": redis_url,
        }
    )
