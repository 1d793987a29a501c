"""A poll in every web process that enforces deadlines when Celery or Redis is down."""

import logging
from collections.abc import Callable

from flask import Flask

from kinbell.extensions import socketio

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1

_handlers: list[Callable[[], None]] = []


def deadline_handler(handler: Callable[[], None]) -> Callable[[], None]:
    """Run `handler` on every poll. It must be idempotent: all web processes run it."""
    _handlers.append(handler)
    return handler


def get_deadline_handlers() -> list[Callable[[], None]]:
    return list(_handlers)


def poll_deadlines(app: Flask) -> None:
    while True:
        for handler in _handlers:
            try:
                with app.app_context():
                    handler()
            except Exception:
                logger.exception("Deadline handler %s failed.", handler.__name__)
        socketio.sleep(POLL_INTERVAL_SECONDS)
