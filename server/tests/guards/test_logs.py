import logging
import os
import socket
import subprocess
import sys

import pytest
import requests
from celery import shared_task
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from kinbell.config import ConfigurationError, load_config
from kinbell.logs import RedactingFormatter
from kinbell.threads import run_in_thread
from tests.guards.populated_group import PATIENT_NAME, find_values
from tests.support.accounts import EMAIL, log_in, sign_up
from tests.support.failures import refuse_writes
from tests.support.groups import DEVICE, PASSWORD
from tests.support.live_server import SERVER_DIRECTORY, TIMEOUT_SECONDS, run_live_server

logger = logging.getLogger(__name__)


@shared_task
def parse_patient_name():
    int(PATIENT_NAME)


def run_in_web_process(statement, environment):
    """Return the standard error of a process that loads the web entry point, then `statement`."""
    imports = "import gevent.monkey; gevent.monkey.patch_all(); import threading, weakref"
    return subprocess.run(
        [sys.executable, "-"],
        input=f"{imports}; import kinbell.wsgi; name = {PATIENT_NAME!r}\n{statement}",
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        check=False,
    ).stderr


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


@pytest.fixture
def log_database_error(database, log):
    def log_database_error(statement, **parameters):
        with pytest.raises(DBAPIError) as failure, database.begin_transaction() as session:
            session.execute(text(statement), parameters)
        logger.error("Failed: %s", failure.value.orig, exc_info=failure.value)
        return log.text

    return log_database_error


@pytest.fixture
def unwritable_outbox(database):
    """Make PostgreSQL refuse each new mail, with an error that quotes the whole row."""
    with refuse_writes(database, "outgoing_mail"):
        yield


def test_unique_violation_names_the_constraint_and_not_the_value(admin, staff, log_database_error):
    output = log_database_error("UPDATE accounts SET email = :email", email=EMAIL)

    assert "UniqueViolation: uq_accounts_email" in output
    assert EMAIL not in output


def test_conversion_error_omits_the_value(log_database_error):
    output = log_database_error("SELECT CAST(:name AS uuid)", name=PATIENT_NAME)

    assert "InvalidTextRepresentation" in output
    assert PATIENT_NAME not in output


def test_lost_connection_keeps_its_reason(log_database_error):
    output = log_database_error("SELECT pg_terminate_backend(pg_backend_pid())")

    assert "psycopg.errors.AdminShutdown: " in output


def test_failed_task_logs_its_stack_and_not_its_input(log):
    parse_patient_name.apply()

    assert ", in parse_patient_name" in log.text
    assert PATIENT_NAME not in log.text


def test_signed_url_loses_its_token(log):
    logger.error("Error handling request %s", "/media/1/original?token=eyJhbGci.eyJhdWQ.c2ln")

    assert log.text.endswith("Error handling request /media/1/original\n")


def test_no_route_or_event_logs_personal_data(populated_group, anonymous, mail_gateway, caplog):
    admin = populated_group.admin
    caplog.set_level(logging.DEBUG, "kinbell")
    mail_gateway.error = OSError(f"No mailbox for {EMAIL}")

    sign_up(anonymous)
    log_in(anonymous, admin.email, f"not {PASSWORD}")
    mail_gateway.receive_messages()
    populated_group.run_every_operation()

    assert "Could not send mail" in caplog.text
    assert find_values([EMAIL, PASSWORD, PATIENT_NAME, admin.email, admin.token], caplog.text) == []


def test_web_process_redacts_a_failed_request(environment, unwritable_outbox, capfd):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": PATIENT_NAME, "device": DEVICE}
    with run_live_server(environment) as server:
        requests.post(f"{server.url}/auth/signup", json=body, timeout=TIMEOUT_SECONDS)

    output = capfd.readouterr().err
    assert "CheckViolation: refused" in output
    assert find_values([EMAIL, PASSWORD, PATIENT_NAME, "token="], output) == []


def test_web_process_redacts_a_malformed_request(environment, admin, capfd):
    with (
        run_live_server(environment) as server,
        socket.create_connection(server.listener.getsockname(), TIMEOUT_SECONDS) as connection,
    ):
        connection.sendall(f"GET /members HTTP/1.1\r\nBearer {admin.token}\r\n\r\n".encode())
        connection.recv(1)

    output = capfd.readouterr().err
    assert "Invalid request." in output
    assert admin.token not in output


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param("int(name)", id="main"),
        pytest.param("gevent.spawn(int, name).join()", id="greenlet"),
        pytest.param(
            "timer = threading.Timer(0, int, [name]); timer.start(); timer.join()", id="thread"
        ),
        pytest.param(
            "value = set(); reference = weakref.ref(value, lambda _: int(name)); del value",
            id="finalizer",
        ),
    ],
)
def test_uncaught_exception_is_logged_without_its_text(environment, statement):
    output = run_in_web_process(statement, environment)

    assert "ValueError" in output
    assert PATIENT_NAME not in output


def test_configuration_error_names_its_variable(log):
    with pytest.raises(ConfigurationError) as failure:
        load_config({})

    logger.error("Exception in worker process", exc_info=failure.value)

    assert "The environment variable SECRET_KEY is required." in log.text


def test_run_in_thread_raises_without_printing(capfd):
    with pytest.raises(ValueError, match=PATIENT_NAME):
        run_in_thread(int, PATIENT_NAME)

    assert capfd.readouterr().err == ""
