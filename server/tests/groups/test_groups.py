import pytest

from tests.support.accounts import create_account_client
from tests.support.clients import get_error


def test_creator_becomes_admin(anonymous):
    member = create_account_client(anonymous).post("/groups", {"name": "Park"}).json["member"]

    assert (member["role"], member["isAdmin"]) == ("staff", True)


def test_member_cannot_create_a_second_group(staff):
    assert get_error(staff.post("/groups", {"name": "Second"})) == (409, "already_member")


def test_conference_url_must_be_https(admin):
    response = admin.patch("/group", {"conferenceUrl": "http://meet.example.com/care"})

    assert list(response.json["fields"]) == ["conferenceUrl"]


def test_conference_url_is_sent_to_staff_only(admin, staff, patient):
    admin.patch("/group", {"conferenceUrl": "https://meet.example.com/care"})

    assert staff.get("/group").json["conferenceUrl"] == "https://meet.example.com/care"
    assert "conferenceUrl" not in patient.get("/group").json


@pytest.mark.parametrize(
    "phone_number", ["０３ー１２３４ー５６７８", "\u202a03\u20111234\u20115678\u202c"], ids=ascii
)
def test_phone_number_is_normalized(admin, phone_number):
    response = admin.patch("/group", {"phoneNumber": phone_number})

    assert response.json["phoneNumber"] == "03-1234-5678"
