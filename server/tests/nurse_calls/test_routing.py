from tests.support.calls import connect_device
from tests.support.clients import get_error
from tests.support.nurse_calls import Button, fetch_nurse_call, get_escalation, set_route
from tests.support.push import list_pushes


def fetch_route(admin):
    [route] = admin.get("/nurse-routes").json
    return route["staffIds"], route["needsReview"]


def test_nurse_call_alerts_without_a_broadcast(button, admin, patient):
    phone = connect_device(admin)
    connect_device(patient)

    button.press()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, None)
    assert phone.receive_calls() == []


def test_nurse_call_alerts_only_its_route(button, admin, staff, database, mail_gateway):
    set_route(admin, button, staff)

    button.press()

    assert fetch_nurse_call(admin)["recipients"] == [staff.member_id]
    assert [push["kind"] for push in list_pushes(database, staff)] == ["alert"]
    assert list_pushes(database, admin) == []
    assert [message.recipients for message in mail_gateway.receive_messages()] == [[staff.email]]


def test_empty_route_alerts_all_staff(button, admin, staff):
    set_route(admin, button)

    button.press()

    assert set(fetch_nurse_call(admin)["recipients"]) == {admin.member_id, staff.member_id}


def test_route_widens_to_all_staff_after_60_seconds(advance_time, button, admin, staff, database):
    set_route(admin, button, staff)
    button.press()

    advance_time(seconds=59)
    assert list_pushes(database, admin) == []
    advance_time(seconds=1)

    assert [push["kind"] for push in list_pushes(database, admin)] == ["alert"]


def test_further_press_does_not_postpone_widening(advance_time, button, admin, staff, database):
    set_route(admin, button, staff)
    button.press()
    advance_time(seconds=55)

    button.press()
    advance_time(seconds=5)

    assert [push["kind"] for push in list_pushes(database, admin)] == ["alert"]


def test_emergency_is_separate_from_an_open_nurse_call(nurse_call, admin, patient):
    Button(admin, patient).press()

    kinds = {row["kind"] for row in admin.get("/nurse-calls/recent").json}
    assert kinds == {"emergency", "nurseCall"}


def test_route_list_has_only_nurse_call_devices(button, admin, patient):
    Button(admin, patient)

    assert admin.get("/nurse-routes").json == [
        {
            "deviceId": button.id,
            "deviceLabel": "Bed cord",
            "patientId": patient.member_id,
            "patientName": "Haru Sato",
            "staffIds": [],
            "needsReview": False,
        }
    ]


def test_route_stores_each_recipient_once(button, admin, staff):
    set_route(admin, button, staff, staff)

    assert fetch_route(admin) == ([staff.member_id], False)


def test_route_refuses_anyone_but_the_groups_staff(button, admin, patient, other_group):
    for recipient in (patient, other_group.admin):
        assert get_error(set_route(admin, button, recipient)) == (404, "not_found")


def test_emergency_button_cannot_be_routed(admin, patient):
    assert get_error(set_route(admin, Button(admin, patient), admin)) == (404, "not_found")


def test_only_an_admin_of_the_group_sets_a_route(button, staff, other_group):
    assert get_error(set_route(staff, button)) == (403, "forbidden")
    assert get_error(set_route(other_group.admin, button)) == (404, "not_found")


def test_removed_member_leaves_their_routes(button, admin, staff):
    set_route(admin, button, admin, staff)

    admin.delete(f"/members/{staff.member_id}")

    assert fetch_route(admin) == ([admin.member_id], False)


def test_route_left_empty_is_flagged_until_it_is_saved(button, admin, staff):
    set_route(admin, button, staff)

    admin.delete(f"/members/{staff.member_id}")
    assert fetch_route(admin) == ([], True)

    set_route(admin, button)
    assert fetch_route(admin) == ([], False)


def test_removing_the_only_recipient_widens_at_once(advance_time, button, admin, staff, database):
    set_route(admin, button, staff)
    button.press()

    admin.delete(f"/members/{staff.member_id}")
    advance_time(seconds=1)

    assert [push["kind"] for push in list_pushes(database, admin)] == ["alert"]
