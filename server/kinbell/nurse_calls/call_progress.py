"""How the progress of an emergency's call changes the emergency.

The caller holds the group lock, and commits.
"""

from datetime import timedelta
from uuid import UUID

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.mailing import mail_iphone_recipients
from kinbell.nurse_calls.models import NoCallReason, NurseCall
from kinbell.nurse_calls.responses import record_acknowledgement

# Longer than a call may ring or connect, so it expires only if the call never reports an end.
CALL_PROGRESS_TIMEOUT = timedelta(seconds=32)


def record_call_start(nurse_call: NurseCall) -> None:
    nurse_call.is_escalated = False
    nurse_call.no_call_reason = None
    nurse_call.next_alert_at = get_current_time() + CALL_PROGRESS_TIMEOUT
    emit_nurse_call_change(nurse_call)
    mail_iphone_recipients(nurse_call)


def record_call_answer(nurse_call: NurseCall) -> None:
    if nurse_call.is_open:
        nurse_call.next_alert_at = get_current_time() + CALL_PROGRESS_TIMEOUT


def record_media_connection(nurse_call: NurseCall, staff_id: UUID) -> None:
    record_acknowledgement(nurse_call, db.session.get_one(Member, staff_id))


def record_call_end(nurse_call: NurseCall, reason: NoCallReason) -> None:
    if nurse_call.is_open:
        escalate_nurse_call(nurse_call, reason)
