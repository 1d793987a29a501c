from datetime import timedelta

from kinbell.deadlines import deadline_handler
from kinbell.ingest.backlog import replay_backlog
from kinbell.ingest.models import UplinkReceipt
from kinbell.retention import cleanup_task, delete_expired_rows

# The Things Stack retries a webhook for up to about 75 minutes.
RECEIPT_LIFETIME = timedelta(days=1)


@cleanup_task
def delete_expired_receipts() -> None:
    delete_expired_rows(UplinkReceipt.timestamp, RECEIPT_LIFETIME)


@deadline_handler
def poll_press_backlog() -> None:
    replay_backlog()
