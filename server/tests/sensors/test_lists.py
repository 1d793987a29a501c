from tests.support.devices import Gateway, add_device, fetch_sensor, format_time_ago


def test_one_sensor_equals_its_list_item(send_reading, admin):
    send_reading("pulse", 72)
    sensor = fetch_sensor(admin)

    assert admin.get(f"/sensors/{sensor['id']}").json == sensor


def test_only_the_first_reading_of_a_kind_invalidates_the_list(send_reading, staff):
    socket = staff.connect_socket()

    send_reading("pulse", 72)
    send_reading("pulse", 73)

    assert socket.receive_events("resource:change").count({"resource": "sensors"}) == 1


def test_change_of_level_invalidates_the_summary(send_reading, staff):
    send_reading("pulse", 72)
    socket = staff.connect_socket()

    send_reading("pulse", 150)

    assert {"resource": "sensors"} in socket.receive_events("resource:change")


def test_pending_devices_are_sensors_without_a_reading(admin, patient):
    add_device(admin, patient, "pushButton")
    silent_device = add_device(admin, patient, "co2")
    Gateway(admin).send_reading(add_device(admin, patient, "vital"), "pulse", 72)

    assert admin.get("/sensors/pending-devices").json == [silent_device]


def test_summary_counts_a_stale_sensor_as_neither_high_nor_low(send_reading, admin):
    send_reading("pulse", 150)
    send_reading("spo2", 80)
    send_reading("temperature", 36.5, "°C")
    send_reading("co2", 4000, at=format_time_ago(minutes=16))

    summary = admin.get("/sensors/summary?staleAfterMinutes=15").json

    assert summary == {"sensorCount": 4, "highCount": 1, "lowCount": 1, "staleCount": 1}
