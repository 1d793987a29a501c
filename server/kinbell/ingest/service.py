"""The transaction of a gateway's message, which is retried while the database is unavailable."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy.exc import SQLAlchemyError
from tenacity import RetryCallState, retry, retry_if_exception, stop_after_delay, wait_fixed

from kinbell.devices.gateway_keys import authenticate_gateway, get_cached_group_id
from kinbell.extensions import db
from kinbell.ingest.backlog import add_to_backlog
from kinbell.ingest.message import GatewayMessage
from kinbell.ingest.processing import apply_uplink, is_press
from kinbell.ingest.schemas import Outcome
from kinbell.ingest.uplink import Uplink
from kinbell.pools import press_semaphores
from kinbell.priority import prioritize_work
from kinbell.realtime.bus import listener_connected
from kinbell.transactions import is_transient_error

logger = logging.getLogger(__name__)

Parser = Callable[[GatewayMessage], Uplink | None]

# Longer than a gateway's 5 s timeout: a press still alarms after its sender stops waiting.
RETRY_TIMEOUT_SECONDS = 30
RETRY_INTERVAL_SECONDS = 0.1
LISTENER_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class IngestResult:
    outcome: Outcome
    ignored_fields: dict[str, Any]


def ingest_message(
    secret: str, data: bytes, received_at: datetime, parse_uplink: Parser
) -> IngestResult:
    """Commit one message. If the retries fail, add a press to the backlog, and raise."""
    try:
        # Also for a reading, because presses queue behind it for a connection.
        with prioritize_work():
            return _commit_message(secret, data, received_at, parse_uplink)
    except SQLAlchemyError as error:
        if is_transient_error(error):
            uplink = parse_uplink(GatewayMessage(data, received_at))
            if uplink and is_press(uplink):
                add_to_backlog(secret, uplink, received_at)
        raise


def _prepare_retry(state: RetryCallState) -> None:
    if state.attempt_number == 1:
        logger.warning("The database is unavailable; retrying a gateway message.")
    db.session.rollback()


def _wait_for_database(min_seconds: float) -> None:
    """Leave the polling to the bus listener: hundreds of attempts slow PostgreSQL's start."""
    time.sleep(min_seconds)
    listener_connected.wait(LISTENER_TIMEOUT_SECONDS)


@retry(
    retry=retry_if_exception(is_transient_error),
    stop=stop_after_delay(RETRY_TIMEOUT_SECONDS),
    wait=wait_fixed(RETRY_INTERVAL_SECONDS),
    before_sleep=_prepare_retry,
    sleep=_wait_for_database,
    reraise=True,
)
def _commit_message(
    secret: str, data: bytes, received_at: datetime, parse_uplink: Parser
) -> IngestResult:
    """Authenticate, parse, apply and commit one message.

    Every attempt has the same `received_at`, so the retry of a commit whose reply was lost is
    recognized as a duplicate.
    """
    # Until its group is known, a key has a semaphore of its own.
    with press_semaphores[get_cached_group_id(secret) or secret]:
        group_id = authenticate_gateway(secret)
        message = GatewayMessage(data, received_at)
        if uplink := parse_uplink(message):
            outcome = apply_uplink(group_id, uplink, received_at, message.ignored_fields)
        else:
            outcome = Outcome.IGNORED
        db.session.commit()
    return IngestResult(outcome, message.ignored_fields)
