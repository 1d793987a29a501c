"""Valid and invalid requests, generated from the OpenAPI file with a fixed seed."""

import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from sqlalchemy import text

from kinbell.extensions import db, limiter
from tests.guards.populated_group import PopulatedGroup

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
ID_ALIASES = {"member_id": "patient_id", "staff_id": "admin_id"}

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json",
    config=schemathesis.Config.from_dict(
        {"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}}
    ),
).exclude(
    # The stream does not end. Health checks take no input, and fail without a web process.
    path_regex="^/(push/stream|health/)"
)


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)


@pytest.fixture(scope="module")
def saved_state():
    return {}


def build_insertion(table):
    """Return a CTE that inserts the rows in the parameter named after `table`."""
    columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
    return (
        f"_{table.name} AS (INSERT INTO {table.name} ({columns}) OVERRIDING SYSTEM VALUE"
        f" SELECT {columns} FROM unnest(CAST(:{table.name} AS {table.name}[])))"
    )


@pytest.fixture
def populated_group(app, database, saved_state):
    """Populate the group once; later tests reinsert its rows, which is many times faster."""
    tables = db.metadata.tables
    if saved_state:
        insertions = ", ".join(map(build_insertion, tables.values()))
        with database.begin_transaction() as session:
            session.execute(text(f"WITH {insertions} SELECT 1"), saved_state["rows"])
    else:
        saved_state["group"] = PopulatedGroup(app)
        arrays = ", ".join(f"ARRAY(SELECT row FROM {name} row)::text AS {name}" for name in tables)
        with database.begin_transaction() as session:
            saved_state["rows"] = session.execute(text(f"SELECT {arrays}")).one()._asdict()
    return saved_state["group"]


def substitute_row_ids(parameters, ids):
    """Replace random UUIDs, which would all end at a 404, with the ids of existing rows."""
    if isinstance(parameters, dict):
        for key, value in parameters.items():
            name = re.sub("[A-Z]", r"_\g<0>", str(key)).lower()
            if UUID_PATTERN.fullmatch(str(value)):
                parameters[key] = ids.get(ID_ALIASES.get(name, name), value)


def choose_client(group, path):
    if path.startswith("/ingest/"):
        return group.button.gateway
    return group.patient if path.startswith("/bluetooth-button") else group.admin


@schema.parametrize()
@settings(max_examples=15, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, app, populated_group):
    for parameters in (case.path_parameters, case.query, case.body):
        substitute_row_ids(parameters, populated_group.ids)
    token = choose_client(populated_group, case.path).token

    response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})

    assert response.status_code < 500, response.text
