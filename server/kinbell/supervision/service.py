"""Reconciliation of unresolved notices with current conditions."""

from datetime import datetime

from sqlalchemy import select, update

from kinbell.clock import get_current_time
from kinbell.devices.models import Device, DeviceType
from kinbell.extensions import db
from kinbell.notices.models import Notice, NoticeKind
from kinbell.notices.service import Condition, open_notice, resolve_notice
from kinbell.presence.models import SocketConnection
from kinbell.supervision import conditions
from kinbell.transactions import commit_separately


def reconcile_all_notices() -> None:
    now = get_current_time()
    _update_online_tvs(now)
    _reconcile_notices(NoticeKind.INACTIVITY, conditions.find_inactive_patients(now))
    _reconcile_notices(NoticeKind.OFFLINE, conditions.find_offline_devices(now))
    _reconcile_notices(NoticeKind.SILENCE, conditions.find_silent_devices(now))
    _reconcile_notices(NoticeKind.LOW_BATTERY, conditions.find_low_batteries())


def _update_online_tvs(now: datetime) -> None:
    # This takes no group lock, so waiting for a locked row could deadlock with its holder.
    online_tv_ids = (
        select(Device.id)
        .join(SocketConnection, SocketConnection.session_id == Device.session_id)
        .where(Device.type == DeviceType.TV)
        .with_for_update(of=Device, key_share=True, skip_locked=True)
    )
    db.session.execute(update(Device).where(Device.id.in_(online_tv_ids)).values(last_seen_at=now))
    db.session.commit()


def _reconcile_notices(kind: NoticeKind, current_conditions: list[Condition]) -> None:
    """Commit each change separately, so that a press never waits long for a group's lock."""
    unresolved_rows = db.session.execute(
        select(Notice.subject_id, Notice.group_id).filter_by(kind=kind, resolved_at=None)
    ).all()
    reported_ids = {row.subject_id for row in unresolved_rows}
    current_ids = {condition.subject_id for condition in current_conditions}
    for condition in current_conditions:
        if condition.subject_id not in reported_ids:
            with commit_separately(f"open the {kind} notice of {condition.subject_id}"):
                open_notice(kind, condition)
    for subject_id, group_id in unresolved_rows:
        if subject_id not in current_ids:
            with commit_separately(f"resolve the {kind} notice of {subject_id}"):
                resolve_notice(group_id, kind, subject_id)
