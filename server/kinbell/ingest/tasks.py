from datetime import timedelta

from sqlalchemy import delete

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.ingest.models import UplinkReceipt

# The Things Stack retries a webhook for up to about 75 minutes.
RECEIPT_LIFETIME = timedelta(days=1)


@periodic_task(3600)
def delete_expired_receipts() -> None:
    cutoff = get_current_time() - RECEIPT_LIFETIME
    db.session.execute(delete(UplinkReceipt).where(UplinkReceipt.timestamp < cutoff))
    db.session.commit()
