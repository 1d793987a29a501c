from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.groups.models import GroupRecord, Member
from kinbell.media.models import Media


class Message(GroupRecord):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "group_id", "show_until", "id"),
        Index(None, "patient_id", "show_until", "id"),
    )

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    text: Mapped[str]
    video_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), unique=True
    )
    show_until: Mapped[datetime] = mapped_column(index=True)

    patient: Mapped[Member] = relationship(foreign_keys=patient_id, lazy="selectin")
    sender: Mapped[Member] = relationship(foreign_keys=sender_id, lazy="selectin")
    video: Mapped[Media | None] = relationship(lazy="selectin")
