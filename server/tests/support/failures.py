"""Injected failures."""

from contextlib import contextmanager

from sqlalchemy import text


def fail_once(function=lambda *_args, **_kwargs: None):
    """Return a function that raises on its first call, and then calls `function`."""
    errors = [RuntimeError("Simulated failure.")]

    def call_function(*args, **kwargs):
        if errors:
            raise errors.pop()
        return function(*args, **kwargs)

    return call_function


def refuse_writes(database, table_name, condition="true"):
    """Make PostgreSQL refuse to insert or update the rows that match the SQL `condition`."""
    action = f"ADD CONSTRAINT refused CHECK (NOT ({condition})) NOT VALID"
    return _change_schema(
        database,
        change_sql=f"ALTER TABLE {table_name} {action}",
        revert_sql=f"ALTER TABLE {table_name} DROP CONSTRAINT refused",
    )


def hide_table(database, table_name):
    """Make every statement that names `table_name` fail."""
    return _change_schema(
        database,
        change_sql=f"ALTER TABLE {table_name} RENAME TO hidden",
        revert_sql=f"ALTER TABLE hidden RENAME TO {table_name}",
    )


@contextmanager
def _change_schema(database, change_sql, revert_sql):
    with database.begin_transaction() as session:
        session.execute(text(change_sql))
    try:
        yield
    finally:
        with database.begin_transaction() as session:
            session.execute(text(revert_sql))
