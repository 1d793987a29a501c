"""The transaction of a gateway's message, which is retried while the database is unavailable."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Any

from sqlalchemy.exc import SQLAlchemyError
from tenacity import retry, retry_if_exception, stop_after_delay, wait_fixed

from kinbell.devices.gateway_keys import authenticate_gateway, get_cached_group_id
from kinbell.extensions import db
from kinbell.ingest.backlog import add_to_backlog
from kinbell.ingest.message import GatewayMessage
from kinbell.ingest.processing import apply_uplink, is_press
from kinbell.ingest.schemas import Outcome
from kinbell.ingest.uplink import Uplink
from kinbell.pools import GroupSemaphores
from kinbell.priority import prioritize_work
from kinbell.transactions import is_transient_error

logger = logging.getLogger(__name__)

Parser = Callable[[GatewayMessage], Uplink | None]

# Longer than a gateway's 5 s timeout: a press still alarms after its sender stops waiting.
RETRY_TIMEOUT_SECONDS = 30
RETRY_INTERVAL_SECONDS = 0.1

_group_semaphores = GroupSemaphores()


@dataclass(frozen=True)
class IngestResult:
    outcome: Outcome
    ignored_fields: dict[str, Any]


def ingest_message(
    secret: str, data: bytes, received_at: datetime, parse_uplink: Parser
) -> IngestResult:
    """Commit one message. If the retries fail, add a press to the backlog, and raise."""
    commit_message = partial(_commit_message, secret, data, received_at, parse_uplink)
    try:
        return commit_message()
    except SQLAlchemyError as error:
        if not is_transient_error(error):
            raise
    logger.warning("The database is unavailable; retrying a gateway message.")
    uplink = parse_uplink(GatewayMessage(data, received_at))
    if uplink is None or not is_press(uplink):
        return _retry_commit(commit_message)
    try:
        with prioritize_work():
            return _retry_commit(commit_message)
    except SQLAlchemyError as error:
        if is_transient_error(error):
            add_to_backlog(secret, uplink, received_at)
        raise


@retry(
    retry=retry_if_exception(is_transient_error),
    stop=stop_after_delay(RETRY_TIMEOUT_SECONDS),
    wait=wait_fixed(RETRY_INTERVAL_SECONDS),
    reraise=True,
)
def _retry_commit(commit_message: Callable[[], IngestResult]) -> IngestResult:
    db.session.rollback()
    return commit_message()


def _commit_message(
    secret: str, data: bytes, received_at: datetime, parse_uplink: Parser
) -> IngestResult:
    """Authenticate, parse, apply and commit one message.

    Every attempt has the same `received_at`, so the retry of a commit whose reply was lost is
    recognized as a duplicate.
    """
    # Until its group is known, a key has a semaphore of its own.
    with _group_semaphores[get_cached_group_id(secret) or secret]:
        group_id = authenticate_gateway(secret)
        message = GatewayMessage(data, received_at)
        if uplink := parse_uplink(message):
            outcome = apply_uplink(group_id, uplink, received_at, message.ignored_fields)
        else:
            outcome = Outcome.IGNORED
        db.session.commit()
    return IngestResult(outcome, message.ignored_fields)
