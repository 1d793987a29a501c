from datetime import timedelta

from kinbell.administration.sessions import revoke_sessions
from kinbell.auth.models import DeviceSession
from kinbell.auth.sessions import IDLE_TIMEOUT, list_sessions
from kinbell.clock import get_current_time
from kinbell.retention import cleanup_task, delete_expired_rows
from kinbell.transactions import commit_separately


@cleanup_task
def revoke_idle_sessions() -> None:
    """An expired session can no longer receive a push, so it must not count as reachable."""
    idle_sessions = list_sessions(
        DeviceSession.account_id.is_not(None),
        DeviceSession.last_active_at < get_current_time() - IDLE_TIMEOUT,
    )
    for session_id in [session.id for session in idle_sessions]:
        with commit_separately(f"revoke idle session {session_id}"):
            revoke_sessions(DeviceSession.id == session_id)


@cleanup_task
def delete_unreferenced_sessions() -> None:
    """No history refers to a revoked session that never joined a group."""
    delete_expired_rows(DeviceSession.revoked_at, timedelta(), DeviceSession.member_id.is_(None))
