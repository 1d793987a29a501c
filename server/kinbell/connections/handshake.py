"""Accepting or refusing a connecting socket."""

import logging

from flask_socketio import ConnectionRefusedError
from gevent.lock import BoundedSemaphore

from kinbell.auth.sessions import parse_session_token
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Access, Actor, authorize_session
from kinbell.pools import use_socket_pool

logger = logging.getLogger(__name__)

MAX_CONCURRENT_COUNT = 5
QUEUE_TIMEOUT_SECONDS = 3

_semaphore = BoundedSemaphore(MAX_CONCURRENT_COUNT)


def authenticate_socket(auth: object) -> Actor:
    """Check the handshake's `auth.token`, a few at a time. A client retries after "unavailable"."""
    if not _semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ConnectionRefusedError("unavailable")
    try:
        return _authorize_token(auth.get("token") if isinstance(auth, dict) else None)
    except ApiError as error:
        raise ConnectionRefusedError("unauthorized") from error
    except Exception as error:
        logger.exception("Could not authenticate a socket.")
        raise ConnectionRefusedError("unavailable") from error
    finally:
        _semaphore.release()


def _authorize_token(token: object) -> Actor:
    use_socket_pool()
    actor = authorize_session(parse_session_token(token), Access.MEMBER)
    db.session.commit()
    return actor
