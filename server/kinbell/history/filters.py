"""The date and person filter that the lists and the exports share."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from kinbell.clock import get_current_time
from kinbell.groups.models import Group, Member, Role
from kinbell.groups.queries import get_group_record

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(9998, 12, 31)


@dataclass(frozen=True)
class HistoryFilter:
    """Holds no ORM object, so an export can use it after the request's session has closed."""

    group_id: UUID
    time_zone: ZoneInfo
    first_date: date
    last_date: date
    member_id: UUID | None
    member_role: Role | None

    def build_date_condition(self, column: InstrumentedAttribute[datetime]) -> ColumnElement[bool]:
        """Match whole local days, which last 23 or 25 hours at a daylight saving transition."""
        start = datetime.combine(self.first_date, time.min, self.time_zone)
        end = datetime.combine(self.last_date + timedelta(days=1), time.min, self.time_zone)
        return and_(column >= start, column < end)


def build_filter(
    group: Group,
    first_date: date = MIN_DATE,
    last_date: date = MAX_DATE,
    day_count: int | None = None,
    member_id: UUID | None = None,
) -> HistoryFilter:
    """`day_count` counts back from today, inclusive. `member_id` may name a removed member."""
    time_zone = ZoneInfo(group.time_zone)
    if day_count:
        last_date = get_current_time().astimezone(time_zone).date()
        first_date = last_date - timedelta(days=day_count - 1)
    member_role = get_group_record(Member, group.id, member_id).role if member_id else None
    return HistoryFilter(group.id, time_zone, first_date, last_date, member_id, member_role)
