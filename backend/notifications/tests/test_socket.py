import pytest
import pytest_asyncio
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from django.core.management import call_command

from accounts.models import User
from accounts.tokens import issue_token
from config.asgi import application
from expenses.tests.factories import ExpenseFactory
from notifications import consumers
from tests.support import CommittingClient

pytestmark = pytest.mark.django_db(transaction=True)


@pytest_asyncio.fixture
async def open_socket():
    sockets = []

    async def connect_socket(token=None):
        socket = WebsocketCommunicator(application, "/api/live")
        sockets.append(socket)
        await socket.connect()
        if token:
            await socket.send_json_to({"token": token})
            assert await socket.receive_json_from(timeout=5) == {"kind": "ready"}
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def crew_token(crew):
    return issue_token(crew)


async def receive_close_code(socket):
    while (output := await socket.receive_output(timeout=5))["type"] != "websocket.close":
        pass
    return output["code"]


async def test_unknown_token_is_refused(open_socket):
    socket = await open_socket()

    await socket.send_json_to({"token": "unknown"})

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("text", ["not json", "[]", '{"token": 5}'])
async def test_malformed_message_closes_the_socket(open_socket, text):
    socket = await open_socket()

    await socket.send_to(text)

    assert await receive_close_code(socket) == 4400


async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_ping_is_answered(open_socket, crew_token):
    socket = await open_socket(crew_token)

    await socket.send_json_to({"kind": "ping"})

    assert await socket.receive_json_from() == {"kind": "pong"}


async def test_claim_event_reaches_the_submitter_but_no_colleague(
    open_socket, crew, crew_token, captain, office_client
):
    claim = await sync_to_async(ExpenseFactory)(user=crew)
    submitter_socket = await open_socket(crew_token)
    colleague_socket = await open_socket(await sync_to_async(issue_token)(captain))

    await sync_to_async(office_client.post)(f"/api/expenses/{claim.id}/approve")

    event = await submitter_socket.receive_json_from()
    assert event == {"kind": "change", "resource": "expenses", "id": str(claim.id)}
    assert await colleague_socket.receive_nothing()


async def test_sign_out_closes_only_that_device(open_socket, crew, crew_token):
    socket = await open_socket(crew_token)
    other_device_socket = await open_socket(await sync_to_async(issue_token)(crew))
    client = CommittingClient(HTTP_AUTHORIZATION=f"Token {crew_token}")

    await sync_to_async(client.post)("/api/auth/sign-out")

    assert await receive_close_code(socket) == 4401
    assert await other_device_socket.receive_nothing()


async def test_deactivation_closes_the_socket(open_socket, crew, crew_token, office_client):
    socket = await open_socket(crew_token)

    await sync_to_async(office_client.patch)(f"/api/users/{crew.id}", {"active": False})

    assert await receive_close_code(socket) == 4401


async def test_lapsed_subscription_closes_the_socket(open_socket, company, crew_token):
    socket = await open_socket(crew_token)

    await sync_to_async(call_command)("set_subscription", str(company.id), "inactive")

    assert await receive_close_code(socket) == 4401


async def test_change_of_role_is_noticed_without_a_close_message(open_socket, office, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_TIMEOUT_SECONDS", 0.5)
    monkeypatch.setattr(consumers, "ACCESS_CHECK_INTERVAL_SECONDS", 0.05)
    socket = await open_socket(await sync_to_async(issue_token)(office))

    await User.objects.filter(id=office.id).aupdate(role="crew")

    assert await receive_close_code(socket) == 4503
