from typing import Protocol

from flask_mail import Message


class MailGateway(Protocol):
    """The part of Flask-Mail's `Mail` that the outbox uses."""

    def send(self, message: Message) -> None:
        """Deliver `message`, or raise `OSError` (the base class of SMTP errors)."""
