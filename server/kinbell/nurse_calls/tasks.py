from functools import partial

from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.deadlines import commit_in_thread, deadline_handler
from kinbell.extensions import db
from kinbell.nurse_calls.escalation import escalate_overdue_nurse_calls
from kinbell.nurse_calls.models import NurseCall


@deadline_handler
def enforce_alert_deadlines() -> None:
    statement = select(NurseCall.group_id).where(NurseCall.next_alert_at <= get_current_time())
    for group_id in db.session.scalars(statement.distinct()).all():
        escalate_nurse_calls = partial(escalate_overdue_nurse_calls, group_id)
        commit_in_thread(f"escalate the nurse calls of group {group_id}", escalate_nurse_calls)
