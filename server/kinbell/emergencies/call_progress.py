"""How the progress of an emergency's call changes the emergency.

The caller holds the group lock, and commits.
"""

from datetime import timedelta

from kinbell.calls.models import Call, EndReason
from kinbell.calls.queries import list_joined_legs
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.models import NoCallReason, NurseCall
from kinbell.nurse_calls.responses import record_acknowledgement

# The emergency's deadline follows its call's, so it expires only if the call fails to time out.
DEADLINE_MARGIN = timedelta(seconds=2)


def apply_call_change(call: Call) -> None:
    emergency = call.nurse_call
    if emergency is None or not emergency.is_open:
        return
    has_patient_left = emergency.patient_id not in call.joined_member_ids
    if has_patient_left and _has_newer_call(emergency):
        return
    connected_staff = [leg.member for leg in call.connected_participants if leg.member.is_staff]
    if connected_staff and _is_connection_with_patient(call, emergency):
        record_acknowledgement(emergency, connected_staff[0])
    elif not call.is_live or (has_patient_left and not emergency.is_escalated):
        escalate_nurse_call(emergency, get_no_call_reason(call, emergency))
    elif call.expires_at and (call.is_broadcasting or not emergency.is_escalated):
        emergency.is_escalated = False
        emergency.no_call_reason = None
        emergency.next_alert_at = call.expires_at + DEADLINE_MARGIN


def _is_connection_with_patient(call: Call, emergency: NurseCall) -> bool:
    """Once a third party has joined, a staff member's report can refer to that party."""
    party_count = sum(leg.joined_at is not None for leg in call.participants)
    connected_ids = [leg.member_id for leg in call.connected_participants]
    return party_count == 2 or emergency.patient_id in connected_ids


def _has_newer_call(emergency: NurseCall) -> bool:
    return any(
        leg.call.nurse_call_id == emergency.id for leg in list_joined_legs(emergency.patient)
    )


def get_no_call_reason(call: Call, emergency: NurseCall) -> NoCallReason:
    is_ended_by_patient = call.ended_by_id == emergency.patient_id
    # If the responder goes offline, the patient's leg can be the first to time out.
    are_staff_online = all(leg.is_online for leg in call.participants if leg.member.is_staff)
    match call.end_reason:
        case EndReason.CANCELLED | EndReason.HUNG_UP if is_ended_by_patient:
            return NoCallReason.PATIENT_HUNG_UP
        case EndReason.DISCONNECTED if is_ended_by_patient and are_staff_online:
            return NoCallReason.PATIENT_OFFLINE
        case _ if call.answered_at:
            return NoCallReason.MEDIA_FAILED
        case EndReason.DISCONNECTED:
            return NoCallReason.NO_STAFF_REACHABLE
        case EndReason.DECLINED:
            return NoCallReason.DECLINED
        case _:
            return NoCallReason.NO_ANSWER
