"""Reading request bodies, while holding no database connection: a client can be slow."""

from contextlib import suppress
from typing import Any

import gevent
from flask import Request, Response, request

from kinbell.extensions import db

DRAIN_TIMEOUT_SECONDS = 3
DRAIN_CHUNK_BYTES = 64 * 1024


class SizeLimitedRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # Werkzeug truncates a chunked body at the size limit, and raises 413 only on the next read.
        self.stream.read(1)
        return data


def buffer_json_body() -> None:
    """Receive the body before authorization begins the request's transaction."""
    if request.is_json:
        request.get_data()


def drain_refused_body(response: Response) -> Response:
    """Before an error `response`, discard the unread body for up to DRAIN_TIMEOUT_SECONDS.

    A proxy resets a request that is answered before its body has arrived, and a client that is
    still sending then reports a connection error instead of the response.
    """
    if response.status_code >= 400:
        # The failed view may still hold the group lock.
        db.session.close()
        # OSError covers the timeout and a client that has disconnected.
        with suppress(OSError), gevent.Timeout(DRAIN_TIMEOUT_SECONDS, TimeoutError):
            while request.input_stream.read(DRAIN_CHUNK_BYTES):
                # Reading from a fast client never blocks, so nothing else would run.
                gevent.sleep()
    return response
