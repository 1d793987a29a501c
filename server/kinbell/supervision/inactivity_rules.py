from uuid import UUID

from sqlalchemy import delete, select

from kinbell.extensions import db
from kinbell.groups.models import Role
from kinbell.groups.queries import get_member, lock_group
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room
from kinbell.supervision.models import InactivityRule


def get_inactivity_hours(group_id: UUID, patient_id: UUID) -> int | None:
    patient = get_member(group_id, patient_id, Role.PATIENT)
    return db.session.scalar(select(InactivityRule.hours).filter_by(patient_id=patient.id))


def set_inactivity_hours(group_id: UUID, patient_id: UUID, hours: int | None) -> None:
    lock_group(group_id)
    patient = get_member(group_id, patient_id, Role.PATIENT)
    db.session.execute(delete(InactivityRule).filter_by(patient_id=patient.id))
    if hours:
        db.session.add(InactivityRule(group_id=group_id, patient_id=patient.id, hours=hours))
    emit_resource_change("inactivityRules", [get_staff_room(group_id)])
    db.session.commit()
