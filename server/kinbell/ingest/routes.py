"""Routes for gateways. They have no rate limit, and do not use Redis."""

from datetime import UTC, datetime
from functools import partial
from typing import Any

from flask import request
from flask_smorest import Blueprint

from kinbell.clock import get_current_time
from kinbell.ingest.formats.enocean import parse_enocean_message
from kinbell.ingest.formats.kinbell_json import parse_kinbell_event
from kinbell.ingest.formats.lorawan import parse_chirpstack_event, parse_things_stack_message
from kinbell.ingest.schemas import GatewayEventSchema, IngestResultSchema
from kinbell.ingest.service import IngestResult, Parser, ingest_message
from kinbell.pools import use_press_pool

# The proxy sets this, in epoch milliseconds, and repeats it when it resends a request.
RECEIVED_AT_HEADER = "Kinbell-Received-At"
MAX_PROXY_DELAY_SECONDS = 60

blueprint = Blueprint("ingest", __name__)
blueprint.before_request(use_press_pool)


def _build_documentation(body_schema: Any) -> dict[str, Any]:
    return {
        "security": [{"gatewayKey": []}],
        "requestBody": {"required": True, "content": {"application/json": {"schema": body_schema}}},
    }


@blueprint.post("/ingest/events", strict_slashes=False)
@blueprint.doc(**_build_documentation(GatewayEventSchema))
@blueprint.response(200, IngestResultSchema)
def ingest_kinbell_event() -> IngestResult:
    """Accept a press, a heartbeat or readings in Kinbell's own format."""
    return _ingest_request(parse_kinbell_event)


@blueprint.post("/ingest/things-stack", strict_slashes=False)
@blueprint.post("/ingest/things-stack/<message_path>")
@blueprint.doc(**_build_documentation({"type": "object"}))
@blueprint.response(200, IngestResultSchema)
def ingest_things_stack_message(**_path_parameters: str) -> IngestResult:
    """Accept a message from The Things Stack v3, with or without a path for its type."""
    return _ingest_request(parse_things_stack_message)


@blueprint.post("/ingest/chirpstack", strict_slashes=False)
@blueprint.doc(
    **_build_documentation({"type": "object"}),
    parameters=[{"name": "event", "in": "query", "schema": {"type": "string", "default": "up"}}],
)
@blueprint.response(200, IngestResultSchema)
def ingest_chirpstack_event() -> IngestResult:
    """Accept a JSON event from ChirpStack v4's HTTP integration."""
    return _ingest_request(partial(parse_chirpstack_event, event=request.args.get("event", "up")))


@blueprint.post("/ingest/enocean", strict_slashes=False)
@blueprint.doc(**_build_documentation({"type": "object"}))
@blueprint.response(200, IngestResultSchema)
def ingest_enocean_message() -> IngestResult:
    """Accept an ESP3 frame, an IoT Connector message or an EnOcean over IP telegram."""
    return _ingest_request(parse_enocean_message)


def _ingest_request(parse_uplink: Parser) -> IngestResult:
    """Take the gateway key from a bearer token, or from the password of Basic credentials."""
    credentials = request.authorization
    secret = (credentials.token or credentials.password) if credentials else None
    return ingest_message(secret or "", request.get_data(), _get_arrival_time(), parse_uplink)


def _get_arrival_time() -> datetime:
    """Prefer the proxy's time, by which a resent press that has no id is recognized as a copy."""
    now = get_current_time()
    timestamp = request.headers.get(RECEIVED_AT_HEADER, 0.0, type=float) / 1000
    is_plausible = 0 <= now.timestamp() - timestamp <= MAX_PROXY_DELAY_SECONDS
    return datetime.fromtimestamp(timestamp, UTC) if is_plausible else now
