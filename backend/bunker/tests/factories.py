import factory

from accounts.tests.factories import CompanyOwnedFactory, UserFactory
from bunker.models import BunkerReading
from bunker.services import save_reading
from fleet.tests.factories import VesselFactory


class BunkerReadingFactory(CompanyOwnedFactory):
    class Meta:
        model = BunkerReading

    vessel = factory.SubFactory(VesselFactory, company=factory.SelfAttribute("..company"))
    user = factory.SubFactory(UserFactory, company=factory.SelfAttribute("..company"))
    level_litres = 20_000

    @classmethod
    def _create(cls, model_class, **values):
        reading = model_class(**values)
        save_reading(reading)
        return reading
