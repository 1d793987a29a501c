"""Sort and search members' names, and index the albums' photo counts."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

KATAKANA = "".join(map(chr, range(0x30A1, 0x30F7)))
HIRAGANA = "".join(map(chr, range(0x3041, 0x3097)))
LETTERS = r"regexp_replace(normalize(display_name, NFKD), '[\u0300-\u036f\s]', '', 'g')"
SEARCH_KEY = f"lower(translate({LETTERS}, '{KATAKANA}', '{HIRAGANA}') COLLATE natural_order)"


def upgrade() -> None:
    # The Japanese locale orders Latin letters as English does. `kn` compares digits as numbers.
    op.execute("CREATE COLLATION natural_order (provider = icu, locale = 'ja-u-kn-true')")
    # A new column: changing the collation of `display_name` would fail the prepared statements of
    # the processes that run during the upgrade.
    op.add_column(
        "members",
        sa.Column(
            "sort_name",
            sa.Text(collation="natural_order"),
            sa.Computed("display_name", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "members",
        sa.Column("search_key", sa.Text(), sa.Computed(SEARCH_KEY, persisted=True), nullable=False),
    )
    op.create_index(
        op.f("ix_members_group_id_role_sort_name_id"),
        "members",
        ["group_id", "role", "sort_name", "id"],
    )
    op.create_index(op.f("ix_albums_group_id_photo_count"), "albums", ["group_id", "photo_count"])


def downgrade() -> None:
    op.drop_index(op.f("ix_albums_group_id_photo_count"), table_name="albums")
    op.drop_index(op.f("ix_members_group_id_role_sort_name_id"), table_name="members")
    op.drop_column("members", "search_key")
    op.drop_column("members", "sort_name")
    op.execute("DROP COLLATION natural_order")
