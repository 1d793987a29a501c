"""Connected devices that make calls. A call is the JSON of an event or an acknowledgement."""

from uuid import UUID, uuid4

from kinbell.calls.transitions import CallEvent
from kinbell.groups.models import Member


class Device:
    def __init__(self, client):
        self.client = client
        self.member_id = client.member_id
        self.session_id = client.session_id
        self.connect()

    def connect(self):
        self.socket = self.client.connect_socket()

    def disconnect(self):
        self.socket.disconnect()

    def run_command(self, event, call, **fields):
        return self.socket.run_command(event, {"callId": call["id"], **fields})

    def get_error_code(self, event, call, **fields):
        """Send a command that is expected to be refused."""
        return self.socket.send_command(event, {"callId": call["id"], **fields})["error"]["code"]

    def invite(self, *callees):
        callee_ids = [callee.member_id for callee in callees]
        return self.run_command("call:invite", build_new_call(), calleeIds=callee_ids)

    def add_party(self, call, callee):
        return self.run_command("call:add", call, memberId=callee.member_id)

    def answer(self, call):
        return self.run_command("call:answer", call)

    def reject(self, call):
        return self.run_command("call:reject", call)

    def end(self, call):
        return self.run_command("call:end", call)

    def hold(self, call):
        return self.run_command("call:hold", call, isHeld=True)

    def resume(self, call):
        return self.run_command("call:hold", call, isHeld=False)

    def report_connected(self, call, is_connected=True):
        return self.run_command("call:connection", call, isMediaConnected=is_connected)

    def receive_calls(self):
        """Return and consume the call events received so far, oldest first."""
        return self.socket.receive_events(*CallEvent)

    def receive_latest(self, call):
        """Return the newest version of `call`, and consume the events of all calls."""
        return [event for event in self.receive_calls() if event["id"] == call["id"]][-1]

    def receive_state(self):
        return self.socket.receive_events("call:state")[-1]


def get_member_row(database, device):
    return database.fetch_one(Member, id=UUID(device.member_id))


def connect_device(client):
    return Device(client)


def build_new_call():
    return {"id": str(uuid4())}


def establish_call(caller, *callees):
    """Return a call that every callee has answered, with all media connected."""
    call = caller.invite(*callees)
    for callee in callees:
        callee.answer(call)
    return connect_media(call, caller, *callees)


def connect_media(call, *devices):
    for device in devices:
        call = device.report_connected(call)
    return call


def get_participant(call, device):
    [participant] = [leg for leg in call["participants"] if leg["memberId"] == device.member_id]
    return participant


def get_outcome(call):
    return call["state"], call["endReason"]
