"""Repair of socket rows that a failed handler or a killed process left incorrect."""

from datetime import timedelta
from functools import partial

from sqlalchemy import delete, exists, func, select

from kinbell.clock import get_current_time
from kinbell.connections.service import PROCESS_ID, local_sockets, synchronize_socket
from kinbell.deadlines import commit_in_thread
from kinbell.extensions import db
from kinbell.presence.models import SocketConnection, WebProcess
from kinbell.presence.service import delete_sockets

HEARTBEAT_TIMEOUT = timedelta(seconds=10)
# After a restart or a database outage, other processes and clients get this long to report back.
RECOVERY_PERIOD = timedelta(seconds=5)
# Keeps one poll short, so that the readiness check does not take it for a stall.
REPAIR_BATCH_SIZE = 50


def record_heartbeat() -> None:
    now = get_current_time()
    process = db.session.get(WebProcess, PROCESS_ID)
    if process is None:
        process = WebProcess(id=PROCESS_ID, healthy_since=now)
        db.session.add(process)
    elif now - process.heartbeat_at > RECOVERY_PERIOD:
        process.healthy_since = now
    process.heartbeat_at = now
    db.session.commit()


def has_recovery_period_passed() -> bool:
    """Whether this process has reached the database throughout the last `RECOVERY_PERIOD`."""
    process = db.session.get(WebProcess, PROCESS_ID)
    period_start = get_current_time() - RECOVERY_PERIOD
    return process is not None and process.healthy_since <= period_start <= process.heartbeat_at


def reconcile_local_sockets() -> None:
    """Make this process's socket rows match its open sockets."""
    stored_ids = db.session.scalar(
        select(func.array_agg(SocketConnection.id)).where(SocketConnection.process_id == PROCESS_ID)
    )
    mismatched_ids = list(local_sockets.keys() ^ (stored_ids or []))
    for socket_id in mismatched_ids[:REPAIR_BATCH_SIZE]:
        if socket := local_sockets.get(socket_id) or db.session.get(SocketConnection, socket_id):
            repair_row = partial(synchronize_socket, socket_id, socket.group_id)
            commit_in_thread(f"repair a socket row of group {socket.group_id}", repair_row)


def delete_orphaned_sockets() -> None:
    """Delete the processes whose heartbeat has stopped, and their sockets."""
    stale_before = get_current_time() - HEARTBEAT_TIMEOUT
    db.session.execute(delete(WebProcess).where(WebProcess.heartbeat_at < stale_before))
    is_orphaned = ~exists().where(WebProcess.id == SocketConnection.process_id)
    orphans = db.session.execute(
        select(SocketConnection.id, SocketConnection.group_id)
        .where(is_orphaned)
        .limit(REPAIR_BATCH_SIZE)
    ).all()
    db.session.commit()
    for socket_id, group_id in orphans:
        condition = (SocketConnection.id == socket_id) & is_orphaned
        delete_row = partial(delete_sockets, group_id, condition, is_server_failure=True)
        commit_in_thread(f"delete an orphaned socket of group {group_id}", delete_row)
