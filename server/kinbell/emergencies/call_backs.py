"""A press during a call-back, which alerts staff only if that call does not reach the patient.

The caller holds the group lock, and commits.
"""

from kinbell.calls.models import Call
from kinbell.calls.queries import find_active_call, find_incoming_call
from kinbell.emergencies.call_progress import get_no_call_reason
from kinbell.emergencies.context import load_emergency_context
from kinbell.extensions import db
from kinbell.groups.models import Presence
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.service import repeat_nurse_call


def find_call_back(emergency: NurseCall) -> Call | None:
    """Return the responder's call if it rings on an online device of the patient, or connects."""
    patient = emergency.patient
    call = find_incoming_call(patient) or find_active_call(patient)
    if call is None or emergency.acknowledged_by_id not in call.joined_member_ids:
        return None
    is_waiting = patient.presence == Presence.ONLINE and not _has_reached_patient(call, emergency)
    return call if is_waiting else None


def resolve_pending_press(call: Call) -> None:
    """Open a new emergency if the patient leaves `call` before their media connects."""
    emergency = call.pending_emergency_id and db.session.get(NurseCall, call.pending_emergency_id)
    if not emergency:
        return
    if _has_reached_patient(call, emergency):
        call.pending_emergency_id = None
    elif emergency.patient_id not in call.live_member_ids:
        call.pending_emergency_id = None
        _escalate_again(call, emergency)


def _has_reached_patient(call: Call, emergency: NurseCall) -> bool:
    leg = call.find_participant(emergency.patient_id)
    return leg is not None and leg.has_media_connected


def _escalate_again(call: Call, emergency: NurseCall) -> None:
    # A later press that ends `call` has added its own emergency, with autoflush disabled.
    db.session.flush()
    context = load_emergency_context(emergency.patient)
    if context.emergency is None or not context.emergency.is_open:
        new_emergency = repeat_nurse_call(emergency, list(context.presence.staff_ids))
        escalate_nurse_call(new_emergency, get_no_call_reason(call, emergency))
