from datetime import timedelta

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.messages.models import Message
from kinbell.messages.service import delete_messages
from kinbell.retention import cleanup_task

ENDED_MESSAGE_RETENTION = timedelta(days=30)


@cleanup_task
def delete_ended_messages() -> None:
    delete_messages(Message.show_until <= get_current_time() - ENDED_MESSAGE_RETENTION)
    db.session.commit()
