from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, require_access
from kinbell.messages import service
from kinbell.messages.models import Message
from kinbell.messages.schemas import (
    MessageCreationSchema,
    MessagePageSchema,
    MessageQuerySchema,
    MessageSchema,
)
from kinbell.paging import Page

blueprint = Blueprint("messages", __name__)


@blueprint.get("/messages")
@require_access(Access.MEMBER)
@blueprint.arguments(MessageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(query: dict[str, Any], actor: Actor) -> Page[Message]:
    """List messages, latest `showUntil` first. A patient receives only their own unexpired ones."""
    return service.list_messages(actor, **query)


@blueprint.post("/messages")
@require_access(Access.STAFF)
@blueprint.arguments(MessageCreationSchema)
@blueprint.response(201, MessageSchema)
def create_message(message: dict[str, Any], actor: Actor) -> Message:
    """Show a message, a video or both on a patient's home screen until `showUntil`."""
    return service.create_message(actor, **message)


@blueprint.delete("/messages/<uuid:message_id>")
@require_access(Access.STAFF)
@blueprint.response(204)
def remove_message(actor: Actor, message_id: UUID) -> None:
    """Delete a message and its video."""
    service.remove_message(actor.group_id, message_id)
