"""Resending what this process's sockets missed while its bus listener was disconnected."""

import logging
from uuid import UUID

from flask import Flask
from sqlalchemy import select, union
from sqlalchemy.exc import SQLAlchemyError
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from kinbell.calls.models import Call
from kinbell.calls.queries import list_live_calls
from kinbell.calls.schemas import live_call_schema
from kinbell.calls.transitions import CallEvent
from kinbell.connections.service import local_sockets, synchronize_socket
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.nurse_calls.emission import emit_nurse_call_change
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.queries import select_open_nurse_calls
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_staff_room

logger = logging.getLogger(__name__)

RETRY_TIMEOUT_SECONDS = 120


@retry(
    retry=retry_if_exception_type(SQLAlchemyError),
    stop=stop_after_delay(RETRY_TIMEOUT_SECONDS),
    wait=wait_exponential(multiplier=0.1, max=5),
    before_sleep=lambda _state: logger.warning("Could not resend the state to sockets; retrying."),
    reraise=True,
)
def resynchronize_sockets(app: Flask) -> None:
    """Repeat each group's rings and alerts in one step, then send each socket its whole state."""
    with app.app_context():
        urgent_group_ids = _list_urgent_group_ids()
    for group_id in urgent_group_ids & {socket.group_id for socket in local_sockets.values()}:
        with app.app_context():
            _repeat_emergency_events(group_id)
    sockets = sorted(
        local_sockets.values(),
        key=lambda socket: (socket.group_id not in urgent_group_ids, not socket.is_staff),
    )
    for socket in sockets:
        with app.app_context():
            emit_resource_change("members", [socket.id])
            synchronize_socket(socket.id, socket.group_id)


def _list_urgent_group_ids() -> set[UUID]:
    statement = union(
        select(Call.group_id).where(Call.ended_at.is_(None)),
        select(NurseCall.group_id).where(NurseCall.next_alert_at.is_not(None)),
    )
    return set(db.session.scalars(statement))


def _repeat_emergency_events(group_id: UUID) -> None:
    lock_group(group_id)
    for call in list_live_calls(group_id):
        if call.is_broadcasting:
            emit_on_commit(
                CallEvent.UPDATE, live_call_schema.dump(call), [get_staff_room(group_id)]
            )
    for nurse_call in db.session.scalars(select_open_nurse_calls(group_id)).all():
        emit_nurse_call_change(nurse_call)
    db.session.commit()
