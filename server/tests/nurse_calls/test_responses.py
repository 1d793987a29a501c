from tests.support.clients import get_error
from tests.support.nurse_calls import (
    acknowledge_nurse_call,
    close_nurse_call,
    fetch_nurse_call,
    list_nurse_calls,
    receive_nurse_call,
)
from tests.support.push import list_pushes


def test_acknowledgement_names_the_responder_to_the_others(nurse_call, admin, staff, database):
    socket = admin.connect_socket()

    acknowledge_nurse_call(staff, nurse_call)

    event = receive_nurse_call(socket)
    assert (event["state"], event["ackByName"]) == ("acknowledged", "Ken Sato")
    assert list_pushes(database, admin, "alertEnded")[0]["responderName"] == "Ken Sato"


def test_acknowledgement_stops_the_alerts(nurse_call, advance_time, staff):
    acknowledge_nurse_call(staff, nurse_call)

    advance_time(minutes=5)

    assert fetch_nurse_call(staff)["alertCount"] == 1


def test_first_acknowledgement_wins(nurse_call, admin, staff):
    first_reply = acknowledge_nurse_call(staff, nurse_call).json

    assert acknowledge_nurse_call(admin, nurse_call).json == first_reply


def test_closing_keeps_the_responder_and_stores_the_note(nurse_call, admin, staff):
    acknowledge_nurse_call(staff, nurse_call)

    close_nurse_call(admin, nurse_call, note="  Helped her up.\nNo injury. ")

    closed_call = admin.get(f"/nurse-calls/{nurse_call['id']}").json
    assert (closed_call["ackByName"], closed_call["closedByName"]) == ("Ken Sato", "Maria Lopez")
    assert (closed_call["state"], closed_call["note"]) == ("closed", "Helped her up.\nNo injury.")


def test_closing_an_open_nurse_call_acknowledges_it(nurse_call, staff):
    closed_call = close_nurse_call(staff, nurse_call).json

    assert (closed_call["state"], closed_call["ackBy"]) == ("closed", staff.member_id)


def test_repeated_close_changes_nothing(nurse_call, staff):
    first_reply = close_nurse_call(staff, nurse_call, note="False alarm").json

    assert close_nurse_call(staff, nurse_call, note="False alarm").json == first_reply


def test_second_note_is_refused_instead_of_dropped(nurse_call, admin, staff):
    close_nurse_call(staff, nurse_call, note="False alarm")

    response = close_nurse_call(admin, nurse_call, note="Called her son")

    assert get_error(response) == (409, "already_closed")


def test_overlong_note_is_refused_and_the_alert_stays_open(nurse_call, staff):
    response = close_nurse_call(staff, nurse_call, note="x" * 501)

    assert get_error(response) == (422, "invalid_input")
    assert fetch_nurse_call(staff)["state"] == "open"


def test_patient_does_not_receive_the_note(nurse_call, staff, patient):
    socket = patient.connect_socket()

    close_nurse_call(staff, nurse_call, note="Seemed confused")

    assert "note" not in receive_nurse_call(socket)


def test_patient_cannot_respond(nurse_call, patient):
    assert get_error(acknowledge_nurse_call(patient, nurse_call)) == (403, "forbidden")
    assert get_error(close_nurse_call(patient, nurse_call)) == (403, "forbidden")


def test_another_group_cannot_respond(nurse_call, other_group):
    assert get_error(acknowledge_nurse_call(other_group.admin, nurse_call)) == (404, "not_found")
    assert get_error(close_nurse_call(other_group.admin, nurse_call)) == (404, "not_found")


def test_removing_the_patient_ends_the_alert(nurse_call, admin, patient, database):
    admin.delete(f"/members/{patient.member_id}")

    assert fetch_nurse_call(admin)["state"] == "closed"
    assert list_pushes(database, admin, "alertEnded")[0]["responderName"] is None


def test_recent_list_has_at_most_20_closed_nurse_calls(button, admin):
    for _ in range(21):
        button.press()
        close_nurse_call(admin, list_nurse_calls(admin)[0])

    assert [row["state"] for row in list_nurse_calls(admin)] == ["closed"] * 20
