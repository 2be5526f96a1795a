from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory, UserFactory
from fleet.tests.factories import VesselFactory
from planning.models import Absence, Assignment, Certificate, GapFill, OutOfServicePeriod


class AssignmentFactory(CompanyOwnedFactory):
    """By default it began yesterday and lasts two weeks."""

    class Meta:
        model = Assignment

    vessel = factory.SubFactory(VesselFactory, company=SAME_COMPANY)
    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    role_on_board = factory.LazyAttribute(
        lambda item: "captain" if item.user.role == "captain" else "crew"
    )
    start = factory.LazyFunction(lambda: timezone.now() - timedelta(days=1))
    end = factory.LazyAttribute(lambda item: item.start + timedelta(days=14))


class DatePeriodFactory(CompanyOwnedFactory):
    class Meta:
        abstract = True

    start_date = factory.LazyAttribute(lambda item: item.company.get_today())
    end_date = factory.LazyAttribute(lambda item: item.start_date + timedelta(days=6))


class AbsenceFactory(DatePeriodFactory):
    class Meta:
        model = Absence

    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    kind = "leave"
    status = "approved"


class OutOfServicePeriodFactory(DatePeriodFactory):
    class Meta:
        model = OutOfServicePeriod

    vessel = factory.SubFactory(VesselFactory, company=SAME_COMPANY)


class CertificateFactory(CompanyOwnedFactory):
    class Meta:
        model = Certificate

    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    kind = "medical"
    expires_on = factory.LazyAttribute(lambda item: item.company.get_today() + timedelta(days=365))


class GapFillFactory(CompanyOwnedFactory):
    class Meta:
        model = GapFill

    time_limit_seconds = 10
