"""Care groups with signed-in members, written directly to the database."""

from uuid import UUID, uuid4

from werkzeug.security import generate_password_hash

from kinbell.auth.models import Account, DeviceKind, Platform
from kinbell.auth.sessions import create_session, sign_session_token
from kinbell.groups.models import Group, Member, Role
from kinbell.groups.sign_in import bind_session
from tests.support.clients import Client
from tests.support.database import Database

PASSWORD = "correct horse battery"
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
DEVICE = {"name": "Test phone", "kind": "phone", "platform": "android"}


class GroupBuilder:
    def __init__(self, app, name="Maple Home Care", **columns):
        self.app = app
        self.database = Database(app)
        self.id = str(self.database.insert_row(Group(name=name, **columns)).id)
        self.admin = self.add_staff("Maria Lopez", is_admin=True)

    def add_staff(self, name="Ken Sato", is_admin=False, **device):
        account = Account(
            email=f"{uuid4().hex[:8]}@example.com",
            password_hash=PASSWORD_HASH,
            display_name=name,
            is_email_confirmed=True,
        )
        member_id = self.insert_member(name, Role.STAFF, account=account, is_admin=is_admin)
        return self.add_session(member_id, **device)

    def add_patient(self, name="Haru Sato", **device):
        return self.add_session(self.insert_member(name, Role.PATIENT), **device)

    def insert_member(self, name, role, **columns):
        member = Member(group_id=UUID(self.id), display_name=name, role=role, **columns)
        return str(self.database.insert_row(member).id)

    def add_session(self, member_id, kind="phone", platform="android"):
        device = {"name": f"Test {kind}", "kind": DeviceKind(kind), "platform": Platform(platform)}
        with self.database.begin_transaction() as transaction:
            member = transaction.get(Member, UUID(member_id))
            session = create_session(device, member.account)
            bind_session(session, member)
            email = member.account and member.account.email
            token = sign_session_token(session)
            return Client(self.app, token, str(session.id), member_id, self.id, email)
