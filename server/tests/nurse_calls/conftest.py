import pytest

from tests.support.nurse_calls import Button, fetch_nurse_call


@pytest.fixture
def button(admin, patient):
    return Button(admin, patient, "nurseCall", label="Bed cord")


@pytest.fixture
def nurse_call(advance_time, button, admin, staff):
    """An open nurse call that has alerted `admin` and `staff` once."""
    button.press()
    return fetch_nurse_call(admin)
