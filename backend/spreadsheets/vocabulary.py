"""The words that spreadsheets use for the values of a choice, in every language."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext_lazy as _

from accounts.models import Language, Rank
from core.errors import InvalidInputError
from core.roles import Role
from planning.models import RoleOnBoard
from spreadsheets.cells import Cell, Label, get_term_key


def list_term_keys(label: Label, synonyms: str = "") -> list[str]:
    """Return the keys of `label` in every language, then those of comma-separated `synonyms`."""
    terms = []
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            terms.append(str(label))
    return [key for term in (*terms, *synonyms.split(",")) if (key := get_term_key(term))]


@dataclass(frozen=True)
class Vocabulary:
    labels: Mapping[Any, Label]
    # Comma-separated words that are accepted besides the labels.
    synonyms: Mapping[Any, str] = field(default_factory=dict)

    @cached_property
    def values_by_key(self) -> dict[str, Any]:
        return {
            key: value
            for value, label in self.labels.items()
            for key in list_term_keys(label, f"{value},{self.synonyms.get(value, '')}")
        }

    def get_label(self, value: Any) -> str:
        return str(self.labels.get(value, ""))

    def list_labels(self) -> list[str]:
        return [str(label) for label in self.labels.values()]

    def find_value(self, cell: Cell) -> Any:
        return self.values_by_key.get(get_term_key(cell))

    def parse_cell(self, cell: Cell) -> Any:
        value = self.find_value(cell)
        if value is None:
            meta = {"choices": self.list_labels()}
            raise InvalidInputError("choice_unknown", f"{cell!r} is not a choice.", meta=meta)
        return value


CAPTAIN_SYNONYMS = (
    "schipper, kapt, 2e kapitein, tweede kapitein, 2e schipper, aflosschipper, afloskapitein, "
    "Kapitän, Kapitaen, Schiffsfuehrer, Schiffsführerin, 2. Schiffsführer, skipper, master, "
    "boatmaster, second captain"
)
CREW_SYNONYMS = "crew member, bemanningslid, Besatzungsmitglied, Mannschaft"

ROLES = Vocabulary(
    {Role.CAPTAIN: _("Captain"), Role.CREW: _("Crew"), Role.OFFICE: _("Office")},
    {Role.CAPTAIN: CAPTAIN_SYNONYMS, Role.CREW: CREW_SYNONYMS, Role.OFFICE: "Buero"},
)
ROLES_ON_BOARD = Vocabulary(
    {RoleOnBoard.CAPTAIN: _("Captain"), RoleOnBoard.CREW: _("Crew")},
    {RoleOnBoard.CAPTAIN: CAPTAIN_SYNONYMS, RoleOnBoard.CREW: CREW_SYNONYMS},
)
RANKS = Vocabulary(
    {
        Rank.HELMSMAN: _("Helmsman"),
        Rank.BOATMAN: _("Boatman"),
        Rank.DECKHAND: _("Deckhand"),
        Rank.APPRENTICE: _("Apprentice"),
        Rank.ENGINEER: _("Engineer"),
    },
    {
        Rank.HELMSMAN: "mate, stuurvrouw, Steuerfrau",
        Rank.BOATMAN: "sailor, able boatman, volmatroos, Bootsmann, Matrosin",
        Rank.APPRENTICE: "leerling, Auszubildender, Azubi, Schiffsjunge",
    },
)
LANGUAGES = Vocabulary(
    {Language.DUTCH: _("Dutch"), Language.ENGLISH: _("English"), Language.GERMAN: _("German")}
)
BOOLEANS = Vocabulary(
    {True: _("Yes"), False: _("No")},
    {True: "y, j, x, 1, waar, wahr", False: "n, 0, onwaar, falsch"},
)
