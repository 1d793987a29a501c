from datetime import timedelta
from uuid import uuid4

import pytest

from kinbell.media.models import Media
from kinbell.monitoring.recordings import apply_retention_policies
from tests.support.clients import get_error
from tests.support.monitoring import list_recordings, publish_segments, write_segment


def count_files_after(database, time_machine, days):
    time_machine.move_to(database.fetch_one(Media).created_at + timedelta(days=days))
    with database.begin_transaction():
        apply_retention_policies()
    return len(database.fetch_all(Media))


def test_recording_is_listed_with_its_length_and_starter(recording, patient):
    assert recording["deviceMemberId"] == patient.member_id
    assert recording["startedByName"] == "Ken Sato"
    assert recording["segmentMin"] == 10
    assert recording["durationSec"] == pytest.approx(1, abs=0.1)


def test_thumbnail_is_an_image(anonymous, recording):
    assert anonymous.get(recording["thumbnailUrl"]).content_type == "image/jpeg"


def test_file_url_serves_byte_ranges_for_seeking(anonymous, recording):
    response = anonymous.get(
        recording["fileUrl"], headers={"Range": "bytes=4-7"}, follow_redirects=True
    )

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_file_url_stops_working_when_its_member_is_removed(anonymous, admin, staff, recording):
    admin.delete(f"/members/{staff.member_id}")

    assert get_error(anonymous.get(recording["fileUrl"])) == (401, "unauthorized")


def test_file_token_is_valid_for_one_recording(anonymous, recording):
    url = recording["fileUrl"].replace(recording["id"], str(uuid4()))

    assert get_error(anonymous.get(url)) == (401, "unauthorized")


def test_list_is_paged_newest_first(app, staff, spool_directory, recording_stream_id, recording):
    write_segment(spool_directory, recording_stream_id)
    publish_segments(app)

    cursor = staff.get("/recordings?limit=1").json["nextCursor"]

    assert [item["id"] for item in staff.get(f"/recordings?cursor={cursor}").json["items"]] == [
        recording["id"]
    ]


def test_list_is_filtered_by_member(staff, patient, recording):
    assert len(staff.get(f"/recordings?memberId={patient.member_id}").json["items"]) == 1
    assert staff.get(f"/recordings?memberId={staff.member_id}").json["items"] == []


def test_another_group_neither_lists_nor_deletes_a_recording(other_group, recording):
    assert list_recordings(other_group.admin) == []
    assert other_group.admin.delete(f"/recordings/{recording['id']}").status_code == 404


@pytest.mark.parametrize("role", ["staff", "admin"])
def test_starter_or_admin_deletes_the_row_and_the_file(request, role, app, group, recording):
    client = request.getfixturevalue(role)

    client.delete(f"/recordings/{recording['id']}")

    assert list_recordings(client) == []
    assert list((app.config["MEDIA_DIRECTORY"] / group.id).iterdir()) == []


def test_other_staff_cannot_delete_a_recording(group, recording):
    response = group.add_staff("Dana Park").delete(f"/recordings/{recording['id']}")

    assert get_error(response) == (403, "forbidden")


def test_nothing_is_deleted_without_the_groups_own_policy(
    database, time_machine, other_group, recording
):
    other_group.admin.put("/recording-retention", {"retentionDays": 7})

    assert count_files_after(database, time_machine, days=4000) == 1


def test_recording_is_deleted_after_the_retention_period(database, time_machine, admin, recording):
    admin.put("/recording-retention", {"retentionDays": 7})

    assert count_files_after(database, time_machine, days=6) == 1
    assert count_files_after(database, time_machine, days=8) == 0


def test_cleared_retention_period_deletes_nothing(database, time_machine, admin, recording):
    admin.put("/recording-retention", {"retentionDays": 7})
    admin.put("/recording-retention", {"retentionDays": None})

    assert count_files_after(database, time_machine, days=8) == 1


def test_only_an_admin_sets_the_retention_period(staff):
    assert get_error(staff.put("/recording-retention", {"retentionDays": 7})) == (403, "forbidden")


def test_filter_by_another_groups_member_is_not_found(other_group, patient):
    response = other_group.admin.get(f"/recordings?memberId={patient.member_id}")

    assert get_error(response) == (404, "not_found")
