import os
from datetime import timedelta
from uuid import uuid4

import flask_migrate
import pytest

from kinbell import background, deadlines, deferral
from kinbell.app import create_app
from kinbell.clock import get_current_time
from kinbell.config import load_config
from kinbell.connections.queue import start_row_update_workers
from kinbell.deadlines import get_deadline_handlers
from kinbell.extensions import db, limiter
from kinbell.realtime.bus import Listener, listener_connected
from tests.support.clients import dispatch_bus_messages
from tests.support.database import Database, create_temporary_database
from tests.support.groups import GroupBuilder
from tests.support.mail import FakeMailGateway


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    """The environment variables of this run, also for server subprocesses."""
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
            "REDIS_KEY_PREFIX": f"kinbell-test-{uuid4().hex}",
            "SECRET_KEY": uuid4().hex,
            "PUBLIC_URL": "http://localhost",
            "MAIL_SERVER": "",
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        }


@pytest.fixture(scope="session")
def app(environment):
    config = load_config(environment)
    # After a timeout the limiter would count in memory, from zero.
    config["RATELIMIT_STORAGE_OPTIONS"] |= {"socket_timeout": 60, "socket_connect_timeout": 60}
    app = create_app({**config, "TESTING": True})
    with app.app_context():
        flask_migrate.upgrade()
    start_row_update_workers(app)
    listener = app.extensions["test_listener"] = Listener(app)
    listener_connected.set()
    with listener.connection:
        yield app


@pytest.fixture(scope="module", autouse=True)
def close_pooled_connections(app):
    """Pools never shrink, and those of parallel processes share PostgreSQL's connection limit."""
    yield
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture(autouse=True)
def database(app):
    database = Database(app)
    yield database
    dispatch_bus_messages(app)
    database.delete_all_rows()
    limiter.reset()


@pytest.fixture(autouse=True)
def enqueued_tasks(monkeypatch):
    """The `(task, args, options)` of each task that would have been sent to Celery."""
    tasks = []
    monkeypatch.setattr(background, "submit_task", lambda *task: tasks.append(task))
    return tasks


@pytest.fixture(autouse=True)
def commit_deferred_writes_at_once(monkeypatch):
    monkeypatch.setattr(deferral, "spawn_later", lambda _delay, function, *args: function(*args))


@pytest.fixture(autouse=True)
def wait_for_every_deadline_write(monkeypatch):
    monkeypatch.setattr(deadlines, "MAX_WAIT_SECONDS", None)


@pytest.fixture(autouse=True)
def mail_gateway(app, monkeypatch):
    gateway = FakeMailGateway()
    monkeypatch.setitem(app.extensions, "mail_gateway", gateway)
    return gateway


@pytest.fixture
def advance_time(app, time_machine):
    """Freeze the clock; the returned function moves it forward and runs one deadline poll."""
    time_machine.move_to(get_current_time(), tick=False)

    def advance_time(**duration):
        time_machine.shift(timedelta(**duration))
        for handler in get_deadline_handlers():
            with app.app_context():
                handler()

    return advance_time


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def group(app):
    return GroupBuilder(app)


@pytest.fixture
def other_group(app):
    return GroupBuilder(app, "Cedar Nursing")


@pytest.fixture
def admin(group):
    return group.admin


@pytest.fixture
def staff(group):
    return group.add_staff()


@pytest.fixture
def patient(group):
    return group.add_patient()
