from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.devices import gateway_keys, queries, reassignment, service, unknown_devices
from kinbell.devices.models import Device, GatewayKey, UnknownDevice
from kinbell.devices.schemas import (
    DeviceCreationSchema,
    DeviceSchema,
    DeviceSummarySchema,
    DeviceUpdateSchema,
    GatewayKeyCreationSchema,
    GatewayKeySchema,
    IssuedGatewayKeySchema,
    UnknownDeviceSchema,
)
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.queries import get_group_record
from kinbell.groups.schemas import PatientRosterQuerySchema
from kinbell.paging import ROSTER_HEADERS, Headers

blueprint = Blueprint("devices", __name__)


@blueprint.get("/devices")
@require_access(Access.STAFF)
@blueprint.arguments(PatientRosterQuerySchema, location="query")
@blueprint.response(200, DeviceSchema(many=True), headers=ROSTER_HEADERS)
def list_devices(query: dict[str, Any], actor: Actor) -> tuple[list[Device], Headers]:
    """List the group's buttons, sensors and TVs by patient name."""
    page = queries.list_devices(actor.group_id, **query)
    return page.items, page.headers


@blueprint.get("/devices/summary")
@require_access(Access.STAFF)
@blueprint.response(200, DeviceSummarySchema)
def get_device_summary(actor: Actor) -> queries.DeviceSummary:
    """Count the group's devices, and report how far the setup of a first button has come."""
    return queries.summarize_devices(actor.group_id)


@blueprint.get("/devices/<uuid:device_id>")
@require_access(Access.STAFF)
@blueprint.response(200, DeviceSchema)
def get_device(actor: Actor, device_id: UUID) -> Device:
    """Return one device."""
    return get_group_record(Device, actor.group_id, device_id)


@blueprint.post("/devices")
@require_access(Access.ADMIN)
@blueprint.arguments(DeviceCreationSchema)
@blueprint.response(201, DeviceSchema)
def create_device(body: dict[str, Any], actor: Actor) -> Device:
    """Map a button or sensor to a patient."""
    return service.create_device(actor.group_id, body)


@blueprint.patch("/devices/<uuid:device_id>")
@require_access(Access.ADMIN)
@blueprint.arguments(DeviceUpdateSchema)
@blueprint.response(200, DeviceSchema)
def update_device(body: dict[str, Any], actor: Actor, device_id: UUID) -> Device:
    """Change a device's label, id, profile or silence timeout."""
    return service.update_device(actor.group_id, device_id, body)


@blueprint.post("/devices/<uuid:device_id>/reassignment/<uuid:patient_id>")
@require_access(Access.ADMIN)
@blueprint.response(200, DeviceSchema)
def reassign_device(actor: Actor, device_id: UUID, patient_id: UUID) -> Device:
    """Move a button or sensor to another patient. It gets a new id and loses its readings."""
    return reassignment.reassign_device(actor.group_id, device_id, patient_id)


@blueprint.delete("/devices/<uuid:device_id>")
@require_access(Access.ADMIN)
@blueprint.response(204)
def remove_device(actor: Actor, device_id: UUID) -> None:
    """Delete a device and its readings."""
    service.remove_device(actor.group_id, device_id)


@blueprint.put("/devices/<uuid:device_id>/test-mode")
@require_access(Access.ADMIN)
@blueprint.response(200, DeviceSchema)
def start_test_mode(actor: Actor, device_id: UUID) -> Device:
    """Treat this button's next press within 60 seconds as a test."""
    return service.start_test_mode(actor.group_id, device_id)


@blueprint.delete("/devices/<uuid:device_id>/test-mode")
@require_access(Access.ADMIN)
@blueprint.response(204)
def stop_test_mode(actor: Actor, device_id: UUID) -> None:
    """End test mode early."""
    service.stop_test_mode(actor.group_id, device_id)


@blueprint.get("/unknown-devices")
@require_access(Access.ADMIN)
@blueprint.response(200, UnknownDeviceSchema(many=True))
def list_unknown_devices(actor: Actor) -> Sequence[UnknownDevice]:
    """List unmapped devices that the group's gateways heard in the last hour."""
    return unknown_devices.list_unknown_devices(actor.group_id)


@blueprint.get("/gateway-keys")
@require_access(Access.ADMIN)
@blueprint.response(200, GatewayKeySchema(many=True))
def list_gateway_keys(actor: Actor) -> Sequence[GatewayKey]:
    """List the group's gateway keys, without their secrets."""
    return gateway_keys.list_gateway_keys(actor.group_id)


@blueprint.post("/gateway-keys")
@require_access(Access.ADMIN)
@blueprint.arguments(GatewayKeyCreationSchema, as_kwargs=True)
@blueprint.response(201, IssuedGatewayKeySchema)
def create_gateway_key(actor: Actor, label: str) -> gateway_keys.IssuedGatewayKey:
    """Create a gateway key. Only this response contains its secret."""
    return gateway_keys.create_gateway_key(actor.group_id, label)


@blueprint.delete("/gateway-keys/<uuid:key_id>")
@require_access(Access.ADMIN)
@blueprint.response(204)
def revoke_gateway_key(actor: Actor, key_id: UUID) -> None:
    """Revoke a gateway key."""
    gateway_keys.revoke_gateway_key(actor.group_id, key_id)
