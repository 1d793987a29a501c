import pytest

from tests.support.clients import get_error


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param("{not json", (422, "invalid_input"), id="malformed"),
        pytest.param("[1]", (422, "invalid_input"), id="array"),
        pytest.param("[" * 100_000, (422, "invalid_input"), id="deeply nested"),
        pytest.param(" " * 300_000, (413, "request_entity_too_large"), id="oversized"),
    ],
)
def test_invalid_body_gets_a_json_error(admin, body, expected_error):
    response = admin.patch("/group", data=body, content_type="application/json")

    assert get_error(response) == expected_error


def test_validation_error_names_the_field(admin):
    response = admin.patch("/group", {"timeZone": "Mars/Olympus"})

    assert list(response.json["fields"]) == ["timeZone"]


def test_unknown_path_gets_a_json_error(anonymous):
    assert get_error(anonymous.get("/unknown")) == (404, "not_found")
