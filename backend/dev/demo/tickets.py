"""Flights for the crew changes of the next weeks, with some still missing and one that is late."""

from datetime import datetime, time, timedelta
from itertools import cycle
from typing import NamedTuple
from uuid import uuid4

from django.utils import timezone

from accounts.models import Company
from dev.tickets.bookings import Booking, Flight
from dev.tickets.generator import generate_pdf
from files.services import prepare_upload, store_file
from planning.models import Assignment
from tickets.airports import to_airport_time
from tickets.models import Extraction, Ticket, TicketStatus
from tickets.reader.carriers import CARRIER_NAMES


class Service(NamedTuple):
    flight_no: str
    from_airport: str
    to_airport: str
    departure: time
    duration_minutes: int


class Route(NamedTuple):
    inbound: Service
    homebound: Service


BUCHAREST = Route(
    Service("KL1372", "OTP", "AMS", time(6, 0), 175),
    Service("KL1379", "AMS", "OTP", time(20, 50), 165),
)
BASEL = Route(
    Service("KL1983", "AMS", "BSL", time(7, 5), 80),
    Service("KL1988", "BSL", "AMS", time(18, 15), 90),
)
ZAGREB = Route(
    Service("OU416", "ZAG", "FRA", time(6, 50), 95),
    Service("OU415", "FRA", "ZAG", time(21, 30), 85),
)
# It lands after the crew change at noon.
CLUJ = Route(
    Service("W43391", "CLJ", "DTM", time(12, 10), 145),
    Service("W43392", "DTM", "CLJ", time(19, 5), 135),
)
BOOKINGS = [
    ("Pieter de Wit", "X7K2PQ", BASEL),
    ("Andrei Popescu", "HQW4RT", BUCHAREST),
    ("Daniel Ionescu", "3NB8ZC", BUCHAREST),
    ("Ion Marin", "TZ4M9D", BUCHAREST),
    ("Ante Horvat", "PL6VXA", ZAGREB),
    ("Branko Petrović", "K2RD7E", ZAGREB),
    ("Florin Radu", "GE5YUN", CLUJ),
]


def seed_tickets(company: Company) -> None:
    for (name, booking_ref, route), layout in zip(BOOKINGS, cycle(["side_by_side", "table"])):
        assignments = Assignment.objects.filter(user__name=name, end__gt=timezone.now())
        assignment = assignments.earliest("start")
        flights = (
            _build_flight(route.inbound, assignment.start),
            _build_flight(route.homebound, assignment.end),
        )
        booking = Booking(booking_ref, (name,), flights, assignment.start.date() - timedelta(12))
        upload = prepare_upload(f"e-ticket-{booking_ref}.pdf", generate_pdf(booking, layout))
        file, draft_id = store_file(upload, keep_original=True), uuid4()
        Ticket.objects.bulk_create(
            Ticket(
                assignment=assignment,
                user_id=assignment.user_id,
                file=file,
                status=TicketStatus.CONFIRMED,
                draft_id=draft_id,
                extraction=Extraction.DONE,
                airline=CARRIER_NAMES[flight.flight_no[:2]],
                flight_no=flight.flight_no,
                from_airport=flight.from_airport,
                to_airport=flight.to_airport,
                depart_at=to_airport_time(flight.depart_local, flight.from_airport),
                arrive_at=to_airport_time(flight.arrive_local, flight.to_airport),
                booking_ref=booking_ref,
                passenger_name=name,
                is_inbound=flight is flights[0],
            )
            for flight in flights
        )


def _build_flight(service: Service, crew_change: datetime) -> Flight:
    depart_local = datetime.combine(crew_change.date(), service.departure)
    depart_at = to_airport_time(depart_local, service.from_airport)
    arrive_at = depart_at + timedelta(minutes=service.duration_minutes)
    arrive_local = to_airport_time(arrive_at, service.to_airport).replace(tzinfo=None)
    return Flight(
        service.flight_no, service.from_airport, service.to_airport, depart_local, arrive_local
    )
