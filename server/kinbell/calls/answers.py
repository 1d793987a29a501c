"""Answering a call."""

from uuid import UUID

from kinbell.calls.holds import suspend_other_calls
from kinbell.calls.legs import join_leg
from kinbell.calls.models import Call, CallKind
from kinbell.calls.queries import get_call, list_joined_legs
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member

MAX_CALLS_PER_MEMBER = 2


def answer_call(actor: Actor, call_id: UUID) -> Call:
    call = get_call(actor, call_id)
    if can_answer(call, actor.member):
        check_call_limit(actor.member)
        join_call(call, actor.member, actor.session_id)
    # Also before a refusal, because a rollback would discard the prepared statements.
    db.session.commit()
    leg = call.find_joined_participant(actor.member_id)
    if leg is None and not (call.is_live and call.kind == CallKind.BROADCAST):
        raise ApiError("call_over", "The call no longer rings for this member.")
    if leg is None or leg.session_id != actor.session_id:
        raise ApiError("already_answered", "Another device has answered the call.")
    return call


def can_answer(call: Call, member: Member) -> bool:
    """Staff who declined a broadcast may still answer it while it rings for others."""
    return member.is_staff if call.is_broadcasting else member.id in call.ringing_member_ids


def check_call_limit(member: Member) -> None:
    answered_legs = [leg for leg in list_joined_legs(member) if leg.call.answered_at]
    if len(answered_legs) >= MAX_CALLS_PER_MEMBER:
        raise ApiError("too_many_calls", f"A member is in at most {MAX_CALLS_PER_MEMBER} calls.")


def join_call(call: Call, member: Member, session_id: UUID) -> None:
    """Answer a call that rings for `member` on the device `session_id`. Does not commit."""
    suspend_other_calls(member, call)
    with record_transition(call, CallEvent.ANSWER):
        join_leg(call, member, session_id)
