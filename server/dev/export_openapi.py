"""Prints the OpenAPI document. Needs no database."""

import json

from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes import FakeAuthorityChannel, FakeClock, FakePushSender, FakeSmsSender
from dev.settings import create_dev_settings
from gulrah.app import create_app

if __name__ == "__main__":
    settings = create_dev_settings(DEFAULT_DATABASE_URL)
    app = create_app(
        settings, FakeClock(), FakeSmsSender(), FakePushSender(), FakeAuthorityChannel()
    )
    print(json.dumps(app.openapi(), indent=2))
