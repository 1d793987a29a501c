"""Track the emergency whose press waits for a call-back to connect."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("calls", sa.Column("pending_emergency_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("calls", "pending_emergency_id")
