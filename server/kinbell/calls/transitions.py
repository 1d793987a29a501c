"""The effects of a call transition: its event, pushes, member statuses and signals."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from functools import partial
from uuid import UUID

from kinbell.calls.legs import update_derived_fields
from kinbell.calls.member_status import update_statuses, update_timestamps
from kinbell.calls.models import Call, CallKind, CallState, EndReason
from kinbell.calls.pushes import push_ring, push_ring_end
from kinbell.calls.schemas import live_call_schema
from kinbell.calls.signals import call_changed, deadline_set
from kinbell.clock import get_current_time
from kinbell.deferral import defer_write
from kinbell.groups.queries import lock_group
from kinbell.presence.signals import call_ringing
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_member_room, get_staff_room


class CallEvent(StrEnum):
    INVITE = "call:invite"
    ANSWER = "call:answer"
    REJECT = "call:reject"
    HOLD = "call:hold"
    END = "call:end"
    MISSED = "call:missed"
    UPDATE = "call:update"


class _Snapshot:
    """The values of a call whose change has an effect."""

    def __init__(self, call: Call) -> None:
        self.state = call.state
        self.expires_at = call.expires_at
        self.is_broadcasting = call.is_broadcasting
        self.ringing_ids = call.ringing_member_ids
        self.joined_ids = call.joined_member_ids
        self.live_ids = self.ringing_ids | self.joined_ids
        self.speaking_ids = self.joined_ids if call.is_established else set()
        self.missed_ids = _get_missed_member_ids(call)
        # Everything that members' statuses and timestamps derive from.
        self.member_state = (self.state, self.ringing_ids, self.joined_ids, self.missed_ids)


@contextmanager
def record_transition(call: Call, event: CallEvent) -> Iterator[None]:
    """Publish the changes that the `with` block makes to `call`. Does not commit."""
    before = _Snapshot(call)
    yield
    update_derived_fields(call)
    call.version += 1
    after = _Snapshot(call)

    # Events are delivered in this order, and the ring must be first.
    _emit_call(call, event, before, after)
    _send_pushes(call, before, after)
    update_members = partial(_update_members, call.group_id, call.caller_id, before, after)
    if event == CallEvent.INVITE:
        # An emergency rings first. If its process then dies, the ring's end sets the statuses.
        defer_write(update_members)
    elif after.member_state != before.member_state:
        update_members()
    if after.expires_at and after.expires_at != before.expires_at:
        deadline_set.send(call)
    if not call.is_live:
        emit_resource_change("calls", [get_staff_room(call.group_id)])
    call_changed.send(call)


def _get_missed_member_ids(call: Call) -> set[UUID]:
    """Return who neither answered nor declined, and the caller of an unanswered broadcast."""
    missed_ids = {
        leg.member_id
        for leg in call.participants
        if leg.invited_by_id and leg.end_reason and leg.session_id is None
    }
    declined_ids = {
        leg.member_id for leg in call.participants if leg.end_reason == EndReason.DECLINED
    }
    if call.kind == CallKind.BROADCAST and not call.is_live and call.answered_at is None:
        return (set(call.recipient_ids) - declined_ids) | {call.caller_id}
    return missed_ids - declined_ids


def _emit_call(call: Call, event: CallEvent, before: _Snapshot, after: _Snapshot) -> None:
    if before.is_broadcasting:
        rooms = [get_staff_room(call.group_id), get_member_room(call.caller_id)]
    else:
        # No member is live on either side of a transition that both starts and ends the call.
        member_ids = (before.live_ids | after.live_ids) or {call.caller_id}
        rooms = [get_member_room(member_id) for member_id in member_ids]
    event = CallEvent.MISSED if call.state == CallState.MISSED else event
    emit_on_commit(event, live_call_schema.dump(call), rooms)


def _send_pushes(call: Call, before: _Snapshot, after: _Snapshot) -> None:
    stopped_ids = before.ringing_ids - after.ringing_ids
    push_ring(call, after.ringing_ids - before.ringing_ids)
    push_ring_end(call, stopped_ids & after.missed_ids, is_missed=True)
    push_ring_end(call, stopped_ids - after.missed_ids, is_missed=False)


def _update_members(group_id: UUID, caller_id: UUID, before: _Snapshot, after: _Snapshot) -> None:
    lock_group(group_id)
    now = get_current_time()
    missed_ids = after.missed_ids - before.missed_ids
    answered_ids = after.speaking_ids - before.speaking_ids
    update_timestamps(group_id, missed_ids, missed_at=now)
    update_timestamps(group_id, answered_ids, missed_at=None, last_spoke_at=now)
    update_timestamps(group_id, before.speaking_ids - after.speaking_ids, last_spoke_at=now)
    update_statuses(group_id, before.live_ids | after.live_ids | missed_ids)
    if callee_ids := after.ringing_ids - before.ringing_ids:
        call_ringing.send(group_id, caller_id=caller_id, callee_ids=callee_ids)
