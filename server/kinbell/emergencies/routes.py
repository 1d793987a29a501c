from uuid import UUID

from flask_smorest import Blueprint

from kinbell.emergencies import bluetooth
from kinbell.emergencies.schemas import BluetoothButtonSchema, BluetoothPressSchema
from kinbell.groups.access import Access, Actor, require_access
from kinbell.pools import use_press_pool

blueprint = Blueprint("emergencies", __name__)
blueprint.before_request(use_press_pool)


@blueprint.put("/bluetooth-button")
@require_access(Access.PATIENT)
@blueprint.arguments(BluetoothButtonSchema, as_kwargs=True)
@blueprint.response(204)
def register_bluetooth_button(actor: Actor, label: str) -> None:
    """List the button that is paired with this device among the group's devices."""
    bluetooth.register_button(actor, label)


@blueprint.delete("/bluetooth-button")
@require_access(Access.PATIENT)
@blueprint.response(204)
def unregister_bluetooth_button(actor: Actor) -> None:
    """Remove this device's button from the group's devices."""
    bluetooth.unregister_button(actor)


@blueprint.post("/bluetooth-button/presses")
@require_access(Access.PATIENT)
@blueprint.arguments(BluetoothPressSchema, as_kwargs=True)
@blueprint.response(204)
def record_bluetooth_press(actor: Actor, press_id: UUID, label: str, delay_seconds: int) -> None:
    """Raise an emergency. A request that repeats a `pressId` changes nothing."""
    bluetooth.record_press(actor, press_id, label, delay_seconds)
