"""The application with the production adapters, as each worker process builds it."""

import gc

from fastapi import FastAPI
from starlette.types import ASGIApp

from gulrah.app import create_app
from gulrah.clock import get_utc_now
from gulrah.notifications.authority import CityAuthorityChannel
from gulrah.notifications.smtp import SmtpSmsSender
from gulrah.notifications.webhooks import WebhookPushSender, create_webhook_client
from gulrah.production.health import router as health_router
from gulrah.production.logs import configure_logging
from gulrah.production.metrics import create_metrics_router
from gulrah.production.request_log import RequestLogMiddleware
from gulrah.production.settings import ProductionSettings
from gulrah.settings import load_settings

# At the default of 700, objects of running requests reach the old generation and fill it.
YOUNG_GENERATION_SIZE = 10_000


def create_worker_app() -> ASGIApp:
    configure_logging()
    app = RequestLogMiddleware(create_production_app(load_settings(ProductionSettings)))
    shorten_collection_pauses()
    return app


def shorten_collection_pauses() -> None:
    """A full collection stops every request while it visits the objects of all sockets."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_SIZE)


def create_production_app(settings: ProductionSettings) -> FastAPI:
    mailer = settings.create_mailer()
    webhook_client = create_webhook_client()
    push_sender = None
    if settings.push_relay_url and settings.push_relay_secret:
        relay_secret = settings.push_relay_secret.get_secret_value()
        push_sender = WebhookPushSender(webhook_client, settings.push_relay_url, relay_secret)
    app = create_app(
        settings,
        get_utc_now,
        SmtpSmsSender(mailer, settings.sms_address_pattern),
        push_sender,
        CityAuthorityChannel(webhook_client, mailer),
    )
    app.include_router(health_router)
    if settings.metrics_token:
        app.include_router(create_metrics_router(settings.metrics_token))
    return app
