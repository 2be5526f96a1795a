"""Proposes and scores the ways in which nearby mentions could form one leg.

Scores are additive points. A complete, plausible leg earns about 15; a candidate below 0 is
worse than no leg.
"""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property
from heapq import nlargest
from itertools import combinations, groupby, pairwise
from typing import TypeVar

from tickets.reader.durations import DurationFit, fit_duration
from tickets.reader.labels import Role
from tickets.reader.mentions import AirportMention, FlightMention, Mention, TimeMention

LEG_COST = 6.0
FLIGHT_POINTS = 5.0
ENDPOINT_POINTS = 2.0
COMPLETE_LEG_POINTS = 3.0
LABEL_POINTS = 0.8
PARALLEL_LAYOUT_POINTS = 1.0
SAME_LINE_ROUTE_POINTS = 0.5
DURATION_POINTS = 3.0
MAX_DURATION_COST = 2.0
OTHER_TIME_COST = 5.0
BOARDING_PAIR_COST = 3.0
OTHER_ROUTE_COST = 8.0
REVERSED_TIMES_COST = 1.0
REVERSED_ROUTE_COST = 3.0
SKIPPED_FLIGHT_COST = 2.5
SKIPPED_TIME_COST = 1.5
SKIPPED_AIRPORT_COST = 0.8
SKIPPED_REPEAT_COST = 0.15
# For each line height of the leg, and more for each one of a gap beyond MAX_FREE_GAP.
HEIGHT_COST = 0.1
GAP_COST = 0.2
MAX_FREE_GAP = 4.0
MAX_ADJACENT_GAP = 2.0

MAX_BOARDING_MINUTES = 50
AIRPORT_WINDOW = 3
FLIGHT_WINDOW = 2
MAX_SEARCH_GAP = 30.0
ROUTE_BEAM_WIDTH = 6
CANDIDATE_BEAM_WIDTH = 10

MentionType = TypeVar("MentionType", bound=Mention)


@dataclass(frozen=True, eq=False)
class Candidate:
    flight: FlightMention | None = None
    origin: AirportMention | None = None
    destination: AirportMention | None = None
    departure: TimeMention | None = None
    arrival: TimeMention | None = None

    @property
    def slots(self) -> tuple[Mention | None, ...]:
        return self.flight, self.origin, self.destination, self.departure, self.arrival

    @cached_property
    def mentions(self) -> list[Mention]:
        return [mention for mention in self.slots if mention]

    @property
    def route(self) -> tuple[str, str] | None:
        return (
            (self.origin.code, self.destination.code) if self.origin and self.destination else None
        )

    @property
    def has_certain_flight(self) -> bool:
        return self.flight is not None and self.flight.is_certain

    def fit_duration(self, departure_date: date) -> DurationFit | None:
        if not (self.route and self.departure and self.arrival):
            return None
        return fit_duration(*self.route, departure_date, self.departure.value, self.arrival.value)


def score_endpoint(mention: Mention | None, expected_role: Role) -> float:
    if mention is None:
        return 0.0
    points = ENDPOINT_POINTS * mention.strength
    if mention.role is Role.OTHER_TIME:
        return points - OTHER_TIME_COST
    if mention.role is None:
        return points
    return points + (LABEL_POINTS if mention.role is expected_role else -LABEL_POINTS)


def score_layout(candidate: Candidate) -> float:
    """Reward a compact leg whose arrival half is laid out like its departure half."""
    ys = sorted(mention.span.line.y for mention in candidate.mentions)
    score = -HEIGHT_COST * (ys[-1] - ys[0])
    score -= GAP_COST * sum(max(0, below - above - MAX_FREE_GAP) for above, below in pairwise(ys))
    _, origin, destination, departure, arrival = candidate.slots
    if departure and arrival and arrival.span.is_left_of(departure.span):
        score -= REVERSED_TIMES_COST
    if origin and destination:
        score += SAME_LINE_ROUTE_POINTS * (origin.span.line is destination.span.line)
    elif (airport := origin or destination) and departure and arrival:
        is_nearer_departure = airport.span.get_distance(
            departure.span
        ) <= airport.span.get_distance(arrival.span)
        score += LABEL_POINTS * (is_nearer_departure == (airport is origin))
    if origin and destination and departure and arrival:
        departure_offset = origin.span.line.y - departure.span.line.y
        arrival_offset = destination.span.line.y - arrival.span.line.y
        score += PARALLEL_LAYOUT_POINTS * (abs(departure_offset - arrival_offset) < 0.6)
        if departure.span.is_left_of(arrival.span) and destination.span.is_left_of(origin.span):
            score -= REVERSED_ROUTE_COST
    return score


def score_duration(candidate: Candidate, reference_date: date) -> float:
    """Reward times that fit the route. Two close times that do not are boarding and departure."""
    departure, arrival = candidate.departure, candidate.arrival
    if not (departure and arrival):
        return 0.0
    points = 0.0
    if fit := candidate.fit_duration(reference_date):
        points = DURATION_POINTS - 0.5 * fit.error - 2 * max(0, fit.error - 1)
        if points > -MAX_DURATION_COST:
            return points
    minutes = arrival.minute_of_day - departure.minute_of_day
    is_boarding_pair = arrival.role is not Role.ARRIVAL and 0 <= minutes <= MAX_BOARDING_MINUTES
    return max(points, -MAX_DURATION_COST) - BOARDING_PAIR_COST * is_boarding_pair


def may_be_reversed(first: Mention, second: Mention) -> bool:
    """Tell whether `second` can be the departure end although it follows `first` in the text."""
    is_labelled = (first.role, second.role) == (Role.ARRIVAL, Role.DEPARTURE)
    return is_labelled or second.span.is_left_of(first.span)


def get_skip_cost(mention: Mention, candidate: Candidate) -> float:
    """Return the cost of leaving `mention` unused between the mentions of `candidate`."""
    if isinstance(mention, FlightMention):
        is_repeat = candidate.flight is not None and candidate.flight.value == mention.value
        return 0.0 if is_repeat else SKIPPED_FLIGHT_COST * mention.strength**3
    if isinstance(mention, TimeMention) and mention.role is not Role.OTHER_TIME:
        return SKIPPED_TIME_COST * mention.strength**2
    if isinstance(mention, AirportMention):
        is_repeat = mention.code in (candidate.route or ())
        return SKIPPED_REPEAT_COST if is_repeat else SKIPPED_AIRPORT_COST * mention.strength
    return 0.0


class MentionSequence:
    """The mentions of a document in one reading order."""

    def __init__(self, mentions: Sequence[Mention], reference_date: date) -> None:
        self.mentions = mentions
        self.indexes = {mention: index for index, mention in enumerate(mentions)}
        self._reference_date = reference_date
        self._line_codes: dict[Mention, list[str]] = {}
        for _, group in groupby(mentions, key=lambda mention: mention.span.line):
            neighbours = list(group)
            codes = [item.code for item in neighbours if isinstance(item, AirportMention)]
            self._line_codes |= dict.fromkeys(neighbours, codes)
        airports = [item for item in mentions if isinstance(item, AirportMention)]
        self._adjacent_codes = {
            time: {
                airport.code
                for airport in airports
                if airport.span.get_vertical_gap(time.span) < MAX_ADJACENT_GAP
            }
            for time in mentions
            if isinstance(time, TimeMention)
        }

    def get_range(self, candidate: Candidate) -> range:
        indexes = [self.indexes[mention] for mention in candidate.mentions]
        return range(min(indexes), max(indexes) + 1)

    def score_candidate(self, candidate: Candidate) -> float:
        score = score_layout(candidate) - LEG_COST
        if candidate.flight:
            score += FLIGHT_POINTS * candidate.flight.strength
        score += score_endpoint(candidate.origin, Role.DEPARTURE)
        score += score_endpoint(candidate.departure, Role.DEPARTURE)
        score += score_endpoint(candidate.destination, Role.ARRIVAL)
        score += score_endpoint(candidate.arrival, Role.ARRIVAL)
        score += score_duration(candidate, self._reference_date)
        if self._has_other_route(candidate):
            score -= OTHER_ROUTE_COST
        if self._has_times_of_other_route(candidate):
            score -= OTHER_ROUTE_COST
        if candidate.flight and candidate.route and candidate.departure:
            score += COMPLETE_LEG_POINTS
        skipped = (self.mentions[index] for index in self.get_range(candidate))
        return score - sum(
            get_skip_cost(mention, candidate)
            for mention in skipped
            if mention not in candidate.mentions
        )

    def list_candidates(self) -> Iterator[Candidate]:
        """Extend each seed with the best nearby routes, and those with nearby flights."""
        for seed in self._list_seeds():
            candidates = self._keep_best(self._add_routes(seed), ROUTE_BEAM_WIDTH)
            if not seed.flight:
                flights = self._list_nearby(FlightMention, seed, FLIGHT_WINDOW)
                candidates += [
                    replace(candidate, flight=flight)
                    for candidate in candidates
                    for flight in flights
                ]
            yield from self._keep_best(candidates, CANDIDATE_BEAM_WIDTH)
            # Fallbacks for when a neighbouring leg takes the flight or the airports.
            yield from candidates[:2]

    def _has_other_route(self, candidate: Candidate) -> bool:
        """Detect a flight or departure whose line names a route other than the candidate's."""
        anchors = filter(None, [candidate.flight, candidate.departure])
        return candidate.route is not None and any(
            len(set(codes)) > 1 and candidate.route not in combinations(codes, 2)
            for codes in map(self._line_codes.__getitem__, anchors)
        )

    def _has_times_of_other_route(self, candidate: Candidate) -> bool:
        """Detect a departure that is far from the candidate's origin and adjacent to a route."""
        departure, origin = candidate.departure, candidate.origin
        if not (departure and origin and candidate.route):
            return False
        adjacent_codes = self._adjacent_codes[departure]
        is_far = departure.span.get_vertical_gap(origin.span) > MAX_FREE_GAP
        return is_far and len(adjacent_codes) > 1 and not adjacent_codes >= set(candidate.route)

    def _keep_best(self, candidates: Iterable[Candidate], count: int) -> list[Candidate]:
        return nlargest(count, candidates, key=self.score_candidate)

    def _list_seeds(self) -> Iterator[Candidate]:
        times = [mention for mention in self.mentions if isinstance(mention, TimeMention)]
        for index, departure in enumerate(times):
            if departure.role is not Role.OTHER_TIME:
                yield Candidate(departure=departure)
            for arrival in times[index + 1 : index + 4]:
                is_near = departure.span.get_vertical_gap(arrival.span) < MAX_SEARCH_GAP
                has_flight_time = {departure.role, arrival.role} != {Role.OTHER_TIME}
                if is_near and has_flight_time:
                    yield Candidate(departure=departure, arrival=arrival)
                    if arrival is times[index + 1] and may_be_reversed(departure, arrival):
                        yield Candidate(departure=arrival, arrival=departure)
        for mention in self.mentions:
            if isinstance(mention, FlightMention):
                yield Candidate(flight=mention)

    def _add_routes(self, seed: Candidate) -> Iterator[Candidate]:
        airports = self._list_nearby(AirportMention, seed, AIRPORT_WINDOW)
        yield seed
        for airport in airports:
            yield replace(seed, origin=airport)
            yield replace(seed, destination=airport)
        for first, second in combinations(airports, 2):
            if first.code != second.code:
                yield replace(seed, origin=first, destination=second)
                if may_be_reversed(first, second):
                    yield replace(seed, origin=second, destination=first)

    def _list_nearby(
        self, kind: type[MentionType], seed: Candidate, window: int
    ) -> list[MentionType]:
        """Return the first `window` mentions of `kind` before, inside and after `seed`."""
        seed_range = self.get_range(seed)

        def filter_nearby(mentions: Sequence[Mention]) -> list[MentionType]:
            return [
                mention
                for mention in mentions
                if isinstance(mention, kind)
                and mention.span.get_vertical_gap(seed.mentions[0].span) < MAX_SEARCH_GAP
            ]

        return [
            *filter_nearby(self.mentions[: seed_range.start])[-window:],
            *filter_nearby(self.mentions[seed_range.start : seed_range.stop])[: window + 1],
            *filter_nearby(self.mentions[seed_range.stop :])[:window],
        ]
