"""Flask-Mail with a socket timeout and certificate verification, both of which it omits."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail

SOCKET_TIMEOUT_SECONDS = 15


class VerifyingConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SOCKET_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class VerifyingMail(Mail):
    def connect(self) -> Connection:
        return VerifyingConnection(current_app.extensions["mail"])
