import json
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from kinbell.push.gateway import OutboxPushGateway
from kinbell.push.messages import PushMessage
from kinbell.transactions import run_after_commit


class FakePushGateway(OutboxPushGateway):
    """Appends each committed send to a JSON Lines file. Devices still receive it by stream."""

    def __init__(self, log_path: Path) -> None:
        self._log_path = log_path
        log_path.touch()

    def send(self, group_id: UUID, member_ids: Sequence[UUID], message: PushMessage) -> None:
        super().send(group_id, member_ids, message)
        run_after_commit(lambda: self._record_send(member_ids, message))

    def _record_send(self, member_ids: Sequence[UUID], message: PushMessage) -> None:
        record = {"memberIds": list(map(str, member_ids)), "payload": message.payload}
        with self._log_path.open("a") as log:
            log.write(json.dumps(record) + "\n")
