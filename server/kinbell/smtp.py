"""Flask-Mail with certificate verification, which its own STARTTLS omits."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail


class VerifyingConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class VerifyingMail(Mail):
    def connect(self) -> Connection:
        return VerifyingConnection(current_app.extensions["mail"])
