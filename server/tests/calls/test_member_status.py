from kinbell.clock import get_current_time
from tests.support.calls import establish_call, get_member_row


def test_status_follows_the_call(maria, haru, get_statuses):
    call = maria.invite(haru)
    assert get_statuses(maria, haru) == ["ringing", "ringing"]

    haru.answer(call)
    assert get_statuses(maria, haru) == ["inCall", "inCall"]

    maria.hold(call)
    assert get_statuses(maria, haru) == ["held", "held"]

    maria.end(call)
    assert get_statuses(maria, haru) == ["idle", "idle"]


def test_presence_events_keep_a_member_list_current(maria, haru, yuki, ken):
    members = {member["id"]: member for member in ken.client.get("/members").json}

    maria.end(maria.invite(yuki))
    establish_call(maria, haru)
    yuki.disconnect()

    for event in ken.socket.receive_events("presence"):
        for changes in event["members"]:
            members[changes["id"]].update(changes)
    assert list(members.values()) == ken.client.get("/members").json
    assert members[haru.member_id]["callPartnerIds"] == [maria.member_id]


def test_declined_call_is_not_missed(maria, haru, get_statuses):
    haru.reject(maria.invite(haru))

    assert get_statuses(haru) == ["idle"]


def test_missed_status_outlasts_a_declined_call(maria, haru, get_statuses):
    maria.end(maria.invite(haru))

    haru.reject(maria.invite(haru))

    assert get_statuses(haru) == ["missed"]


def test_answered_call_clears_the_missed_status(maria, haru, get_statuses):
    maria.end(maria.invite(haru))

    maria.end(establish_call(maria, haru))

    assert get_statuses(haru) == ["idle"]


def test_last_spoke_at_is_the_end_of_the_latest_call(maria, haru, advance_time, database):
    call = establish_call(maria, haru)
    advance_time(minutes=5)

    maria.end(call)

    assert get_member_row(database, haru).last_spoke_at == get_current_time()
