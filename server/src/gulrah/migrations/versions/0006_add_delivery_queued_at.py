"""Add the time from which a delivery's link is valid."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("alert_deliveries", sa.Column("queued_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE alert_deliveries SET queued_at = alerts.received_at"
        " FROM alerts WHERE alerts.id = alert_id"
    )
    op.alter_column("alert_deliveries", "queued_at", nullable=False)


def downgrade() -> None:
    op.drop_column("alert_deliveries", "queued_at")
