"""Reads the fields of a ticket from positioned words, whichever source they come from."""

from collections.abc import Iterable, Sequence
from datetime import date

from tickets.reader.airport_mentions import find_airports
from tickets.reader.booking_refs import find_booking_ref
from tickets.reader.confidence import list_unused_times, rate_leg
from tickets.reader.dates import find_dates
from tickets.reader.exclusions import remove_excluded
from tickets.reader.flight_numbers import find_flights
from tickets.reader.interface import TicketReading
from tickets.reader.itinerary import choose_itinerary
from tickets.reader.journeys import add_journey_times
from tickets.reader.labels import LabelledText, Role
from tickets.reader.layout import Word, build_lines
from tickets.reader.legs import assemble_legs
from tickets.reader.passengers import find_passengers
from tickets.reader.times import find_times
from tickets.reader.wrapping import complete_wrapped_values


def parse_ticket(pages: Iterable[Sequence[Word]], reference_date: date) -> TicketReading:
    text = LabelledText(complete_wrapped_values(build_lines(pages)))
    dates = find_dates(text, reference_date)
    flights = find_flights(text, dates)
    airports = find_airports(text, [*dates, *flights])
    times = find_times(text, [*dates, *flights, *airports])
    flight_dates = [item for item in dates if item.role not in (Role.ISSUE_DATE, Role.OTHER_DATE)]
    mentions = remove_excluded(text, [*flight_dates, *flights, *airports, *times])
    itinerary = choose_itinerary(mentions, reference_date)
    legs = add_journey_times(assemble_legs(itinerary, reference_date), itinerary, reference_date)
    used_flights = {leg.parts.flight.value for leg in legs if leg.parts.flight}
    taken = [*dates, *(flight for flight in flights if flight.value in used_flights)]
    unused_times = list_unused_times(mentions, legs)
    return TicketReading(
        passenger_names=tuple(find_passengers(text)),
        booking_ref=find_booking_ref(text, taken),
        legs=tuple(rate_leg(leg, unused_times) for leg in legs),
    )
