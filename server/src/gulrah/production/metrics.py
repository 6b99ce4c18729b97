"""Prometheus metrics. They are read from the database, so any process answers for all."""

import hmac
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, CollectorRegistry, Gauge, generate_latest
from pydantic import SecretStr
from sqlalchemy import exists, func, or_, select

from gulrah.alerts.models import Alert, AlertDelivery
from gulrah.alerts.queries import HAS_ACKNOWLEDGEMENT
from gulrah.alerts.schemas import DeliveryState
from gulrah.cities.models import City
from gulrah.dependencies import ContextDep, Credentials
from gulrah.errors import ApiError, ErrorCode
from gulrah.notifications.models import Channel, Notification
from gulrah.transit.models import Feed, Prediction
from gulrah.unit_of_work import UnitOfWork

IS_OPEN = Alert.resolved_at.is_(None)
IS_UNDELIVERED = AlertDelivery.state.in_([DeliveryState.QUEUED, DeliveryState.FAILED])


@dataclass(frozen=True)
class Metrics:
    registry: CollectorRegistry
    uow: UnitOfWork

    def add_gauge(
        self, name: str, description: str, label: str, samples: Iterable[tuple[str, float]]
    ) -> None:
        gauge = Gauge(f"gulrah_{name}", description, [label], registry=self.registry)
        for label_value, value in samples:
            gauge.labels(label_value).set(value)

    def compute_age_s(self, time: datetime | None) -> float:
        return (self.uow.now - time).total_seconds() if time else 0


def create_metrics_router(token: SecretStr) -> APIRouter:
    router = APIRouter(include_in_schema=False)
    expected_token = token.get_secret_value().encode()

    @router.get("/metrics")
    async def get_metrics(context: ContextDep, credentials: Credentials) -> Response:
        given_token = credentials.credentials.encode() if credentials else b""
        if not hmac.compare_digest(given_token, expected_token):
            raise ApiError(ErrorCode.UNAUTHORIZED, "the bearer token is not METRICS_TOKEN")
        async with context.begin() as uow:
            metrics = Metrics(CollectorRegistry(), uow)
            await add_alert_gauges(metrics)
            await add_delivery_gauges(metrics)
            await add_feed_gauges(metrics)
        if relay := context.gateway.relay:
            description = "1 while the answering process is subscribed to Redis."
            Gauge("gulrah_redis_up", description, registry=metrics.registry).set(
                relay.is_subscribed
            )
        return Response(generate_latest(metrics.registry), media_type=CONTENT_TYPE_PLAIN_0_0_4)

    return router


async def add_alert_gauges(metrics: Metrics) -> None:
    result = await metrics.uow.session.execute(
        select(
            City.id,
            func.count(Alert.id).label("open_count"),
            func.count(Alert.id).filter(~HAS_ACKNOWLEDGEMENT).label("unacknowledged_count"),
            func.min(Alert.received_at).filter(~HAS_ACKNOWLEDGEMENT).label("unacknowledged_at"),
            func.min(Alert.received_at)
            .filter(exists().where(AlertDelivery.alert_id == Alert.id, IS_UNDELIVERED))
            .label("undelivered_at"),
        )
        .outerjoin(Alert, (Alert.city_id == City.id) & IS_OPEN)
        .group_by(City.id)
    )
    rows = result.all()
    metrics.add_gauge(
        "open_alerts",
        "Alerts that the rider has not resolved.",
        "city",
        ((row.id, row.open_count) for row in rows),
    )
    metrics.add_gauge(
        "unacknowledged_alerts",
        "Open alerts that no recipient has acknowledged.",
        "city",
        ((row.id, row.unacknowledged_count) for row in rows),
    )
    metrics.add_gauge(
        "oldest_unacknowledged_alert_age_seconds",
        "Age of the oldest open alert that no recipient has acknowledged, or 0.",
        "city",
        ((row.id, metrics.compute_age_s(row.unacknowledged_at)) for row in rows),
    )
    metrics.add_gauge(
        "oldest_undelivered_alert_age_seconds",
        "Age of the oldest open alert that has not reached every recipient, or 0.",
        "city",
        ((row.id, metrics.compute_age_s(row.undelivered_at)) for row in rows),
    )


async def add_delivery_gauges(metrics: Metrics) -> None:
    rows = await metrics.uow.session.execute(
        select(Notification.channel, func.count())
        .where(Notification.attempt_count > 1, Notification.expires_at > metrics.uow.now)
        .group_by(Notification.channel)
    )
    counts = dict(rows.all())
    metrics.add_gauge(
        "failing_deliveries",
        "Messages that failed and are being retried.",
        "channel",
        ((channel, counts.get(channel, 0)) for channel in Channel),
    )


async def add_feed_gauges(metrics: Metrics) -> None:
    uow = metrics.uow
    feeds = await uow.session.execute(select(City.id, Feed.imported_at).outerjoin(Feed))
    metrics.add_gauge(
        "schedule_feed_age_seconds",
        "Time since the city's schedule was imported, or +Inf before its first import.",
        "city",
        (
            (city_id, metrics.compute_age_s(imported_at) if imported_at else float("inf"))
            for city_id, imported_at in feeds
        ),
    )
    observations = await uow.session.execute(
        select(City.id, func.max(Prediction.observed_epoch))
        .outerjoin(Prediction, Prediction.city_id == City.id)
        .where(or_(City.trip_updates_url.is_not(None), City.vehicle_positions_url.is_not(None)))
        .group_by(City.id)
    )
    metrics.add_gauge(
        "realtime_feed_age_seconds",
        "Age of the newest bus observation of a city with a realtime feed, or +Inf without one.",
        "city",
        (
            (city_id, uow.now.timestamp() - epoch if epoch else float("inf"))
            for city_id, epoch in observations
        ),
    )
