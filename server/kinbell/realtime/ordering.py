"""Running a socket's commands one at a time, in order of arrival.

An ICE candidate must not overtake its offer. Socket.IO's `async_handlers=False` also ensures that,
but then reads a pong only after the earlier commands, and drops a socket whose commands are slow.
"""

from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from gevent.event import Event

from kinbell.errors import RateLimitError

MAX_PENDING_COUNT = 200

# For each socket, the completion events of its running and waiting commands, oldest first.
_completions_by_socket_id: dict[str, deque[Event]] = {}


@contextmanager
def run_in_order(socket_id: str) -> Iterator[None]:
    """Wait for the socket's earlier commands. Enter it before anything that can yield."""
    completions = _completions_by_socket_id.setdefault(socket_id, deque())
    if len(completions) >= MAX_PENDING_COUNT:
        raise RateLimitError(f"{MAX_PENDING_COUNT} unacknowledged commands")
    completions.append(Event())
    if len(completions) > 1:
        completions[-2].wait()
    try:
        yield
    finally:
        completions.popleft().set()
        if not completions:
            del _completions_by_socket_id[socket_id]


def call_after_commands(socket_id: str, callback: Callable[[], object]) -> None:
    """Call `callback`, which must not block, once the socket's pending commands have run."""
    if completions := _completions_by_socket_id.get(socket_id):
        completions[-1].rawlink(lambda _event: callback())
    else:
        callback()
