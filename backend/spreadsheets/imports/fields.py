"""What a column can hold, and the fields that several kinds of import share."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.utils.translation import gettext_lazy as _

from core.errors import InvalidInputError
from spreadsheets.cells import Cell, Label, format_cell
from spreadsheets.vocabulary import Vocabulary, list_term_keys
from spreadsheets.writing import Column

ENI_LENGTH = 8
ENI_PATTERN = re.compile(r"(?:ENI[ :-]*|')?(\d{7,8})(?:[.,]0+)?", re.IGNORECASE)
WHOLE_NUMBER_PATTERN = re.compile(r"\+?(-?\d{1,9})(?:[.,]0{1,2})?")
# Excel's text marker, which a CSV file keeps: ="02334517".
TEXT_FORMULA_PATTERN = re.compile(r'="(.*)"')

# Excel writes "?" for a letter that the code page lacks: "?ukasz" for "Łukasz".
LOST_LETTER_PATTERN = re.compile(r"\w\?|\?\w|\?\?|\ufffd")


def parse_text(cell: Cell) -> str:
    text = format_cell(cell)
    match = TEXT_FORMULA_PATTERN.fullmatch(text)
    return match[1] if match else text


def parse_name(cell: Cell) -> str:
    name = parse_text(cell)
    if LOST_LETTER_PATTERN.search(name):
        raise InvalidInputError("letters_lost", f"{cell!r} has a replacement character.")
    return name


def parse_vessel_name(cell: Cell) -> str:
    """Unlike a person's name, it may end in a question mark: "Quo Vadis?"."""
    name = parse_text(cell)
    parse_name(name.removesuffix("?"))
    return name


def parse_whole_number(cell: Cell) -> int:
    match = WHOLE_NUMBER_PATTERN.fullmatch(parse_text(cell))
    if not match:
        raise InvalidInputError("number_unreadable", f"{cell!r} is not a whole number.")
    return int(match[1])


def parse_registration_no(cell: Cell) -> str:
    """Restore the leading zero that Excel drops from an ENI number."""
    text = parse_text(cell)
    match = ENI_PATTERN.fullmatch(text)
    return match[1].zfill(ENI_LENGTH) if match else text


def parse_phone(cell: Cell) -> str:
    if isinstance(cell, int | float):
        raise InvalidInputError("phone_is_number", f"{cell!r} has lost its leading 0 or +.")
    return parse_text(cell).removeprefix("'")


def parse_email(cell: Cell) -> str:
    return parse_text(cell).lower().removeprefix("mailto:")


@dataclass(frozen=True)
class Field:
    name: str
    label: Label
    # Comma-separated headers that are accepted besides the label, best first.
    synonyms: str = ""
    parser: Callable[[Cell], Any] | None = None
    vocabulary: Vocabulary | None = None
    is_required: bool = False
    # The template's sample value. A field without one is recognised but not in the template.
    example: Label | int | None = None
    width: int = 14

    @cached_property
    def header_keys(self) -> list[str]:
        return list_term_keys(self.label, f"{self.name},{self.synonyms}")

    def parse_cell(self, cell: Cell) -> Any:
        default_parser = self.vocabulary.parse_cell if self.vocabulary else parse_text
        return (self.parser or default_parser)(cell)

    def build_column(self) -> Column:
        choices = self.vocabulary.list_labels() if self.vocabulary else ()
        is_text = self.parser in (parse_phone, parse_registration_no)
        return Column(str(self.label), self.width, choices, is_text)


PERSON_NAME_SYNONYMS = (
    "name, naam, full name, volledige naam, vollständiger Name, last name, surname, achternaam, "
    "Nachname, Familienname, person, persoon, employee, medewerker, werknemer, Mitarbeiter, "
    "crew member, bemanningslid, Besatzungsmitglied"
)
VESSEL_NAME_SYNONYMS = (
    "vessel name, ship name, scheepsnaam, naam schip, Schiffsname, vessel, ship, barge, schip, "
    "vaartuig, Schiff, Fahrzeug"
)
ROLE_SYNONYMS = "role, rol, Rolle, function, functie, Funktion, position, positie, job title"

FIRST_NAME = Field("first_name", _("First name"), "given name, roepnaam", parse_name)
NAME_PREFIX = Field("name_prefix", _("Name prefix"), "tussenvoegsels, voorvoegsel, tussenv")
EMAIL = Field(
    "email",
    _("E-mail"),
    "e-mail address, e-mailadres, E-Mail-Adresse, mail, mailadres",
    parse_email,
    example="jan.smit@example.com",
    width=30,
)
PHONE = Field(
    "phone",
    _("Phone"),
    "phone number, telefoonnummer, Telefonnummer, mobile, mobiel, mobiel nummer, Mobil, "
    "Mobilnummer, Handy, telephone, tel, tel. nr., gsm",
    parse_phone,
    example="+31 6 12345678",
    width=20,
)
REGISTRATION_NO = Field(
    "registration_no",
    _("ENI number"),
    "ENI, ENI nr., ENI no., registration number, registratienummer, europanummer, scheepsnummer, "
    "Europanummer, Schiffsnummer, Registriernummer",
    parse_registration_no,
    example="02334517",
)
