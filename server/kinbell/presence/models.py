from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.models import Base


class WebProcess(Base):
    """A web process that has recently reported that it is running."""

    __tablename__ = "web_processes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    heartbeat_at: Mapped[datetime]
    # The start of the current uninterrupted series of heartbeats.
    healthy_since: Mapped[datetime]


class SocketConnection(Base):
    """An open socket. A session is online while it has at least one."""

    __tablename__ = "socket_connections"

    id: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )
    # No foreign key: the row must outlive its process, until presence and calls are updated.
    process_id: Mapped[UUID] = mapped_column(index=True)
