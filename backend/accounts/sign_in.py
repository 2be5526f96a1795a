"""Sign-in with a one-time code that is sent by e-mail."""

import secrets
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django_scopes import scopes_disabled

from accounts.mail import MAIL_ERRORS, send_sign_in_code
from accounts.models import SignInCode, User
from accounts.tokens import issue_token
from core.errors import ForbiddenError, InvalidInputError, UnavailableError
from core.tenancy import company_scope

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def request_code(email: str) -> None:
    """Send a new code. Earlier codes stay valid, since a retry may overtake the first mail."""
    user = _get_user_with_access(email)
    with company_scope(user.company_id):
        code = issue_code(user)
    try:
        send_sign_in_code(user, code, CODE_LIFETIME)
    except MAIL_ERRORS as error:
        raise UnavailableError("mail_unavailable", "The code could not be sent.") from error


def issue_code(user: User) -> str:
    """Store the hash of a new code for `user`, and return the code."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    SignInCode.objects.create(
        user=user, code_hash=_hash_code(user, code), expires_at=timezone.now() + CODE_LIFETIME
    )
    return code


def verify_code(email: str, code: str, device_name: str) -> tuple[User, str]:
    """Exchange a valid code for the user and a new token."""
    user = _get_user_with_access(email)
    code_hash = _hash_code(user, code)
    # The error is raised after the transaction, which must commit the failed attempt.
    with company_scope(user.company_id):
        User.objects.select_for_update(no_key=True).get(pk=user.pk)
        valid_codes = user.sign_in_codes.filter(expires_at__gt=timezone.now())
        valid_hashes = list(valid_codes.values_list("code_hash", flat=True))
        if any(constant_time_compare(valid_hash, code_hash) for valid_hash in valid_hashes):
            user.sign_in_codes.all().delete()
            return user, issue_token(user, device_name)

        valid_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
        is_exhausted = valid_codes.filter(failed_attempt_count__gte=MAX_FAILED_ATTEMPTS).exists()
        if is_exhausted:
            user.sign_in_codes.all().delete()

    if is_exhausted or not valid_hashes:
        raise InvalidInputError("code_expired", "No code is valid; request one.", attr="code")
    raise InvalidInputError("code_incorrect", "The code is incorrect.", attr="code")


def _get_user_with_access(email: str) -> User:
    with scopes_disabled():
        users = User.objects.filter(email=email, active=True, company__subscription_active=True)
        user = users.select_related("company").first()
    if user is None:
        raise ForbiddenError("no_access", "Your company has not given this address access.")
    return user


def _hash_code(user: User, code: str) -> str:
    return salted_hmac("sign-in-code", f"{user.id}:{code}", algorithm="sha256").hexdigest()
