from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.deadlines import deadline_handler
from kinbell.extensions import db
from kinbell.nurse_calls.escalation import escalate_overdue_nurse_calls
from kinbell.nurse_calls.models import NurseCall
from kinbell.transactions import commit_separately


@deadline_handler
def enforce_alert_deadlines() -> None:
    statement = select(NurseCall.group_id).where(NurseCall.next_alert_at <= get_current_time())
    for group_id in db.session.scalars(statement.distinct()).all():
        with commit_separately(f"escalate the nurse calls of group {group_id}"):
            escalate_overdue_nurse_calls(group_id)
