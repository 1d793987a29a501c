import pytest

from tests.support.clients import get_error
from tests.support.devices import add_device, count_presses, fetch_device, list_notice_kinds
from tests.support.push import list_pushes
from tests.support.uplinks import (
    DEV_EUI,
    build_chirpstack_event,
    build_chirpstack_uplink,
    build_things_stack_uplink,
)

PRESS = {"press": "short"}
PRESS_STYLES = ("short", "long", "double")

PRESSES = {
    **{f"WS101 TTN {style}": {"button": style} for style in PRESS_STYLES},
    **{f"WS101 2023 {style}": {"press": style} for style in PRESS_STYLES},
    **{
        f"WS101 2025 {style}": {"button_event": {"status": f"{style} press"}}
        for style in PRESS_STYLES
    },
    **{f"WS101 2025 raw {code}": {"button_event": {"status": code}} for code in (1, 2, 3)},
    "PB01": {"Alarm": "TRUE", "BatV": 3.1, "TempC_SHT41": 21.5, "Hum_SHT41": 48.0},
    "Netvox": {"Device": "R312A", "Alarm": 1, "Volt": 3},
    "invalid neighbouring fields": {"press": "short", "battery": "full", "co2": -1, "Alarm": {}},
}
NON_PRESSES = {
    "WS101 heartbeat": {"battery": 88},
    "WS101 start-up": {"ipso_version": "v0.1", "device_status": "on"},
    "PB01 heartbeat": {"Alarm": "FALSE", "BatV": 3.1},
    "PB01 history": {"PNACKMD": "False", "DATALOG": [[0, 48.0, 21.5, "True", "2026-01-05"]]},
    "PB01 status": {"SENSOR_MODEL": "PB01-L", "BAT": 3.1},
    "Netvox heartbeat": {"Device": "RB02I", "Alarm": 0, "Volt": 3},
    "Netvox start-up": {"Device": "RB02I", "SWver": 1, "HWver": 2},
    "Netvox configuration": {"Cmd": "ConfigReportRsp", "Status": "Success"},
}
READINGS = {
    "WS202 trigger": ({"pir": "trigger", "daylight": "dark"}, {"motion": 1}),
    "WS202 normal": ({"pir": "normal", "light": "light", "battery": 90}, {"motion": 0}),
    "AM103": ({"co2": 812, "temperature": 21.4, "humidity": 45.5}, {"co2": 812}),
    "ERS CO2": ({"co2": 640, "motion": 6, "vdd": 3612}, {"co2": 640, "motion": 6}),
}


@pytest.mark.parametrize("name", PRESSES)
def test_press_alarms(network_server, button, database, name):
    network_server.post_uplink(PRESSES[name])

    assert count_presses(database) == 1


@pytest.mark.parametrize("name", NON_PRESSES)
def test_status_frame_only_refreshes_last_seen(network_server, button, admin, name):
    assert network_server.post_uplink(NON_PRESSES[name]) == "recorded"
    assert fetch_device(admin, button)["lastSeenAt"]


@pytest.mark.parametrize("name", READINGS)
def test_sensor_readings_are_stored(network_server, admin, patient, name):
    decoded, expected = READINGS[name]
    add_device(admin, patient, "co2", externalId=DEV_EUI)

    network_server.post_uplink(decoded)

    assert {sensor["kind"]: sensor["value"] for sensor in admin.get("/sensors").json} == expected


@pytest.mark.parametrize(
    ("decoded", "expected"),
    [
        ({"battery": 88}, (88, None, False)),
        ({"battery": 0}, (0, None, True)),
        ({"BatV": 2.3}, (None, 2.3, True)),
        ({"vdd": 3612, "co2": 500}, (None, 3.612, False)),
        ({"Volt": 3}, (None, 3, False)),
        ({"Volt": "2.6(low battery)"}, (None, 2.6, True)),
    ],
)
def test_battery_is_stored(network_server, button, admin, decoded, expected):
    network_server.post_uplink(decoded)

    device = fetch_device(admin, button)
    assert (device["batteryPercent"], device["batteryVolts"], device["isBatteryLow"]) == expected


@pytest.mark.parametrize(
    "decoded", [None, {"sos": True}, {"button_event": {"status": "unknown"}, "battery": 90}, "x"]
)
def test_undecodable_button_uplink_raises_a_fault(network_server, button, admin, decoded):
    assert network_server.post_uplink(decoded) == "fault"
    assert list_notice_kinds(admin) == ["fault"]


@pytest.mark.parametrize(
    "decoded",
    [
        {"battery": 90, "sos": True},
        {"BatV": 3.9, "ALARM_status": "TRUE"},
        {"motion": 3, "event": {"panic": 1}},
    ],
)
def test_unknown_field_beside_known_ones_raises_a_fault(network_server, button, decoded):
    assert network_server.post_uplink(decoded) == "fault"


@pytest.mark.parametrize("value", [False, 0, "FALSE", None])
def test_unknown_field_with_an_idle_value_is_a_heartbeat(network_server, button, value):
    assert network_server.post_uplink({"battery": 90, "sos": value}) == "recorded"


def test_unknown_field_of_a_sensor_is_a_heartbeat(network_server, admin, patient):
    add_device(admin, patient, "co2", externalId=DEV_EUI)

    assert network_server.post_uplink({"co2": 812, "tvoc": 120}) == "recorded"


def test_fault_is_mailed_to_iphone_staff_only(network_server, button, group, mail_gateway):
    iphone_staff = group.add_staff(platform="ios")

    network_server.post_uplink(None)

    [message] = mail_gateway.receive_messages()
    assert message.recipients == [iphone_staff.email]


def test_faults_within_a_minute_are_mailed_once(network_server, button, group, mail_gateway):
    group.add_staff(platform="ios")

    network_server.post_uplink(None, counter=1)
    network_server.post_uplink(None, counter=2)

    assert len(mail_gateway.receive_messages()) == 1


def test_later_undecodable_uplink_is_reported_again(
    network_server, button, admin, database, advance_time
):
    network_server.post_uplink(None, counter=1)
    advance_time(minutes=2)
    network_server.post_uplink(None, counter=2)

    assert len(list_pushes(database, admin, "notice")) == 2


def test_undecodable_sensor_uplink_is_ignored(network_server, admin, patient):
    add_device(admin, patient, "co2", externalId=DEV_EUI)

    assert network_server.post_uplink(None) == "ignored"


def test_frame_without_payload_is_not_a_fault(network_server, button):
    assert network_server.post_uplink(None, data="") == "recorded"


def test_retransmission_is_the_same_press(network_server, button, advance_time):
    network_server.post_uplink(PRESS, counter=0)
    advance_time(seconds=8)

    assert network_server.post_uplink(PRESS, counter=0) == "duplicate"


def test_late_webhook_retry_is_the_same_press(network_server, button, advance_time):
    body = network_server.build_uplink(PRESS)
    network_server.post_body(body)
    advance_time(minutes=15)

    assert network_server.post_body(body) == "duplicate"


@pytest.mark.parametrize("frame", [{"counter": 8}, {"address": "260B9999"}])
def test_next_frame_or_rejoin_is_a_new_press(network_server, button, frame):
    network_server.post_uplink(PRESS)

    assert network_server.post_uplink(PRESS, **frame) == "press"


def test_counter_reused_after_a_restart_is_a_new_press(network_server, button, advance_time):
    network_server.post_uplink(PRESS, counter=0)
    advance_time(minutes=2)

    assert network_server.post_uplink(PRESS, counter=0) == "press"


@pytest.mark.parametrize(
    ("message_type", "outcome"), [("join_accept", "recorded"), ("downlink_ack", "ignored")]
)
def test_other_things_stack_messages_are_accepted(gateway, button, message_type, outcome):
    body = build_things_stack_uplink(PRESS)
    body[message_type] = body.pop("uplink_message")

    assert gateway.post("/ingest/things-stack", body).json["outcome"] == outcome


def test_things_stack_message_path_is_accepted(gateway, button):
    response = gateway.post("/ingest/things-stack/uplinks", build_things_stack_uplink(PRESS))

    assert response.json["outcome"] == "press"


def test_things_stack_device_without_dev_eui_matches_by_device_id(gateway, admin, patient):
    add_device(admin, patient, externalId="Bedroom-Button")
    body = build_things_stack_uplink(PRESS)
    del body["end_device_ids"]["dev_eui"]

    assert gateway.post("/ingest/things-stack", body).json["outcome"] == "press"


@pytest.mark.parametrize("event", ["join", "ack", "txack", "log", "location", "integration", "new"])
def test_other_chirpstack_events_are_not_presses(gateway, button, database, event):
    response = gateway.post(f"/ingest/chirpstack?event={event}", build_chirpstack_uplink(PRESS))

    assert (response.status_code, count_presses(database)) == (200, 0)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, 88), ({"batteryLevelUnavailable": True}, None), ({"externalPowerSource": True}, None)],
)
def test_chirpstack_status_reports_a_real_battery(gateway, button, admin, fields, expected):
    body = build_chirpstack_event(margin=10, batteryLevel=88.3, **fields)

    gateway.post("/ingest/chirpstack?event=status", body)

    assert fetch_device(admin, button)["batteryPercent"] == expected


def test_chirpstack_codec_error_and_its_uplink_are_one_fault(gateway, button, admin, database):
    log = build_chirpstack_event(level="ERROR", code="UPLINK_CODEC")

    assert gateway.post("/ingest/chirpstack?event=log", log).json["outcome"] == "fault"
    gateway.post("/ingest/chirpstack?event=up", build_chirpstack_uplink(None))

    assert len(list_pushes(database, admin, "notice")) == 1


def test_chirpstack_protobuf_is_refused(gateway):
    response = gateway.post(
        "/ingest/chirpstack?event=up", data=b"\x0a\x24\x9f", content_type="application/octet-stream"
    )

    assert get_error(response) == (422, "invalid_input")
    assert "JSON" in response.json["fields"]["json"][0]
