"""A poll in every web process that enforces deadlines when Celery or Redis is down."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from flask import Flask
from gevent import sleep
from sqlalchemy import func, select, true

from kinbell.clock import get_current_time
from kinbell.extensions import db, socketio
from kinbell.transactions import commit_separately

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
STALL_TIMEOUT = timedelta(seconds=30)
LOCK_TIMEOUT = "500ms"

_handlers: list[Callable[[], None]] = []
_completion_times: dict[Callable[[], None], datetime] = {}


def deadline_handler(handler: Callable[[], None]) -> Callable[[], None]:
    """Run `handler` on every poll. It must be idempotent: all web processes run it."""
    _handlers.append(handler)
    return handler


def set_lock_timeout() -> None:
    """Make the current transaction fail if it waits for a lock for `LOCK_TIMEOUT`."""
    db.session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, true())))


@contextmanager
def commit_unless_locked(action: str) -> Iterator[None]:
    """Like `commit_separately`, but leaves a locked group to the next poll, to delay no other."""
    with commit_separately(action):
        set_lock_timeout()
        yield


def get_deadline_handlers() -> list[Callable[[], None]]:
    return list(_handlers)


def start_deadline_polls(app: Flask) -> None:
    """Give each handler its own loop, so that a slow one delays no ring deadline or heartbeat."""
    for handler in _handlers:
        _completion_times[handler] = get_current_time()
        socketio.start_background_task(_poll_forever, app, handler)


def run_deadline_handler(app: Flask, handler: Callable[[], None]) -> None:
    try:
        with app.app_context():
            handler()
    except Exception:
        logger.exception("Deadline handler %s failed.", handler.__name__)
    _completion_times[handler] = get_current_time()


def is_deadline_poll_running() -> bool:
    stalled_at = get_current_time() - STALL_TIMEOUT
    return all(_completion_times.get(handler, stalled_at) > stalled_at for handler in _handlers)


def _poll_forever(app: Flask, handler: Callable[[], None]) -> None:
    while True:
        run_deadline_handler(app, handler)
        sleep(POLL_INTERVAL_SECONDS)
