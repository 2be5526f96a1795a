import pytest

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from expenses.tests.factories import ExpenseFactory
from files.tests.factories import StoredFileFactory
from planning.tests.factories import AbsenceFactory, AssignmentFactory, CertificateFactory
from tasks.tests.factories import TaskPhotoFactory
from tickets.tests.factories import TicketFactory


@pytest.fixture
def person(company):
    """A person with a record in most features."""
    person = UserFactory(name="Jürgen Krause", email="juergen@example.de", phone="+49 171 555010")
    issue_token(person, "iPhone of Jürgen")
    TicketFactory(assignment=AssignmentFactory(user=person, note="Jürgen boards late"))
    AbsenceFactory(user=person, kind="sick")
    CertificateFactory(user=person, scan=StoredFileFactory())
    ExpenseFactory(user=person, note="Taxi for Jürgen")
    TaskPhotoFactory(task__created_by=person, task__title="Leaking hatch")
    return person
