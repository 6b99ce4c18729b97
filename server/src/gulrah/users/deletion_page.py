"""The page on which someone without the app deletes her account, as Google Play requires."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import BaseModel

from gulrah.auth.codes import begin_with_code, send_code
from gulrah.auth.phones import format_phone, parse_phone
from gulrah.dependencies import ClientAddress, ContextDep
from gulrah.errors import ApiError
from gulrah.i18n import Language, translate
from gulrah.pages import render_message_page, render_page
from gulrah.schemas import TypedDigits
from gulrah.users.deletion import delete_account

router = APIRouter(prefix="/delete-account", include_in_schema=False)


class DeletionForm(BaseModel):
    phone: TypedDigits = ""
    code: TypedDigits = ""
    is_code_sent: bool = False


@router.get("")
async def show_deletion_page(lang: Language = Language.EN) -> HTMLResponse:
    return render_form(lang, DeletionForm())


@router.post("")
async def submit_deletion_form(
    form: Annotated[DeletionForm, Form()],
    context: ContextDep,
    client_address: ClientAddress,
    lang: Language = Language.EN,
) -> HTMLResponse:
    """Send a code on the first submission, and delete the account on the second."""
    try:
        phone = parse_phone(context.settings, form.phone)
        if not form.is_code_sent:
            await send_code(context, phone=phone, language=lang, client_address=client_address)
            return render_form(lang, DeletionForm(phone=format_phone(phone), is_code_sent=True))
        async with begin_with_code(context, phone=phone, code=form.code) as uow:
            await delete_account(uow, phone=phone)
    except ApiError as error:
        return render_form(lang, form, error)
    return render_message_page(
        lang,
        title=translate(lang, "deletion_page.done_title"),
        body=translate(lang, "deletion_page.done_body"),
    )


def render_form(
    language: Language, form: DeletionForm, error: ApiError | None = None
) -> HTMLResponse:
    return render_page(
        "delete_account.html",
        language,
        status_code=error.status_code if error else 200,
        phone=form.phone,
        is_code_sent=form.is_code_sent,
        error_code=error.body.code if error else None,
    )
