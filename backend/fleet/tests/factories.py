import factory

from accounts.tests.factories import CompanyOwnedFactory
from fleet.models import Vessel


class VesselFactory(CompanyOwnedFactory):
    class Meta:
        model = Vessel

    name = factory.Sequence(lambda index: f"Vessel {index:04}")
    registration_no = factory.Sequence(lambda index: f"{2330000 + index:08}")
    min_crew = 3
