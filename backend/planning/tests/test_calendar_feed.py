from urllib.parse import urlsplit

import pytest
from icalendar import Calendar

from planning.tests.support import create_assignment, on_first_of_may, to_time

pytestmark = on_first_of_may


@pytest.fixture
def feed_path(crew_client):
    return urlsplit(crew_client.post("/api/calendar-feed").json()["url"]).path


def test_feed_is_off_by_default(crew_client):
    assert crew_client.get("/api/calendar-feed").json() == {"url": None}


def test_feed_lists_own_assignments_in_the_users_language(
    anonymous_client, feed_path, vessel, crew
):
    crew.language = "de"
    crew.save()
    note = "Bring boots;\nEND:VEVENT"
    create_assignment(vessel, crew, 1, 10, note=note)
    create_assignment(vessel, "crew", 1, 10)

    [event] = Calendar.from_ical(anonymous_client.get(feed_path).content).events

    assert (event.start, event.end) == (to_time(1), to_time(10))
    assert (event["summary"], event["description"]) == (f"An Bord: {vessel.name}", note)


@pytest.mark.parametrize("method", ["post", "delete"])
def test_reset_or_disabled_url_stops_working(anonymous_client, crew_client, feed_path, method):
    getattr(crew_client, method)("/api/calendar-feed")

    assert anonymous_client.get(feed_path).status_code == 404


def test_feed_stops_at_deactivation(anonymous_client, office_client, feed_path, crew):
    office_client.patch(f"/api/users/{crew.id}", {"active": False})

    assert anonymous_client.get(feed_path).status_code == 404


def test_feed_stops_when_the_subscription_lapses(anonymous_client, feed_path, company):
    company.subscription_active = False
    company.save()

    assert anonymous_client.get(feed_path).status_code == 404


def test_mistyped_url_is_not_found(anonymous_client, feed_path):
    assert anonymous_client.get(feed_path.replace(".ics", "x.ics")).status_code == 404


def test_feed_is_served_to_a_client_that_accepts_only_calendars(anonymous_client, feed_path):
    response = anonymous_client.get(feed_path, headers={"Accept": "text/calendar"})

    assert (response.status_code, response["Content-Type"]) == (200, "text/calendar; charset=utf-8")
