"""Periodic deletion of rows that are no longer needed."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, delete, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db

CLEANUP_INTERVAL = timedelta(hours=1)
BATCH_SIZE = 5000

cleanup_task = periodic_task(CLEANUP_INTERVAL.total_seconds())


def delete_expired_rows(
    time_column: InstrumentedAttribute[Any], lifetime: timedelta, *conditions: ColumnElement[bool]
) -> None:
    """Delete the matching rows whose `time_column` is older than `lifetime`, and commit.

    It takes no group lock. A locked row is left for the next run, because waiting for it could
    deadlock with a transaction that holds one.
    """
    table = time_column.table
    expired_keys = (
        select(*table.primary_key)
        .where(time_column < get_current_time() - lifetime, *conditions)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = delete(table).where(tuple_(*table.primary_key).in_(expired_keys))
    while db.session.connection().execute(statement).rowcount:
        db.session.commit()
