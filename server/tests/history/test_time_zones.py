from zoneinfo import available_timezones


def test_time_zone_has_its_current_offset(admin, move_to):
    move_to("2026-07-01T12:00Z")

    assert {"name": "America/New_York", "utcOffsetMinutes": -240} in admin.get("/time-zones").json


def test_every_listed_time_zone_is_valid(admin):
    assert {zone["name"] for zone in admin.get("/time-zones").json} <= available_timezones()
