"""Recognition of radio copies, webhook retries and the server's own retries."""

from sqlalchemy import ARRAY, String, any_, bindparam, exists, insert, select

from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.ingest.models import UplinkReceipt
from kinbell.ingest.uplink import Identity, Signal

_HAS_COPY = exists().where(
    UplinkReceipt.device_id == bindparam("device_id"),
    UplinkReceipt.key == any_(bindparam("nearby_keys", type_=ARRAY(String))),
    UplinkReceipt.timestamp.between(bindparam("window_start"), bindparam("window_end")),
)
_COLUMNS = list(UplinkReceipt.__table__.columns)
_SELECT_VALUES = select(*(bindparam(column.key, type_=column.type) for column in _COLUMNS))
# Returns no row for a copy.
_INSERT_RECEIPT = (
    insert(UplinkReceipt)
    .from_select(_COLUMNS, _SELECT_VALUES.where(~_HAS_COPY))
    .returning(UplinkReceipt.key)
)


def record_receipt(device: Device, signal: Signal, identity: Identity) -> bool:
    """Return whether the message is new, not a copy. The caller holds the group lock, and commits.

    Each interval has its own row, so that a copy is still recognized after a later press.
    """
    keys = {offset: f"{signal}:{identity.build_interval_key(offset)}" for offset in (-1, 0, 1)}
    parameters = {
        "device_id": device.id,
        "key": keys[0],
        "timestamp": identity.timestamp,
        # A receipt that version 1.1 stored has no interval in its key.
        "nearby_keys": [*keys.values(), f"{signal}:{identity.key}"],
        "window_start": identity.timestamp - identity.window,
        "window_end": identity.timestamp + identity.window,
    }
    return db.session.connection().scalar(_INSERT_RECEIPT, parameters) is not None
