"""Inserting rows of several tables in one statement, where a flush sends one for each table."""

from functools import cache

from sqlalchemy import Executable, bindparam, insert, select

from kinbell.extensions import db
from kinbell.models import Base


def insert_pending_rows(*models: type[Base]) -> None:
    """Insert the session's pending objects of `models`, and remove them from the session.

    Unlike a flush, this applies no column default and copies no key from a relationship. No object
    that stays in the session may refer to the inserted ones, and later changes to them are lost.
    """
    rows = [row for row in db.session.new if isinstance(row, models)]
    if not rows:
        return
    parameters = {
        name: getattr(row, key)
        for index, row in enumerate(rows)
        for key, name in _get_parameter_names(type(row), index).items()
    }
    db.session.connection().execute(_build_statement(*map(type, rows)), parameters)
    for row in rows:
        # Expunging a parent cascades to its children.
        if row in db.session:
            db.session.expunge(row)


@cache
def _build_statement(*models: type[Base]) -> Executable:
    """PostgreSQL checks foreign keys at the end of the statement, so any order is valid."""
    statement = select()
    for index, model in enumerate(models):
        names = _get_parameter_names(model, index)
        insertion = insert(model).values({key: bindparam(name) for key, name in names.items()})
        statement = statement.add_cte(insertion.cte())
    return statement


@cache
def _get_parameter_names(model: type[Base], row_index: int) -> dict[str, str]:
    return {column.key: f"{column.key}_{row_index}" for column in model.__table__.columns}
