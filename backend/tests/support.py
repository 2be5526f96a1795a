"""Helpers for the tests of every app."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from django_scopes import scope
from rest_framework.test import APIClient

from accounts.tokens import issue_token


class CommittingClient(APIClient):
    """Runs a request as production does: without an ambient scope, then its on-commit hooks."""

    def request(self, **kwargs):
        with scope(), TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def create_client(user):
    client = CommittingClient()
    client.credentials(HTTP_AUTHORIZATION=f"Token {issue_token(user)}")
    return client


def get_errors(response):
    """Return the `(code, attr)` pairs of an error response."""
    return [(error["code"], error["attr"]) for error in response.json()["errors"]]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(path)
    assert response.status_code == 200, response.content
    return len(queries)


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection. Needs `transactional_db`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
