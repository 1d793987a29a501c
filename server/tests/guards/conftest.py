import pytest

from tests.guards.populated_group import PopulatedGroup


@pytest.fixture
def populated_group(app):
    return PopulatedGroup(app)
