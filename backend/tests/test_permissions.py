"""Runs every route of the permission table as every role and as another company."""

import pytest
from django.apps import apps
from drf_spectacular.generators import EndpointEnumerator

from core.models import CompanyOwnedModel
from core.roles import Role
from fleet.tests.factories import VesselFactory
from tests.permissions.table import Tenant, collect_rows
from tests.support import create_client, get_errors

ROWS = collect_rows()
PRIVATE_ROWS = [row for row in ROWS if not row.is_public]


def parametrize_rows(rows):
    return pytest.mark.parametrize("row", rows, ids=lambda row: row.route)


@pytest.fixture
def tenant(db):
    return Tenant("Test Shipping")


@pytest.fixture
def foreign_tenant(db):
    return Tenant("Other Shipping")


def get_permitted_user(row, tenant):
    return next((getattr(tenant, role) for role in Role if getattr(row, role) < 400), tenant.office)


def list_record_ids(company):
    return [
        str(record_id)
        for model in apps.get_models()
        if issubclass(model, CompanyOwnedModel)
        for record_id in model.objects.filter(company=company).values_list("id", flat=True)
    ]


def test_every_route_has_a_row():
    routes = {
        f"{method} {path.removeprefix('/api').replace('{pk}', '{id}')}"
        for path, _, method, _ in EndpointEnumerator().get_api_endpoints()
    }

    assert routes == {row.route for row in ROWS}


@parametrize_rows(ROWS)
@pytest.mark.parametrize("role", Role.values)
def test_role_gets_its_status(row, role, tenant):
    path, data = row.build_path(tenant), row.data(tenant)

    response = row.send_request(create_client(getattr(tenant, role)), path, data)

    assert response.status_code == getattr(row, role), getattr(response, "data", None)


@parametrize_rows(PRIVATE_ROWS)
def test_request_without_token_is_refused(row, tenant, anonymous_client):
    response = row.send_request(anonymous_client, row.build_path(tenant), row.data(tenant))

    assert response.status_code == 401


@parametrize_rows([row for row in PRIVATE_ROWS if "{" in row.route])
def test_record_of_another_company_is_not_found(row, tenant, foreign_tenant):
    client = create_client(get_permitted_user(row, tenant))

    response = row.send_request(client, row.build_path(foreign_tenant), row.data(tenant))

    assert response.status_code == 404


@parametrize_rows([row for row in PRIVATE_ROWS if row.method == "GET" and "{" not in row.route])
def test_list_names_no_record_of_another_company(row, tenant, foreign_tenant):
    row.build_path(foreign_tenant)
    client = create_client(get_permitted_user(row, tenant))

    response = row.send_request(client, row.build_path(tenant), row.data(tenant))

    body = response.getvalue().decode(errors="replace")
    assert [id_ for id_ in list_record_ids(foreign_tenant.company) if id_ in body] == []


@parametrize_rows([row for row in PRIVATE_ROWS if row.method in ("POST", "PATCH")])
def test_relation_to_another_company_is_not_found(row, tenant, foreign_tenant):
    client = create_client(get_permitted_user(row, tenant))
    path, foreign_data = row.build_path(tenant), row.data(foreign_tenant)
    relation_keys = [key for key in foreign_data if key.lower().endswith(("id", "ids"))]

    statuses = {
        key: row.send_request(client, path, row.data(tenant) | {key: foreign_data[key]}).status_code
        for key in relation_keys
        if foreign_data[key] and key != "clientId"
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_foreign_and_unknown_relation_get_the_same_error_at_the_field(office_client, other_company):
    vessel = VesselFactory(company=other_company)
    body = {"vesselId": vessel.id, "title": "Bilge pump leaks"}

    foreign_response = office_client.post("/api/tasks", body)
    vessel.delete()
    unknown_response = office_client.post("/api/tasks", body)

    assert foreign_response.status_code == unknown_response.status_code == 404
    assert foreign_response.json() == unknown_response.json()
    assert get_errors(foreign_response) == [("does_not_exist", "vesselId")]
