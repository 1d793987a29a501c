import pytest

from tests.support.devices import Gateway, add_device
from tests.support.uplinks import (
    DEV_EUI,
    NetworkServer,
    build_chirpstack_uplink,
    build_things_stack_uplink,
)

NETWORK_SERVERS = {
    "things-stack": ("/ingest/things-stack", build_things_stack_uplink),
    "chirpstack": ("/ingest/chirpstack?event=up", build_chirpstack_uplink),
}


@pytest.fixture
def gateway(admin):
    return Gateway(admin)


@pytest.fixture
def button(admin, patient):
    return add_device(admin, patient, externalId=DEV_EUI)


@pytest.fixture(params=NETWORK_SERVERS)
def network_server(request, gateway):
    return NetworkServer(gateway, *NETWORK_SERVERS[request.param])
