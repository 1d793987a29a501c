import pytest

from kinbell.supervision.tasks import supervise_devices
from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device


@pytest.fixture
def gateway(admin):
    return Gateway(admin)


@pytest.fixture
def supervise_after(admin, advance_time):
    """Return a function that moves the clock, runs the task and lists the new notices' kinds."""
    socket = admin.connect_socket()

    def supervise_after(**duration):
        advance_time(**duration)
        supervise_devices()
        return [notice["kind"] for notice in socket.receive_events("notice:open")]

    return supervise_after


def set_inactivity_hours(staff, patient, hours):
    return staff.put(f"/patients/{patient.member_id}/inactivity-rule", {"hours": hours})


@pytest.mark.parametrize("kind", ["phone", "tv"])
def test_device_offline_for_5_minutes_is_reported_once(group, supervise_after, kind):
    group.add_patient(kind=kind).connect_socket().disconnect()

    assert supervise_after(seconds=299) == []
    assert supervise_after(seconds=1) == ["offline"]
    assert supervise_after(hours=1) == []


@pytest.mark.parametrize("kind", ["phone", "tv"])
def test_reconnection_resolves_the_offline_notice(group, admin, supervise_after, kind):
    patient = group.add_patient(kind=kind)
    patient.connect_socket().disconnect()
    supervise_after(minutes=5)

    patient.connect_socket()
    supervise_after(seconds=15)

    assert admin.get("/notices").json[0]["resolvedAt"]


def test_offline_tv_is_reported_while_the_phone_is_online(group, patient, supervise_after):
    patient.connect_socket()
    group.add_session(patient.member_id, kind="tv")

    assert supervise_after(minutes=5) == ["offline"]


def test_staff_and_signed_out_patients_are_not_supervised(staff, patient, supervise_after):
    staff.connect_socket().disconnect()
    patient.connect_socket().disconnect()
    patient.post("/auth/logout")

    assert supervise_after(minutes=5) == []


def test_removing_a_patient_deletes_their_notices(admin, patient, supervise_after):
    patient.connect_socket().disconnect()
    assert supervise_after(minutes=5) == ["offline"]

    admin.delete(f"/members/{patient.member_id}")

    assert admin.get("/notices").json == []


@pytest.mark.parametrize(
    ("percentages", "notice_count"), [([21], 0), ([20, 22, 19], 1), ([10, 100, 15], 2)]
)
def test_each_low_battery_is_reported_once(
    gateway, admin, patient, supervise_after, percentages, notice_count
):
    button = add_device(admin, patient)
    kinds = []
    for percent in percentages:
        gateway.send_event(button, event="heartbeat", batteryPercent=percent)
        kinds += supervise_after(minutes=1)

    assert kinds == ["lowBattery"] * notice_count


@pytest.mark.parametrize(("device_type", "hours"), [("co2", 2), ("pushButton", 48)])
def test_silent_regular_reporter_is_reported_once(
    gateway, admin, patient, supervise_after, device_type, hours
):
    gateway.send_event(add_device(admin, patient, device_type), event="heartbeat")

    assert supervise_after(hours=hours - 1) == []
    assert supervise_after(hours=1) == ["silence"]
    assert supervise_after(hours=1) == []


def test_button_without_heartbeats_is_never_silent(gateway, admin, patient, supervise_after):
    button = add_device(admin, patient)
    gateway.press(button)
    gateway.send_event(button, event="release")

    assert supervise_after(days=10) == []


def test_silence_notice_can_be_turned_off(gateway, admin, patient, supervise_after):
    gateway.send_event(add_device(admin, patient, silenceTimeoutHours=None), event="heartbeat")

    assert supervise_after(days=10) == []


def test_inactivity_is_reported_once(gateway, admin, patient, supervise_after):
    sensor = add_device(admin, patient, "motion")
    set_inactivity_hours(admin, patient, 12)
    gateway.send_reading(sensor, "motion", 1)

    assert supervise_after(hours=11) == []
    gateway.send_reading(sensor, "motion", 0)
    assert supervise_after(hours=1) == ["inactivity"]
    assert supervise_after(hours=1) == []


def test_motion_in_any_room_counts(gateway, admin, patient, supervise_after):
    set_inactivity_hours(admin, patient, 12)
    gateway.send_reading(add_device(admin, patient, "motion"), "motion", 1)
    supervise_after(hours=11)

    gateway.send_reading(add_device(admin, patient, "motion"), "motion", 1)

    assert supervise_after(hours=2) == []


def test_inactivity_is_not_reported_when_turned_off(gateway, admin, patient, supervise_after):
    gateway.send_reading(add_device(admin, patient, "motion"), "motion", 1)
    set_inactivity_hours(admin, patient, 12)

    set_inactivity_hours(admin, patient, None)

    assert supervise_after(hours=24) == []


def test_staff_read_the_inactivity_rule(admin, staff, patient):
    set_inactivity_hours(admin, patient, 8)

    assert staff.get(f"/patients/{patient.member_id}/inactivity-rule").json == {"hours": 8}


def test_another_group_cannot_set_the_inactivity_rule(other_group, patient):
    assert get_error(set_inactivity_hours(other_group.admin, patient, 8)) == (404, "not_found")
