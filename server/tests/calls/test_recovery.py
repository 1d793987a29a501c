from tests.support.calls import establish_call, get_member_row, get_outcome, get_participant
from tests.support.push import register_push


def test_call_ends_when_the_ringing_callee_goes_offline(maria, haru, get_statuses):
    register_push(haru.client)
    call = maria.invite(haru)

    haru.disconnect()

    assert get_outcome(maria.receive_latest(call)) == ("missed", "disconnected")
    assert get_statuses(haru) == ["missed"]


def test_call_rings_on_while_another_device_of_the_callee_is_online(maria, haru, add_device):
    television = add_device(haru)
    call = maria.invite(haru)

    haru.disconnect()

    assert television.answer(call)["state"] == "active"


def test_ringing_stops_when_the_caller_goes_offline(maria, haru):
    call = maria.invite(haru)

    maria.disconnect()

    assert get_outcome(haru.receive_latest(call)) == ("missed", "disconnected")


def test_active_party_who_goes_offline_is_reconnecting(maria, haru, advance_time, database):
    call = establish_call(maria, haru)

    haru.disconnect()
    advance_time(seconds=19)

    call = maria.receive_latest(call)
    assert (call["state"], get_participant(call, haru)["isReconnecting"]) == ("active", True)
    assert get_member_row(database, haru).presence == "offline"


def test_call_ends_after_20_seconds_offline(maria, haru, advance_time):
    call = establish_call(maria, haru)

    haru.disconnect()
    advance_time(seconds=20)

    assert get_outcome(maria.receive_latest(call)) == ("ended", "disconnected")


def test_reconnect_cancels_the_deadline(maria, haru, advance_time):
    call = establish_call(maria, haru)
    haru.disconnect()

    haru.connect()
    advance_time(minutes=1)

    call = maria.receive_latest(call)
    assert (call["state"], get_participant(call, haru)["isReconnecting"]) == ("active", False)


def test_stale_socket_disconnect_changes_nothing(maria, haru, database):
    call = maria.hold(establish_call(maria, haru))
    stale_socket = haru.socket
    haru.connect()

    stale_socket.disconnect()

    assert maria.receive_latest(call)["version"] == call["version"]
    assert get_member_row(database, haru).presence == "online"


def test_disconnect_of_a_device_outside_the_call_changes_nothing(maria, haru, add_device):
    television = add_device(haru)
    call = maria.hold(establish_call(maria, haru))

    television.disconnect()

    assert maria.receive_latest(call)["version"] == call["version"]


def test_reconnecting_device_receives_what_changed_while_it_was_offline(maria, haru):
    call = establish_call(maria, haru)
    haru.disconnect()
    maria.run_command("call:media", call, video="off")

    haru.connect()

    [call] = haru.receive_state()["calls"]
    assert get_participant(call, maria)["video"] == "off"


def test_state_omits_ended_calls_and_other_members_calls(maria, haru, yuki):
    maria.end(establish_call(maria, haru))
    establish_call(maria, yuki)

    haru.connect()

    assert haru.receive_state()["calls"] == []


def test_call_ends_if_media_never_connects(maria, haru, advance_time):
    call = haru.answer(maria.invite(haru))

    advance_time(seconds=20)

    assert get_outcome(maria.receive_latest(call)) == ("ended", "mediaFailed")


def test_connection_report_before_the_answer_is_ignored(maria, haru):
    call = maria.report_connected(maria.invite(haru))

    assert get_participant(call, maria)["isMediaConnected"] is False


def test_call_ends_20_seconds_after_media_is_lost(maria, haru, advance_time):
    call = haru.report_connected(establish_call(maria, haru), False)
    assert get_participant(call, haru)["isReconnecting"] is True

    advance_time(seconds=20)

    assert get_outcome(maria.receive_latest(call)) == ("ended", "mediaFailed")


def test_restored_media_cancels_the_deadline(maria, haru, advance_time):
    call = haru.report_connected(establish_call(maria, haru), False)

    haru.report_connected(call)
    advance_time(minutes=1)

    assert maria.receive_latest(call)["state"] == "active"


def test_lost_media_is_a_disconnection_if_the_peer_is_offline(maria, haru, advance_time):
    call = maria.report_connected(establish_call(maria, haru), False)
    advance_time(seconds=8)
    haru.disconnect()

    advance_time(seconds=12)

    assert get_outcome(maria.receive_latest(call)) == ("ended", "disconnected")


def test_another_device_takes_over_an_offline_leg_by_calling_again(maria, haru, add_device):
    call = establish_call(maria, haru)
    maria.disconnect()
    tablet = add_device(maria)

    tablet.invite(haru)

    assert get_participant(haru.receive_latest(call), maria)["sessionId"] == tablet.session_id


def test_another_device_cannot_take_over_an_online_leg(maria, haru, add_device):
    call = establish_call(maria, haru)

    assert add_device(maria).get_error_code("call:rejoin", call) == "already_in_call"


def test_member_who_left_cannot_rejoin(maria, haru, ken):
    call = ken.end(establish_call(maria, haru, ken))

    assert ken.get_error_code("call:rejoin", call) == "call_over"


def test_revoking_a_session_ends_its_leg_at_once(maria, haru):
    call = establish_call(maria, haru)

    maria.client.delete(f"/sessions/{haru.session_id}")

    assert get_outcome(maria.receive_latest(call)) == ("ended", "disconnected")


def test_removing_a_member_stops_a_ring_by_push(maria, patient):
    register_push(patient)
    call = maria.invite(patient)

    maria.client.delete(f"/members/{patient.member_id}")

    assert get_outcome(maria.receive_latest(call)) == ("missed", "disconnected")
