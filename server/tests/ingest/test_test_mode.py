import pytest

from tests.support.clients import get_error
from tests.support.devices import add_device, count_presses, fetch_device, format_time_ago


@pytest.fixture(autouse=True)
def start_test_mode(admin, button, advance_time):
    assert admin.put(f"/devices/{button['id']}/test-mode").json["testExpiresAt"]


def test_press_is_confirmed_without_an_alarm(gateway, button, admin, database):
    gateway.press(button)

    assert fetch_device(admin, button)["testedAt"]
    assert count_presses(database) == 0


def test_second_press_alarms(gateway, button):
    assert [gateway.press(button).json["outcome"] for _ in range(2)] == ["test", "press"]


def test_copy_of_the_test_press_does_not_alarm(gateway, button):
    gateway.press(button, eventId=None)

    assert gateway.press(button, eventId=None).json["outcome"] == "duplicate"


@pytest.mark.parametrize(("seconds", "outcome"), [(59, "test"), (60, "press")])
def test_mode_lasts_60_seconds(gateway, button, advance_time, seconds, outcome):
    advance_time(seconds=seconds)

    assert gateway.press(button).json["outcome"] == outcome


def test_patients_other_button_alarms(gateway, admin, patient):
    assert gateway.press(add_device(admin, patient)).json["outcome"] == "press"


def test_delayed_press_from_before_the_test_alarms(gateway, button):
    assert gateway.press(button, at=format_time_ago(minutes=4)).json["outcome"] == "press"


def test_heartbeat_does_not_end_the_test(gateway, button):
    gateway.send_event(button, event="heartbeat")

    assert gateway.press(button).json["outcome"] == "test"


def test_press_after_cancellation_alarms(gateway, button, admin):
    admin.delete(f"/devices/{button['id']}/test-mode")

    assert gateway.press(button).json["outcome"] == "press"


def test_sensor_has_no_test_mode(admin, patient):
    sensor = add_device(admin, patient, "co2")

    assert get_error(admin.put(f"/devices/{sensor['id']}/test-mode")) == (409, "wrong_device_type")
