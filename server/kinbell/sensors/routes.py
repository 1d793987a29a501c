from collections.abc import Sequence
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, require_access
from kinbell.sensors import service
from kinbell.sensors.models import SensorBucket
from kinbell.sensors.schemas import SensorBucketSchema, SensorSchema, SensorThresholdsSchema

blueprint = Blueprint("sensors", __name__)


@blueprint.get("/sensors")
@require_access(Access.STAFF)
@blueprint.response(200, SensorSchema(many=True))
def list_sensors(actor: Actor) -> Response:
    """List the group's sensors with their latest readings."""
    return jsonify(service.serialize_sensors(service.list_sensors(actor.group_id)))


@blueprint.get("/sensors/<uuid:sensor_id>/series")
@require_access(Access.STAFF)
@blueprint.response(200, SensorBucketSchema(many=True))
def get_sensor_series(actor: Actor, sensor_id: UUID) -> Sequence[SensorBucket]:
    """Return the last 24 hours in 15-minute buckets. A bucket without readings is omitted."""
    return service.list_chart_buckets(actor.group_id, sensor_id)


@blueprint.put("/sensors/<uuid:sensor_id>/thresholds")
@require_access(Access.STAFF)
@blueprint.arguments(SensorThresholdsSchema)
@blueprint.response(204)
def set_sensor_thresholds(body: dict[str, float | None], actor: Actor, sensor_id: UUID) -> None:
    """Replace a sensor's thresholds, and compare its latest value with them."""
    service.set_thresholds(actor.group_id, sensor_id, **body)
