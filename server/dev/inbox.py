"""Shows the texts, pushes and authority records that the fakes were given."""

import re
from datetime import datetime
from pathlib import Path
from typing import Any, Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dev.fakes import SentPush, SentText
from gulrah.clock import Clock
from gulrah.dependencies import UnitOfWorkDep
from gulrah.notifications.authority_mail import build_authority_headline
from gulrah.notifications.senders import AuthorityRecord
from gulrah.pages import TEMPLATES
from gulrah.schemas import ApiModel
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

MAX_PAGE_MESSAGE_COUNT = 100


class InboxMessage(ApiModel):
    kind: Literal["text", "push", "authority"]
    # A phone number or a city id. A push holds its user's id until the inbox is read.
    recipient: UUID | str
    text: str
    link: str | None = None
    data: dict[str, Any] | None = None
    sent_at: datetime


class Inbox:
    def __init__(self, clock: Clock) -> None:
        self.clock = clock
        self.messages: list[InboxMessage] = []

    def add_text(self, sent: SentText) -> None:
        link_match = re.match(r"https?://\S+", sent.text)
        link = link_match[0] if link_match else None
        self.add_message(kind="text", recipient=sent.phone, text=sent.text, link=link)

    def add_push(self, sent: SentPush) -> None:
        text = f"{sent.payload.title}. {sent.payload.body}"
        self.add_message(kind="push", recipient=sent.user_id, text=text, data=sent.payload.data)

    def add_authority_record(self, record: AuthorityRecord) -> None:
        self.add_message(
            kind="authority",
            recipient=record.city_id,
            text=build_authority_headline(record),
            link=record.link,
            data=record.model_dump(mode="json"),
        )

    def add_message(self, **fields: Any) -> None:
        message = InboxMessage(**fields, sent_at=self.clock())
        self.messages.append(message)
        link = f" {message.link}" if message.kind == "authority" else ""
        print(f"{message.kind} to {message.recipient}: {message.text}{link}", flush=True)

    async def list_messages(self, uow: UnitOfWork) -> list[InboxMessage]:
        """Return the messages, newest first."""
        rows = await uow.session.execute(select(User.id, User.phone))
        phones: dict[UUID | str, str] = dict(rows.all())
        for message in self.messages:
            message.recipient = phones.get(message.recipient, message.recipient)
        return self.messages[::-1]


def create_inbox_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev/inbox")
    template = TEMPLATES.from_string(Path(__file__).with_name("inbox.html").read_text("utf-8"))

    @router.get("")
    async def show_inbox_page(uow: UnitOfWorkDep) -> HTMLResponse:
        messages = (await inbox.list_messages(uow))[:MAX_PAGE_MESSAGE_COUNT]
        return HTMLResponse(template.render(messages=messages), headers={"Refresh": "5"})

    @router.get("/messages")
    async def list_messages(uow: UnitOfWorkDep, recipient: str | None = None) -> list[InboxMessage]:
        messages = await inbox.list_messages(uow)
        return [message for message in messages if recipient in (None, message.recipient)]

    return router
