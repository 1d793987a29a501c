"""Lookups of calls. Each takes the group lock first, so its result is current."""

from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlalchemy.orm import joinedload

from kinbell.calls.models import Call, CallKind, CallParticipant, CallState
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.transactions import get_transaction_list

JOIN_PARTICIPANTS = joinedload(Call.participants).joinedload(
    CallParticipant.member, innerjoin=False
)
_SELECT_LIVE_CALLS = select(Call).filter_by(group_id=bindparam("group_id"), ended_at=None)
# Loads in one statement everything that a transition reads.
_SELECT_LIVE_CALL_DETAILS = _SELECT_LIVE_CALLS.options(
    JOIN_PARTICIPANTS, joinedload(Call.nurse_call)
)
# Also true if the patient has left a call that continues.
HAS_PATIENT_LIVE_CALL = _SELECT_LIVE_CALLS.where(
    # A scalar subquery, because the planner would turn EXISTS into a scan of the patient's history.
    select(true())
    .where(CallParticipant.call_id == Call.id, CallParticipant.member_id == bindparam("patient_id"))
    .scalar_subquery()
).exists()


def list_live_calls(group_id: UUID) -> list[Call]:
    """Return the group's ringing, active and held calls, oldest first."""
    return [call for call in _load_calls_once(group_id) if call.is_live]


def add_live_call(call: Call) -> None:
    _get_cached_calls(call.group_id).append(call)
    db.session.add(call)


def get_call(actor: Actor, call_id: UUID) -> Call:
    """Return a call that `actor` made, joined or was rung by."""
    _load_calls_once(actor.group_id)
    call = get_group_record(Call, actor.group_id, call_id)
    # A staff socket receives a broadcast even before its row is stored.
    was_rung = actor.member.is_staff and call.kind == CallKind.BROADCAST
    if not was_rung and not call.find_participant(actor.member_id):
        raise NotFoundError("Call")
    return call


def get_own_leg(actor: Actor, call_id: UUID) -> CallParticipant:
    """Return the leg that is joined to the call on the device of `actor`."""
    leg = get_call(actor, call_id).find_joined_participant(actor.member_id)
    if leg is None or leg.session_id != actor.session_id:
        raise ApiError("not_in_call", "This device is not joined to the call.")
    return leg


def list_joined_legs(member: Member) -> list[CallParticipant]:
    calls = list_live_calls(member.group_id)
    return [leg for call in calls if (leg := call.find_joined_participant(member.id))]


def find_outgoing_broadcast(patient: Member) -> Call | None:
    return next((leg.call for leg in list_joined_legs(patient) if leg.call.is_broadcasting), None)


def find_incoming_call(member: Member) -> Call | None:
    calls = list_live_calls(member.group_id)
    return next((call for call in calls if member.id in call.ringing_member_ids), None)


def find_active_call(member: Member) -> Call | None:
    calls = [leg.call for leg in list_joined_legs(member)]
    return next((call for call in calls if call.state == CallState.ACTIVE), None)


def _load_calls_once(group_id: UUID) -> list[Call]:
    """Return the calls that have been live in this transaction; the lock keeps them current."""
    loaded_group_ids = get_transaction_list("loaded_call_group_ids")
    calls = _get_cached_calls(group_id)
    if group_id not in loaded_group_ids:
        lock_group(group_id)
        live_calls = db.session.scalars(_SELECT_LIVE_CALL_DETAILS, {"group_id": group_id}).unique()
        calls += [call for call in live_calls if call not in calls]
        # Sorted here: ORDER BY can make the planner scan the history index.
        calls.sort(key=lambda call: call.created_at)
        loaded_group_ids.append(group_id)
    return calls


def _get_cached_calls(group_id: UUID) -> list[Call]:
    return get_transaction_list(f"calls:{group_id}")
