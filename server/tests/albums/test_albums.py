import pytest

from tests.support.clients import get_error
from tests.support.media import add_photo, create_album, list_stored_media_ids, upload_file


@pytest.fixture
def album(admin, patient):
    return create_album(admin, patient)


def list_ids(client, path):
    return [item["id"] for item in client.get(path).json["items"]]


def test_albums_are_filtered_by_patient(group, admin, patient, album):
    create_album(admin, group.add_patient("Edith Moore"))

    assert list_ids(admin, f"/albums?patientId={patient.member_id}") == [album["id"]]


def test_patient_lists_only_their_own_albums(group, admin, patient, album):
    create_album(admin, group.add_patient("Edith Moore"))

    assert list_ids(patient, "/albums") == [album["id"]]


def test_another_group_lists_no_albums(other_group, album):
    assert list_ids(other_group.admin, "/albums") == []


def test_photos_are_hidden_from_other_patients_and_groups(group, other_group, admin, album):
    photo = add_photo(admin, album)
    paths = [f"/albums/{album['id']}", f"/albums/{album['id']}/photos", f"/photos/{photo['id']}"]
    outsiders = [group.add_patient("Edith Moore"), other_group.admin]

    errors = {get_error(client.get(path)) for client in outsiders for path in paths}

    assert errors == {(404, "not_found")}


def test_patient_cannot_delete_an_album(patient, album):
    assert get_error(patient.delete(f"/albums/{album['id']}")) == (403, "forbidden")


def test_album_is_renamed(staff, album):
    staff.patch(f"/albums/{album['id']}", {"title": " Spring garden "})

    assert staff.get(f"/albums/{album['id']}").json["title"] == "Spring garden"


def test_album_with_the_newest_photo_is_listed_first(admin, patient, album):
    newer_album = create_album(admin, patient, "Family")

    add_photo(admin, album)

    assert list_ids(admin, "/albums") == [album["id"], newer_album["id"]]


def test_photos_are_paged_newest_first(admin, album):
    photo_ids = [add_photo(admin, album)["id"] for _ in range(3)]
    path = f"/albums/{album['id']}/photos?limit=2"

    first_page = admin.get(path).json
    last_page = admin.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [photo["id"] for photo in first_page["items"] + last_page["items"]] == photo_ids[::-1]
    assert last_page["nextCursor"] is None


def test_invalid_cursor_is_refused(admin):
    assert get_error(admin.get("/albums?cursor=abc")) == (422, "invalid_input")


def test_repeated_media_id_adds_one_photo(admin, album):
    media_id = upload_file(admin, "photo")["id"]

    first = add_photo(admin, album, mediaId=media_id)
    second = add_photo(admin, album, mediaId=media_id)

    assert second["id"] == first["id"]
    assert admin.get(f"/albums/{album['id']}").json["photoCount"] == 1


def test_upload_cannot_be_in_two_albums(admin, patient, album):
    media_id = upload_file(admin, "photo")["id"]
    add_photo(admin, album, mediaId=media_id)
    other_album = create_album(admin, patient)

    response = admin.post(f"/albums/{other_album['id']}/photos", {"mediaId": media_id})

    assert get_error(response) == (409, "media_in_use")


def test_new_photo_is_announced_to_staff(admin, staff, album):
    socket = staff.connect_socket()

    add_photo(admin, album)

    assert socket.receive_events("resource:change") == [{"resource": "albums"}]


def test_deleting_the_newest_photo_restores_the_previous_cover(admin, album):
    first = add_photo(admin, album)

    admin.delete(f"/photos/{add_photo(admin, album)['id']}")

    summary = admin.get(f"/albums/{album['id']}").json
    assert summary["photoCount"] == 1
    assert summary["coverUrl"].split("?")[0] == first["thumbnailUrl"].split("?")[0]


def test_deleting_a_photo_removes_its_file(admin, album):
    admin.delete(f"/photos/{add_photo(admin, album)['id']}")

    assert list_stored_media_ids(admin) == set()


def test_deleting_an_album_removes_its_files(admin, album):
    add_photo(admin, album)

    admin.delete(f"/albums/{album['id']}")

    assert list_ids(admin, "/albums") == []
    assert list_stored_media_ids(admin) == set()


def test_removing_a_patient_deletes_their_albums(admin, patient, album):
    add_photo(admin, album)

    admin.delete(f"/members/{patient.member_id}")

    assert list_ids(admin, "/albums") == []
    assert list_stored_media_ids(admin) == set()


def test_photo_outlives_the_staff_member_who_added_it(admin, staff, album):
    photo = add_photo(staff, album)

    admin.delete(f"/members/{staff.member_id}")

    assert admin.get(photo["imageUrl"]).status_code == 200
