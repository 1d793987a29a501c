"""Webhook bodies with the structure that the LoRaWAN network servers document."""

from uuid import uuid4

from kinbell.clock import get_current_time

DEV_EUI = "24E124535B31AB01"


def format_nanosecond_time(offset):
    return get_current_time().strftime("%Y-%m-%dT%H:%M:%S.%f") + "000" + offset


def omit_empty_fields(fields):
    return {name: value for name, value in fields.items() if value}


def build_things_stack_uplink(decoded, counter=7, address="260B1C4D", data="/y4B"):
    return {
        "end_device_ids": {
            "device_id": "bedroom-button",
            "application_ids": {"application_id": "maple"},
            "dev_eui": DEV_EUI,
            "dev_addr": address,
        },
        "correlation_ids": [f"gs:uplink:{uuid4().hex}"],
        "received_at": format_nanosecond_time("Z"),
        "uplink_message": omit_empty_fields(
            {
                "f_port": 85,
                "f_cnt": counter,
                "frm_payload": data,
                "decoded_payload": decoded,
                "rx_metadata": [{"rssi": -71, "snr": 9.2}],
            }
        ),
    }


def build_chirpstack_event(**fields):
    return {
        "deduplicationId": str(uuid4()),
        "time": format_nanosecond_time("+00:00"),
        "deviceInfo": {"deviceName": "Bedroom button", "devEui": DEV_EUI.lower(), "tags": {}},
        **omit_empty_fields(fields),
    }


def build_chirpstack_uplink(decoded, counter=7, address="260B1C4D", data="/y4B"):
    return build_chirpstack_event(
        devAddr=address.lower(),
        fCnt=counter,
        fPort=85,
        data=data,
        object=convert_integers_to_floats(decoded),
        rxInfo=[{"rssi": -71, "snr": 9.2}],
    )


def convert_integers_to_floats(value):
    if isinstance(value, dict):
        return {name: convert_integers_to_floats(item) for name, item in value.items()}
    return float(value) if type(value) is int else value


class NetworkServer:
    def __init__(self, gateway, path, build_uplink):
        self.gateway = gateway
        self.path = path
        self.build_uplink = build_uplink

    def post_body(self, body):
        """Return the outcome of a webhook that is expected to be accepted."""
        response = self.gateway.post(self.path, body)
        assert response.status_code == 200, response.json
        return response.json["outcome"]

    def post_uplink(self, decoded, **frame):
        return self.post_body(self.build_uplink(decoded, **frame))
