from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinbell.clock import get_current_time
from kinbell.models import Record


class OutgoingMail(Record):
    """An e-mail that the SMTP relay has not accepted yet."""

    __tablename__ = "outgoing_mail"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
