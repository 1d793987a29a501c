from tests.support.devices import add_device


def list_recipients(admin):
    return [route["staffIds"] for route in admin.get("/nurse-routes").json]


def test_one_request_replaces_every_route(admin, staff, patient):
    routed_device = add_device(admin, patient, "nurseCall")
    add_device(admin, patient, "nurseCall")
    admin.put(f"/nurse-routes/{routed_device['id']}", {"staffIds": [admin.member_id]})

    admin.put("/nurse-routes", {"staffIds": [staff.member_id]})

    assert list_recipients(admin) == [[staff.member_id], [staff.member_id]]


def test_other_groups_routes_are_unchanged(admin, other_group):
    add_device(other_group.admin, other_group.add_patient(), "nurseCall")

    admin.put("/nurse-routes", {"staffIds": [admin.member_id]})

    assert list_recipients(other_group.admin) == [[]]
