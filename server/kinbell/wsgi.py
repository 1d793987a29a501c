"""Web process entry point: `gunicorn kinbell.wsgi:app`."""

from kinbell.app import create_app, start_background_loops

app = create_app()
start_background_loops(app)
