from argparse import ArgumentParser
from typing import Any
from uuid import uuid4

from django.core.management import BaseCommand, CommandError
from django.db import IntegrityError
from rest_framework.serializers import Serializer

from accounts.mail import MAIL_ERRORS, send_invitation
from accounts.models import DEFAULT_TIME_ZONE, Language, PendingInvitation
from accounts.serializers import CompanySerializer, UserSerializer
from core.roles import Role
from core.tenancy import company_scope


class Command(BaseCommand):
    help = "Create a subscribed company and invite its first office user."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--office-email", required=True)
        parser.add_argument("--office-name", required=True)
        parser.add_argument("--language", choices=Language.values, default=Language.ENGLISH.value)
        parser.add_argument("--time-zone", default=DEFAULT_TIME_ZONE)

    def handle(self, *args: Any, **options: Any) -> None:
        if not options["office_email"].strip():
            raise CommandError("--office-email must not be blank.")
        company_id = uuid4()
        company_data = {"name": options["name"], "time_zone": options["time_zone"]}
        user_data = {
            "name": options["office_name"],
            "email": options["office_email"],
            "language": options["language"],
            "role": Role.OFFICE,
        }
        try:
            with company_scope(company_id):
                company = _validate_and_save(CompanySerializer(data=company_data), id=company_id)
                user = _validate_and_save(UserSerializer(data=user_data), company=company)
        except IntegrityError as error:
            raise CommandError("--office-email belongs to an active user.") from error

        self.stdout.write(f"Created {company.name} with id {company.id}.")
        try:
            send_invitation(user)
        except MAIL_ERRORS as error:
            with company_scope(company_id):
                PendingInvitation.objects.create(user=user)
            self.stderr.write(f"The invitation was not sent ({error}); a worker will retry it.")


def _validate_and_save(serializer: Serializer[Any], **values: Any) -> Any:
    if not serializer.is_valid():
        raise CommandError(
            " ".join(f"{field}: {errors[0]}" for field, errors in serializer.errors.items())
        )
    return serializer.save(**values)
