from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import requests

from kinbell.calls.models import Call
from tests.support.live_server import TIMEOUT_SECONDS, run_live_server
from tests.support.nurse_calls import fetch_nurse_call


def test_ten_simultaneous_presses_on_two_servers_give_one_call(
    environment, button, admin, patient, database
):
    def post_press(server):
        return requests.post(
            f"{server.url}/ingest/events",
            json={
                "deviceId": button.device["externalId"],
                "event": "press",
                "eventId": uuid4().hex,
            },
            headers={"Authorization": f"Bearer {button.gateway.token}"},
            timeout=TIMEOUT_SECONDS,
        ).status_code

    with (
        run_live_server(environment) as first_server,
        run_live_server(environment) as second_server,
    ):
        first_server.connect_registered_socket(patient)
        staff_socket = second_server.connect_registered_socket(admin)
        with ThreadPoolExecutor(10) as executor:
            status_codes = list(executor.map(post_press, [first_server, second_server] * 5))
        ringing_call = staff_socket.wait_for_event("call:invite")

    assert status_codes == [200] * 10
    assert str(database.fetch_one(Call).id) == ringing_call["id"]
    assert fetch_nurse_call(admin)["pressCount"] == 10
