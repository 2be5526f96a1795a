from datetime import timedelta

from django.utils import timezone

from fleet.tests.factories import VesselFactory
from planning.tests.factories import OutOfServicePeriodFactory
from tasks.tests.factories import TaskFactory


def test_unfinished_and_overdue_tasks_are_counted(office_client, company, vessel):
    yesterday = company.get_today() - timedelta(days=1)
    TaskFactory(vessel=vessel)
    TaskFactory(vessel=vessel, status="in_progress", deadline=yesterday)
    TaskFactory(vessel=vessel, status="done", deadline=yesterday)
    TaskFactory(vessel=VesselFactory(archived=True), deadline=yesterday)

    dashboard = office_client.get("/api/dashboard").json()

    assert [row["openTaskCount"] for row in dashboard["vessels"]] == [2]
    assert dashboard["overdueTaskCount"] == 1


def test_old_reading_is_overdue_unless_the_vessel_is_out_of_service(office_client):
    four_days_ago = timezone.now() - timedelta(days=4)
    VesselFactory(name="Late", last_bunker_at=four_days_ago, bunker_reminder_days=3)
    VesselFactory(name="Recent", last_bunker_at=four_days_ago, bunker_reminder_days=5)
    OutOfServicePeriodFactory(vessel=VesselFactory(name="In yard", last_bunker_at=four_days_ago))

    rows = office_client.get("/api/dashboard").json()["vessels"]

    assert [row["name"] for row in rows if row["isBunkerOverdue"]] == ["Late"]
