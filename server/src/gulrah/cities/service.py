import base64
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from gulrah.cities.models import City
from gulrah.cities.schemas import Bounds, CityConfig, CityRead
from gulrah.cities.utc_offsets import find_utc_offset_change, get_utc_offset_s
from gulrah.errors import ApiError, ErrorCode, NotFoundError
from gulrah.i18n import Language
from gulrah.unit_of_work import UnitOfWork

# An overdue trip shows times that have passed, and an offline phone keeps a city for months.
OFFSET_CHANGE_LOOKBACK = timedelta(days=1)
OFFSET_CHANGE_LOOKAHEAD = timedelta(days=366)


async def create_city(uow: UnitOfWork, *, config: CityConfig) -> City:
    if await uow.session.get(City, config.id):
        raise ApiError(ErrorCode.INVALID_INPUT, f"city {config.id!r} already exists")
    secret = f"whsec_{base64.b64encode(secrets.token_bytes(32)).decode()}"
    city = City(**config.model_dump(), authority_secret=secret)
    uow.session.add(city)
    await uow.session.flush()
    return city


async def update_city(uow: UnitOfWork, *, city_id: str, changes: dict[str, str | None]) -> City:
    city = await get_city(uow, city_id=city_id)
    config = CityConfig.model_validate(CityConfig.model_validate(city).model_dump() | changes)
    for name, value in config:
        setattr(city, name, value)
    return city


async def get_city(uow: UnitOfWork, *, city_id: str) -> City:
    city = await uow.session.get(City, city_id)
    if city is None:
        raise NotFoundError(f"city {city_id!r}")
    return city


async def list_cities(uow: UnitOfWork) -> Sequence[City]:
    return (await uow.session.scalars(select(City).order_by(City.name))).all()


def build_city_read(city: City, now: datetime) -> CityRead:
    timezone = ZoneInfo(city.timezone)
    return CityRead(
        id=city.id,
        name=city.name,
        name_translations={Language.UR: city.urdu_name} if city.urdu_name else {},
        emergency_number=city.emergency_number,
        timezone=city.timezone,
        utc_offset_s=get_utc_offset_s(int(now.timestamp()), timezone),
        utc_offset_change=find_utc_offset_change(
            int((now - OFFSET_CHANGE_LOOKBACK).timestamp()),
            int((now + OFFSET_CHANGE_LOOKAHEAD).timestamp()),
            timezone,
        ),
        bounds=None if city.min_lat is None else Bounds.model_validate(city),
    )
