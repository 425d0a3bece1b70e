import pytest
from channels.db import database_sync_to_async

from apps.accounts.tokens import issue_token
from apps.chat.tests.factories import ConversationFactory
from apps.chat.tests.socket_client import SocketClient


@pytest.fixture
def conversation(user):
    """A conversation without messages, in which `user` is the seeker."""
    return ConversationFactory(seeker=user)


@pytest.fixture
async def open_socket():
    """Return a function that connects a socket, and authenticates it if given a user."""
    sockets = []

    async def open_socket(user=None):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect()
        if user:
            socket.token_key = await database_sync_to_async(issue_token)(user)
            await socket.send_frame("auth", token=socket.token_key)
            await socket.receive_data("auth:ok")
        return socket

    yield open_socket
    for socket in sockets:
        await socket.close()
