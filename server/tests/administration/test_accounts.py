import pytest

from kinbell.groups.models import Group
from tests.support.accounts import (
    NEW_PASSWORD,
    change_password,
    log_in,
    request_reset_code,
    reset_password,
)
from tests.support.clients import get_error
from tests.support.groups import PASSWORD


@pytest.fixture
def reset_code(anonymous, staff, mail_gateway):
    return request_reset_code(anonymous, staff.email, mail_gateway)


def test_reset_sets_the_new_password(anonymous, staff, reset_code):
    reset_password(anonymous, staff.email, reset_code)

    assert log_in(anonymous, staff.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_existing_sessions(anonymous, staff, reset_code):
    reset_password(anonymous, staff.email, reset_code)

    assert staff.get("/auth/me").status_code == 401


def test_reset_code_works_once(anonymous, staff, reset_code):
    reset_password(anonymous, staff.email, reset_code)

    assert reset_password(anonymous, staff.email, reset_code).status_code == 403


def test_reset_code_expires(anonymous, staff, reset_code, advance_time):
    advance_time(minutes=31)

    assert reset_password(anonymous, staff.email, reset_code).status_code == 403


def test_reset_code_does_not_apply_to_another_account(anonymous, admin, reset_code):
    assert reset_password(anonymous, admin.email, reset_code).status_code == 403


def test_reset_request_does_not_reveal_an_unknown_address(anonymous):
    response = anonymous.post("/auth/reset-codes", json={"email": "unknown@example.com"})

    assert response.status_code == 204


def test_password_change_requires_the_current_password(staff):
    assert get_error(change_password(staff, "wrong password")) == (403, "wrong_password")


def test_password_change_revokes_only_the_other_sessions(group, staff):
    second_device = group.add_session(staff.member_id)

    change_password(staff)

    assert staff.get("/auth/me").status_code == 200
    assert second_device.get("/auth/me").status_code == 401


def test_deleted_account_cannot_sign_in(anonymous, staff):
    staff.post("/auth/account-deletion", {"password": PASSWORD})

    assert log_in(anonymous, staff.email).status_code == 401


def test_deleting_the_only_member_deletes_the_group(admin, database):
    admin.post("/auth/account-deletion", {"password": PASSWORD})

    assert database.fetch_all(Group) == []


def test_last_admin_of_a_group_with_members_cannot_delete_their_account(admin, patient):
    response = admin.post("/auth/account-deletion", {"password": PASSWORD})

    assert get_error(response) == (409, "last_admin")
