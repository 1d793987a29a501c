import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kinbell.extensions import db
from tests.support.devices import add_device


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
