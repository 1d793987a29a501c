from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.devices.models import Device
from kinbell.groups.models import GroupRecord
from kinbell.models import Base
from kinbell.sensors.kinds import QUANTITIES, SensorKind


class SensorLevel(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class Sensor(GroupRecord):
    """One quantity that a device measures, with its latest reading. The first reading adds it."""

    __tablename__ = "sensors"
    __table_args__ = (UniqueConstraint("device_id", "kind"),)

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    kind: Mapped[SensorKind]
    value: Mapped[float]
    measured_at: Mapped[datetime]
    last_motion_at: Mapped[datetime | None]
    low_threshold: Mapped[float | None]
    high_threshold: Mapped[float | None]
    # The direction and latest out-of-range reading of the current excursion; otherwise null.
    excursion_level: Mapped[SensorLevel | None]
    out_of_range_at: Mapped[datetime | None]

    device: Mapped[Device] = relationship()

    @property
    def unit(self) -> str:
        return QUANTITIES[self.kind].unit

    @property
    def level(self) -> SensorLevel:
        if self.high_threshold is not None and self.value > self.high_threshold:
            return SensorLevel.HIGH
        if self.low_threshold is not None and self.value < self.low_threshold:
            return SensorLevel.LOW
        return SensorLevel.NORMAL


class SensorReading(Base):
    __tablename__ = "sensor_readings"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[SensorKind] = mapped_column(primary_key=True)
    measured_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    value: Mapped[float]
    unit: Mapped[str]


class SensorBucket(Base):
    """The aggregate of a sensor's readings in 15 minutes. Charts read only these rows."""

    __tablename__ = "sensor_buckets"

    sensor_id: Mapped[UUID] = mapped_column(
        ForeignKey("sensors.id", ondelete="CASCADE"), primary_key=True
    )
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    reading_count: Mapped[int]
    total: Mapped[float]
    minimum: Mapped[float]
    maximum: Mapped[float]

    @property
    def mean(self) -> float:
        return round(self.total / self.reading_count, 2)
