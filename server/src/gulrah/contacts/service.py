"""Changes to contact links and blocks."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from gulrah.alerts.deliveries import notify_new_contact
from gulrah.contacts.models import ContactBlock, ContactLink
from gulrah.contacts.queries import VisibleLink, has_blocked, is_expired_request, list_visible_links
from gulrah.errors import ApiError, ErrorCode, NotFoundError
from gulrah.notifications.models import NotificationKind
from gulrah.notifications.service import Subject, enqueue_push
from gulrah.rate_limits import RateLimit, RateLimitedAction, record_action
from gulrah.settings import Settings
from gulrah.sharing.service import end_link_sharing
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User
from gulrah.users.service import find_user_by_phone, lock_users

MAX_CONTACT_COUNT = 20
CONTACT_REQUEST = RateLimitedAction(
    "contact_request", (RateLimit(20, timedelta(days=1), ErrorCode.CONTACT_REQUEST_LIMIT),)
)


async def request_contact(
    uow: UnitOfWork, settings: Settings, *, user: User, phone: str
) -> VisibleLink:
    """Ask `phone` to connect, or accept its own request. Repeating the call changes nothing.

    The result is the same whether `phone` is registered, unknown or has blocked her.
    """
    if phone == user.phone:
        raise ApiError(ErrorCode.CONTACT_IS_SELF, "phone is the user's own number", field="phone")
    addressee = await find_user_by_phone(uow, phone=phone)
    await lock_users(uow, user_ids=[user.id, addressee.id] if addressee else [user.id])
    if addressee and await has_blocked(uow, blocker_id=user.id, blocked_user_id=addressee.id):
        raise ApiError(ErrorCode.CONTACT_BLOCKED, "the user has blocked phone", field="phone")

    visible_links = await list_visible_links(uow, user=user)
    for visible_link in visible_links:
        if visible_link.link.contact_phone == phone:
            return visible_link
        if addressee and visible_link.link.owner_id == addressee.id:
            return await accept_request(uow, user=user, link_id=visible_link.link.id)

    require_contact_capacity(user, visible_links)
    await record_action(uow, settings, CONTACT_REQUEST, subject=str(user.id))
    await uow.session.execute(
        delete(ContactLink).where(ContactLink.owner_id == user.id, is_expired_request(uow))
    )
    link = ContactLink(owner_id=user.id, contact_phone=phone, created_at=uow.now)
    uow.session.add(link)
    await uow.session.flush()
    if addressee and not await has_blocked(uow, blocker_id=addressee.id, blocked_user_id=user.id):
        subject = Subject(rider_id=user.id, contact_link_id=link.id)
        enqueue_push(uow, NotificationKind.CONTACT_REQUEST, subject, user_id=addressee.id)
        uow.publish("contacts:changed", to=[addressee.id])
    return VisibleLink(link, other_user=None)


async def accept_request(uow: UnitOfWork, *, user: User, link_id: UUID) -> VisibleLink:
    visible_link = await lock_link(uow, user=user, link_id=link_id)
    link = visible_link.link
    if link.is_accepted:
        return visible_link
    if link.owner_id == user.id:
        raise NotFoundError("incoming request")
    require_contact_capacity(user, await list_visible_links(uow, user=user))
    link.contact_user_id = user.id
    uow.publish("contacts:changed", to=[link.owner_id])
    # An alert overtakes an acceptance that is queued on her phone, and must still reach her.
    await notify_new_contact(uow, rider_id=user.id, contact_id=link.owner_id, link_id=link.id)
    await notify_new_contact(uow, rider_id=link.owner_id, contact_id=user.id, link_id=link.id)
    return visible_link


async def remove_link(uow: UnitOfWork, *, user: User, link_id: UUID) -> VisibleLink:
    """Decline, cancel or remove, which ends sharing and alert access in both directions."""
    visible_link = await lock_link(uow, user=user, link_id=link_id)
    other_user = visible_link.other_user or await find_user_by_phone(
        uow, phone=visible_link.link.contact_phone
    )
    if other_user:
        await end_link_sharing(uow, user_id=user.id, other_user_ids=[other_user.id])
        uow.publish("contacts:changed", to=[other_user.id])
    uow.publish("contacts:changed", to=[user.id])
    await uow.session.delete(visible_link.link)
    return visible_link


async def block_contact(uow: UnitOfWork, *, user: User, link_id: UUID) -> None:
    """Replace the link with a block. To the other user this looks like removal."""
    visible_link = await remove_link(uow, user=user, link_id=link_id)
    if visible_link.other_user is None:
        raise NotFoundError("contact or incoming request")
    uow.session.add(
        ContactBlock(id=link_id, blocker_id=user.id, blocked_user_id=visible_link.other_user.id)
    )


async def unblock_contact(uow: UnitOfWork, *, user: User, block_id: UUID) -> None:
    deleted_id = await uow.session.scalar(
        delete(ContactBlock)
        .where(ContactBlock.id == block_id, ContactBlock.blocker_id == user.id)
        .returning(ContactBlock.id)
    )
    if deleted_id is None:
        raise NotFoundError("block")


async def delete_expired_requests(uow: UnitOfWork) -> None:
    await uow.session.execute(delete(ContactLink).where(is_expired_request(uow)))


async def get_visible_link(uow: UnitOfWork, *, user: User, link_id: UUID) -> VisibleLink:
    for visible_link in await list_visible_links(uow, user=user):
        if visible_link.link.id == link_id:
            return visible_link
    raise NotFoundError("contact")


async def lock_link(uow: UnitOfWork, *, user: User, link_id: UUID) -> VisibleLink:
    """Lock both users of the link, and return it as it is under that lock."""
    link = (await get_visible_link(uow, user=user, link_id=link_id)).link
    addressee = await find_user_by_phone(uow, phone=link.contact_phone)
    await lock_users(uow, user_ids=[link.owner_id, addressee.id] if addressee else [link.owner_id])
    return await get_visible_link(uow, user=user, link_id=link_id)


def require_contact_capacity(user: User, visible_links: list[VisibleLink]) -> None:
    """Her own pending requests count, so that none fails when it is accepted."""
    links = [visible_link.link for visible_link in visible_links]
    if sum(link.is_accepted or link.owner_id == user.id for link in links) >= MAX_CONTACT_COUNT:
        raise ApiError(ErrorCode.CONTACT_LIMIT, f"a user has at most {MAX_CONTACT_COUNT} contacts")
