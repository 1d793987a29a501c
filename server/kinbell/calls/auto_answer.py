"""The rules that let a patient's device answer chosen callers by itself."""

from uuid import UUID

from sqlalchemy import select

from kinbell.calls.models import AutoAnswerRule, CallParticipant
from kinbell.calls.queries import list_joined_legs, list_live_calls
from kinbell.errors import ForbiddenError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Role
from kinbell.groups.queries import get_member, list_members, lock_group
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


def list_rules(group_id: UUID, patient_id: UUID) -> list[AutoAnswerRule]:
    """Return one rule for each staff member, whether or not it is stored."""
    get_member(group_id, patient_id, Role.PATIENT)
    enabled_ids = set(
        db.session.scalars(
            select(AutoAnswerRule.staff_id).filter_by(patient_id=patient_id, enabled=True)
        )
    )
    return [
        AutoAnswerRule(patient_id=patient_id, staff_id=staff.id, enabled=staff.id in enabled_ids)
        for staff in list_members(group_id, Role.STAFF)
    ]


def set_rule(actor: Actor, patient_id: UUID, staff_id: UUID, enabled: bool) -> AutoAnswerRule:
    lock_group(actor.group_id)
    get_member(actor.group_id, patient_id, Role.PATIENT)
    get_member(actor.group_id, staff_id, Role.STAFF)
    if staff_id != actor.member_id and not actor.member.is_admin:
        raise ForbiddenError("Setting another staff member's rule requires admin access.")
    rule = db.session.merge(
        AutoAnswerRule(patient_id=patient_id, staff_id=staff_id, enabled=enabled)
    )
    emit_resource_change("autoAnswerRules", [get_staff_room(actor.group_id)])
    db.session.commit()
    return rule


def should_auto_answer(leg: CallParticipant) -> bool:
    """Whether the ringing `leg` has an enabled rule, and answering would interrupt no call."""
    if leg.member.is_staff or list_joined_legs(leg.member) or _is_answering_another_call(leg):
        return False
    rule = db.session.get(AutoAnswerRule, (leg.member_id, leg.invited_by_id))
    return rule is not None and rule.enabled


def _is_answering_another_call(leg: CallParticipant) -> bool:
    return any(
        other_leg.member_id == leg.member_id and other_leg.auto_answer_session_id
        for call in list_live_calls(leg.call.group_id)
        for other_leg in call.ringing_participants
        if other_leg is not leg
    )
