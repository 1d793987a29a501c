from kinbell.clock import get_current_time
from kinbell.sensors.models import SensorReading
from kinbell.sensors.tasks import delete_expired_readings
from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device, fetch_sensor, format_time_ago


def fetch_series(staff):
    return staff.get(f"/sensors/{fetch_sensor(staff)['id']}/series").json


def test_reading_reaches_staff_as_the_listed_sensor(send_reading, staff):
    socket = staff.connect_socket()

    send_reading("Temperature", "98.6", "°F")

    [sensor] = socket.receive_events("sensor:reading")
    assert (sensor["value"], sensor["unit"]) == (37, "°C")
    assert sensor == fetch_sensor(staff)


def test_patient_device_receives_no_readings(send_reading, group):
    neighbour = group.add_patient("Edith Moore")
    socket = neighbour.connect_socket()

    send_reading("pulse", 150)

    assert socket.receive_events("sensor:reading", "notice:open", "device:update") == []
    assert get_error(neighbour.get("/sensors")) == (403, "forbidden")


def test_another_group_cannot_read_a_series(send_reading, admin, other_group):
    send_reading("pulse", 72)

    response = other_group.admin.get(f"/sensors/{fetch_sensor(admin)['id']}/series")

    assert get_error(response) == (404, "not_found")


def test_unknown_unit_is_refused_by_name(send_reading, admin):
    response = send_reading("pulse", 72, "furlongs")

    assert response.status_code == 422
    assert '"furlongs"' in response.json["fields"]["readings.0"]["unit"][0]
    assert admin.get("/sensors").json == []


def test_valid_reading_beside_an_invalid_one_is_stored(admin, patient):
    readings = [{"kind": "glucose", "value": 5}, {"kind": "pulse", "value": 72}]

    response = Gateway(admin).send_event(add_device(admin, patient, "vital"), readings=readings)

    assert list(response.json["ignoredFields"]) == ["readings.0"]
    assert fetch_sensor(admin)["value"] == 72


def test_room_temperature_is_not_a_vital_sign(admin, patient):
    Gateway(admin).send_reading(add_device(admin, patient, "co2"), "temperature", 22, "°C")

    assert admin.get("/sensors").json == []


def test_older_reading_is_charted_but_does_not_replace_the_latest(send_reading, admin):
    send_reading("pulse", 72)
    send_reading("pulse", 140, at=format_time_ago(hours=1))

    assert fetch_sensor(admin)["value"] == 72
    assert [bucket["mean"] for bucket in fetch_series(admin)] == [140, 72]


def test_future_reading_does_not_hide_later_ones(send_reading, admin):
    send_reading("pulse", 72, at=format_time_ago(hours=-9))
    send_reading("pulse", 80)

    assert fetch_sensor(admin)["value"] == 80


def test_repeated_reading_is_counted_once(send_reading, admin):
    measured_at = format_time_ago(minutes=1)
    for _ in range(2):
        send_reading("motion", 3, at=measured_at)

    assert [bucket["total"] for bucket in fetch_series(admin)] == [3]


def test_bucket_keeps_the_extremes(send_reading, admin, time_machine):
    time_machine.move_to(get_current_time().replace(minute=1))
    for value in (60, 100, 80):
        send_reading("pulse", value)

    [bucket] = fetch_series(admin)
    assert (bucket["minimum"], bucket["mean"], bucket["maximum"]) == (60, 80, 100)


def test_series_covers_24_hours(send_reading, admin):
    send_reading("pulse", 60, at=format_time_ago(hours=25))
    send_reading("pulse", 70, at=format_time_ago(hours=23))

    assert [bucket["mean"] for bucket in fetch_series(admin)] == [70]


def test_idle_report_keeps_the_last_motion_time(send_reading, admin):
    send_reading("motion", True, at=format_time_ago(minutes=30))
    motion_time = fetch_sensor(admin)["measuredAt"]

    send_reading("motion", False)

    assert fetch_sensor(admin)["lastMotionAt"] == motion_time


def test_readings_are_deleted_after_30_days(send_reading, database, advance_time):
    send_reading("pulse", 60, at=format_time_ago(days=29))
    send_reading("pulse", 70)
    advance_time(days=2)

    delete_expired_readings()

    assert database.fetch_one(SensorReading).value == 70
