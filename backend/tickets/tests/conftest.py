import pytest

from accounts.tests.factories import UserFactory
from planning.tests.support import create_assignment
from tickets.tests.factories import DraftFactory, TicketFactory


@pytest.fixture
def crew(company):
    return UserFactory(company=company, name="Ion Popescu", role="crew", language="en")


@pytest.fixture
def assignment(vessel, crew):
    """From 10 to 24 May 2027, at noon in Amsterdam."""
    return create_assignment(vessel, crew, 10, 24)


@pytest.fixture
def draft(assignment):
    return DraftFactory(assignment=assignment)


@pytest.fixture
def ticket(assignment):
    return TicketFactory(assignment=assignment)
