from tests.support.clients import get_error
from tests.support.monitoring import download_recording, set_camera_enabled, start_live_view


def list_entries(admin):
    return admin.get("/camera-access-log").json["items"]


def test_entry_names_the_viewer_the_device_and_the_end(admin, viewer, camera):
    stream_id = start_live_view(viewer, camera)
    camera.socket.run_command("monitor:stop", {"streamId": stream_id, "reason": "touched"})

    entry = list_entries(admin)[0]

    assert (entry["memberName"], entry["action"]) == ("Ken Sato", "watched")
    assert (entry["deviceMemberName"], entry["deviceName"]) == ("Haru Sato", "Test phone")
    assert entry["stream"]["endReason"] == "touched"


def test_log_outlives_the_recording_and_the_member(admin, staff, patient, recording):
    download_recording(staff, recording)
    staff.delete(f"/recordings/{recording['id']}")
    set_camera_enabled(admin, patient, False)
    admin.delete(f"/members/{staff.member_id}")

    assert [(entry["memberName"], entry["action"]) for entry in list_entries(admin)] == [
        ("Maria Lopez", "disabled"),
        ("Ken Sato", "deletedRecording"),
        ("Ken Sato", "openedRecording"),
        ("Ken Sato", "recorded"),
        ("Maria Lopez", "enabled"),
    ]


def test_repeated_requests_for_a_file_are_one_entry(admin, staff, recording):
    download_recording(staff, recording)
    download_recording(staff, recording)

    assert [entry["action"] for entry in list_entries(admin)].count("openedRecording") == 1


def test_only_an_admin_reads_the_log(staff):
    assert get_error(staff.get("/camera-access-log")) == (403, "forbidden")


def test_log_is_scoped_to_the_group(other_group, camera):
    assert list_entries(other_group.admin) == []


def test_thumbnail_token_cannot_open_the_video_unlogged(anonymous, recording):
    url = recording["thumbnailUrl"].replace("/thumbnail?", "/original?")

    assert anonymous.get(url).status_code == 401
