"""Opening, resolving and dismissing notices. Only `dismiss_notice` commits."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update

from kinbell.clock import get_current_time
from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.groups.staff import list_iphone_staff_addresses, list_staff_ids
from kinbell.mail.service import queue_mail
from kinbell.notices.mail_texts import FAULT_MAIL
from kinbell.notices.models import Notice, NoticeKind
from kinbell.notices.schemas import NoticeSchema
from kinbell.push.messages import build_notice_push
from kinbell.push.service import send_push
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_staff_room

MAX_LISTED_COUNT = 100
MIN_FAULT_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class Condition:
    """The content of a notice."""

    group_id: UUID
    subject_id: UUID
    patient_id: UUID
    device_id: UUID | None = None
    details: dict[str, Any] = field(default_factory=dict)


def build_device_condition(device: Device, **details: Any) -> Condition:
    return Condition(device.group_id, device.id, device.patient_id, device.id, details)


def open_notice(kind: NoticeKind, condition: Condition) -> bool:
    """Notify all staff, or return False if the subject has an unresolved notice of `kind`."""
    lock_group(condition.group_id)
    if db.session.scalar(
        select(Notice.id).filter_by(kind=kind, subject_id=condition.subject_id, resolved_at=None)
    ):
        return False
    notice = Notice(kind=kind, **asdict(condition))
    db.session.add(notice)
    db.session.flush()
    payload = NoticeSchema().dump(notice)
    send_push(
        notice.group_id, list_staff_ids(notice.group_id), build_notice_push(notice.id, payload)
    )
    emit_on_commit("notice:open", payload, [get_staff_room(notice.group_id)])
    emit_notice_change(notice.group_id)
    return True


def report_fault(device: Device) -> None:
    """Notify staff of an undecodable message. Each may be a press, so it replaces older faults."""
    lock_group(device.group_id)
    db.session.execute(
        delete(Notice)
        .filter_by(kind=NoticeKind.FAULT, device_id=device.id)
        .where(Notice.created_at <= get_current_time() - MIN_FAULT_INTERVAL)
    )
    if open_notice(NoticeKind.FAULT, build_device_condition(device)):
        for address in list_iphone_staff_addresses(device.group_id):
            queue_mail([address.email], FAULT_MAIL, address.language)


def resolve_notice(group_id: UUID, kind: NoticeKind, subject_id: UUID) -> None:
    lock_group(group_id)
    db.session.execute(
        update(Notice)
        .filter_by(kind=kind, subject_id=subject_id, resolved_at=None)
        .values(resolved_at=get_current_time())
    )
    emit_notice_change(group_id)


def list_notices(group_id: UUID) -> Sequence[Notice]:
    """Return the notices that are unresolved or undismissed: unresolved first, then newest."""
    return db.session.scalars(
        select(Notice)
        .where(Notice.group_id == group_id, Notice.resolved_at.is_(None) | ~Notice.is_dismissed)
        .order_by(Notice.resolved_at.is_not(None), Notice.created_at.desc())
        .limit(MAX_LISTED_COUNT)
    ).all()


def dismiss_notice(group_id: UUID, notice_id: UUID) -> None:
    lock_group(group_id)
    get_group_record(Notice, group_id, notice_id).is_dismissed = True
    emit_notice_change(group_id)
    db.session.commit()


def emit_notice_change(group_id: UUID) -> None:
    emit_resource_change("notices", [get_staff_room(group_id)])
