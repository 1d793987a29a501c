from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, select, union_all
from sqlalchemy.orm import selectinload

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall, NurseCallState

RowLimits = Mapping[NurseCallState, int | None]

# Open rows need no limit: each patient and each nurse-call device has at most one.
CURRENT_ROW_LIMITS: RowLimits = {NurseCallState.OPEN: None, NurseCallState.ACKNOWLEDGED: 50}
RECENT_ROW_LIMITS: RowLimits = {**CURRENT_ROW_LIMITS, NurseCallState.CLOSED: 20}


def select_open_nurse_calls(group_id: UUID) -> Select[NurseCall]:
    return select(NurseCall).filter_by(group_id=group_id, state=NurseCallState.OPEN)


def list_nurse_calls(member: Member, row_limits: RowLimits) -> Sequence[NurseCall]:
    """Return the newest nurse calls that `member` may read, for each state in `row_limits`."""
    visible_ids = select(NurseCall.id).filter_by(group_id=member.group_id)
    if not member.is_staff:
        visible_ids = visible_ids.filter_by(patient_id=member.id)
    newest_ids = [
        visible_ids.filter_by(state=state).order_by(NurseCall.received_at.desc()).limit(row_limit)
        for state, row_limit in row_limits.items()
    ]
    return db.session.scalars(
        select(NurseCall)
        .where(NurseCall.id.in_(union_all(*newest_ids)))
        .order_by(NurseCall.received_at.desc())
        .options(
            selectinload(NurseCall.patient),
            selectinload(NurseCall.acknowledged_by),
            selectinload(NurseCall.closed_by),
        )
    ).all()
