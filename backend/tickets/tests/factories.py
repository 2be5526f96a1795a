from datetime import timedelta

import factory

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory
from files.tests.factories import StoredFileFactory
from planning.tests.factories import AssignmentFactory
from tickets.models import Ticket


class DraftFactory(CompanyOwnedFactory):
    class Meta:
        model = Ticket

    assignment = factory.SubFactory(AssignmentFactory, company=SAME_COMPANY)
    user = factory.SelfAttribute("assignment.user")
    file = factory.SubFactory(StoredFileFactory, company=SAME_COMPANY)


class TicketFactory(DraftFactory):
    """By default it lands three hours before boarding."""

    status = "confirmed"
    draft_id = factory.Faker("uuid4")
    airline = "KLM"
    flight_no = "KL1372"
    from_airport = "OTP"
    to_airport = "AMS"
    depart_at = factory.LazyAttribute(lambda item: item.assignment.start - timedelta(hours=6))
    arrive_at = factory.LazyAttribute(lambda item: item.depart_at + timedelta(hours=3))
    booking_ref = "X7K2PQ"
    passenger_name = factory.SelfAttribute("user.name")


def build_leg(**values):
    return {
        "airline": "KLM",
        "flightNo": "KL1372",
        "fromAirport": "OTP",
        "toAirport": "AMS",
        "departAt": "2027-05-10T06:00",
        "arriveAt": "2027-05-10T07:55",
        "bookingRef": "X7K2PQ",
        "passengerName": "Ion Popescu",
        **values,
    }
