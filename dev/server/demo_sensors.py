"""Simulates the demo group's sensors. Usage: python -m demo_sensors

Each value is a function of the minute since the epoch and stays inside the default range, so a
restart continues the same curves and no reading starts a notice.
"""

import time
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from math import sin

from sqlalchemy import select

from dev_app import app
from kinbell.clock import get_current_time
from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.readings import Reading, record_readings

READING_INTERVAL_MINUTES = 5
REPORT_INTERVAL_SECONDS = 60
CHART_PERIOD = timedelta(days=1)


def compute_pulse(minute: int) -> float:
    return round(71 + 7 * sin(minute / 190) + 3 * sin(minute / 11) + 2 * sin(minute / 2))


def compute_resting_pulse(minute: int) -> float:
    return round(64 + 5 * sin(minute / 140) + 2 * sin(minute / 7))


def compute_temperature(minute: int) -> float:
    return round(36.5 + 0.3 * sin(minute / 230), 1)


def compute_spo2(minute: int) -> float:
    return round(96 + 1.2 * sin(minute / 13) + sin(minute / 170))


def compute_co2(minute: int) -> float:
    return round(820 + 260 * sin(minute / 229) + 90 * sin(minute / 47))


def compute_motion(minute: int) -> float:
    is_asleep = datetime.fromtimestamp(minute * 60, UTC).astimezone().hour < 6
    return 0 if is_asleep else max(0, round(2 * sin(minute / 8) + sin(minute / 3)))


# Keyed by the `externalId` in dev/demoDevices.json.
VALUE_FUNCTIONS: dict[str, dict[SensorKind, Callable[[int], float]]] = {
    "WRIST-01": {SensorKind.PULSE: compute_pulse, SensorKind.TEMPERATURE: compute_temperature},
    "24E124725C400002": {SensorKind.CO2: compute_co2},
    "24E124538C190003": {SensorKind.MOTION: compute_motion},
    "OXI-02": {SensorKind.SPO2: compute_spo2, SensorKind.PULSE: compute_resting_pulse},
}


def record_demo_readings() -> None:
    """Store the readings of the last `CHART_PERIOD` that are missing. Does not commit."""
    now = get_current_time()
    minutes = range(int((now - CHART_PERIOD).timestamp()) // 60, int(now.timestamp()) // 60 + 1)
    devices = db.session.scalars(select(Device).where(Device.external_id.in_(VALUE_FUNCTIONS)))
    for device in devices.all():
        readings = [
            Reading(kind, compute_value(minute), datetime.fromtimestamp(minute * 60, UTC))
            for kind, compute_value in VALUE_FUNCTIONS[device.external_id].items()
            for minute in minutes
            if minute % READING_INTERVAL_MINUTES == 0
        ]
        record_readings(device, readings)
        device.last_seen_at = now


if __name__ == "__main__":
    while True:
        with app.app_context():
            record_demo_readings()
            db.session.commit()
        time.sleep(REPORT_INTERVAL_SECONDS)
