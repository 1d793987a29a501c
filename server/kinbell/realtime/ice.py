"""Short-lived credentials for the deployment's own TURN server."""

import hmac
from base64 import b64encode
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import current_app

from kinbell.clock import get_current_time

CREDENTIAL_LIFETIME = timedelta(hours=24)
CREDENTIAL_REFRESH_INTERVAL = timedelta(hours=6)


def build_ice_servers(session_id: UUID) -> list[dict[str, Any]]:
    """Return `RTCIceServer` entries in the format of coturn's `use-auth-secret` option."""
    urls = current_app.config["TURN_URLS"]
    if not urls:
        return []
    expires_at = get_current_time() + CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{session_id}"
    digest = hmac.digest(current_app.config["TURN_SECRET"].encode(), username.encode(), "sha1")
    return [{"urls": urls, "username": username, "credential": b64encode(digest).decode()}]
