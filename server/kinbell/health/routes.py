from flask_smorest import Blueprint

from kinbell.errors import ApiError
from kinbell.health import service

blueprint = Blueprint("health", __name__)


@blueprint.get("/health/live")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_liveness() -> None:
    """Reply unless this web worker is frozen. It can hold a press while the database hangs."""


@blueprint.get("/health/ready")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_readiness() -> None:
    """Fail if this web worker cannot store a press and ring staff."""
    _require_checks(service.check_readiness())


@blueprint.get("/health/worker")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_worker() -> None:
    """Fail if Celery has stalled. Presses still ring, so this is separate from readiness."""
    _require_checks(service.check_worker())


def _require_checks(results: dict[str, bool]) -> None:
    failed_names = [name for name, has_passed in results.items() if not has_passed]
    if failed_names:
        raise ApiError("unavailable", f"Failed checks: {', '.join(failed_names)}.", 503)
