"""Flask extension objects, bound to an application by `create_app`."""

from typing import Any

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import Connection, Engine

from kinbell.models import Base
from kinbell.smtp import VerifyingMail


class BindableSession(Session):
    """Uses its `bind` if one is set, which Flask-SQLAlchemy's session ignores."""

    def get_bind(self, *_args: Any, **_kwargs: Any) -> Engine | Connection:
        return self.bind or db.engine


db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": BindableSession, "expire_on_commit": False}
)
limiter = Limiter(get_remote_address)
mail = VerifyingMail()
migrate = Migrate()
socketio = SocketIO()


# Exempts presses: the limiter probes an unresponsive Redis even for a route with no limit.
@limiter.request_filter
def is_press_request() -> bool:
    return request.blueprint in ("emergencies", "ingest")
