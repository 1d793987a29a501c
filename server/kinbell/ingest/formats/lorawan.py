"""Webhooks of The Things Stack v3 and ChirpStack v4.

Both omit fields whose value is zero or empty.
"""

from datetime import datetime, timedelta

from kinbell.devices.models import GatewayFormat
from kinbell.ingest.formats.lorawan_payload import decode_payload
from kinbell.ingest.message import EXTERNAL_ID, PERCENTAGE, TEXT, GatewayMessage
from kinbell.ingest.uplink import (
    RADIO_COPY_WINDOW,
    Identity,
    Payload,
    Signal,
    Uplink,
    build_percent_battery,
)

# A frame counter restarts with the device, so it identifies a frame only for a short time. The
# window applies to event times, which a webhook's retries repeat however late they arrive.
RETRANSMISSION_WINDOW = timedelta(seconds=60)


def parse_things_stack_message(message: GatewayMessage) -> Uplink | None:
    """Return None for a message that the device did not transmit."""
    # A device activated by personalization may have no DevEUI.
    id_name = "dev_eui" if message.get_value("end_device_ids.dev_eui") else "device_id"
    external_id = message.read_required(f"end_device_ids.{id_name}", EXTERNAL_ID)
    occurred_at = message.read_time("received_at")
    if "uplink_message" in message.body:
        payload = _read_frame(
            message, "uplink_message.frm_payload", "uplink_message.decoded_payload", occurred_at
        )
    elif "join_accept" in message.body:
        payload = Payload(Signal.OTHER)
    else:
        return None
    identity = _read_identity(
        message, "end_device_ids.dev_addr", "uplink_message.f_cnt", occurred_at
    )
    return Uplink(GatewayFormat.THINGS_STACK, external_id, occurred_at, identity, payload)


def parse_chirpstack_event(message: GatewayMessage, event: str) -> Uplink | None:
    """Return None for an event that the device did not transmit."""
    occurred_at = message.read_time("time")
    if event == "up":
        payload = _read_frame(message, "data", "object", occurred_at)
    elif event == "join":
        payload = Payload(Signal.OTHER)
    elif event == "status":
        payload = _read_chirpstack_status(message)
    elif event == "log" and message.get_value("code") == "UPLINK_CODEC":
        payload = Payload(Signal.UNDECODABLE)
    else:
        return None
    external_id = message.read_required("deviceInfo.devEui", EXTERNAL_ID)
    identity = _read_identity(message, "devAddr", "fCnt", occurred_at)
    return Uplink(GatewayFormat.CHIRPSTACK, external_id, occurred_at, identity, payload)


def _read_frame(
    message: GatewayMessage, data_path: str, decoded_path: str, occurred_at: datetime
) -> Payload:
    if message.get_value(data_path) or message.get_value(decoded_path):
        return decode_payload(message, decoded_path, occurred_at)
    # The frame carries only MAC commands.
    return Payload(Signal.OTHER)


def _read_chirpstack_status(message: GatewayMessage) -> Payload:
    if message.get_value("batteryLevelUnavailable") or message.get_value("externalPowerSource"):
        return Payload(Signal.OTHER)
    percent = message.read_optional("batteryLevel", PERCENTAGE)
    return Payload(Signal.OTHER, battery=build_percent_battery(percent))


def _read_identity(
    message: GatewayMessage, address_path: str, counter_path: str, occurred_at: datetime
) -> Identity:
    address = message.read_optional(address_path, TEXT) or ""
    frame_counter = message.read_optional(counter_path, TEXT) or "0"
    # An uplink simulated in the network server's console has no address and no counter.
    window = RETRANSMISSION_WINDOW if address else RADIO_COPY_WINDOW
    return Identity(f"{address.upper()}:{frame_counter}", occurred_at, window)
