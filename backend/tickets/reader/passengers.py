"""Finds the passengers' names."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice

from tickets.reader.interface import CONFIDENCE_THRESHOLD, Field
from tickets.reader.labels import LABEL_INDEX, Label, LabelledText, Role
from tickets.reader.layout import CELL_SEPARATOR, Span
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE, limit_by_ocr
from tickets.reader.names import MARKERS, has_given_name, parse_name
from tickets.reader.text import fold_text, split_words
from tickets.reader.vocabulary import NAME_PARTICLES, NON_NAME_WORDS, PASSENGER_TYPES, TITLES
from tickets.reader.wrapping import find_wrapped_word, list_continuations

TITLE_PATTERN = re.compile(rf"\b(?=\w\w)(?:{'|'.join(TITLES)})\b\.? ?(?=\S)", re.IGNORECASE)
TRAILING_MARKER_PATTERN = re.compile(
    rf"\w[ ,(-]+(?:mr|mrs|ms|{'|'.join(PASSENGER_TYPES)})\b", re.IGNORECASE
)
GDS_NAME_PATTERN = re.compile(r"\b[A-Z][A-Z' -]+/ ?[A-Z][A-Z -]+(?![A-Za-z0-9])")
LABEL_END_PATTERN = re.compile(r"(?:\([a-z]{1,3}\))?[\s\d:.,#/)-]*")
LIST_SEPARATOR = r"[,;&]| (?:and|en|und|och|og|et|i|a|si) "
LIST_ITEM_PATTERN = re.compile(rf"[A-Z](?:(?!{LIST_SEPARATOR}).)+")
TICKET_NUMBER_PATTERN = re.compile(r"\t\D{0,20}\d{3}[- ]?\d{10}\b")
NAME_PART_PATTERN = re.compile(r"[A-Za-z][A-Za-z' -]+")
NAME_ROLES = (Role.PASSENGER, Role.NAME)
# In line heights.
MAX_LIST_HEIGHT = 25.0
MAX_FIRST_ENTRY_GAP = 9.0
MAX_CERTAIN_ENTRY_GAP = 4.0
MAX_ALIGNMENT_OFFSET = 1.5
MAX_LIST_INDENT = 8.0
MAX_NAME_PART_GAP = 8.0

MAX_HEADING_WORD_COUNT = 7
MAX_PASSENGER_COUNT = 12
# Any cell of capitalised words. The most repeated one is offered if nothing else is found.
GUESS_CONFIDENCE = 0.3
GIVEN_NAME_CONFIDENCE = 0.6


@dataclass(frozen=True)
class NameMention:
    span: Span
    name: str
    confidence: float


def starts_with_label(text: str, *ignored_roles: Role) -> bool:
    """Always ignore origin labels: `Van` and `De la` also start surnames."""
    labels = LABEL_INDEX.find_all(fold_text(text))
    return any(
        start == 0 and role not in (Role.ORIGIN, *ignored_roles) for start, _, role in labels
    )


def read_name(span: Span, confidence: float) -> Iterator[NameMention]:
    name = parse_name(span.text.replace(CELL_SEPARATOR, " "))
    if name and not (starts_with_label(name, Role.GREETING) or starts_with_label(span.text)):
        yield NameMention(span, name, confidence)


def get_text_after(span: Span) -> Span | None:
    """Return the rest of the cell after a label, or else the next cell."""
    separator = LABEL_END_PATTERN.match(span.line.folded, span.end)
    start = separator.end() if separator else span.end
    if start >= len(span.line.text):
        return None
    return Span(span.line, start, Span(span.line, start, start + 1).cell.end)


def find_inline_names(label: Label, confidence: float) -> Iterator[NameMention]:
    value = get_text_after(label.span)
    if not value:
        return
    is_lower_case = value.text.islower() and value.prefix.rstrip().endswith(":")
    if is_lower_case and label.role in NAME_ROLES and (name := parse_name(value.text.title())):
        yield NameMention(value, name, DOUBTFUL_CONFIDENCE)
    listed = [
        mention
        for item in LIST_ITEM_PATTERN.finditer(value.folded)
        for mention in read_name(
            Span(value.line, value.start + item.start(), value.start + item.end()), confidence
        )
    ]
    # In `Smith, Jane Mary` the comma is inside one name.
    is_list = bool(listed) and listed[0].span.start == value.start
    yield from listed if is_list else read_name(value, confidence)


def is_aligned(first: Span, second: Span) -> bool:
    return abs(first.left - second.left) < MAX_ALIGNMENT_OFFSET


def is_under_heading(cell: Span, heading: Span) -> bool:
    return cell.get_horizontal_gap(heading) < 1 or 0 < cell.left - heading.left < MAX_LIST_INDENT


def rate_list_entry(cell: Span, name: str, heading: Span, first: Span | None) -> float:
    gap = cell.get_vertical_gap(heading)
    if has_given_name(name) or (first is None and gap < MAX_CERTAIN_ENTRY_GAP):
        return 0.9
    is_like_first = first is None or cell.text.isupper() == first.text.isupper()
    return 0.75 if is_like_first and gap < MAX_FIRST_ENTRY_GAP else 0.4


def find_listed_names(text: LabelledText, label: Label) -> Iterator[NameMention]:
    """Yield the names in the column below a heading, or below the first name beside it."""
    heading = label.span.cell
    first = next((mention.span for mention in find_inline_names(label, 0)), None)
    if not first and len(split_words(heading.folded)) > MAX_HEADING_WORD_COUNT:
        return
    for line in text.lines[heading.line.index + 1 :]:
        max_gap = MAX_LIST_HEIGHT if first else MAX_FIRST_ENTRY_GAP
        if line.y - heading.line.y > max_gap or (first and text.is_header(line)):
            return
        for cell in line.cells:
            if is_aligned(cell, first) if first else is_under_heading(cell, heading):
                for mention in read_name(cell, 0):
                    confidence = rate_list_entry(cell, mention.name, heading, first)
                    yield replace(mention, confidence=confidence)
                    first = first or cell


def find_split_names(text: LabelledText) -> Iterator[NameMention]:
    """Yield names printed as separate first-name and last-name fields."""

    def list_values(label: Label) -> list[Span]:
        beside = get_text_after(label.span)
        is_table = (
            len(text.get_line_labels(label.span.line)) > 1 and ":" not in label.span.line.text
        )
        if beside and not is_table:
            return [beside]
        return list(text.get_cells_below(label.span, MAX_FIRST_ENTRY_GAP))

    labels = zip(text.get_labels(Role.FIRST_NAME), text.get_labels(Role.LAST_NAME), strict=False)
    for first_label, last_label in labels:
        for given, family in zip(list_values(first_label), list_values(last_label), strict=False):
            name = parse_name(f"{given.text} {family.text}")
            if not name or given.overlaps(family) or starts_with_label(name, Role.GREETING):
                break
            yield NameMention(given, name, 0.85)


def find_name_across_cells(span: Span) -> Iterator[NameMention]:
    """Yield a name whose parts follow a title or label in one cell each."""
    cells = [cell for cell in span.line.cells if cell.start >= span.end][:2]
    if len(cells) == 2 and not parse_name(cells[0].text):
        yield from read_name(Span(span.line, cells[0].start, cells[1].end), 0.75)


def extend_over_name_cells(span: Span) -> Span:
    """Extend `span` over the following close cells that hold only further parts of a name."""
    for cell in (cell for cell in span.line.cells if cell.start >= span.end):
        words = split_words(cell.folded)
        is_name_part = (
            NAME_PART_PATTERN.fullmatch(cell.folded)
            and cell.get_horizontal_gap(span) < MAX_NAME_PART_GAP
            and NON_NAME_WORDS.isdisjoint(set(words) - NAME_PARTICLES)
            and not starts_with_label(cell.text)
        )
        if not is_name_part:
            break
        span = Span(span.line, span.start, cell.end)
    return span


def find_wrapped_name(text: LabelledText, label: Label) -> Iterator[NameMention]:
    """Yield a name that a narrow column breaks into one word a line."""
    cells = list(text.get_cells_below(label.span.cell, MAX_FIRST_ENTRY_GAP))[:2]
    joined = " ".join(cell.text for cell in cells)
    is_wrapped = len(cells) == 2 and not parse_name(cells[0].text)
    if (
        is_wrapped
        and not any(LABEL_INDEX.find_all(fold_text(joined)))
        and (name := parse_name(joined))
    ):
        yield NameMention(cells[0], name, 0.5)


def find_titled_names(text: LabelledText, span: Span) -> Iterator[NameMention]:
    """Yield the name after a title. If only one word follows, the rest is beside or below it."""
    if mentions := [*read_name(span, 0.85)] or [*read_name(extend_over_name_cells(span), 0.85)]:
        yield from mentions
    elif span.start == span.cell.start:
        for below in islice(list_continuations(span.cell, text.lines), 1):
            name = parse_name(f"{span.text} {below.text}")
            if name and not starts_with_label(below.text):
                yield NameMention(span, name, 0.75)


def find_unlabelled_names(text: LabelledText, cell: Span) -> Iterator[NameMention]:
    if cell.folded.lower().rstrip(".") in TITLES:
        yield from find_name_across_cells(cell)
    for match in TITLE_PATTERN.finditer(cell.folded):
        if match[0][0].isupper() or match.start() > 0:
            span = Span(cell.line, cell.start + match.start(), cell.end)
            yield from find_titled_names(text, span)
    precedes_ticket_number = cell.start == 0 and TICKET_NUMBER_PATTERN.match(cell.suffix)
    if TRAILING_MARKER_PATTERN.search(cell.folded) or precedes_ticket_number:
        yield from read_name(cell, 0.85)
    for match in GDS_NAME_PATTERN.finditer(cell.folded):
        span = Span(cell.line, cell.start + match.start(), cell.start + match.end())
        is_marked = match[0].lower().rstrip().endswith(tuple(MARKERS)) or has_given_name(match[0])
        yield from read_name(span, 0.9 if is_marked else 0.5)
    for mention in read_name(cell, GUESS_CONFIDENCE):
        if has_given_name(mention.name) and cell.folded.count(" ") < 5:
            yield replace(mention, confidence=GIVEN_NAME_CONFIDENCE)
        elif len(mention.name) == len(cell.text):
            yield mention


def find_name_mentions(text: LabelledText) -> Iterator[NameMention]:
    for label in text.get_labels(*NAME_ROLES):
        yield from find_inline_names(label, 0.92 if label.role is Role.PASSENGER else 0.85)
        yield from find_listed_names(text, label)
        yield from find_wrapped_name(text, label)
    for label in text.get_labels(Role.GREETING):
        yield from find_inline_names(label, 0.65)
    yield from find_split_names(text)
    for line in text.lines:
        for cell in line.cells:
            yield from find_unlabelled_names(text, cell)


def is_fellow_passenger(mention: NameMention, best: NameMention) -> bool:
    """Accept a weak guess that stands in the column of `best` or shares a name with it."""
    if mention.confidence > DOUBTFUL_CONFIDENCE:
        return True
    if mention.confidence >= GIVEN_NAME_CONFIDENCE and is_aligned(
        mention.span.cell, best.span.cell
    ):
        return True
    shared_words = set(split_words(best.name)) & set(split_words(mention.name))
    return mention.confidence > GUESS_CONFIDENCE and bool(shared_words - NAME_PARTICLES)


def select_likely(mentions: list[NameMention]) -> list[NameMention]:
    """Drop the weaker guesses from `mentions`, which are sorted by falling confidence."""
    if not mentions or mentions[0].confidence <= GUESS_CONFIDENCE:
        return mentions[:1]
    if mentions[0].confidence < CONFIDENCE_THRESHOLD:
        return [mention for mention in mentions if mention.confidence > GUESS_CONFIDENCE]
    return [mention for mention in mentions if is_fellow_passenger(mention, mentions[0])]


def complete_name(text: LabelledText, mention: NameMention) -> NameMention:
    """Append a last word that did not fit in the name's column."""
    word = find_wrapped_word(mention.span.cell, text.lines)
    if not word or starts_with_label(word) or mention.span.end != mention.span.cell.end:
        return mention
    name = parse_name(f"{mention.span.text} {word}")
    return replace(mention, name=name) if name else mention


def find_passengers(text: LabelledText) -> list[Field]:
    """Return each name once, in reading order."""
    mentions = [complete_name(text, mention) for mention in find_name_mentions(text)]
    counts = Counter(mention.name for mention in mentions)
    mentions.sort(key=lambda mention: (-mention.confidence, -counts[mention.name]))
    best_by_words: dict[frozenset[str], NameMention] = {}
    for mention in mentions:
        words = frozenset(split_words(mention.name))
        role = text.find_inline_role(mention.span, (Role.OTHER_PERSON, Role.PASSENGER))
        is_variant = any(words <= other or other <= words for other in best_by_words)
        if role is not Role.OTHER_PERSON and not is_variant:
            best_by_words[words] = mention
    likely = select_likely(list(best_by_words.values()))[:MAX_PASSENGER_COUNT]
    likely.sort(key=lambda mention: (mention.span.line.index, mention.span.start))
    return [Field(item.name, limit_by_ocr(item.confidence, item.span)) for item in likely]
