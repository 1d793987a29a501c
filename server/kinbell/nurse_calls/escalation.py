"""Alerting staff about an open nurse call until one of them acknowledges it."""

from datetime import timedelta
from uuid import UUID

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.mailing import mail_recipients
from kinbell.nurse_calls.models import NoCallReason, NurseCall
from kinbell.nurse_calls.pushes import push_alert
from kinbell.nurse_calls.queries import select_open_nurse_calls
from kinbell.transactions import isolate_failure

ALERT_INTERVAL = timedelta(seconds=60)
# Presses in quick succession are counted, but do not restart the alarm on every phone.
MIN_ALERT_INTERVAL = timedelta(seconds=10)


def escalate_nurse_call(nurse_call: NurseCall, reason: NoCallReason | None) -> None:
    """Alert the recipients now. `reason` is None for a routed nurse call. Does not commit.

    One that is already escalated keeps its deadline, so that presses cannot postpone widening.
    """
    now = get_current_time()
    nurse_call.no_call_reason = reason
    if not nurse_call.is_escalated:
        nurse_call.next_alert_at = now + ALERT_INTERVAL
    elif nurse_call.last_alert_at and now - nurse_call.last_alert_at < MIN_ALERT_INTERVAL:
        emit_nurse_call_change(nurse_call)
        return
    _alert_recipients(nurse_call)


def escalate_overdue_nurse_calls(group_id: UUID) -> None:
    """Alert all staff about each of the group's overdue nurse calls. Does not commit."""
    lock_group(group_id)
    now = get_current_time()
    statement = select_open_nurse_calls(group_id).where(NurseCall.next_alert_at <= now)
    for nurse_call in db.session.scalars(statement).all():
        if not nurse_call.is_escalated:
            # Its call neither connected nor ended in time.
            nurse_call.no_call_reason = NoCallReason.CALL_FAILED
        nurse_call.recipient_ids = list_staff_ids(group_id)
        nurse_call.next_alert_at = now + ALERT_INTERVAL
        _alert_recipients(nurse_call)


def _alert_recipients(nurse_call: NurseCall) -> None:
    nurse_call.is_escalated = True
    nurse_call.alert_count += 1
    nurse_call.last_alert_at = get_current_time()
    emit_nurse_call_change(nurse_call)
    # A failing channel must not roll back the press. The next alert tries it again.
    with isolate_failure(f"push nurse call {nurse_call.id}"):
        push_alert(nurse_call)
    with isolate_failure(f"mail nurse call {nurse_call.id}"):
        mail_recipients(nurse_call)
