from datetime import timedelta

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.messages.models import Message
from kinbell.messages.service import delete_messages

ENDED_MESSAGE_RETENTION = timedelta(days=30)


@periodic_task(timedelta(hours=1).total_seconds())
def delete_ended_messages() -> None:
    delete_messages(Message.show_until <= get_current_time() - ENDED_MESSAGE_RETENTION)
    db.session.commit()
