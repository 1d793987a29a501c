from tests.support.devices import Gateway, add_device


def fetch_summary(staff):
    return staff.get("/devices/summary").json


def test_summary_covers_only_its_own_group(admin, patient, other_group):
    add_device(admin, patient)

    assert fetch_summary(other_group.admin) == {
        "deviceCount": 0,
        "gatewayDeviceCount": 0,
        "pushButtonId": None,
        "testedPatientId": None,
    }


def test_summary_counts_devices_and_names_the_oldest_push_button(group, admin):
    patient = group.add_patient(kind="tv")
    add_device(admin, patient, "co2")
    button = add_device(admin, patient)
    add_device(admin, patient)

    assert fetch_summary(admin) == {
        "deviceCount": 4,
        "gatewayDeviceCount": 3,
        "pushButtonId": button["id"],
        "testedPatientId": None,
    }


def test_press_in_test_mode_updates_the_summary(admin, patient):
    gateway = Gateway(admin)
    button = add_device(admin, patient)
    admin.put(f"/devices/{button['id']}/test-mode")
    socket = admin.connect_socket()

    gateway.press(button)

    assert {"resource": "devices"} in socket.receive_events("resource:change")
    assert fetch_summary(admin)["testedPatientId"] == patient.member_id


def test_paired_bluetooth_button_counts_as_tested(admin, patient):
    patient.put("/bluetooth-button", {"label": "Shutter"})

    assert fetch_summary(admin)["testedPatientId"] == patient.member_id
