"""Sending new rows and bus messages in one statement, instead of one for each table and the bus."""

from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import Executable, bindparam, insert

from kinbell.extensions import db
from kinbell.models import Base
from kinbell.realtime.bus import NOTIFY_STATEMENT, pop_notify_parameters


class _RowLayout(NamedTuple):
    model: type[Base]
    column_keys: tuple[str, ...]


def insert_and_notify(*models: type[Base]) -> None:
    """Insert the session's pending objects of `models`, and send the queued bus messages.

    Unlike a flush, this applies no Python default and copies no key from a relationship. The
    objects leave the session, so no other object may refer to them, and later changes are lost.
    """
    rows = [row for row in db.session.new if isinstance(row, models)]
    parameters: dict[str, Any] = pop_notify_parameters()
    layouts = []
    for index, row in enumerate(rows):
        values = _get_column_values(row)
        parameters |= {f"{key}_{index}": value for key, value in values.items()}
        layouts.append(_RowLayout(type(row), tuple(values)))
    db.session.connection().execute(_build_statement(*layouts), parameters)
    for row in rows:
        # Expunging a parent cascades to its children.
        if row in db.session:
            db.session.expunge(row)


def _get_column_values(row: Base) -> dict[str, Any]:
    """Omit nulls: psycopg parses a statement anew each time if it has over 50 parameters."""
    values = ((column.key, vars(row).get(column.key)) for column in row.__table__.columns)
    return {key: value for key, value in values if value is not None}


@cache
def _build_statement(*layouts: _RowLayout) -> Executable:
    """PostgreSQL checks foreign keys at the end of the statement, so any order is valid."""
    statement = NOTIFY_STATEMENT
    for index, (model, column_keys) in enumerate(layouts):
        insertion = insert(model).values({key: bindparam(f"{key}_{index}") for key in column_keys})
        statement = statement.add_cte(insertion.cte())
    return statement
