"""A poll in every web process that enforces deadlines when Celery or Redis is down."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from threading import Thread

from flask import Flask, current_app
from flask.ctx import AppContext
from gevent import sleep

from kinbell.clock import get_current_time
from kinbell.extensions import db, socketio
from kinbell.transactions import commit_separately

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
STALL_TIMEOUT = timedelta(seconds=30)
MAX_WAIT_SECONDS = 0.5

_handlers: list[Callable[[], None]] = []
_completion_times: dict[Callable[[], None], datetime] = {}
_running_actions: set[str] = set()


def deadline_handler(handler: Callable[[], None]) -> Callable[[], None]:
    """Run `handler` on every poll. It must be idempotent: all web processes run it."""
    _handlers.append(handler)
    return handler


def commit_in_thread(action: str, write: Callable[[], object]) -> None:
    """Commit `write` in its own transaction, unless the same `action` is still running.

    Returns after at most `MAX_WAIT_SECONDS`, so that a locked group delays no other. The thread
    stays in the lock's queue: with a lock timeout, a busy group's deadlines would never be served.
    """

    def commit_write(app_context: AppContext) -> None:
        try:
            with app_context, commit_separately(action):
                write()
        finally:
            _running_actions.remove(action)

    # Releases the caller's connection to the thread.
    db.session.commit()
    if action not in _running_actions:
        _running_actions.add(action)
        thread = Thread(target=commit_write, args=[current_app.app_context()], daemon=True)
        thread.start()
        thread.join(MAX_WAIT_SECONDS)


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
