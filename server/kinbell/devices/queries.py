"""Lists and counts of a group's devices."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select

from kinbell.devices.models import GATEWAY_DEVICE_TYPES, Device, DeviceType
from kinbell.extensions import db
from kinbell.groups.models import Role
from kinbell.groups.rosters import MEMBER_SORT_KEY, build_member_condition
from kinbell.paging import RosterPage, fetch_roster_page

DEVICE_SORT_KEY = (*MEMBER_SORT_KEY, Device.created_at, Device.id)


@dataclass(frozen=True)
class DeviceSummary:
    device_count: int
    gateway_device_count: int
    push_button_id: UUID | None
    tested_patient_id: UUID | None


def select_devices(
    group_id: UUID, patient_id: UUID | None = None, search: str = ""
) -> Select[Device]:
    """Select devices, joined to their patients as `DEVICE_SORT_KEY` requires."""
    is_listed_patient = build_member_condition(group_id, Role.PATIENT, patient_id, search)
    return select(Device).join(Device.patient).where(is_listed_patient)


def list_devices(
    group_id: UUID, patient_id: UUID | None, search: str, cursor: str | None, limit: int | None
) -> RosterPage[Device]:
    statement = select_devices(group_id, patient_id, search)
    return fetch_roster_page(statement, DEVICE_SORT_KEY, cursor, limit)


def summarize_devices(group_id: UUID) -> DeviceSummary:
    oldest_device = (
        select(Device.id).filter_by(group_id=group_id).order_by(Device.created_at).limit(1)
    )
    # Pairing a Bluetooth button takes a press, which already proves that it works.
    is_tested = Device.tested_at.is_not(None) | (Device.type == DeviceType.BLUETOOTH_BUTTON)
    statement = select(
        func.count(),
        func.count().filter(Device.type.in_(GATEWAY_DEVICE_TYPES)),
        oldest_device.where(Device.type == DeviceType.PUSH_BUTTON).scalar_subquery(),
        oldest_device.where(is_tested).with_only_columns(Device.patient_id).scalar_subquery(),
    ).where(Device.group_id == group_id)
    return DeviceSummary(*db.session.execute(statement).one())
