"""Password requests must not hold a connection or a lock that a press needs."""

import pytest

from kinbell.auth import passwords
from kinbell.extensions import db
from tests.support.accounts import change_password, log_in, request_reset_code, reset_password
from tests.support.groups import PASSWORD


@pytest.fixture
def password_requests(anonymous, group, staff, mail_gateway):
    group.add_session(staff.member_id)
    code = request_reset_code(anonymous, staff.email, mail_gateway)
    return {
        "login": lambda: log_in(anonymous, staff.email),
        "change": lambda: change_password(staff),
        "reset": lambda: reset_password(anonymous, staff.email, code),
        "deletion": lambda: staff.post("/auth/account-deletion", {"password": PASSWORD}),
    }


@pytest.mark.parametrize("name", ["login", "change", "reset", "deletion"])
def test_hashing_holds_no_database_connection(password_requests, monkeypatch, name):
    connection_counts = set()

    def run_in_thread(function, *args):
        connection_counts.add(db.engine.pool.checkedout())
        return function(*args)

    monkeypatch.setattr(passwords, "run_in_thread", run_in_thread)

    password_requests[name]()

    assert connection_counts == {0}


@pytest.mark.parametrize("name", ["change", "reset"])
def test_group_is_locked_before_the_account(password_requests, database, name):
    with database.record_statements() as statements:
        password_requests[name]()

    sql = "\n".join(statements)
    assert sql.index("FOR NO KEY UPDATE") < sql.index("UPDATE accounts")
