"""Queries, across all groups, for the conditions that currently deserve a notice."""

from datetime import datetime, timedelta

from sqlalchemy import exists, func, select

from kinbell.auth.models import DeviceSession
from kinbell.devices.models import Device, DeviceType
from kinbell.extensions import db
from kinbell.groups.models import Member, Presence, Role
from kinbell.notices.service import Condition, build_device_condition
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.models import Sensor
from kinbell.supervision.models import InactivityRule

OFFLINE_TIMEOUT = timedelta(minutes=5)
HOUR = timedelta(hours=1)


def find_offline_devices(now: datetime) -> list[Condition]:
    """Return each offline TV, and each offline patient who has only phones."""
    cutoff = now - OFFLINE_TIMEOUT
    tvs = db.session.scalars(
        select(Device).where(Device.type == DeviceType.TV, Device.last_seen_at <= cutoff)
    )
    patients = db.session.scalars(
        select(Member).where(
            Member.role == Role.PATIENT,
            Member.presence == Presence.OFFLINE,
            Member.last_seen_at <= cutoff,
            exists().where(
                DeviceSession.member_id == Member.id, DeviceSession.revoked_at.is_(None)
            ),
            ~exists().where(Device.patient_id == Member.id, Device.type == DeviceType.TV),
        )
    )
    return [build_device_condition(tv) for tv in tvs] + [
        Condition(patient.group_id, patient.id, patient.id) for patient in patients
    ]


def find_low_batteries() -> list[Condition]:
    devices = db.session.scalars(select(Device).where(Device.is_battery_low))
    return [build_device_condition(device) for device in devices]


def find_silent_devices(now: datetime) -> list[Condition]:
    devices = db.session.scalars(
        select(Device).where(
            Device.reports_regularly,
            Device.last_seen_at + Device.silence_timeout_hours * HOUR <= now,
        )
    )
    return [
        build_device_condition(device, hours=device.silence_timeout_hours) for device in devices
    ]


def find_inactive_patients(now: datetime) -> list[Condition]:
    """Count from the last motion or, if there never was any, from when the rule was set."""
    last_motion_at = func.coalesce(func.max(Sensor.last_motion_at), InactivityRule.created_at)
    rules = db.session.scalars(
        select(InactivityRule)
        .join(Device, Device.patient_id == InactivityRule.patient_id)
        .join(Sensor, Sensor.device_id == Device.id)
        .where(Sensor.kind == SensorKind.MOTION)
        .group_by(InactivityRule.id)
        .having(last_motion_at + InactivityRule.hours * HOUR <= now)
    )
    return [
        Condition(rule.group_id, rule.patient_id, rule.patient_id, details={"hours": rule.hours})
        for rule in rules
    ]
