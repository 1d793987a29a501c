"""Frames of EnOcean Serial Protocol 3 that carry ERP1 or ERP2 radio telegrams."""

from kinbell.ingest.formats.enocean_profiles import RORG_4BS, RORG_RPS, RORG_SIGNAL, RORG_UTE
from kinbell.ingest.uplink import Telegram

SYNC_BYTE = 0x55
HEADER_LENGTH = 6
PACKET_TYPE_ERP1 = 1
PACKET_TYPE_ERP2 = 10
MIN_TELEGRAM_LENGTH = 6

# Each address control value maps to the lengths of the sender id and the destination id.
ERP2_ADDRESS_LENGTHS = {0: (3, 0), 1: (4, 0), 2: (4, 4), 3: (6, 0)}
ERP2_RORGS = {0: RORG_RPS, 2: RORG_4BS, 3: RORG_SIGNAL, 5: RORG_UTE}
ERP2_EXTENDED_TYPE = 0x0F
UNSUPPORTED_RORG = 0x00


def parse_frame(frame: bytes) -> tuple[str, Telegram] | None:
    """Return the sender id and the telegram, or None if the packet is not a radio telegram.

    Raises `ValueError` if `frame` is corrupt.
    """
    if len(frame) <= HEADER_LENGTH or frame[0] != SYNC_BYTE:
        raise ValueError("An ESP3 frame starts with 0x55 and a header.")
    data_length = int.from_bytes(frame[1:3])
    optional_length, packet_type, header_crc = frame[3:HEADER_LENGTH]
    body = frame[HEADER_LENGTH:-1]
    if len(body) != data_length + optional_length:
        raise ValueError("The frame length does not match its header.")
    if compute_crc8(frame[1:5]) != header_crc or compute_crc8(body) != frame[-1]:
        raise ValueError("The frame's CRC8 is incorrect.")
    if packet_type not in (PACKET_TYPE_ERP1, PACKET_TYPE_ERP2):
        return None
    if data_length < MIN_TELEGRAM_LENGTH:
        raise ValueError(f"A telegram has at least {MIN_TELEGRAM_LENGTH} bytes.")
    data = body[:data_length]
    return _parse_erp1(data) if packet_type == PACKET_TYPE_ERP1 else _parse_erp2(data)


def compute_crc8(data: bytes) -> int:
    """Return the CRC of `data` for the polynomial x^8 + x^2 + x + 1."""
    crc = 0
    for byte in data:
        crc ^= byte
        for _ in range(8):
            crc = (crc << 1) ^ 0x107 if crc & 0x80 else crc << 1
    return crc


def _parse_erp1(data: bytes) -> tuple[str, Telegram]:
    """Split RORG, payload and sender. The final status byte, with the hop count, is dropped."""
    return data[-5:-1].hex().upper(), Telegram(data[0], data[1:-5])


def _parse_erp2(data: bytes) -> tuple[str, Telegram]:
    """Split header, [extended header], [type], sender, [destination], payload, [optional], CRC."""
    address_control, telegram_type = data[0] >> 5, data[0] & 0x0F
    has_extended_header = bool(data[0] & 0x10)
    if address_control not in ERP2_ADDRESS_LENGTHS:
        raise ValueError(f"ERP2 address control {address_control} is reserved.")
    sender_length, destination_length = ERP2_ADDRESS_LENGTHS[address_control]
    optional_length = data[1] & 0x0F if has_extended_header else 0
    sender_start = 1 + int(has_extended_header) + int(telegram_type == ERP2_EXTENDED_TYPE)
    sender_end = sender_start + sender_length
    payload = data[sender_end + destination_length : -1 - optional_length]
    telegram = Telegram(ERP2_RORGS.get(telegram_type, UNSUPPORTED_RORG), payload)
    return data[sender_start:sender_end].hex().upper().zfill(8), telegram
