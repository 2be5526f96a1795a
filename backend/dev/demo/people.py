from django.utils.text import slugify

from accounts.models import Company, Language, Rank, User
from core.roles import Role

DEMO_LOGINS = {
    "Eva Bakker": "eva@example.com",
    "Pieter de Wit": "pieter@example.com",
    "Andrei Popescu": "andrei@example.com",
}
NAMES_WITHOUT_EMAIL = {"Niels Bos", "Oldřich Král"}

CALLING_CODES = {"NL": 31, "DE": 49, "PL": 48, "CZ": 420, "RO": 40, "HR": 385, "HU": 36, "PH": 63}
LANGUAGES_BY_COUNTRY = {"NL": Language.DUTCH, "DE": Language.GERMAN, "CZ": Language.GERMAN}
COUNTRIES_REACHED_BY_AIR = {"RO", "HR", "HU", "PH"}

OFFICE_STAFF = [("Eva Bakker", "NL"), ("Sanne Hendriks", "NL")]
CAPTAINS = [
    ("Pieter de Wit", "NL"),
    ("Karel Novák", "CZ"),
    ("Henk Mulder", "NL"),
    ("Stefan Becker", "DE"),
    ("Uwe Wagner", "DE"),
    ("Marijke Visser", "NL"),
    ("Willem Dekker", "NL"),
    ("Ante Horvat", "HR"),
    ("Jan Smit", "NL"),
    ("Joost Smeets", "NL"),
    ("Dirk Albers", "DE"),
    ("Marek Hájek", "CZ"),
    ("Anouk Vermeulen", "NL"),
    ("Jürgen Krause", "DE"),
]
CREW = [
    ("Andrei Popescu", "RO", Rank.HELMSMAN),
    ("Łukasz Kowalski", "PL", Rank.HELMSMAN),
    ("Tomáš Dvořák", "CZ", Rank.BOATMAN),
    ("Ramon Santos", "PH", Rank.DECKHAND),
    ("Daniel Ionescu", "RO", Rank.HELMSMAN),
    ("Felix Meyer", "DE", Rank.BOATMAN),
    ("Branko Petrović", "HR", Rank.BOATMAN),
    ("Carlo Reyes", "PH", Rank.BOATMAN),
    ("Ion Marin", "RO", Rank.HELMSMAN),
    ("Vojtěch Svoboda", "CZ", Rank.HELMSMAN),
    ("Niels Bos", "NL", Rank.APPRENTICE),
    ("Gábor Toth", "HU", Rank.DECKHAND),
    ("Oldřich Král", "CZ", Rank.BOATMAN),
    ("Zofia Lis", "PL", Rank.BOATMAN),
    ("Yves Cruz", "PH", Rank.DECKHAND),
    ("Mihai Stan", "RO", Rank.ENGINEER),
    ("Piotr Zieliński", "PL", Rank.HELMSMAN),
    ("Lotte van Dijk", "NL", Rank.APPRENTICE),
    ("Jonas Richter", "DE", Rank.HELMSMAN),
    ("Radek Černý", "CZ", Rank.ENGINEER),
    ("Elena Dumitru", "RO", Rank.BOATMAN),
    ("Bram Jansen", "NL", Rank.BOATMAN),
    ("Mateusz Wójcik", "PL", Rank.DECKHAND),
    ("Luka Babić", "HR", Rank.HELMSMAN),
    ("Noel Bautista", "PH", Rank.BOATMAN),
    ("Thijs Kuiper", "NL", Rank.HELMSMAN),
    ("Katrin Vogel", "DE", Rank.DECKHAND),
    ("Florin Radu", "RO", Rank.DECKHAND),
    ("Bence Nagy", "HU", Rank.BOATMAN),
    ("Jakub Mazur", "PL", Rank.BOATMAN),
]


def seed_people(company: Company) -> None:
    people = [
        *(_build_person(name, country, Role.OFFICE) for name, country in OFFICE_STAFF),
        *(_build_person(name, country, Role.CAPTAIN) for name, country in CAPTAINS),
        *(_build_person(name, country, Role.CREW, rank) for name, country, rank in CREW),
    ]
    for index, person in enumerate(people, start=1):
        person.phone += f" 6 5550 10{index:02}"
    User.objects.bulk_create(people)


def _build_person(name: str, country: str, role: Role, rank: Rank | None = None) -> User:
    address = slugify(name.replace("Ł", "L")).replace("-", ".") + "@example.com"
    language = LANGUAGES_BY_COUNTRY.get(country, Language.ENGLISH)
    travels_by_air = country in COUNTRIES_REACHED_BY_AIR
    return User(
        name=name,
        email=None if name in NAMES_WITHOUT_EMAIL else DEMO_LOGINS.get(name, address),
        role=role,
        rank=rank,
        language=Language.ENGLISH if name in DEMO_LOGINS else language,
        phone=f"+{CALLING_CODES[country]}",
        travels_by_air=travels_by_air,
        notice_days=3 if travels_by_air else 0,
    )
