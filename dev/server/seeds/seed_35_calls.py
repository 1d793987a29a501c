"""A month of finished calls, and the call of each seeded emergency."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kinbell.calls.legs import build_call, ring_leg, update_derived_fields
from kinbell.calls.models import RING_TIMEOUT, Call, CallKind, EndReason, ParticipantState
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall, NurseCallKind
from seeds.demo_group import DemoGroup


@dataclass(frozen=True)
class Outcome:
    ring_seconds: float
    duration_seconds: int = 0
    end_reason: EndReason = EndReason.HUNG_UP


MISSED = Outcome(RING_TIMEOUT.total_seconds(), end_reason=EndReason.AWAY)
DECLINED = Outcome(7, end_reason=EndReason.DECLINED)

# Age in days, local time, caller, callees (for a patient's broadcast, who answered), outcome.
WEEKLY_CALLS = [
    (6, time(10, 20), "dana", ["george"], Outcome(11, 540)),
    (4, time(14, 5), "walter", ["maria"], Outcome(14, 265)),
    (3, time(19, 10), "ken", ["haru"], Outcome(3, 1130)),
    (2, time(9, 12), "maria", ["dana"], Outcome(9, 150)),
    (2, time(11, 30), "dana", ["walter"], Outcome(17, 410)),
    (1, time(11, 48), "edith", ["ken"], Outcome(12, 190)),
    (1, time(16, 5), "maria", ["george"], DECLINED),
    (1, time(18, 30), "ken", ["haru", "edith"], Outcome(4, 1445)),
    (0, time(8, 15), "maria", ["edith"], Outcome(8, 725)),
    (0, time(9, 40), "walter", [], MISSED),
    (0, time(9, 44), "dana", ["walter"], Outcome(10, 245)),
]
WEEK_COUNT = 5


def seed(demo: DemoGroup) -> None:
    now = get_current_time().astimezone(ZoneInfo(demo.group.time_zone))
    for week_index in range(WEEK_COUNT):
        for age_days, local_time, caller, callees, outcome in WEEKLY_CALLS:
            age = timedelta(weeks=week_index, days=age_days, minutes=17 * week_index)
            started_at = datetime.combine(now.date(), local_time, now.tzinfo) - age
            if started_at + timedelta(hours=1) < now:
                members = [demo.members[callee] for callee in callees]
                _add_call(demo.members[caller], members, started_at, outcome)

    emergencies = select(NurseCall).filter_by(group_id=demo.group.id, kind=NurseCallKind.EMERGENCY)
    for emergency in db.session.scalars(emergencies).all():
        responders, outcome = [], MISSED
        if emergency.acknowledged_by and emergency.acknowledged_at and not emergency.no_call_reason:
            ring_time = emergency.acknowledged_at - emergency.received_at
            responders = [emergency.acknowledged_by]
            outcome = Outcome(ring_time.total_seconds(), duration_seconds=320)
        call = _add_call(emergency.patient, responders, emergency.received_at, outcome)
        call.nurse_call_id = emergency.id


def _add_call(
    caller: Member, callees: list[Member], started_at: datetime, outcome: Outcome
) -> Call:
    call = build_call(uuid4(), caller, CallKind.DIRECT if caller.is_staff else CallKind.BROADCAST)
    ring_ended_at = started_at + timedelta(seconds=outcome.ring_seconds)
    call.created_at = started_at
    call.ended_at = ring_ended_at + timedelta(seconds=outcome.duration_seconds)
    call.end_reason = outcome.end_reason
    call.duration_seconds = outcome.duration_seconds
    if outcome.duration_seconds:
        call.answered_at, call.answered_by_id = ring_ended_at, callees[0].id

    for member in (caller, *callees):
        is_invited = caller.is_staff and member is not caller
        leg = ring_leg(call, member, caller.id if is_invited else None)
        leg.state = ParticipantState.LEFT
        leg.invited_at = started_at
        leg.joined_at = started_at if member is caller else call.answered_at
        leg.left_at, leg.end_reason, leg.expires_at = call.ended_at, call.end_reason, None
        if call.answered_at:
            member.last_spoke_at = max(member.last_spoke_at or call.ended_at, call.ended_at)
    update_derived_fields(call)
    db.session.add(call)
    return call
