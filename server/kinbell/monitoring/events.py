from kinbell.groups.access import Access
from kinbell.groups.commands import socket_command
from kinbell.monitoring import service
from kinbell.monitoring.camera_settings import set_camera_mode
from kinbell.monitoring.schemas import (
    CameraModeSchema,
    LiveViewStartSchema,
    RecordingStartSchema,
    StreamCommandSchema,
    StreamSignalSchema,
    StreamStopSchema,
)

socket_command("monitor:start", LiveViewStartSchema, Access.STAFF)(service.start_live_view)
socket_command("monitor:stop", StreamStopSchema)(service.stop_own_stream)
socket_command("monitor:signal", StreamSignalSchema)(service.relay_signal)
socket_command("monitor:cameraMode", CameraModeSchema, Access.STAFF)(set_camera_mode)
socket_command("record:start", RecordingStartSchema, Access.STAFF)(service.start_recording)
socket_command("record:stop", StreamCommandSchema, Access.STAFF)(service.stop_recording)
