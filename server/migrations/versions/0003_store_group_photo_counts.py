"""Store each group's photo count."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "groups", sa.Column("photo_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.execute(
        "UPDATE groups SET photo_count ="
        " (SELECT coalesce(sum(albums.photo_count), 0) FROM albums WHERE group_id = groups.id)"
    )


def downgrade() -> None:
    op.drop_column("groups", "photo_count")
