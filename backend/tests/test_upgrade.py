"""The rows that a release stored survive the later migrations, and the API still reads them.

Each file in `releases/` holds the last migration of each app in one release, and rows that this
release wrote on RECORDING_TIME, as `to_json` gives them. To cover a new release, add a file.
"""

import json
from pathlib import Path

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from tests.support import CommittingClient

RECORDING_TIME = "2027-01-11T09:00:00Z"
RELEASE_FILES = sorted((Path(__file__).parent / "releases").glob("*.json"))
TABLES_BY_LIST_PATH = {
    "/api/absences": "planning_absence",
    "/api/assignments": "planning_assignment",
    "/api/bunker-readings": "bunker_bunkerreading",
    "/api/certificates": "planning_certificate",
    "/api/expenses": "expenses_expense",
    "/api/out-of-service-periods": "planning_outofserviceperiod",
    "/api/tasks": "tasks_task",
    "/api/tickets": "tickets_ticket",
    "/api/users": "accounts_user",
    "/api/vessels": "fleet_vessel",
}

pytestmark = pytest.mark.time_machine(RECORDING_TIME)


@pytest.fixture(params=RELEASE_FILES, ids=lambda path: path.stem)
def released_tables(request, db):
    """Store a release's rows in its schema, then migrate. The test's transaction undoes both."""
    release = json.loads(request.param.read_text(encoding="utf-8"))
    executor = MigrationExecutor(connection)
    released_apps = release["migrations"]
    executor.migrate([(app, released_apps.get(app)) for app in executor.loader.migrated_apps])
    with connection.cursor() as cursor:
        for table, rows in release["tables"].items():
            cursor.execute(
                f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, %s)",
                [json.dumps(rows)],
            )
    # A table with deferred foreign key checks cannot be altered.
    connection.check_constraints()
    call_command("migrate", verbosity=0)
    return release["tables"]


def select_rows(table, column_names):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT to_json({table}) FROM {table}")
        return [{name: row[name] for name in column_names} for (row,) in cursor.fetchall()]


def index_by_id(rows):
    return {row["id"]: row for row in rows}


def list_records(path, token):
    response = CommittingClient().get(path, HTTP_AUTHORIZATION=f"Token {token}")
    assert response.status_code == 200, path
    return index_by_id(response.json()["results"])


def test_migrations_keep_every_row(released_tables):
    for table, rows in released_tables.items():
        assert index_by_id(select_rows(table, rows[0])) == index_by_id(rows), table


def test_stored_token_lists_the_stored_records(released_tables):
    for path, table in TABLES_BY_LIST_PATH.items():
        expected_ids = index_by_id(released_tables[table]).keys()
        assert list_records(path, "office-token").keys() == expected_ids, path


def test_stored_notifications_still_render(released_tables):
    notifications = list_records("/api/notifications", "captain-token")

    assert notifications.keys() == index_by_id(released_tables["notifications_notification"]).keys()
