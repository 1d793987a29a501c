from concurrent.futures import ThreadPoolExecutor

from tests.support.clients import get_error
from tests.support.media import (
    encode_audio,
    encode_image,
    encode_video,
    list_stored_media_ids,
    send_upload,
    upload_file,
)


def add_ringtone(client, media_id=None, member_id=None):
    body = {"mediaId": media_id or upload_file(client, "ringtone")["id"], "name": "Chimes"}
    return client.post(f"/members/{member_id or client.member_id}/ringtones", body)


def list_ringtones(client):
    return client.get(f"/members/{client.member_id}/ringtones").json


def select_ringtone(client, ringtone_id):
    return client.put(f"/members/{client.member_id}/ringtone", {"ringtoneId": ringtone_id})


def get_selected_id(client):
    return client.get("/auth/me").json["member"]["ringtoneId"]


def test_long_audio_is_cut_to_29_seconds(admin):
    media = upload_file(admin, "ringtone", encode_audio(seconds=40))

    assert (media["contentType"], media["durationSeconds"]) == ("audio/wav", 29)


def test_compressed_audio_becomes_wav(admin):
    media = upload_file(admin, "ringtone", encode_video())

    assert admin.get(media["url"]).data[8:12] == b"WAVE"


def test_file_without_audio_is_refused(admin):
    assert get_error(send_upload(admin, "ringtone", encode_image())) == (415, "unsupported_file")


def test_sixth_ringtone_is_refused(admin):
    for _ in range(5):
        add_ringtone(admin)

    response = add_ringtone(admin)

    assert response.status_code == 409
    assert response.json == {"code": "ringtone_limit", "message": "Maximum 5"}


def test_concurrent_requests_fill_only_five_slots(admin):
    media_ids = [upload_file(admin, "ringtone")["id"] for _ in range(8)]

    with ThreadPoolExecutor(len(media_ids)) as executor:
        responses = list(executor.map(lambda media_id: add_ringtone(admin, media_id), media_ids))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 3
    assert [ringtone["slot"] for ringtone in list_ringtones(admin)] == [1, 2, 3, 4, 5]


def test_repeated_request_takes_one_slot(admin):
    media_id = upload_file(admin, "ringtone")["id"]

    add_ringtone(admin, media_id)
    response = add_ringtone(admin, media_id)

    assert [ringtone["id"] for ringtone in list_ringtones(admin)] == [response.json["id"]]


def test_freed_slot_is_reused(admin):
    first = add_ringtone(admin).json
    add_ringtone(admin)

    admin.delete(f"/ringtones/{first['id']}")

    assert add_ringtone(admin).json["slot"] == 1


def test_selection_is_stored_on_the_member(admin):
    ringtone = add_ringtone(admin).json

    select_ringtone(admin, ringtone["id"])

    assert get_selected_id(admin) == ringtone["id"]
    assert list_ringtones(admin)[0]["isSelected"]


def test_deleting_the_selected_ringtone_restores_the_default(admin):
    ringtone = add_ringtone(admin).json
    select_ringtone(admin, ringtone["id"])

    admin.delete(f"/ringtones/{ringtone['id']}")

    assert get_selected_id(admin) is None
    assert list_stored_media_ids(admin) == set()


def test_ringtone_of_another_member_cannot_be_selected(admin, staff):
    assert get_error(select_ringtone(staff, add_ringtone(admin).json["id"])) == (404, "not_found")


def test_staff_add_a_ringtone_for_a_patient(staff, patient):
    add_ringtone(staff, member_id=patient.member_id)

    assert len(list_ringtones(patient)) == 1


def test_patient_cannot_delete_a_staff_ringtone(admin, patient):
    response = patient.delete(f"/ringtones/{add_ringtone(admin).json['id']}")

    assert get_error(response) == (404, "not_found")
