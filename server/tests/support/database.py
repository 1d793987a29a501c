"""A PostgreSQL database that exists for one test run."""

import os
from contextlib import contextmanager
from uuid import UUID, uuid4

import psycopg
from sqlalchemy import Engine, event, make_url, select, text

from kinbell.extensions import db
from kinbell.groups.models import Group

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
COUNT_LOCK_WAITERS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    name = f"kinbell_test_{uuid4().hex[:12]}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


class Database:
    """Reads and writes rows in sessions of its own, as another process would."""

    def __init__(self, app):
        self.app = app

    @contextmanager
    def begin_transaction(self):
        with self.app.app_context():
            yield db.session
            db.session.commit()

    @contextmanager
    def lock_group(self, group):
        with self.begin_transaction() as session:
            session.get(Group, UUID(group.id), with_for_update=True)
            yield

    @contextmanager
    def record_statements(self):
        """Yield the list of SQL statements that the application executes in the block."""
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)

    def count_lock_waiters(self):
        with self.begin_transaction() as session:
            return session.scalar(COUNT_LOCK_WAITERS)

    def insert_row(self, row):
        with self.begin_transaction() as session:
            session.add(row)
        return row

    def fetch_all(self, model, **filters):
        with self.begin_transaction() as session:
            return session.scalars(select(model).filter_by(**filters)).unique().all()

    def fetch_one(self, model, **filters):
        [row] = self.fetch_all(model, **filters)
        return row

    def delete_all_rows(self):
        # One statement, so that foreign keys are checked only after every table is empty.
        deletions = ", ".join(f"_{name} AS (DELETE FROM {name})" for name in db.metadata.tables)
        with self.begin_transaction() as session:
            # A live server locks a group before its rows; the opposite order can deadlock.
            session.execute(select(Group.id).with_for_update())
            session.execute(text(f"WITH {deletions} SELECT 1"))
