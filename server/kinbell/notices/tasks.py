from datetime import timedelta

from kinbell.notices.models import Notice
from kinbell.retention import cleanup_task, delete_expired_rows

RESOLVED_NOTICE_LIFETIME = timedelta(hours=24)


@cleanup_task
def delete_expired_notices() -> None:
    delete_expired_rows(Notice.resolved_at, RESOLVED_NOTICE_LIFETIME)
