"""The application under test, with its fakes and factories."""

import itertools
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from uuid import uuid4

import httpx
from sqlalchemy import func, select

from dev.fakes import FakeAuthorityChannel, FakeClock, FakePushSender, FakeSmsSender
from dev.settings import create_dev_settings
from gulrah.app import create_app
from gulrah.auth.sessions import create_session, set_push_token
from gulrah.auth.tokens import encode_token
from gulrah.cities.schemas import CityConfig
from gulrah.cities.service import create_city
from gulrah.i18n import Language
from gulrah.models import metadata
from gulrah.users.models import PushPlatform, User
from tests.support.rider import BASE_URL, Rider

# A Monday, 12:00 in Karachi.
START_TIME = datetime(2027, 1, 11, 7, 0, tzinfo=UTC)


class Environment:
    def __init__(self, database_url, redis_url=None):
        self.clock = FakeClock(frozen_at=START_TIME)
        self.sms = FakeSmsSender()
        self.push = FakePushSender()
        self.authority = FakeAuthorityChannel()
        self.settings = create_dev_settings(database_url, BASE_URL, redis_url)
        self.app = create_app(self.settings, self.clock, self.sms, self.push, self.authority)
        self.context = self.app.state.context
        self.database = self.context.database
        self.dispatcher = self.app.state.dispatcher
        self.transport = httpx.ASGITransport(self.app)
        self.client = httpx.AsyncClient(transport=self.transport, base_url=BASE_URL)
        self._phone_suffixes = itertools.count(1)

    async def create_city(self, city_id, **overrides):
        fields = {
            "id": city_id,
            "name": city_id.title(),
            "timezone": "Asia/Karachi",
            "emergency_number": "15",
            "authority_url": "mailto:desk@example.invalid",
            "feed_url": "https://example.invalid/feed.zip",
        }
        async with self.database.begin() as uow:
            return await create_city(uow, config=CityConfig(**fields | overrides))

    async def create_rider(self, name="Rider", *, has_push_token=True, **overrides):
        """Return a signed-in rider with a complete profile."""
        fields = {
            "id": uuid4(),
            "phone": f"+92300555{next(self._phone_suffixes):04}",
            "language": Language.EN,
            "display_name": name,
            "city_id": "karachi",
            "created_at": self.clock(),
        }
        user = User(**fields | overrides)
        async with self.database.begin() as uow:
            uow.session.add(user)
            auth_session = await create_session(uow, user_id=user.id)
            if has_push_token:
                await set_push_token(
                    uow, user_id=user.id, token=uuid4().hex, platform=PushPlatform.ANDROID
                )
        token = encode_token(self.settings, auth_session.id)
        return Rider(self.transport, user_id=str(user.id), phone=user.phone, token=token)

    async def create_contact(self, rider, name="Contact", **options):
        contact = await self.create_rider(name, **options)
        await rider.link_contact(contact)
        return contact

    async def dispatch(self):
        """Attempt every due notification, including the texts that failed pushes release."""
        while await self.dispatcher.start_due_attempts():
            await self.dispatcher.wait_for_attempts()

    async def advance_and_dispatch(self, **duration):
        self.clock.advance(**duration)
        await self.dispatch()

    def list_texts(self, rider):
        return [sent.text for sent in self.sms.sent if sent.phone == rider.phone]

    def list_pushes(self, rider, kind):
        return [
            sent.payload
            for sent in self.push.sent
            if str(sent.user_id) == rider.id and sent.payload.data["kind"] == kind
        ]

    async def dump_database(self):
        """Return every row of every table as one string."""
        async with self.database.begin() as uow:
            results = [
                await uow.session.execute(table.select()) for table in metadata.tables.values()
            ]
        return "\n".join(str(value) for result in results for row in result for value in row)

    async def count_rows(self, model):
        async with self.database.begin() as uow:
            return await uow.session.scalar(select(func.count()).select_from(model))

    async def delete_all_rows(self):
        async with self.database.begin() as uow:
            for table in reversed(metadata.sorted_tables):
                await uow.session.execute(table.delete())

    async def close(self):
        for sender in (self.sms, self.push, self.authority):
            sender.responding.set()
        await self.dispatcher.wait_for_attempts()
        await self.database.close()


@asynccontextmanager
async def create_environment(database_url, redis_url=None):
    """Yield an `Environment` whose database holds only the city `karachi`."""
    environment = Environment(database_url, redis_url)
    try:
        await environment.delete_all_rows()
        await environment.create_city("karachi")
        yield environment
    finally:
        await environment.close()
