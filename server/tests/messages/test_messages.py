from datetime import timedelta
from uuid import uuid4

import pytest

from kinbell.clock import get_current_time
from kinbell.media.tasks import transcode_pending_videos
from kinbell.messages import service
from kinbell.messages.tasks import delete_ended_messages
from tests.support.clients import get_error
from tests.support.media import list_stored_media_ids, upload_file

MESSAGES_CHANGED = [{"resource": "messages"}]


def post_message(sender, patient, duration=timedelta(hours=1), **fields):
    body = {
        "clientId": str(uuid4()),
        "patientId": patient.member_id,
        "text": "Love you!",
        "showUntil": (get_current_time() + duration).isoformat(),
    }
    return sender.post("/messages", body | fields)


def post_video_message(sender, patient):
    return post_message(sender, patient, text="", videoId=upload_file(sender, "video")["id"]).json


def list_messages(client):
    return client.get("/messages").json["items"]


def test_patient_reads_the_message_and_its_sender(staff, patient):
    post_message(staff, patient)

    [message] = list_messages(patient)

    assert (message["text"], message["sender"]["displayName"]) == ("Love you!", "Ken Sato")


def test_only_the_addressed_patient_is_notified(group, staff, patient):
    socket = patient.connect_socket()
    other_socket = group.add_patient("Edith Moore").connect_socket()

    post_message(staff, patient)

    assert socket.receive_events("resource:change") == MESSAGES_CHANGED
    assert other_socket.receive_events("resource:change") == []


def test_another_patient_cannot_list_the_message(group, staff, patient):
    post_message(staff, patient)
    other_patient = group.add_patient("Edith Moore")

    assert list_messages(other_patient) == []
    assert other_patient.get(f"/messages?patientId={patient.member_id}").status_code == 404


def test_another_group_cannot_post(other_group, patient):
    assert get_error(post_message(other_group.admin, patient)) == (404, "not_found")


def test_another_group_cannot_remove(other_group, staff, patient):
    message = post_message(staff, patient).json

    assert get_error(other_group.admin.delete(f"/messages/{message['id']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🌸" * 200, 201), ("あ" * 201, 422), (" \u3000", 422)],
    ids=["200-emoji", "201-characters", "blank"],
)
def test_text_has_1_to_200_characters(staff, patient, text, expected_status):
    assert post_message(staff, patient, text=text).status_code == expected_status


@pytest.mark.parametrize("duration", [timedelta(seconds=-1), timedelta(days=367)])
def test_show_until_must_be_within_a_year(staff, patient, duration):
    assert get_error(post_message(staff, patient, duration)) == (422, "invalid_show_until")


def test_repeated_client_id_posts_once(staff, patient):
    client_id = str(uuid4())

    post_message(staff, patient, clientId=client_id)
    response = post_message(staff, patient, clientId=client_id)

    assert [message["id"] for message in list_messages(patient)] == [response.json["id"]]


def test_showing_messages_are_limited(staff, patient, monkeypatch):
    monkeypatch.setattr(service, "MAX_SHOWING_COUNT", 1)
    post_message(staff, patient)

    assert get_error(post_message(staff, patient)) == (409, "message_limit")


def test_expired_message_is_listed_only_for_staff(staff, patient, advance_time):
    post_message(staff, patient)

    advance_time(hours=1)

    assert list_messages(patient) == []
    assert len(list_messages(staff)) == 1


def test_message_and_video_are_deleted_30_days_after_expiry(staff, patient, advance_time):
    post_video_message(staff, patient)

    advance_time(days=30, hours=1)
    delete_ended_messages()

    assert list_messages(staff) == []
    assert list_stored_media_ids(staff) == set()


def test_patient_is_notified_when_the_video_is_ready(staff, patient):
    post_video_message(staff, patient)
    socket = patient.connect_socket()

    transcode_pending_videos()

    assert socket.receive_events("resource:change") == MESSAGES_CHANGED
    assert patient.get(list_messages(patient)[0]["videoUrl"]).mimetype == "video/mp4"


def test_removing_a_message_removes_its_video(admin, staff, patient):
    admin.delete(f"/messages/{post_video_message(staff, patient)['id']}")

    assert list_messages(patient) == []
    assert list_stored_media_ids(admin) == set()


def test_removing_the_sender_deletes_their_messages(admin, staff, patient):
    post_video_message(staff, patient)

    admin.delete(f"/members/{staff.member_id}")

    assert list_messages(patient) == []
    assert list_stored_media_ids(admin) == set()
