"""Hold, and the rule that a member speaks in at most one call."""

from uuid import UUID

from kinbell.calls.endings import hang_up
from kinbell.calls.models import Call, CallParticipant
from kinbell.calls.queries import get_own_leg, list_joined_legs, list_live_calls
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.errors import ApiError, ForbiddenError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member


def hold_call(actor: Actor, call_id: UUID, is_held: bool) -> Call:
    leg = get_own_leg(actor, call_id)
    if not is_held:
        resume_leg(leg)
    elif not actor.member.is_staff:
        raise ForbiddenError("Holding a call requires staff access.")
    elif leg.call.answered_at is None:
        raise ApiError("not_answered", "A call cannot be held before it is answered.")
    else:
        _set_holding(leg, True)
    db.session.commit()
    return leg.call


def resume_leg(leg: CallParticipant) -> None:
    """Release the hold of `leg`, and hold the member's other call. Does not commit."""
    if leg.is_holding:
        suspend_other_calls(leg.member, leg.call)
        _set_holding(leg, False)


def suspend_other_calls(member: Member, current_call: Call) -> None:
    """Prepare `member` to speak in `current_call`. Does not commit.

    Their answered calls are held, their unanswered call is cancelled, and no other incoming call
    is answered automatically.
    """
    for call in list_live_calls(member.group_id):
        leg = call.find_participant(member.id)
        if leg is None or call is current_call:
            continue
        if leg.auto_answer_session_id:
            with record_transition(call, CallEvent.UPDATE):
                leg.auto_answer_session_id = None
        elif leg in call.joined_participants and call.answered_at:
            _set_holding(leg, True)
        elif leg in call.joined_participants:
            hang_up(leg)


def resume_patient_call(patient: Member) -> None:
    """Resume a call that `patient` held for one that is now over. Does not commit.

    A patient's screen has no control for this.
    """
    legs = list_joined_legs(patient)
    if legs and all(leg.is_holding for leg in legs):
        resume_leg(legs[-1])


def _set_holding(leg: CallParticipant, is_holding: bool) -> None:
    if leg.is_holding != is_holding:
        with record_transition(leg.call, CallEvent.HOLD):
            leg.is_holding = is_holding
