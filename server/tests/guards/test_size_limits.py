import json
from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest
import requests

from tests.guards.matrix import PATIENT, ROUTES
from tests.support.clients import get_error
from tests.support.devices import Gateway
from tests.support.live_server import TIMEOUT_SECONDS, run_live_server, wait_until

MAX_BODY_BYTES = 256 * 1024
PRESS = json.dumps({"deviceId": "A1", "event": "press"})
MEGABYTE = bytes(1024 * 1024)


@pytest.fixture
def oversized_upload(environment, admin):
    """A connection that has sent the headers of a 31 MB photo."""
    headers = {
        "Authorization": f"Bearer {admin.token}",
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": 31 * len(MEGABYTE),
        # Makes gunicorn close after its response, as a proxy does when the body is unread.
        "Connection": "close",
    }
    with run_live_server(environment) as server:
        host, port = server.listener.getsockname()
        with closing(HTTPConnection(host, port, TIMEOUT_SECONDS)) as connection:
            connection.request("POST", f"/media?kind=photo&clientId={uuid4()}", headers=headers)
            yield connection


def test_every_json_route_refuses_a_body_over_256_kib(populated_group):
    def send_oversized_body(route):
        client = populated_group.patient if route.refusals == PATIENT else populated_group.admin
        method, url = populated_group.substitute_ids(route.target).split()
        body = "{}".ljust(MAX_BODY_BYTES + 1)
        return client.send_request(method, url, data=body, content_type="application/json")

    routes = [route for route in ROUTES if route.body is not None]

    statuses = {route.target: send_oversized_body(route).status_code for route in routes}

    assert statuses == {route.target: 413 for route in routes}


def test_body_of_exactly_256_kib_is_accepted(admin):
    response = Gateway(admin).post("/ingest/events", data=PRESS.ljust(MAX_BODY_BYTES))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "path", ["/calls", "/nurse-calls", "/albums", "/messages", "/recordings", "/camera-access-log"]
)
def test_page_has_at_most_200_items(admin, path):
    assert admin.get(f"{path}?limit=200").status_code == 200
    assert get_error(admin.get(f"{path}?limit=201")) == (422, "invalid_input")


def test_chunked_body_over_256_kib_is_refused(environment, admin):
    with run_live_server(environment) as server:
        response = requests.post(
            f"{server.url}/ingest/events",
            data=iter([PRESS.rjust(MAX_BODY_BYTES + 1).encode()]),
            headers={"Authorization": f"Bearer {Gateway(admin).token}"},
            timeout=TIMEOUT_SECONDS,
        )

    assert response.status_code == 413


def test_client_that_sends_its_whole_body_first_receives_the_limit(oversized_upload):
    for _ in range(31):
        oversized_upload.send(MEGABYTE)

    response = oversized_upload.getresponse()

    assert response.status == 413
    assert "30 MB" in json.load(response)["message"]


def test_oversized_upload_is_refused_although_its_body_is_unfinished(oversized_upload):
    oversized_upload.send(MEGABYTE)

    assert oversized_upload.getresponse().status == 413


def test_socket_message_over_256_kib_closes_the_socket(environment, admin):
    with run_live_server(environment) as server:
        socket = server.connect_socket(admin)

        socket.client.emit("call:signal", "x" * MAX_BODY_BYTES)

        wait_until(lambda: not socket.client.connected)
        assert requests.get(f"{server.url}/health/ready", timeout=TIMEOUT_SECONDS).ok
