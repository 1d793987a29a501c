"""The application factory."""

import os
from collections.abc import Mapping
from importlib import import_module
from importlib.util import find_spec
from pathlib import Path
from types import ModuleType
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from kinbell.api import create_api
from kinbell.background import create_celery
from kinbell.config import MAX_JSON_BODY_BYTES, load_config
from kinbell.connections.handlers import register_connection_handlers
from kinbell.connections.queue import start_row_update_workers
from kinbell.deadlines import start_deadline_polls
from kinbell.extensions import db, limiter, mail, migrate, socketio
from kinbell.mail.gateway import MailGateway
from kinbell.push.gateway import OutboxPushGateway, PushGateway
from kinbell.realtime.bus import listen_forever
from kinbell.realtime.compression import decline_websocket_compression
from kinbell.realtime.manager import IndexedManager
from kinbell.realtime.pings import sleep_until_tick

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

FEATURE_PACKAGES = (
    "mail",
    "auth",
    "groups",
    "devices",
    "presence",
    "push",
    "media",
    "notices",
    "nurse_calls",
    "monitoring",
    "calls",
    "emergencies",
    "supervision",
    "sensors",
    "albums",
    "messages",
    "ringtones",
    "connections",
    "ingest",
    "administration",
    "history",
    "health",
)


def create_app(
    config: Mapping[str, Any] | None = None,
    *,
    mail_gateway: MailGateway = mail,
    push_gateway: PushGateway | None = None,
) -> Flask:
    """Create the application. `config` defaults to `load_config(os.environ)`."""
    app = Flask("kinbell", static_folder=None)
    app.config.update(config or load_config(os.environ))
    app.extensions["mail_gateway"] = mail_gateway
    app.extensions["push_gateway"] = push_gateway or OutboxPushGateway()

    # Importing these modules registers their tables, handlers, tasks and signal receivers.
    for module_name in ("models", "events", "tasks", "receivers"):
        _import_feature_modules(module_name)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery(app)

    api = create_api(app)
    for routes in _import_feature_modules("routes"):
        api.register_blueprint(routes.blueprint)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=IndexedManager(),
        transports=["websocket"],
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        ping_interval=app.config["SOCKET_PING_INTERVAL_SECONDS"],
        ping_timeout=app.config["SOCKET_PING_TIMEOUT_SECONDS"],
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
    )
    socketio.server.eio.sleep = sleep_until_tick
    register_connection_handlers(app)
    app.wsgi_app = decline_websocket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    return app


def start_background_loops(app: Flask) -> None:
    """Call once in each web process."""
    socketio.start_background_task(listen_forever, app)
    start_deadline_polls(app)
    start_row_update_workers(app)


def _import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `module_name` from each feature package that has it."""
    paths = [f"kinbell.{package}.{module_name}" for package in FEATURE_PACKAGES]
    return [import_module(path) for path in paths if find_spec(path)]
