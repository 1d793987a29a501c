from datetime import timedelta

from kinbell.ingest.models import UplinkReceipt
from kinbell.retention import cleanup_task, delete_expired_rows

# The Things Stack retries a webhook for up to about 75 minutes.
RECEIPT_LIFETIME = timedelta(days=1)


@cleanup_task
def delete_expired_receipts() -> None:
    delete_expired_rows(UplinkReceipt.timestamp, RECEIPT_LIFETIME)
