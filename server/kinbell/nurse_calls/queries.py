from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select, union_all
from sqlalchemy.orm import defer, selectinload

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall, NurseCallState

RowLimits = Mapping[NurseCallState, int | None]

# Open rows need no limit: each patient and each nurse-call device has at most one.
CURRENT_ROW_LIMITS: RowLimits = {NurseCallState.OPEN: None, NurseCallState.ACKNOWLEDGED: 50}
RECENT_ROW_LIMITS: RowLimits = {**CURRENT_ROW_LIMITS, NurseCallState.CLOSED: 20}


def _select_newest_nurse_calls(row_limits: RowLimits) -> Select[NurseCall]:
    """Select a group's newest rows for each state. A null `patient_id` matches every patient."""
    patient_id = bindparam("patient_id", type_=Uuid)
    visible_ids = select(NurseCall.id).where(
        NurseCall.group_id == bindparam("group_id"),
        patient_id.is_(None) | (NurseCall.patient_id == patient_id),
    )
    newest_ids = [
        visible_ids.filter_by(state=state).order_by(NurseCall.received_at.desc()).limit(row_limit)
        for state, row_limit in row_limits.items()
    ]
    return (
        select(NurseCall)
        .where(NurseCall.id.in_(union_all(*newest_ids)))
        .order_by(NurseCall.received_at.desc())
        .options(
            selectinload(NurseCall.patient),
            selectinload(NurseCall.acknowledged_by),
            selectinload(NurseCall.closed_by),
        )
    )


SELECT_CURRENT_NURSE_CALLS = _select_newest_nurse_calls(CURRENT_ROW_LIMITS)
SELECT_RECENT_NURSE_CALLS = _select_newest_nurse_calls(RECENT_ROW_LIMITS).options(
    defer(NurseCall.recipient_ids), defer(NurseCall.mailed_staff_ids)
)


def select_open_nurse_calls(group_id: UUID) -> Select[NurseCall]:
    return select(NurseCall).filter_by(group_id=group_id, state=NurseCallState.OPEN)


def list_nurse_calls(member: Member, statement: Select[NurseCall]) -> Sequence[NurseCall]:
    """Return the rows that `member` may read of `statement`, one of the two constants above."""
    parameters = {"group_id": member.group_id, "patient_id": None if member.is_staff else member.id}
    return db.session.scalars(statement, parameters).all()
