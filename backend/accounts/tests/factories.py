import factory
from django.utils import timezone

from accounts.models import Company, User
from core.roles import Role

SAME_COMPANY = factory.SelfAttribute("..company")


class CompanyFactory(factory.django.DjangoModelFactory):
    """Returns the same company for the same name, so records share one company by default."""

    class Meta:
        model = Company
        django_get_or_create = ["name"]

    name = "Test Shipping"


class CompanyOwnedFactory(factory.django.DjangoModelFactory):
    class Meta:
        abstract = True

    company = factory.SubFactory(CompanyFactory)


class UserFactory(CompanyOwnedFactory):
    class Meta:
        model = User

    name = factory.Sequence(lambda index: f"Person {index:04}")
    email = factory.Sequence(lambda index: f"person{index}@example.com")
    role = Role.CREW
    active = True
    deactivated_at = factory.LazyAttribute(lambda user: None if user.active else timezone.now())
