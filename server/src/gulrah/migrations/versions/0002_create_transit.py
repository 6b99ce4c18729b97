"""Create the timetable and realtime tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "patterns",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("pattern_index", sa.Integer(), nullable=False),
        sa.Column("route_id", sa.Text(), nullable=False),
        sa.Column("direction_id", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("destination_translations", postgresql.JSONB(), nullable=False),
        sa.Column("stop_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("stop_sequences", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("stop_distances_m", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("departure_stop_indexes", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("path_lats", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("path_lngs", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.PrimaryKeyConstraint("city_id", "pattern_index", name=op.f("pk_patterns")),
    )
    op.create_index(
        op.f("ix_patterns_city_id_route_id"), "patterns", ["city_id", "route_id"], unique=False
    )
    op.create_table(
        "predictions",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("trip_id", sa.Text(collation="C"), nullable=False),
        sa.Column("start_epoch", sa.BigInteger(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "trip_update",
                "vehicle_position",
                name="predictionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pattern_index", sa.Integer(), nullable=False),
        sa.Column("observed_epoch", sa.BigInteger(), nullable=False),
        sa.Column("vehicle_id", sa.Text(), nullable=True),
        sa.Column("vehicle_label", sa.Text(), nullable=True),
        sa.Column("arrival_epochs", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("departure_epochs", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint(
            "city_id", "trip_id", "start_epoch", "source", name=op.f("pk_predictions")
        ),
    )
    op.create_index(
        op.f("ix_predictions_city_id_pattern_index"),
        "predictions",
        ["city_id", "pattern_index"],
        unique=False,
    )
    op.create_table(
        "routes",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("route_id", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("long_name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("city_id", "route_id", name=op.f("pk_routes")),
    )
    op.create_table(
        "scheduled_trips",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("trip_id", sa.Text(collation="C"), nullable=False),
        sa.Column("pattern_index", sa.Integer(), nullable=False),
        sa.Column("service_id", sa.Text(), nullable=False),
        sa.Column("start_times_s", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("end_time_s", sa.Integer(), nullable=False),
        sa.Column("arrival_offsets_s", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("departure_offsets_s", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("city_id", "trip_id", name=op.f("pk_scheduled_trips")),
    )
    op.create_index(
        op.f("ix_scheduled_trips_city_id_pattern_index_service_id_end_time_s"),
        "scheduled_trips",
        ["city_id", "pattern_index", "service_id", "end_time_s"],
        unique=False,
    )
    op.create_table(
        "service_days",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("service_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("origin_epoch", sa.BigInteger(), nullable=False),
        sa.Column("start_epoch", sa.BigInteger(), nullable=False),
        sa.Column("end_epoch", sa.BigInteger(), nullable=False),
        sa.Column("next_day_end_epoch", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("city_id", "service_date", name=op.f("pk_service_days")),
    )
    op.create_index(
        op.f("ix_service_days_city_id_next_day_end_epoch"),
        "service_days",
        ["city_id", "next_day_end_epoch"],
        unique=False,
    )
    op.create_table(
        "stop_visits",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Text(), nullable=False),
        sa.Column("pattern_index", sa.Integer(), nullable=False),
        sa.Column("stop_index", sa.Integer(), nullable=False),
        sa.Column("stop_sequence", sa.Integer(), nullable=False),
        sa.Column("route_id", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("destination_translations", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint(
            "city_id", "stop_id", "pattern_index", "stop_index", name=op.f("pk_stop_visits")
        ),
    )
    op.create_table(
        "stops",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_translations", postgresql.JSONB(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("route_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("destination_translations", postgresql.JSONB(), nullable=False),
        sa.Column("bearing_deg", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("city_id", "stop_id", name=op.f("pk_stops")),
    )
    op.create_index(op.f("ix_stops_lat_lng"), "stops", ["lat", "lng"], unique=False)
    op.create_table(
        "feeds",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_feeds_city_id")),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_feeds")),
    )


def downgrade() -> None:
    op.drop_table("feeds")
    op.drop_table("stops")
    op.drop_table("stop_visits")
    op.drop_table("service_days")
    op.drop_table("scheduled_trips")
    op.drop_table("routes")
    op.drop_table("predictions")
    op.drop_table("patterns")
