"""Create contacts, sharing, trip check-ins, alerts and notifications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "planned_bus",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=True,
        ),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_alerts_city_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_recorded_at"), "alerts", ["recorded_at"], unique=False)
    op.create_index(op.f("ix_alerts_resolved_at"), "alerts", ["resolved_at"], unique=False)
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
    op.create_index(
        "uq_alerts_open_per_user",
        "alerts",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "contact_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_contact_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["users.id"],
            name=op.f("fk_contact_blocks_blocker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_blocks")),
        sa.UniqueConstraint(
            "blocker_id",
            "blocked_user_id",
            name=op.f("uq_contact_blocks_blocker_id_blocked_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_contact_blocks_blocked_user_id"),
        "contact_blocks",
        ["blocked_user_id"],
        unique=False,
    )
    op.create_table(
        "contact_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("contact_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_user_id"],
            ["users.id"],
            name=op.f("fk_contact_links_contact_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_contact_links_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_links")),
        sa.UniqueConstraint(
            "owner_id", "contact_phone", name=op.f("uq_contact_links_owner_id_contact_phone")
        ),
    )
    op.create_index(
        op.f("ix_contact_links_contact_phone"), "contact_links", ["contact_phone"], unique=False
    )
    op.create_index(
        op.f("ix_contact_links_contact_user_id"), "contact_links", ["contact_user_id"], unique=False
    )
    op.create_table(
        "location_points",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_points_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_location_points")),
    )
    op.create_table(
        "trip_check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "prompted",
                "overdue",
                "arrived",
                "cancelled",
                name="checkinstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("trip_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("route_short_name", sa.Text(), nullable=False),
        sa.Column("headsign", sa.Text(), nullable=False),
        sa.Column("vehicle_label", sa.Text(), nullable=True),
        sa.Column("destination_stop_sequence", sa.Integer(), nullable=False),
        sa.Column("destination_name", sa.Text(), nullable=False),
        sa.Column("destination_name_translations", postgresql.JSONB(), nullable=False),
        sa.Column("destination_lat", sa.Double(), nullable=False),
        sa.Column("destination_lng", sa.Double(), nullable=False),
        sa.Column("is_destination_near_boarding_stop", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expected_arrival_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_live_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("extended_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overdue_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("final_watcher_link_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_trip_check_ins_city_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trip_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_check_ins")),
    )
    op.create_index(op.f("ix_trip_check_ins_user_id"), "trip_check_ins", ["user_id"], unique=False)
    op.create_index(
        "uq_trip_check_ins_open_per_user",
        "trip_check_ins",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "alert_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("contact_user_id", sa.Uuid(), nullable=True),
        sa.Column("contact_link_id", sa.Uuid(), nullable=True),
        sa.Column("city_id", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "delivered",
                "acknowledged",
                "failed",
                name="deliverystate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("push", "sms", "authority", name="channel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(contact_user_id IS NULL) != (city_id IS NULL)",
            name=op.f("ck_alert_deliveries_one_recipient"),
        ),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_alert_deliveries_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["city_id"], ["cities.id"], name=op.f("fk_alert_deliveries_city_id")
        ),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_alert_deliveries_contact_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_user_id"],
            ["users.id"],
            name=op.f("fk_alert_deliveries_contact_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_deliveries")),
        sa.UniqueConstraint(
            "alert_id", "city_id", name=op.f("uq_alert_deliveries_alert_id_city_id")
        ),
        sa.UniqueConstraint(
            "alert_id", "contact_user_id", name=op.f("uq_alert_deliveries_alert_id_contact_user_id")
        ),
    )
    op.create_index(
        op.f("ix_alert_deliveries_contact_link_id"),
        "alert_deliveries",
        ["contact_link_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alert_deliveries_contact_user_id"),
        "alert_deliveries",
        ["contact_user_id"],
        unique=False,
    )
    op.create_table(
        "alert_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_requests_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_requests")),
    )
    op.create_index(
        op.f("ix_alert_requests_alert_id"), "alert_requests", ["alert_id"], unique=False
    )
    op.create_table(
        "share_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sharer_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.Column("contact_link_id", sa.Uuid(), nullable=False),
        sa.Column("check_in_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["check_in_id"],
            ["trip_check_ins.id"],
            name=op.f("fk_share_sessions_check_in_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_share_sessions_contact_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sharer_id"],
            ["users.id"],
            name=op.f("fk_share_sessions_sharer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"],
            ["users.id"],
            name=op.f("fk_share_sessions_viewer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_sessions")),
        sa.UniqueConstraint(
            "sharer_id",
            "viewer_id",
            "check_in_id",
            name=op.f("uq_share_sessions_sharer_id_viewer_id_check_in_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_share_sessions_check_in_id"), "share_sessions", ["check_in_id"], unique=False
    )
    op.create_index(
        op.f("ix_share_sessions_contact_link_id"),
        "share_sessions",
        ["contact_link_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_share_sessions_expires_at"), "share_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_share_sessions_viewer_id"), "share_sessions", ["viewer_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "alert",
                "alert_resolved",
                "contact_request",
                "check_in_started",
                "check_in_prompt",
                "check_in_overdue",
                "check_in_extended",
                "check_in_ended",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("push", "sms", "authority", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("contact_link_id", sa.Uuid(), nullable=True),
        sa.Column("alert_delivery_id", sa.Uuid(), nullable=True),
        sa.Column("check_in_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_delivery_id"],
            ["alert_deliveries.id"],
            name=op.f("fk_notifications_alert_delivery_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["check_in_id"],
            ["trip_check_ins.id"],
            name=op.f("fk_notifications_check_in_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_notifications_contact_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["users.id"], name=op.f("fk_notifications_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_alert_delivery_id"),
        "notifications",
        ["alert_delivery_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_check_in_id"), "notifications", ["check_in_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_contact_link_id"), "notifications", ["contact_link_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_group_id"), "notifications", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_next_attempt_at"), "notifications", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_recipient_id"), "notifications", ["recipient_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_rider_id"), "notifications", ["rider_id"], unique=False)


def downgrade() -> None:
    op.drop_table("notifications")
    op.drop_table("share_sessions")
    op.drop_table("alert_requests")
    op.drop_table("alert_deliveries")
    op.drop_table("trip_check_ins")
    op.drop_table("location_points")
    op.drop_table("contact_links")
    op.drop_table("contact_blocks")
    op.drop_table("alerts")
