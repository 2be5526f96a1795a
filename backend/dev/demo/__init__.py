"""The demo company. Each feature seeds its own records, relative to today."""

# Each runs in order as `seed(company)`, inside the demo company's scope.
SEEDERS = [
    "dev.demo.people.seed_people",
    "dev.demo.vessels.seed_vessels",
    "dev.demo.planning.seed_planning",
    "dev.demo.tickets.seed_tickets",
    "dev.demo.expenses.seed_expenses",
    "dev.demo.bunker.seed_bunker_readings",
    "dev.demo.tasks.seed_tasks",
]
