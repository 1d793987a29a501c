from uuid import UUID

import pytest

from kinbell.errors import UnauthorizedError
from kinbell.groups.access import Access, authorize_session
from kinbell.groups.invites import create_invite
from kinbell.groups.models import Member, Role
from kinbell.supervision.models import InactivityRule
from tests.support.accounts import log_in
from tests.support.clients import get_error
from tests.support.nurse_calls import Button


def test_removed_member_is_signed_out(admin, staff):
    admin.delete(f"/members/{staff.member_id}")

    assert staff.get("/members").status_code == 401


def test_removed_member_signs_in_without_a_group(anonymous, admin, staff):
    admin.delete(f"/members/{staff.member_id}")

    assert log_in(anonymous, staff.email).json["member"] is None


def test_removal_keeps_the_name_and_erases_care_details(admin, patient, database):
    admin.patch(f"/members/{patient.member_id}", {"entryNotes": "Key safe 4821"})

    admin.delete(f"/members/{patient.member_id}")

    member = database.fetch_one(Member, id=patient.member_id)
    assert (member.display_name, member.entry_notes) == ("Haru Sato", "")


def test_removal_revokes_the_invites_that_the_member_created(group, admin):
    other_admin = group.add_staff(is_admin=True)
    other_admin.post("/invites", {"role": "staff"})

    admin.delete(f"/members/{other_admin.member_id}")

    assert admin.get("/invites").json == []


def test_removal_cancels_alert_mail_to_the_member(admin, staff, patient, mail_gateway):
    Button(admin, patient).press()

    admin.delete(f"/members/{staff.member_id}")

    assert [message.recipients for message in mail_gateway.receive_messages()] == [[admin.email]]


def test_removal_deletes_the_inactivity_rule(admin, patient, database):
    admin.put(f"/patients/{patient.member_id}/inactivity-rule", {"hours": 12})

    admin.delete(f"/members/{patient.member_id}")

    assert database.fetch_all(InactivityRule) == []


def test_admin_removed_during_their_request_gets_no_invite(app, group, admin):
    other_admin = group.add_staff(is_admin=True)

    with app.app_context():
        actor = authorize_session(UUID(other_admin.session_id), Access.ADMIN)
        with app.app_context():
            admin.delete(f"/members/{other_admin.member_id}")

        with pytest.raises(UnauthorizedError):
            create_invite(actor, Role.STAFF)


def test_last_admin_cannot_leave(admin, staff):
    assert get_error(admin.delete(f"/members/{admin.member_id}")) == (409, "last_admin")


def test_last_admin_cannot_give_up_admin_rights(admin):
    response = admin.put(f"/members/{admin.member_id}/admin", {"isAdmin": False})

    assert get_error(response) == (409, "last_admin")


def test_admin_can_leave_after_naming_another(admin, staff):
    admin.put(f"/members/{staff.member_id}/admin", {"isAdmin": True})

    assert admin.delete(f"/members/{admin.member_id}").status_code == 204


def test_patient_cannot_become_admin(admin, patient):
    assert admin.put(f"/members/{patient.member_id}/admin", {"isAdmin": True}).status_code == 404
