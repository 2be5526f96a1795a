from datetime import timedelta

from django.utils import timezone

from accounts.models import Company, User
from dev.demo.task_photos import (
    draw_leaking_flange,
    draw_pressure_gauge,
    draw_rusty_plate,
    render_photo,
)
from files.services import prepare_upload
from fleet.models import Vessel
from tasks.models import Task, TaskEvent, TaskStatus
from tasks.services import add_photos

OPEN, IN_PROGRESS, DONE = TaskStatus.OPEN, TaskStatus.IN_PROGRESS, TaskStatus.DONE
EVA, PIETER, ANDREI, TOMAS = "Eva Bakker", "Pieter de Wit", "Andrei Popescu", "Tomáš Dvořák"
LEAK_TITLE, RUST_TITLE = "Cooling water pipe leaks", "Rust on hatch cover 3"

# Vessel, title, status, days until the deadline, assignee, reporter and age in days.
TASKS = [
    ("Rijnstroom", LEAK_TITLE, IN_PROGRESS, -2, PIETER, PIETER, 6),
    ("Rijnstroom", "Fire extinguisher inspection", OPEN, 1, PIETER, EVA, 12),
    ("Rijnstroom", "Replace forward mooring line", OPEN, 9, ANDREI, EVA, 4),
    ("Rijnstroom", RUST_TITLE, OPEN, None, None, TOMAS, 1),
    ("Rijnstroom", "Galley tap drips", OPEN, None, None, TOMAS, 2),
    ("Rijnstroom", "Change generator oil", DONE, -5, PIETER, EVA, 14),
    ("Maasvlakte II", "Radar calibration", OPEN, 14, None, EVA, 8),
    ("Maasvlakte II", "Stern light flickers", IN_PROGRESS, 3, "Karel Novák", "Karel Novák", 2),
    ("Loreley", "Service the life jackets", DONE, -9, "Stefan Becker", EVA, 20),
    ("Stella Maris", "Update the river charts", OPEN, 21, "Marijke Visser", EVA, 5),
    ("Donau Star", "Bow thruster makes noise", OPEN, -1, "Ante Horvat", "Ante Horvat", 9),
    ("Donau Star", "Order fuel filters", IN_PROGRESS, 5, EVA, "Ante Horvat", 3),
    ("Donau Star", "Paint the wheelhouse roof", OPEN, None, None, EVA, 25),
]
DESCRIPTIONS = {
    LEAK_TITLE: "The flange behind the port engine drips at full load, and the pressure has "
    "dropped. We top up about two litres a day.",
    RUST_TITLE: "A patch of about 30 cm on the starboard edge. Not through yet.",
    "Fire extinguisher inspection": "The inspector comes on board in Duisburg.",
    "Bow thruster makes noise": "A rattle above half power, since the lock at Iffezheim.",
}
PHOTOS = {LEAK_TITLE: [draw_leaking_flange, draw_pressure_gauge], RUST_TITLE: [draw_rusty_plate]}
COMMENTS = {
    LEAK_TITLE: [
        (EVA, "The gasket is ordered. It will be waiting at the bunker station in Lobith."),
        (PIETER, "Picked it up. We fit it when we lie still in Duisburg."),
    ]
}


def seed_tasks(company: Company) -> None:
    vessels = {vessel.name: vessel for vessel in Vessel.objects.all()}
    users = {user.name: user for user in User.objects.all()}
    for vessel_name, title, status, deadline_days, assignee, reporter, age_days in TASKS:
        reported_at = timezone.now() - timedelta(days=age_days, hours=2)
        task = Task.objects.create(
            vessel=vessels[vessel_name],
            title=title,
            description=DESCRIPTIONS.get(title, ""),
            status=status,
            deadline=company.get_today() + timedelta(days=deadline_days) if deadline_days else None,
            assignee=users[assignee] if assignee else None,
            created_by=users[reporter],
            reported_at=reported_at,
            created_at=reported_at,
        )
        drawings = PHOTOS.get(title, [])
        add_photos(task, [prepare_upload("photo.jpg", render_photo(draw)) for draw in drawings])
        _seed_events(task, users)


def _seed_events(task: Task, users: dict[str, User]) -> None:
    events = [TaskEvent(user=users[name], text=text) for name, text in COMMENTS.get(task.title, [])]
    if task.status != OPEN:
        events.append(TaskEvent(user=task.assignee or task.created_by, status=task.status))
    for index, event in enumerate(events, start=1):
        event.task, event.created_at = (
            task,
            task.reported_at + timedelta(days=index, minutes=25 * index),
        )
        event.save()
