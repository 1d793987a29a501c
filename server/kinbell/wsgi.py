"""Web process entry point: `gunicorn kinbell.wsgi:app`."""

from kinbell.app import create_app, start_background_loops
from kinbell.logs import configure_greenlet_logging, configure_logging

configure_logging()
configure_greenlet_logging()
app = create_app()
start_background_loops(app)
