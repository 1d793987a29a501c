from uuid import UUID

from kinbell.presence.queries import list_member_devices
from tests.support.clients import get_error
from tests.support.push import list_pushes, register_push


def is_pushable(database, client):
    with database.begin_transaction():
        return bool(list_member_devices([UUID(client.member_id)]))


def test_member_is_pushable_only_after_registering(database, staff):
    assert not is_pushable(database, staff)

    register_push(staff)

    assert is_pushable(database, staff)


def test_registering_again_keeps_the_token(staff):
    assert register_push(staff) == register_push(staff, canNotify=False)


def test_each_device_has_its_own_token(group, staff):
    assert register_push(staff) != register_push(group.add_session(staff.member_id))


def test_iphone_gets_no_token(group):
    assert register_push(group.add_staff(platform="ios")) is None


def test_signed_out_member_is_not_pushable(database, staff):
    register_push(staff)

    staff.post("/auth/logout")

    assert not is_pushable(database, staff)


def test_push_token_is_not_a_session_token(anonymous, staff):
    headers = {"Authorization": f"Bearer {register_push(staff)}"}

    assert get_error(anonymous.get("/members", headers=headers)) == (401, "unauthorized")


def test_session_token_does_not_open_the_stream(staff):
    register_push(staff)

    assert get_error(staff.get("/push/stream")) == (401, "unauthorized")


def test_missing_token_does_not_match_a_device_without_one(anonymous, group):
    register_push(group.add_staff(platform="ios"))

    assert get_error(anonymous.get("/push/stream")) == (401, "unauthorized")


def test_test_alert_is_sent_after_a_delay(database, staff, enqueued_tasks):
    staff.post(f"/members/{staff.member_id}/pushes", {"kind": "test"})

    [(task, args, options)] = enqueued_tasks
    task(*args)

    assert options == {"countdown": 5}
    assert list_pushes(database, staff) == [{"kind": "test"}]


def test_test_alert_to_another_member_is_refused(admin, staff):
    response = admin.post(f"/members/{staff.member_id}/pushes", {"kind": "test"})

    assert get_error(response) == (404, "not_found")


def test_client_cannot_send_an_alert(staff):
    response = staff.post(f"/members/{staff.member_id}/pushes", {"kind": "alert"})

    assert get_error(response) == (422, "invalid_input")
