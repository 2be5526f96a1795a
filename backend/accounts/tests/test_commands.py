from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command

from accounts.jobs import deliver_pending_invitations
from accounts.models import Company, User
from accounts.tests.factories import UserFactory


def create_company(**options):
    defaults = {"name": "Maas BV", "office_email": " Eva@Maas.nl", "office_name": "Eva Bakker"}
    call_command("create_company", **defaults | options)


def test_create_company_invites_its_first_office_user(db, mailoutbox):
    create_company(language="nl", time_zone="Europe/Berlin")

    user = User.objects.get()
    assert (user.email, user.role, user.language) == ("eva@maas.nl", "office", "nl")
    assert (user.company.time_zone, user.company.subscription_active) == ("Europe/Berlin", True)
    assert [mail.to for mail in mailoutbox] == [["eva@maas.nl"]]


def test_first_invitation_is_retried_after_an_smtp_failure(db, mailoutbox, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("accounts.mail.send_mail", Mock(side_effect=ConnectionRefusedError))
        create_company()

    deliver_pending_invitations()

    assert [mail.to for mail in mailoutbox] == [["eva@maas.nl"]]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"office_email": "eva"}, "email"),
        ({"office_email": " "}, "blank"),
        ({"office_email": "taken@example.com"}, "active user"),
        ({"time_zone": "Mars"}, "time_zone"),
    ],
)
def test_create_company_with_invalid_input_creates_nothing(db, options, expected_message):
    UserFactory(email="taken@example.com")

    with pytest.raises(CommandError, match=expected_message):
        create_company(**options)

    assert not Company.objects.filter(name="Maas BV").exists()


def test_ending_a_subscription_ends_access_and_closes_sockets(
    company, crew_client, live_messages, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        call_command("set_subscription", company.name, "inactive")

    assert crew_client.get("/api/me").status_code == 401
    assert live_messages == [(f"company.{company.id}", {"type": "live.close"})]


def test_renewing_a_subscription_restores_access(company, crew_client):
    call_command("set_subscription", str(company.id), "inactive")

    call_command("set_subscription", str(company.id), "active")

    assert crew_client.get("/api/me").status_code == 200


def test_ambiguous_company_name_lists_the_ids(company):
    namesake = Company.objects.create(name=company.name)

    with pytest.raises(CommandError, match=str(namesake.id)):
        call_command("set_subscription", company.name, "inactive")


def test_unknown_company_is_named(db):
    with pytest.raises(CommandError, match="Nobody BV"):
        call_command("set_subscription", "Nobody BV", "inactive")
