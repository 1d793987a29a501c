from datetime import timedelta
from uuid import UUID

from celery import shared_task

from kinbell.background import enqueue_after_commit, periodic_task
from kinbell.extensions import db
from kinbell.push.messages import build_test_push
from kinbell.push.outbox import delete_old_messages
from kinbell.push.service import send_push

PURGE_INTERVAL = timedelta(hours=1)
# Gives the user time to lock the phone.
TEST_PUSH_DELAY_SECONDS = 5


@periodic_task(PURGE_INTERVAL.total_seconds())
def purge_outbox() -> None:
    delete_old_messages()


@shared_task
def send_test_push(group_id: str, member_id: str) -> None:
    send_push(UUID(group_id), [UUID(member_id)], build_test_push())
    db.session.commit()


def schedule_test_push(group_id: UUID, member_id: UUID) -> None:
    enqueue_after_commit(
        send_test_push, str(group_id), str(member_id), countdown=TEST_PUSH_DELAY_SECONDS
    )
    db.session.commit()
