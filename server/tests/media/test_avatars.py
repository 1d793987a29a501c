from tests.support.clients import get_error
from tests.support.media import decode_image, list_stored_media_ids, set_avatar, upload_file


def test_avatar_is_cropped_square(staff, patient):
    member = set_avatar(staff, patient.member_id).json

    assert decode_image(staff.get(member["avatarUrl"])).size == (512, 512)


def test_avatar_change_is_announced(admin, patient):
    socket = patient.connect_socket()

    set_avatar(admin, admin.member_id)

    assert {"resource": "members"} in socket.receive_events("resource:change")


def test_replaced_avatar_file_is_removed(admin):
    set_avatar(admin, admin.member_id)

    member = set_avatar(admin, admin.member_id).json

    assert list_stored_media_ids(admin) == {member["avatarId"]}


def test_repeated_request_keeps_the_avatar(admin):
    avatar_id = set_avatar(admin, admin.member_id).json["avatarId"]

    response = admin.put(f"/members/{admin.member_id}/avatar", {"mediaId": avatar_id})

    assert response.json["avatarId"] == avatar_id
    assert list_stored_media_ids(admin) == {avatar_id}


def test_null_media_id_removes_the_avatar(admin):
    set_avatar(admin, admin.member_id)

    response = admin.put(f"/members/{admin.member_id}/avatar", {"mediaId": None})

    assert response.json["avatarUrl"] is None
    assert list_stored_media_ids(admin) == set()


def test_removed_member_loses_their_avatar_file(admin, staff):
    set_avatar(staff, staff.member_id)

    admin.delete(f"/members/{staff.member_id}")

    assert list_stored_media_ids(admin) == set()


def test_non_admin_cannot_change_the_avatar_of_other_staff(admin, staff):
    assert get_error(set_avatar(staff, admin.member_id)) == (403, "forbidden")


def test_upload_of_another_member_cannot_be_attached(admin, patient):
    media_id = upload_file(admin, "avatar")["id"]

    response = patient.put(f"/members/{patient.member_id}/avatar", {"mediaId": media_id})

    assert get_error(response) == (404, "not_found")
