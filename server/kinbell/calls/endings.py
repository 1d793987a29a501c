"""Declining, leaving and timing out."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from kinbell.calls.legs import end_leg, finish_call, get_ringing_leg
from kinbell.calls.models import Call, CallParticipant, EndReason, ParticipantState
from kinbell.calls.queries import get_call, list_live_calls
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.clock import get_current_time
from kinbell.deadlines import commit_in_thread
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member


def reject_call(actor: Actor, call_id: UUID) -> Call:
    """Decline the call on all of the member's devices, if it still rings for them."""
    call = get_call(actor, call_id)
    if actor.member_id in call.ringing_member_ids:
        stop_ringing(call, actor.member, EndReason.DECLINED)
    db.session.commit()
    return call


def end_call(actor: Actor, call_id: UUID) -> Call:
    """Leave or cancel the call if this device is in it; otherwise decline it."""
    call = get_call(actor, call_id)
    leg = call.find_joined_participant(actor.member_id)
    if leg is None or leg.session_id != actor.session_id:
        return reject_call(actor, call_id)
    hang_up(leg)
    db.session.commit()
    return call


def hang_up(leg: CallParticipant) -> None:
    """End a joined leg at its member's request. Does not commit."""
    leave_call(leg, EndReason.HUNG_UP if leg.call.answered_at else EndReason.CANCELLED)


def leave_call(leg: CallParticipant, reason: EndReason) -> None:
    """End a joined leg. Does not commit."""
    with record_transition(leg.call, CallEvent.END):
        end_leg(leg, reason)


def stop_ringing(call: Call, member: Member, reason: EndReason) -> None:
    """End the ringing leg of `member`. Does not commit."""
    event = CallEvent.REJECT if reason == EndReason.DECLINED else CallEvent.END
    with record_transition(call, event):
        end_leg(get_ringing_leg(call, member), reason)


def expire_overdue_legs() -> None:
    """End every leg and broadcast whose deadline has passed."""
    group_ids = db.session.scalars(
        select(Call.group_id).where(Call.expires_at <= get_current_time())
    ).all()
    for group_id in set(group_ids):
        commit_in_thread(f"expire the calls of group {group_id}", partial(_expire_calls, group_id))


def _expire_calls(group_id: UUID) -> None:
    for call in list_live_calls(group_id):
        while call.expires_at and call.expires_at <= get_current_time():
            _expire_earliest_deadline(call)


def _expire_earliest_deadline(call: Call) -> None:
    leg = next((leg for leg in call.participants if leg.expires_at == call.expires_at), None)
    if leg is None:
        with record_transition(call, CallEvent.MISSED):
            finish_call(call, EndReason.AWAY)
    elif leg.state == ParticipantState.RINGING:
        with record_transition(call, CallEvent.MISSED):
            end_leg(leg, EndReason.AWAY)
    else:
        # A party notices lost media before the server notices the peer's dead socket.
        is_everyone_online = all(party.is_online for party in call.joined_participants)
        leave_call(leg, EndReason.MEDIA_FAILED if is_everyone_online else EndReason.DISCONNECTED)
