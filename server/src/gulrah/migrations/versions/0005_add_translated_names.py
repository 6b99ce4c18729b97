"""Add a city's Urdu name and the translations of a check-in's headsign."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("cities", sa.Column("urdu_name", sa.Text(), nullable=True))
    op.add_column(
        "trip_check_ins",
        sa.Column("headsign_translations", postgresql.JSONB(), server_default="{}", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("trip_check_ins", "headsign_translations")
    op.drop_column("cities", "urdu_name")
