"""A day of readings, and the low-battery notice that supervision would open after start-up."""

from demo_sensors import record_demo_readings
from kinbell.supervision.service import reconcile_all_notices
from seeds.demo_group import DemoGroup


def seed(_demo: DemoGroup) -> None:
    record_demo_readings()
    reconcile_all_notices()
