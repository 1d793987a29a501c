from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from kinbell.devices.models import Device
from kinbell.devices.schemas import DeviceSchema
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.queries import get_group_record
from kinbell.groups.schemas import PatientRosterQuerySchema
from kinbell.paging import ROSTER_HEADERS, Headers
from kinbell.sensors import queries, service
from kinbell.sensors.models import Sensor, SensorBucket
from kinbell.sensors.schemas import (
    SensorBucketSchema,
    SensorSchema,
    SensorSummaryQuerySchema,
    SensorSummarySchema,
    SensorThresholdsSchema,
)

blueprint = Blueprint("sensors", __name__)


@blueprint.get("/sensors")
@require_access(Access.STAFF)
@blueprint.arguments(PatientRosterQuerySchema, location="query")
@blueprint.response(200, SensorSchema(many=True), headers=ROSTER_HEADERS)
def list_sensors(query: dict[str, Any], actor: Actor) -> tuple[Response, Headers]:
    """List the group's sensors with their latest readings, by patient name."""
    page = queries.list_sensors(actor.group_id, **query)
    return jsonify(service.serialize_sensors(page.items)), page.headers


@blueprint.get("/sensors/pending-devices")
@require_access(Access.STAFF)
@blueprint.arguments(PatientRosterQuerySchema, location="query")
@blueprint.response(200, DeviceSchema(many=True), headers=ROSTER_HEADERS)
def list_pending_devices(query: dict[str, Any], actor: Actor) -> tuple[list[Device], Headers]:
    """List the sensor devices that have not sent a reading yet."""
    page = queries.list_pending_devices(actor.group_id, **query)
    return page.items, page.headers


@blueprint.get("/sensors/summary")
@require_access(Access.STAFF)
@blueprint.arguments(SensorSummaryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SensorSummarySchema)
def get_sensor_summary(actor: Actor, stale_after_minutes: int) -> queries.SensorSummary:
    """Count the group's sensors by the state of their latest reading."""
    return queries.summarize_sensors(actor.group_id, stale_after_minutes)


@blueprint.get("/sensors/<uuid:sensor_id>")
@require_access(Access.STAFF)
@blueprint.response(200, SensorSchema)
def get_sensor(actor: Actor, sensor_id: UUID) -> Response:
    """Return one sensor with its latest reading."""
    [sensor] = service.serialize_sensors([get_group_record(Sensor, actor.group_id, sensor_id)])
    return jsonify(sensor)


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
