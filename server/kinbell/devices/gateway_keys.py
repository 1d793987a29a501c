"""Revocable credentials that let a gateway post to one group."""

import hashlib
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import bindparam, select, update

from kinbell.clock import get_current_time
from kinbell.devices.models import GatewayKey
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.models import Group
from kinbell.groups.queries import (
    SELECT_LOCKED_GROUP,
    get_group_record,
    lock_group,
    lock_selected_group,
)
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room

MAX_KEY_COUNT = 200
SECRET_PREFIX = "kbg_"
# `last_used_at` is written at most this often.
USAGE_RESOLUTION = timedelta(minutes=1)

_LOCK_KEY_GROUP = (
    SELECT_LOCKED_GROUP.add_columns(GatewayKey.id, GatewayKey.last_used_at)
    .join_from(Group, GatewayKey)
    .where(GatewayKey.secret_digest == bindparam("digest"))
)
# The keys that this process has authenticated. A key never changes its group.
_group_ids_by_digest: dict[str, UUID] = {}


@dataclass(frozen=True)
class IssuedGatewayKey:
    """A key with its secret, which is not stored and cannot be read again."""

    key: GatewayKey
    secret: str
    ingest_url: str


def list_gateway_keys(group_id: UUID) -> Sequence[GatewayKey]:
    return db.session.scalars(
        select(GatewayKey).where(GatewayKey.group_id == group_id).order_by(GatewayKey.created_at)
    ).all()


def create_gateway_key(group_id: UUID, label: str) -> IssuedGatewayKey:
    lock_group(group_id)
    if len(list_gateway_keys(group_id)) >= MAX_KEY_COUNT:
        raise ApiError("too_many_gateway_keys", f"A group has at most {MAX_KEY_COUNT} keys.")
    secret = SECRET_PREFIX + secrets.token_hex(16)
    key = build_gateway_key(group_id, label, secret)
    db.session.add(key)
    _emit_change(group_id)
    db.session.commit()
    return IssuedGatewayKey(key, secret, f"{current_app.config['PUBLIC_URL']}/ingest")


def build_gateway_key(group_id: UUID, label: str, secret: str) -> GatewayKey:
    return GatewayKey(
        group_id=group_id,
        label=label,
        secret_digest=_compute_secret_digest(secret),
        secret_suffix=secret[-4:],
    )


def revoke_gateway_key(group_id: UUID, key_id: UUID) -> None:
    lock_group(group_id)
    db.session.delete(get_group_record(GatewayKey, group_id, key_id))
    _emit_change(group_id)
    db.session.commit()


def authenticate_gateway(secret: str) -> UUID:
    """Lock the group of `secret`, note the key's use and return the group's id. Does not commit."""
    digest = _compute_secret_digest(secret)
    key = lock_selected_group(_LOCK_KEY_GROUP, digest=digest)
    if key is None:
        raise ApiError("unauthorized", "The gateway key is missing, invalid or revoked.", 401)
    _group_ids_by_digest[digest] = key.group_id
    now = get_current_time()
    if key.last_used_at is None or now - key.last_used_at > USAGE_RESOLUTION:
        db.session.execute(update(GatewayKey).filter_by(id=key.id).values(last_used_at=now))
        _emit_change(key.group_id)
    return key.group_id


def get_cached_group_id(secret: str) -> UUID | None:
    """Return the group that `secret` last authenticated for. The key may since be revoked."""
    return _group_ids_by_digest.get(_compute_secret_digest(secret))


def _compute_secret_digest(secret: str) -> str:
    # Not keyed, so that changing SECRET_KEY cannot disconnect every button.
    return hashlib.sha256(secret.encode()).hexdigest()


def _emit_change(group_id: UUID) -> None:
    emit_resource_change("gatewayKeys", [get_staff_room(group_id)])
