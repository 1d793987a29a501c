"""The rules that let a patient's device answer chosen callers by itself."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinbell.calls.models import AutoAnswerRule, CallParticipant
from kinbell.calls.queries import list_joined_legs, list_live_calls
from kinbell.errors import ForbiddenError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member, Role
from kinbell.groups.queries import get_member, lock_group
from kinbell.groups.rosters import MEMBER_SORT_KEY, build_member_condition
from kinbell.groups.staff import list_staff_ids
from kinbell.paging import RosterPage, fetch_roster_page
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


def list_rules(
    group_id: UUID,
    patient_id: UUID,
    staff_id: UUID | None,
    enabled: bool | None,
    cursor: str | None,
    limit: int | None,
) -> RosterPage[AutoAnswerRule]:
    """Return one rule for each staff member, whether or not it is stored."""
    get_member(group_id, patient_id, Role.PATIENT)
    is_enabled = Member.id.in_(
        select(AutoAnswerRule.staff_id).filter_by(patient_id=patient_id, enabled=True)
    )
    statement = select(Member.id, is_enabled).where(
        build_member_condition(group_id, Role.STAFF, staff_id)
    )
    if enabled is not None:
        statement = statement.where(is_enabled == enabled)

    def build_rule(member_id: UUID, is_on: bool) -> AutoAnswerRule:
        return AutoAnswerRule(patient_id=patient_id, staff_id=member_id, enabled=is_on)

    return fetch_roster_page(statement, MEMBER_SORT_KEY, cursor, limit, build_rule)


def set_rule(actor: Actor, patient_id: UUID, staff_id: UUID, enabled: bool) -> AutoAnswerRule:
    lock_group(actor.group_id)
    patient = get_member(actor.group_id, patient_id, Role.PATIENT)
    get_member(actor.group_id, staff_id, Role.STAFF)
    if staff_id != actor.member_id and not actor.member.is_admin:
        raise ForbiddenError("Setting another staff member's rule requires admin access.")
    _save_rules(patient, [staff_id], enabled)
    return AutoAnswerRule(patient_id=patient_id, staff_id=staff_id, enabled=enabled)


def set_all_rules(group_id: UUID, patient_id: UUID, enabled: bool) -> None:
    lock_group(group_id)
    patient = get_member(group_id, patient_id, Role.PATIENT)
    _save_rules(patient, list_staff_ids(group_id), enabled)


def should_auto_answer(leg: CallParticipant) -> bool:
    """Whether the ringing `leg` has an enabled rule, and answering would interrupt no call."""
    if leg.member.is_staff or list_joined_legs(leg.member) or _is_answering_another_call(leg):
        return False
    rule = db.session.get(AutoAnswerRule, (leg.member_id, leg.invited_by_id))
    return rule is not None and rule.enabled


def _save_rules(patient: Member, staff_ids: Iterable[UUID], enabled: bool) -> None:
    db.session.execute(
        insert(AutoAnswerRule)
        .values(patient_id=patient.id, enabled=enabled)
        .on_conflict_do_update(
            index_elements=["patient_id", "staff_id"], set_={"enabled": enabled}
        ),
        [{"staff_id": staff_id} for staff_id in staff_ids],
    )
    emit_resource_change("autoAnswerRules", [get_staff_room(patient.group_id)])
    db.session.commit()


def _is_answering_another_call(leg: CallParticipant) -> bool:
    return any(
        other_leg.member_id == leg.member_id and other_leg.auto_answer_session_id
        for call in list_live_calls(leg.call.group_id)
        for other_leg in call.ringing_participants
        if other_leg is not leg
    )
