"""Starting a call, and inviting more parties to it."""

from uuid import UUID

from kinbell.calls.answers import can_answer, check_call_limit, join_call
from kinbell.calls.broadcasts import call_all_staff
from kinbell.calls.holds import resume_leg, suspend_other_calls
from kinbell.calls.legs import build_call, end_leg, join_leg, ring_leg
from kinbell.calls.models import MAX_PARTY_COUNT, Call, CallKind, EndReason
from kinbell.calls.queries import add_live_call, get_call, get_own_leg, list_live_calls
from kinbell.calls.recovery import claim_leg
from kinbell.calls.ringing_devices import assign_ringing_devices, list_ringing_devices
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.errors import ApiError, ForbiddenError, InvalidInputError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member
from kinbell.groups.queries import get_member, lock_group


def start_call(actor: Actor, call_id: UUID, callee_ids: list[UUID]) -> Call:
    """Call `callee_ids`, or all staff if `actor` is a patient.

    The result has another id than `call_id` if these members already have a call in common.
    """
    lock_group(actor.group_id)
    if db.session.get(Call, call_id):
        call = get_call(actor, call_id)
    elif actor.member.is_staff:
        call = _call_members(actor, call_id, _get_callees(actor, callee_ids))
    elif callee_ids:
        raise ForbiddenError("Calling chosen members requires staff access.")
    else:
        call = call_all_staff(actor.member, actor.session_id, call_id)
    db.session.commit()
    return call


def add_party(actor: Actor, call_id: UUID, member_id: UUID) -> Call:
    call = get_own_leg(actor, call_id).call
    _invite_members(call, actor, [get_member(actor.group_id, member_id)])
    db.session.commit()
    return call


def _get_callees(actor: Actor, callee_ids: list[UUID]) -> list[Member]:
    unique_ids = list(dict.fromkeys(callee_ids))
    if not unique_ids or actor.member_id in unique_ids:
        raise InvalidInputError({"calleeIds": ["Must name one or two other members."]})
    _check_party_count(len(unique_ids) + 1)
    return [get_member(actor.group_id, member_id) for member_id in unique_ids]


def _call_members(actor: Actor, call_id: UUID, callees: list[Member]) -> Call:
    if call := _enter_shared_call(actor, {callee.id for callee in callees}):
        _invite_members(call, actor, callees)
        return call
    check_call_limit(actor.member)
    call = build_call(call_id, actor.member, CallKind.DIRECT)
    suspend_other_calls(actor.member, call)
    add_live_call(call)
    with record_transition(call, CallEvent.INVITE):
        join_leg(call, actor.member, actor.session_id)
        _ring_members(call, actor, callees)
    return call


def _enter_shared_call(actor: Actor, callee_ids: set[UUID]) -> Call | None:
    """Answer a callee's crossing call, or return to a call that a callee is already part of."""
    for call in list_live_calls(actor.group_id):
        if can_answer(call, actor.member) and callee_ids & call.joined_member_ids:
            check_call_limit(actor.member)
            join_call(call, actor.member, actor.session_id)
            return call
        leg = call.find_joined_participant(actor.member_id)
        if leg and callee_ids & call.live_member_ids:
            claim_leg(call, actor.member, actor.session_id)
            resume_leg(leg)
            return call
    return None


def _invite_members(call: Call, inviter: Actor, members: list[Member]) -> None:
    """Ring those of `members` who are not already joined or ringing."""
    if invitees := [member for member in members if member.id not in call.live_member_ids]:
        _check_party_count(len(call.live_member_ids) + len(invitees))
        with record_transition(call, CallEvent.INVITE):
            _ring_members(call, inviter, invitees)


def _ring_members(call: Call, inviter: Actor, invitees: list[Member]) -> None:
    legs = [ring_leg(call, invitee, inviter.member_id) for invitee in invitees]
    devices = list_ringing_devices(call)
    reachable_ids = {device.member_id for device in devices}
    for leg in legs:
        if leg.member_id not in reachable_ids:
            end_leg(leg, EndReason.DISCONNECTED)
    assign_ringing_devices(call, devices)


def _check_party_count(party_count: int) -> None:
    if party_count > MAX_PARTY_COUNT:
        raise ApiError("call_full", f"A call has at most {MAX_PARTY_COUNT} parties.")
