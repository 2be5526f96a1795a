import pytest
from django.utils import timezone

from accounts.models import PendingInvitation, SignInCode
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from bunker.tests.factories import BunkerReadingFactory
from core.history import record_change
from core.models import ChangeAction, IdempotencyKey
from expenses.tests.factories import ExpenseFactory
from files.tests.factories import StoredFileFactory
from notifications.tests.factories import NotificationFactory
from planning.models import CalendarFeed
from planning.tests.factories import AbsenceFactory, AssignmentFactory, CertificateFactory
from tasks.models import TaskEvent
from tasks.tests.factories import TaskPhotoFactory
from tickets.tests.factories import TicketFactory


@pytest.fixture
def person(company):
    """A person with a record in every model that can be about a person."""
    person = UserFactory(name="Jürgen Krause", email="juergen@example.de", phone="+49 171 555010")
    issue_token(person, "iPhone of Jürgen")
    TicketFactory(assignment=AssignmentFactory(user=person, note="Jürgen boards late"))
    AbsenceFactory(user=person, kind="sick")
    CertificateFactory(user=person, scan=StoredFileFactory())
    ExpenseFactory(user=person, note="Taxi for Jürgen")
    TaskPhotoFactory(task__created_by=person, task__title="Leaking hatch")
    BunkerReadingFactory(user=person)
    NotificationFactory(user=person)
    owner = {"company": company, "user": person}
    CalendarFeed.objects.create(**owner)
    PendingInvitation.objects.create(**owner)
    SignInCode.objects.create(**owner, expires_at=timezone.now())
    IdempotencyKey.objects.create(**owner)
    TaskEvent.objects.create(**owner, task=person.created_tasks.get(), text="Still leaking")
    record_change(person, "assignments", person.assignments.get(), ChangeAction.CREATED)
    return person
