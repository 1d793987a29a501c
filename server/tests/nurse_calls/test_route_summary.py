from tests.support.devices import add_device


def test_summary_counts_routes_and_those_that_lost_their_recipients(admin, staff, patient):
    add_device(admin, patient, "pushButton")
    add_device(admin, patient, "nurseCall")
    device = add_device(admin, patient, "nurseCall")
    admin.put(f"/nurse-routes/{device['id']}", {"staffIds": [staff.member_id]})

    admin.delete(f"/members/{staff.member_id}")

    assert admin.get("/nurse-routes/summary").json == {"routeCount": 2, "needsReviewCount": 1}
