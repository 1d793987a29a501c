"""Generated sequences of commands, timeouts and disconnects, checked against the stored state."""

from datetime import timedelta
from uuid import UUID

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from kinbell.calls.models import Call
from kinbell.clock import get_current_time
from kinbell.groups.models import Member
from tests.support.calls import build_new_call, connect_device, establish_call
from tests.support.groups import GroupBuilder
from tests.support.push import register_push

EXPECTED_ERROR_CODES = {
    "already_answered",
    "already_in_call",
    "call_full",
    "forbidden",
    "invalid_input",
    "not_answered",
    "not_in_call",
    "too_many_calls",
}


class CallMachine(RuleBasedStateMachine):
    def __init__(self, app, database, advance_time):
        super().__init__()
        self.database = database
        self.advance_time = advance_time
        group = GroupBuilder(app)
        staff = [group.admin, group.add_staff(), group.add_staff()]
        patients = [group.add_patient(), group.add_patient()]
        register_push(staff[1])
        self.patient_ids = {patient.member_id for patient in patients}
        clients = [*staff, *patients, group.add_session(group.admin.member_id)]
        self.devices = [connect_device(client) for client in clients]

    def teardown(self):
        for device in self.online_devices:
            device.disconnect()
        self.database.delete_all_rows()

    def load_state(self):
        self.online_devices = [device for device in self.devices if device.socket.is_connected()]
        self.members = self.database.fetch_all(Member)
        calls = self.database.fetch_all(Call, ended_at=None)
        self.calls = sorted(calls, key=lambda call: call.created_at)

    def list_device_calls(self, get_member_ids):
        return [
            (device, {"id": str(call.id)})
            for device in self.online_devices
            for call in self.calls
            if UUID(device.member_id) in get_member_ids(call)
        ]

    def list_ringing_devices(self):
        return self.list_device_calls(lambda call: call.ringing_member_ids)

    def list_joined_devices(self):
        return self.list_device_calls(lambda call: call.joined_member_ids)

    def list_holding_devices(self):
        return self.list_device_calls(
            lambda call: [leg.member_id for leg in call.participants if leg.is_holding]
        )

    def send_command(self, event, device, call, **fields):
        acknowledgement = device.socket.send_command(event, {"callId": call["id"], **fields})
        if "error" in acknowledgement:
            assert acknowledgement["error"]["code"] in EXPECTED_ERROR_CODES
        self.load_state()

    @initialize(starts_idle=st.booleans())
    def start_calls(self, starts_idle):
        """Start with a held call, a full call and a broadcast, which few runs would reach."""
        if not starts_idle:
            admin, caller, colleague, called_patient, calling_patient, _tablet = self.devices
            for callees in ([colleague], [called_patient, admin]):
                establish_call(caller, *callees)
                self.advance_time(milliseconds=1)
            calling_patient.invite()
        self.load_state()

    @precondition(lambda self: self.online_devices)
    @rule(data=st.data())
    def invite(self, data):
        # Distinct creation times give the calls a reproducible order.
        self.advance_time(milliseconds=1)
        caller = draw_element(data, self.online_devices)
        callee_count = 0 if caller.member_id in self.patient_ids else data.draw(st.integers(1, 2))
        callee_ids = [draw_element(data, self.devices).member_id for _ in range(callee_count)]
        self.send_command("call:invite", caller, build_new_call(), calleeIds=callee_ids)

    @precondition(list_ringing_devices)
    @rule(data=st.data(), does_media_fail=st.booleans())
    def answer(self, data, does_media_fail):
        self.send_command("call:answer", *draw_element(data, self.list_ringing_devices()))
        if not does_media_fail:
            for device, call in self.list_joined_devices():
                self.send_command("call:connection", device, call, isMediaConnected=True)

    @precondition(list_ringing_devices)
    @rule(data=st.data())
    def reject(self, data):
        self.send_command("call:reject", *draw_element(data, self.list_ringing_devices()))

    @precondition(list_joined_devices)
    @rule(data=st.data())
    def hold(self, data):
        self.send_command("call:hold", *draw_element(data, self.list_joined_devices()), isHeld=True)

    @precondition(list_holding_devices)
    @rule(data=st.data())
    def resume(self, data):
        device, call = draw_element(data, self.list_holding_devices())
        self.send_command("call:hold", device, call, isHeld=False)

    @precondition(list_joined_devices)
    @rule(data=st.data())
    def add_party(self, data):
        device, call = draw_element(data, self.list_joined_devices())
        invitee = draw_element(data, self.devices)
        self.send_command("call:add", device, call, memberId=invitee.member_id)

    @precondition(list_joined_devices)
    @rule(data=st.data())
    def end(self, data):
        self.send_command("call:end", *draw_element(data, self.list_joined_devices()))

    @precondition(lambda self: self.calls)
    @rule(seconds=st.sampled_from([5, 15, 30]))
    def advance_clock(self, seconds):
        self.advance_time(seconds=seconds)
        self.load_state()

    @rule(data=st.data())
    def toggle_connection(self, data):
        device = draw_element(data, self.devices)
        if device.socket.is_connected():
            device.disconnect()
        else:
            device.connect()
        self.load_state()

    @invariant()
    def check_party_count(self):
        for call in self.calls:
            party_count = sum(leg.state != "left" for leg in call.participants)
            assert party_count in ((1,) if call.is_broadcasting else (2, 3))

    @invariant()
    def check_one_active_call_per_member(self):
        legs = [leg for call in self.calls for leg in call.joined_participants]
        member_ids = [leg.member_id for leg in legs if not leg.is_holding]
        assert len(member_ids) == len(set(member_ids))

    @invariant()
    def check_ring_deadlines(self):
        start_times = [call.created_at for call in self.calls if call.is_broadcasting]
        start_times += [leg.invited_at for call in self.calls for leg in call.ringing_participants]
        assert all(get_current_time() - time < timedelta(seconds=30) for time in start_times)

    @invariant()
    def check_member_statuses(self):
        for member in self.members:
            assert member.status == self.get_expected_status(member)

    @invariant()
    def check_presence(self):
        online_ids = {str(member.id) for member in self.members if member.presence == "online"}
        assert online_ids == {device.member_id for device in self.online_devices}

    def get_expected_status(self, member):
        joined_states = {call.state for call in self.calls if member.id in call.joined_member_ids}
        if "active" in joined_states:
            return "inCall"
        if "held" in joined_states:
            return "held"
        if any(member.id in call.live_member_ids for call in self.calls):
            return "ringing"
        return "missed" if member.missed_at else "idle"


def draw_element(data, elements):
    return data.draw(st.sampled_from(elements))


def test_call_invariants(app, database, advance_time):
    @seed(1)
    def create_machine():
        return CallMachine(app, database, advance_time)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=40,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
