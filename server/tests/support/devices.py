"""Devices, and a gateway that posts for them."""

from datetime import timedelta
from uuid import uuid4

from kinbell.clock import get_current_time
from kinbell.nurse_calls.models import NurseCall
from tests.support.clients import Client


def add_device(admin, patient, type="pushButton", **fields):
    body = {"label": "Bedroom", "externalId": uuid4().hex[:16], **fields}
    response = admin.post("/devices", {"type": type, "patientId": patient.member_id, **body})
    assert response.status_code == 201, response.json
    return response.json


def fetch_device(staff, device):
    return staff.get(f"/devices/{device['id']}").json


class Gateway(Client):
    """A client that authenticates with a new gateway key of `admin`'s group."""

    def __init__(self, admin):
        issued_key = admin.post("/gateway-keys", {"label": "Hall receiver"}).json
        super().__init__(admin.app, issued_key["secret"])
        self.key_id = issued_key["key"]["id"]

    def send_event(self, device, **fields):
        return self.post("/ingest/events", {"deviceId": device["externalId"], **fields})

    def press(self, device, **fields):
        """Post a press that is distinct from every earlier one."""
        return self.send_event(device, **{"event": "press", "eventId": uuid4().hex, **fields})

    def send_reading(self, device, kind, value, unit=None, **fields):
        reading = {"kind": kind, "value": value, "unit": unit, **fields}
        return self.send_event(device, readings=[reading])


def count_presses(database):
    return sum(nurse_call.press_count for nurse_call in database.fetch_all(NurseCall))


def fetch_sensor(staff):
    [sensor] = staff.get("/sensors").json
    return sensor


def list_notice_kinds(staff):
    return [notice["kind"] for notice in staff.get("/notices").json]


def format_time_ago(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()
