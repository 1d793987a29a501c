"""Acknowledging and closing nurse calls."""

from uuid import UUID

from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.models import NurseCall, NurseCallState
from kinbell.nurse_calls.pushes import push_alert_end


def acknowledge_nurse_call(actor: Actor, nurse_call_id: UUID) -> NurseCall:
    """The first acknowledgement wins; a later one returns the nurse call unchanged."""
    lock_group(actor.group_id)
    nurse_call = get_group_record(NurseCall, actor.group_id, nurse_call_id)
    record_acknowledgement(nurse_call, actor.member)
    db.session.commit()
    return nurse_call


def close_nurse_call(actor: Actor, nurse_call_id: UUID, note: str) -> NurseCall:
    """Close a nurse call, acknowledging it first if it is open. A repeat changes nothing."""
    lock_group(actor.group_id)
    nurse_call = get_group_record(NurseCall, actor.group_id, nurse_call_id)
    if nurse_call.state != NurseCallState.CLOSED:
        record_acknowledgement(nurse_call, actor.member)
        nurse_call.closed_by = actor.member
        nurse_call.note = note
        record_closure(nurse_call)
    elif note and note != nurse_call.note:
        raise ApiError("already_closed", "The nurse call is closed, so the note was not saved.")
    db.session.commit()
    return nurse_call


def record_acknowledgement(nurse_call: NurseCall, staff: Member) -> None:
    """Does nothing unless `nurse_call` is open. Does not commit."""
    if nurse_call.is_open:
        nurse_call.acknowledged_by = staff
        nurse_call.acknowledged_at = get_current_time()
        _change_state(nurse_call, NurseCallState.ACKNOWLEDGED)


def record_closure(nurse_call: NurseCall) -> None:
    """Does not commit."""
    nurse_call.closed_at = get_current_time()
    _change_state(nurse_call, NurseCallState.CLOSED)


def _change_state(nurse_call: NurseCall, state: NurseCallState) -> None:
    was_alerting = nurse_call.is_open and nurse_call.alert_count > 0
    nurse_call.state = state
    nurse_call.next_alert_at = None
    db.session.flush()
    emit_nurse_call_change(nurse_call)
    if was_alerting:
        push_alert_end(nurse_call)
