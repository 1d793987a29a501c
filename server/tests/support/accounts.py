"""Account requests, as the app sends them."""

from tests.support.clients import Client
from tests.support.groups import DEVICE, PASSWORD
from tests.support.mail import extract_code

EMAIL = "dana@example.com"
NEW_PASSWORD = "a new password"


def sign_up(anonymous, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Dana Park", "device": DEVICE}
    return anonymous.post("/auth/signup", json={**body, **overrides})


def create_account_client(anonymous, email=EMAIL):
    return Client(anonymous.application, sign_up(anonymous, email=email).json["token"], email=email)


def log_in(anonymous, email=EMAIL, password=PASSWORD):
    body = {"email": email, "password": password, "device": DEVICE}
    return anonymous.post("/auth/login", json=body)


def log_in_with_code(anonymous, code):
    return anonymous.post("/auth/login", json={"code": code, "device": DEVICE})


def request_reset_code(anonymous, email, mail_gateway):
    anonymous.post("/auth/reset-codes", json={"email": email})
    [message] = mail_gateway.receive_messages()
    return extract_code(message)


def reset_password(anonymous, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, "device": DEVICE}
    return anonymous.post("/auth/password-reset", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/auth/password", body)
