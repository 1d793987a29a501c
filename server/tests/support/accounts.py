"""Account requests, as the app sends them."""

from tests.support.clients import Client
from tests.support.groups import DEVICE, PASSWORD

EMAIL = "dana@example.com"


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
