import factory
from django.db import transaction

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory, UserFactory
from bunker.models import BunkerReading
from bunker.services import save_reading
from fleet.tests.factories import VesselFactory


class BunkerReadingFactory(CompanyOwnedFactory):
    class Meta:
        model = BunkerReading

    vessel = factory.SubFactory(VesselFactory, company=SAME_COMPANY)
    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    level_litres = 20_000

    @classmethod
    def _create(cls, model_class, **values):
        reading = model_class(**values)
        with transaction.atomic():
            save_reading(reading)
        return reading
