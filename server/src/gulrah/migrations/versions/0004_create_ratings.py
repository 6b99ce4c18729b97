"""Create the tables of safety ratings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "area_summaries",
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("column_index", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("score_sum", sa.Integer(), nullable=False),
        sa.Column("tag_counts", postgresql.JSONB(), nullable=False),
        sa.Column("last_rated_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("row_index", "column_index", name=op.f("pk_area_summaries")),
    )
    op.create_table(
        "rating_receipts",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", "request_id", name=op.f("pk_rating_receipts")),
    )
    op.create_table(
        "safety_ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("column_index", sa.Integer(), nullable=False),
        sa.Column("score", sa.SmallInteger(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("rated_on", sa.Date(), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_safety_ratings_score_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_safety_ratings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_ratings")),
        sa.UniqueConstraint(
            "user_id",
            "row_index",
            "column_index",
            name=op.f("uq_safety_ratings_user_id_row_index_column_index"),
        ),
    )


def downgrade() -> None:
    op.drop_table("safety_ratings")
    op.drop_table("rating_receipts")
    op.drop_table("area_summaries")
