"""Matches rows with stored people and vessels: by e-mail address or ENI number, then by name."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from typing import Generic, TypeVar

from accounts.models import User
from core.errors import InvalidInputError
from fleet.models import Vessel
from spreadsheets.cells import get_name_key, get_term_key
from spreadsheets.imports.fields import parse_registration_no
from spreadsheets.imports.importer import ImportRow

NamedT = TypeVar("NamedT", User, Vessel)


class RecordIndex(Generic[NamedT]):
    """`identifier_name` is the field that tells namesakes apart. `noun` prefixes error codes."""

    def __init__(
        self,
        records: Iterable[NamedT],
        noun: str,
        identifier_name: str,
        normalize_identifier: Callable[[str], str] = str,
    ) -> None:
        self._noun = noun
        self._identifier_name = identifier_name
        self._normalize_identifier = normalize_identifier
        self._by_identifier: dict[str, list[NamedT]] = defaultdict(list)
        self._by_name: dict[str, list[NamedT]] = defaultdict(list)
        self._by_unaccented_name: dict[str, list[NamedT]] = defaultdict(list)
        for record in records:
            if unaccented_name := get_term_key(record.name):
                self._by_unaccented_name[unaccented_name].append(record)
            self._by_name[get_name_key(record.name)].append(record)
            if key := self._get_record_key(record):
                self._by_identifier[key].append(record)

    def is_same_record(self, record: NamedT, name: str, identifier: str | None) -> bool:
        has_other_identifier = self._get_key(identifier) not in ("", self._get_record_key(record))
        return get_name_key(name) == get_name_key(record.name) and not has_other_identifier

    def resolve_reference(self, name: str, identifier: str | None) -> NamedT:
        """Return the one record that a row of the plan names. `name` may hold an identifier."""
        identified = self._by_identifier.get(self._get_key(identifier or name), [])
        named = (
            self._by_name.get(get_name_key(name))
            or self._by_name.get(_invert_name(name))
            or self._by_unaccented_name.get(get_term_key(name), [])
        )
        candidates = [record for record in identified if record in named]
        if identified and named and not candidates:
            raise InvalidInputError(
                f"{self._noun}_mismatch", f"{name!r} and {identifier!r} name different records."
            )
        candidates = candidates or identified or named
        # A former employee does not make the name of a current one ambiguous.
        candidates = [item for item in candidates if getattr(item, "active", True)] or candidates
        if len(candidates) != 1:
            cause = "ambiguous" if candidates else "unknown"
            raise InvalidInputError(f"{self._noun}_{cause}", f"The name {name!r} is {cause}.")
        return candidates[0]

    def match_rows(self, rows: Sequence[ImportRow[NamedT]]) -> None:
        """Set `stored` on each row. A second row for one record, stored or new, is an error."""
        keys = [self._get_key(row.values.get(self._identifier_name)) for row in rows]
        file_keys = set(filter(None, keys))
        row_numbers: dict[object, int] = {}
        for row, key in zip(rows, keys, strict=True):
            name_key = get_name_key(row.values.get("name"))
            if not name_key:
                row.add_error("name", "required")
                continue
            with row.collect_errors("name"):
                row.stored = self._find_stored(name_key, key, file_keys)
            first_number = row_numbers.setdefault(row.stored or key or name_key, row.number)
            if first_number != row.number:
                field_name = self._identifier_name if key else "name"
                row.add_error(field_name, "row_duplicate", other_row_number=first_number)
            if row.stored and get_name_key(row.stored.name) == name_key:
                row.values["name"] = row.stored.name
            if row.stored and key and self._get_record_key(row.stored) == key:
                row.values[self._identifier_name] = getattr(row.stored, self._identifier_name)

    def _find_stored(self, name_key: str, key: str, file_keys: set[str]) -> NamedT | None:
        named = self._by_name.get(name_key, [])
        if identified := self._by_identifier.get(key):
            candidates = [record for record in identified if record in named] or identified
        else:
            # A namesake that another row identifies is a different record.
            candidates = [item for item in named if self._get_record_key(item) not in file_keys]
            if key and any(map(self._get_record_key, candidates)):
                raise InvalidInputError(
                    f"{self._noun}_identifier_differs",
                    f"A record named {name_key!r} has another {self._identifier_name}.",
                )
        if len(candidates) > 1:
            raise InvalidInputError(f"{self._noun}_ambiguous", f"{name_key!r} is ambiguous.")
        return candidates[0] if candidates else None

    def _get_key(self, identifier: str | None) -> str:
        return get_name_key(self._normalize_identifier(identifier or ""))

    def _get_record_key(self, record: NamedT) -> str:
        return self._get_key(getattr(record, self._identifier_name))


def load_people_index() -> RecordIndex[User]:
    return RecordIndex(User.objects.filter(anonymized_at=None), "person", "email")


def load_vessel_index() -> RecordIndex[Vessel]:
    vessels = Vessel.objects.filter(archived=False)
    return RecordIndex(vessels, "vessel", "registration_no", parse_registration_no)


def _invert_name(name: str) -> str:
    """Return the key of "Jan Smit" for "Smit, Jan"."""
    last_name, _, first_name = name.partition(",")
    return get_name_key(f"{first_name} {last_name}")
