from uuid import UUID

from fastapi import APIRouter

from gulrah.auth.phones import parse_phone
from gulrah.contacts import queries, service
from gulrah.contacts.schemas import ContactCreate, ContactRead
from gulrah.dependencies import ContextDep, CurrentUser, UnitOfWorkDep

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
async def list_contacts(uow: UnitOfWorkDep, user: CurrentUser) -> list[ContactRead]:
    return await queries.list_contacts(uow, user=user)


@router.post("")
async def request_contact(
    body: ContactCreate, context: ContextDep, uow: UnitOfWorkDep, user: CurrentUser
) -> ContactRead:
    phone = parse_phone(context.settings, body.phone)
    link = await service.request_contact(uow, context.settings, user=user, phone=phone)
    return queries.build_link_read(link)


@router.post("/{contact_id}/accept")
async def accept_contact(contact_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> ContactRead:
    return queries.build_link_read(await service.accept_request(uow, user=user, link_id=contact_id))


@router.post("/{contact_id}/block", status_code=204)
async def block_contact(contact_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    await service.block_contact(uow, user=user, link_id=contact_id)


@router.post("/{contact_id}/unblock", status_code=204)
async def unblock_contact(contact_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    await service.unblock_contact(uow, user=user, block_id=contact_id)


@router.delete("/{contact_id}", status_code=204)
async def remove_contact(contact_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    """Decline an incoming request, cancel an outgoing one, or remove a contact."""
    await service.remove_link(uow, user=user, link_id=contact_id)
