import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from kinbell.extensions import db
from tests.support.calls import connect_device, establish_call
from tests.support.devices import add_device
from tests.support.media import add_photo, create_album


def fetch_column_types(database):
    statement = text(
        "SELECT table_name, column_name, udt_name, character_maximum_length, collation_name"
        " FROM information_schema.columns WHERE table_schema = 'public'"
    )
    with database.begin_transaction() as session:
        return set(session.execute(statement))


def repeat_upgrade(app, from_revision):
    with app.app_context():
        flask_migrate.downgrade(revision=from_revision)
        flask_migrate.upgrade()
        # Pooled connections hold statements that were prepared for the dropped objects.
        db.engine.dispose()


def test_migrations_match_the_models(database):
    with database.begin_transaction() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_members_of_revision_0001_become_searchable(app, admin, patient):
    device = add_device(admin, patient)

    repeat_upgrade(app, from_revision="0001")

    assert admin.get("/devices?search=HARU").json == [device]


def test_photos_of_revision_0002_are_counted(app, admin, patient):
    add_photo(admin, create_album(admin, patient))

    repeat_upgrade(app, from_revision="0002")

    assert admin.get("/summary").json["photoCount"] == 1


def test_calls_of_revision_0003_stay_in_history(app, admin, patient):
    phone = connect_device(admin)
    phone.end(establish_call(phone, connect_device(patient)))
    [call] = admin.get("/calls").json["items"]

    repeat_upgrade(app, from_revision="0003")

    assert admin.get("/calls").json["items"] == [call]


def test_columns_of_revision_0001_keep_their_types(app, database):
    """A changed type fails the prepared statements of a running process, and so a press."""
    current_types = fetch_column_types(database)

    with app.app_context():
        flask_migrate.downgrade(revision="0001")
        previous_types = fetch_column_types(database)
        flask_migrate.upgrade()
        db.engine.dispose()

    assert previous_types - current_types == set()
