"""Celery entry point: `celery --app kinbell.worker worker`, and the same with `beat`."""

from typing import Any

from celery.signals import setup_logging

from kinbell.app import create_app
from kinbell.logs import configure_logging


@setup_logging.connect
def replace_celery_logging(**_options: Any) -> None:
    configure_logging()


celery = create_app().extensions["celery"]
