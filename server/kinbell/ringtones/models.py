from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.groups.models import GroupRecord, Member
from kinbell.media.models import Media

SLOT_COUNT = 5


class Ringtone(GroupRecord):
    __tablename__ = "ringtones"
    __table_args__ = (
        UniqueConstraint("member_id", "slot"),
        CheckConstraint(f"slot BETWEEN 1 AND {SLOT_COUNT}", name="slot_range"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    slot: Mapped[int]
    name: Mapped[str]

    member: Mapped[Member] = relationship()
    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_selected(self) -> bool:
        return self.member.ringtone_id == self.id
