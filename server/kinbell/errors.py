"""The `{code, message}` error that routes and socket commands return."""

from typing import Any


class ApiError(Exception):
    """A refused request. The app chooses the user's wording by `code`."""

    def __init__(
        self, code: str, message: str, status: int = 409, fields: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = status
        self.fields = fields

    def to_dict(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "The session token is missing, invalid or revoked.", 401)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("forbidden", message, 403)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found.", 404)


class InvalidInputError(ApiError):
    """`fields` maps each invalid field name to its messages."""

    def __init__(self, fields: dict[str, Any]) -> None:
        field_names = ", ".join(map(str, fields))
        super().__init__("invalid_input", f"Invalid fields: {field_names}.", 422, fields)


class RateLimitError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__("rate_limited", f"The rate limit of {limit} is exceeded.", 429)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__("unavailable", "The database is unavailable. Retry the request.", 503)
