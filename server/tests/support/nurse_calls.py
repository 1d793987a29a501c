"""Buttons, and the nurse calls that their presses open."""

from tests.support.devices import Gateway, add_device


class Button:
    def __init__(self, admin, patient, type="pushButton", **fields):
        self.gateway = Gateway(admin)
        self.device = add_device(admin, patient, type, **fields)
        self.id = self.device["id"]

    def press(self):
        response = self.gateway.press(self.device)
        assert response.status_code == 200, response.json


def list_nurse_calls(staff):
    return staff.get("/nurse-calls/recent").json


def fetch_nurse_call(staff):
    """Return the group's only nurse call."""
    [nurse_call] = list_nurse_calls(staff)
    return staff.get(f"/nurse-calls/{nurse_call['id']}").json


def receive_nurse_call(socket):
    """Return the payload of the newest `nurse:event`."""
    return socket.receive_events("nurse:event")[-1]


def acknowledge_nurse_call(staff, nurse_call):
    return staff.post(f"/nurse-calls/{nurse_call['id']}/acknowledge")


def close_nurse_call(staff, nurse_call, **body):
    return staff.post(f"/nurse-calls/{nurse_call['id']}/close", body)


def set_route(admin, button, *recipients):
    staff_ids = [recipient.member_id for recipient in recipients]
    return admin.put(f"/nurse-routes/{button.id}", {"staffIds": staff_ids})


def get_escalation(nurse_call):
    return nurse_call["state"], nurse_call["isEscalated"], nurse_call["noCallReason"]
