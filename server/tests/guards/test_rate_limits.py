from uuid import uuid4

import pytest

from tests.support.devices import count_presses
from tests.support.groups import DEVICE
from tests.support.nurse_calls import Button

WRONG_CODE = "AAA-AAA-AAA"
NEW_PASSWORD = "another long password"


def count_requests_before_refusal(send_request, limit):
    """`send_request` takes the request's index."""
    return [send_request(index).status_code for index in range(limit + 1)].index(429)


def build_reset_request(email):
    return {"email": email, "code": WRONG_CODE, "password": NEW_PASSWORD, "device": DEVICE}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/login", {"code": WRONG_CODE, "device": DEVICE}),
        ("POST", "/invites/lookup", {"code": WRONG_CODE}),
        ("POST", "/auth/password-reset", build_reset_request("dana@example.com")),
        ("PUT", "/auth/password", {"currentPassword": "wrong", "newPassword": NEW_PASSWORD}),
        ("POST", "/auth/account-deletion", {"password": "wrong"}),
    ],
)
def test_an_address_gets_20_wrong_guesses(admin, method, path, body):
    assert count_requests_before_refusal(lambda _: admin.send_request(method, path, body), 20) == 20


def test_forwarded_for_header_does_not_reset_a_limit(anonymous):
    def look_up_code(index):
        headers = {"X-Forwarded-For": f"192.0.2.{index}"}
        return anonymous.post("/invites/lookup", json={"code": WRONG_CODE}, headers=headers)

    assert count_requests_before_refusal(look_up_code, 20) == 20


def test_an_account_gets_30_wrong_passwords_from_all_addresses(anonymous, staff):
    def log_in(index):
        body = {"email": staff.email, "password": "wrong", "device": DEVICE}
        address = {"REMOTE_ADDR": f"192.0.2.{index}"}
        return anonymous.post("/auth/login", json=body, environ_base=address)

    assert count_requests_before_refusal(log_in, 30) == 30


def test_an_address_requests_60_mails(anonymous):
    def request_code(_index):
        return anonymous.post("/auth/reset-codes", json={"email": "dana@example.com"})

    assert count_requests_before_refusal(request_code, 60) == 60


def test_an_address_creates_200_invites(admin):
    assert count_requests_before_refusal(lambda _: admin.post("/invites", {}), 200) == 200


def test_a_member_starts_600_uploads(admin):
    path = f"/media?kind=photo&clientId={uuid4()}"

    assert count_requests_before_refusal(lambda _: admin.post(path), 600) == 600


def test_a_session_sends_600_of_one_command(admin, advance_time):
    socket = admin.connect_socket()

    codes = [socket.send_command("stroke")["error"]["code"] for _ in range(601)]

    assert codes.index("rate_limited") == 600
    assert socket.send_command("call:answer")["error"]["code"] == "invalid_input"


def test_press_is_accepted_from_an_address_that_exceeded_its_limits(admin, patient, database):
    button = Button(admin, patient)
    for _ in range(21):
        admin.post("/invites/lookup", {"code": WRONG_CODE})
        admin.post("/ingest/events", {})

    button.press()
    patient.post("/bluetooth-button/presses", {"pressId": str(uuid4()), "label": "Shutter"})

    assert count_presses(database) == 2
