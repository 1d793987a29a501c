"""Lookups of signed-in devices as cameras, with their availability."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select

from kinbell.auth.models import DeviceSession
from kinbell.errors import NotFoundError
from kinbell.extensions import db
from kinbell.groups.models import Member, MemberStatus, Role
from kinbell.groups.rosters import MEMBER_SORT_KEY, build_member_condition
from kinbell.monitoring.models import EnabledCamera, Stream, StreamKind
from kinbell.monitoring.streams import list_active_streams
from kinbell.paging import RosterPage, SortKey, fetch_roster_page
from kinbell.presence.queries import IS_SESSION_ONLINE

CALL_STATUSES = (MemberStatus.RINGING, MemberStatus.HELD, MemberStatus.IN_CALL)


class Availability(StrEnum):
    AVAILABLE = "available"
    DISABLED = "disabled"
    OFFLINE = "offline"
    NOT_IN_CAMERA_MODE = "notInCameraMode"


class CameraOrder(StrEnum):
    AVAILABILITY = "availability"
    MEMBER = "member"


_AVAILABILITY = case(
    (EnabledCamera.session_id.is_(None), Availability.DISABLED.value),
    (~IS_SESSION_ONLINE, Availability.OFFLINE.value),
    (
        (Member.role == Role.STAFF) & ~EnabledCamera.is_in_camera_mode,
        Availability.NOT_IN_CAMERA_MODE.value,
    ),
    else_=Availability.AVAILABLE.value,
)
_AVAILABILITY_RANK = case(
    {Availability.AVAILABLE.value: 0, Availability.DISABLED.value: 2}, value=_AVAILABILITY, else_=1
)
_SESSION_SORT_KEY = (*MEMBER_SORT_KEY, DeviceSession.created_at, DeviceSession.id)
_SORT_KEYS: dict[CameraOrder, SortKey] = {
    CameraOrder.AVAILABILITY: (_AVAILABILITY_RANK, *_SESSION_SORT_KEY),
    CameraOrder.MEMBER: _SESSION_SORT_KEY,
}


@dataclass(frozen=True)
class Camera:
    session: DeviceSession
    member: Member
    availability: Availability
    is_online: bool
    streams: list[Stream]

    @property
    def is_enabled(self) -> bool:
        return self.availability != Availability.DISABLED

    @property
    def live_views(self) -> list[Stream]:
        return [stream for stream in self.streams if stream.kind == StreamKind.LIVE]

    @property
    def recording(self) -> Stream | None:
        return next(
            (stream for stream in self.streams if stream.kind == StreamKind.RECORDING), None
        )


@dataclass(frozen=True)
class CameraSummary:
    available_count: int
    recording_count: int


def list_cameras(
    group_id: UUID,
    member_id: UUID | None,
    search: str,
    order: CameraOrder,
    cursor: str | None,
    limit: int | None,
) -> RosterPage[Camera]:
    # No index serves the order by availability, so only ids are sorted, and not whole rows.
    statement = _select_cameras(group_id, member_id, search).with_only_columns(DeviceSession.id)
    page: RosterPage[UUID] = fetch_roster_page(statement, _SORT_KEYS[order], cursor, limit)
    return RosterPage(_load_cameras(group_id, page.items), page.next_cursor)


def get_camera(group_id: UUID, camera_id: UUID) -> Camera:
    cameras = _load_cameras(group_id, [camera_id])
    if not cameras:
        raise NotFoundError("Camera")
    return cameras[0]


def summarize_cameras(group_id: UUID) -> CameraSummary:
    """The camera of a member who is in a call does not count as available."""
    available_count = db.session.execute(
        _select_cameras(group_id)
        .where(
            _AVAILABILITY.in_([Availability.AVAILABLE.value]), Member.status.not_in(CALL_STATUSES)
        )
        .with_only_columns(func.count())
    ).scalar_one()
    streams = list_active_streams(group_id)
    recording_count = sum(stream.kind == StreamKind.RECORDING for stream in streams)
    return CameraSummary(available_count, recording_count)


def _select_cameras(
    group_id: UUID, member_id: UUID | None = None, search: str = ""
) -> Select[DeviceSession, Member, Any, bool]:
    return (
        select(DeviceSession, Member, _AVAILABILITY, IS_SESSION_ONLINE)
        .join_from(DeviceSession, Member, Member.id == DeviceSession.member_id)
        .outerjoin(EnabledCamera, EnabledCamera.session_id == DeviceSession.id)
        .where(
            build_member_condition(group_id, member_id=member_id, search=search),
            DeviceSession.revoked_at.is_(None),
        )
    )


def _load_cameras(group_id: UUID, camera_ids: list[UUID]) -> list[Camera]:
    """Return the cameras that are signed in, in the order of `camera_ids`."""
    rows = db.session.execute(
        _select_cameras(group_id).where(DeviceSession.id.in_(camera_ids))
    ).all()
    streams = list_active_streams(group_id)
    cameras = [
        Camera(
            session,
            member,
            Availability(availability),
            is_online,
            [stream for stream in streams if stream.camera_id == session.id],
        )
        for session, member, availability, is_online in rows
    ]
    indexes = {camera_id: index for index, camera_id in enumerate(camera_ids)}
    return sorted(cameras, key=lambda camera: indexes[camera.session.id])
