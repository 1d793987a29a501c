"""Choosing how a stored emergency reaches staff: by a call, or by an alert."""

import logging
from uuid import UUID

from kinbell.calls.answers import join_call
from kinbell.calls.broadcasts import link_nurse_call, start_broadcast
from kinbell.calls.models import Call
from kinbell.calls.queries import find_active_call, find_incoming_call, find_outgoing_broadcast
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.mailing import mail_iphone_recipients
from kinbell.nurse_calls.models import NoCallReason, NurseCall
from kinbell.presence.queries import list_online_session_ids
from kinbell.push.messages import build_wake_push
from kinbell.push.service import send_push
from kinbell.transactions import begin_savepoint, is_connection_lost

logger = logging.getLogger(__name__)


def dispatch_emergency(emergency: NurseCall, preferred_session_id: UUID | None) -> None:
    """Start a call for `emergency`, or escalate it. Does not commit."""
    try:
        with begin_savepoint():
            _notify_staff(emergency, _start_call(emergency, preferred_session_id))
    except Exception as error:
        # A lost connection takes the whole transaction with it, so the caller must retry the press.
        if is_connection_lost(error):
            raise
        logger.exception("Could not start the call of emergency %s.", emergency.id)
        _notify_staff(emergency, NoCallReason.CALL_FAILED)


def _notify_staff(emergency: NurseCall, no_call_reason: NoCallReason | None) -> None:
    if no_call_reason and emergency.is_open:
        escalate_nurse_call(emergency, no_call_reason)
    else:
        emit_nurse_call_change(emergency)
        mail_iphone_recipients(emergency)


def _start_call(emergency: NurseCall, preferred_session_id: UUID | None) -> NoCallReason | None:
    """Return None if the emergency now has its own call, and otherwise why it has none."""
    patient = emergency.patient
    if broadcast := find_outgoing_broadcast(patient):
        link_nurse_call(broadcast, emergency.id)
        return None

    session_id = _choose_session(patient.id, preferred_session_id)
    if session_id and (incoming_call := find_incoming_call(patient)):
        _exclude_callers(emergency, incoming_call)
        join_call(incoming_call, patient, session_id)
        return NoCallReason.PATIENT_IN_CALL

    if active_call := find_active_call(patient):
        return None if active_call.nurse_call_id == emergency.id else NoCallReason.PATIENT_IN_CALL

    if session_id is None:
        send_push(patient.group_id, [patient.id], build_wake_push())
        return NoCallReason.PATIENT_OFFLINE

    broadcast = start_broadcast(patient, session_id, emergency.id)
    return None if broadcast else NoCallReason.NO_STAFF_REACHABLE


def _choose_session(patient_id: UUID, preferred_session_id: UUID | None) -> UUID | None:
    online_ids = list_online_session_ids(patient_id)
    if preferred_session_id in online_ids:
        return preferred_session_id
    return online_ids[0] if online_ids else None


def _exclude_callers(emergency: NurseCall, call: Call) -> None:
    """Exclude the staff in `call` from the first alert, unless no other recipient remains."""
    caller_ids = call.joined_member_ids
    other_ids = [staff_id for staff_id in emergency.recipient_ids if staff_id not in caller_ids]
    if other_ids and emergency.is_open and emergency.alert_count == 0:
        emergency.recipient_ids = other_ids
