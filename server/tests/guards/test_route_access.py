import pytest

from tests.guards.matrix import OWN_CREDENTIAL, ROUTES, order_for_owner
from tests.guards.populated_group import find_values
from tests.support.clients import Client, get_error
from tests.support.push import register_push

CALLERS = ["no_token", "revoked_token", "patient", "non_admin", "other_group"]


class AnonymousClient(Client):
    def send_request(self, method, path, json=None, **options):
        return self.app.test_client().open(path, method=method, json=json, **options)


@pytest.fixture
def clients(app, populated_group, other_group):
    signed_out_admin = populated_group.add_session(populated_group.admin.member_id)
    signed_out_admin.post("/auth/logout")
    return {
        "no_token": AnonymousClient(app, token=None),
        "revoked_token": signed_out_admin,
        "patient": populated_group.add_patient(),
        "non_admin": populated_group.add_staff(),
        "other_group": other_group.admin,
    }


def collect_errors(group, client, routes):
    responses = {route.target: group.send_request(client, route) for route in routes}
    return {
        target: response.json["code"]
        for target, response in responses.items()
        if response.status_code >= 400
    }


def collect_leaks(group, client, values):
    leaks = {
        route.target: find_values(values, group.send_request(client, route).data)
        for route in ROUTES
    }
    return {target: found_values for target, found_values in leaks.items() if found_values}


def test_matrix_lists_every_route(app, populated_group):
    def match_rule(route):
        method, path = populated_group.substitute_ids(route.name).split()
        rule, _arguments = app.url_map.bind("localhost").match(path, method, return_rule=True)
        return method, rule.rule

    assert set(map(match_rule, ROUTES)) == {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def test_matrix_names_rows_that_their_owner_can_reach(populated_group):
    routes = [route for route in ROUTES if route.has_row_id and route.refusals != OWN_CREDENTIAL]

    errors = collect_errors(populated_group, populated_group.admin, order_for_owner(routes))

    assert not {"unauthorized", "forbidden", "not_found"} & set(errors.values()), errors


@pytest.mark.parametrize("caller", CALLERS)
def test_caller_is_refused_and_changes_nothing(populated_group, clients, caller):
    routes = [route for route in ROUTES if route.get_expected_error(caller)]
    rows = populated_group.fetch_rows()

    errors = collect_errors(populated_group, clients[caller], routes)

    assert errors == {route.target: route.get_expected_error(caller) for route in routes}
    assert populated_group.fetch_rows() == rows


def test_no_route_lets_another_group_read_or_write(populated_group, other_group):
    rows = populated_group.fetch_rows()

    assert collect_leaks(populated_group, other_group.admin, populated_group.group_values) == {}
    assert populated_group.fetch_rows() == rows


def test_no_route_tells_a_patient_about_another(populated_group):
    patient = populated_group.add_patient()

    assert collect_leaks(populated_group, patient, populated_group.patient_values) == {}


def test_revoked_gateway_key_is_refused_by_every_ingest_route(populated_group):
    gateway = populated_group.button.gateway
    populated_group.admin.delete(f"/gateway-keys/{gateway.key_id}")
    routes = [route for route in ROUTES if "/ingest/" in route.target]

    errors = collect_errors(populated_group, gateway, routes)

    assert errors == {route.target: "unauthorized" for route in routes}


def test_gateway_key_is_refused_outside_ingest(populated_group):
    routes = [route for route in ROUTES if route.refusals and "/ingest/" not in route.target]

    errors = collect_errors(populated_group, populated_group.button.gateway, routes)

    assert errors == {route.target: "unauthorized" for route in routes}


def test_revoked_push_token_is_refused(app, staff):
    push_client = Client(app, register_push(staff))
    staff.post("/auth/logout")

    assert get_error(push_client.get("/push/stream")) == (401, "unauthorized")
