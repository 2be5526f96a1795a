import pytest
from channels.layers import get_channel_layer
from django_scopes import scopes_disabled
from hypothesis import settings as hypothesis_settings

from accounts.tests.factories import CompanyFactory, UserFactory
from core.roles import Role
from fleet.tests.factories import VesselFactory
from tests.support import CommittingClient, create_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _disable_orm_scope():
    """Let a test arrange and inspect any company's rows. Requests enable the scope again."""
    with scopes_disabled():
        yield


@pytest.fixture(autouse=True)
def _isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture
def company(db):
    return CompanyFactory()


@pytest.fixture
def other_company(db):
    return CompanyFactory(name="Other Shipping")


@pytest.fixture
def office(company):
    return UserFactory(company=company, role=Role.OFFICE)


@pytest.fixture
def captain(company):
    return UserFactory(company=company, role=Role.CAPTAIN)


@pytest.fixture
def crew(company):
    return UserFactory(company=company, role=Role.CREW)


@pytest.fixture
def vessel(company):
    return VesselFactory(company=company)


@pytest.fixture
def anonymous_client(db):
    return CommittingClient()


@pytest.fixture
def office_client(office):
    return create_client(office)


@pytest.fixture
def captain_client(captain):
    return create_client(captain)


@pytest.fixture
def crew_client(crew):
    return create_client(crew)


@pytest.fixture
def live_messages(monkeypatch):
    """Collect each `(group, message)` that is sent to the channel layer."""
    messages = []

    async def record_message(group, message):
        messages.append((group, message))

    monkeypatch.setattr(get_channel_layer(), "group_send", record_message)
    return messages
