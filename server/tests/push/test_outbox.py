from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import text

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.push.messages import (
    build_alert_push,
    build_call_ended_push,
    build_call_push,
    build_test_push,
    build_wake_push,
)
from kinbell.push.models import OutboxMessage
from kinbell.push.outbox import list_pending_messages
from kinbell.push.service import send_push
from kinbell.push.tasks import delete_expired_pushes
from tests.support.live_server import wait_until
from tests.support.push import commit_push, list_pushes

BLOCKED_SESSION_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def list_pending_kinds(database, client):
    with database.begin_transaction() as session:
        member = session.get(Member, UUID(client.member_id))
        messages = list_pending_messages(member, after_id=0, since=member.created_at)
    return [message["payload"]["kind"] for message in messages]


def build_ring(call_id):
    deadline = get_current_time() + timedelta(seconds=30)
    return build_call_push(call_id, "Haru Sato", is_emergency=True, ring_deadline=deadline)


def test_push_to_200_members_is_one_row(database, group):
    with database.begin_transaction():
        send_push(UUID(group.id), [uuid4() for _ in range(200)], build_wake_push())

    assert len(database.fetch_one(OutboxMessage).member_ids) == 200


def test_push_to_no_member_stores_nothing(database, group):
    with database.begin_transaction():
        send_push(UUID(group.id), [], build_wake_push())

    assert database.fetch_all(OutboxMessage) == []


def test_rolled_back_push_is_not_sent(database, staff):
    with database.begin_transaction() as session:
        send_push(UUID(staff.group_id), [UUID(staff.member_id)], build_wake_push())
        session.rollback()

    assert list_pushes(database, staff) == []


def test_later_push_cannot_commit_before_an_earlier_one(database, staff):
    with ThreadPoolExecutor() as executor, database.begin_transaction():
        send_push(UUID(staff.group_id), [UUID(staff.member_id)], build_wake_push())
        later_push = executor.submit(commit_push, database, staff, build_test_push())
        wait_until(lambda: later_push.done() or db.session.scalar(BLOCKED_SESSION_COUNT))

        assert not later_push.done()

    assert list_pending_kinds(database, staff) == ["wake", "test"]


def test_call_end_replaces_the_ring(database, staff):
    call_id = uuid4()
    commit_push(database, staff, build_ring(call_id))
    commit_push(database, staff, build_call_ended_push(call_id, "Haru Sato", is_missed=True))

    assert list_pending_kinds(database, staff) == ["callEnded"]


def test_alert_outlasts_the_ring(database, staff, advance_time):
    commit_push(database, staff, build_ring(uuid4()))
    commit_push(database, staff, build_alert_push(uuid4(), "Haru Sato", "", is_emergency=True))

    advance_time(hours=8)

    assert list_pending_kinds(database, staff) == ["alert"]


def test_purge_deletes_only_messages_older_than_a_day(database, staff, advance_time):
    commit_push(database, staff, build_wake_push())
    advance_time(hours=23)
    commit_push(database, staff, build_test_push())
    advance_time(hours=2)

    delete_expired_pushes()

    assert list_pushes(database, staff) == [{"kind": "test"}]
