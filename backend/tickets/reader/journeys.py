"""Completes connections whose only times are those of the whole journey."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tickets.reader.airports import estimate_flight_duration, load_airports
from tickets.reader.durations import DAY
from tickets.reader.itinerary import Itinerary
from tickets.reader.leg_dates import find_leg_dates
from tickets.reader.legs import DatedLeg

MIN_CONNECTION_TIME = timedelta(minutes=30)

Route = tuple[str, str]


def find_connection(legs: Sequence[DatedLeg], journey_route: Route) -> range | None:
    """Return the indexes of the first legs without times that lead along `journey_route`."""
    start, current_code = 0, journey_route[0]
    for index, leg in enumerate(legs):
        route = None if leg.parts.departure or leg.parts.arrival else leg.parts.route
        if route and route[0] == journey_route[0]:
            start, current_code = index, route[0]
        current_code = route[1] if route and route[0] == current_code else ""
        if current_code == journey_route[1]:
            return range(start, index + 1)
    return None


def estimate_arrival_date(routes: Sequence[Route], departure_at: datetime, arrival: time) -> date:
    """Return the first date on which a passenger can complete `routes` at the time `arrival`."""
    airports = load_airports()
    duration = MIN_CONNECTION_TIME * (len(routes) - 1)
    for from_code, to_code in routes:
        duration += estimate_flight_duration(airports[from_code], airports[to_code])
    start = departure_at.replace(tzinfo=ZoneInfo(airports[routes[0][0]].time_zone))
    earliest = (start + duration).astimezone(ZoneInfo(airports[routes[-1][1]].time_zone))
    return earliest.date() + (arrival < earliest.time()) * DAY


def add_journey_times(
    legs: Sequence[DatedLeg], itinerary: Itinerary, reference_date: date
) -> list[DatedLeg]:
    """Give a journey summary's departure to its first leg, and its arrival to its last."""
    completed = list(legs)
    dates = find_leg_dates(itinerary, reference_date)
    for summary, summary_date in zip(itinerary.candidates, dates, strict=True):
        if summary.flight or not (summary.route and summary.departure and summary.arrival):
            continue
        indexes = find_connection(completed, summary.route)
        if not indexes or len(indexes) < 2:
            continue
        arrival_date = estimate_arrival_date(
            [route for index in indexes if (route := completed[index].parts.route)],
            datetime.combine(summary_date.value, summary.departure.value),
            summary.arrival.value,
        )
        first, last = completed[indexes[0]].parts, completed[indexes[-1]].parts
        completed[indexes[0]] = DatedLeg(replace(first, departure=summary.departure), summary_date)
        completed[indexes[-1]] = DatedLeg(
            replace(last, arrival=summary.arrival),
            replace(summary_date, value=arrival_date).mark_doubtful(),
        )
    return completed
