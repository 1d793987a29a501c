"""The recipients that an admin assigns to each nurse-call device."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from kinbell.devices.models import Device, DeviceType
from kinbell.devices.queries import select_devices
from kinbell.errors import NotFoundError
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.groups.rosters import MEMBER_SORT_KEY
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.models import NurseRoute
from kinbell.paging import RosterPage, fetch_roster_page
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


@dataclass(frozen=True)
class RoutedDevice:
    device: Device
    route: NurseRoute


@dataclass(frozen=True)
class RouteSummary:
    route_count: int
    needs_review_count: int


def list_routed_devices(
    group_id: UUID, search: str, cursor: str | None, limit: int | None
) -> RosterPage[RoutedDevice]:
    statement = (
        select_devices(group_id, search=search)
        .add_columns(NurseRoute)
        .outerjoin(NurseRoute, NurseRoute.device_id == Device.id)
        .where(Device.type == DeviceType.NURSE_CALL)
        .options(contains_eager(Device.patient))
    )
    empty_route = NurseRoute(staff_ids=[], needs_review=False)
    return fetch_roster_page(
        statement,
        (*MEMBER_SORT_KEY, Device.label, Device.id),
        cursor,
        limit,
        lambda device, route: RoutedDevice(device, route or empty_route),
    )


def summarize_routes(group_id: UUID) -> RouteSummary:
    statement = (
        select(func.count(), func.count().filter(NurseRoute.needs_review))
        .outerjoin_from(Device, NurseRoute)
        .where(Device.group_id == group_id, Device.type == DeviceType.NURSE_CALL)
    )
    return RouteSummary(*db.session.execute(statement).one())


def set_route(group_id: UUID, device_id: UUID, staff_ids: list[UUID]) -> RoutedDevice:
    lock_group(group_id)
    device = get_group_record(Device, group_id, device_id)
    if device.type != DeviceType.NURSE_CALL:
        raise NotFoundError("Nurse-call device")
    [route] = _save_routes(group_id, [device_id], staff_ids)
    return RoutedDevice(device, route)


def set_all_routes(group_id: UUID, staff_ids: list[UUID]) -> None:
    lock_group(group_id)
    statement = select(Device.id).filter_by(group_id=group_id, type=DeviceType.NURSE_CALL)
    _save_routes(group_id, list(db.session.scalars(statement)), staff_ids)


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
