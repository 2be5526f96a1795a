"""Finds the booking reference."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence

from tickets.reader.airport_mentions import build_name_index
from tickets.reader.carriers import CARRIER_NAME_INDEX
from tickets.reader.interface import Field
from tickets.reader.labels import LABEL_INDEX, LabelledText, Role
from tickets.reader.layout import Span
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE, Mention, limit_by_ocr
from tickets.reader.vocabulary import MONTHS, NON_NAME_WORDS, WEEKDAYS

CODE_PATTERN = re.compile(r"(?<![A-Z0-9@.+])[A-Z0-9]{5,13}(?![A-Za-z0-9@]|[-/.,]\d|/[A-Z]{3})")
RECORD_LOCATOR_LENGTH = 6
# In line heights.
MAX_GAP_BELOW_LABEL = 8.0
MAX_WORDS_AFTER_LABEL = 6
LABEL_SCORES = {Role.BOOKING_REF: 1.0, Role.BOOKING: 0.8}
UNLABELLED_SCORE = 0.35
MIN_CERTAIN_SCORE = 0.7
UNPRONOUNCEABLE_PATTERN = re.compile(r"(?=.*[^AEIOUY]{4})[A-Z]{6}")
AIRLINE_PATTERN = re.compile(r"airline|check-?in|maatschappij|fluggesellschaft|flygbolag", re.I)


def is_word(code: str) -> bool:
    indexes = (LABEL_INDEX, CARRIER_NAME_INDEX, build_name_index())
    is_known = any(code.lower() in words for words in (NON_NAME_WORDS, MONTHS, WEEKDAYS))
    return code.isalpha() and (is_known or any(any(index.find_all(code)) for index in indexes))


def score_shape(code: str) -> float:
    """Prefer an airline's six-character record locator to an agency's order number."""
    if code.isdigit():
        return 0.55 if len(code) < 13 else 0.0
    if len(code) == RECORD_LOCATOR_LENGTH:
        return 0.9 if code.isalpha() else 1.0
    if code.isalpha():
        return 0.5 if len(code) <= 7 else 0.0
    return 0.8 if len(code) <= 8 else 0.6


def score_labels(text: LabelledText, span: Span) -> Iterator[float]:
    """Yield a score for each booking label to the left of `span` or above it."""
    for label in text.get_labels(*LABEL_SCORES):
        score = LABEL_SCORES[label.role] + 0.05 * bool(
            AIRLINE_PATTERN.search(label.span.cell.folded)
        )
        gap = span.line.y - label.span.line.y
        if label.span.line is span.line and label.span.end <= span.start:
            between = span.line.folded[label.span.end : span.start]
            word_count = len(re.findall(r"\w+", between))
            if word_count <= MAX_WORDS_AFTER_LABEL:
                yield score - 0.04 * word_count - 0.1 * max(0, between.count("\t") - 1)
        elif CODE_PATTERN.search(label.span.line.folded, label.span.end, label.span.cell.end):
            continue  # The label's own cell holds its value.
        elif 0 < gap < MAX_GAP_BELOW_LABEL and label.span.cell.get_horizontal_gap(span) < 1:
            yield score - 0.04 * gap - 0.25 * (span.cell.text != span.text)
        elif abs(gap) < 2 and span.cell.text == span.text:
            yield score - 0.3


def find_booking_ref(text: LabelledText, taken: Sequence[Mention]) -> Field | None:
    spans = [
        span
        for line in text.lines
        for match in CODE_PATTERN.finditer(line.folded)
        if score_shape((span := Span(line, *match.span())).folded)
    ]
    spans = [span for span in spans if not any(span.overlaps(item.span) for item in taken)]
    counts = Counter(span.folded for span in spans)
    scores: dict[Span, float] = {}
    for span in spans:
        code = span.folded
        is_locator = score_shape(code) == 1 or UNPRONOUNCEABLE_PATTERN.fullmatch(code) is not None
        label_score = max(score_labels(text, span), default=UNLABELLED_SCORE * is_locator)
        if label_score and not is_word(code):
            scores[span] = label_score * score_shape(code) + 0.01 * min(counts[code], 3)
    if not scores:
        return None
    best = max(scores, key=scores.__getitem__)
    has_rival = any(
        span.folded != best.folded and scores[best] - score < 0.1 for span, score in scores.items()
    )
    # No check digit or context tells O from 0 or I from 1 in a reference.
    has_lookalike = best.ocr_confidence < 1 and re.search(r"[O0I1]", best.folded)
    if scores[best] < MIN_CERTAIN_SCORE:
        return Field(best.folded, 0.5)
    confidence = DOUBTFUL_CONFIDENCE if has_rival or has_lookalike else 0.95
    return Field(best.folded, limit_by_ocr(confidence, best))
