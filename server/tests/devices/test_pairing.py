from tests.support.devices import Gateway, add_device

NEW_BUTTON = {"externalId": "new-1"}


def list_offered_ids(admin):
    return [device["externalId"] for device in admin.get("/unknown-devices").json]


def test_pressed_device_is_offered_before_later_heartbeats(admin):
    gateway = Gateway(admin)
    gateway.press(NEW_BUTTON)
    gateway.send_event(NEW_BUTTON, event="release")
    for index in range(12):
        gateway.send_event({"externalId": f"sensor-{index}"}, event="heartbeat")

    offered_ids = list_offered_ids(admin)
    assert (offered_ids[0], len(offered_ids)) == ("NEW-1", 10)


def test_added_device_is_no_longer_offered(admin, patient):
    Gateway(admin).press(NEW_BUTTON)

    add_device(admin, patient, **NEW_BUTTON)

    assert list_offered_ids(admin) == []


def test_offer_expires_after_an_hour(admin, advance_time):
    Gateway(admin).press(NEW_BUTTON)

    advance_time(hours=1)

    assert list_offered_ids(admin) == []


def test_another_groups_device_is_not_offered(admin, other_group):
    Gateway(other_group.admin).press(NEW_BUTTON)

    assert list_offered_ids(admin) == []


def test_pairing_press_counts_as_the_last_signal(admin, patient):
    Gateway(admin).press(NEW_BUTTON)
    [offer] = admin.get("/unknown-devices").json

    assert add_device(admin, patient, **NEW_BUTTON)["lastSeenAt"] == offer["lastSeenAt"]
