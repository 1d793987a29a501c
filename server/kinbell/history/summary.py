"""The figures of the service hub."""

from dataclasses import dataclass

from sqlalchemy import func, select

from kinbell.calls.models import Call, CallState
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Group
from kinbell.history.filters import build_filter
from kinbell.messages.models import Message


@dataclass(frozen=True)
class GroupSummary:
    call_count: int
    missed_call_count: int
    median_answer_seconds: float | None
    showing_message_count: int
    photo_count: int


def compute_summary(group: Group) -> GroupSummary:
    """The call figures cover today in the group's time zone."""
    is_today = build_filter(group, day_count=1).build_date_condition(Call.created_at)
    answer_seconds = func.extract("epoch", Call.answered_at - Call.created_at)
    showing_message_count = select(func.count()).where(
        Message.group_id == group.id, Message.show_until > get_current_time()
    )
    statement = select(
        func.count(),
        func.count().filter(Call.state == CallState.MISSED),
        func.percentile_cont(0.5).within_group(answer_seconds),
        showing_message_count.scalar_subquery(),
    ).where(Call.group_id == group.id, is_today)
    return GroupSummary(*db.session.execute(statement).one(), group.photo_count)
