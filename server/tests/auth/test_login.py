import pytest

from tests.support.accounts import log_in, log_in_with_code, sign_up
from tests.support.clients import Client, get_error


def test_login_returns_the_member(anonymous, staff):
    assert log_in(anonymous, staff.email).json["member"]["id"] == staff.member_id


@pytest.mark.parametrize("email", [" Dana@Example.com ", "ｄａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_address_matches_as_people_type_it(anonymous, email):
    sign_up(anonymous)

    assert log_in(anonymous, email).status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_error(anonymous, staff):
    wrong_password = log_in(anonymous, staff.email, "wrong password")
    unknown_address = log_in(anonymous, "unknown@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.json == wrong_password.json


def test_code_guesses_are_rate_limited(anonymous):
    for _ in range(20):
        log_in_with_code(anonymous, "AAA-AAA-AAA")

    assert get_error(log_in_with_code(anonymous, "AAA-AAA-AAA")) == (429, "rate_limited")


def test_successful_logins_are_not_rate_limited(anonymous, staff):
    statuses = {log_in(anonymous, staff.email).status_code for _ in range(35)}

    assert statuses == {200}


def test_altered_token_is_refused(app, staff):
    assert get_error(Client(app, staff.token[:-4]).get("/auth/me")) == (401, "unauthorized")


def test_idle_staff_session_expires(staff, advance_time):
    advance_time(days=181)

    assert staff.get("/auth/me").status_code == 401


def test_staff_session_renews_in_use(staff, advance_time):
    advance_time(days=100)
    staff.get("/auth/me")

    advance_time(days=100)

    assert staff.get("/auth/me").status_code == 200


def test_patient_session_does_not_expire(patient, advance_time):
    advance_time(days=1000)

    assert patient.get("/auth/me").status_code == 200
