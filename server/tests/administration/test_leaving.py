from tests.support.accounts import log_in
from tests.support.clients import get_error


def test_staff_member_leaves_and_keeps_their_account(anonymous, staff):
    staff.delete(f"/members/{staff.member_id}")

    assert log_in(anonymous, staff.email).json["member"] is None


def test_staff_member_cannot_remove_a_colleague(group, staff):
    colleague = group.add_staff()

    assert get_error(staff.delete(f"/members/{colleague.member_id}")) == (403, "forbidden")
