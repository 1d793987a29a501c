from functools import partial

import pytest

from tests.support.devices import Gateway, add_device


@pytest.fixture
def send_reading(admin, patient):
    return partial(Gateway(admin).send_reading, add_device(admin, patient, "vital"))
