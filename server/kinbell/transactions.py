"""State and callbacks scoped to the current database transaction."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import event
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session, SessionTransaction

from kinbell.extensions import db

logger = logging.getLogger(__name__)


def get_transaction_list(key: str) -> list[Any]:
    """Return the list stored under `key`, which is discarded when the transaction ends."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    return session.info.setdefault(key, [])


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. It must not use the database."""
    get_transaction_list("commit_callbacks").append(callback)


@contextmanager
def begin_savepoint() -> Iterator[None]:
    """If the block raises, undo its writes, bus messages and callbacks, and keep earlier ones."""
    session = db.session()
    saved_state = {key: list(values) for key, values in session.info.items()}
    try:
        with session.begin_nested():
            yield
    except Exception:
        session.info.clear()
        session.info.update(saved_state)
        raise


@contextmanager
def isolate_failure(action: str) -> Iterator[None]:
    """If the block raises, undo it and log `action`. The transaction continues without it."""
    db.session.flush()
    try:
        with begin_savepoint():
            yield
    except Exception as error:
        if is_connection_lost(error):
            raise
        logger.exception("Could not %s.", action)


@contextmanager
def commit_separately(action: str) -> Iterator[None]:
    """Commit the block, or roll back and log `action`, so that a loop reaches its other items."""
    try:
        yield
        db.session.commit()
    except Exception:
        logger.exception("Could not %s.", action)
        db.session.rollback()


def is_connection_lost(error: BaseException) -> bool:
    """Whether `error` ended the whole transaction, which no savepoint survives."""
    return isinstance(error, DBAPIError) and error.connection_invalidated


def is_transient_error(error: BaseException) -> bool:
    # The group lock's idle timeout closes the connection with an InternalError.
    return is_connection_lost(error) or isinstance(error, OperationalError | PoolTimeoutError)


@event.listens_for(db.session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop("commit_callbacks", []):
            callback()


@event.listens_for(db.session, "after_transaction_end")
def _discard_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
