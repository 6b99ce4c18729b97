"""Renders the server's small web pages."""

from functools import partial

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from gulrah.i18n import Language, translate

TEMPLATES = Environment(
    loader=PackageLoader("gulrah"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
# A page's address can be a secret, and its content is a rider's position.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
        "frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def isolate_direction(text: str) -> str:
    """Keep a phone number left-to-right inside an Urdu sentence."""
    return f"\u2066{text}\u2069"


def prevent_line_breaks(text: str) -> str:
    return text.replace(" ", "\u00a0")


def render_page(
    template_name: str, language: Language, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(
        language=language,
        t=partial(translate, language),
        isolate_direction=isolate_direction,
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_message_page(
    language: Language, *, title: str, body: str, tone: str = "", status_code: int = 200
) -> HTMLResponse:
    return render_page(
        "message.html", language, status_code=status_code, title=title, body=body, tone=tone
    )
