import re

from kinbell.mail.tasks import deliver_pending_mail


class FakeMailGateway:
    def __init__(self):
        self.messages = []
        self.error = None

    def send(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    def receive_messages(self):
        """Run the outbox task, then return and consume the messages sent so far."""
        deliver_pending_mail()
        messages, self.messages = self.messages, []
        return messages


def extract_code(message):
    return re.search(r"\w{3}-\w{3}-\w{3}", message.body).group()
