"""Writes that a ring must not wait for, and whose loss in a crash a later change repairs."""

from collections.abc import Callable
from threading import BoundedSemaphore

from flask import current_app
from flask.ctx import AppContext
from gevent import sleep, spawn_later
from sqlalchemy import event
from sqlalchemy.orm import Session

from kinbell.extensions import db
from kinbell.priority import wait_for_urgent_work
from kinbell.transactions import commit_separately, get_transaction_list

Write = Callable[[], object]

# Lets the bus listener send the ring before the sender's reply is built.
REPLY_DELAY_SECONDS = 0.005
# Lets the ring reach hundreds of sockets before the deferred writes use the CPU.
BACKGROUND_DELAY_SECONDS = 0.05

# Leaves the CPU to the other presses of a burst.
_background_semaphore = BoundedSemaphore(2)


def defer_write(write: Write) -> None:
    """Call `write` at the end of this transaction, or after it if it ends in `commit_urgently`."""
    get_transaction_list("deferred_writes").append(write)


def commit_urgently() -> None:
    """Commit now, and leave the deferred writes to a transaction in the background."""
    writes = db.session.info.pop("deferred_writes", [])
    db.session.commit()
    sleep(REPLY_DELAY_SECONDS)
    spawn_later(BACKGROUND_DELAY_SECONDS, _commit_writes, current_app.app_context(), writes)


def _commit_writes(app_context: AppContext, writes: list[Write]) -> None:
    with _background_semaphore, app_context, commit_separately("commit the deferred writes"):
        wait_for_urgent_work()
        for write in writes:
            write()


# Inserted before the bus's own `before_commit` hook, which sends what these writes publish.
@event.listens_for(db.session, "before_commit", insert=True)
def _run_deferred_writes(session: Session) -> None:
    if not session.in_nested_transaction():
        for write in session.info.pop("deferred_writes", []):
            write()
