def test_logout_revokes_only_the_current_session(group, staff):
    second_device = group.add_session(staff.member_id)

    staff.post("/auth/logout")

    sessions = second_device.get(f"/members/{staff.member_id}/sessions").json
    assert [session["id"] for session in sessions] == [second_device.session_id]


def test_admin_revokes_a_patient_session(admin, patient):
    admin.delete(f"/sessions/{patient.session_id}")

    assert patient.get("/auth/me").status_code == 401


def test_non_admin_cannot_revoke_a_patient_session(staff, patient):
    assert staff.delete(f"/sessions/{patient.session_id}").status_code == 403
