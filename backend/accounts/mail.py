"""Account mail, in the recipient's language."""

from datetime import timedelta
from smtplib import SMTPException

from django.conf import settings
from django.core.mail import send_mail
from django.utils import translation
from django.utils.translation import gettext as _

from accounts.models import User

MAIL_ERRORS = (SMTPException, OSError)


def send_sign_in_code(user: User, code: str, lifetime: timedelta) -> None:
    values = {"code": code, "minutes": lifetime // timedelta(minutes=1)}
    with translation.override(user.language):
        send_user_mail(
            user,
            _("%(code)s is your Walboord code") % values,
            _("Your sign-in code is %(code)s. It is valid for %(minutes)d minutes.") % values,
            _("If you did not ask for it, you can ignore this e-mail."),
        )


def send_invitation(user: User) -> None:
    values = {"company": user.company.name, "email": user.email}
    with translation.override(user.language):
        send_user_mail(
            user,
            _("%(company)s invites you to Walboord") % values,
            _("%(company)s has given you access to Walboord, its crew planning app.") % values,
            _("Sign in with %(email)s. You need no password: we send you a code.") % values,
            settings.PUBLIC_URL,
        )


def send_user_mail(user: User, subject: str, *paragraphs: str) -> None:
    """Greet `user` in the active language. A line break in `subject` becomes a space."""
    greeting = _("Hello %(name)s,") % {"name": user.name}
    body = "\n\n".join([greeting, *paragraphs])
    send_mail(" ".join(subject.split()), body, None, [str(user.email)])
