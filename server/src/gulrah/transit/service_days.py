from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import select

from gulrah.transit.models import ServiceDay
from gulrah.unit_of_work import UnitOfWork

SECONDS_PER_DAY = 86_400


async def list_service_days_around(
    uow: UnitOfWork, *, city_id: str, epoch: int, other_dates: Collection[date] = ()
) -> Sequence[ServiceDay]:
    """Return the service days from about two days before `epoch` to the day after it.

    Those on `other_dates` are included.
    """
    days = await uow.session.scalars(
        select(ServiceDay)
        .where(
            ServiceDay.city_id == city_id,
            ServiceDay.next_day_end_epoch.between(
                epoch - SECONDS_PER_DAY, epoch + 3 * SECONDS_PER_DAY
            )
            | ServiceDay.service_date.in_(other_dates),
        )
        .order_by(ServiceDay.service_date)
    )
    return days.all()
