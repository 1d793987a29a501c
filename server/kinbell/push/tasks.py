from datetime import timedelta

from kinbell.background import periodic_task
from kinbell.push.outbox import delete_old_messages

PURGE_INTERVAL = timedelta(hours=1)


@periodic_task(PURGE_INTERVAL.total_seconds())
def purge_outbox() -> None:
    delete_old_messages()
