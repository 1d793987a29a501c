from datetime import timedelta

from sqlalchemy import delete

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.notices.models import Notice

RESOLVED_NOTICE_LIFETIME = timedelta(hours=24)


@periodic_task(3600)
def delete_expired_notices() -> None:
    cutoff = get_current_time() - RESOLVED_NOTICE_LIFETIME
    db.session.execute(delete(Notice).where(Notice.resolved_at < cutoff))
    db.session.commit()
