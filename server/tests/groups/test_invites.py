from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import create_account_client, log_in_with_code
from tests.support.clients import get_error
from tests.support.mail import extract_code


@pytest.fixture
def patient_code(admin):
    return admin.post("/invites", {"role": "patient", "displayName": "Edith Moore"}).json["code"]


@pytest.fixture
def staff_code(admin):
    return admin.post("/invites", {"role": "staff"}).json["code"]


def join_group(anonymous, group_id, code, role="staff"):
    client = create_account_client(anonymous)
    return client.post(f"/groups/{group_id}/join", {"code": code, "role": role})


def convert_to_full_width(text):
    return "".join(chr(ord(character) + 0xFEE0) for character in text)


def test_patient_code_signs_a_device_in_without_an_account(anonymous, patient_code):
    login = log_in_with_code(anonymous, patient_code).json

    assert login["member"]["displayName"] == "Edith Moore"
    assert login["account"] is None


@pytest.mark.parametrize(
    "transform",
    [str.lower, convert_to_full_width, lambda code: code.replace("-", " ー ")],
    ids=["lower case", "full width", "other separators"],
)
def test_code_matches_as_people_type_it(anonymous, patient_code, transform):
    assert log_in_with_code(anonymous, transform(patient_code)).status_code == 200


def test_concurrent_logins_redeem_a_code_once(app, patient_code):
    def redeem_code(_index):
        return log_in_with_code(app.test_client(), patient_code).status_code

    with ThreadPoolExecutor(6) as executor:
        statuses = sorted(executor.map(redeem_code, range(6)))

    assert statuses == [200] + [404] * 5


def test_code_expires(anonymous, patient_code, advance_time):
    advance_time(days=7, seconds=1)

    assert get_error(log_in_with_code(anonymous, patient_code)) == (410, "expired_code")


def test_further_code_adds_a_device_to_the_same_patient(anonymous, admin, patient):
    code = admin.post("/invites", {"role": "patient", "patientId": patient.member_id}).json["code"]

    assert log_in_with_code(anonymous, code).json["member"]["id"] == patient.member_id


def test_staff_code_requires_an_account(anonymous, staff_code):
    assert get_error(log_in_with_code(anonymous, staff_code)) == (409, "account_required")


def test_lookup_returns_the_group_and_role(anonymous, group, staff_code):
    preview = anonymous.post("/invites/lookup", json={"code": staff_code}).json

    assert preview == {"groupId": group.id, "groupName": "Maple Home Care", "role": "staff"}


def test_joining_creates_a_staff_member_without_admin_rights(anonymous, group, staff_code):
    member = join_group(anonymous, group.id, staff_code).json["member"]

    assert (member["groupId"], member["role"], member["isAdmin"]) == (group.id, "staff", False)


def test_joining_as_a_patient_links_the_account(anonymous, group, patient_code):
    member = join_group(anonymous, group.id, patient_code, "patient").json["member"]

    assert member["displayName"] == "Edith Moore"


def test_patient_code_does_not_grant_the_staff_role(anonymous, group, patient_code):
    assert get_error(join_group(anonymous, group.id, patient_code)) == (409, "role_mismatch")


def test_code_does_not_join_another_group(anonymous, other_group, staff_code):
    assert join_group(anonymous, other_group.id, staff_code).status_code == 404


def test_invite_mail_contains_the_code(admin, mail_gateway):
    code = admin.post("/invites", {"role": "staff", "email": "ken@example.com"}).json["code"]

    [message] = mail_gateway.receive_messages()
    assert (message.recipients, extract_code(message)) == (["ken@example.com"], code)


def test_revoked_code_is_refused(anonymous, admin, patient_code):
    [invite] = admin.get("/invites").json

    admin.delete(f"/invites/{invite['id']}")

    assert get_error(log_in_with_code(anonymous, patient_code)) == (404, "invalid_code")


def test_patient_invite_requires_a_name(admin):
    assert list(admin.post("/invites", {"role": "patient"}).json["fields"]) == ["displayName"]
