"""Cameras, streams and stored recordings. A stream is identified by its id string."""

import io
from uuid import uuid4

from kinbell.monitoring.recorder import spool
from kinbell.monitoring.recorder.segments import SegmentWriter
from kinbell.monitoring.recorder_status import record_heartbeat
from tests.support.calls import connect_device
from tests.support.video import build_numbered_frame


def set_camera_enabled(admin, client, is_enabled=True):
    return admin.put(f"/cameras/{client.session_id}", {"isEnabled": is_enabled})


def connect_camera(admin, client):
    set_camera_enabled(admin, client)
    return connect_device(client)


def build_start_payload(camera, **fields):
    return {"streamId": str(uuid4()), "cameraId": camera.session_id, **fields}


def start_live_view(viewer, camera):
    payload = build_start_payload(camera)
    viewer.socket.run_command("monitor:start", payload)
    return payload["streamId"]


def start_recording(viewer, camera):
    payload = build_start_payload(camera, segmentMin=10)
    viewer.socket.run_command("record:start", payload)
    return payload["streamId"]


def get_error_code(device, event, payload):
    return device.socket.send_command(event, payload)["error"]["code"]


def get_view_error(viewer, camera):
    return get_error_code(viewer, "monitor:start", build_start_payload(camera))


def get_recording_error(viewer, camera, segment_minutes=10):
    payload = build_start_payload(camera, segmentMin=segment_minutes)
    return get_error_code(viewer, "record:start", payload)


def receive_end_reasons(device):
    return {
        event["streamId"]: event["reason"] for event in device.socket.receive_events("monitor:end")
    }


def get_listed_camera(client, camera):
    [listed] = [row for row in client.get("/cameras").json if row["id"] == camera.session_id]
    return listed


def report_recorder_running(app, has_free_space=True):
    with app.app_context():
        record_heartbeat(has_free_space)


def write_segment(spool_directory, stream_id, frame_count=15):
    writer = SegmentWriter(spool_directory, stream_id, segment_seconds=600)
    for index in range(frame_count):
        writer.write_frame(build_numbered_frame(index))
    writer.close()
    return max(spool_directory.glob(f"{stream_id}*"))


def publish_segments(app):
    with app.app_context():
        spool.publish_closed_segments()


def list_recordings(client):
    return client.get("/recordings").json["items"]


def download_recording(client, recording):
    return io.BytesIO(client.get(recording["fileUrl"], follow_redirects=True).data)
