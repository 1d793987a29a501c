"""Resending what this process's sockets missed while its bus listener was disconnected."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import UUID

from flask import Flask
from sqlalchemy import Select, select, union
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import joinedload
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from kinbell.calls.models import Call, CallKind
from kinbell.calls.queries import JOIN_PARTICIPANTS
from kinbell.calls.schemas import live_call_schema
from kinbell.calls.transitions import CallEvent
from kinbell.clock import get_current_time
from kinbell.connections.service import local_sockets, synchronize_socket
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.nurse_calls.emission import emit_nurse_call
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.queries import select_open_nurse_calls
from kinbell.priority import prioritize_work, wait_for_urgent_work
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_member_room, get_staff_room

logger = logging.getLogger(__name__)

RETRY_TIMEOUT_SECONDS = 120
MAX_CONCURRENT_GROUP_COUNT = 4
# Rings that expired during a database outage end as it returns, just before the listener does.
RECENT_END_PERIOD = timedelta(seconds=5)
# Lets the query use the index on `created_at`.
MAX_CALL_AGE = timedelta(hours=1)
# The app keeps these queries mounted. It refetches the others when their screen opens.
RESYNCHRONIZED_RESOURCES = ("members", "group", "notices", "messages", "ringtones")


@retry(
    retry=retry_if_exception_type(SQLAlchemyError),
    stop=stop_after_delay(RETRY_TIMEOUT_SECONDS),
    wait=wait_exponential(multiplier=0.1, max=5),
    before_sleep=lambda _state: logger.warning("Could not resend the state to sockets; retrying."),
    reraise=True,
)
def resynchronize_sockets(app: Flask) -> None:
    """Repeat each group's calls and alerts in one step, then send each socket its whole state."""
    with prioritize_work():
        urgent_group_ids = _resynchronize_urgent_groups(app)
    sockets = sorted(
        local_sockets.values(),
        key=lambda socket: (socket.group_id not in urgent_group_ids, not socket.is_staff),
    )
    for socket in sockets:
        wait_for_urgent_work()
        with app.app_context():
            for resource in RESYNCHRONIZED_RESOURCES:
                emit_resource_change(resource, [socket.id])
            synchronize_socket(socket.id, socket.group_id)


def _resynchronize_urgent_groups(app: Flask) -> set[UUID]:
    """Return the ids of the groups that had a call or an alert to repeat."""
    ended_after = get_current_time() - RECENT_END_PERIOD
    with app.app_context():
        group_ids = _list_urgent_group_ids(ended_after)

    def repeat_group_events(group_id: UUID) -> None:
        with app.app_context():
            _repeat_urgent_events(group_id, ended_after)

    # Concurrently, because each group's lock has a queue of the presses held during the outage.
    with ThreadPoolExecutor(MAX_CONCURRENT_GROUP_COUNT) as executor:
        list(executor.map(repeat_group_events, group_ids))
    return group_ids


def _select_recent_calls(ended_after: datetime) -> Select[Call]:
    """Select the live calls, and those whose end may have been missed."""
    is_recent = (Call.ended_at > ended_after) & (Call.created_at > ended_after - MAX_CALL_AGE)
    return select(Call).where(Call.ended_at.is_(None) | is_recent)


def _list_urgent_group_ids(ended_after: datetime) -> set[UUID]:
    group_ids = {socket.group_id for socket in local_sockets.values()}
    calls = _select_recent_calls(ended_after).where(Call.group_id.in_(group_ids))
    statement = union(
        calls.with_only_columns(Call.group_id),
        select(NurseCall.group_id).where(NurseCall.next_alert_at.is_not(None)),
    )
    return group_ids.intersection(db.session.scalars(statement))


def _repeat_urgent_events(group_id: UUID, ended_after: datetime) -> None:
    lock_group(group_id)
    select_calls = _select_recent_calls(ended_after).filter_by(group_id=group_id)
    for call in db.session.scalars(select_calls.options(JOIN_PARTICIPANTS)).unique():
        emit_on_commit(
            CallEvent.UPDATE, live_call_schema.dump(call), _list_rooms(call, ended_after)
        )
    select_nurse_calls = select_open_nurse_calls(group_id).options(joinedload(NurseCall.patient))
    for nurse_call in db.session.scalars(select_nurse_calls).all():
        emit_nurse_call(nurse_call)
    db.session.commit()


def _list_rooms(call: Call, left_after: datetime) -> list[str]:
    legs = [leg for leg in call.participants if leg.left_at is None or leg.left_at > left_after]
    rooms = [get_member_room(leg.member_id) for leg in legs]
    return [*rooms, get_staff_room(call.group_id)] if call.kind == CallKind.BROADCAST else rooms
