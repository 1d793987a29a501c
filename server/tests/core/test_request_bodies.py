"""A client that sends its body slowly must not occupy a database connection or a group lock."""

import json
from io import BytesIO
from uuid import uuid4

from kinbell.extensions import db


class ObservedBody(BytesIO):
    """A JSON body that records how many database connections are in use at each read."""

    def __init__(self, value):
        super().__init__(json.dumps(value).encode())
        self.connection_counts = set()

    def read(self, size=-1):
        self.record_connection_count()
        return super().read(size)

    def readinto(self, buffer):
        self.record_connection_count()
        return super().readinto(buffer)

    def record_connection_count(self):
        self.connection_counts.add(sum(engine.pool.checkedout() for engine in db.engines.values()))


def test_json_body_is_read_without_a_database_connection(patient):
    body = ObservedBody({"pressId": str(uuid4()), "label": "Pendant"})

    response = patient.post(
        "/bluetooth-button/presses", input_stream=body, content_type="application/json"
    )

    assert (response.status_code, body.connection_counts) == (204, {0})


def test_refused_body_is_drained_without_a_database_connection(admin):
    body = ObservedBody({})

    response = admin.post(f"/nurse-calls/{uuid4()}/acknowledge", input_stream=body)

    assert (response.status_code, body.connection_counts) == (404, {0})
