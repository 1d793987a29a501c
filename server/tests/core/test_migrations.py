from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kinbell.extensions import db


def test_migrations_match_the_models(database):
    with database.begin_transaction() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, db.metadata) == []
