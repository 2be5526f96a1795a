"""Rotations around today, with a few gaps, absences and certificates."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from itertools import cycle
from typing import NamedTuple
from uuid import uuid4

from django.utils import timezone

from accounts.models import Company, User
from core.roles import Role
from fleet.models import Vessel
from planning.models import (
    Absence,
    AbsenceKind,
    AbsenceStatus,
    Assignment,
    Certificate,
    CertificateKind,
    CrewChangeLocation,
    OutOfServicePeriod,
    RoleOnBoard,
)

FIRST_DAY, LAST_DAY = -380, 120
ACKNOWLEDGED_UNTIL_DAY = 6


class Position(NamedTuple):
    """`names` take turns of `weeks`; the first of them boards `first_day` days from today."""

    weeks: int
    first_day: int
    names: tuple[str, str]


POSITIONS = {
    "Rijnstroom": [
        Position(3, -7, ("Pieter de Wit", "Anouk Vermeulen")),
        Position(4, -21, ("Łukasz Kowalski", "Andrei Popescu")),
        Position(4, -3, ("Tomáš Dvořák", "Elena Dumitru")),
        Position(4, 4, ("Ramon Santos", "Mateusz Wójcik")),
    ],
    "Maasvlakte II": [
        Position(2, -7, ("Karel Novák", "Henk Mulder")),
        Position(4, -14, ("Daniel Ionescu", "Piotr Zieliński")),
        Position(3, -11, ("Felix Meyer", "Branko Petrović")),
    ],
    "Loreley": [
        Position(3, -14, ("Stefan Becker", "Uwe Wagner")),
        Position(4, -2, ("Carlo Reyes", "Noel Bautista")),
        Position(3, -7, ("Ion Marin", "Vojtěch Svoboda")),
        Position(4, -7, ("Niels Bos", "Gábor Toth")),
    ],
    "Stella Maris": [
        Position(3, -7, ("Marijke Visser", "Willem Dekker")),
        Position(3, -3, ("Oldřich Král", "Zofia Lis")),
        Position(4, -25, ("Yves Cruz", "Florin Radu")),
    ],
    "Donau Star": [
        Position(3, -16, ("Ante Horvat", "Jürgen Krause")),
        Position(3, -16, ("Luka Babić", "Jonas Richter")),
        Position(4, -9, ("Mihai Stan", "Radek Černý")),
    ],
    "Vertrouwen": [
        Position(2, -17, ("Jan Smit", "Marek Hájek")),
        Position(2, -12, ("Lotte van Dijk", "Thijs Kuiper")),
    ],
}
# (name, regular first day) to the day and hour at which the person boards instead.
LATE_STARTS = {
    ("Anouk Vermeulen", 14): (21, 12),
    ("Piotr Zieliński", 14): (21, 12),
    ("Uwe Wagner", 7): (7, 18),
}
EARLY_ENDS = {("Stefan Becker", -14): (7, 8), ("Mateusz Wójcik", -24): (-1, 12)}
# Name, vessel, and the number of past turns that the relief took over from a regular.
RELIEF_TURNS = [
    ("Joost Smeets", "Rijnstroom", 6),
    ("Dirk Albers", "Rijnstroom", 2),
    ("Bram Jansen", "Maasvlakte II", 3),
    ("Katrin Vogel", "Rijnstroom", 2),
]
ABSENCES = [
    ("Anouk Vermeulen", AbsenceKind.TRAINING, AbsenceStatus.APPROVED, 14, 20),
    ("Mateusz Wójcik", AbsenceKind.SICK, AbsenceStatus.APPROVED, 0, 9),
    ("Piotr Zieliński", AbsenceKind.LEAVE, AbsenceStatus.APPROVED, 8, 20),
    ("Bence Nagy", AbsenceKind.LEAVE, AbsenceStatus.APPROVED, -3, 11),
    ("Felix Meyer", AbsenceKind.LEAVE, AbsenceStatus.REQUESTED, 45, 52),
    ("Pieter de Wit", AbsenceKind.LEAVE, AbsenceStatus.APPROVED, 20, 27),
]
EXPIRING_MEDICALS = {"Marek Hájek": 17, "Pieter de Wit": 80, "Jakub Mazur": 25, "Dirk Albers": 140}
LOCATIONS = [
    "Nijmegen, Waalhaven",
    "Duisburg, Ruhrort",
    "Rotterdam, Maashaven",
    "Mannheim",
    "Lobith",
]
TANKER_NAME = "Loreley"


def seed_planning(company: Company) -> None:
    users = {user.name: user for user in User.objects.all()}
    vessels = {vessel.name: vessel for vessel in Vessel.objects.all()}
    today = company.get_today()

    assignments = [
        assignment
        for vessel_name, positions in POSITIONS.items()
        for position in positions
        for assignment in _iterate_turns(company, vessels[vessel_name], position, users)
    ]
    _give_past_turns_to_reliefs(assignments, users)
    Assignment.objects.bulk_create(assignments)
    _seed_locations(assignments)
    Absence.objects.bulk_create(
        Absence(
            user=users[name],
            kind=kind,
            status=status,
            start_date=today + timedelta(days=first_day),
            end_date=today + timedelta(days=last_day),
        )
        for name, kind, status, first_day, last_day in ABSENCES
    )
    OutOfServicePeriod.objects.create(
        vessel=vessels["Vertrouwen"],
        start_date=today + timedelta(days=47),
        end_date=today + timedelta(days=53),
        note="Shipyard, Werkendam",
    )
    Vessel.objects.filter(name=TANKER_NAME).update(requires_adn=True)
    Certificate.objects.bulk_create(_iterate_certificates(company, users))


def _iterate_turns(
    company: Company, vessel: Vessel, position: Position, users: dict[str, User]
) -> Iterator[Assignment]:
    def get_time(day: int, hour: int) -> datetime:
        return datetime.combine(
            company.get_today() + timedelta(days=day), time(hour), company.zone_info
        )

    turn_days = 7 * position.weeks
    rotation_id = uuid4()
    first_day = FIRST_DAY + (position.first_day - FIRST_DAY) % (2 * turn_days)
    for day, name in zip(range(first_day, LAST_DAY, turn_days), cycle(position.names)):
        user = users[name]
        yield Assignment(
            vessel=vessel,
            user=user,
            role_on_board=RoleOnBoard.CAPTAIN if user.role == Role.CAPTAIN else RoleOnBoard.CREW,
            start=get_time(*LATE_STARTS.get((name, day), (day, 12))),
            end=get_time(*EARLY_ENDS.get((name, day), (day + turn_days, 12))),
            rotation_id=rotation_id,
            acknowledged_at=None if ACKNOWLEDGED_UNTIL_DAY < day < 11 else timezone.now(),
        )


def _give_past_turns_to_reliefs(assignments: list[Assignment], users: dict[str, User]) -> None:
    """Give each relief some past turns, so that candidates differ in their time on a vessel."""
    cutoff = timezone.now() - timedelta(days=8)
    for name, vessel_name, turn_count in RELIEF_TURNS:
        relief = users[name]
        regular_names = next(
            position.names
            for position in POSITIONS[vessel_name]
            if users[position.names[0]].role == relief.role
        )
        turns = [
            item for item in assignments if item.user.name in regular_names and item.end < cutoff
        ]
        for turn in turns[::-2][:turn_count]:
            turn.user, turn.rotation_id = relief, None


def _seed_locations(assignments: list[Assignment]) -> None:
    now = timezone.now()
    changes = {
        (item.start.date(), item.vessel.name): item.vessel
        for item in assignments
        if now < item.start < now + timedelta(days=15)
    }
    CrewChangeLocation.objects.bulk_create(
        CrewChangeLocation(vessel=vessel, date=day, location=location)
        for ((day, _), vessel), location in zip(changes.items(), cycle(LOCATIONS))
    )


def _iterate_certificates(company: Company, users: dict[str, User]) -> Iterator[Certificate]:
    adn_holders = {name for position in POSITIONS[TANKER_NAME] for name in position.names}
    for index, user in enumerate(user for user in users.values() if not user.is_office):
        validity_days = {
            CertificateKind.QUALIFICATION: 900 + 53 * index,
            CertificateKind.MEDICAL: EXPIRING_MEDICALS.get(user.name, 260 + 29 * index),
        }
        if user.role == Role.CAPTAIN:
            validity_days[CertificateKind.RADAR] = 1200 + 41 * index
        if user.name in adn_holders:
            validity_days[CertificateKind.ADN] = 400 + 17 * index
        for kind, days in validity_days.items():
            yield Certificate(
                user=user, kind=kind, expires_on=company.get_today() + timedelta(days=days)
            )
