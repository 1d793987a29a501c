import pytest

from tests.support.calls import connect_device, establish_call, get_participant

OFFER = {"type": "offer", "sdp": "v=0"}


def send_signal(sender, recipient, call, data=OFFER):
    """Return the error code, or None if the signal was relayed."""
    payload = {"callId": call["id"], "toSessionId": recipient.session_id, "data": data}
    return sender.socket.send_command("call:signal", payload).get("error", {}).get("code")


def get_early_session_ids(call):
    return {session["sessionId"] for session in call["earlySessions"]}


def test_signal_reaches_only_the_addressed_device(maria, haru, ken):
    call = establish_call(maria, haru, ken)

    send_signal(maria, haru, call)

    assert haru.socket.receive_events("call:signal") == [
        {
            "callId": call["id"],
            "fromSessionId": maria.session_id,
            "fromMemberId": maria.member_id,
            "data": OFFER,
        }
    ]
    assert ken.socket.receive_events("call:signal") == []


def test_ringing_device_negotiates_with_the_caller(maria, haru):
    call = maria.invite(haru)

    assert send_signal(maria, haru, call) is None
    assert send_signal(haru, maria, call) is None


def test_at_most_four_ringing_devices_negotiate(group, haru):
    devices = [connect_device(group.add_staff()) for _ in range(5)]

    call = haru.invite()

    accepted_ids = {device.session_id for device in devices if not send_signal(haru, device, call)}
    assert accepted_ids == get_early_session_ids(call)
    assert len(accepted_ids) == 4


def test_device_that_connects_later_does_not_displace_an_early_session(maria, ken, add_device):
    for _ in range(3):
        add_device(ken)
    call = maria.invite(ken)

    add_device(ken, kind="tv")

    assert get_early_session_ids(maria.receive_latest(call)) == get_early_session_ids(call)


def test_ringing_devices_cannot_signal_each_other(haru, maria, ken):
    assert send_signal(maria, ken, haru.invite()) == "peer_unavailable"


def test_device_that_lost_the_broadcast_cannot_signal(haru, maria, ken):
    call = maria.answer(haru.invite())

    assert call["earlySessions"] == []
    assert send_signal(ken, haru, call) == "peer_unavailable"


def test_signal_to_a_device_outside_the_call_is_refused(maria, haru, yuki):
    assert send_signal(maria, yuki, establish_call(maria, haru)) == "peer_unavailable"


def test_signal_after_the_call_is_refused(maria, haru):
    call = maria.end(establish_call(maria, haru))

    assert send_signal(maria, haru, call) == "peer_unavailable"


@pytest.mark.parametrize("data", ["text", {"sdp": b"binary"}, {"sdp": float("nan")}])
def test_signal_must_be_a_json_object(maria, haru, data):
    assert send_signal(maria, haru, maria.invite(haru), data) == "invalid_input"


def test_track_state_reaches_the_other_party(maria, haru):
    call = haru.run_command("call:media", establish_call(maria, haru), video="denied")

    participant = get_participant(maria.receive_latest(call), haru)
    assert (participant["audio"], participant["video"]) == ("on", "denied")


def test_camera_flip_reaches_only_the_joined_device(maria, haru, add_device):
    television = add_device(haru)
    call = establish_call(maria, haru)

    maria.run_command("call:flipCamera", call, memberId=haru.member_id)

    expected_request = {"callId": call["id"], "fromMemberId": maria.member_id}
    assert haru.socket.receive_events("call:flipCamera") == [expected_request]
    assert television.socket.receive_events("call:flipCamera") == []


def test_camera_of_a_ringing_member_cannot_be_flipped(maria, haru):
    call = maria.invite(haru)

    error_code = maria.get_error_code("call:flipCamera", call, memberId=haru.member_id)

    assert error_code == "peer_unavailable"
