from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.models import Base


class UplinkReceipt(Base):
    """An accepted press or fault, by which its copies are recognized."""

    __tablename__ = "uplink_receipts"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    timestamp: Mapped[datetime]
