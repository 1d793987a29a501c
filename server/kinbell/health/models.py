from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinbell.models import Base


class WorkerHeartbeat(Base):
    """When a Celery worker last ran a task that beat scheduled through Redis."""

    __tablename__ = "worker_heartbeats"

    name: Mapped[str] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime]
