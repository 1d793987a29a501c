"""The recipients that an admin assigns to each nurse-call device."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from kinbell.devices.models import Device, DeviceType
from kinbell.errors import NotFoundError
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.models import NurseRoute
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


@dataclass(frozen=True)
class RoutedDevice:
    device: Device
    route: NurseRoute


def list_routed_devices(group_id: UUID) -> list[RoutedDevice]:
    rows = db.session.execute(
        select(Device, NurseRoute)
        .join(Device.patient)
        .outerjoin(NurseRoute, NurseRoute.device_id == Device.id)
        .where(Device.group_id == group_id, Device.type == DeviceType.NURSE_CALL)
        .order_by(Member.display_name, Device.label)
        .options(contains_eager(Device.patient))
    )
    empty_route = NurseRoute(staff_ids=[], needs_review=False)
    return [RoutedDevice(device, route or empty_route) for device, route in rows]


def set_route(group_id: UUID, device_id: UUID, staff_ids: list[UUID]) -> RoutedDevice:
    lock_group(group_id)
    device = get_group_record(Device, group_id, device_id)
    if device.type != DeviceType.NURSE_CALL:
        raise NotFoundError("Nurse-call device")
    [route] = _save_routes(group_id, [device_id], staff_ids)
    return RoutedDevice(device, route)


def set_all_routes(group_id: UUID, staff_ids: list[UUID]) -> None:
    lock_group(group_id)
    routed_devices = list_routed_devices(group_id)
    _save_routes(group_id, [row.device.id for row in routed_devices], staff_ids)


def remove_from_routes(staff: Member) -> None:
    """Take `staff` off every route, and flag each route that is left empty. Does not commit."""
    statement = (
        select(NurseRoute)
        .join(Device, Device.id == NurseRoute.device_id)
        .where(Device.group_id == staff.group_id)
    )
    for route in db.session.scalars(statement):
        if staff.id in route.staff_ids:
            route.staff_ids = [staff_id for staff_id in route.staff_ids if staff_id != staff.id]
            route.needs_review = not route.staff_ids
    _emit_route_change(staff.group_id)


def _save_routes(group_id: UUID, device_ids: list[UUID], staff_ids: list[UUID]) -> list[NurseRoute]:
    if not set(staff_ids) <= set(list_staff_ids(group_id)):
        raise NotFoundError("Member")
    unique_staff_ids = list(dict.fromkeys(staff_ids))
    routes = [
        db.session.merge(
            NurseRoute(device_id=device_id, staff_ids=unique_staff_ids, needs_review=False)
        )
        for device_id in device_ids
    ]
    _emit_route_change(group_id)
    db.session.commit()
    return routes


def _emit_route_change(group_id: UUID) -> None:
    # The app caches routes under `devices`, because adding or renaming a device changes them too.
    emit_resource_change("devices", [get_staff_room(group_id)])
