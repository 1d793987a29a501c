from typing import Any

from kinbell.errors import ApiError
from kinbell.extensions import socketio


@socketio.on("*")
def refuse_unknown_event(*_arguments: Any) -> dict[str, Any]:
    return {"error": ApiError("unknown_event", "The event name has no handler.", 404).to_dict()}
