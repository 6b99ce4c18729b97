from fastapi import APIRouter

from gulrah.cities import service
from gulrah.cities.schemas import CityRead
from gulrah.dependencies import UnitOfWorkDep

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def list_cities(uow: UnitOfWorkDep) -> list[CityRead]:
    return [service.build_city_read(city, uow.now) for city in await service.list_cities(uow)]
