from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall, NurseCallState

MAX_ACKNOWLEDGED_COUNT = 50
MAX_RECENT_COUNT = 20


def select_open_nurse_calls(group_id: UUID) -> Select[NurseCall]:
    return select(NurseCall).filter_by(group_id=group_id, state=NurseCallState.OPEN)


def list_current_nurse_calls(member: Member) -> list[NurseCall]:
    """Return every open nurse call that `member` may read, then the newest acknowledged ones."""
    open_statement = _select_visible(member, NurseCallState.OPEN)
    acknowledged_statement = _select_visible(member, NurseCallState.ACKNOWLEDGED)
    return [
        *db.session.scalars(open_statement),
        *db.session.scalars(acknowledged_statement.limit(MAX_ACKNOWLEDGED_COUNT)),
    ]


def list_recent_nurse_calls(member: Member) -> Sequence[NurseCall]:
    statement = _select_visible(member, NurseCallState.CLOSED).limit(MAX_RECENT_COUNT)
    return db.session.scalars(statement).all()


def _select_visible(member: Member, state: NurseCallState) -> Select[NurseCall]:
    statement = (
        select(NurseCall)
        .filter_by(group_id=member.group_id, state=state)
        .order_by(NurseCall.received_at.desc())
        .options(
            joinedload(NurseCall.patient),
            joinedload(NurseCall.acknowledged_by),
            joinedload(NurseCall.closed_by),
        )
    )
    return statement if member.is_staff else statement.filter_by(patient_id=member.id)
