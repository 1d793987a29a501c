from uuid import UUID

import pytest

from kinbell.media.library import store_recording
from kinbell.signing import build_media_url
from tests.support.clients import get_error
from tests.support.media import add_photo, create_album, encode_video, set_avatar, upload_file


@pytest.fixture
def photo_url(admin, patient):
    return add_photo(admin, create_album(admin, patient))["imageUrl"]


def remove_token(url):
    return url.split("?")[0]


def test_signed_url_needs_no_session(anonymous, photo_url):
    response = anonymous.get(photo_url)

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


def test_signed_url_expires(anonymous, photo_url, advance_time):
    advance_time(hours=2)

    assert get_error(anonymous.get(photo_url)) == (401, "unauthorized")


def test_member_downloads_with_an_expired_url(staff, photo_url, advance_time):
    advance_time(hours=2)

    assert staff.get(photo_url).status_code == 200


def test_token_of_another_file_is_refused(anonymous, admin, photo_url):
    other_query = upload_file(admin, "photo")["url"].split("?")[1]

    response = anonymous.get(f"{remove_token(photo_url)}?{other_query}")

    assert get_error(response) == (401, "unauthorized")


def test_byte_range_is_served(anonymous, photo_url):
    response = anonymous.get(photo_url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, anonymous.get(photo_url).data[10:20])


def test_another_group_is_refused(other_group, photo_url):
    assert get_error(other_group.admin.get(remove_token(photo_url))) == (404, "not_found")


def test_another_patient_is_refused(group, photo_url):
    other_patient = group.add_patient("Edith Moore")

    assert get_error(other_patient.get(remove_token(photo_url))) == (404, "not_found")


def test_patient_downloads_their_own_photo(patient, photo_url):
    assert patient.get(remove_token(photo_url)).status_code == 200


def test_patient_downloads_a_staff_avatar(admin, patient):
    avatar_url = set_avatar(admin, admin.member_id).json["avatarUrl"]

    assert patient.get(remove_token(avatar_url)).status_code == 200


def test_unattached_upload_is_private_to_its_uploader(admin, staff):
    url = remove_token(upload_file(staff, "photo")["url"])

    assert get_error(admin.get(url)) == (404, "not_found")


def test_ringtone_has_no_thumbnail(admin):
    response = admin.get(upload_file(admin, "ringtone")["thumbnailUrl"])

    assert get_error(response) == (404, "not_found")


def test_recording_is_served_only_by_signed_url(admin, patient, database, tmp_path):
    path = tmp_path / "segment.mp4"
    path.write_bytes(encode_video())
    with database.begin_transaction():
        media = store_recording(UUID(admin.group_id), UUID(patient.member_id), path)
        url = build_media_url(media.id)

    assert admin.get(url).status_code == 200
    assert get_error(admin.get(remove_token(url))) == (404, "not_found")
