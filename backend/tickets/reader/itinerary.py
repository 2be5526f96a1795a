"""Chooses the set of non-overlapping candidates that explains the document best."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from heapq import nlargest
from itertools import pairwise

from tickets.reader.candidates import Candidate, MentionSequence
from tickets.reader.mentions import AirportMention, FlightMention, Mention, TimeMention

CONNECTION_POINTS = 0.7
SAME_SHAPE_POINTS = 1.0
CONTRADICTION_COST = 10.0
COLUMN_ORDER_COST = 1.0
BEAM_WIDTH = 6
MIN_COLUMN_WIDTH = 8.0


@dataclass(frozen=True)
class Itinerary:
    sequence: MentionSequence
    candidates: tuple[Candidate, ...] = ()
    score: float = 0.0


def get_shape(candidate: Candidate, sequence: MentionSequence) -> list[int]:
    """Return the slots in reading order, which the legs of one document tend to share."""
    slots = [(sequence.indexes[item], slot) for slot, item in enumerate(candidate.slots) if item]
    return [slot for _, slot in sorted(slots)]


def is_contradiction(earlier: Candidate, later: Candidate) -> bool:
    """Detect one flight on two routes, or a journey summary that took its first leg's flight."""
    if not (earlier.flight and later.route):
        return False
    if later.flight and earlier.flight.value == later.flight.value:
        return earlier.route not in (None, later.route)
    return (
        earlier.departure is not None
        and later.departure is not None
        and earlier.departure.value == later.departure.value
        and (later.flight is None or later.route[0] in (earlier.route or later.route))
    )


def extend_itinerary(itinerary: Itinerary, candidate: Candidate, score: float) -> Itinerary:
    sequence, earlier = itinerary.sequence, itinerary.candidates
    if earlier:
        previous = earlier[-1]
        if previous.route and candidate.route and previous.route[1] == candidate.route[0]:
            score += CONNECTION_POINTS
        if get_shape(previous, sequence) == get_shape(candidate, sequence):
            score += SAME_SHAPE_POINTS
        if any(is_contradiction(other, candidate) for other in earlier):
            score -= CONTRADICTION_COST
    return Itinerary(sequence, (*earlier, candidate), itinerary.score + score)


def search_itinerary(sequence: MentionSequence) -> Itinerary:
    """Run a beam search from the first mention to the last."""
    candidates_by_start: dict[int, list[tuple[Candidate, float]]] = {}
    for candidate in dict.fromkeys(sequence.list_candidates()):
        if (score := sequence.score_candidate(candidate)) > 0:
            start = sequence.get_range(candidate).start
            candidates_by_start.setdefault(start, []).append((candidate, score))
    beam = [Itinerary(sequence)]
    itineraries_by_stop: dict[int, list[Itinerary]] = {}
    for index in range(len(sequence.mentions) + 1):
        finished = itineraries_by_stop.pop(index, [])
        beam = nlargest(BEAM_WIDTH, beam + finished, key=lambda itinerary: itinerary.score)
        for candidate, score in candidates_by_start.get(index, []):
            extensions = [extend_itinerary(itinerary, candidate, score) for itinerary in beam]
            itineraries_by_stop.setdefault(sequence.get_range(candidate).stop, []).append(
                max(extensions, key=lambda itinerary: itinerary.score)
            )
    return beam[0]


def list_column_boundaries(mentions: Sequence[Mention]) -> Iterator[float]:
    """Yield x positions that could separate two legs printed side by side."""
    flights = [item for item in mentions if isinstance(item, FlightMention) and item.is_certain]
    for first, second in pairwise(flights):
        left, right = sorted([first.span.left, second.span.left])
        if first.span.get_vertical_gap(second.span) < 1 and right - left > MIN_COLUMN_WIDTH:
            nearby_lefts = [
                item.span.left
                for item in mentions
                if isinstance(item, AirportMention | TimeMention | FlightMention)
                and item.span.get_vertical_gap(first.span) < 12
            ]
            # The second column repeats the first, shifted by the distance between the flights.
            yield min(nearby_lefts) + (right - left) - 2
            yield (left + right) / 2
            return


def choose_itinerary(mentions: Sequence[Mention], reference_date: date) -> Itinerary:
    """Read the mentions line by line, or column by column if that scores better."""
    ordered = sorted(mentions, key=lambda mention: (mention.span.line.index, mention.span.start))
    best = search_itinerary(MentionSequence(ordered, reference_date))
    for boundary in list_column_boundaries(ordered):
        by_column = sorted(ordered, key=lambda mention: mention.span.left > boundary)
        itinerary = search_itinerary(MentionSequence(by_column, reference_date))
        if itinerary.score > best.score + COLUMN_ORDER_COST:
            best = itinerary
    return best
