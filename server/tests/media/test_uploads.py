import io
import sys
import threading
from uuid import uuid4

import pytest

from kinbell.media import images, storage, uploads
from kinbell.media.models import MediaKind
from kinbell.media.tasks import delete_expired_media
from tests.support.clients import get_error
from tests.support.groups import PASSWORD
from tests.support.media import (
    encode_image,
    list_stored_media_ids,
    send_upload,
    set_avatar,
    upload_file,
)


def test_repeated_client_id_stores_one_file(admin):
    client_id = str(uuid4())

    first = send_upload(admin, "photo", encode_image(), client_id).json
    second = send_upload(admin, "photo", encode_image(), client_id).json

    assert second["id"] == first["id"]
    assert list_stored_media_ids(admin) == {first["id"]}


def test_client_id_of_another_member_does_not_return_their_file(admin, patient):
    client_id = str(uuid4())
    first = send_upload(admin, "photo", encode_image(), client_id).json

    assert send_upload(patient, "photo", encode_image(), client_id).json["id"] != first["id"]


def test_upload_may_exceed_the_json_body_limit(admin):
    assert send_upload(admin, "photo", encode_image() + bytes(2_000_000)).status_code == 201


@pytest.mark.parametrize(
    ("kind", "megabytes"),
    [("avatar", 30), ("photo", 30), ("snapshot", 10), ("video", 200), ("ringtone", 20)],
)
def test_oversized_upload_is_refused_by_its_content_length(admin, kind, megabytes):
    response = admin.post(
        f"/media?kind={kind}&clientId={uuid4()}",
        input_stream=io.BytesIO(),
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str((megabytes + 1) * 1024 * 1024)},
    )

    assert get_error(response) == (413, "file_too_large")
    assert f"{megabytes} MB" in response.json["message"]


def test_upload_is_refused_when_the_disk_is_nearly_full(admin, monkeypatch):
    monkeypatch.setattr(storage, "RESERVED_BYTES", sys.maxsize)

    assert get_error(send_upload(admin, "photo", encode_image())) == (507, "storage_full")


def test_upload_without_a_file_is_refused(admin):
    response = admin.post(f"/media?kind=photo&clientId={uuid4()}")

    assert get_error(response) == (422, "invalid_input")


def test_recording_cannot_be_uploaded(admin):
    assert get_error(send_upload(admin, "recording", b"video")) == (422, "invalid_input")


def test_refused_upload_leaves_no_file(admin):
    send_upload(admin, "photo", b"not an image")

    assert list_stored_media_ids(admin) == set()


def test_conversion_runs_outside_the_event_loop_thread(admin, monkeypatch):
    thread_ids = []

    def record_thread(directory):
        thread_ids.append(threading.get_native_id())
        return images.convert_photo(directory)

    monkeypatch.setitem(uploads._CONVERTERS, MediaKind.PHOTO, record_thread)

    upload_file(admin, "photo")

    [thread_id] = thread_ids
    assert thread_id != threading.get_native_id()


def test_only_unattached_uploads_expire(admin, advance_time):
    upload_file(admin, "photo")
    avatar_id = set_avatar(admin, admin.member_id).json["avatarId"]

    advance_time(days=1)
    delete_expired_media()

    assert list_stored_media_ids(admin) == {avatar_id}


def test_deleting_a_group_removes_its_files(admin):
    upload_file(admin, "photo")

    admin.post("/auth/account-deletion", {"password": PASSWORD})

    assert list_stored_media_ids(admin) == set()
