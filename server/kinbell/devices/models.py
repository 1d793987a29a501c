from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.groups.models import GroupRecord, Member


class DeviceType(StrEnum):
    PUSH_BUTTON = "pushButton"
    BLUETOOTH_BUTTON = "btButton"
    NURSE_CALL = "nurseCall"
    VITAL = "vital"
    MOTION = "motion"
    CO2 = "co2"
    TV = "tv"


BUTTON_TYPES = (DeviceType.PUSH_BUTTON, DeviceType.NURSE_CALL)
SENSOR_TYPES = (DeviceType.VITAL, DeviceType.MOTION, DeviceType.CO2)
# Devices of the other types belong to a signed-in session, and no gateway reports for them.
GATEWAY_DEVICE_TYPES = BUTTON_TYPES + SENSOR_TYPES


class EnOceanProfile(StrEnum):
    """EnOcean Equipment Profiles. A data telegram does not name its profile."""

    F6_01_01 = "F6-01-01"
    F6_02_01 = "F6-02-01"
    F6_02_02 = "F6-02-02"
    F6_02_04 = "F6-02-04"
    A5_07_01 = "A5-07-01"
    A5_07_02 = "A5-07-02"
    A5_07_03 = "A5-07-03"
    A5_09_04 = "A5-09-04"
    A5_09_08 = "A5-09-08"
    A5_09_09 = "A5-09-09"


class GatewayFormat(StrEnum):
    KINBELL = "kinbell"
    THINGS_STACK = "thingsStack"
    CHIRPSTACK = "chirpStack"
    ENOCEAN = "enOcean"


class Device(GroupRecord):
    """A patient's button, sensor or TV."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("group_id", "external_id"),)

    patient_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[DeviceType]
    # For a gateway device, normalized by `ExternalIdField`.
    external_id: Mapped[str]
    label: Mapped[str]
    # The session that a `tv` is, or that a `btButton` is paired with. Revoking it deletes the row.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )
    enocean_profile: Mapped[EnOceanProfile | None]
    # Null turns off the notice about silence.
    silence_timeout_hours: Mapped[int | None]

    last_seen_at: Mapped[datetime | None]
    # Set by the first heartbeat or reading. A batteryless button transmits only when pressed.
    reports_regularly: Mapped[bool] = mapped_column(default=False)
    battery_percent: Mapped[int | None]
    battery_volts: Mapped[float | None]
    is_battery_low: Mapped[bool] = mapped_column(default=False)
    test_expires_at: Mapped[datetime | None]
    tested_at: Mapped[datetime | None]

    patient: Mapped[Member] = relationship()


class UnknownDevice(GroupRecord):
    """A device that a gateway heard but that no admin has added."""

    __tablename__ = "unknown_devices"
    __table_args__ = (
        UniqueConstraint("group_id", "external_id"),
        Index(None, "group_id", "last_seen_at"),
    )

    external_id: Mapped[str]
    gateway_format: Mapped[GatewayFormat]
    last_seen_at: Mapped[datetime]
    last_pressed_at: Mapped[datetime | None]


class GatewayKey(GroupRecord):
    """A gateway's credential. Revoking it deletes the row."""

    __tablename__ = "gateway_keys"

    label: Mapped[str]
    secret_digest: Mapped[str] = mapped_column(unique=True)
    secret_suffix: Mapped[str]
    last_used_at: Mapped[datetime | None]
