from django.apps import AppConfig


class TicketsConfig(AppConfig):
    name = "tickets"

    def ready(self) -> None:
        from planning.signals import assignments_deleting
        from tickets.services import withdraw_assignment_tickets

        assignments_deleting.connect(withdraw_assignment_tickets)
