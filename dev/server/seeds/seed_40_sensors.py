"""A day of readings for the demo sensors. Each function takes a reading's age in minutes."""

from collections.abc import Callable
from datetime import timedelta
from math import sin

from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.readings import Reading, record_readings
from seeds.demo_group import DemoGroup

INTERVAL_MINUTES = 5


def compute_pulse(age: int) -> float:
    return round(71 + 7 * sin(age / 190) + 3 * sin(age / 11) * sin(age / 83 + 1) + 2 * sin(age / 2))


def compute_temperature(age: int) -> float:
    return round(36.5 + 0.3 * sin(age / 230), 1)


def compute_spo2(age: int) -> float:
    return round(96 + 1.2 * sin(age / 13) + sin(age / 170))


def compute_co2(age: int) -> float:
    """Rise above the default threshold during the last three hours."""
    return round(640 + 130 * sin(age / 95) + max(0, 984 - 5.5 * age))


def compute_motion(age: int) -> float:
    is_asleep = 240 < age < 700
    return 0 if is_asleep else max(0, round(2 * sin(age / 8) + sin(age / 3)))


# Device id, kind, age of the newest reading, and value function.
SERIES: list[tuple[str, SensorKind, int, Callable[[int], float]]] = [
    ("WRIST-01", SensorKind.PULSE, 2, compute_pulse),
    ("24E124725C400002", SensorKind.CO2, 1, compute_co2),
    ("24E124538C190003", SensorKind.MOTION, 6, compute_motion),
    ("WRIST-01", SensorKind.TEMPERATURE, 48, compute_temperature),
    ("OXI-02", SensorKind.SPO2, 3, compute_spo2),
    ("OXI-02", SensorKind.PULSE, 3, compute_pulse),
]


def seed(demo: DemoGroup) -> None:
    now = get_current_time()
    for external_id, kind, newest_age, compute_value in SERIES:
        device = db.session.scalars(
            select(Device).filter_by(group_id=demo.group.id, external_id=external_id)
        ).one()
        readings = [
            Reading(kind, compute_value(age), now - timedelta(minutes=age))
            for age in range(newest_age, 24 * 60, INTERVAL_MINUTES)
        ]
        record_readings(device, readings)
