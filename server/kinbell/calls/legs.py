"""The state machine of a call and its legs, in memory. Use it inside `record_transition`."""

from uuid import UUID

from kinbell.calls.models import (
    RECONNECT_TIMEOUT,
    RING_TIMEOUT,
    Call,
    CallKind,
    CallParticipant,
    CallState,
    EndReason,
    ParticipantState,
    TrackState,
)
from kinbell.clock import get_current_time
from kinbell.groups.models import Member


def build_call(call_id: UUID, caller: Member, kind: CallKind) -> Call:
    """Return a call that has no legs yet."""
    return Call(
        id=call_id,
        group_id=caller.group_id,
        caller_id=caller.id,
        kind=kind,
        state=CallState.RINGING,
        version=0,
        recipient_ids=[],
        early_sessions={},
        duration_seconds=0,
        created_at=get_current_time(),
        participants=[],
    )


def ring_leg(call: Call, member: Member, invited_by_id: UUID | None = None) -> CallParticipant:
    """Start a ringing leg for `member`, reusing their row if they were in the call before."""
    leg = call.find_participant(member.id)
    if leg is None:
        leg = CallParticipant(
            call_id=call.id,
            member_id=member.id,
            member=member,
            call_created_at=call.created_at,
            position=len(call.participants),
        )
        call.participants.append(leg)
    leg.state = ParticipantState.RINGING
    leg.invited_by_id = invited_by_id
    leg.invited_at = get_current_time() if invited_by_id else call.created_at
    leg.expires_at = leg.invited_at + RING_TIMEOUT
    leg.end_reason = leg.left_at = leg.session_id = None
    leg.rejoin_count = 0
    leg.is_holding = leg.is_media_connected = leg.has_media_connected = False
    leg.is_online = True
    leg.audio = leg.video = TrackState.ON
    return leg


def get_ringing_leg(call: Call, member: Member) -> CallParticipant:
    """Return the ringing leg of `member`; a caller or a broadcast recipient is given one."""
    leg = call.find_participant(member.id)
    return leg if leg and leg.state == ParticipantState.RINGING else ring_leg(call, member)


def join_leg(call: Call, member: Member, session_id: UUID) -> None:
    leg = get_ringing_leg(call, member)
    leg.state = ParticipantState.JOINED
    leg.session_id = session_id
    leg.joined_at = get_current_time()
    leg.expires_at = leg.auto_answer_session_id = None
    if call.is_established and call.answered_at is None:
        call.answered_at = leg.joined_at
        call.answered_by_id = member.id


def end_leg(leg: CallParticipant, reason: EndReason) -> None:
    """End `leg` and the invitations that it made, and the call if it cannot go on."""
    call = leg.call
    _mark_left(leg, reason)
    for invited_leg in call.ringing_participants:
        if invited_leg.invited_by_id == leg.member_id:
            _mark_left(invited_leg, EndReason.CANCELLED)
    if not call.joined_participants or len(call.live_member_ids) < 2:
        call.ended_by_id = leg.member_id
        finish_call(call, reason)


def finish_call(call: Call, reason: EndReason) -> None:
    for leg in call.joined_participants:
        _mark_left(leg, reason)
    call.ended_at = get_current_time()
    call.end_reason = reason
    if call.answered_at:
        call.duration_seconds = round((call.ended_at - call.answered_at).total_seconds())


def update_derived_fields(call: Call) -> None:
    """Recompute the state, the deadlines and the early sessions from the legs."""
    call.state = _derive_state(call)
    for leg in call.joined_participants:
        _update_reconnect_deadline(leg)
    deadlines = [call.ring_expires_at, *(leg.expires_at for leg in call.participants)]
    call.expires_at = min(filter(None, deadlines), default=None)
    ringing_ids = call.ringing_member_ids
    call.early_sessions = {
        session_id: member_id
        for session_id, member_id in call.early_sessions.items()
        if UUID(member_id) in ringing_ids
    }


def _mark_left(leg: CallParticipant, reason: EndReason) -> None:
    leg.state = ParticipantState.LEFT
    leg.end_reason = reason
    leg.left_at = get_current_time()
    leg.expires_at = leg.auto_answer_session_id = None
    leg.is_holding = leg.is_media_connected = False


def _derive_state(call: Call) -> CallState:
    if call.is_established:
        is_held = any(leg.is_holding for leg in call.joined_participants)
        return CallState.HELD if is_held else CallState.ACTIVE
    if call.is_live:
        return CallState.RINGING
    if call.answered_at:
        return CallState.ENDED
    return CallState.REJECTED if call.end_reason == EndReason.DECLINED else CallState.MISSED


def _update_reconnect_deadline(leg: CallParticipant) -> None:
    needs_media = leg.call.is_established
    if not needs_media:
        leg.is_media_connected = leg.has_media_connected = False
    if leg.is_online and (leg.is_media_connected or not needs_media):
        leg.expires_at = None
    elif leg.expires_at is None:
        leg.expires_at = get_current_time() + RECONNECT_TIMEOUT
