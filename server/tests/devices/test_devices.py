import pytest

from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device


def build_body(patient, **fields):
    body = {"type": "pushButton", "patientId": patient.member_id, "label": "Hall"}
    return {**body, "externalId": "A1", **fields}


def test_staff_see_an_added_device(admin, staff, patient):
    device = add_device(admin, patient)

    assert staff.get("/devices").json == [device]


@pytest.mark.parametrize(
    ("typed_id", "expected"),
    [
        (" 24e1 2453 5b31 ab01 ", "24E124535B31AB01"),
        ("00:2e:5c:72", "002E5C72"),
        ("0x002E5C72", "002E5C72"),
        ("\uff41\u30fc\uff11\uff12", "A-12"),
        ("1-23", "1-23"),
    ],
)
def test_external_id_is_normalized(admin, patient, typed_id, expected):
    assert add_device(admin, patient, externalId=typed_id)["externalId"] == expected


def test_external_id_is_unique_in_a_group(admin, patient):
    add_device(admin, patient, externalId="a1")

    assert get_error(admin.post("/devices", build_body(patient))) == (409, "device_id_taken")


@pytest.mark.parametrize("fields", [{"type": "tv"}, {"label": " "}, {"externalId": "\u3000"}])
def test_invalid_device_is_refused(admin, patient, fields):
    response = admin.post("/devices", build_body(patient, **fields))

    assert response.json["fields"].keys() == fields.keys()


def test_only_an_admin_adds_a_device(staff, patient):
    assert get_error(staff.post("/devices", build_body(patient))) == (403, "forbidden")


def test_device_belongs_to_a_patient_of_the_group(admin, staff, other_group):
    for owner in (staff, other_group.add_patient()):
        assert get_error(admin.post("/devices", build_body(owner))) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("PUT", "/test-mode")]
)
def test_another_group_cannot_change_a_device(admin, patient, other_group, method, suffix):
    device = add_device(admin, patient)

    response = other_group.admin.send_request(method, f"/devices/{device['id']}{suffix}", {})

    assert get_error(response) == (404, "not_found")


def test_new_external_id_clears_the_old_hardware_state(admin, patient):
    device = add_device(admin, patient)
    Gateway(admin).send_event(device, event="heartbeat", batteryPercent=5)

    updated = admin.patch(f"/devices/{device['id']}", {"externalId": "B2"}).json

    assert (updated["lastSeenAt"], updated["isBatteryLow"]) == (None, False)


def test_removed_device_becomes_unknown(admin, patient):
    device = add_device(admin, patient)
    gateway = Gateway(admin)
    gateway.press(device, readings=[{"kind": "pulse", "value": 160}])

    admin.delete(f"/devices/{device['id']}")

    assert gateway.press(device).json["outcome"] == "unknownDevice"


def test_removing_a_patient_removes_their_devices(admin, patient):
    add_device(admin, patient)

    admin.delete(f"/members/{patient.member_id}")

    assert admin.get("/devices").json == []


def test_only_a_patients_tv_is_listed(group, admin, patient):
    group.add_staff(kind="tv")
    tv = group.add_session(patient.member_id, kind="tv")

    [device] = admin.get("/devices").json
    assert (device["type"], device["sessionId"]) == ("tv", tv.session_id)


def test_signing_a_tv_out_removes_it(group, admin):
    group.add_patient(kind="tv").post("/auth/logout")

    assert admin.get("/devices").json == []


def test_signed_in_tv_cannot_be_deleted(group, admin):
    group.add_patient(kind="tv")
    [device] = admin.get("/devices").json

    assert get_error(admin.delete(f"/devices/{device['id']}")) == (409, "wrong_device_type")
