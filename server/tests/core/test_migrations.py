import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from kinbell.extensions import db
from tests.support.devices import add_device


def fetch_column_types(database):
    statement = text(
        "SELECT table_name, column_name, udt_name, character_maximum_length, collation_name"
        " FROM information_schema.columns WHERE table_schema = 'public'"
    )
    with database.begin_transaction() as session:
        return set(session.execute(statement))


def test_migrations_match_the_models(database):
    with database.begin_transaction() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_members_of_revision_0001_become_searchable(app, admin, patient):
    device = add_device(admin, patient)

    with app.app_context():
        flask_migrate.downgrade(revision="0001")
        flask_migrate.upgrade()
        # Pooled connections hold statements that were prepared for the dropped collation.
        db.engine.dispose()

    assert admin.get("/devices?search=HARU").json == [device]


def test_columns_of_revision_0001_keep_their_types(app, database):
    """A changed type fails the prepared statements of a running process, and so a press."""
    current_types = fetch_column_types(database)

    with app.app_context():
        flask_migrate.downgrade(revision="0001")
        previous_types = fetch_column_types(database)
        flask_migrate.upgrade()
        db.engine.dispose()

    assert previous_types - current_types == set()
