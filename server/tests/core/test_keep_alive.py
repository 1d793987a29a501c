import time
from contextlib import closing
from http.client import HTTPConnection

from tests.support.live_server import run_live_server

# Gunicorn's default closes an idle connection after 2 seconds.
IDLE_SECONDS = 3


def test_idle_connection_accepts_another_request(environment):
    with (
        run_live_server(environment) as server,
        closing(HTTPConnection(server.url.removeprefix("http://"))) as connection,
    ):
        connection.request("GET", "/health/live")
        connection.getresponse().read()
        time.sleep(IDLE_SECONDS)

        connection.request("GET", "/health/live")

        assert connection.getresponse().status == 204
