"""Finds the departure date of each leg of an itinerary."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from tickets.reader.candidates import Candidate
from tickets.reader.durations import DAY
from tickets.reader.itinerary import Itinerary
from tickets.reader.labels import Role
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE, DateMention, Mention

# In line heights.
MAX_LEVEL_GAP = 0.8
MAX_CERTAIN_GAP = 12.0
GUESSED_DATE_CONFIDENCE = 0.3


@dataclass(frozen=True)
class LegDate:
    value: date
    confidence: float
    is_year_inferred: bool
    # True if the date is printed for an earlier leg, as a heading over a connection is.
    is_shared: bool = False

    def mark_doubtful(self) -> "LegDate":
        return replace(self, confidence=min(self.confidence, DOUBTFUL_CONFIDENCE))


@dataclass(frozen=True)
class Surroundings:
    """The dates around one leg, in reading order. `before` and `after` end at the next leg."""

    candidate: Candidate
    earlier: list[DateMention]
    before: list[DateMention]
    inside: list[DateMention]
    after: list[DateMention]

    def get_gap(self, mention: Mention) -> float:
        return min(mention.span.get_vertical_gap(other.span) for other in self.candidate.mentions)


def select_dates(mentions: Sequence[Mention]) -> list[DateMention]:
    return [mention for mention in mentions if isinstance(mention, DateMention)]


def is_level(first: Mention, second: Mention) -> bool:
    return first.span.get_vertical_gap(second.span) < MAX_LEVEL_GAP


def list_surroundings(itinerary: Itinerary) -> list[Surroundings]:
    mentions = itinerary.sequence.mentions
    ranges = [itinerary.sequence.get_range(candidate) for candidate in itinerary.candidates]
    surroundings = []
    previous_stop = 0
    for index, candidate in enumerate(itinerary.candidates):
        start, stop = ranges[index].start, ranges[index].stop
        next_start = ranges[index + 1].start if index + 1 < len(ranges) else len(mentions)
        while start > previous_stop and is_level(
            mentions[start - 1], mentions[ranges[index].start]
        ):
            start -= 1
        last = mentions[stop - 1]
        is_line_shared = next_start < len(mentions) and is_level(mentions[next_start], last)
        while stop < next_start and not is_line_shared and is_level(mentions[stop], last):
            stop += 1
        surroundings.append(
            Surroundings(
                candidate,
                earlier=select_dates(mentions[:start]),
                before=select_dates(mentions[previous_stop:start]),
                inside=select_dates(mentions[start:stop]),
                after=select_dates(mentions[stop:next_start]),
            )
        )
        previous_stop = stop
    return surroundings


def are_dates_below(surroundings: Sequence[Surroundings]) -> bool:
    """Decide for the whole document whether a date outside a leg is printed below or above it."""
    undated = [item for item in surroundings if not item.inside]
    if not all(item.after for item in undated):
        return False
    if not all(item.earlier for item in undated):
        return True
    gap_below = sum(item.get_gap(item.after[0]) for item in undated)
    gap_above = sum(item.get_gap(item.earlier[-1]) for item in undated)
    return gap_below < 0.75 * gap_above


def choose_mention(item: Surroundings, are_below: bool) -> DateMention | None:
    if item.inside:
        first_two = item.inside[:2]
        if (
            first_two[-1].span.is_left_of(first_two[0].span)
            and first_two[-1].value < first_two[0].value
        ):
            return first_two[-1]
        return min(item.inside, key=lambda mention: mention.role is not Role.DEPARTURE)
    if are_below or not item.earlier:
        return item.after[0] if item.after else None
    last_line = item.earlier[-1].span.line
    return next(
        mention for mention in item.before or item.earlier[-1:] if mention.span.line is last_line
    )


def get_day_offset(candidate: Candidate, departure_date: date) -> int:
    if fit := candidate.fit_duration(departure_date):
        return fit.day_offset
    departure, arrival = candidate.departure, candidate.arrival
    return int(bool(departure and arrival and arrival.value < departure.value))


def correct_arrival_date(mention: DateMention, item: Surroundings) -> DateMention:
    """Step back to the departure date if `mention` is the arrival date of an overnight leg."""
    offset = get_day_offset(item.candidate, mention.value) * DAY
    later_dates = {other.value for other in [*item.inside, *item.after[:2]]}
    if not offset or mention.value + offset in later_dates:
        return mention
    previous = [*item.earlier[-1:], *item.inside]
    departure = item.candidate.departure
    arrival = item.candidate.arrival
    is_nearer_arrival = (
        departure is not None
        and arrival is not None
        and mention.span.get_distance(arrival.span) < mention.span.get_distance(departure.span)
    )
    if not is_nearer_arrival and not item.before:
        return mention
    return next((other for other in previous if other.value == mention.value - offset), mention)


def find_leg_dates(itinerary: Itinerary, reference_date: date) -> list[LegDate]:
    """Return one date for each leg; `reference_date` as a guess if the document prints none."""
    surroundings = list_surroundings(itinerary)
    are_below = are_dates_below(surroundings)
    leg_dates: list[LegDate] = []
    for item in surroundings:
        mention = choose_mention(item, are_below)
        if mention is None:
            leg_dates.append(LegDate(reference_date, GUESSED_DATE_CONFIDENCE, False, True))
            continue
        mention = correct_arrival_date(mention, item)
        is_shared = mention not in [*item.before, *item.inside, *item.after]
        is_remote = not is_shared and item.get_gap(mention) > MAX_CERTAIN_GAP
        confidence = min(mention.confidence, DOUBTFUL_CONFIDENCE if is_remote else 1.0)
        leg_dates.append(LegDate(mention.value, confidence, mention.is_year_inferred, is_shared))
    return leg_dates
