import re
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceToken, SignInCode
from accounts.tests.factories import UserFactory
from tests.support import CommittingClient, create_client, get_errors, run_concurrently

EMAIL = "jan@example.nl"


@pytest.fixture
def user(db):
    return UserFactory(email=EMAIL)


@pytest.fixture
def request_code(anonymous_client, mailoutbox):
    def request_and_read_code(email=EMAIL):
        response = anonymous_client.post("/api/auth/request-code", {"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", mailoutbox[-1].subject).group()

    return request_and_read_code


def verify_code(code, email=EMAIL, **fields):
    return CommittingClient().post("/api/auth/verify", {"email": email, "code": code, **fields})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_is_exchanged_for_a_working_token(user, request_code, anonymous_client):
    session = verify_code(request_code()).json()

    response = anonymous_client.get("/api/me", HTTP_AUTHORIZATION=f"Token {session['token']}")

    assert response.json() == session["user"]
    assert session["user"]["id"] == str(user.id)


def test_address_is_trimmed_and_lower_cased(user, request_code):
    code = request_code(" Jan@Example.nl")

    assert verify_code(code, email="JAN@example.nl ").status_code == 200


@pytest.mark.parametrize("typed_code", ["012345", "012 345", " 012-345\n"])
def test_code_is_text_and_may_be_pasted_with_separators(
    user, request_code, monkeypatch, typed_code
):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 12345)
    request_code()

    assert verify_code(typed_code).status_code == 200


def test_code_and_token_are_stored_only_as_hashes(user, request_code):
    code = request_code()
    stored_code = SignInCode.objects.get().code_hash
    token = verify_code(code).json()["token"]

    assert re.fullmatch("[0-9a-f]{64}", stored_code)
    assert token not in str(DeviceToken.objects.values().get())


@pytest.mark.parametrize("path", ["/api/auth/request-code", "/api/auth/verify"])
@pytest.mark.parametrize("reason", ["unknown", "deactivated", "unsubscribed"])
def test_address_without_access_is_refused(anonymous_client, company, mailoutbox, path, reason):
    if reason != "unknown":
        UserFactory(email=EMAIL, active=reason != "deactivated")
    company.subscription_active = reason != "unsubscribed"
    company.save()

    response = anonymous_client.post(path, {"email": EMAIL, "code": "123456"})

    assert (response.status_code, get_errors(response)) == (403, [("no_access", None)])
    assert mailoutbox == []


def test_code_works_once(user, request_code):
    code = request_code()
    verify_code(code)

    assert get_errors(verify_code(code)) == [("code_expired", "code")]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(595, 200), (601, 400)])
def test_code_is_valid_for_ten_minutes(
    user, request_code, time_machine, age_seconds, expected_status
):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(seconds=age_seconds))

    assert verify_code(code).status_code == expected_status


def test_retried_request_keeps_the_earlier_code_valid(user, request_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 200


def test_using_one_code_invalidates_the_others(user, request_code):
    first_code, second_code = request_code(), request_code()
    verify_code(first_code)

    assert verify_code(second_code).status_code == 400


def test_code_of_another_user_is_incorrect(user, crew, request_code):
    request_code()

    assert get_errors(verify_code(request_code(crew.email))) == [("code_incorrect", "code")]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_incorrect_attempts_invalidate_the_code(
    user, request_code, failure_count, expected_status
):
    code = request_code()
    for _ in range(failure_count):
        verify_code(build_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


def test_concurrent_verifications_of_one_code_issue_one_token(transactional_db, user, request_code):
    code = request_code()

    responses = run_concurrently(lambda: verify_code(code), lambda: verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("nl", "Je inlogcode"), ("en", "Your sign-in code"), ("de", "Ihr Anmeldecode")],
)
def test_code_mail_is_in_the_user_language(db, request_code, mailoutbox, language, expected_text):
    UserFactory(email=EMAIL, language=language)

    request_code()

    assert expected_text in mailoutbox[0].body


def test_requests_for_one_address_are_limited_for_an_hour(
    user, anonymous_client, request_code, settings, time_machine
):
    settings.HOURLY_RATE_LIMITS = settings.HOURLY_RATE_LIMITS | {"request_code_address": 1}
    request_code()

    response = anonymous_client.post(
        "/api/auth/request-code", {"email": EMAIL}, REMOTE_ADDR="192.0.2.9"
    )
    time_machine.move_to(timezone.now() + timedelta(seconds=int(response["Retry-After"])))

    assert response.status_code == 429
    assert request_code()


@pytest.mark.parametrize("operation", ["request_code", "verify"])
def test_requests_from_one_ip_are_limited_whatever_it_forwards(
    anonymous_client, settings, operation
):
    settings.HOURLY_RATE_LIMITS = settings.HOURLY_RATE_LIMITS | {f"{operation}_ip": 2}

    statuses = [
        anonymous_client.post(
            f"/api/auth/{operation.replace('_', '-')}",
            {"email": f"unknown{index}@example.com", "code": "123456"},
            HTTP_X_FORWARDED_FOR=f"192.0.2.{index}",
        ).status_code
        for index in range(3)
    ]

    assert statuses == [403, 403, 429]


def test_sign_out_revokes_only_this_device(user, live_messages):
    phone, computer = create_client(user), create_client(user)
    phone_token = user.device_tokens.earliest("created_at")

    phone.post("/api/auth/sign-out")

    assert [phone.get("/api/me").status_code, computer.get("/api/me").status_code] == [401, 200]
    assert live_messages == [(f"token.{phone_token.id}", {"type": "live.close"})]


def test_sign_out_removes_only_this_devices_push_token(user):
    phone, tablet = create_client(user), create_client(user)
    phone.patch("/api/me", {"pushTokens": ["phone", "tablet"]}, format="json")

    phone.post("/api/auth/sign-out", {"pushToken": "phone"}, format="json")

    assert tablet.get("/api/me").json()["pushTokens"] == ["tablet"]


def test_device_list_names_own_devices_and_marks_the_current_one(user, crew_client, request_code):
    verify_code(request_code(), deviceName="iPhone")

    devices = create_client(user).get("/api/devices").json()["results"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("", True),
        ("iPhone", False),
    ]


def test_user_signs_another_device_out(user):
    lost_phone, computer = create_client(user), create_client(user)

    computer.delete(f"/api/devices/{user.device_tokens.earliest('created_at').id}")

    assert lost_phone.get("/api/me").status_code == 401


def test_request_records_when_the_device_was_last_used(crew, crew_client, time_machine):
    next_day = timezone.now() + timedelta(days=1)
    time_machine.move_to(next_day, tick=False)

    crew_client.get("/api/me")

    assert crew.device_tokens.get().last_used_at == next_day
