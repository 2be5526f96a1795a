from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from planning.tests.factories import AssignmentFactory
from tests.support import count_queries, create_client, get_errors, run_concurrently

NEW_USER = {"name": "Jan Smit", "email": "jan@example.nl", "role": "crew"}


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("nl", "Test Shipping nodigt je uit voor Walboord"),
        ("en", "Test Shipping invites you to Walboord"),
        ("de", "Test Shipping lädt Sie zu Walboord ein"),
    ],
)
def test_invitation_is_in_the_invitee_language(
    office_client, mailoutbox, settings, language, expected_subject
):
    office_client.post("/api/users", NEW_USER | {"language": language})

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        (["jan@example.nl"], expected_subject)
    ]
    assert settings.PUBLIC_URL in mailoutbox[0].body


def test_line_break_in_the_company_name_stays_out_of_the_subject(office_client, mailoutbox):
    office_client.patch("/api/company", {"name": "Waal\nShipping"})

    office_client.post("/api/users", NEW_USER)

    assert mailoutbox[0].subject == "Waal Shipping invites you to Walboord"


def test_address_is_stored_trimmed_and_lower_cased(office_client):
    response = office_client.post("/api/users", NEW_USER | {"email": " Jan@Example.nl"})

    assert response.json()["email"] == "jan@example.nl"


@pytest.mark.parametrize("email", [None, "", "  "])
def test_several_people_may_have_no_address(office_client, mailoutbox, email):
    UserFactory(email=None)

    response = office_client.post("/api/users", NEW_USER | {"email": email})

    assert (response.status_code, response.json()["email"], mailoutbox) == (201, None, [])


@pytest.mark.parametrize(
    ("company_name", "active"),
    [("Test Shipping", True), ("Test Shipping", False), ("Other Shipping", True)],
)
def test_address_clash_is_a_neutral_conflict(office_client, company_name, active):
    UserFactory(email="jan@example.nl", company__name=company_name, active=active)

    response = office_client.post("/api/users", NEW_USER)

    assert (response.status_code, get_errors(response)) == (409, [("email_unavailable", "email")])
    assert "Shipping" not in response.content.decode()


def test_person_deactivated_elsewhere_can_join(office_client, other_company):
    UserFactory(email="jan@example.nl", company=other_company, active=False)

    assert office_client.post("/api/users", NEW_USER).status_code == 201


def test_person_who_joined_elsewhere_cannot_be_reactivated(office_client, other_company):
    former_user = UserFactory(email="jan@example.nl", active=False)
    UserFactory(email="jan@example.nl", company=other_company)

    response = office_client.patch(f"/api/users/{former_user.id}", {"active": True})

    assert get_errors(response) == [("email_unavailable", "email")]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"name": " "}, ("blank", "name")),
        ({"email": "jan@"}, ("invalid", "email")),
        ({"role": "admiral"}, ("invalid_choice", "role")),
        ({"phone": "call me"}, ("invalid_phone", "phone")),
        ({"noticeDays": -1}, ("min_value", "noticeDays")),
        ({"active": False}, ("invalid", "active")),
    ],
)
def test_invalid_input_names_the_field(office_client, fields, expected_error):
    response = office_client.post("/api/users", NEW_USER | fields)

    assert (response.status_code, get_errors(response)) == (400, [expected_error])


@pytest.mark.parametrize("phone", ["+31 6 1234 5678", "06-12345678", "(0203) 12/34 56"])
def test_phone_number_is_kept_as_typed(office_client, phone):
    assert office_client.post("/api/users", NEW_USER | {"phone": phone}).json()["phone"] == phone


def test_deactivation_ends_access_and_closes_sockets(
    office_client, crew, crew_client, live_messages
):
    response = office_client.patch(f"/api/users/{crew.id}", {"active": False})

    assert response.json()["deactivatedAt"] is not None
    assert crew_client.get("/api/me").status_code == 401
    assert (f"user.{crew.id}", {"type": "live.close"}) in live_messages


def test_reactivation_invites_again_and_revives_no_token(
    office_client, crew, crew_client, mailoutbox
):
    office_client.patch(f"/api/users/{crew.id}", {"active": False})

    response = office_client.patch(f"/api/users/{crew.id}", {"active": True})

    assert response.json()["deactivatedAt"] is None
    assert [mail.to for mail in mailoutbox] == [[crew.email]]
    assert crew_client.get("/api/me").status_code == 401


def test_new_address_is_invited_and_the_former_one_signed_out(
    office_client, crew, crew_client, mailoutbox
):
    office_client.patch(f"/api/users/{crew.id}", {"email": "new@example.com"})

    assert [mail.to for mail in mailoutbox] == [["new@example.com"]]
    assert crew_client.get("/api/me").status_code == 401


def test_role_change_applies_to_the_next_request_and_closes_sockets(office_client, live_messages):
    colleague = UserFactory(role="office")
    colleague_client = create_client(colleague)

    office_client.patch(f"/api/users/{colleague.id}", {"role": "crew"})

    assert colleague_client.get("/api/users").status_code == 403
    assert (f"user.{colleague.id}", {"type": "live.close"}) in live_messages


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "captain"}, {"email": None}])
def test_last_office_user_keeps_access(office, office_client, other_company, fields):
    UserFactory(role="office", active=False)
    UserFactory(role="office", email=None)
    UserFactory(role="office", company=other_company)

    response = office_client.patch(f"/api/users/{office.id}", fields)

    assert (response.status_code, get_errors(response)) == (409, [("last_office_user", None)])


def test_two_office_users_cannot_both_step_down_at_once(transactional_db):
    requests = [
        partial(create_client(user).patch, f"/api/users/{user.id}", {"role": "crew"})
        for user in UserFactory.create_batch(2, role="office")
    ]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert User.objects.filter(role="office").count() == 1


def test_office_signs_a_person_out_everywhere(office_client, crew):
    clients = [create_client(crew), create_client(crew)]

    office_client.post(f"/api/users/{crew.id}/sign-out")

    assert [client.get("/api/me").status_code for client in clients] == [401, 401]


def test_sign_out_everywhere_ends_the_calendar_feed(office_client, crew, crew_client):
    feed_url = crew_client.post("/api/calendar-feed").json()["url"]
    assert crew_client.get(feed_url).status_code == 200

    office_client.post(f"/api/users/{crew.id}/sign-out")

    assert crew_client.get(feed_url).status_code == 404


def test_user_edits_own_preferences_but_not_own_role(crew_client):
    preferences = {"language": "de", "notificationsEnabled": False, "pushTokens": ["device-1"]}

    profile = crew_client.patch("/api/me", preferences | {"role": "office"}).json()

    assert profile | preferences == profile
    assert profile["role"] == "crew"


@pytest.mark.parametrize(("start_in_days", "expected"), [(-30, False), (-1, True), (30, True)])
def test_profile_tells_whether_the_user_sails(office, office_client, start_in_days, expected):
    AssignmentFactory(user=office, start=timezone.now() + timedelta(days=start_in_days))

    assert office_client.get("/api/me").json()["hasAssignments"] is expected


def test_office_edits_the_company_but_not_its_subscription(office_client):
    office_client.patch("/api/company", {"timeZone": "Europe/Vienna", "subscriptionActive": False})

    company = office_client.get("/api/me").json()["company"]

    assert (company["timeZone"], company["subscriptionActive"]) == ("Europe/Vienna", True)


def test_unknown_time_zone_is_refused(office_client):
    response = office_client.patch("/api/company", {"timeZone": "Europe/Atlantis"})

    assert get_errors(response) == [("invalid_time_zone", "timeZone")]


def test_list_query_count_is_constant(office_client):
    initial_count = count_queries(office_client, "/api/users")
    UserFactory.create_batch(5)

    assert count_queries(office_client, "/api/users") == initial_count
