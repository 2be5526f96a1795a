from django.apps import AppConfig


class TicketsConfig(AppConfig):
    name = "tickets"

    def ready(self) -> None:
        from planning.signals import assignment_split, assignments_deleting
        from tickets.services import move_homebound_tickets, withdraw_assignment_tickets

        assignment_split.connect(move_homebound_tickets)
        assignments_deleting.connect(withdraw_assignment_tickets)
