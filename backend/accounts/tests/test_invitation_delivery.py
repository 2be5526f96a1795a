from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.jobs import INVITATION_RETRY_PERIOD, deliver_invitation, deliver_pending_invitations
from accounts.models import PendingInvitation
from tests.support import run_concurrently


@pytest.fixture
def unqueued_invitation(office_client, crew, monkeypatch):
    """An invitation of `crew` whose job the broker did not accept."""
    monkeypatch.setattr(deliver_invitation, "apply_async", Mock(side_effect=OperationalError))
    office_client.post(f"/api/users/{crew.id}/invite")


def deliver_with_error(monkeypatch, error=SMTPServerDisconnected):
    """Return the number of attempts."""
    with monkeypatch.context() as patch:
        patch.setattr("accounts.mail.send_mail", send_mail := Mock(side_effect=error))
        deliver_pending_invitations()
    return send_mail.call_count


def build_refusal(smtp_code):
    return SMTPRecipientsRefused({"crew@example.com": (smtp_code, b"Refused")})


def test_delivered_invitation_is_not_sent_again(office_client, crew, mailoutbox):
    office_client.post(f"/api/users/{crew.id}/invite")

    deliver_pending_invitations()

    assert [mail.to for mail in mailoutbox] == [[crew.email]]


@pytest.mark.usefixtures("unqueued_invitation")
class TestUnqueuedInvitation:
    def test_is_sent_once_after_the_outage(self, crew, mailoutbox):
        deliver_pending_invitations()
        deliver_pending_invitations()

        assert [mail.to for mail in mailoutbox] == [[crew.email]]

    @pytest.mark.django_db(transaction=True)
    def test_is_sent_once_by_concurrent_jobs(self, mailoutbox):
        run_concurrently(*[deliver_pending_invitations] * 3)

        assert len(mailoutbox) == 1

    def test_is_retried_after_an_smtp_failure(self, mailoutbox, monkeypatch):
        deliver_with_error(monkeypatch)

        deliver_pending_invitations()

        assert len(mailoutbox) == 1

    def test_is_dropped_when_it_fails_after_the_retry_period(self, monkeypatch, time_machine):
        time_machine.move_to(timezone.now() + INVITATION_RETRY_PERIOD + timedelta(minutes=1))

        deliver_with_error(monkeypatch)

        assert not PendingInvitation.objects.exists()

    @pytest.mark.parametrize(("smtp_code", "is_kept"), [(450, True), (550, False)])
    def test_is_dropped_only_if_its_address_is_refused_permanently(
        self, monkeypatch, smtp_code, is_kept
    ):
        deliver_with_error(monkeypatch, build_refusal(smtp_code))

        assert PendingInvitation.objects.exists() == is_kept

    @pytest.mark.parametrize(
        ("error", "expected_attempt_count"), [(TimeoutError(), 1), (build_refusal(450), 2)]
    )
    def test_postpones_the_next_one_only_if_the_server_is_unreachable(
        self, office_client, captain, monkeypatch, error, expected_attempt_count
    ):
        office_client.post(f"/api/users/{captain.id}/invite")

        assert deliver_with_error(monkeypatch, error) == expected_attempt_count

    def test_is_not_sent_after_a_deactivation(self, office_client, crew, mailoutbox):
        office_client.patch(f"/api/users/{crew.id}", {"active": False})

        deliver_pending_invitations()

        assert mailoutbox == []
