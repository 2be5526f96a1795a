"""Stand-ins for the ticket reader, selected with the TICKET_READER setting."""

from datetime import date
from typing import IO

from tickets.reader.interface import Field, Leg, TicketReading

FIXED_READING = TicketReading(
    passenger_names=(Field("Ion Popescu", 0.95),),
    booking_ref=Field("X7K2PQ", 0.6),
    legs=(
        Leg(
            airline=Field("KLM", 0.95),
            flight_no=Field("KL1372", 0.95),
            from_airport=Field("OTP", 0.99),
            to_airport=Field("AMS", 0.99),
            depart_local=Field("2027-01-18T06:00", 0.95),
            arrive_local=Field("2027-01-18T07:55", 0.95),
        ),
    ),
)


class FixedTicketReader:
    def read(self, file: IO[bytes], reference_date: date) -> TicketReading:
        return FIXED_READING


class FailingTicketReader:
    def read(self, file: IO[bytes], reference_date: date) -> TicketReading:
        raise RuntimeError("FailingTicketReader fails on every file.")
