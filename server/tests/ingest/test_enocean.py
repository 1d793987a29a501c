import pytest

from kinbell.clock import get_current_time
from kinbell.ingest.formats.esp3 import compute_crc8
from tests.support.clients import get_error
from tests.support.devices import add_device, count_presses, fetch_sensor

SENDER = "002e5c72"


def build_frame(packet_type, data, optional_data=""):
    body = bytes.fromhex(data + optional_data)
    header = bytes([0, len(data) // 2, len(optional_data) // 2, packet_type])
    frame = bytes([0x55, *header, compute_crc8(header), *body, compute_crc8(body)])
    return {"frame": frame.hex(" ")}


def build_erp1_message(rorg, data, hop_count=0):
    return build_frame(1, f"{rorg}{data}{SENDER}3{hop_count}", "01ffffffff4a00")


def build_erp2_message(rorg, data, hop_count=0):
    telegram_type = {"f6": 0, "a5": 2, "d2": 4, "d4": 5}[rorg]
    header = f"3{telegram_type}{hop_count}0" if hop_count else f"2{telegram_type}"
    telegram = f"{header}{SENDER}{data}"
    return build_frame(10, f"{telegram}{compute_crc8(bytes.fromhex(telegram)):02x}", "012d")


def build_connector_message(rorg, data, hop_count=0):
    timestamp = str(get_current_time().timestamp())
    return {
        "sensor": {"id": SENDER},
        "telemetry": {"data": []},
        "raw": {
            "data": rorg + data,
            "sender": SENDER,
            "status": f"3{hop_count}",
            "timestamp": timestamp,
        },
    }


def build_over_ip_message(rorg, data, hop_count=0, **fields):
    return {
        "telegram": {
            "deviceId": SENDER.upper(),
            "timestamp": get_current_time().strftime("%Y-%m-%dT%H:%M:%S.%f%z"),
            "direction": "from",
            "telegramInfo": {"data": data.upper(), "status": hop_count, "rorg": rorg.upper()},
            **fields,
        }
    }


@pytest.fixture(
    params=[build_erp1_message, build_erp2_message, build_connector_message, build_over_ip_message]
)
def build_message(request):
    return request.param


@pytest.fixture
def add_sender(admin, patient):
    def add_sender(profile, device_type="pushButton"):
        return add_device(admin, patient, device_type, externalId=SENDER, enoceanProfile=profile)

    return add_sender


def post_message(gateway, body):
    response = gateway.post("/ingest/enocean", body)
    assert response.json.get("ignoredFields") == {}, response.json
    return response.json["outcome"]


def test_crc8_matches_the_standard_check_value():
    assert compute_crc8(b"123456789") == 0xF4


def test_click_alarms_once(gateway, add_sender, build_message, database, advance_time):
    add_sender("F6-02-01")

    post_message(gateway, build_message("f6", "30"))
    advance_time(seconds=3)
    post_message(gateway, build_message("f6", "00"))

    assert count_presses(database) == 1


def test_repeater_copy_is_the_same_press(gateway, add_sender, build_message, advance_time):
    add_sender("F6-02-01")
    post_message(gateway, build_message("f6", "30"))

    assert post_message(gateway, build_message("f6", "30", hop_count=1)) == "duplicate"


def test_press_heard_only_by_a_repeater_alarms(gateway, add_sender, build_message):
    add_sender("F6-02-01")

    assert post_message(gateway, build_message("f6", "30", hop_count=2)) == "press"


@pytest.mark.parametrize(
    ("profile", "data", "outcome"),
    [
        ("F6-01-01", "10", "press"),
        ("F6-01-01", "00", "recorded"),
        *[("F6-02-01", data, "press") for data in ("10", "30", "50", "70")],
        *[("F6-02-02", data, "press") for data in ("10", "30", "50", "70")],
        ("F6-02-02", "00", "recorded"),
        ("F6-02-04", "84", "press"),
        ("F6-02-04", "00", "recorded"),
        (None, "10", "press"),
        (None, "84", "press"),
        ("F6-02-01", "84", "fault"),
    ],
)
def test_switch_profiles(gateway, add_sender, profile, data, outcome):
    add_sender(profile)

    assert post_message(gateway, build_erp1_message("f6", data)) == outcome


@pytest.mark.parametrize(
    ("profile", "data", "kind", "value"),
    [
        ("A5-07-01", "00008008", "motion", 1),
        ("A5-07-01", "00007f08", "motion", 0),
        ("A5-07-02", "b4000088", "motion", 1),
        ("A5-07-02", "b400ff08", "motion", 0),
        ("A5-07-03", "b41f4088", "motion", 1),
        ("A5-09-04", "5a52700e", "co2", 820),
        ("A5-09-08", "00006608", "co2", 800),
        ("A5-09-09", "0000ff08", "co2", 2000),
    ],
)
def test_sensor_profiles(gateway, add_sender, admin, profile, data, kind, value):
    add_sender(profile, kind)

    post_message(gateway, build_erp1_message("a5", data))

    sensor = fetch_sensor(admin)
    assert (sensor["kind"], sensor["value"]) == (kind, value)


def test_each_format_carries_readings(gateway, add_sender, build_message, admin):
    add_sender("A5-09-04", "co2")

    post_message(gateway, build_message("a5", "5a52700e"))

    assert fetch_sensor(admin)["value"] == 820


@pytest.mark.parametrize(("rorg", "data"), [("a5", "24200b80"), ("d4", "a0ff0b000409a5")])
def test_teach_in_is_neither_press_nor_reading(
    gateway, add_sender, build_message, admin, rorg, data
):
    add_sender("A5-09-04", "co2")

    assert post_message(gateway, build_message(rorg, data)) == "recorded"
    assert admin.get("/sensors").json == []


def test_unsupported_button_telegram_raises_a_fault(gateway, add_sender, build_message):
    add_sender(None)

    assert post_message(gateway, build_message("d2", "6401")) == "fault"


@pytest.mark.parametrize("key", ["buttonA0", "buttonAI", "buttonB0", "buttonBI", "multipleButtons"])
@pytest.mark.parametrize(("value", "outcome"), [("pressed", "press"), ("released", "recorded")])
def test_rocker_functions_need_no_raw_data(gateway, add_sender, key, value, outcome):
    add_sender(None)
    body = build_over_ip_message("", "", telegramInfo={}, functions=[{"key": key, "value": value}])

    assert post_message(gateway, body) == outcome


@pytest.mark.parametrize(("learn", "expected"), [("notPressed", [627]), ("pressed", [])])
def test_co2_decoded_by_the_connector_needs_no_profile(gateway, add_sender, admin, learn, expected):
    add_sender(None, "co2")
    data = [{"key": "co2", "value": "627.45", "unit": "ppm"}, {"key": "learn", "value": learn}]

    post_message(gateway, {"sensor": {"id": SENDER}, "telemetry": {"data": data}})

    assert [sensor["value"] for sensor in admin.get("/sensors").json] == expected


def test_telegram_sent_to_a_device_is_ignored(gateway, add_sender):
    add_sender(None)

    assert post_message(gateway, build_over_ip_message("f6", "30", direction="to")) == "ignored"


def test_receiver_response_packet_is_ignored(gateway):
    assert post_message(gateway, build_frame(2, "00")) == "ignored"


@pytest.mark.parametrize(
    "frame",
    [
        "55",
        "not hexadecimal",
        build_erp1_message("f6", "30")["frame"][:-3],
        build_erp1_message("f6", "30")["frame"].replace("2e", "2f"),
        build_frame(1, "f630")["frame"],
        build_frame(10, f"e0{SENDER}8400")["frame"],
    ],
)
def test_corrupt_frame_is_refused(gateway, frame):
    assert get_error(gateway.post("/ingest/enocean", {"frame": frame})) == (422, "invalid_input")
