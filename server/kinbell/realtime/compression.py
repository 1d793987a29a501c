"""WSGI middleware that turns off WebSocket compression."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def decline_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Drop a client's offer of permessage-deflate, which simple-websocket always accepts.

    Compression keeps a zlib stream for each socket, and compresses a ring once per recipient.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
