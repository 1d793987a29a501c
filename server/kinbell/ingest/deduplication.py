"""Recognition of radio copies, webhook retries and the server's own retries."""

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.ingest.models import UplinkReceipt
from kinbell.ingest.uplink import Identity, Signal

# Returns no row if the stored timestamp is inside the window.
_UPSERT_STATEMENT = (
    insert(UplinkReceipt)
    .on_conflict_do_update(
        index_elements=["device_id", "key"],
        set_={"timestamp": insert(UplinkReceipt).excluded.timestamp},
        where=~UplinkReceipt.timestamp.between(bindparam("window_start"), bindparam("window_end")),
    )
    .returning(UplinkReceipt.key)
)


def record_receipt(device: Device, signal: Signal, identity: Identity) -> bool:
    """Return whether the message is new, not a copy. Does not commit."""
    parameters = {
        "device_id": device.id,
        "key": f"{signal}:{identity.key}",
        "timestamp": identity.timestamp,
        "window_start": identity.timestamp - identity.window,
        "window_end": identity.timestamp + identity.window,
    }
    return db.session.connection().scalar(_UPSERT_STATEMENT, parameters) is not None
