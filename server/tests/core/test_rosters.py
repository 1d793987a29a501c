"""Paging, search and filters of the lists that grow with the number of members."""

import json
from base64 import urlsafe_b64encode

import pytest

from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device
from tests.support.monitoring import connect_camera, set_camera_enabled

SEARCHABLE_PATHS = ["/devices", "/sensors", "/sensors/pending-devices", "/nurse-routes", "/cameras"]
PATHS = [
    *SEARCHABLE_PATHS,
    "/members",
    "/push/reachability",
    "/patients/{patient_id}/auto-answer-rules",
]


@pytest.fixture
def patients(group, admin):
    """Patients with rows in every roster. Equal names make each sort key need its tie-breaker."""
    gateway = Gateway(admin)
    patients = [group.add_patient(name) for name in ("Walter", "Edith", "Edith", "佐藤 ハル")]
    for patient in patients:
        group.add_staff("Ken Sato")
        add_device(admin, patient, "nurseCall")
        add_device(admin, patient, "co2")
        readings = [{"kind": "pulse", "value": 70}, {"kind": "spo2", "value": 97}]
        gateway.send_event(add_device(admin, patient, "vital"), readings=readings)
    connect_camera(admin, patients[0])
    set_camera_enabled(admin, patients[3])
    return patients


def fetch_pages(client, path, **query):
    response = client.get(path, query_string=query)
    cursor = response.headers.get("Next-Cursor")
    later_pages = fetch_pages(client, path, **{**query, "cursor": cursor}) if cursor else []
    return [response.json, *later_pages]


def get_member_id(row):
    return row["member"]["id"] if "member" in row else row.get("patientId", row.get("id"))


def list_names(members):
    return [member["displayName"] for member in members]


@pytest.mark.parametrize("path_template", PATHS)
def test_pages_add_up_to_the_whole_list(admin, patients, path_template):
    path = path_template.format(patient_id=patients[0].member_id)
    rows = admin.get(path).json

    assert len(rows) >= 4
    assert fetch_pages(admin, path, limit=1) == [[row] for row in rows]


def test_members_are_sorted_by_role_and_natural_name_order(group, admin):
    for name in ("Room 10", "Zoe", "room 2", "Émile"):
        group.add_patient(name)

    names = list_names(admin.get("/members").json)

    assert names == ["Émile", "room 2", "Room 10", "Zoe", "Maria Lopez"]


def test_removing_the_last_row_of_a_page_skips_no_later_row(group, admin):
    edith = group.add_patient("Edith")
    group.add_patient("Walter")
    cursor = admin.get("/members?limit=1").headers["Next-Cursor"]

    admin.delete(f"/members/{edith.member_id}")

    assert list_names(admin.get(f"/members?cursor={cursor}").json) == ["Walter", "Maria Lopez"]


@pytest.mark.parametrize(
    "values",
    [
        None,
        [],
        ["patient", "Edith", "not a UUID"],
        ["patient", "\0", "5f0c2a52-6a5c-4d0e-9d52-3b1f0f6f7a11"],
        [1, 2, 3],
    ],
)
def test_cursor_with_other_values_is_refused(admin, values):
    cursor = urlsafe_b64encode(json.dumps(values).encode()).decode()

    assert get_error(admin.get(f"/members?cursor={cursor}")) == (422, "invalid_input")


@pytest.mark.parametrize("cursor", ["x", "abcd", "ハル"])
def test_undecodable_cursor_is_refused(admin, cursor):
    assert get_error(admin.get(f"/members?cursor={cursor}")) == (422, "invalid_input")


@pytest.mark.parametrize("path", SEARCHABLE_PATHS)
def test_search_returns_the_rows_of_matching_members(admin, patients, path):
    rows = admin.get(f"{path}?search=alt").json

    assert set(map(get_member_id, rows)) == {patients[0].member_id}


@pytest.mark.parametrize(
    ("name", "search", "is_match"),
    [
        ("José García", "EGARCI", True),
        ("Haru Sato", "\uff53\uff41\uff54\uff4f", True),
        ("佐藤 ハル", "藤\u3000はる", True),
        ("ごとう", "ｺﾞﾄｳ", True),
        ("Ольга", "ОЛЬ", True),
        ("Haru Sato", "%", False),
    ],
)
def test_search_ignores_case_spaces_accents_width_and_kana_type(
    group, admin, name, search, is_match
):
    add_device(admin, group.add_patient(name))

    assert bool(admin.get("/devices", query_string={"search": search}).json) is is_match


def test_search_follows_a_new_name(admin, patient):
    device = add_device(admin, patient)

    admin.patch(f"/members/{patient.member_id}", {"displayName": "Haru Tanaka"})

    assert admin.get("/devices?search=tanaka").json == [device]


@pytest.mark.parametrize(
    "query", ["/members?memberId", "/devices?patientId", "/sensors?patientId", "/cameras?memberId"]
)
class TestMemberFilter:
    def test_returns_one_members_rows(self, admin, patients, query):
        member_id = patients[0].member_id

        assert set(map(get_member_id, admin.get(f"{query}={member_id}").json)) == {member_id}

    def test_returns_nothing_to_another_group(self, other_group, patients, query):
        assert other_group.admin.get(f"{query}={patients[0].member_id}").json == []


def test_patient_cannot_filter_for_another_patient(group, patient):
    neighbour = group.add_patient("Edith")

    assert patient.get(f"/members?memberId={neighbour.member_id}").json == []
