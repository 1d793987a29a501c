from kinbell.devices.models import GatewayKey
from tests.support.clients import get_error
from tests.support.devices import Gateway

BUTTON = {"externalId": "A1"}


def test_secret_is_neither_listed_nor_stored(admin, database):
    secret = Gateway(admin).token

    assert secret not in admin.get("/gateway-keys").text
    assert secret not in str(vars(database.fetch_one(GatewayKey)))


def test_list_shows_the_last_use(admin):
    gateway = Gateway(admin)
    assert admin.get("/gateway-keys").json[0]["lastUsedAt"] is None

    gateway.press(BUTTON)

    assert admin.get("/gateway-keys").json[0]["lastUsedAt"]


def test_revoked_key_is_refused(admin):
    gateway = Gateway(admin)

    admin.delete(f"/gateway-keys/{gateway.key_id}")

    assert get_error(gateway.press(BUTTON)) == (401, "unauthorized")


def test_key_survives_a_change_of_the_secret_key(admin, app, monkeypatch):
    gateway = Gateway(admin)

    monkeypatch.setitem(app.config, "SECRET_KEY", "r" * 32)

    assert gateway.press(BUTTON).status_code == 200


def test_key_cannot_read_the_group(admin):
    assert get_error(Gateway(admin).get("/devices")) == (401, "unauthorized")


def test_another_group_cannot_revoke_a_key(admin, other_group):
    response = other_group.admin.delete(f"/gateway-keys/{Gateway(admin).key_id}")

    assert get_error(response) == (404, "not_found")


def test_only_an_admin_creates_a_key(staff):
    assert get_error(staff.post("/gateway-keys", {"label": "Hall"})) == (403, "forbidden")
