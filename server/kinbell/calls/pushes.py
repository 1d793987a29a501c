"""Pushes that ring a member's closed apps, and stop them ringing. Nothing here commits."""

from collections import defaultdict
from uuid import UUID

from kinbell.calls.models import Call
from kinbell.push.messages import build_call_ended_push, build_call_push
from kinbell.push.service import send_push


def push_ring(call: Call, member_ids: set[UUID]) -> None:
    if ring_deadline := call.ring_expires_at:
        is_emergency = call.is_broadcasting and call.nurse_call_id is not None
        for inviter_name, invitee_ids in _group_by_inviter_name(call, member_ids).items():
            message = build_call_push(
                call.id, inviter_name, is_emergency=is_emergency, ring_deadline=ring_deadline
            )
            send_push(call.group_id, invitee_ids, message)


def push_ring_end(call: Call, member_ids: set[UUID], *, is_missed: bool) -> None:
    for inviter_name, invitee_ids in _group_by_inviter_name(call, member_ids).items():
        message = build_call_ended_push(call.id, inviter_name, is_missed=is_missed)
        send_push(call.group_id, invitee_ids, message)


def _group_by_inviter_name(call: Call, member_ids: set[UUID]) -> dict[str, list[UUID]]:
    names = {leg.member_id: leg.member.display_name for leg in call.participants}
    inviter_ids = {leg.member_id: leg.invited_by_id for leg in call.participants}
    invitee_ids = defaultdict(list)
    for member_id in member_ids:
        invitee_ids[names[inviter_ids.get(member_id) or call.caller_id]].append(member_id)
    return invitee_ids
