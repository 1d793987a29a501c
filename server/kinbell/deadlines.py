"""A poll in every web process that enforces deadlines when Celery or Redis is down."""

import logging
from collections.abc import Callable
from datetime import timedelta

from flask import Flask, current_app

from kinbell.clock import get_current_time
from kinbell.extensions import socketio

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
STALL_TIMEOUT = timedelta(seconds=30)

_handlers: list[Callable[[], None]] = []


def deadline_handler(handler: Callable[[], None]) -> Callable[[], None]:
    """Run `handler` on every poll. It must be idempotent: all web processes run it."""
    _handlers.append(handler)
    return handler


def get_deadline_handlers() -> list[Callable[[], None]]:
    return list(_handlers)


def run_deadline_handlers(app: Flask) -> None:
    for handler in _handlers:
        try:
            with app.app_context():
                handler()
        except Exception:
            logger.exception("Deadline handler %s failed.", handler.__name__)
    app.extensions["last_deadline_poll_at"] = get_current_time()


def poll_deadlines(app: Flask) -> None:
    while True:
        run_deadline_handlers(app)
        socketio.sleep(POLL_INTERVAL_SECONDS)


def is_deadline_poll_running() -> bool:
    last_poll_at = current_app.extensions.get("last_deadline_poll_at")
    return last_poll_at is not None and get_current_time() - last_poll_at < STALL_TIMEOUT
