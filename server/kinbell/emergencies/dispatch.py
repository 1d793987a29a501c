"""Choosing how a stored emergency reaches staff: by a call, or by an alert."""

from uuid import UUID

from kinbell.calls.answers import join_call
from kinbell.calls.broadcasts import leave_held_calls, link_emergency, start_broadcast
from kinbell.calls.models import Call
from kinbell.calls.queries import find_active_call, find_incoming_call, find_outgoing_broadcast
from kinbell.emergencies.context import EmergencyContext
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.mailing import mail_iphone_recipients
from kinbell.nurse_calls.models import NoCallReason, NurseCall
from kinbell.presence.snapshot import PresenceSnapshot
from kinbell.push.messages import build_wake_push
from kinbell.push.service import send_push


def dispatch_emergency(
    emergency: NurseCall, context: EmergencyContext, preferred_session_id: UUID | None
) -> None:
    """Start a call for `emergency`, or escalate it. Does not commit."""
    notify_staff(emergency, context.presence, _start_call(emergency, context, preferred_session_id))


def notify_staff(
    emergency: NurseCall, presence: PresenceSnapshot, no_call_reason: NoCallReason | None
) -> None:
    """Escalate `emergency` if it has no call, and otherwise announce it. Does not commit."""
    if no_call_reason and emergency.is_open:
        escalate_nurse_call(emergency, no_call_reason)
        return
    emit_nurse_call_change(emergency)
    if presence.has_iphone_staff:
        mail_iphone_recipients(emergency)


def _start_call(
    emergency: NurseCall, context: EmergencyContext, preferred_session_id: UUID | None
) -> NoCallReason | None:
    """Return None if the emergency now has its own call, and otherwise why it has none."""
    patient, presence = emergency.patient, context.presence
    session_id = _choose_session(presence.online_patient_session_ids, preferred_session_id)

    if context.has_live_call:
        if call := find_outgoing_broadcast(patient):
            link_emergency(call, emergency)
            return None
        if session_id and (call := find_incoming_call(patient)):
            _exclude_callers(emergency, call)
            join_call(call, patient, session_id)
            return NoCallReason.PATIENT_IN_CALL
        if call := find_active_call(patient):
            return None if call.nurse_call_id == emergency.id else NoCallReason.PATIENT_IN_CALL

    if session_id is None:
        send_push(patient.group_id, [patient.id], build_wake_push())
        return NoCallReason.PATIENT_OFFLINE

    if not presence.staff_devices:
        return NoCallReason.NO_STAFF_REACHABLE

    if context.has_live_call:
        leave_held_calls(patient)
    start_broadcast(emergency, session_id, presence.staff_devices)
    return None


def _choose_session(online_ids: list[UUID], preferred_session_id: UUID | None) -> UUID | None:
    if preferred_session_id in online_ids:
        return preferred_session_id
    return online_ids[0] if online_ids else None


def _exclude_callers(emergency: NurseCall, call: Call) -> None:
    """Exclude the staff in `call` from the first alert, unless no other recipient remains."""
    caller_ids = call.joined_member_ids
    other_ids = [staff_id for staff_id in emergency.recipient_ids if staff_id not in caller_ids]
    if other_ids and emergency.is_open and emergency.alert_count == 0:
        emergency.recipient_ids = other_ids
