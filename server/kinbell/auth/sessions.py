"""Device sessions and the tokens that name them."""

from collections.abc import Sequence
from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, select

from kinbell.auth.models import Account, DeviceKind, DeviceSession, Platform
from kinbell.clock import get_current_time
from kinbell.errors import UnauthorizedError
from kinbell.extensions import db
from kinbell.signing import sign_token, verify_token

TOKEN_AUDIENCE = "session"
IDLE_TIMEOUT = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(hours=1)


class DeviceDescription(TypedDict):
    name: str
    kind: DeviceKind
    platform: Platform


def create_session(device: DeviceDescription, account: Account | None) -> DeviceSession:
    """Add a session to the current transaction. Does not commit."""
    session = DeviceSession(
        account=account,
        device_name=device["name"],
        device_kind=device["kind"],
        platform=device["platform"],
    )
    db.session.add(session)
    db.session.flush()
    return session


def list_sessions(*conditions: ColumnElement[bool]) -> Sequence[DeviceSession]:
    """Return the unrevoked sessions that match `conditions`, most recently active first."""
    return db.session.scalars(
        select(DeviceSession)
        .where(DeviceSession.revoked_at.is_(None), *conditions)
        .order_by(DeviceSession.last_active_at.desc())
    ).all()


def sign_session_token(session: DeviceSession) -> str:
    return sign_token(TOKEN_AUDIENCE, session.id)


def parse_session_token(token: object) -> UUID:
    session_id = verify_token(TOKEN_AUDIENCE, token) if isinstance(token, str) else None
    if session_id is None:
        raise UnauthorizedError
    return session_id


def renew_session(session: DeviceSession) -> None:
    """Restart the idle timeout of `session`, or raise `UnauthorizedError` if it has ended.

    A session without an account belongs to a patient's device, and never expires.
    """
    now = get_current_time()
    idle_time = now - session.last_active_at
    if session.revoked_at or (session.account_id and idle_time > IDLE_TIMEOUT):
        raise UnauthorizedError
    if idle_time > RENEWAL_INTERVAL:
        session.last_active_at = now
        db.session.commit()
