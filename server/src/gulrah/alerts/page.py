"""The page behind an alert link, for the authority and for texted contacts."""

from datetime import datetime

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from gulrah import phrases
from gulrah.alerts.links import find_delivery_by_token
from gulrah.alerts.models import Alert, AlertDelivery
from gulrah.alerts.outcomes import acknowledge_delivery
from gulrah.alerts.queries import build_incoming_alert
from gulrah.auth.phones import format_phone
from gulrah.cities.service import get_city
from gulrah.dependencies import ContextDep, UnitOfWorkDep
from gulrah.i18n import Language, translate
from gulrah.pages import prevent_line_breaks, render_message_page, render_page
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

REFRESH_INTERVAL_S = 15

router = APIRouter(prefix="/a", include_in_schema=False)


@router.get("/{token}")
async def show_alert_page(
    token: str, context: ContextDep, uow: UnitOfWorkDep, lang: Language | None = None
) -> HTMLResponse:
    delivery = await find_delivery_by_token(uow, context.settings, token=token)
    if delivery is None:
        return render_missing_page(lang or Language.EN)
    language = lang or await get_recipient_language(uow, delivery)
    return await render_alert_page(uow, delivery, language)


@router.post("/{token}")
async def mark_alert_received(
    token: str, context: ContextDep, uow: UnitOfWorkDep, lang: Language | None = None
) -> Response:
    """A POST, so that a link preview cannot acknowledge the alert."""
    delivery = await find_delivery_by_token(uow, context.settings, token=token)
    if delivery is None:
        return render_missing_page(lang or Language.EN)
    await acknowledge_delivery(uow, delivery=delivery)
    return RedirectResponse(f"{token}?lang={lang}" if lang else token, status_code=303)


async def get_recipient_language(uow: UnitOfWork, delivery: AlertDelivery) -> Language:
    if delivery.contact_user_id is None:
        return Language.EN
    return (await uow.session.get_one(User, delivery.contact_user_id)).language


async def render_alert_page(
    uow: UnitOfWork, delivery: AlertDelivery, language: Language
) -> HTMLResponse:
    alert = await build_incoming_alert(uow, delivery=delivery)
    city = await get_city(uow, city_id=(await uow.session.get_one(Alert, alert.id)).city_id)

    def format_time(time: datetime) -> str:
        return prevent_line_breaks(phrases.format_local_time(language, time, city.timezone))

    if alert.resolved_at:
        time = format_time(alert.resolved_at)
        return render_message_page(
            language,
            title=translate(language, "alert.resolved_title", name=alert.display_name),
            body=translate(language, "alert_page.resolved_body", time=time),
            tone="success",
        )
    response = render_page(
        "alert.html",
        language,
        alert=alert,
        formatted_phone=format_phone(alert.phone),
        format_time=format_time,
        now=uow.now,
        phrases=phrases,
    )
    response.headers["Refresh"] = str(REFRESH_INTERVAL_S)
    return response


def render_missing_page(language: Language) -> HTMLResponse:
    return render_message_page(
        language,
        title=translate(language, "alert_page.missing_title"),
        body=translate(language, "alert_page.missing_body"),
        status_code=404,
    )
