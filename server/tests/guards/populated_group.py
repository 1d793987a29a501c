"""A group that has a row of every kind, a live call and live streams."""

import json
import shutil
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.monitoring.recorder import spool
from tests.guards.matrix import EVENTS, ROUTES, order_for_owner
from tests.support import monitoring
from tests.support.calls import connect_device, establish_call
from tests.support.devices import add_device, fetch_sensor
from tests.support.groups import GroupBuilder
from tests.support.media import add_photo, create_album, upload_file
from tests.support.nurse_calls import Button, fetch_nurse_call
from tests.support.snapshots import share_snapshot

PATIENT_NAME = "Edith Moore"
CAMERA_MEMBER_NAME = "Walter Brandt"
UNKNOWN_DEVICE_ID = "UNPAIRED0001"


class PopulatedGroup(GroupBuilder):
    """The admin created every row, and is in a call with the patient whom the rows concern."""

    def __init__(self, app):
        super().__init__(app)
        self.patient = self.add_patient(PATIENT_NAME)
        self.admin_device = connect_device(self.admin)
        self.patient_device = connect_device(self.patient)
        self.camera = monitoring.connect_camera(self.admin, self.add_patient(CAMERA_MEMBER_NAME))
        self.button = Button(self.admin, self.patient, "nurseCall")
        row_ids = {
            "patient_id": self.patient.member_id,
            "session_id": self.patient.session_id,
            "invite_id": self.admin.post("/invites", {"role": "staff"}).json["invite"]["id"],
            **self._add_device_rows(),
            **self._add_media_rows(),
            **self._add_call_rows(),
            **self._add_monitoring_rows(),
        }
        self.ids = {"group_id": self.id, "admin_id": self.admin.member_id, **row_ids}
        # What another patient of this group, and what another group, must never be sent.
        self.patient_values = [*row_ids.values(), PATIENT_NAME, CAMERA_MEMBER_NAME]
        self.group_values = [
            *self.patient_values,
            self.id,
            self.admin.member_id,
            self.admin.email,
            UNKNOWN_DEVICE_ID,
        ]

    def substitute_ids(self, template):
        document = json.dumps(template)
        for name, value in self.ids.items():
            document = document.replace(f"{{{name}}}", value)
        return json.loads(document)

    def send_request(self, client, operation):
        method, url = self.substitute_ids(operation.target).split()
        return client.send_request(method, url, self.substitute_ids(operation.body), buffered=True)

    def send_command(self, socket, operation):
        return socket.send_command(operation.target, self.substitute_ids(operation.body))

    def run_every_operation(self):
        self.button.press()
        for event in EVENTS:
            self.send_command(self.admin_device.socket, event)
        for route in order_for_owner(ROUTES):
            self.send_request(self.admin, route)

    def fetch_rows(self):
        """Return, as text, every row of any table that refers to this group's data."""
        query = " UNION ALL ".join(
            f"SELECT row::text FROM {name} row" for name in db.metadata.tables
        )
        with self.database.begin_transaction() as session:
            return {
                row for row in session.scalars(text(query)) if find_values(self.group_values, row)
            }

    def _add_device_rows(self):
        gateway = self.button.gateway
        self.button.press()
        gateway.press({"externalId": UNKNOWN_DEVICE_ID})
        gateway.send_reading(add_device(self.admin, self.patient, "co2"), "co2", 1620)
        return {
            "device_id": self.button.id,
            "key_id": gateway.key_id,
            "nurse_call_id": fetch_nurse_call(self.admin)["id"],
            "sensor_id": fetch_sensor(self.admin)["id"],
            "notice_id": self.admin.get("/notices").json[0]["id"],
        }

    def _add_media_rows(self):
        admin, patient_id = self.admin, self.patient.member_id
        album = create_album(admin, self.patient)
        media_id = upload_file(admin, "photo")["id"]
        ringtone = {"mediaId": upload_file(admin, "ringtone")["id"], "name": "Chime"}
        message = {
            "clientId": str(uuid4()),
            "patientId": patient_id,
            "text": "See you on Sunday",
            "showUntil": (get_current_time() + timedelta(days=1)).isoformat(),
        }
        return {
            "album_id": album["id"],
            "media_id": media_id,
            "photo_id": add_photo(admin, album, mediaId=media_id)["id"],
            "ringtone_id": admin.post(f"/members/{patient_id}/ringtones", ringtone).json["id"],
            "message_id": admin.post("/messages", message).json["id"],
            **{
                f"{kind}_upload_id": upload_file(admin, kind)["id"]
                for kind in ("avatar", "photo", "ringtone", "snapshot")
            },
        }

    def _add_call_rows(self):
        call = establish_call(self.admin_device, self.patient_device)
        snapshot = share_snapshot(self.admin_device, call, self.patient_device)
        return {"call_id": call["id"], "snapshot_id": snapshot["id"]}

    def _add_monitoring_rows(self):
        monitoring.report_recorder_running(self.app)
        recording_stream_id = monitoring.start_recording(self.admin_device, self.camera)
        with self.app.app_context():
            spool_directory = spool.get_spool_directory()
        spool_directory.mkdir()
        monitoring.write_segment(spool_directory, recording_stream_id)
        monitoring.publish_segments(self.app)
        shutil.rmtree(spool_directory)
        return {
            "camera_id": self.camera.session_id,
            "camera_member_id": self.camera.member_id,
            "live_stream_id": monitoring.start_live_view(self.admin_device, self.camera),
            "recording_stream_id": recording_stream_id,
            "recording_id": monitoring.list_recordings(self.admin)[0]["id"],
        }


def find_values(values, content):
    return [value for value in values if value.lower() in str(content).lower()]
