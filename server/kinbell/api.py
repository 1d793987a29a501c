"""The HTTP API object: OpenAPI metadata and conversion of exceptions to responses."""

from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from flask.sessions import SessionInterface
from flask_smorest import Api
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, TooManyRequests

from kinbell.errors import ApiError, DatabaseUnavailableError, InvalidInputError, RateLimitError
from kinbell.extensions import is_press_request
from kinbell.priority import wait_for_urgent_work
from kinbell.request_bodies import SizeLimitedRequest, buffer_json_body, drain_refused_body

ErrorSchema = Schema.from_dict(
    {
        "code": fields.String(required=True),
        "message": fields.String(required=True),
        "fields": fields.Dict(keys=fields.String()),
    },
    name="ErrorBodySchema",
)


class KinbellApi(Api):
    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> Response:
        response = _build_error_response(_convert_http_exception(error))
        if isinstance(error, MethodNotAllowed):
            response.allow.update(error.valid_methods or [])
        return response


class NoSessionInterface(SessionInterface):
    """Clients send tokens, so no request needs to build a cookie serializer."""

    def open_session(self, *_args: object) -> None:
        return None


def create_api(app: Flask) -> Api:
    app.session_interface = NoSessionInterface()
    app.request_class = SizeLimitedRequest
    app.before_request(buffer_json_body)
    app.before_request(_postpone_routine_request)
    app.after_request(drain_refused_body)
    api = KinbellApi(
        app,
        spec_kwargs={
            "title": "Kinbell API",
            "version": "1.2.0",
            "openapi_version": "3.1.0",
            "security": [{"sessionToken": []}],
        },
    )
    for scheme_name in ("sessionToken", "gatewayKey"):
        api.spec.components.security_scheme(scheme_name, {"type": "http", "scheme": "bearer"})
    app.register_error_handler(ApiError, _build_error_response)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(RecursionError, _handle_recursion_error)
    return api


def _postpone_routine_request() -> None:
    # A closed app rings through its push stream, which reconnects after a database outage.
    if not is_press_request() and request.blueprint not in ("health", "push"):
        wait_for_urgent_work()


def _build_error_response(error: ApiError) -> Response:
    response = jsonify(error.to_dict())
    response.status_code = error.status
    return response


def _convert_http_exception(error: HTTPException) -> ApiError:
    if isinstance(error, TooManyRequests):
        return RateLimitError(error.description)
    # webargs attaches validation messages, grouped by request location.
    messages_by_location: dict[str, Any] = getattr(error, "data", {}).get("messages", {})
    for location, messages in messages_by_location.items():
        return InvalidInputError(messages if isinstance(messages, dict) else {location: messages})
    code = error.name.lower().replace(" ", "_")
    return ApiError(code, error.description or error.name, error.code or 500)


def _handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database operation failed: %s", error.orig)
    return _build_error_response(DatabaseUnavailableError())


def _handle_recursion_error(_error: RecursionError) -> Response:
    """Refuse a body whose nesting exceeds the JSON parser's recursion limit."""
    return _build_error_response(InvalidInputError({"json": ["Nested too deeply."]}))
