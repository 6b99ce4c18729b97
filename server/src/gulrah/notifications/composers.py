"""The contract between the dispatcher and the domains that word its notifications."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field

from gulrah.i18n import Language, translate
from gulrah.notifications.models import Notification
from gulrah.notifications.senders import AuthorityMessage
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User


@dataclass(frozen=True)
class ComposeRequest:
    uow: UnitOfWork
    settings: Settings
    notification: Notification
    rider: User
    # The recipient's language.
    language: Language


@dataclass(frozen=True)
class UserMessage:
    title: str
    body: str
    data: dict[str, str] = field(default_factory=dict)
    is_urgent: bool = False
    # Only texts carry the link.
    link: str | None = None

    def format_text(self, language: Language) -> str:
        """Put the link first, so that it survives a gateway that keeps only one segment."""
        text = translate(language, "text.format", title=self.title, body=self.body)
        return f"{self.link} {text}" if self.link else text


# Returns None when the recipient may no longer receive the notification.
Composer = Callable[[ComposeRequest], Awaitable[UserMessage | AuthorityMessage | None]]
