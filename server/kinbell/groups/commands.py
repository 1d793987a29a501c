"""Socket commands: events from a client that are authorized, validated and acknowledged."""

import logging
from collections.abc import Callable
from typing import Any

from flask import request
from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from marshmallow import Schema, ValidationError
from sqlalchemy.exc import OperationalError

from kinbell.errors import ApiError, DatabaseUnavailableError, InvalidInputError, RateLimitError
from kinbell.extensions import socketio
from kinbell.groups.access import Access, authorize_session
from kinbell.groups.queries import lock_group
from kinbell.pools import GroupSemaphores, use_socket_pool
from kinbell.priority import wait_for_urgent_work
from kinbell.realtime.ordering import run_in_order

logger = logging.getLogger(__name__)

Handler = Callable[..., Any]

# Keys of the socket's WSGI environment, set by its handshake.
SESSION_ID_KEY = "kinbell.session_id"
GROUP_ID_KEY = "kinbell.group_id"
# Counted per session and event name, so that one busy event cannot block another.
COMMAND_RATE_LIMIT = parse("600 per 10 seconds")

_rate_limiter = FixedWindowRateLimiter(MemoryStorage())
_group_semaphores = GroupSemaphores()
# Locking commands queue here and not in PostgreSQL, where a press would wait behind all of them.
_locking_semaphores = GroupSemaphores(max_count=1)


def socket_command(
    event: str,
    schema_class: type[Schema],
    access: Access = Access.MEMBER,
    *,
    locks_group: bool = False,
) -> Callable[[Handler], Handler]:
    """Handle `event` by calling `handler(actor, **fields)`.

    The acknowledgement is `{"result": <return value>}` or `{"error": {code, message}}`.
    Set `locks_group` if `handler` takes the group lock: taking it first saves reloading `actor`.
    """
    schema = schema_class()
    semaphores = _locking_semaphores if locks_group else _group_semaphores

    def register_handler(handler: Handler) -> Handler:
        def run_command(payload: Any) -> Any:
            session_id, group_id = request.environ[SESSION_ID_KEY], request.environ[GROUP_ID_KEY]
            if not _rate_limiter.hit(COMMAND_RATE_LIMIT, str(session_id), event):
                raise RateLimitError(str(COMMAND_RATE_LIMIT))
            use_socket_pool()
            with semaphores[group_id]:
                wait_for_urgent_work()
                if locks_group:
                    lock_group(group_id)
                actor = authorize_session(session_id, access)
                return handler(actor, **schema.load({} if payload is None else payload))

        @socketio.on(event)
        def acknowledge_command(payload: Any = None, *_extra_arguments: Any) -> dict[str, Any]:
            try:
                with run_in_order(request.sid):  # type: ignore[attr-defined]
                    return {"result": run_command(payload)}
            except Exception as error:
                return {"error": _convert_exception(event, error).to_dict()}

        return handler

    return register_handler


def _convert_exception(event: str, error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return InvalidInputError(error.normalized_messages())
    logger.error("Socket command %s failed.", event, exc_info=error)
    if isinstance(error, OperationalError):
        return DatabaseUnavailableError()
    return ApiError("internal_server_error", "The command failed on the server.", 500)
