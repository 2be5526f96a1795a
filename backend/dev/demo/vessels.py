from datetime import timedelta

from django.utils import timezone

from accounts.models import Company
from fleet.models import Vessel

# Name, ENI number and minimum crew.
VESSELS = [
    ("Rijnstroom", "02334517", 4),
    ("Maasvlakte II", "02329864", 3),
    ("Loreley", "04807231", 4),
    ("Stella Maris", "02331908", 3),
    ("Donau Star", "04812655", 3),
    ("Vertrouwen", "02318472", 2),
]


def seed_vessels(company: Company) -> None:
    Vessel.objects.bulk_create(
        Vessel(
            name=name,
            registration_no=registration_no,
            min_crew=min_crew,
            phone=f"+31 6 5550 20{index:02}",
            created_at=timezone.now() - timedelta(days=400),
        )
        for index, (name, registration_no, min_crew) in enumerate(VESSELS, start=1)
    )
