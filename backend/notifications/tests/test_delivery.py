from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.test import TestCase
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.services import update_user
from accounts.tests.factories import UserFactory
from core.tenancy import company_scope
from dev.push import LogPushSender
from notifications.jobs import send_overdue_notifications, send_pushes
from notifications.messages import Message
from notifications.models import Notification
from notifications.services import notify_users
from tests.support import run_concurrently


def send_reminder(user, vessel, once_key=None):
    with TestCase.captureOnCommitCallbacks(execute=True), company_scope(user.company_id):
        notify_users(
            [user.id], Message.BUNKER_REMINDER, vessel.id, {"vessels": ["Loreley"]}, once_key
        )


@pytest.fixture
def send_push(monkeypatch):
    send = Mock()
    monkeypatch.setattr(LogPushSender, "send", send)
    return send


@pytest.fixture
def production_sender(settings):
    settings.PUSH_SENDER = "notifications.push.WebsocketPushSender"


def test_push_is_sent_in_the_recipient_language(vessel, send_push):
    user = UserFactory(language="de")

    send_reminder(user, vessel)

    send_push.assert_called_once_with(user.id, "bunker_reminder", vessel.id, "de")


def test_toggle_stops_the_push_but_fills_the_list(vessel, send_push):
    user = UserFactory(notifications_enabled=False)

    send_reminder(user, vessel)

    assert (user.notifications.count(), send_push.call_count) == (1, 0)


def test_deactivated_user_is_not_notified(vessel):
    send_reminder(UserFactory(active=False), vessel)

    assert not Notification.objects.exists()


def test_once_key_notifies_once(crew, vessel, send_push):
    send_reminder(crew, vessel, once_key="monday")
    send_reminder(crew, vessel, once_key="monday")
    send_reminder(crew, vessel, once_key="tuesday")

    assert (crew.notifications.count(), send_push.call_count) == (2, 2)


@pytest.mark.django_db(transaction=True)
def test_once_key_holds_under_concurrent_calls(crew, vessel):
    def send_keyed_reminder():
        send_reminder(crew, vessel, once_key="monday")

    run_concurrently(send_keyed_reminder, send_keyed_reminder, send_keyed_reminder)

    assert crew.notifications.count() == 1


def test_missing_parameter_is_refused_before_it_is_stored(crew, vessel):
    with pytest.raises(KeyError), company_scope(crew.company_id):
        notify_users([crew.id], Message.BUNKER_REMINDER, vessel.id, {})


def test_failed_push_is_logged_and_the_notification_stays(crew, vessel, send_push, caplog):
    send_push.side_effect = RuntimeError

    send_reminder(crew, vessel)

    assert crew.notifications.count() == 1
    assert "Could not push notification" in caplog.text


def test_push_that_missed_the_broker_is_sent_once_after_the_outage(
    crew, vessel, send_push, monkeypatch
):
    monkeypatch.setattr(send_pushes, "apply_async", Mock(side_effect=OperationalError))
    send_reminder(crew, vessel)
    assert send_push.call_count == 0

    send_overdue_notifications()
    send_overdue_notifications()

    assert send_push.call_count == 1


@pytest.mark.usefixtures("production_sender")
class TestProductionSender:
    def test_localised_text_goes_to_the_recipient_socket(self, vessel, live_messages):
        user = UserFactory(language="de")

        send_reminder(user, vessel)

        [(group, push)] = [row for row in live_messages if row[1]["type"] == "live.push"]
        assert group == f"user.{user.id}"
        assert push["notification"]["title"] == "Bunkerstand fehlt"
        assert push["notification"]["refId"] == str(vessel.id)

    def test_push_holds_the_json_of_the_api(self, crew, crew_client, vessel, live_messages):
        send_reminder(crew, vessel)

        [push] = [message for _, message in live_messages if message["type"] == "live.push"]
        assert [push["notification"]] == crew_client.get("/api/notifications").json()["results"]

    def test_no_email_before_ten_minutes(self, crew, vessel, mailoutbox, time_machine):
        send_reminder(crew, vessel)
        time_machine.move_to(timezone.now() + timedelta(minutes=9))

        send_overdue_notifications()

        assert mailoutbox == []

    def test_unread_notifications_share_one_email(self, vessel, mailoutbox, time_machine):
        user = UserFactory(language="nl")
        send_reminder(user, vessel)
        send_reminder(user, vessel)
        time_machine.move_to(timezone.now() + timedelta(minutes=11))

        send_overdue_notifications()
        send_overdue_notifications()

        [email] = mailoutbox
        assert (email.to, email.subject) == ([user.email], "2 ongelezen meldingen")
        assert email.body.count("Geen recente bunkerstand van Loreley.") == 2

    def test_read_notification_gets_no_email(
        self, crew, crew_client, vessel, mailoutbox, time_machine
    ):
        send_reminder(crew, vessel)
        crew_client.post("/api/notifications/mark-all-read")
        time_machine.move_to(timezone.now() + timedelta(minutes=11))

        send_overdue_notifications()

        assert mailoutbox == []

    @pytest.mark.parametrize("change", [{"active": False}, {"notifications_enabled": False}])
    def test_no_email_after_a_deactivation_or_an_opt_out(
        self, crew, vessel, mailoutbox, time_machine, change
    ):
        send_reminder(crew, vessel)
        update_user(crew, change)
        time_machine.move_to(timezone.now() + timedelta(minutes=11))

        send_overdue_notifications()

        assert mailoutbox == []

    def test_email_is_retried_after_an_smtp_failure(
        self, crew, vessel, mailoutbox, time_machine, monkeypatch
    ):
        send_reminder(crew, vessel)
        time_machine.move_to(timezone.now() + timedelta(minutes=11))
        with monkeypatch.context() as patch:
            patch.setattr("accounts.mail.send_mail", Mock(side_effect=SMTPServerDisconnected))
            send_overdue_notifications()

        send_overdue_notifications()

        assert [email.subject for email in mailoutbox] == ["Bunker level needed"]
