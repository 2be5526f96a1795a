"""The values found in a document, before they are assembled into legs."""

from dataclasses import dataclass
from datetime import date, time

from tickets.reader.labels import Role
from tickets.reader.layout import Span

# A character that OCR scored below this is doubtful.
MIN_OCR_CONFIDENCE = 0.85
DOUBTFUL_CONFIDENCE = 0.7


@dataclass(frozen=True, eq=False, kw_only=True)
class Mention:
    span: Span
    role: Role | None = None
    # How likely the text is a value of this kind at all, from 0 to 1.
    strength: float = 1.0


@dataclass(frozen=True, eq=False, kw_only=True)
class TimeMention(Mention):
    value: time

    @property
    def minute_of_day(self) -> int:
        return self.value.hour * 60 + self.value.minute


@dataclass(frozen=True, eq=False, kw_only=True)
class DateMention(Mention):
    value: date
    is_year_inferred: bool
    confidence: float


@dataclass(frozen=True, eq=False, kw_only=True)
class AirportMention(Mention):
    code: str
    confidence: float


@dataclass(frozen=True, eq=False, kw_only=True)
class FlightMention(Mention):
    carrier: str
    number: int
    confidence: float

    @property
    def value(self) -> str:
        return f"{self.carrier}{self.number}"

    @property
    def is_certain(self) -> bool:
        return self.strength > 0.7


def limit_by_ocr(confidence: float, span: Span) -> float:
    is_doubtful = span.ocr_confidence < MIN_OCR_CONFIDENCE
    return min(confidence, DOUBTFUL_CONFIDENCE) if is_doubtful else confidence
