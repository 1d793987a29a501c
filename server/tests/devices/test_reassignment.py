import pytest

from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device, fetch_sensor


@pytest.fixture
def next_patient(group):
    return group.add_patient()


def reassign_device(admin, device, patient):
    return admin.post(f"/devices/{device['id']}/reassignment/{patient.member_id}")


def test_each_press_belongs_to_the_patient_of_its_time(admin, patient, next_patient):
    gateway, button = Gateway(admin), add_device(admin, patient)
    gateway.press(button)

    reassign_device(admin, button, next_patient)
    gateway.press(button)

    patient_ids = {alert["patientId"] for alert in admin.get("/nurse-calls/recent").json}
    assert patient_ids == {patient.member_id, next_patient.member_id}


def test_readings_do_not_move_to_the_next_patient(admin, patient, next_patient):
    wristband = add_device(admin, patient, "vital")
    Gateway(admin).send_reading(wristband, "pulse", 70)

    reassign_device(admin, wristband, next_patient)

    assert admin.get("/sensors").json == []


def test_reassignment_to_the_same_patient_keeps_the_readings(admin, patient):
    wristband = add_device(admin, patient, "vital")
    Gateway(admin).send_reading(wristband, "pulse", 70)

    reassign_device(admin, wristband, patient)

    assert fetch_sensor(admin)["value"] == 70


def test_refused_reassignment_keeps_the_device(admin, patient, other_group):
    button = add_device(admin, patient)

    response = reassign_device(admin, button, other_group.add_patient())

    assert response.status_code == 404
    assert admin.get("/devices").json == [button]


def test_tv_cannot_be_reassigned(group, admin, next_patient):
    group.add_patient(kind="tv")
    [tv] = admin.get("/devices").json

    assert get_error(reassign_device(admin, tv, next_patient)) == (409, "wrong_device_type")
