"""The development entry point of every server process. It hands in the fake gateways."""

import os
from pathlib import Path

from flask import Flask

from fake_mail import FakeMailGateway
from fake_push import FakePushGateway
from kinbell.app import create_app, start_background_loops
from kinbell.config import load_config

DATA_DIRECTORY = Path(os.environ["DEV_DATA_DIRECTORY"])

app = create_app(
    load_config(os.environ) | {"RATELIMIT_ENABLED": os.environ.get("DEV_RATE_LIMITS") != "off"},
    mail_gateway=FakeMailGateway(DATA_DIRECTORY / "mail.jsonl"),
    push_gateway=FakePushGateway(DATA_DIRECTORY / "push.jsonl"),
)
celery = app.extensions["celery"]


def start_web_app() -> Flask:
    start_background_loops(app)
    return app
