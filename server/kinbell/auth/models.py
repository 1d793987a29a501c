from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.clock import get_current_time
from kinbell.mail.service import Language
from kinbell.models import Record


class DeviceKind(StrEnum):
    PHONE = "phone"
    TV = "tv"


class Platform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class Account(Record):
    __tablename__ = "accounts"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    is_email_confirmed: Mapped[bool] = mapped_column(default=False)
    reset_code_digest: Mapped[str | None]
    reset_code_expires_at: Mapped[datetime | None]


class DeviceSession(Record):
    """One signed-in device. A revoked row is kept, because history refers to it."""

    __tablename__ = "device_sessions"

    # Null for a patient's device that signed in by code.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    # Null until the account creates or joins a group.
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    device_name: Mapped[str]
    device_kind: Mapped[DeviceKind]
    platform: Mapped[Platform]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    account: Mapped[Account | None] = relationship()
