"""Reads of contact links and blocks."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, or_, select, union

from gulrah.auth.phones import format_phone
from gulrah.contacts.models import ContactBlock, ContactLink
from gulrah.contacts.schemas import ContactRead, ContactStatus
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

REQUEST_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class VisibleLink:
    link: ContactLink
    # None on her own pending request.
    other_user: User | None


def is_expired_request(uow: UnitOfWork) -> ColumnElement[bool]:
    return ContactLink.contact_user_id.is_(None) & (
        ContactLink.created_at <= uow.now - REQUEST_LIFETIME
    )


def build_other_user_id(user_id: UUID) -> ColumnElement[UUID]:
    """Return the SQL expression for the user at the other end of a link."""
    is_owner = ContactLink.owner_id == user_id
    return case((is_owner, ContactLink.contact_user_id), else_=ContactLink.owner_id)


async def list_visible_links(uow: UnitOfWork, *, user: User) -> list[VisibleLink]:
    """Return her links and unexpired requests, without requests from those she blocked."""
    is_owner_blocked = exists().where(
        ContactBlock.blocker_id == user.id, ContactBlock.blocked_user_id == ContactLink.owner_id
    )
    rows = await uow.session.execute(
        select(ContactLink, User)
        .outerjoin(User, User.id == build_other_user_id(user.id))
        .where(
            or_(ContactLink.owner_id == user.id, ContactLink.contact_phone == user.phone),
            ~is_expired_request(uow),
            ~is_owner_blocked,
        )
        .order_by(ContactLink.created_at, ContactLink.id)
        .execution_options(populate_existing=True)
    )
    return [VisibleLink(link, other_user) for link, other_user in rows]


async def get_accepted_link_ids(uow: UnitOfWork, *, user_id: UUID) -> dict[UUID, UUID]:
    """Return the link id of each accepted contact of the user, by the contact's user id."""
    rows = await uow.session.execute(
        select(build_other_user_id(user_id), ContactLink.id).where(
            or_(ContactLink.owner_id == user_id, ContactLink.contact_user_id == user_id),
            ContactLink.contact_user_id.is_not(None),
        )
    )
    return dict(rows.all())


async def list_related_user_ids(uow: UnitOfWork, *, user: User) -> list[UUID]:
    """Return the users in whose contact list `user` appears."""
    user_ids = await uow.session.scalars(
        union(
            select(ContactLink.owner_id).where(ContactLink.contact_phone == user.phone),
            select(User.id)
            .join(ContactLink, ContactLink.contact_phone == User.phone)
            .where(ContactLink.owner_id == user.id),
            select(ContactBlock.blocker_id).where(ContactBlock.blocked_user_id == user.id),
        )
    )
    return list(user_ids)


async def has_blocked(uow: UnitOfWork, *, blocker_id: UUID, blocked_user_id: UUID) -> bool:
    block_exists = exists().where(
        ContactBlock.blocker_id == blocker_id, ContactBlock.blocked_user_id == blocked_user_id
    )
    return bool(await uow.session.scalar(select(block_exists)))


async def list_contacts(uow: UnitOfWork, *, user: User) -> list[ContactRead]:
    visible_links = await list_visible_links(uow, user=user)
    blocks = await uow.session.execute(
        select(ContactBlock.id, User)
        .join(User, User.id == ContactBlock.blocked_user_id)
        .where(ContactBlock.blocker_id == user.id)
        .order_by(User.display_name)
    )
    return [
        *(build_link_read(visible_link) for visible_link in visible_links),
        *(build_block_read(block_id, blocked_user) for block_id, blocked_user in blocks),
    ]


def build_link_read(visible_link: VisibleLink) -> ContactRead:
    link, other_user = visible_link.link, visible_link.other_user
    phone = other_user.phone if other_user else link.contact_phone
    return ContactRead(
        id=link.id,
        status=ContactStatus.ACCEPTED if link.is_accepted else ContactStatus.PENDING,
        is_incoming=other_user is not None and not link.is_accepted,
        phone=phone,
        formatted_phone=format_phone(phone),
        display_name=other_user.name if other_user else None,
        user_id=other_user.id if other_user and link.is_accepted else None,
        expires_at=None if link.is_accepted else link.created_at + REQUEST_LIFETIME,
    )


def build_block_read(block_id: UUID, blocked_user: User) -> ContactRead:
    return ContactRead(
        id=block_id,
        status=ContactStatus.BLOCKED,
        is_incoming=False,
        phone=blocked_user.phone,
        formatted_phone=format_phone(blocked_user.phone),
        display_name=blocked_user.name,
        user_id=None,
        expires_at=None,
    )
