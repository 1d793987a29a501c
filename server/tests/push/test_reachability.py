import pytest

from tests.support.clients import get_error
from tests.support.push import register_push


def get_status(admin, client):
    statuses = {row["member"]["id"]: row["status"] for row in admin.get("/push/reachability").json}
    return statuses[client.member_id]


def open_and_close_stream(client, push_token):
    client.get("/push/stream", headers={"Authorization": f"Bearer {push_token}"}).close()


@pytest.mark.parametrize(
    ("settings", "expected_status"),
    [
        ({}, "reachable"),
        ({"canUseFullScreen": False}, "restricted"),
        ({"isBatteryExempt": False}, "restricted"),
        ({"canNotify": False}, "notificationsOff"),
    ],
)
def test_status_follows_the_reported_settings(admin, staff, settings, expected_status):
    register_push(staff, **settings)

    assert get_status(admin, staff) == expected_status


def test_iphone_is_email_only(group, admin):
    assert get_status(admin, group.add_staff(platform="ios")) == "emailOnly"


def test_member_without_a_device_is_signed_out(admin, staff):
    staff.post("/auth/logout")

    assert get_status(admin, staff) == "signedOut"


def test_device_that_never_opens_its_stream_is_disconnected(admin, staff, advance_time):
    register_push(staff)

    advance_time(minutes=1)

    assert get_status(admin, staff) == "disconnected"


def test_device_is_disconnected_once_its_next_stream_is_overdue(admin, staff, advance_time):
    open_and_close_stream(staff, register_push(staff))

    advance_time(minutes=5, seconds=59)
    assert get_status(admin, staff) == "reachable"

    advance_time(seconds=1)
    assert get_status(admin, staff) == "disconnected"


def test_new_report_keeps_the_device_connected(admin, staff, advance_time):
    open_and_close_stream(staff, register_push(staff, canNotify=False))
    advance_time(minutes=2)

    register_push(staff)

    assert get_status(admin, staff) == "reachable"


def test_member_has_the_status_of_their_best_device(group, admin, staff):
    register_push(staff, canNotify=False)
    register_push(group.add_session(staff.member_id))

    assert get_status(admin, staff) == "reachable"


def test_list_holds_only_the_staff_of_the_group(admin, patient, other_group):
    register_push(patient)
    register_push(other_group.admin)

    rows = admin.get("/push/reachability").json

    assert [row["member"]["id"] for row in rows] == [admin.member_id]


def test_list_requires_admin_access(staff):
    assert get_error(staff.get("/push/reachability")) == (403, "forbidden")


def test_only_a_changed_report_is_announced(admin, staff):
    socket = admin.connect_socket()

    register_push(staff)
    register_push(staff)
    register_push(staff, canNotify=False)

    assert socket.receive_events("resource:change").count({"resource": "reachability"}) == 2


def test_wakeable_filter_finds_a_member_beyond_the_first_page(group, admin, staff):
    register_push(staff, canNotify=False)
    zoe = group.add_staff("Zoe")
    register_push(zoe, isBatteryExempt=False)

    [row] = admin.get("/push/reachability?isWakeable=true&limit=1").json

    assert row["member"]["id"] == zoe.member_id
