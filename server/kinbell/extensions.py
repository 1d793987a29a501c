"""Flask extension objects, bound to an application by `create_app`."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from kinbell.models import Base
from kinbell.smtp import VerifyingMail

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address)
mail = VerifyingMail()
migrate = Migrate()
socketio = SocketIO()
