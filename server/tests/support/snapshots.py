"""Snapshots shared in a call. `device` and `patient` are devices of tests.support.calls."""

from tests.support.media import upload_file


def send_share_command(device, call, patient):
    media_id = upload_file(device.client, "snapshot")["id"]
    payload = {"callId": call["id"], "patientId": patient.member_id, "mediaId": media_id}
    return device.socket.send_command("snapshot:share", payload)


def share_snapshot(device, call, patient):
    assert send_share_command(device, call, patient) == {"result": None}
    return fetch_snapshot(device, call)


def receive_snapshots(device):
    return [event["snapshot"] for event in device.socket.receive_events("snapshot:state")]


def fetch_snapshot(device, call):
    device.run_command("snapshot:sync", call)
    return receive_snapshots(device)[-1]
