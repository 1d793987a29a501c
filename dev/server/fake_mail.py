import json
from pathlib import Path

from flask_mail import Message


class FakeMailGateway:
    """Prints each message, and appends it to a JSON Lines file that end-to-end tests read."""

    def __init__(self, mailbox_path: Path) -> None:
        self._mailbox_path = mailbox_path
        mailbox_path.touch()

    def send(self, message: Message) -> None:
        for recipient in message.recipients:
            print(f"Mail to {recipient}: {message.subject}\n\n{message.body}")
            record = {"recipient": recipient, "subject": message.subject, "body": message.body}
            with self._mailbox_path.open("a") as mailbox:
                mailbox.write(json.dumps(record) + "\n")
