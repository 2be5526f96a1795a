"""Every message a user can be sent: its API type, the screen that a tap opens, and its text."""

from dataclasses import dataclass
from enum import StrEnum, auto

from django.db import models
from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext_lazy


class NotificationType(models.TextChoices):
    NEW_ASSIGNMENT = "new_assignment"
    ASSIGNMENT_CHANGED = "assignment_changed"
    ASSIGNMENT_CANCELLED = "assignment_cancelled"
    NEW_TICKET = "new_ticket"
    TICKET_CHANGED = "ticket_changed"
    TICKET_CANCELLED = "ticket_cancelled"
    BUNKER_REMINDER = "bunker_reminder"
    TASK_UPDATED = "task_updated"
    TASK_DUE = "task_due"
    EXPENSE_DECIDED = "expense_decided"
    EXPENSE_PAID = "expense_paid"
    ABSENCE_REQUESTED = "absence_requested"
    ABSENCE_DECIDED = "absence_decided"
    CERTIFICATE_EXPIRING = "certificate_expiring"


class NotificationTarget(models.TextChoices):
    """The screen that a tap opens. A screen for one record gets the notification's `ref_id`."""

    ASSIGNMENT = "assignment"
    SCHEDULE = "schedule"
    TICKET = "ticket"
    VESSEL_BUNKER = "vessel_bunker"
    FLEET_BUNKER = "fleet_bunker"
    TASK = "task"
    EXPENSE = "expense"
    EXPENSES = "expenses"
    PERSON = "person"
    ABSENCES = "absences"
    CERTIFICATES = "certificates"


class Message(StrEnum):
    """Stored with each notification, so a value is never renamed or removed."""

    NEW_ASSIGNMENT = auto()
    NEW_ASSIGNMENTS = auto()
    ASSIGNMENT_CHANGED = auto()
    ASSIGNMENTS_CHANGED = auto()
    ASSIGNMENT_CANCELLED = auto()
    ASSIGNMENTS_CANCELLED = auto()
    NEW_TICKET = auto()
    TICKET_CHANGED = auto()
    TICKET_CANCELLED = auto()
    BUNKER_REMINDER = auto()
    FLEET_BUNKER_REMINDER = auto()
    TASK_REPORTED = auto()
    TASK_ASSIGNED = auto()
    TASK_COMMENTED = auto()
    TASK_DUE = auto()
    TASK_OVERDUE = auto()
    EXPENSE_APPROVED = auto()
    EXPENSES_APPROVED = auto()
    EXPENSE_REJECTED = auto()
    EXPENSES_REJECTED = auto()
    EXPENSE_PAID = auto()
    EXPENSES_PAID = auto()
    ABSENCE_REQUESTED = auto()
    ABSENCE_APPROVED = auto()
    ABSENCE_DECLINED = auto()
    CERTIFICATE_EXPIRING = auto()
    CREW_CERTIFICATE_EXPIRING = auto()


@dataclass(frozen=True)
class Template:
    type: NotificationType
    target: NotificationTarget
    title: str | Promise
    body: str | Promise


ASSIGNMENT_BODY = _("%(vessel)s, %(start)s to %(end)s")
SCHEDULE_BODY = _("Your schedule changes from %(start)s.")
FLIGHT_BODY = _("%(flight)s from %(origin)s to %(destination)s, %(departure)s")
BUNKER_BODY = _("No recent bunker level for %(vessels)s.")
TASK_BODY = _("%(title)s on %(vessel)s")
DEADLINE_BODY = _("%(title)s on %(vessel)s, deadline %(day)s")
EXPENSE_BODY = _("%(amounts)s, receipt of %(day)s")
TOTAL_BODY = _("%(amounts)s in total")
REJECTION_BODY = _("%(amounts)s. Reason: %(reason)s")
LEAVE_BODY = _("%(first_day)s to %(last_day)s")
CERTIFICATE_BODY = _("%(certificate)s expires on %(day)s.")

TEMPLATES = {
    Message.NEW_ASSIGNMENT: Template(
        NotificationType.NEW_ASSIGNMENT,
        NotificationTarget.ASSIGNMENT,
        _("New assignment"),
        ASSIGNMENT_BODY,
    ),
    Message.NEW_ASSIGNMENTS: Template(
        NotificationType.NEW_ASSIGNMENT,
        NotificationTarget.SCHEDULE,
        ngettext_lazy("%(count)d new assignment", "%(count)d new assignments", "count"),
        SCHEDULE_BODY,
    ),
    Message.ASSIGNMENT_CHANGED: Template(
        NotificationType.ASSIGNMENT_CHANGED,
        NotificationTarget.ASSIGNMENT,
        _("Assignment changed"),
        ASSIGNMENT_BODY,
    ),
    Message.ASSIGNMENTS_CHANGED: Template(
        NotificationType.ASSIGNMENT_CHANGED,
        NotificationTarget.SCHEDULE,
        ngettext_lazy("%(count)d assignment changed", "%(count)d assignments changed", "count"),
        SCHEDULE_BODY,
    ),
    Message.ASSIGNMENT_CANCELLED: Template(
        NotificationType.ASSIGNMENT_CANCELLED,
        NotificationTarget.SCHEDULE,
        _("Assignment cancelled"),
        ASSIGNMENT_BODY,
    ),
    Message.ASSIGNMENTS_CANCELLED: Template(
        NotificationType.ASSIGNMENT_CANCELLED,
        NotificationTarget.SCHEDULE,
        ngettext_lazy("%(count)d assignment cancelled", "%(count)d assignments cancelled", "count"),
        SCHEDULE_BODY,
    ),
    Message.NEW_TICKET: Template(
        NotificationType.NEW_TICKET, NotificationTarget.TICKET, _("New flight ticket"), FLIGHT_BODY
    ),
    Message.TICKET_CHANGED: Template(
        NotificationType.TICKET_CHANGED,
        NotificationTarget.TICKET,
        _("Flight ticket changed"),
        FLIGHT_BODY,
    ),
    Message.TICKET_CANCELLED: Template(
        NotificationType.TICKET_CANCELLED,
        NotificationTarget.SCHEDULE,
        _("Flight ticket withdrawn"),
        FLIGHT_BODY,
    ),
    Message.BUNKER_REMINDER: Template(
        NotificationType.BUNKER_REMINDER,
        NotificationTarget.VESSEL_BUNKER,
        _("Bunker level needed"),
        BUNKER_BODY,
    ),
    Message.FLEET_BUNKER_REMINDER: Template(
        NotificationType.BUNKER_REMINDER,
        NotificationTarget.FLEET_BUNKER,
        _("Bunker level needed"),
        BUNKER_BODY,
    ),
    Message.TASK_REPORTED: Template(
        NotificationType.TASK_UPDATED,
        NotificationTarget.TASK,
        _("%(person)s reported a work item"),
        TASK_BODY,
    ),
    Message.TASK_ASSIGNED: Template(
        NotificationType.TASK_UPDATED, NotificationTarget.TASK, _("New task for you"), TASK_BODY
    ),
    Message.TASK_COMMENTED: Template(
        NotificationType.TASK_UPDATED,
        NotificationTarget.TASK,
        _("New comment from %(person)s"),
        TASK_BODY,
    ),
    Message.TASK_DUE: Template(
        NotificationType.TASK_DUE, NotificationTarget.TASK, _("Task due soon"), DEADLINE_BODY
    ),
    Message.TASK_OVERDUE: Template(
        NotificationType.TASK_DUE, NotificationTarget.TASK, _("Task overdue"), DEADLINE_BODY
    ),
    Message.EXPENSE_APPROVED: Template(
        NotificationType.EXPENSE_DECIDED,
        NotificationTarget.EXPENSE,
        _("Claim approved"),
        EXPENSE_BODY,
    ),
    Message.EXPENSES_APPROVED: Template(
        NotificationType.EXPENSE_DECIDED,
        NotificationTarget.EXPENSES,
        ngettext_lazy("%(count)d claim approved", "%(count)d claims approved", "count"),
        TOTAL_BODY,
    ),
    Message.EXPENSE_REJECTED: Template(
        NotificationType.EXPENSE_DECIDED,
        NotificationTarget.EXPENSE,
        _("Claim rejected"),
        REJECTION_BODY,
    ),
    Message.EXPENSES_REJECTED: Template(
        NotificationType.EXPENSE_DECIDED,
        NotificationTarget.EXPENSES,
        ngettext_lazy("%(count)d claim rejected", "%(count)d claims rejected", "count"),
        REJECTION_BODY,
    ),
    Message.EXPENSE_PAID: Template(
        NotificationType.EXPENSE_PAID, NotificationTarget.EXPENSE, _("Claim paid"), EXPENSE_BODY
    ),
    Message.EXPENSES_PAID: Template(
        NotificationType.EXPENSE_PAID,
        NotificationTarget.EXPENSES,
        ngettext_lazy("%(count)d claim paid", "%(count)d claims paid", "count"),
        TOTAL_BODY,
    ),
    Message.ABSENCE_REQUESTED: Template(
        NotificationType.ABSENCE_REQUESTED,
        NotificationTarget.PERSON,
        _("%(person)s requests leave"),
        LEAVE_BODY,
    ),
    Message.ABSENCE_APPROVED: Template(
        NotificationType.ABSENCE_DECIDED,
        NotificationTarget.ABSENCES,
        _("Leave approved"),
        LEAVE_BODY,
    ),
    Message.ABSENCE_DECLINED: Template(
        NotificationType.ABSENCE_DECIDED,
        NotificationTarget.ABSENCES,
        _("Leave declined"),
        LEAVE_BODY,
    ),
    Message.CERTIFICATE_EXPIRING: Template(
        NotificationType.CERTIFICATE_EXPIRING,
        NotificationTarget.CERTIFICATES,
        _("Your certificate expires soon"),
        CERTIFICATE_BODY,
    ),
    Message.CREW_CERTIFICATE_EXPIRING: Template(
        NotificationType.CERTIFICATE_EXPIRING,
        NotificationTarget.PERSON,
        _("%(person)s’s certificate expires soon"),
        CERTIFICATE_BODY,
    ),
}
