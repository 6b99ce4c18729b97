"""A city's timetable and live predictions.

An import replaces all of a city's rows in one transaction, so the tables have no foreign keys
to each other, whose checks would double the time of the load. Fields named `*_epoch` are Unix
seconds, and `stop_index` counts a pattern's stops from 0.
"""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Double, ForeignKey, Index, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base

MAX_PREDICTION_AGE_S = 120
# The predicted time of a stop that the bus has passed or will not serve. It is never upcoming.
NOT_SERVED_EPOCH = 0
# Simultaneous arrivals are ordered by trip id, whatever the database's locale.
TRIP_ID_TYPE = Text(collation="C")


class Feed(Base):
    __tablename__ = "feeds"

    city_id: Mapped[str] = mapped_column(ForeignKey("cities.id"), primary_key=True)
    checksum: Mapped[str]
    imported_at: Mapped[datetime]
    # The validators of the last download, and the URL for which they hold.
    source_url: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]


class Stop(Base):
    __tablename__ = "stops"
    __table_args__ = (Index(None, "lat", "lng"),)

    city_id: Mapped[str] = mapped_column(primary_key=True)
    stop_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_translations: Mapped[dict[str, str]] = mapped_column(JSONB)
    lat: Mapped[float]
    lng: Mapped[float]
    route_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Where most departures go. Null at a stop that has none.
    destination: Mapped[str | None]
    destination_translations: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    bearing_deg: Mapped[int | None]


class Route(Base):
    __tablename__ = "routes"

    city_id: Mapped[str] = mapped_column(primary_key=True)
    route_id: Mapped[str] = mapped_column(primary_key=True)
    short_name: Mapped[str]
    long_name: Mapped[str]
    color: Mapped[str | None]


class ServiceDay(Base):
    """A date on which trips run, with its bounds in the agency's time zone."""

    __tablename__ = "service_days"
    __table_args__ = (Index(None, "city_id", "next_day_end_epoch"),)

    city_id: Mapped[str] = mapped_column(primary_key=True)
    service_date: Mapped[date] = mapped_column(primary_key=True)
    service_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Trip times count from noon minus 12 h, which is not midnight when the clocks change.
    origin_epoch: Mapped[int] = mapped_column(BigInteger)
    start_epoch: Mapped[int] = mapped_column(BigInteger)
    end_epoch: Mapped[int] = mapped_column(BigInteger)
    next_day_end_epoch: Mapped[int] = mapped_column(BigInteger)


class Pattern(Base):
    """The stops and path that a group of trips share."""

    __tablename__ = "patterns"
    __table_args__ = (Index(None, "city_id", "route_id"),)

    city_id: Mapped[str] = mapped_column(primary_key=True)
    pattern_index: Mapped[int] = mapped_column(primary_key=True)
    route_id: Mapped[str]
    direction_id: Mapped[str]
    destination: Mapped[str]
    destination_translations: Mapped[dict[str, str]] = mapped_column(JSONB)
    stop_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    stop_sequences: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    stop_distances_m: Mapped[list[float]] = mapped_column(ARRAY(Double))
    departure_stop_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    path_lats: Mapped[list[float]] = mapped_column(
        ARRAY(Double), deferred_group="path", deferred_raiseload=True
    )
    path_lngs: Mapped[list[float]] = mapped_column(
        ARRAY(Double), deferred_group="path", deferred_raiseload=True
    )


class StopVisit(Base):
    """A position in a pattern at which riders can board."""

    __tablename__ = "stop_visits"

    city_id: Mapped[str] = mapped_column(primary_key=True)
    stop_id: Mapped[str] = mapped_column(primary_key=True)
    pattern_index: Mapped[int] = mapped_column(primary_key=True)
    stop_index: Mapped[int] = mapped_column(primary_key=True)
    stop_sequence: Mapped[int]
    route_id: Mapped[str]
    destination: Mapped[str]
    destination_translations: Mapped[dict[str, str]] = mapped_column(JSONB)


class ScheduledTrip(Base):
    """A trip. Each start time on each service day is one instance of it."""

    __tablename__ = "scheduled_trips"
    __table_args__ = (Index(None, "city_id", "pattern_index", "service_id", "end_time_s"),)

    city_id: Mapped[str] = mapped_column(primary_key=True)
    trip_id: Mapped[str] = mapped_column(TRIP_ID_TYPE, primary_key=True)
    pattern_index: Mapped[int]
    service_id: Mapped[str]
    # Seconds from the service day's origin. Only a frequency trip starts more than once.
    start_times_s: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    end_time_s: Mapped[int]
    # Seconds from the start, one per stop of the pattern.
    arrival_offsets_s: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    departure_offsets_s: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class PredictionSource(StrEnum):
    """Sorted by value, the source that takes precedence comes first."""

    TRIP_UPDATE = "trip_update"
    VEHICLE_POSITION = "vehicle_position"


class Prediction(Base):
    """What one realtime feed says about one trip instance."""

    __tablename__ = "predictions"
    __table_args__ = (Index(None, "city_id", "pattern_index"),)

    city_id: Mapped[str] = mapped_column(primary_key=True)
    trip_id: Mapped[str] = mapped_column(TRIP_ID_TYPE, primary_key=True)
    start_epoch: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    source: Mapped[PredictionSource] = mapped_column(primary_key=True)
    pattern_index: Mapped[int]
    observed_epoch: Mapped[int] = mapped_column(BigInteger)
    vehicle_id: Mapped[str | None]
    vehicle_label: Mapped[str | None]
    # One element per stop of the pattern: a time, NOT_SERVED_EPOCH, or null for no data.
    arrival_epochs: Mapped[list[int | None]] = mapped_column(ARRAY(BigInteger))
    departure_epochs: Mapped[list[int | None]] = mapped_column(ARRAY(BigInteger))
    # Only a vehicle position has these.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    distance_m: Mapped[float | None]
