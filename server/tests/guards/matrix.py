"""Who may use each route and socket event. `{name}` stands for an id in `PopulatedGroup.ids`."""

import json
import re
from dataclasses import dataclass
from typing import Any

# Each maps the callers that are refused to the error code that they get.
PUBLIC = {}
MEMBER = {"no_token": "unauthorized", "revoked_token": "unauthorized"}
PATIENT = MEMBER | {"non_admin": "forbidden", "other_group": "forbidden"}
STAFF = MEMBER | {"patient": "forbidden"}
ADMIN = STAFF | {"non_admin": "forbidden"}
SELF_OR_STAFF = MEMBER | {"patient": "not_found"}
SELF_OR_ADMIN = SELF_OR_STAFF | {"non_admin": "forbidden"}
# Only the member whose own device, upload, call or stream it is.
PARTY = SELF_OR_STAFF | {"non_admin": "not_found"}
STAFF_PARTY = STAFF | {"non_admin": "not_found"}
IN_CALL = SELF_OR_STAFF | {"non_admin": "not_in_call"}
STAFF_IN_CALL = IN_CALL | STAFF
# A gateway key, a push token or a signed URL; no session token is accepted.
OWN_CREDENTIAL = MEMBER | dict.fromkeys(["patient", "non_admin", "other_group"], "unauthorized")

NEW_ID = "5f0c2a52-6a5c-4d0e-9d52-3b1f0f6f7a11"
CALL = {"callId": "{call_id}"}
PATIENT_ID = {"patientId": "{patient_id}"}
STROKE = {"snapshotId": "{snapshot_id}", "strokeId": NEW_ID}


@dataclass(frozen=True)
class Operation:
    """`target` is a method and a URL, or an event name."""

    target: str
    refusals: dict[str, str | None]
    body: Any = None

    @property
    def name(self):
        return self.target.partition("?")[0]

    @property
    def has_row_id(self):
        return re.search(r"{\w+_id}", self.target + json.dumps(self.body)) is not None

    def get_expected_error(self, caller):
        """Return None if `caller` is allowed. Another group's id is like one that is unknown."""
        is_foreign_id = caller == "other_group" and self.has_row_id
        return self.refusals.get(caller, "not_found" if is_foreign_id else None)


# A row comes before the rows that are deleted with it.
ROUTES = [
    Operation("GET /health/live", PUBLIC),
    Operation("GET /health/ready", PUBLIC),
    Operation("GET /health/worker", PUBLIC),
    Operation("POST /auth/signup", PUBLIC, {}),
    Operation("POST /auth/login", PUBLIC, {}),
    Operation("GET /auth/confirm", PUBLIC),
    Operation("POST /auth/reset-codes", PUBLIC, {}),
    Operation("POST /auth/password-reset", PUBLIC, {}),
    Operation("POST /invites/lookup", PUBLIC, {}),
    Operation("GET /auth/me", MEMBER),
    Operation("PATCH /auth/me", STAFF, {"language": "ja"}),
    Operation("POST /auth/confirmation-mail", STAFF),
    Operation("PUT /auth/password", STAFF, {"currentPassword": "x", "newPassword": "12345678"}),
    Operation("POST /auth/account-deletion", STAFF, {"password": "x"}),
    Operation("POST /groups", STAFF, {"name": "Birch House"}),
    Operation(
        "POST /groups/{group_id}/join",
        STAFF | dict.fromkeys(["non_admin", "other_group"], "already_member"),
        {"code": "AAA-AAA-AAA", "role": "staff"},
    ),
    Operation("GET /group", MEMBER),
    Operation("PATCH /group", ADMIN, {"name": "Birch House"}),
    Operation("GET /time-zones", ADMIN),
    Operation("GET /members", MEMBER),
    Operation("PATCH /members/{patient_id}", SELF_OR_STAFF, {"clockStyle": "analog"}),
    Operation("PATCH /members/{admin_id}", SELF_OR_ADMIN, {"clockStyle": "analog"}),
    Operation("PUT /members/{admin_id}/admin", ADMIN, {"isAdmin": False}),
    Operation("DELETE /members/{patient_id}", ADMIN),
    Operation("GET /members/{patient_id}/sessions", SELF_OR_ADMIN),
    Operation("DELETE /sessions/{session_id}", SELF_OR_ADMIN),
    Operation("GET /invites", ADMIN),
    Operation("POST /invites", ADMIN, {"role": "patient", **PATIENT_ID}),
    Operation("DELETE /invites/{invite_id}", ADMIN),
    # Push
    Operation(
        "PUT /push/registration",
        MEMBER,
        {"canNotify": True, "canUseFullScreen": True, "isBatteryExempt": True},
    ),
    Operation("GET /push/stream", OWN_CREDENTIAL),
    Operation("GET /push/reachability", ADMIN),
    Operation("POST /members/{admin_id}/pushes", PARTY, {"kind": "test"}),
    # Devices and sensors
    Operation("GET /devices", STAFF),
    Operation("GET /devices/summary", STAFF),
    Operation("GET /devices/{device_id}", STAFF),
    Operation(
        "POST /devices", ADMIN, {"type": "co2", "label": "Hall", "externalId": "A1", **PATIENT_ID}
    ),
    Operation("PATCH /devices/{device_id}", ADMIN, {"label": "Hall"}),
    Operation("DELETE /devices/{device_id}", ADMIN),
    Operation("POST /devices/{device_id}/reassignment/{patient_id}", ADMIN),
    Operation("PUT /devices/{device_id}/test-mode", ADMIN),
    Operation("DELETE /devices/{device_id}/test-mode", ADMIN),
    Operation("GET /unknown-devices", ADMIN),
    Operation("GET /gateway-keys", ADMIN),
    Operation("POST /gateway-keys", ADMIN, {"label": "Hall"}),
    Operation("DELETE /gateway-keys/{key_id}", ADMIN),
    Operation("POST /ingest/events", OWN_CREDENTIAL, {}),
    Operation("POST /ingest/things-stack", OWN_CREDENTIAL, {}),
    Operation("POST /ingest/things-stack/uplink", OWN_CREDENTIAL, {}),
    Operation("POST /ingest/chirpstack", OWN_CREDENTIAL, {}),
    Operation("POST /ingest/enocean", OWN_CREDENTIAL, {}),
    Operation("GET /sensors", STAFF),
    Operation("GET /sensors/pending-devices", STAFF),
    Operation("GET /sensors/summary?staleAfterMinutes=15", STAFF),
    Operation("GET /sensors/{sensor_id}", STAFF),
    Operation("GET /sensors/{sensor_id}/series", STAFF),
    Operation(
        "PUT /sensors/{sensor_id}/thresholds", STAFF, {"lowThreshold": None, "highThreshold": 900}
    ),
    Operation("GET /patients/{patient_id}/inactivity-rule", STAFF),
    Operation("PUT /patients/{patient_id}/inactivity-rule", STAFF, {"hours": 12}),
    Operation("GET /notices", STAFF),
    Operation("POST /notices/{notice_id}/dismissal", STAFF),
    # Emergencies and nurse calls
    Operation("PUT /bluetooth-button", PATIENT, {"label": "Shutter"}),
    Operation("DELETE /bluetooth-button", PATIENT),
    Operation("POST /bluetooth-button/presses", PATIENT, {"pressId": NEW_ID, "label": "Shutter"}),
    Operation("GET /nurse-calls/recent", STAFF),
    Operation("GET /nurse-calls/{nurse_call_id}", STAFF),
    Operation("POST /nurse-calls/{nurse_call_id}/acknowledge", STAFF),
    Operation("POST /nurse-calls/{nurse_call_id}/close", STAFF, {"note": "Checked"}),
    Operation("GET /nurse-routes", ADMIN),
    Operation("GET /nurse-routes/summary", ADMIN),
    Operation("PUT /nurse-routes", ADMIN, {"staffIds": ["{admin_id}"]}),
    Operation("PUT /nurse-routes/{device_id}", ADMIN, {"staffIds": ["{admin_id}"]}),
    # Calls and history
    Operation("POST /calls/{call_id}/reject", PARTY),
    Operation("GET /patients/{patient_id}/auto-answer-rules", STAFF),
    Operation("PUT /patients/{patient_id}/auto-answer-rules", ADMIN, {"enabled": False}),
    Operation("PUT /patients/{patient_id}/auto-answer-rules/{admin_id}", ADMIN, {"enabled": True}),
    Operation("GET /calls", STAFF),
    Operation("GET /calls?memberId={patient_id}", STAFF),
    Operation("GET /calls/{call_id}", STAFF),
    Operation("GET /nurse-calls", STAFF),
    Operation("GET /nurse-calls?memberId={patient_id}", STAFF),
    Operation("GET /export/calls.csv", STAFF),
    Operation("GET /export/calls.csv?memberId={patient_id}", STAFF),
    Operation("GET /export/nursecalls.csv", STAFF),
    Operation("GET /export/nursecalls.csv?memberId={patient_id}", STAFF),
    Operation("GET /summary", STAFF),
    # Monitoring
    Operation("GET /cameras", STAFF),
    Operation("GET /cameras/summary", STAFF),
    Operation("GET /cameras/{camera_id}", STAFF),
    Operation("PUT /cameras/{camera_id}", ADMIN, {"isEnabled": False}),
    Operation("GET /camera-access-log", ADMIN),
    Operation("GET /recordings", STAFF),
    Operation("GET /recordings?memberId={camera_member_id}", STAFF),
    Operation("GET /recordings/{recording_id}/file", OWN_CREDENTIAL),
    Operation("DELETE /recordings/{recording_id}", ADMIN),
    Operation("GET /recording-retention", STAFF),
    Operation("PUT /recording-retention", ADMIN, {"retentionDays": 7}),
    # Media
    Operation(f"POST /media?kind=avatar&clientId={NEW_ID}", MEMBER),
    Operation("GET /media/{media_id}/original", SELF_OR_STAFF),
    Operation("GET /media/{media_id}/thumbnail", SELF_OR_STAFF),
    Operation("PUT /members/{patient_id}/avatar", SELF_OR_STAFF, {"mediaId": "{avatar_upload_id}"}),
    Operation("GET /albums", MEMBER),
    Operation("GET /albums?patientId={patient_id}", SELF_OR_STAFF),
    Operation("POST /albums", STAFF, {"title": "Spring", **PATIENT_ID}),
    Operation("GET /albums/{album_id}", SELF_OR_STAFF),
    Operation("PATCH /albums/{album_id}", STAFF, {"title": "Summer"}),
    Operation("DELETE /albums/{album_id}", STAFF),
    Operation("GET /albums/{album_id}/photos", SELF_OR_STAFF),
    Operation("POST /albums/{album_id}/photos", STAFF_PARTY, {"mediaId": "{photo_upload_id}"}),
    Operation("GET /photos/{photo_id}", SELF_OR_STAFF),
    Operation("DELETE /photos/{photo_id}", STAFF),
    Operation("GET /messages", MEMBER),
    Operation("GET /messages?patientId={patient_id}", SELF_OR_STAFF),
    Operation(
        "POST /messages",
        STAFF,
        {"clientId": NEW_ID, "text": "Hello", "showUntil": "2999-01-01T00:00:00Z", **PATIENT_ID},
    ),
    Operation("DELETE /messages/{message_id}", STAFF),
    Operation("GET /members/{patient_id}/ringtones", SELF_OR_STAFF),
    Operation(
        "POST /members/{patient_id}/ringtones",
        PARTY,
        {"mediaId": "{ringtone_upload_id}", "name": "Bell"},
    ),
    Operation("PUT /members/{patient_id}/ringtone", SELF_OR_STAFF, {"ringtoneId": "{ringtone_id}"}),
    Operation("DELETE /ringtones/{ringtone_id}", SELF_OR_STAFF),
    # Last, because it revokes the caller's token.
    Operation("POST /auth/logout", MEMBER),
]

# An event that ends a snapshot, call or stream follows those that need it.
EVENTS = [
    Operation("snapshot:request", STAFF_IN_CALL, {**CALL, **PATIENT_ID}),
    Operation("snapshot:share", IN_CALL, {**CALL, **PATIENT_ID, "mediaId": "{snapshot_upload_id}"}),
    # A caller who may not know of the snapshot is told that there is none.
    Operation("snapshot:sync", IN_CALL | {"patient": None, "other_group": None}, CALL),
    Operation("stroke", IN_CALL, {**STROKE, "offset": 0, "points": [[0.5, 0.5]]}),
    Operation("stroke:undo", IN_CALL, STROKE),
    Operation("snapshot:close", STAFF_IN_CALL, {"snapshotId": "{snapshot_id}"}),
    Operation("call:invite", PARTY, CALL),
    Operation("call:answer", PARTY, CALL),
    Operation("call:reject", PARTY, CALL),
    Operation("call:rejoin", PARTY, CALL),
    Operation("call:media", PARTY, {**CALL, "audio": "off"}),
    Operation("call:connection", PARTY, {**CALL, "isMediaConnected": False}),
    Operation(
        "call:signal",
        MEMBER | dict.fromkeys(["patient", "non_admin"], "peer_unavailable"),
        {**CALL, "toSessionId": "{session_id}", "data": {}},
    ),
    Operation("call:flipCamera", STAFF_PARTY, {**CALL, "memberId": "{patient_id}"}),
    Operation("call:add", STAFF_PARTY, {**CALL, "memberId": "{camera_member_id}"}),
    Operation("call:hold", PARTY, {**CALL, "isHeld": False}),
    Operation("call:end", PARTY, CALL),
    Operation("call:invite", STAFF, {"callId": NEW_ID, "calleeIds": ["{patient_id}"]}),
    Operation("monitor:cameraMode", STAFF, {"isOn": False}),
    Operation("monitor:signal", PARTY, {"streamId": "{live_stream_id}", "data": {}}),
    Operation("monitor:stop", PARTY, {"streamId": "{live_stream_id}"}),
    Operation("monitor:start", STAFF, {"streamId": NEW_ID, "cameraId": "{camera_id}"}),
    Operation("record:stop", STAFF, {"streamId": "{recording_stream_id}"}),
    Operation(
        "record:start", STAFF, {"streamId": NEW_ID, "cameraId": "{camera_id}", "segmentMin": 10}
    ),
]


def order_for_owner(routes):
    """Return `routes` in an order in which none removes a row that a later one needs."""
    deletions = [route for route in reversed(routes) if route.target.startswith("DELETE")]
    removals = deletions + [route for route in routes if route.target == "POST /auth/logout"]
    return [route for route in routes if route not in removals] + removals
