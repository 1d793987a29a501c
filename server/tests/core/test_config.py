import pytest

from kinbell.config import ConfigurationError, load_config


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL"])
def test_missing_variable_is_refused_by_name(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_config({**environment, name: ""})


def test_short_secret_key_is_refused(environment):
    with pytest.raises(ConfigurationError, match="at least 32"):
        load_config({**environment, "SECRET_KEY": "secret"})


def test_pool_of_one_connection_is_refused(environment):
    with pytest.raises(ConfigurationError, match="DATABASE_POOL_SIZE must be at least 2"):
        load_config({**environment, "DATABASE_POOL_SIZE": "1"})
