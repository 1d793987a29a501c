"""Pages of calls and nurse calls, newest first."""

from sqlalchemy import Select, select
from sqlalchemy.orm import defer, selectinload

from kinbell.calls.models import Call, CallParticipant
from kinbell.groups.models import Role
from kinbell.history.filters import HistoryFilter
from kinbell.nurse_calls.models import NurseCall
from kinbell.paging import Cursor, Item, Page, fetch_page

SELECT_CALLS = select(Call)
SELECT_NURSE_CALLS = select(NurseCall).options(
    defer(NurseCall.recipient_ids),
    defer(NurseCall.mailed_staff_ids),
    selectinload(NurseCall.patient),
    selectinload(NurseCall.acknowledged_by),
    selectinload(NurseCall.closed_by),
)


def fetch_call_page(
    statement: Select[Item], history_filter: HistoryFilter, cursor: Cursor | None, limit: int
) -> Page[Item]:
    """Filter and page `statement`, which selects from the calls table."""
    if history_filter.member_id:
        statement = statement.join(Call.participants).where(
            CallParticipant.member_id == history_filter.member_id
        )
        time_column, id_column = CallParticipant.call_created_at, CallParticipant.call_id
    else:
        statement = statement.where(Call.group_id == history_filter.group_id)
        time_column, id_column = Call.created_at, Call.id
    statement = statement.where(history_filter.build_date_condition(time_column))
    return fetch_page(statement, time_column, id_column, cursor, limit)


def fetch_nurse_call_page(
    statement: Select[Item], history_filter: HistoryFilter, cursor: Cursor | None, limit: int
) -> Page[Item]:
    """A patient matches their own nurse calls, and a staff member those they acknowledged."""
    match history_filter.member_role:
        case Role.PATIENT:
            scope = NurseCall.patient_id == history_filter.member_id
        case Role.STAFF:
            scope = NurseCall.acknowledged_by_id == history_filter.member_id
        case None:
            scope = NurseCall.group_id == history_filter.group_id
    statement = statement.where(scope, history_filter.build_date_condition(NurseCall.received_at))
    return fetch_page(statement, NurseCall.received_at, NurseCall.id, cursor, limit)
