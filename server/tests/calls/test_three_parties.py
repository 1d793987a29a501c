from tests.support.calls import build_new_call, establish_call, get_outcome, get_participant


def get_leg_states(call):
    return [participant["state"] for participant in call["participants"]]


def test_two_members_can_be_called_at_once(maria, haru, yuki):
    call = establish_call(maria, haru, yuki)

    assert call["calleeIds"] == [haru.member_id, yuki.member_id]
    assert get_leg_states(call) == ["joined"] * 3


def test_party_can_be_added_during_a_call(maria, haru, yuki):
    call = maria.add_party(establish_call(maria, haru), yuki)

    assert get_participant(yuki.receive_latest(call), yuki)["invitedById"] == maria.member_id
    assert get_leg_states(yuki.answer(call)) == ["joined"] * 3


def test_staff_can_be_added_to_a_broadcast_that_they_did_not_answer(haru, maria, ken):
    call = maria.add_party(maria.answer(haru.invite()), ken)

    assert ken.answer(call)["calleeIds"] == [maria.member_id, ken.member_id]


def test_fourth_party_is_refused(maria, haru, yuki, ken):
    call = establish_call(maria, haru, yuki)

    assert maria.get_error_code("call:add", call, memberId=ken.member_id) == "call_full"
    assert ken.receive_calls() == []


def test_ringing_party_counts_towards_the_limit(maria, haru, yuki, ken):
    call = maria.add_party(establish_call(maria, haru), yuki)

    assert maria.get_error_code("call:add", call, memberId=ken.member_id) == "call_full"


def test_invite_with_three_callees_is_refused(maria, haru, yuki, ken):
    callee_ids = [haru.member_id, yuki.member_id, ken.member_id]

    error_code = maria.get_error_code("call:invite", build_new_call(), calleeIds=callee_ids)

    assert error_code == "call_full"


def test_repeated_add_changes_nothing(maria, haru, yuki):
    call = maria.add_party(establish_call(maria, haru), yuki)

    assert maria.add_party(call, yuki)["version"] == call["version"]


def test_call_goes_on_when_the_third_party_declines(maria, haru, yuki):
    call = yuki.reject(maria.add_party(establish_call(maria, haru), yuki))

    assert (call["state"], get_participant(call, yuki)["endReason"]) == ("active", "declined")


def test_call_goes_on_when_the_third_party_is_away(maria, haru, yuki, advance_time, get_statuses):
    maria.add_party(establish_call(maria, haru), yuki)

    advance_time(seconds=30)

    [call] = maria.socket.receive_events("call:missed")
    assert (call["state"], get_participant(call, yuki)["endReason"]) == ("active", "away")
    assert get_statuses(maria, haru, yuki) == ["inCall", "inCall", "missed"]


def test_added_party_rings_for_the_full_timeout(maria, haru, yuki, advance_time):
    call = establish_call(maria, haru)
    advance_time(seconds=25)
    maria.add_party(call, yuki)

    advance_time(seconds=29)

    assert get_leg_states(yuki.answer(call)) == ["joined"] * 3


def test_call_goes_on_when_the_caller_leaves(maria, haru, ken):
    call = maria.end(establish_call(maria, haru, ken))

    assert (call["state"], get_leg_states(call)) == ("active", ["left", "joined", "joined"])


def test_party_who_left_receives_no_further_events(maria, haru, yuki):
    call = yuki.end(establish_call(maria, haru, yuki))
    yuki.receive_calls()

    maria.hold(call)

    assert yuki.receive_calls() == []


def test_reachable_callee_rings_when_the_other_is_offline(maria, patient, yuki):
    call = maria.invite(patient, yuki)

    assert (call["state"], get_leg_states(call)) == ("ringing", ["joined", "left", "ringing"])


def test_inviter_keeps_waiting_when_the_other_party_leaves(maria, haru, yuki, advance_time):
    call = haru.end(maria.add_party(establish_call(maria, haru), yuki))
    assert call["state"] == "ringing"

    advance_time(seconds=29)

    assert yuki.answer(call)["state"] == "active"


def test_invitation_is_cancelled_when_the_inviter_leaves(maria, haru, yuki):
    call = maria.end(maria.add_party(establish_call(maria, haru), yuki))

    assert get_outcome(call) == ("ended", "hungUp")
    assert get_participant(yuki.receive_latest(call), yuki)["endReason"] == "cancelled"


def test_party_who_drops_and_rejoins_has_one_leg(maria, haru, yuki):
    call = establish_call(maria, haru, yuki)
    yuki.disconnect()
    yuki.connect()

    call = yuki.run_command("call:rejoin", call)

    assert get_leg_states(call) == ["joined"] * 3
    assert get_participant(call, yuki)["rejoinCount"] == 1


def test_party_whose_leg_expired_can_be_added_again(maria, haru, yuki, advance_time):
    call = establish_call(maria, haru, yuki)
    yuki.disconnect()
    advance_time(seconds=20)
    yuki.connect()

    call = yuki.answer(maria.add_party(call, yuki))

    assert get_leg_states(call) == ["joined"] * 3
