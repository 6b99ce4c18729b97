"""Sample cities and test logins for the dev server."""

import asyncio
from itertools import combinations
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.sample_feed import build_sample_feed
from dev.sample_ratings import seed_sample_ratings
from gulrah.cities.models import City
from gulrah.cities.schemas import CityConfig
from gulrah.cities.service import create_city, update_city
from gulrah.contacts.models import ContactLink
from gulrah.database import Database
from gulrah.feeds.service import import_schedule
from gulrah.i18n import Language
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.service import find_user_by_phone, upsert_user

SAMPLE_CITY_NAMES = {
    "karachi": {"name": "Karachi", "urdu_name": "کراچی"},
    "hyderabad": {"name": "Hyderabad", "urdu_name": "حیدرآباد"},
}
TEST_LOGINS = {"+923005550101": "Sana", "+923005550102": "Amna", "+923005550103": "Hira"}


async def seed_database(database: Database, *, server_url: str) -> None:
    """Add what is missing, and point the sample cities at the simulator on `server_url`."""
    for city_id in SAMPLE_CITY_NAMES:
        await seed_city(database, city_id=city_id, server_url=server_url)
    await seed_sample_ratings(database)
    async with database.begin() as uow:
        await seed_test_logins(uow)


async def seed_city(database: Database, *, city_id: str, server_url: str) -> None:
    settings: dict[str, str | None] = {
        **SAMPLE_CITY_NAMES[city_id],
        "feed_url": f"{server_url}/dev/feeds/{city_id}/schedule.zip",
        "trip_updates_url": f"{server_url}/dev/feeds/{city_id}/trip-updates.pb",
        "vehicle_positions_url": f"{server_url}/dev/feeds/{city_id}/vehicle-positions.pb",
    }
    async with database.begin() as uow:
        if await uow.session.get(City, city_id):
            await update_city(uow, city_id=city_id, changes=settings)
            return
        fields = {
            "id": city_id,
            "timezone": "Asia/Karachi",
            "emergency_number": "15",
            "authority_url": f"mailto:desk@{city_id}.invalid",
        }
        await create_city(uow, config=CityConfig.model_validate(fields | settings))
    with TemporaryDirectory() as directory:
        feed_path = Path(directory, "feed.zip")
        await asyncio.to_thread(feed_path.write_bytes, build_sample_feed(city_id))
        await import_schedule(database, city_id=city_id, path=feed_path)


async def seed_test_logins(uow: UnitOfWork) -> None:
    new_users = []
    for phone, name in TEST_LOGINS.items():
        if await find_user_by_phone(uow, phone=phone) is None:
            user = await upsert_user(uow, phone=phone, language=Language.EN)
            user.display_name = name
            user.city_id = "karachi"
            new_users.append(user)
    uow.session.add_all(
        ContactLink(
            owner_id=owner.id,
            contact_phone=contact.phone,
            contact_user_id=contact.id,
            created_at=uow.now,
        )
        for owner, contact in combinations(new_users, 2)
    )
