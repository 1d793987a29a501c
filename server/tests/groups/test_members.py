from kinbell.groups import members
from tests.support.clients import get_error


def list_member_ids(client):
    return {member["id"] for member in client.get("/members").json}


def test_staff_list_only_their_own_group(admin, patient, other_group):
    assert list_member_ids(admin) == {admin.member_id, patient.member_id}


def test_patient_does_not_list_other_patients(group, admin, patient):
    group.add_patient("Edith Moore")

    assert list_member_ids(patient) == {admin.member_id, patient.member_id}


def test_patient_reads_only_the_profile_of_staff(admin, patient):
    [_own_record, staff_record] = patient.get("/members").json

    assert set(staff_record) == {"id", "groupId", "role", "displayName", "avatarId", "avatarUrl"}


def test_entry_notes_keep_their_line_breaks(staff, patient):
    response = staff.patch(f"/members/{patient.member_id}", {"entryNotes": "Side door\r\nKey 42 "})

    assert response.json["entryNotes"] == "Side door\nKey 42"


def test_non_admin_cannot_edit_other_staff(admin, staff):
    response = staff.patch(f"/members/{admin.member_id}", {"displayName": "Changed"})

    assert get_error(response) == (403, "forbidden")


def test_patient_cannot_edit_another_patient(group, patient):
    other_patient = group.add_patient("Edith Moore")

    response = patient.patch(f"/members/{other_patient.member_id}", {"clockStyle": "analog"})

    assert get_error(response) == (404, "not_found")


def test_profile_update_cannot_grant_admin_rights(staff):
    response = staff.patch(f"/members/{staff.member_id}", {"isAdmin": True})

    assert get_error(response) == (422, "invalid_input")


def test_member_limit_is_enforced(admin, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 1)

    response = admin.post("/invites", {"role": "patient", "displayName": "Edith Moore"})

    assert get_error(response) == (409, "group_full")
