import re

import pytest

from tests.support.accounts import EMAIL, create_account_client, sign_up
from tests.support.clients import get_error


def receive_confirmation_url(mail_gateway):
    [message] = mail_gateway.receive_messages()
    return re.search(r"http\S+", message.body).group()


def test_new_account_has_no_member(anonymous):
    login = sign_up(anonymous).json

    assert login["account"]["email"] == EMAIL
    assert login["member"] is None


def test_confirmation_link_confirms_the_address(anonymous, mail_gateway):
    client = create_account_client(anonymous)

    anonymous.get(receive_confirmation_url(mail_gateway))

    assert client.get("/auth/me").json["account"]["isEmailConfirmed"] is True


def test_confirmation_link_expires(anonymous, mail_gateway, advance_time):
    client = create_account_client(anonymous)
    url = receive_confirmation_url(mail_gateway)

    advance_time(days=8)

    assert "expired" in anonymous.get(url).text
    assert client.get("/auth/me").json["account"]["isEmailConfirmed"] is False


def test_resent_confirmation_mail_uses_the_current_language(anonymous, mail_gateway):
    client = create_account_client(anonymous)
    mail_gateway.receive_messages()
    client.patch("/auth/me", {"language": "ja"})

    client.post("/auth/confirmation-mail")

    [message] = mail_gateway.receive_messages()
    assert "メールアドレスの確認" in message.subject


def test_address_is_unique_in_any_letter_case(anonymous):
    sign_up(anonymous)

    assert get_error(sign_up(anonymous, email=EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "dana"),
        ("password", "short"),
        ("password", "lone surrogate \ud800"),
        ("displayName", "   "),
        ("displayName", "Dana\x00"),
        ("displayName", "D" * 61),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(anonymous, field, value):
    response = sign_up(anonymous, **{field: value})

    assert list(response.json["fields"]) == [field]
