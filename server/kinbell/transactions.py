"""State and callbacks scoped to the current database transaction."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from kinbell.extensions import db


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


@event.listens_for(db.session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop("commit_callbacks", []):
            callback()


@event.listens_for(db.session, "after_transaction_end")
def _discard_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
