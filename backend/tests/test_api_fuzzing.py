"""Schemathesis sends generated requests to every operation, as every role.

A purely random request seldom gets past a 404 or the first invalid field, so each operation also
gets its valid request from the permission table, with one value at a time replaced by a generated
one. FUZZ_EXAMPLES sets the number of generated requests for each operation.
"""

import json
import os
from functools import cache

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.files import File
from django.core.serializers.json import DjangoJSONEncoder
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from django_scopes import scope
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tokens import issue_token
from core.roles import Role
from tests.permissions.table import Tenant, collect_rows

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", 4))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
MEDIA_TYPES = {"json": "application/json", "multipart": "multipart/form-data"}


@cache
def load_schema():
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    schema.app = get_wsgi_application()
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(autouse=True)
def _keep_test_connection_open():
    """Django's WSGI handler would close the connection, and with it the test's transaction."""
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


def encode_value(value):
    if isinstance(value, list):
        return [encode_value(item) for item in value]
    if isinstance(value, File):
        return value.read()
    return json.loads(json.dumps(value, cls=DjangoJSONEncoder))


def send_case(case, token):
    headers = {"Authorization": f"Token {token}", "Accept-Encoding": "identity"}
    with transaction.atomic(), scope():
        case.call_and_validate(headers=headers, checks=CHECKS)
        transaction.set_rollback(True)


@pytest.mark.parametrize("row", collect_rows(), ids=lambda row: row.route)
def test_operation_gives_no_server_error_and_follows_the_schema(db, row):
    operation = load_schema()[row.path_template][row.method]
    tenant = Tenant("Test Shipping")
    path_values = {name: str(value) for name, value in row.build_path_values(tenant).items()}
    valid_values = {name: encode_value(value) for name, value in row.data(tenant).items()}
    tokens = {role: issue_token(getattr(tenant, role)) for role in Role}
    permitted_tokens = [tokens[role] for role in Role if getattr(row, role) < 400]

    def send_valid_request(replaced_values):
        values = valid_values | replaced_values
        if row.method == "GET" or not operation.body:
            case = operation.Case(path_parameters=path_values, query=values)
        else:
            media_type = MEDIA_TYPES[row.format]
            case = operation.Case(path_parameters=path_values, body=values, media_type=media_type)
        for token in permitted_tokens:
            send_case(case, token)

    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def send_generated_requests(case):
        for token in tokens.values():
            send_case(case, token)
        generated_values = case.body if isinstance(case.body, dict) else case.query or {}
        for name, value in generated_values.items():
            send_valid_request({name: value})

    send_valid_request({})
    send_generated_requests()
