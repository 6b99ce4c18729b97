"""The area reads are POST requests, which keeps coordinates out of URLs."""

from fastapi import APIRouter

from gulrah.dependencies import ContextDep, CurrentUser, UnitOfWorkDep
from gulrah.ratings import areas, service
from gulrah.ratings.schemas import AreaLookup, AreaSearch, AreaSummaryRead, RatingCreate

router = APIRouter(tags=["ratings"])


@router.post("/ratings", status_code=204)
async def submit_rating(
    context: ContextDep, uow: UnitOfWorkDep, user: CurrentUser, rating: RatingCreate
) -> None:
    await service.submit_rating(uow, context.settings, user=user, rating=rating)


@router.post("/areas/lookup")
async def get_area(uow: UnitOfWorkDep, user: CurrentUser, point: AreaLookup) -> AreaSummaryRead:
    return await areas.get_area(uow, user_id=user.id, lat=point.lat, lng=point.lng)


@router.post("/areas/search")
async def search_areas(
    uow: UnitOfWorkDep, user: CurrentUser, search: AreaSearch
) -> list[AreaSummaryRead]:
    return await areas.search_areas(
        uow, user_id=user.id, lat=search.lat, lng=search.lng, level=search.level
    )
