from kinbell.albums import schemas, snapshots, strokes
from kinbell.groups.access import Access
from kinbell.groups.commands import socket_command

socket_command("snapshot:share", schemas.SnapshotShareSchema)(snapshots.share_snapshot)
socket_command("snapshot:sync", schemas.SnapshotSyncSchema)(snapshots.synchronize_snapshot)
socket_command("snapshot:request", schemas.SnapshotRequestSchema, Access.STAFF)(
    snapshots.request_snapshot
)
socket_command("snapshot:close", schemas.SnapshotReferenceSchema, Access.STAFF)(
    snapshots.close_snapshot
)
socket_command("stroke", schemas.StrokeExtensionSchema)(strokes.extend_stroke)
socket_command("stroke:undo", schemas.StrokeReferenceSchema)(strokes.undo_stroke)
