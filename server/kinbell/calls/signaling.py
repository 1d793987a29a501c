"""Messages about a call's media: WebRTC signals, track states and connection reports."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from kinbell.calls.models import Call, CallParticipant, ParticipantState, TrackState
from kinbell.calls.queries import get_own_leg
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.clock import get_current_time
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_session_room

_SELECT_LEGS = (
    select(CallParticipant.session_id, CallParticipant.state, Call.early_sessions)
    .join(Call)
    .filter_by(id=bindparam("call_id"), group_id=bindparam("group_id"))
)


def relay_signal(actor: Actor, call_id: UUID, to_session_id: UUID, data: dict[str, Any]) -> None:
    """Pass `data` between a joined device and a joined or early-negotiating one."""
    # Signals change no state and are frequent, so they do not take the group lock.
    parameters = {"call_id": call_id, "group_id": actor.group_id}
    legs = db.session.connection().execute(_SELECT_LEGS, parameters).all()
    if not legs:
        raise NotFoundError("Call")
    joined_ids = {leg.session_id for leg in legs if leg.state == ParticipantState.JOINED}
    peer_ids = joined_ids | set(map(UUID, legs[0].early_sessions))
    endpoint_ids = {actor.session_id, to_session_id}
    if not (endpoint_ids <= peer_ids and endpoint_ids & joined_ids):
        raise ApiError(
            "peer_unavailable", "This session and toSessionId are not peers in the call."
        )
    payload = {
        "callId": str(call_id),
        "fromSessionId": str(actor.session_id),
        "fromMemberId": str(actor.member_id),
        "data": data,
    }
    emit_on_commit("call:signal", payload, [get_session_room(to_session_id)])
    db.session.commit()


def request_camera_flip(actor: Actor, call_id: UUID, member_id: UUID) -> None:
    leg = get_own_leg(actor, call_id).call.find_joined_participant(member_id)
    if leg is None or leg.session_id is None:
        raise ApiError("peer_unavailable", "memberId is not joined to the call.")
    payload = {"callId": str(call_id), "fromMemberId": str(actor.member_id)}
    emit_on_commit("call:flipCamera", payload, [get_session_room(leg.session_id)])
    db.session.commit()


def set_track_states(
    actor: Actor, call_id: UUID, audio: TrackState | None, video: TrackState | None
) -> Call:
    leg = get_own_leg(actor, call_id)
    track_states = (audio or leg.audio, video or leg.video)
    if track_states != (leg.audio, leg.video):
        with record_transition(leg.call, CallEvent.UPDATE):
            leg.audio, leg.video = track_states
    db.session.commit()
    return leg.call


def report_connection(actor: Actor, call_id: UUID, is_media_connected: bool) -> Call:
    """Record whether the device has a connected peer. A report before the answer is ignored."""
    leg = get_own_leg(actor, call_id)
    call = leg.call
    if call.is_established and leg.is_media_connected != is_media_connected:
        with record_transition(call, CallEvent.UPDATE):
            leg.is_media_connected = is_media_connected
            leg.has_media_connected = True
            call.connected_at = call.connected_at or get_current_time()
    db.session.commit()
    return call
