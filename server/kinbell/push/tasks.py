from uuid import UUID

from celery import shared_task

from kinbell.background import enqueue_after_commit
from kinbell.extensions import db
from kinbell.push.messages import MAX_TIME_TO_LIVE, build_test_push
from kinbell.push.models import OutboxMessage
from kinbell.push.service import send_push
from kinbell.retention import cleanup_task, delete_expired_rows

# Gives the user time to lock the phone.
TEST_PUSH_DELAY_SECONDS = 5


@cleanup_task
def delete_expired_pushes() -> None:
    # Deleting by `expires_at` could remove a replacement before the message that it replaced.
    delete_expired_rows(OutboxMessage.created_at, MAX_TIME_TO_LIVE)


@shared_task
def send_test_push(group_id: str, member_id: str) -> None:
    send_push(UUID(group_id), [UUID(member_id)], build_test_push())
    db.session.commit()


def schedule_test_push(group_id: UUID, member_id: UUID) -> None:
    enqueue_after_commit(
        send_test_push, str(group_id), str(member_id), countdown=TEST_PUSH_DELAY_SECONDS
    )
    db.session.commit()
