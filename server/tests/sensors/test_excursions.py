import pytest

from tests.support.devices import fetch_sensor, format_time_ago, list_notice_kinds


def set_thresholds(staff, low, high):
    body = {"lowThreshold": low, "highThreshold": high}
    return staff.put(f"/sensors/{fetch_sensor(staff)['id']}/thresholds", body)


@pytest.mark.parametrize(
    ("pulses", "expected_levels"),
    [
        pytest.param([50, 110], [], id="thresholds are in range"),
        pytest.param([120, 130, 125], ["high"], id="one excursion"),
        pytest.param([111, 110, 112, 109, 111], ["high"], id="oscillation"),
        pytest.param([120, 80, 120], ["high", "high"], id="recovery"),
        pytest.param([120, 40], ["high", "low"], id="change of direction"),
    ],
)
def test_each_excursion_is_reported_once(send_reading, staff, pulses, expected_levels):
    socket = staff.connect_socket()

    for pulse in pulses:
        send_reading("pulse", pulse)

    notices = socket.receive_events("notice:open")
    assert [notice["details"]["level"] for notice in notices] == expected_levels


def test_15_minutes_near_the_threshold_end_the_excursion(send_reading, admin, advance_time):
    send_reading("pulse", 120)
    advance_time(minutes=15)

    send_reading("pulse", 109)

    assert admin.get("/notices").json[0]["resolvedAt"]


def test_older_normal_reading_does_not_end_the_excursion(send_reading, admin):
    send_reading("pulse", 120)

    send_reading("pulse", 70, at=format_time_ago(minutes=5))

    assert admin.get("/notices").json[0]["resolvedAt"] is None


def test_tighter_threshold_applies_to_the_latest_value(send_reading, staff):
    send_reading("pulse", 95)

    set_thresholds(staff, None, 90)

    assert (fetch_sensor(staff)["level"], list_notice_kinds(staff)) == ("high", ["excursion"])


def test_removing_the_threshold_ends_the_excursion(send_reading, staff):
    send_reading("pulse", 120)

    set_thresholds(staff, 50, None)

    assert staff.get("/notices").json[0]["resolvedAt"]


@pytest.mark.parametrize(
    ("kind", "low", "high", "field_name"),
    [
        ("pulse", 90, 60, "highThreshold"),
        ("spo2", 920, None, "lowThreshold"),
        ("motion", 1, None, "lowThreshold"),
    ],
)
def test_impossible_thresholds_are_refused(send_reading, staff, kind, low, high, field_name):
    send_reading(kind, 95)

    assert list(set_thresholds(staff, low, high).json["fields"]) == [field_name]
