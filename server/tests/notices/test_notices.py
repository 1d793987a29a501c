from functools import partial

import pytest

from kinbell.notices.tasks import delete_expired_notices
from tests.support.clients import get_error
from tests.support.devices import Gateway, add_device
from tests.support.push import list_pushes


@pytest.fixture
def send_co2(admin, patient):
    return partial(Gateway(admin).send_reading, add_device(admin, patient, "co2"), "co2")


@pytest.fixture
def notice(send_co2, staff):
    send_co2(1620)
    [notice] = staff.get("/notices").json
    return notice


def test_notice_names_the_patient_device_and_value(notice):
    assert (notice["patientName"], notice["deviceLabel"]) == ("Haru Sato", "Bedroom")
    assert notice["details"] == {"sensorKind": "co2", "level": "high", "value": 1620}


def test_notice_is_pushed_to_staff_only(notice, admin, staff, patient, database):
    counts = [len(list_pushes(database, client, "notice")) for client in (admin, staff, patient)]

    assert counts == [1, 1, 0]


def test_dismissed_condition_is_not_reported_again(notice, send_co2, admin, staff):
    staff.post(f"/notices/{notice['id']}/dismissal")

    send_co2(1700)

    assert [row["isDismissed"] for row in admin.get("/notices").json] == [True]


def test_dismissed_and_resolved_notice_is_not_listed(notice, send_co2, staff):
    staff.post(f"/notices/{notice['id']}/dismissal")

    send_co2(600)

    assert staff.get("/notices").json == []


def test_another_group_cannot_dismiss_a_notice(notice, other_group):
    response = other_group.admin.post(f"/notices/{notice['id']}/dismissal")

    assert get_error(response) == (404, "not_found")


def test_only_resolved_notices_expire(notice, send_co2, admin, advance_time):
    send_co2(600)
    advance_time(minutes=1)
    send_co2(1900)
    advance_time(hours=25)

    delete_expired_notices()

    assert [row["details"]["value"] for row in admin.get("/notices").json] == [1900]
