"""The push that announces a contact request."""

from gulrah.i18n import translate
from gulrah.notifications.composers import Composer, ComposeRequest, UserMessage
from gulrah.notifications.models import NotificationKind


async def compose_contact_request(request: ComposeRequest) -> UserMessage:
    return UserMessage(
        title=translate(request.language, "contact_request.title", name=request.rider.name),
        body=translate(request.language, "contact_request.body"),
    )


COMPOSERS: dict[NotificationKind, Composer] = {
    NotificationKind.CONTACT_REQUEST: compose_contact_request
}
