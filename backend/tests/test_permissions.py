"""Runs every route of the permission table as every role and as another company."""

from io import BytesIO
from zipfile import ZipFile, is_zipfile

import pytest
from drf_spectacular.generators import EndpointEnumerator

from core.roles import Role
from fleet.tests.factories import VesselFactory
from privacy.registry import list_company_models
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


def list_identifiers(tenant):
    """Spreadsheets hold names instead of ids."""
    record_ids = [
        str(record_id)
        for model in list_company_models()
        for record_id in model.objects.filter(company=tenant.company).values_list("id", flat=True)
    ]
    return [*record_ids, tenant.vessel.name, tenant.captain.name, tenant.crew.name]


def read_text(response):
    content = response.getvalue()
    if is_zipfile(BytesIO(content)):
        archive = ZipFile(BytesIO(content))
        content = b"".join(map(archive.read, archive.namelist()))
    return content.decode(errors="replace")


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


@parametrize_rows([row for row in ROWS if row.method == "GET"])
def test_row_arranges_a_record_for_its_list(row, tenant):
    """An empty list would pass the isolation test and the schema check without testing an item."""
    path, data = row.build_path(tenant), row.data(tenant)
    clients = [create_client(getattr(tenant, role)) for role in Role if getattr(row, role) < 400]

    responses = [row.send_request(client, path, data) for client in clients]

    assert not all(b'"results":[]' in response.getvalue() for response in responses)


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
    row.data(foreign_tenant)
    client = create_client(get_permitted_user(row, tenant))

    response = row.send_request(client, row.build_path(tenant), row.data(tenant))

    text = read_text(response)
    assert [value for value in list_identifiers(foreign_tenant) if value in text] == []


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
