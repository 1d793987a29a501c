import logging

from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.deadlines import deadline_handler
from kinbell.extensions import db
from kinbell.nurse_calls.escalation import escalate_overdue_nurse_calls
from kinbell.nurse_calls.models import NurseCall

logger = logging.getLogger(__name__)


@deadline_handler
def enforce_alert_deadlines() -> None:
    statement = select(NurseCall.group_id).where(NurseCall.next_alert_at <= get_current_time())
    for group_id in db.session.scalars(statement.distinct()).all():
        try:
            escalate_overdue_nurse_calls(group_id)
        except Exception:
            # The next poll retries this group; the other groups must not wait for it.
            logger.exception("Could not escalate the nurse calls of group %s.", group_id)
            db.session.rollback()
