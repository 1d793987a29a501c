from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.clock import get_current_time
from kinbell.models import Base


class BluetoothPress(Base):
    """A press that the server has received, so that a retry of it changes nothing."""

    __tablename__ = "bluetooth_presses"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    press_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
