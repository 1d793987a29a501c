"""The gateway key, buttons and sensors of dev/demoDevices.json."""

import json
from datetime import timedelta
from pathlib import Path

from demo_sensors import VALUE_FUNCTIONS
from kinbell.clock import get_current_time
from kinbell.devices.gateway_keys import build_gateway_key
from kinbell.devices.models import Device, DeviceType
from kinbell.devices.service import DEFAULT_SILENCE_TIMEOUT_HOURS
from kinbell.extensions import db
from kinbell.ingest.uplink import LOW_BATTERY_PERCENT
from seeds.demo_group import DemoGroup

DEFINITION = json.loads((Path(__file__).parents[2] / "demoDevices.json").read_text())


def seed(demo: DemoGroup) -> None:
    last_seen_at = get_current_time() - timedelta(minutes=2)
    key = build_gateway_key(demo.group.id, "Gateway simulator", DEFINITION["gatewayKey"])
    key.last_used_at = last_seen_at
    db.session.add(key)
    for device in DEFINITION["devices"]:
        is_sensor = device["externalId"] in VALUE_FUNCTIONS
        db.session.add(
            Device(
                group_id=demo.group.id,
                patient_id=demo.members[device["patient"]].id,
                type=DeviceType(device["type"]),
                external_id=device["externalId"],
                label=device["label"],
                enocean_profile=device.get("enoceanProfile"),
                silence_timeout_hours=DEFAULT_SILENCE_TIMEOUT_HOURS,
                last_seen_at=last_seen_at,
                tested_at=None if is_sensor else last_seen_at - timedelta(days=6),
                reports_regularly=is_sensor,
                battery_percent=device.get("batteryPercent"),
                is_battery_low=device.get("batteryPercent", 100) <= LOW_BATTERY_PERCENT,
            )
        )
    db.session.flush()
