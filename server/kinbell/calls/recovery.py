"""The effect on calls of a device that goes offline, returns or is signed out."""

from functools import partial
from uuid import UUID

from sqlalchemy import exists, select

from kinbell.calls.endings import leave_call, stop_ringing
from kinbell.calls.models import Call, CallParticipant, CallState, EndReason, ParticipantState
from kinbell.calls.queries import get_call, list_joined_legs, list_live_calls
from kinbell.calls.ringing_devices import (
    MAX_EARLY_SESSION_COUNT,
    assign_ringing_devices,
    list_ringing_devices,
)
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.deadlines import commit_in_thread
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.presence.models import SocketConnection

_HAS_PARTY_SOCKET = exists().where(
    CallParticipant.call_id == Call.id,
    CallParticipant.state == ParticipantState.JOINED,
    SocketConnection.session_id == CallParticipant.session_id,
)
_SELECT_ORPHANED_CALLS = (
    select(Call).filter_by(ended_at=None, expires_at=None).where(~_HAS_PARTY_SOCKET)
)


def rejoin_call(actor: Actor, call_id: UUID) -> Call:
    """Make the other parties open new peer connections to the device of `actor`."""
    call = get_call(actor, call_id)
    leg = call.find_joined_participant(actor.member_id)
    if leg is None:
        raise ApiError("call_over", "The member is no longer joined to the call.")
    _restart_leg(leg, actor.session_id)
    db.session.commit()
    return call


def claim_leg(call: Call, member: Member, session_id: UUID) -> None:
    """Move the joined leg of `member` to `session_id`, unless it is there. Does not commit."""
    leg = call.find_joined_participant(member.id)
    if leg and leg.session_id != session_id:
        _restart_leg(leg, session_id)


def handle_device_online(member: Member, session_id: UUID) -> None:
    """Resume the device's legs, and let it join the ringing. Does not commit."""
    for leg in _list_device_legs(member, session_id):
        with record_transition(leg.call, CallEvent.UPDATE):
            leg.is_online = True
    for call in list_live_calls(member.group_id):
        if call.is_broadcasting and member.is_staff:
            _add_broadcast_recipient(call, member)
        elif member.id in call.ringing_member_ids:
            with record_transition(call, CallEvent.UPDATE):
                assign_ringing_devices(call, list_ringing_devices(call))


def handle_device_offline(member: Member, session_id: UUID, is_server_failure: bool) -> None:
    """End the device's ringing and held legs, and let an active one reconnect. Does not commit."""
    for leg in _list_device_legs(member, session_id):
        if leg.call.state == CallState.ACTIVE or is_server_failure:
            with record_transition(leg.call, CallEvent.UPDATE):
                leg.is_online = False
        else:
            leave_call(leg, EndReason.DISCONNECTED)
    for call in list_live_calls(member.group_id):
        _update_ringing(call, member, may_ring_by_push=is_server_failure or call.is_broadcasting)


def handle_device_revoked(member: Member, session_id: UUID) -> None:
    """End the device's legs with no time to reconnect. Does not commit."""
    for leg in _list_device_legs(member, session_id):
        leave_call(leg, EndReason.DISCONNECTED)
    for call in list_live_calls(member.group_id):
        _update_ringing(call, member, may_ring_by_push=True)


def suspend_orphaned_calls() -> None:
    """Start the reconnect timeout of each live call that has no deadline and no socket row.

    A socket can join a call before its row is stored. If it closes or its process dies meanwhile,
    `handle_device_offline` is never called for it.
    """
    statement = _SELECT_ORPHANED_CALLS.with_only_columns(Call.group_id)
    for group_id in set(db.session.scalars(statement)):
        suspend_calls = partial(_mark_orphaned_parties_offline, group_id)
        commit_in_thread(f"suspend the orphaned calls of group {group_id}", suspend_calls)


def _mark_orphaned_parties_offline(group_id: UUID) -> None:
    lock_group(group_id)
    for call in db.session.scalars(_SELECT_ORPHANED_CALLS.filter_by(group_id=group_id)).all():
        with record_transition(call, CallEvent.UPDATE):
            for leg in call.joined_participants:
                leg.is_online = False


def _list_device_legs(member: Member, session_id: UUID) -> list[CallParticipant]:
    return [leg for leg in list_joined_legs(member) if leg.session_id == session_id]


def _restart_leg(leg: CallParticipant, session_id: UUID) -> None:
    if leg.session_id != session_id and leg.is_online:
        raise ApiError("already_in_call", "The member is in this call on another device.")
    with record_transition(leg.call, CallEvent.UPDATE):
        leg.session_id = session_id
        leg.rejoin_count += 1
        leg.is_online = True
        leg.is_media_connected = False
        # The new peer connections get the full reconnect timeout.
        leg.expires_at = None


def _add_broadcast_recipient(call: Call, member: Member) -> None:
    leg = call.find_participant(member.id)
    if leg and leg.end_reason == EndReason.DECLINED:
        return
    if member.id in call.ringing_member_ids and len(call.early_sessions) == MAX_EARLY_SESSION_COUNT:
        return
    with record_transition(call, CallEvent.UPDATE):
        if leg:
            call.participants.remove(leg)
        if member.id not in call.recipient_ids:
            call.recipient_ids = [*call.recipient_ids, member.id]
        assign_ringing_devices(call, list_ringing_devices(call))


def _update_ringing(call: Call, member: Member, *, may_ring_by_push: bool) -> None:
    """Stop ringing `member` if none of their remaining devices can ring."""
    if member.id not in call.ringing_member_ids:
        return
    devices = list_ringing_devices(call)
    member_devices = [device for device in devices if device.member_id == member.id]
    if any(device.is_online or may_ring_by_push for device in member_devices):
        with record_transition(call, CallEvent.UPDATE):
            assign_ringing_devices(call, devices)
    else:
        stop_ringing(call, member, EndReason.DISCONNECTED)
