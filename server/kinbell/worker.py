"""Celery entry point: `celery --app kinbell.worker worker --beat`."""

from kinbell.app import create_app

celery = create_app().extensions["celery"]
