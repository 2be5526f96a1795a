"""Helpers for API tests that run on 1 May 2027, with days counted from 30 April."""

from datetime import UTC, date, datetime, timedelta

import pytest

from accounts.tests.factories import UserFactory
from planning.tests.factories import AbsenceFactory, AssignmentFactory
from planning.tests.rules.builders import to_timestamp


def to_time(day, hour=12):
    return datetime.fromtimestamp(to_timestamp(day, hour), UTC)


def to_iso(day, hour=12):
    return to_time(day, hour).isoformat().replace("+00:00", "Z")


def to_date(day):
    return date(2027, 4, 30) + timedelta(days=day)


on_first_of_may = pytest.mark.time_machine(to_time(1, 9))


def create_assignment(vessel, user, start_day, end_day, **values):
    """Create an assignment from noon to noon. `user` may be a role, for a new person."""
    if isinstance(user, str):
        user = UserFactory(role=user)
    times = {"start": to_time(start_day), "end": to_time(end_day)}
    return AssignmentFactory(vessel=vessel, user=user, **times | values)


def create_absence(user, start_day, end_day, **values):
    return AbsenceFactory(
        user=user, start_date=to_date(start_day), end_date=to_date(end_day), **values
    )


def build_assignment_body(vessel, user, start_day, end_day, **values):
    return {
        "vesselId": vessel.id,
        "userId": user.id,
        "roleOnBoard": "crew",
        "start": to_iso(start_day),
        "end": to_iso(end_day),
        **values,
    }


def list_periods(user):
    return list(user.assignments.order_by("start").values_list("start", "end"))


def list_messages(user):
    return list(user.notifications.order_by("created_at").values_list("message", flat=True))
