"""What the periodic tasks delete."""

import shutil
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from kinbell.auth.models import DeviceSession
from kinbell.emergencies.models import BluetoothPress
from kinbell.groups.models import Invite
from tests.support.accounts import create_account_client
from tests.support.groups import PASSWORD
from tests.support.live_server import TIMEOUT_SECONDS
from tests.support.media import list_stored_media_ids, set_avatar


@pytest.fixture
def run_periodic_tasks_after(app, advance_time):
    celery = app.extensions["celery"]

    def run_periodic_tasks_after(**duration):
        advance_time(**duration)
        for task_name in celery.conf.beat_schedule:
            celery.tasks[task_name]()

    return run_periodic_tasks_after


@pytest.mark.parametrize(("days", "row_count"), [(6, 1), (36, 1), (38, 0)])
def test_invite_is_kept_for_30_days_after_it_expires(
    run_periodic_tasks_after, admin, database, days, row_count
):
    admin.post("/invites", {"role": "staff"})

    run_periodic_tasks_after(days=days)

    assert len(database.fetch_all(Invite)) == row_count


@pytest.mark.parametrize(("days", "row_count"), [(29, 1), (31, 0)])
def test_bluetooth_press_id_is_kept_for_30_days(
    run_periodic_tasks_after, patient, database, days, row_count
):
    patient.post("/bluetooth-button/presses", {"pressId": str(uuid4()), "label": "Pendant"})

    run_periodic_tasks_after(days=days)

    assert len(database.fetch_all(BluetoothPress)) == row_count


def test_only_idle_sessions_with_an_account_are_revoked(
    run_periodic_tasks_after, admin, staff, patient, database
):
    run_periodic_tasks_after(days=100)
    admin.get("/auth/me")

    run_periodic_tasks_after(days=81)

    sessions = database.fetch_all(DeviceSession, revoked_at=None)
    assert {str(session.id) for session in sessions} == {admin.session_id, patient.session_id}


def test_deleted_account_without_a_group_leaves_no_session(
    run_periodic_tasks_after, anonymous, database
):
    create_account_client(anonymous).post("/auth/account-deletion", {"password": PASSWORD})

    run_periodic_tasks_after(hours=1)

    assert database.fetch_all(DeviceSession) == []


def test_locked_row_does_not_delay_the_clean_up(
    run_periodic_tasks_after, admin, other_group, database
):
    for client in (admin, other_group.admin):
        client.post("/invites", {"role": "staff"})

    with ThreadPoolExecutor() as executor, database.begin_transaction() as session:
        session.execute(select(Invite).filter_by(group_id=admin.group_id).with_for_update())
        executor.submit(run_periodic_tasks_after, days=38).result(TIMEOUT_SECONDS)

    assert str(database.fetch_one(Invite).group_id) == admin.group_id


def test_files_that_outlive_their_row_are_removed(run_periodic_tasks_after, admin, monkeypatch):
    set_avatar(admin, admin.member_id)
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", lambda _directory: None)
        member = set_avatar(admin, admin.member_id).json

    run_periodic_tasks_after(hours=1)

    assert list_stored_media_ids(admin) == {member["avatarId"]}
