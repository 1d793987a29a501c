from kinbell.auth.models import DeviceKind, DeviceSession
from kinbell.clock import get_current_time
from kinbell.devices.models import Device, DeviceType
from kinbell.devices.service import delete_devices, emit_device_change
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed, session_joined, session_revoked


@session_joined.connect
def add_patient_tv(session: DeviceSession, member: Member) -> None:
    if member.is_staff or session.device_kind != DeviceKind.TV:
        return
    db.session.add(
        Device(
            group_id=member.group_id,
            patient_id=member.id,
            type=DeviceType.TV,
            external_id=f"tv:{session.id}",
            label=session.device_name,
            session_id=session.id,
            last_seen_at=get_current_time(),
        )
    )
    emit_device_change(member.group_id)


@session_revoked.connect
def delete_session_devices(session: DeviceSession, member: Member) -> None:
    delete_devices(member.group_id, Device.session_id == session.id)


@member_removed.connect
def delete_patient_devices(member: Member) -> None:
    delete_devices(member.group_id, Device.patient_id == member.id)
